import type { SelectQueryBuilder } from 'kysely';
import type { RecordKind } from '../../domain/records';
import type { ActivityQuery, PageQuery } from '../../domain/requests/listQueries';
import { instantOf } from '../calendar';
import type { Tables } from '../database/tables';
import { activitiesQuery, NEWEST_FIRST } from '../repositories/activities';
import { BY_STAMP, readPage, stampedAfter, stampedUpTo, type Ordering, type Position } from '../repositories/paging';
import type { RecordFilter } from '../repositories/recordFilters';
import { docsQuery } from '../repositories/recordLists';
import { removalsQuery } from '../repositories/removals';
import type { ReadScope } from '../repositories/scope';
import { isStaleStamp } from '../repositories/staleStamps';
import { decodeCursor, encodeCursor } from './cursors';
import { answeredDoc } from './expiry';

interface ListSource<Table extends keyof Tables, Row> {
  query: SelectQueryBuilder<Tables, Table, Row>;
  ordering: Ordering;
  toJson: (row: Row & Position) => string;
  /** Set for records that can be deleted or leave the caller's scope. */
  kind?: RecordKind;
}

/** Splices stored JSON into an answer, which spares parsing and serialising every record. `rest` must not be empty. */
export function answerWithLists(lists: Record<string, string[]>, rest: object): string {
  const spliced = Object.entries(lists).map(([name, docs]) => `"${name}":[${docs.join(',')}],`);
  return `{${spliced.join('')}${JSON.stringify(rest).slice(1)}`;
}

async function removedIds(scope: ReadScope, kind: RecordKind, since: number, clock: number): Promise<string[]> {
  const query = removalsQuery(scope, kind).where(stampedAfter(since)).where(stampedUpTo(clock));
  return (await query.select('id').distinct().execute()).map(row => row.id);
}

/** A ListAnswer, as JSON. With `updatedSince`, records come in the order that they changed, and the last page has the removals. */
export async function listAnswer<Table extends keyof Tables, Row>(
  scope: ReadScope,
  { query, ordering: usualOrdering, toJson, kind }: ListSource<Table, Row>,
  { limit, cursor, updatedSince }: PageQuery
): Promise<string> {
  const since = updatedSince === undefined ? null : Date.parse(updatedSince);
  const ordering = since !== null && kind ? BY_STAMP : usualOrdering;
  const { clock, after } = cursor ? decodeCursor(cursor, () => ordering) : { clock: scope.clock, after: null };
  const wanted = since === null ? query : query.where(stampedAfter(since)).where(stampedUpTo(clock));
  const { rows, next } = await readPage(wanted, { ordering, after, limit });
  return answerWithLists(
    { items: rows.map(toJson) },
    {
      nextCursor: next && encodeCursor({ clock, after: next }),
      removedIds: kind && since !== null && !next ? await removedIds(scope, kind, since, clock) : [],
      syncedAt: instantOf(clock),
      ...(kind && since !== null && (await isStaleStamp(scope, since)) && { isStale: true }),
    }
  );
}

export function listRecords(scope: ReadScope, filter: RecordFilter, page: PageQuery): Promise<string> {
  const { kind, ordering } = filter;
  return listAnswer(scope, { query: docsQuery(scope, filter), ordering, kind, toJson: row => answeredDoc(scope, kind, row.doc) }, page);
}

export const listActivities = (scope: ReadScope, query: ActivityQuery): Promise<string> =>
  listAnswer(scope, { query: activitiesQuery(scope, query), ordering: NEWEST_FIRST, toJson: row => row.doc }, query);
