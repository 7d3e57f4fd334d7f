import type { SelectQueryBuilder } from 'kysely';
import type { ActivityQuery, PageQuery } from '../../domain/requests/listQueries';
import { instantOf } from '../calendar';
import type { Tables } from '../database/tables';
import { activitiesQuery, activitiesScanned, activityOf, NEWEST_FIRST } from '../repositories/activities';
import { readPage, stampedAfter, stampedUpTo, type Ordering, type Position, type Scan } from '../repositories/paging';
import type { RecordFilter } from '../repositories/recordFilters';
import { docsQuery } from '../repositories/recordLists';
import type { ReadScope } from '../repositories/scope';
import { decodeCursor, encodeCursor } from './cursors';
import { answeredDoc } from './expiry';

interface ListSource<Table extends keyof Tables, Row> {
  query: SelectQueryBuilder<Tables, Table, Row>;
  ordering: Ordering;
  toJson: (row: Row & Position) => string;
  scanned?: Scan;
}

/** Splices stored JSON into an answer, which spares parsing and serialising every record. `rest` must not be empty. */
export function answerWithLists(lists: Record<string, string[]>, rest: object): string {
  // Concatenation copies nothing until the answer is sent, where a join for each list would copy the page twice.
  let json = '{';
  for (const [name, docs] of Object.entries(lists)) json += `"${name}":[${docs.reduce((all, doc) => (all ? `${all},${doc}` : doc), '')}],`;
  return json + JSON.stringify(rest).slice(1);
}

/** A ListAnswer, as JSON. */
export async function listAnswer<Table extends keyof Tables, Row>(
  scope: ReadScope,
  { query, ordering, toJson, scanned }: ListSource<Table, Row>,
  { limit, cursor, updatedSince }: PageQuery
): Promise<string> {
  const { latestStamp, after } = cursor ? decodeCursor(cursor, () => ordering) : { latestStamp: scope.latestStamp, after: null };
  const wanted = updatedSince === undefined ? query : query.where(stampedAfter(Date.parse(updatedSince))).where(stampedUpTo(latestStamp));
  const { rows, next } = await readPage(wanted, { ordering, after, limit, scanned });
  return answerWithLists(
    { items: rows.map(toJson) },
    { nextCursor: next && encodeCursor({ latestStamp, after: next }), removedIds: [], syncedAt: instantOf(latestStamp) }
  );
}

export function listRecords(scope: ReadScope, filter: RecordFilter, page: PageQuery): Promise<string> {
  const { kind, ordering, scanned } = filter;
  return listAnswer(scope, { query: docsQuery(scope, filter), ordering, scanned, toJson: row => answeredDoc(scope, kind, row.doc) }, page);
}

export function listActivities(scope: ReadScope, query: ActivityQuery): Promise<string> {
  const source = { query: activitiesQuery(scope, query), scanned: activitiesScanned(scope, query), ordering: NEWEST_FIRST };
  return listAnswer(scope, { ...source, toJson: row => JSON.stringify(activityOf(row)) }, query);
}
