import type { ErrorAnswer } from '../../domain/answers';
import type { InquirySummary } from '../../domain/records';
import type { Write } from '../../domain/writes';
import { definitionOf, requestBodyOf, type AnyBody } from '../../domain/writes';
import type { HttpMethod, ServerCall } from '../../repositories/api/callServer';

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
