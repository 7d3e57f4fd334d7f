import type { SyncAnswer } from '../../domain/answers';
import { RECORD_KINDS, type RecordKind } from '../../domain/records';
import type { PageQuery } from '../../domain/requests/listQueries';
import { instantOf } from '../calendar';
import type { Condition } from '../database/tables';
import { BY_STAMP, readPage, stampedAfter, stampedUpTo, type PageRequest, type Position } from '../repositories/paging';
import { workingSet } from '../repositories/recordFilters';
import { countRecords, docsQuery } from '../repositories/recordLists';
import { removalsQuery } from '../repositories/removals';
import { inScope, type ReadScope } from '../repositories/scope';
import { readServerState } from '../repositories/serverState';
import type { Caller } from '../repositories/signIns';
import { staffOf } from '../repositories/users';
import { decodeCursor, encodeCursor, type Cursor } from './cursors';
import { answeredDoc } from './expiry';
import { answerWithLists } from './lists';

const RECENTLY_DONE_MS = 48 * 3_600_000;

/** Adds a page of its rows to the answer. */
type Source = (request: PageRequest) => Promise<{ rows: unknown[]; next: Position | null }>;

function wantedRecords(scope: ReadScope, kind: RecordKind, since: number | null, clock: number): Condition[] {
  const wanted =
    since === null ? workingSet(scope, kind, instantOf(scope.now - RECENTLY_DONE_MS)) : [inScope(scope, kind), stampedAfter(since)];
  // Records stop at the first page's clock and their customers do not, so none arrives without its customer.
  return kind === 'customers' || kind === 'products' ? wanted : [...wanted, stampedUpTo(clock)];
}

/** Reads the sources in turn until the page is full, and gives the next page's cursor. */
async function fillPage(sources: Source[], start: Cursor, limit: number): Promise<string | null> {
  let room = limit;
  for (const [source, read] of sources.entries()) {
    if (source < start.source) continue;
    if (!room) return encodeCursor({ clock: start.clock, source, after: null });
    const { rows, next } = await read({ ordering: BY_STAMP, after: source === start.source ? start.after : null, limit: room });
    if (next) return encodeCursor({ clock: start.clock, source, after: next });
    room -= rows.length;
  }
  return null;
}

async function countWorkingSet(scope: ReadScope): Promise<number> {
  let total = 0;
  for (const kind of RECORD_KINDS) total += await countRecords(scope, { kind, conditions: wantedRecords(scope, kind, null, scope.clock) });
  return total;
}

/** A SyncAnswer, as JSON. */
export async function syncPage(scope: ReadScope, caller: Caller, { updatedSince, cursor, limit }: PageQuery): Promise<string> {
  const since = updatedSince === undefined ? null : Date.parse(updatedSince);
  const start = decodeCursor(cursor, BY_STAMP, scope.clock);
  const docs: Record<RecordKind, string[]> = { products: [], customers: [], projects: [], quotations: [], followUps: [] };
  const removed: SyncAnswer['removed'] = [];

  const records = RECORD_KINDS.map((kind): Source => async request => {
    const page = await readPage(docsQuery(scope, { kind, conditions: wantedRecords(scope, kind, since, start.clock) }), request);
    docs[kind] = page.rows.map(row => answeredDoc(scope, kind, row.doc));
    return page;
  });
  const removalsSince = (stamp: number): Source[] =>
    RECORD_KINDS.map(kind => async request => {
      const page = await readPage(removalsQuery(scope, kind).where(stampedAfter(stamp)).where(stampedUpTo(start.clock)), request);
      removed.push(...page.rows.map(({ id }) => ({ kind, id })));
      return page;
    });
  const sources = since === null ? records : since < start.clock ? [...records, ...removalsSince(since)] : [];
  const nextCursor = await fillPage(sources, start, limit);

  const hasAccount = !cursor && (since === null || caller.accountStamp > since);
  const rest: Omit<SyncAnswer, RecordKind> = {
    // A new role is a new scope, which only a fresh sync can bring.
    epoch: `${await readServerState(scope.sql, 'epoch')}.${caller.roleChanges}`,
    account: hasAccount ? { me: scope.user, business: scope.business, staff: await staffOf(scope) } : null,
    removed,
    total: !cursor && since === null ? await countWorkingSet(scope) : null,
    nextCursor,
    syncedAt: instantOf(start.clock),
  };
  return answerWithLists(docs, rest);
}
