import type { LocalRecords } from '../../domain/LocalRecords';
import { RECORD_KINDS } from '../../domain/records';
import { Refusal } from '../../domain/Refusal';
import type { ChangeFetcher } from '../../repositories/api/ChangeFetcher';
import type { RecordCache } from '../../repositories/RecordCache';
import type { ResponseCache } from '../../repositories/ResponseCache';
import { colleagueNotices } from '../notices/colleagueNotices';
import { currentNotice } from '../notices/currentNotice';
import type { NoticeStore } from '../notices/NoticeStore';
import type { UndoSummaryStore } from '../optimistic/UndoSummaryStore';
import { resolvedBySync } from '../queue/obsoleteRefusals';
import type { WriteQueue } from '../queue/WriteQueue';
import type { WriteSender } from '../queue/WriteSender';

export interface SyncParts {
  queue: WriteQueue;
  sender: WriteSender;
  fetcher: ChangeFetcher;
  records: RecordCache;
  answers: ResponseCache;
  summaries: UndoSummaryStore;
  notices: NoticeStore;
  shown(): LocalRecords | undefined;
}

/** Resolves to true if it has left writes to send. */
async function pull(parts: SyncParts): Promise<boolean> {
  const { queue, fetcher, records, answers, notices } = parts;
  const delivered = new Set(queue.entries.flatMap(entry => (entry.delivered ? entry.key : [])));
  const { position } = records;
  const held = records.state.getState().records;
  const changes = await fetcher.fetch(
    position,
    RECORD_KINDS.reduce((count, kind) => count + held[kind].size, 0)
  );
  if (!changes) {
    // The server was restored from a backup, which may predate what it had acknowledged.
    await queue.replaceInMemoryFirst(entries =>
      entries.filter(entry => entry.delivered).map(entry => [entry, { ...entry, delivered: false }])
    );
    records.position = null;
    return true;
  }

  const shown = parts.shown();
  const before = records.state.getState().records;
  records.apply(changes, [...delivered]);
  const { records: after, account } = records.state.getState();
  if (shown && position) notices.add(colleagueNotices(changes, { shown, before, after, lastSyncedAt: position.syncedAt }));
  if (account) notices.update(notice => currentNotice(notice, after, account.me.id));
  const lostIds = after.customers.changesSince(before.customers).flatMap(change => (change.after ? [] : change.id));
  await answers.forget(lostIds);
  if (delivered.size || (shown && changes.isFull)) void answers.refreshRemote();
  if (delivered.size || after !== before) void answers.refreshTimelines();
  void answers.retryUnreachable();

  // Both go before the records: once those are stored, a restart no longer sees these changes.
  await notices.store();
  const resent = await queue.replaceInMemoryFirst(entries => resolvedBySync(entries, before, after, account?.business.country ?? ''));
  await records.store();
  await queue.replace(entries => entries.filter(({ key }) => delivered.has(key)).map(entry => [entry, null]));
  await parts.summaries.keepOnly((parts.shown() ?? after).customers);
  return resent;
}

/**
 * One sync: send the queue, then fetch what changed. The cache takes records only from that fetch, never from a write's
 * answer, so it always stands at one point in the server's history, side effects included.
 */
export async function syncOnce(parts: SyncParts): Promise<void> {
  do {
    try {
      await parts.sender.deliver();
    } catch (error) {
      // The server is there, though it could not take a write: colleagues' changes can still come in.
      if (error instanceof Refusal && error.status >= 500) await pull(parts);
      throw error;
    }
  } while (await pull(parts));
}
