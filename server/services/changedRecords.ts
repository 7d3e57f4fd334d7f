// A list of records with `updatedSince`: those that changed, in that order, then those that came with a reassigned customer.
import type { RecordKind } from '../../domain/records';
import type { PageQuery } from '../../domain/requests/listQueries';
import { instantOf } from '../calendar';
import { BY_STAMP, positionPast, readPage, stampedAfter, stampedUpTo } from '../repositories/paging';
import { BY_REASSIGNMENT, lostRecords, movesWithCustomer, reassignedUpTo } from '../repositories/reassignedRecords';
import type { RecordFilter } from '../repositories/recordFilters';
import { docsQuery } from '../repositories/recordLists';
import { removalsQuery } from '../repositories/removals';
import { ofBusiness, type ReadScope } from '../repositories/scope';
import { needsResync } from '../repositories/resyncRanges';
import { gainedSource, type SyncSource } from '../repositories/syncSources';
import { answerWithLists } from './lists';
import { readSources } from './syncPages';

function sourcesFor(scope: ReadScope, filter: RecordFilter, since: number): SyncSource[] {
  const { kind, conditions } = filter;
  const [query, scanned] = [docsQuery(scope, filter), ofBusiness(scope, kind)];
  const changed: SyncSource = { name: kind, kind, query, scanned, ordering: BY_STAMP, upTo: latestStamp => [stampedUpTo(latestStamp)] };
  const sources = movesWithCustomer(scope, kind) ? [changed, gainedSource(scope, kind, since, conditions)] : [changed];
  return sources.map(source => ({ ...source, after: positionPast(since) }));
}

async function removedIds(scope: ReadScope, kind: RecordKind, since: number, latestStamp: number): Promise<string[]> {
  const all = { ordering: BY_REASSIGNMENT, after: positionPast(since), limit: Infinity };
  const lost = movesWithCustomer(scope, kind)
    ? (await readPage(lostRecords(scope, kind).where(reassignedUpTo(latestStamp)), all)).rows
    : [];
  const removed = await removalsQuery(scope, kind).where(stampedAfter(since)).where(stampedUpTo(latestStamp)).select('id').execute();
  return [...new Set([...lost, ...removed].map(({ id }) => id))];
}

/** A ListAnswer, as JSON. Its last page has the removals. */
export async function listChangedRecords(scope: ReadScope, filter: RecordFilter, since: number, page: PageQuery): Promise<string> {
  const { docs, nextCursor, latestStamp } = await readSources(scope, sourcesFor(scope, filter, since), page);
  return answerWithLists(
    { items: docs[filter.kind] },
    {
      nextCursor,
      removedIds: nextCursor ? [] : await removedIds(scope, filter.kind, since, latestStamp),
      syncedAt: instantOf(latestStamp),
      ...((await needsResync(scope, since)) && { isStale: true }),
    }
  );
}
