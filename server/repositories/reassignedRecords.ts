// Reassigning a customer leaves one removal and touches none of their older records. These queries find, from such
// removals, the records that a salesperson has gained or lost. An owner sees them all either way.
import { expressionBuilder, sql as raw, type SelectQueryBuilder } from 'kysely';
import { isOwner } from '../../domain/access';
import type { RecordKind } from '../../domain/records';
import { isSqlite } from '../database/Dialect';
import type { Condition, Tables } from '../database/tables';
import { LAST_ID, stampedUpTo, type Ordering, type Scan } from './paging';
import { isChildKind, type ChildKind, type ReadScope } from './scope';

type Records = SelectQueryBuilder<Tables, RecordKind, object>;

const eb = expressionBuilder<Tables, RecordKind>();

export const BY_REASSIGNMENT: Ordering = { column: 'removalStamp', groupColumn: 'removalId', partRows: 1_000 };

export const movesWithCustomer = (scope: ReadScope, kind: RecordKind): kind is ChildKind => isChildKind(kind) && !isOwner(scope.user);

/** The end of each customer's records, in `BY_REASSIGNMENT` order. */
export function reassignmentsScanned({ sql, business }: ReadScope): Scan {
  const ends = raw`(select stamp as "removalStamp", id as "removalId", ${raw.lit(LAST_ID)} as id
    from removals where "businessId" = ${business.id} and kind = 'customers')`;
  return sql.selectFrom(ends.as('ends')) as unknown as Scan;
}

export const reassignedUpTo = (latestStamp: number): Condition => raw`"removalStamp" <= ${latestStamp}`;

// The business is compared as an expression, so that SQLite looks the customer up by id.
const hasRemovalAfter = (table: string, idColumn: string, stamp: unknown): Condition =>
  raw`exists (select 1 from removals later where later.id = ${raw.id(table, idColumn)} and later.kind = 'customers'
    and later."businessId" || '' = ${raw.id(table, 'businessId')} and later.stamp > ${stamp})`;

export const reassignedAfter = (kind: ChildKind, stamp: number): Condition => hasRemovalAfter(kind, 'customerId', stamp);

const isHeldNow = ({ user }: ReadScope): Condition =>
  raw`exists (select 1 from customers where customers."holderId" = ${user.id} and customers.id = removals.id)`;

function recordsOfRemovals({ sql, business }: ReadScope, kind: ChildKind, which: Condition): Records {
  // Left to choose, SQLite would walk the business's index for each customer.
  const index = isSqlite(sql) ? raw`indexed by ${raw.id(`${kind}_by_customer`)}` : raw``;
  const joined = raw`(select record.*, removals.stamp as "removalStamp", removals.id as "removalId"
    from removals cross join ${raw.table(kind)} record ${index}
    where removals."businessId" = ${business.id} and removals.kind = 'customers' and ${which}
      and record."customerId" = removals.id and record."createdAt" <= removals."recordsUpTo")`;
  return sql.selectFrom(joined.as(kind) as unknown as RecordKind).where('businessId', '=', business.id);
}

/** Those that came with a customer and have not changed since the stamp. Read them in `BY_REASSIGNMENT` order, from that stamp. */
export function gainedRecords(scope: ReadScope, kind: ChildKind, since: number): Records {
  const isLatest = eb.not(hasRemovalAfter('removals', 'id', raw.ref('removals.stamp')));
  return recordsOfRemovals(scope, kind, eb.and([isHeldNow(scope), isLatest])).where(stampedUpTo(since));
}

/** Those that left with a customer. Select only their ids, since they are out of scope. */
export const lostRecords = (scope: ReadScope, kind: ChildKind): Records =>
  recordsOfRemovals(scope, kind, raw`removals."holderId" = ${scope.user.id} and not ${isHeldNow(scope)}`);
