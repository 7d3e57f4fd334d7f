// A list's filters as SQL.
import { expressionBuilder, sql as raw } from 'kysely';
import type { RecordKind } from '../../domain/records';
import type { CustomerQuery, FollowUpQuery, ProductQuery, ProjectQuery, QuotationQuery } from '../../domain/requests/listQueries';
import { searchWords } from '../../domain/search';
import type { QuotationStatus } from '../../domain/vocabulary';
import { businessDay } from '../calendar';
import { flagOf, type Condition, type Tables } from '../database/tables';
import { isActiveProjectOf } from './figures/dashboardCounts';
import type { Ordering } from './paging';
import { inScope, ofVisibleCustomer, type ChildKind, type ReadScope } from './scope';

export interface RecordFilter<Kind extends RecordKind = RecordKind> {
  kind: Kind;
  /** The caller's scope is among them. */
  conditions: Condition[];
  ordering: Ordering;
}

const eb = expressionBuilder<Tables, RecordKind>();

/** The condition, if its filter was given. */
export const given = <Value>(value: Value | undefined, condition: (value: Value) => Condition): Condition[] =>
  value === undefined ? [] : [condition(value)];

const within = (scope: ReadScope, kind: ChildKind, customerId?: string): Condition =>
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
    ...given(query.assignedUserId, id => eb('holderId', '=', id)),
    ...given(query.status, status => eb('status', '=', status)),
    ...given(query.active, active => (active ? isActive : eb.not(isActive))),
  ];
  return { kind: 'projects', conditions, ordering: { column: 'createdAt' } };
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
  const conditions = [
    within(scope, 'quotations', query.customerId),
    ...given(query.projectId, id => eb('projectId', '=', id)),
    ...given(query.search || undefined, search => hasWords(search, pattern => numberOrCustomerHas(scope, pattern))),
    ...given(query.userId, id => eb('firstCreatedBy', '=', id)),
    ...given(query.status, status => hasStatus(scope, status)),
    ...given(query.createdFrom, from => eb('firstCreatedAt', '>=', from)),
    ...given(query.acceptedFrom, from => eb('acceptedAt', '>=', from)),
  ];
  return { kind: 'quotations', conditions, ordering: { column: 'createdAt', descending: query.order === 'newest' } };
}

export function followUpFilter(scope: ReadScope, query: Partial<FollowUpQuery>): RecordFilter<'followUps'> {
  const conditions = [
    within(scope, 'followUps', query.customerId),
    ...given(query.status, status => eb('status', '=', status)),
    ...given(query.dueFrom, from => eb('dueAt', '>=', from)),
    ...given(query.dueBefore, before => eb('dueAt', '<', before)),
    ...given(query.assignedUserId, id => eb('assignedUserId', '=', id)),
  ];
  return { kind: 'followUps', conditions, ordering: { column: 'dueAt' } };
}
