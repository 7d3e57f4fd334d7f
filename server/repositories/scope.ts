// Who may see what, as SQL. Every read of a business's records goes through here.
import { expressionBuilder, sql as raw, type Expression } from 'kysely';
import { isOwner } from '../../domain/access';
import type { WriteContext } from '../../domain/recordChanges';
import type { Business, RecordKind, User } from '../../domain/records';
import type { Condition, Sql, Tables } from '../database/tables';
import type { Scan } from './paging';

/** One request's view of the database. */
export interface ReadScope {
  sql: Sql;
  user: User;
  business: Business;
  /** As of when the request began: every write stamped up to it has been committed. In a write, it is that write's own. */
  latestStamp: number;
  now: number;
}

/** A write locks its business, so no other write to that business runs until it ends. */
export interface WriteScope extends ReadScope, WriteContext {
  business: Business;
  /** Counts up, to order what one write logs. */
  nextInSequence: () => number;
}

export type ChildKind = Exclude<RecordKind, 'customers' | 'products'>;
export const CHILD_KINDS: readonly ChildKind[] = ['projects', 'quotations', 'followUps'];

export const isChildKind = (kind: RecordKind): kind is ChildKind => CHILD_KINDS.includes(kind as ChildKind);

const eb = expressionBuilder<Tables, RecordKind | 'activities'>();

/** Whether the row is that user's customer, or belongs to one. `is true` stops SQLite from making it a join, which it would test last. */
export const isHeldBy = (kind: RecordKind, userId: string): Condition =>
  kind === 'customers'
    ? eb('holderId', '=', userId)
    : raw`exists (select 1 from customers where customers."holderId" = ${userId} and customers.id = ${raw.id(kind, 'customerId')}) is true`;

/** What limits a caller's view of one kind of record. */
export interface ScopeLimits {
  businessId: string;
  holderId?: string;
}

export const limitsOf = ({ user, business }: ReadScope, kind: RecordKind): ScopeLimits =>
  isOwner(user) || kind === 'products' ? { businessId: business.id } : { businessId: business.id, holderId: user.id };

export function withinLimits({ businessId, holderId }: ScopeLimits, kind: RecordKind): Condition {
  const inBusiness = eb('businessId', '=', businessId);
  return holderId ? eb.and([inBusiness, isHeldBy(kind, holderId)]) : inBusiness;
}

export const inScope = (scope: ReadScope, kind: RecordKind): Condition => withinLimits(limitsOf(scope, kind), kind);

/** All of the business's rows, whoever may see them. It is for finding positions in an index, never for reading records. */
export const ofBusiness = ({ sql, business }: ReadScope, table: RecordKind | 'activities'): Scan =>
  sql.selectFrom(table).where('businessId', '=', business.id) as unknown as Scan;

export type CustomerId = string | Expression<{ customerId: string }>;

/** As `inScope`, for one customer's records. It leaves the planner only the customer's index to choose. */
export const ofVisibleCustomer = (scope: ReadScope, customerId: CustomerId): Condition =>
  eb(
    'customerId',
    '=',
    eb
      .selectFrom('customers')
      .select('id')
      .where('id', '=', customerId as string)
      .where(inScope(scope, 'customers'))
  );

/** A salesperson sees what happened to their customers, and their own notes and doings that concern no customer. */
export function activityInScope(scope: ReadScope): Condition {
  const inBusiness = eb('businessId', '=', scope.business.id);
  if (isOwner(scope.user)) return inBusiness;
  const customer = eb.selectFrom('customers').select('id').whereRef('customers.id', '=', 'activities.customerId');
  const ownDoing = eb.and([eb.or([eb('customerId', 'is', null), eb('entity', '=', 'user')]), eb('userId', '=', scope.user.id)]);
  return eb.and([inBusiness, eb.or([ownDoing, eb.exists(customer.where(inScope(scope, 'customers')))])]);
}
