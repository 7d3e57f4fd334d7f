import { completionsOf, namedCompletion } from '../../domain/followUps/transitions';
import type { RecordTables } from '../../domain/LocalRecords';
import type { FollowUp } from '../../domain/records';
import type { SyncNotice } from './SyncNotice';

function aboutFollowUp(notice: SyncNotice, followUp: FollowUp): SyncNotice | null {
  const { status } = followUp;
  switch (notice.about) {
    case 'secondCompletion': {
      const completions = completionsOf(followUp);
      if (!namedCompletion(completions, notice.completedAt)) return null;
      // "Your next step was not made" is still true after the other completion is undone.
      return completions.length > 1 || notice.wasCancelled || notice.earlierSuccessor === 'kept' ? notice : null;
    }
    case 'notApplied':
      return notice.status === status ? notice : { ...notice, status };
    case 'undo':
      return status === 'done' ? notice : null;
    case 'neverScheduled':
      return notice.change !== 'complete' || status === 'done' ? notice : null;
    case 'nextStepReplaced':
      return followUp.withdrawn ? notice : null;
    default:
      return notice;
  }
}

/** The notice updated to match the records, or null if an undo or a later change has made it false. */
export function currentNotice(notice: SyncNotice, records: RecordTables, userId: string): SyncNotice | null {
  const { recordId = '', version = '' } = notice;
  const followUp = records.followUps.get(recordId);
  const record = followUp ?? records.customers.get(recordId);
  if (!recordId || (record && record.updatedAt < version)) return notice;
  if (notice.about === 'assigned') return record?.assignedUserId === userId && (!followUp || followUp.status === 'pending') ? notice : null;
  if (notice.about === 'notDeleted') return records[notice.kind].has(recordId) ? notice : null;
  return followUp ? aboutFollowUp(notice, followUp) : notice;
}
