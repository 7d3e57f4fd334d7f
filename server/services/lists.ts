import type { SelectQueryBuilder } from 'kysely';
import type { RecordKind } from '../../domain/records';
import type { ActivityQuery, PageQuery } from '../../domain/requests/listQueries';
import { instantOf } from '../calendar';
import type { Tables } from '../database/tables';
import { activitiesQuery, activitiesScanned, activityOf, NEWEST_FIRST } from '../repositories/activities';
import {
  BY_STAMP,
  positionPast,
  readPage,
  stampedAfter,
  stampedUpTo,
  type Ordering,
  type Position,
  type Scan,
} from '../repositories/paging';
import type { RecordFilter } from '../repositories/recordFilters';
import { docsQuery } from '../repositories/recordLists';
import { removalsQuery } from '../repositories/removals';
import { ofBusiness, type ReadScope } from '../repositories/scope';
import { isStaleStamp } from '../repositories/staleStamps';
import { decodeCursor, encodeCursor } from './cursors';
import { answeredDoc } from './expiry';

interface ListSource<Table extends keyof Tables, Row> {
  query: SelectQueryBuilder<Tables, Table, Row>;
  ordering: Ordering;
  toJson: (row: Row & Position) => string;
  scanned?: Scan;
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
  { query, ordering: usualOrdering, toJson, kind, scanned: usualScan }: ListSource<Table, Row>,
  { limit, cursor, updatedSince }: PageQuery
): Promise<string> {
  const since = updatedSince === undefined ? null : Date.parse(updatedSince);
  const isByStamp = since !== null && kind !== undefined;
  const [ordering, scanned] = isByStamp ? [BY_STAMP, ofBusiness(scope, kind)] : [usualOrdering, usualScan];
  const start = { clock: scope.clock, after: isByStamp ? positionPast(since) : null };
  const { clock, after } = cursor ? decodeCursor(cursor, () => ordering) : start;
  const changed = since === null || isByStamp ? query : query.where(stampedAfter(since));
  const { rows, next } = await readPage(since === null ? query : changed.where(stampedUpTo(clock)), { ordering, after, limit, scanned });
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
  const { kind, ordering, scanned } = filter;
  return listAnswer(
    scope,
    { query: docsQuery(scope, filter), ordering, scanned, kind, toJson: row => answeredDoc(scope, kind, row.doc) },
    page
  );
}

export function listActivities(scope: ReadScope, query: ActivityQuery): Promise<string> {
  const source = { query: activitiesQuery(scope, query), scanned: activitiesScanned(scope, query), ordering: NEWEST_FIRST };
  return listAnswer(scope, { ...source, toJson: row => JSON.stringify(activityOf(row)) }, query);
}
