import type { Business } from '../../domain/records';
import { precompiledQuery } from '../database/precompiledQuery';
import type { Sql } from '../database/tables';
import type { WriteScope } from './scope';

const updateLatestStamp = precompiledQuery((sql, { id, now }: { id: string; now: number }) =>
  sql
    .updateTable('businesses')
    .set(eb => ({
      clock: eb
        .case()
        .when('clock', '<', now)
        .then(eb.val(now))
        .else(eb('clock', '+', 1))
        .end(),
    }))
    .where('id', '=', id)
    .returning(['clock as latestStamp', 'accountStamp'])
);

/**
 * The next stamp is now, or a millisecond after the latest. The row stays locked until the commit, so a business's writes
 * commit in the order of their stamps, and a sync that has seen one stamp has missed no earlier one.
 */
export async function takeNextStamp(sql: Sql, id: string, now: number): Promise<{ latestStamp: number; accountStamp: number }> {
  const [row] = (await updateLatestStamp(sql, { id, now })).rows;
  if (!row) throw new Error(`There is no business ${id}`);
  return row;
}

/** False if the id is taken. */
export async function insertBusiness(sql: Sql, business: Business, clock: number): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await sql
    .insertInto('businesses')
    .values({ id: business.id, clock, accountStamp: clock, doc: JSON.stringify(business) })
    .onConflict(conflict => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return Boolean(numInsertedOrUpdatedRows);
}

/** Locks the business as `takeNextStamp` does, without taking a stamp. */
export async function lockLatestStamp(sql: Sql, id: string): Promise<number> {
  const query = sql.updateTable('businesses').set(eb => ({ clock: eb.ref('clock') }));
  return (await query.where('id', '=', id).returning('clock').executeTakeFirstOrThrow()).clock;
}

export async function updateBusiness(sql: Sql, business: Business): Promise<void> {
  await sql
    .updateTable('businesses')
    .set(eb => ({ accountStamp: eb.ref('clock'), doc: JSON.stringify(business) }))
    .where('id', '=', business.id)
    .execute();
}

export async function saveBusiness(scope: WriteScope, business: Business): Promise<void> {
  await updateBusiness(scope.sql, business);
  scope.business = business;
}

/** Tells devices, and writes already under way, that the staff changed. */
export async function markAccountChanged(sql: Sql, id: string): Promise<void> {
  await sql
    .updateTable('businesses')
    .set(eb => ({ accountStamp: eb.ref('clock') }))
    .where('id', '=', id)
    .execute();
}

export async function findBusiness(sql: Sql, id: string): Promise<Business> {
  return JSON.parse((await sql.selectFrom('businesses').select('doc').where('id', '=', id).executeTakeFirstOrThrow()).doc);
}

export async function allBusinesses(sql: Sql): Promise<Business[]> {
  return (await sql.selectFrom('businesses').select('doc').orderBy('id').execute()).map(row => JSON.parse(row.doc));
}
