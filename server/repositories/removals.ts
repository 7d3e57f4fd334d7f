import { expressionBuilder, sql as raw, type SelectQueryBuilder } from 'kysely';
import { RECORD_KINDS, type RecordKind } from '../../domain/records';
import type { Condition, Sql, Tables } from '../database/tables';
import { inScope, type ReadScope, type WriteScope } from './scope';

const eb = expressionBuilder<Tables, RecordKind | 'removals'>();

/** Call this while the records still exist with the holder who is losing them. */
export async function noteRemovals({ sql, clock }: WriteScope, kind: RecordKind, which: Condition): Promise<void> {
  const holder = kind === 'products' ? raw.lit('') : raw.ref<string>('holderId');
  const leaving = eb
    .selectFrom(kind)
    .select(['businessId', 'id', raw.lit(kind).as('kind'), holder.as('holderId'), eb.cast(eb.val(clock), 'bigint').as('stamp')])
    .where(which);
  await sql
    .insertInto('removals')
    .columns(['businessId', 'id', 'kind', 'holderId', 'stamp'])
    .expression(leaving)
    .onConflict(conflict => conflict.columns(['id', 'kind', 'businessId', 'holderId']).doUpdateSet({ stamp: clock }))
    .execute();
}

/** What the viewer once could see and now cannot. A record that has since come back is left out. */
export function removalsQuery(scope: ReadScope, kind: RecordKind): SelectQueryBuilder<Tables, 'removals', object> {
  const present = eb.selectFrom(kind).select('id').whereRef('id', '=', 'removals.id').where(inScope(scope, kind));
  return scope.sql
    .selectFrom('removals')
    .where(inScope(scope, kind))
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
