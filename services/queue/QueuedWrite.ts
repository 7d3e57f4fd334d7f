import type { ErrorAnswer } from '../../domain/answers';
import type { InquirySummary } from '../../domain/records';
import type { Write } from '../../domain/writes';

export interface QueuedWrite {
  /** The idempotency key. */
  key: string;
  /** The writes of one save share a stored value, so that all are kept or none. Batches sort in the order saved. */
  batch: string;
  write: Write;
  savedAt: string;
  /** Names the record, which may be gone from the device by the time that the write is refused. */
  subject: string;
  /** The `updatedAt` that the user saw. Absent when an earlier write of theirs was about to change it. */
  seenVersion?: string;
  /** For an undo: the customer's summary before the completion. */
  digestBefore?: InquirySummary;
  /** The server has it, and the next sync will bring its effect. */
  delivered?: boolean;
  refusal?: { status: number; answer: ErrorAnswer };
}
