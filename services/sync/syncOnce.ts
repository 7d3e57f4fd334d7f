import type { LocalRecords } from '../../domain/LocalRecords';
import type { ChangeFetcher } from '../../repositories/api/ChangeFetcher';
import type { RecordCache } from '../../repositories/RecordCache';
import type { ResponseCache } from '../../repositories/ResponseCache';
import { Refusal } from '../../utils/failures';
import type { SummaryMemory } from '../optimistic/SummaryMemory';
import type { WriteQueue } from '../queue/WriteQueue';
import type { WriteSender } from '../queue/WriteSender';
import { assignmentNotice, type SyncNotice } from './notices';

export interface SyncParts {
  queue: WriteQueue;
  sender: WriteSender;
  fetcher: ChangeFetcher;
  records: RecordCache;
  answers: ResponseCache;
  summaries: SummaryMemory;
  shown(): LocalRecords | undefined;
  notify(notice: SyncNotice): void;
}

async function pull(parts: SyncParts): Promise<void> {
  const { queue, fetcher, records, answers } = parts;
  const delivered = new Set(queue.entries.flatMap(entry => (entry.delivered ? entry.key : [])));
  const changes = await (records.position ? fetcher.since(records.position) : fetcher.afresh(!delivered.size));
  if (!changes) {
    // The server was restored from a backup, which may predate what it had acknowledged.
    await queue.mark(entry => (entry.delivered ? { ...entry, delivered: false } : entry));
    records.position = null;
    return syncOnce(parts);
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
  await parts.summaries.keepOnly((parts.shown() ?? after).customers);
}

/**
 * One sync: send the queue, then fetch what changed. The cache takes records only from that fetch, never from a write's
 * answer, so it always stands at one point in the server's history, side effects included.
 */
export async function syncOnce(parts: SyncParts): Promise<void> {
  try {
    await parts.sender.deliver();
  } catch (error) {
    // The server is there, though it could not take a write: colleagues' changes can still come in.
    if (error instanceof Refusal && error.status >= 500) await pull(parts);
    throw error;
  }
  await pull(parts);
}
