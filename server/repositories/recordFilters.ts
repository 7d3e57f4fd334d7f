// A list's filters as SQL.
import { expressionBuilder, sql as raw, type Expression } from 'kysely';
import type { RecordKind } from '../../domain/records';
import type { CustomerQuery, FollowUpQuery, ProductQuery, ProjectQuery, QuotationQuery } from '../../domain/requests/listQueries';
import { searchWords } from '../../domain/search';
import { FOLLOW_UP_STATUSES, type QuotationStatus } from '../../domain/vocabulary';
import { businessDay } from '../calendar';
import { flagOf, type Condition, type Tables } from '../database/tables';
import { isActiveProjectOf } from './figures/dashboardCounts';
import type { Ordering, Scan } from './paging';
import { inScope, isHeldBy, ofBusiness, ofVisibleCustomer, type ChildKind, type CustomerId, type ReadScope } from './scope';

export interface RecordFilter<Kind extends RecordKind = RecordKind> {
  kind: Kind;
  /** The caller's scope is among them. */
  conditions: Condition[];
  ordering: Ordering;
  scanned?: Scan;
  /** Some of the kind's rows, with every match among them, to read in place of its table. */
  candidates?: Expression<unknown>;
}

const eb = expressionBuilder<Tables, RecordKind>();

/** The condition, if its filter was given. */
export const given = <Value>(value: Value | undefined, condition: (value: Value) => Condition): Condition[] =>
  value === undefined ? [] : [condition(value)];

const within = (scope: ReadScope, kind: ChildKind, customerId?: CustomerId): Condition =>
  customerId ? ofVisibleCustomer(scope, customerId) : inScope(scope, kind);

/** `matchesWords` as SQL: each word is in one of the given texts. */
const hasWords = (search: string, textHas: (pattern: string) => Condition): Condition =>
  eb.and(searchWords(search).map(spellings => eb.or(spellings.map(spelling => textHas(`%${spelling.replace(/[!%_]/g, '!$&')}%`)))));

const searchTextHas = (pattern: string): Condition => raw`"searchText" like ${pattern} escape '!'`;

const numberOrCustomerHas = (scope: ReadScope, pattern: string): Condition =>
  eb.or([
    searchTextHas(pattern),
    eb('customerId', 'in', eb.selectFrom('customers').select('id').where(inScope(scope, 'customers')).where(searchTextHas(pattern))),
  ]);

export function customerFilter(scope: ReadScope, query: Partial<CustomerQuery>): RecordFilter<'customers'> {
  const waiting = eb.and([eb('needsNextStep', '=', eb.lit(1)), eb('hasNextStep', '=', eb.lit(0))]);
  const conditions = [
    inScope(scope, 'customers'),
    ...given(query.search || undefined, search => hasWords(search, searchTextHas)),
    ...given(query.assignedUserId, id => eb('holderId', '=', id)),
    ...given(query.archived, archived => eb('archived', '=', flagOf(archived))),
    ...given(query.openInquiry, open => eb('openInquiry', '=', flagOf(open))),
    ...given(query.noNextStep, wanted => (wanted ? waiting : eb.not(waiting))),
  ];
  return { kind: 'customers', conditions, ordering: { column: 'searchText' } };
}

export function projectFilter(scope: ReadScope, query: Partial<ProjectQuery>): RecordFilter<'projects'> {
  const isActive = isActiveProjectOf(scope.business.id);
  const conditions = [
    within(scope, 'projects', query.customerId),
    ...given(query.assignedUserId, id => isHeldBy('projects', id)),
    ...given(query.status, status => eb('status', '=', status)),
    ...given(query.active, active => (active ? isActive : eb.not(isActive))),
  ];
  const scanned = query.customerId || query.status || query.active ? undefined : ofBusiness(scope, 'projects');
  return { kind: 'projects', conditions, scanned, ordering: { column: 'createdAt' } };
}

export function productFilter(scope: ReadScope, query: Partial<ProductQuery>): RecordFilter<'products'> {
  const conditions = [inScope(scope, 'products'), ...given(query.active, active => eb('active', '=', flagOf(active)))];
  return { kind: 'products', conditions, ordering: { column: 'sortName' } };
}

/** `statusOn` as SQL: an expired quotation is stored as sent. */
function hasStatus(scope: ReadScope, status: QuotationStatus): Condition {
  if (status !== 'sent' && status !== 'expired') return eb('status', '=', status);
  return eb.and([eb('status', '=', 'sent'), eb('validUntil', status === 'sent' ? '>=' : '<', businessDay(scope))]);
}

export function quotationFilter(scope: ReadScope, query: Partial<QuotationQuery>): RecordFilter<'quotations'> {
  const { customerId, projectId, status } = query;
  const projectsCustomer = projectId && eb.selectFrom('projects').select('customerId').where('id', '=', projectId);
  // A version is never older than the first, so this narrows the index without leaving any out.
  const madeSince = given(query.createdFrom, from => eb('createdAt', '>=', from));
  const conditions = [
    within(scope, 'quotations', customerId ?? (projectsCustomer || undefined)),
    ...madeSince,
    ...given(projectId, id => eb('projectId', '=', id)),
    ...given(query.search || undefined, search => hasWords(search, pattern => numberOrCustomerHas(scope, pattern))),
    ...given(query.userId, id => eb('firstCreatedBy', '=', id)),
    ...given(status, wanted => hasStatus(scope, wanted)),
    ...given(query.createdFrom, from => eb('firstCreatedAt', '>=', from)),
    ...given(query.acceptedFrom, from => eb('acceptedAt', '>=', from)),
  ];
  const indexed = [...madeSince, ...given(status, wanted => eb('status', '=', wanted === 'expired' ? 'sent' : wanted))];
  const scanned = customerId || projectId ? undefined : ofBusiness(scope, 'quotations').where(eb.and(indexed));
  // Each part searches the customers again. With no status, the index holds all that is tested, so parts can be longer.
  const partRows = query.search && !status && !query.acceptedFrom && !query.createdFrom ? 25_000 : undefined;
  return { kind: 'quotations', conditions, scanned, ordering: { column: 'createdAt', partRows, descending: query.order === 'newest' } };
}

export function followUpFilter(scope: ReadScope, query: Partial<FollowUpQuery>): RecordFilter<'followUps'> {
  const isDue = [...given(query.dueFrom, from => eb('dueAt', '>=', from)), ...given(query.dueBefore, before => eb('dueAt', '<', before))];
  const conditions = [
    within(scope, 'followUps', query.customerId),
    // The index by due time has the status first, so it is named even when any will do.
    query.status ? eb('status', '=', query.status) : eb(raw.ref<string>('status'), 'in', FOLLOW_UP_STATUSES),
    ...isDue,
    ...given(query.assignedUserId, id => eb('assignedUserId', '=', id)),
  ];
  // Nearly all are done, so those set the parts where any status will do.
  const isFew = query.customerId || query.status === 'pending';
  const scanned = isFew ? undefined : ofBusiness(scope, 'followUps').where(eb.and([eb('status', '=', query.status ?? 'done'), ...isDue]));
  return { kind: 'followUps', conditions, scanned, ordering: { column: 'dueAt' } };
}
