import type { Showroom } from '../../domain/Showroom';
import type { AnswerCache } from '../../repositories/AnswerCache';
import type { ChangeFeed } from '../../repositories/ChangeFeed';
import type { RecordCache } from '../../repositories/RecordCache';
import { Refusal } from '../../utils/failures';
import type { Courier } from './Courier';
import type { DigestMemory } from './DigestMemory';
import { assignmentNotice, type SyncNotice } from './notices';
import type { WriteQueue } from './WriteQueue';

export interface ExchangeParts {
  queue: WriteQueue;
  courier: Courier;
  feed: ChangeFeed;
  records: RecordCache;
  answers: AnswerCache;
  digests: DigestMemory;
  shown(): Showroom | undefined;
  notify(notice: SyncNotice): void;
}

async function pull(parts: ExchangeParts): Promise<void> {
  const { queue, feed, records, answers } = parts;
  const delivered = new Set(queue.entries.flatMap(entry => (entry.delivered ? entry.key : [])));
  const changes = await (records.position ? feed.since(records.position) : feed.afresh(!delivered.size));
  if (!changes) {
    // The server was restored from a backup, which may predate what it had acknowledged.
    await queue.mark(entry => (entry.delivered ? { ...entry, delivered: false } : entry));
    records.position = null;
    return exchange(parts);
  }

  const shown = parts.shown();
  const before = records.state.getState().records;
  records.apply(changes, [...delivered]);
  const after = records.state.getState().records;
  const notice = shown && !changes.afresh && assignmentNotice(shown, changes);
  if (notice) parts.notify(notice);
  const lostIds = after.customers.changesSince(before.customers).flatMap(change => (change.after ? [] : change.id));
  await answers.forget(lostIds);
  if (delivered.size || (shown && changes.afresh)) void answers.refreshRemote();
  if (delivered.size || after !== before) void answers.refreshTimelines();
  void answers.retryUnreachable();

  await records.store();
  if (delivered.size) await queue.change(entry => (delivered.has(entry.key) ? null : entry));
  await parts.digests.keepOnly((parts.shown() ?? after).customers);
}

/**
 * One sync: send the queue, then fetch what changed. The cache takes records only from that fetch, never from a write's
 * answer, so it always stands at one point in the server's history, side effects included.
 */
export async function exchange(parts: ExchangeParts): Promise<void> {
  try {
    await parts.courier.deliver();
  } catch (error) {
    // The server is there, though it could not take a write: colleagues' changes can still come in.
    if (error instanceof Refusal && error.status >= 500) await pull(parts);
    throw error;
  }
  await pull(parts);
}
