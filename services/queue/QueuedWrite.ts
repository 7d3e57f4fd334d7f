import type { CompletionAnswer, ErrorAnswer, WriteAnswer } from '../../domain/answers';
import type { AnyRecord } from '../../domain/RecordEditor';
import type { Customer, FollowUp, InquirySummary } from '../../domain/records';
import { definitionOf, requestBodyOf, type AnyBody, type Write } from '../../domain/writes';
import type { HttpMethod, ServerCall } from '../../repositories/api/callServer';
import type { VersionChange } from './RecordVersionTracker';

export interface QueuedWrite {
  /** The idempotency key. */
  key: string;
  /** The writes of one save share a stored value, so that all are kept or none. Batches sort in the order saved. */
  batch: string;
  write: Write;
  savedAt: string;
  /** Names the record, which may be gone from the device by the time that the write is refused. */
  subject: string;
  /** Whom it is about, for the same reason. */
  customer?: Pick<Customer, 'id' | 'name' | 'phone'>;
  /** The follow-up that it acts on, in case the server lacks it. `previousId` is set only for a successor that was still unsent. */
  followUp?: Pick<FollowUp, 'previousId' | 'channel' | 'purpose' | 'projectId' | 'quotationId'>;
  /** For a patch: the `updatedAt` that the user saw. */
  seenVersion?: string;
  /** For an undo: the customer's summary before the completion. */
  digestBefore?: InquirySummary;
  /** The server has it, and the next sync will bring its effect. */
  delivered?: boolean;
  refusal?: { status: number; answer: ErrorAnswer };
}

/** What any queued write can be answered with. */
export interface AnyWriteAnswer extends WriteAnswer<AnyRecord>, Partial<Pick<CompletionAnswer, 'next' | 'earlierSuccessor'>> {
  versions?: VersionChange[];
}

/** With the time of the save, by which the server judges it, and the version by which it tells whether a patch met someone else's change. */
export function bodyOf({ write, savedAt }: Pick<QueuedWrite, 'write' | 'savedAt'>, seenVersion: string | undefined): AnyBody {
  const { ownTime } = definitionOf(write);
  const body = requestBodyOf(write);
  if (ownTime) body[ownTime] ??= savedAt;
  if (write.action === 'patch') body.updatedAt = seenVersion;
  return body;
}

export function callFor(entry: QueuedWrite, seenVersion: string | undefined): ServerCall {
  const [method, path] = definitionOf(entry.write).route.split(' ') as [HttpMethod, string];
  const body = method === 'DELETE' ? undefined : bodyOf(entry, seenVersion);
  return { method, path: path.replace(':id', entry.write.id), body, idempotencyKey: entry.key };
}
