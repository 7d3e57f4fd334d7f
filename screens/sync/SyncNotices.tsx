import { useCallback } from 'react';
import { useSyncNotices, type SyncNotice } from '../../hooks/sync/useSyncNotices';
import { i18next } from '../../locales/i18n';
import { showToast } from '../../stores/feedback';
import { useOpenUnsentWork } from './useOpenUnsentWork';

const NAMES_SHOWN = 5;
const t = i18next.getFixedT(null, 'sync');

function textOf(notice: Exclude<SyncNotice, { about: 'refusal' }>): string {
  const { subject } = notice;
  if (notice.about === 'conflict') return t(`notice.conflict.${notice.kind}`, { subject });
  if (notice.about === 'secondCompletion') return t(`notice.secondCompletion.${notice.earlierSuccessor ?? 'none'}`, { subject });
  const { customers, followUps } = notice;
  if (customers) return t('notice.assignedCustomers', { subject, count: customers });
  return t('notice.assignedFollowUps', { subject, count: followUps });
}

/** Tells the user of conflicts, refusals and newly assigned work. Many of one sort become one toast. */
export function SyncNotices(): null {
  const openUnsentWork = useOpenUnsentWork();
  const show = useCallback(
    (notices: SyncNotice[]) => {
      for (const notice of notices) if (notice.about === 'assigned') showToast({ message: textOf(notice) });

      const [conflict, ...more] = notices.filter(notice => notice.about === 'conflict' || notice.about === 'secondCompletion');
      const others = [...new Set(more.map(({ subject }) => subject))].filter(subject => subject !== conflict?.subject);
      const subjects = [...others.slice(0, NAMES_SHOWN), ...(others.length > NAMES_SHOWN ? ['…'] : [])].join(', ');
      if (conflict) showToast({ message: subjects ? `${textOf(conflict)} ${t('notice.moreConflicts', { subjects })}` : textOf(conflict) });

      const refusals = notices.filter(notice => notice.about === 'refusal');
      if (!refusals[0]) return;
      const message = t('notice.refusal', { count: refusals.length, subject: refusals[0].subject });
      showToast({ message, action: { label: t('notice.review'), onPress: openUnsentWork } });
    },
    [openUnsentWork]
  );
  useSyncNotices(show);
  return null;
}
