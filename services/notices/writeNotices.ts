// What became of the user's own writes, when that is not what they asked for.
import type { WriteRemark } from '../../domain/answers';
import { completionsOf } from '../../domain/followUps/transitions';
import type { FollowUp } from '../../domain/records';
import { fieldsOf } from '../../domain/writeFields';
import type { Write } from '../../domain/writes';
import type { AnyWriteAnswer, QueuedWrite } from '../queue/QueuedWrite';
import type { NoticeDetail, SyncNotice } from './SyncNotice';

function noticeOf({ key, write, subject, customer }: QueuedWrite, detail: NoticeDetail, version?: string): SyncNotice {
  // Several edits that meet one colleague's change make one notice.
  const source = detail.about === 'conflict' ? write.id : key;
  const id = [source, detail.about, ...('remark' in detail ? [detail.remark] : [])].join(' ');
  return { ...detail, id, subject, customerId: customer?.id, recordId: write.id, version };
}

function followUpOutcome({ write }: QueuedWrite, followUp: FollowUp, answer: AnyWriteAnswer): NoticeDetail | undefined {
  if (write.kind !== 'followUps') return undefined;
  const { status, undoInfo } = followUp;
  const isTooLate = answer.remarks?.includes('not_applied');
  if (write.action === 'reopen') return status === 'done' ? { about: 'undo', outcome: isTooLate ? 'tooLate' : 'otherStands' } : undefined;
  if (write.action === 'cancel') return isTooLate ? { about: 'notApplied', change: 'cancel', status } : undefined;
  if (write.action === 'patch' && isTooLate)
    return { about: 'notApplied', change: write.body.dueAt ? 'move' : write.body.outcome === undefined ? 'edit' : 'note', status };
  if (write.action !== 'complete') return answer.conflict ? { about: 'conflict', kind: 'followUps' } : undefined;

  const wasCompleted = completionsOf(followUp).length > 1;
  if (!answer.earlierSuccessor && !(answer.conflict && (wasCompleted || undoInfo?.wasCancelled))) return undefined;
  const { next } = write.body;
  return {
    about: 'secondCompletion',
    earlierSuccessor: answer.earlierSuccessor ?? null,
    wasCancelled: !wasCompleted,
    completedAt: undoInfo?.requestedAt,
    plan: next ? { channel: next.channel, dueAt: next.dueAt } : undefined,
  };
}

/** A dropped link is also read from the stored record, since the answer may be to a try that left the link out. */
function remarksOf(write: Write, { item, remarks = [] }: AnyWriteAnswer): WriteRemark[] {
  const { quotationId } = fieldsOf(write);
  const isUnlinked = quotationId && 'dueAt' in item && item.quotationId !== quotationId && !remarks.includes('not_applied');
  return isUnlinked ? [...new Set([...remarks, 'link_dropped' as const])] : remarks;
}

function adjustmentsOf(write: Write, answer: AnyWriteAnswer): NoticeDetail[] {
  const assigned = answer.next ?? answer.item;
  const assigneeId = 'assignedUserId' in assigned ? assigned.assignedUserId : undefined;
  return remarksOf(write, answer).flatMap(remark => (remark === 'not_applied' ? [] : [{ about: 'adjusted', remark, assigneeId }]));
}

export function noticesOfAnswer(entry: QueuedWrite, answer: AnyWriteAnswer): SyncNotice[] {
  const { item, conflict } = answer;
  const plainConflict = conflict ? ({ about: 'conflict', kind: entry.write.kind } as const) : undefined;
  const outcome = 'dueAt' in item ? followUpOutcome(entry, item, answer) : plainConflict;
  return [...(outcome ? [outcome] : []), ...adjustmentsOf(entry.write, answer)].map(detail => noticeOf(entry, detail, item.updatedAt));
}

export const notDeletedNotice = (entry: QueuedWrite): SyncNotice =>
  noticeOf(entry, { about: 'notDeleted', kind: entry.write.kind === 'projects' ? 'projects' : 'customers' });

/** A cancellation has nothing to report: the follow-up is not there, as the user wished. */
export function substitutionNotices(entry: QueuedWrite, substitute: Write, answer: AnyWriteAnswer): SyncNotice[] {
  const { action } = entry.write;
  if (action !== 'complete' && action !== 'patch') return [];
  return [{ about: 'neverScheduled', change: action } as const, ...adjustmentsOf(substitute, answer)].map(detail =>
    noticeOf(entry, detail)
  );
}
