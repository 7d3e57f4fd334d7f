import { expressionBuilder, sql as raw, type Expression, type SelectQueryBuilder } from 'kysely';
import { RECORD_KINDS, type RecordKind } from '../../domain/records';
import { instantOf } from '../calendar';
import type { Sql, Tables } from '../database/tables';
import { CHILD_KINDS, inScope, isChildKind, limitsOf, type ChildKind, type ReadScope, type WriteScope } from './scope';

const eb = expressionBuilder<Tables, RecordKind | 'removals'>();

const COLUMNS = ['businessId', 'id', 'kind', 'holderId', 'stamp', 'recordsUpTo'] as const;

/** `rows` selects the columns above. */
async function insertRemovals(sql: Sql, rows: Expression<unknown>): Promise<void> {
  await sql
    .insertInto('removals')
    .columns(COLUMNS)
    .expression(rows)
    .onConflict(conflict =>
      conflict
        .columns(['id', 'kind', 'businessId', 'holderId'])
        .doUpdateSet(({ ref }) => ({ stamp: ref('excluded.stamp'), recordsUpTo: ref('excluded.recordsUpTo') }))
    )
    .execute();
}

/** Call this while the customers are still with the holder who is losing them. No record is dated later than its write's stamp. */
export const noteCustomerRemovals = ({ sql, latestStamp }: WriteScope, ids: string[]): Promise<void> =>
  insertRemovals(
    sql,
    raw`select "businessId", id, 'customers', "holderId", ${latestStamp}, ${instantOf(latestStamp)} from customers where id in (${raw.join(ids)})`
  );

/** Former holders get a removal too, since their customer's can no longer lead them to the record. */
async function noteChildDeletions(
  { sql, latestStamp }: WriteScope,
  kind: ChildKind,
  column: 'id' | 'customerId',
  id: string
): Promise<void> {
  const rowsFor = (holders: 'removals' | 'customers', stamp: unknown): Expression<unknown> =>
    raw`select record."businessId", record.id, ${raw.lit(kind)}, holder."holderId", ${stamp}, ''
      from ${raw.table(kind)} record cross join ${raw.table(holders)} holder
      where ${raw.id('record', column)} = ${id} and holder.id = record."customerId"`;
  await insertRemovals(sql, raw`${rowsFor('removals', raw.ref('holder.stamp'))} and record."createdAt" <= holder."recordsUpTo"`);
  await insertRemovals(sql, rowsFor('customers', latestStamp));
}

/** Call this while the record still exists. A customer takes their records along. */
export async function noteDeletion(scope: WriteScope, kind: RecordKind, id: string): Promise<void> {
  if (isChildKind(kind)) return noteChildDeletions(scope, kind, 'id', id);
  if (kind === 'products')
    return insertRemovals(scope.sql, raw`values (${scope.business.id}, ${id}, 'products', '', ${scope.latestStamp}, '')`);
  for (const childKind of CHILD_KINDS) await noteChildDeletions(scope, childKind, 'customerId', id);
  await noteCustomerRemovals(scope, [id]);
}

/** What the viewer once could see and now cannot, other than `lostRecords`. A record that has since come back is left out. */
export function removalsQuery(scope: ReadScope, kind: RecordKind): SelectQueryBuilder<Tables, 'removals', object> {
  const present = eb.selectFrom(kind).select('id').whereRef('id', '=', 'removals.id').where(inScope(scope, kind));
  return scope.sql
    .selectFrom('removals')
    .where(eb.and(limitsOf(scope, kind)))
    .where('kind', '=', kind)
    .where(eb.not(eb.exists(present)));
}

/** Deletes some of those stamped before `before`, and gives their stamps. */
export async function deleteRemovals(sql: Sql, businessId: string, before: number, limit: number): Promise<number[]> {
  const isOld = eb.and([eb('businessId', '=', businessId), eb('kind', 'in', RECORD_KINDS), eb('stamp', '<', before)]);
  const some = eb.selectFrom('removals').select(['id', 'kind', 'businessId', 'holderId']).where(isOld).limit(limit);
  const deleted = await sql
    .deleteFrom('removals')
    .where(raw<boolean>`(id, kind, "businessId", "holderId") in ${some}`)
    .returning(['id', 'kind', 'stamp'])
    .execute();
  const productIds = deleted.flatMap(({ id, kind }) => (kind === 'products' ? id : []));
  if (productIds.length)
    await sql.deleteFrom('deletedProducts').where('id', 'in', productIds).where('businessId', '=', businessId).execute();
  return deleted.map(({ stamp }) => stamp);
}
