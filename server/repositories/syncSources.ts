// The queries that GET /sync pages through, one after another. Each follows an index, and reads it once over all its pages.
import { expressionBuilder, type SelectQueryBuilder } from 'kysely';
import { RECORD_KINDS, type RecordKind } from '../../domain/records';
import type { Condition, Tables } from '../database/tables';
import { BY_STAMP, countRows, positionPast, stampedAfter, stampedUpTo, type Ordering, type Position, type Scan } from './paging';
import {
  BY_REASSIGNMENT,
  gainedRecords,
  lostRecords,
  movesWithCustomer,
  reassignedAfter,
  reassignedUpTo,
  reassignmentsScanned,
} from './reassignedRecords';
import { removalsQuery } from './removals';
import { inScope, isChildKind, ofBusiness, type ChildKind, type ReadScope } from './scope';

export interface SyncSource {
  name: string;
  kind: RecordKind;
  /** A row without a `doc` is a removal. */
  query: SelectQueryBuilder<Tables, RecordKind, { doc?: string }>;
  ordering: Ordering;
  /** Where its rows begin, if not at the start of the index. */
  after?: Position;
  scanned?: Scan;
  /** Leaves what happened after the first page's stamp to the next sync. */
  upTo: (latestStamp: number) => Condition[];
}

/** How far back a device's records go. */
export interface WorkingSetLimits {
  /** An instant. */
  doneSince: string;
  /** A day. Quotations whose last valid day is earlier are left out. */
  validSince: string;
  /** An instant. */
  acceptedSince: string;
}

const eb = expressionBuilder<Tables, RecordKind>();

const BY_CREATION: Ordering = { column: 'createdAt' };
const BY_DUE_TIME: Ordering = { column: 'dueAt' };
const isPending = eb('status', '=', 'pending');
const isDraft = eb('status', '=', 'draft');
const isSent = eb('status', '=', 'sent');
const isSentAndValidSince = (day: string): Condition => eb.and([isSent, eb('validUntil', '>=', day)]);

/** Customers do not stop at the stamp, so that no record arrives without its customer. */
function unchangedAfter(scope: ReadScope, kind: RecordKind, latestStamp: number): Condition[] {
  // As one condition it is tested after the scope, so SQLite fetches no colleague's row for its stamp.
  if (movesWithCustomer(scope, kind)) return [eb.not(eb.or([stampedAfter(latestStamp), reassignedAfter(kind, latestStamp)]))];
  return isChildKind(kind) ? [stampedUpTo(latestStamp)] : [];
}

/** `indexed` is what the ordering's index can seek to, and `filters` the rest. */
function records(
  scope: ReadScope,
  name: string,
  kind: RecordKind,
  ordering: Ordering,
  indexed: Condition[] = [],
  ...filters: Condition[]
): SyncSource {
  const query = scope.sql
    .selectFrom(kind)
    .select('doc')
    .where(eb.and([inScope(scope, kind), ...indexed, ...filters]));
  return {
    name,
    kind,
    query,
    ordering,
    scanned: ofBusiness(scope, kind).where(eb.and(indexed)),
    upTo: latestStamp => unchangedAfter(scope, kind, latestStamp),
  };
}

/** The quotations that a source's follow-ups link to, other than those that reach the device anyway. */
function linkedQuotations(followUps: SyncSource, arrivesAnyway: Condition): SyncSource {
  const linked = eb.selectFrom('quotations').whereRef('quotations.id', '=', 'followUps.quotationId').where(eb.not(arrivesAnyway));
  const query = followUps.query
    .clearSelect()
    .select(linked.select('doc').as('doc'))
    .where(eb.exists(linked.select('id')));
  return { ...followUps, name: 'linkedQuotations', kind: 'quotations', query: query.$castTo() };
}

export function firstSyncSources(scope: ReadScope, { doneSince, validSince, acceptedSince }: WorkingSetLimits): SyncSource[] {
  const pending = records(scope, 'pendingFollowUps', 'followUps', BY_DUE_TIME, [isPending]);
  const isAcceptedLately = eb('acceptedAt', '>=', acceptedSince);
  return [
    ...(['products', 'customers', 'projects'] as const).map(kind => records(scope, kind, kind, BY_STAMP)),
    records(scope, 'draftQuotations', 'quotations', BY_CREATION, [isDraft]),
    records(scope, 'sentQuotations', 'quotations', BY_CREATION, [isSent], eb('validUntil', '>=', validSince)),
    {
      ...records(scope, 'acceptedQuotations', 'quotations', { column: 'acceptedAt' }, [eb('acceptedAt', 'is not', null)]),
      after: { sortKey: acceptedSince, id: '' },
    },
    linkedQuotations(pending, eb.or([isDraft, isSentAndValidSince(validSince), eb.and([eb('status', '=', 'accepted'), isAcceptedLately])])),
    pending,
    {
      ...records(scope, 'doneFollowUps', 'followUps', BY_STAMP, [], eb('completedAt', '>=', doneSince)),
      after: positionPast(Date.parse(doneSince) - 1),
    },
  ];
}

function reassigned(scope: ReadScope, name: string, kind: RecordKind, query: SyncSource['query']): SyncSource {
  return {
    name,
    kind,
    query,
    ordering: BY_REASSIGNMENT,
    scanned: reassignmentsScanned(scope),
    upTo: latestStamp => [reassignedUpTo(latestStamp)],
  };
}

export const gainedSource = (scope: ReadScope, kind: ChildKind, since: number, filters: Condition[] = []): SyncSource =>
  reassigned(scope, `gained.${kind}`, kind, gainedRecords(scope, kind, since).select('doc').where(eb.and(filters)));

export function changeSources(scope: ReadScope, { validSince }: WorkingSetLimits, since: number): SyncSource[] {
  const removals = (kind: RecordKind): SyncSource => {
    const query = removalsQuery(scope, kind) as unknown as SyncSource['query'];
    return { name: `removed.${kind}`, kind, query, ordering: BY_STAMP, upTo: latestStamp => [stampedUpTo(latestStamp)] };
  };
  // Compared as an expression, so that SQLite reads the few changed rows and not every pending one.
  const pending = records(scope, 'followUps', 'followUps', BY_STAMP, [], eb(eb.cast<string>('status', 'text'), '=', 'pending'));
  const movedKinds = RECORD_KINDS.filter(kind => movesWithCustomer(scope, kind));
  const isGained = movesWithCustomer(scope, 'quotations') ? [reassignedAfter('quotations', since)] : [];
  return [
    ...RECORD_KINDS.map(kind => records(scope, kind, kind, BY_STAMP)),
    ...movedKinds.map(kind => gainedSource(scope, kind, since)),
    linkedQuotations(pending, eb.or([stampedAfter(since), isDraft, isSentAndValidSince(validSince), ...isGained])),
    // Before the removals, to which a lost record passes if it is deleted meanwhile.
    ...movedKinds.map(kind => reassigned(scope, `lost.${kind}`, kind, lostRecords(scope, kind))),
    ...RECORD_KINDS.map(removals),
  ].map(source => ({ ...source, after: positionPast(since) }));
}

export const rowsUpTo = ({ query, upTo }: SyncSource, latestStamp: number): SyncSource['query'] => query.where(eb.and(upTo(latestStamp)));

export const countSource = (source: SyncSource): Promise<number> => countRows(source.query.clearSelect() as Scan, source);
