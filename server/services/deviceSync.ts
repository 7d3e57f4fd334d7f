import type { SyncAnswer } from '../../domain/answers';
import { ACCEPTED_KEPT_DAYS, addDaysTo, EXPIRED_KEPT_DAYS } from '../../domain/quotationStatus';
import type { RecordKind } from '../../domain/records';
import type { PageQuery } from '../../domain/requests/listQueries';
import { businessDay, DAY_MS, instantOf } from '../calendar';
import { noticesFor } from '../repositories/activities';
import { PAGE_CHARACTERS, readPage } from '../repositories/paging';
import type { ReadScope } from '../repositories/scope';
import { readServerState } from '../repositories/serverState';
import type { Caller } from '../repositories/signIns';
import { isStaleStamp } from '../repositories/staleStamps';
import { changeSources, countSource, firstSyncSources, rowsUpTo, type SyncSource } from '../repositories/syncSources';
import { staffOf } from '../repositories/users';
import { decodeCursor, encodeCursor, type Cursor } from './cursors';
import { answeredDoc } from './expiry';
import { answerWithLists } from './lists';

const RECENTLY_DONE_MS = 2 * DAY_MS;

interface SyncPage extends Pick<SyncAnswer, 'removed' | 'nextCursor'> {
  docs: Record<RecordKind, string[]>;
}

function sourcesFor(scope: ReadScope, since: number | null): SyncSource[] {
  const limits = {
    doneSince: instantOf(scope.now - RECENTLY_DONE_MS),
    validSince: addDaysTo(businessDay(scope), -EXPIRED_KEPT_DAYS),
    acceptedSince: instantOf(scope.now - ACCEPTED_KEPT_DAYS * DAY_MS),
  };
  return since === null ? firstSyncSources(scope, limits) : changeSources(scope, limits, since);
}

/** Reads the sources in turn, from where the cursor stopped, until the page is full. */
async function fillPage(scope: ReadScope, sources: SyncSource[], start: Cursor, limit: number): Promise<SyncPage> {
  const page: Omit<SyncPage, 'nextCursor'> = {
    docs: { products: [], customers: [], projects: [], quotations: [], followUps: [] },
    removed: [],
  };
  const room = { limit, characters: PAGE_CHARACTERS };
  const first = start.sourceName ? sources.findIndex(({ name }) => name === start.sourceName) : 0;
  for (const source of sources.slice(first)) {
    const { name: sourceName, kind, ordering, scanned } = source;
    if (!room.limit || room.characters <= 0) return { ...page, nextCursor: encodeCursor({ ...start, sourceName, after: null }) };
    const after = (sourceName === start.sourceName && start.after) || (source.after ?? null);
    const { rows, characters, next } = await readPage(rowsUpTo(source, start.clock), { ordering, scanned, after, ...room });
    for (const { id, doc } of rows) {
      if (doc) page.docs[kind].push(answeredDoc(scope, kind, doc));
      else page.removed.push({ kind, id });
    }
    if (next) return { ...page, nextCursor: encodeCursor({ ...start, sourceName, after: next }) };
    room.limit -= rows.length;
    room.characters -= characters;
  }
  return { ...page, nextCursor: null };
}

async function countAll(sources: SyncSource[]): Promise<number> {
  let total = 0;
  for (const source of sources) total += await countSource(source);
  return total;
}

/** A device syncs afresh when this differs from the one that it holds. */
async function epochFor(scope: ReadScope, caller: Caller, since: number | null): Promise<string> {
  // A new role is a new scope, which only a fresh sync can bring.
  const epoch = `${await readServerState(scope.sql, 'epoch')}.${caller.roleChanges}`;
  return since !== null && (await isStaleStamp(scope, since)) ? `${epoch}.stale` : epoch;
}

/** A SyncAnswer, as JSON. */
export async function syncPage(scope: ReadScope, caller: Caller, { updatedSince, cursor, limit }: PageQuery): Promise<string> {
  const since = updatedSince === undefined ? null : Date.parse(updatedSince);
  const sources = since !== null && since >= scope.clock && !cursor ? [] : sourcesFor(scope, since);
  const start = cursor
    ? decodeCursor(cursor, ({ sourceName }) => sources.find(({ name }) => name === sourceName)?.ordering)
    : { clock: scope.clock, after: null };
  const { docs, removed, nextCursor } = await fillPage(scope, sources, start, limit);

  const hasAccount = !cursor && (since === null || caller.accountStamp > since);
  const rest: Omit<SyncAnswer, RecordKind> = {
    epoch: await epochFor(scope, caller, since),
    account: hasAccount ? { me: scope.user, business: scope.business, staff: await staffOf(scope) } : null,
    removed,
    notices: !cursor && since !== null && since < start.clock ? await noticesFor(scope, since, start.clock) : [],
    total: !cursor && (since === null || nextCursor) ? await countAll(sources) : null,
    nextCursor,
    syncedAt: instantOf(start.clock),
  };
  return answerWithLists(docs, rest);
}
