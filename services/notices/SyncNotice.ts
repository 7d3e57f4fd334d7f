import type { CompletionAnswer, WriteRemark } from '../../domain/answers';
import type { FollowUp, RecordKind } from '../../domain/records';

type Plan = Pick<FollowUp, 'channel' | 'dueAt'>;

export type NoticeDetail =
  | { about: 'conflict'; kind: RecordKind }
  | {
      about: 'secondCompletion';
      earlierSuccessor: CompletionAnswer['earlierSuccessor'];
      /** It had been cancelled, not completed. */
      wasCancelled?: boolean;
      /** Names the user's own completion. */
      completedAt?: string;
      /** The next step that they asked for. */
      plan?: Plan;
    }
  /** `status` follows the follow-up, which an undo can make pending again. */
  | { about: 'notApplied'; change: 'move' | 'edit' | 'cancel' | 'note'; status: FollowUp['status'] }
  | { about: 'undo'; outcome: 'tooLate' | 'otherStands' }
  | { about: 'adjusted'; remark: Exclude<WriteRemark, 'not_applied'>; assigneeId?: string }
  | { about: 'neverScheduled'; change: 'complete' | 'patch' }
  | { about: 'notDeleted'; kind: 'customers' | 'projects' }
  | { about: 'nextStepReplaced'; userName: string; plan?: Plan }
  | { about: 'ownerNote'; userName: string; text: string }
  | { about: 'assigned'; customers: number; followUps: number };

export interface NoticeSubject {
  /** The same event always has the same id, so that it is listed once. */
  id: string;
  /** Names the customer, or the product. */
  subject: string;
  customerId?: string;
  recordId?: string;
  /** The record's `updatedAt` when this was true. An older copy of the record cannot disprove it. */
  version?: string;
}

export type SyncNotice = NoticeSubject & NoticeDetail;
