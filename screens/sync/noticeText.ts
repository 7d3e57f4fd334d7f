import type { LocalRecords } from '../../domain/LocalRecords';
import type { SyncNotice } from '../../hooks/sync/useSyncNotices';
import { i18next } from '../../locales/i18n';
import { planText } from '../../utils/followUpText';

const t = i18next.getFixedT(null, 'sync');

export function noticeText(notice: SyncNotice, staff: LocalRecords['staff']): string {
  const { subject } = notice;
  const plan = 'plan' in notice && notice.plan ? ` (${planText(notice.plan)})` : '';
  switch (notice.about) {
    case 'conflict':
      return t(`notice.conflict.${notice.kind}`, { subject });
    case 'secondCompletion': {
      const { wasCancelled, earlierSuccessor } = notice;
      const what = t(wasCancelled ? 'notice.secondCompletion.cancelled' : 'notice.secondCompletion.completed', { subject });
      return earlierSuccessor ? `${what} ${t(`notice.secondCompletion.${earlierSuccessor}`, { plan })}` : what;
    }
    case 'notApplied':
      if (notice.change === 'note') return t('notice.notApplied.note', { subject });
      return t(`notice.notApplied.${notice.status}`, { subject, change: t(`notice.change.${notice.change}`) });
    case 'undo':
      return t(`notice.undo.${notice.outcome}`, { subject });
    case 'adjusted':
      return t(`notice.adjusted.${notice.remark}`, { subject, name: staff.get(notice.assigneeId ?? '')?.name ?? '' });
    case 'neverScheduled':
      return t(`notice.neverScheduled.${notice.change}`, { subject });
    case 'notDeleted':
      return t(`notice.notDeleted.${notice.kind}`, { subject });
    case 'nextStepReplaced':
      return t('notice.nextStepReplaced', { subject, plan, name: notice.userName });
    case 'ownerNote':
      return t(subject ? 'notice.ownerNoteAbout' : 'notice.ownerNote', { subject, name: notice.userName });
    case 'assigned':
      if (notice.customers) return t('notice.assignedCustomers', { subject, count: notice.customers });
      return t('notice.assignedFollowUps', { subject, count: notice.followUps });
  }
}

/** Whether the user meant to have a follow-up at a time, and has none from it. */
export function offersSchedule(notice: SyncNotice): boolean {
  if (notice.about === 'notApplied') return notice.status !== 'pending' && (notice.change === 'move' || notice.change === 'edit');
  if (notice.about === 'secondCompletion') return notice.earlierSuccessor === 'kept';
  return notice.about === 'neverScheduled' && notice.change === 'patch';
}
