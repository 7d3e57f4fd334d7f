import type { Business, User } from '../../domain/records';
import { precompiledQuery } from '../database/precompiledQuery';
import type { Sql, Tables } from '../database/tables';
import { USER_COLUMNS, userOf } from './users';

/** Who is asking, as the database has them now. The stamps are 0 until the business is set up. */
export interface Caller {
  signInId: string;
  user: User;
  business: Business | null;
  clock: number;
  /** The clock when the business or its staff last changed. */
  accountStamp: number;
  roleChanges: number;
}

const selectCaller = precompiledQuery((sql, { signInId }: { signInId: string }) =>
  sql
    .selectFrom('signIns')
    .innerJoin('users', 'users.id', 'signIns.userId')
    .leftJoin('businesses', 'businesses.id', 'users.businessId')
    .select([...USER_COLUMNS, 'roleChanges', 'clock', 'accountStamp', 'doc'])
    .where('signIns.id', '=', signInId)
);

export async function findCaller(sql: Sql, signInId: string): Promise<Caller | undefined> {
  const [row] = (await selectCaller(sql, { signInId })).rows;
  if (!row) return undefined;
  const business = row.doc ? JSON.parse(row.doc) : null;
  return {
    signInId,
    user: userOf(row),
    business,
    clock: row.clock ?? 0,
    accountStamp: row.accountStamp ?? 0,
    roleChanges: row.roleChanges,
  };
}

export async function insertSignIn(sql: Sql, signIn: Tables['signIns'], now: string): Promise<void> {
  await sql.deleteFrom('signIns').where('userId', '=', signIn.userId).where('expiresAt', '<', now).execute();
  await sql.insertInto('signIns').values(signIn).execute();
}

export const findSignIn = (sql: Sql, tokenHash: string): Promise<Tables['signIns'] | undefined> =>
  sql.selectFrom('signIns').selectAll().where('tokenHash', '=', tokenHash).executeTakeFirst();

export async function extendSignIn(sql: Sql, id: string, expiresAt: string): Promise<void> {
  await sql.updateTable('signIns').set({ expiresAt }).where('id', '=', id).execute();
}

export async function deleteSignIn(sql: Sql, tokenHash: string): Promise<void> {
  await sql.deleteFrom('signIns').where('tokenHash', '=', tokenHash).execute();
}

export async function deleteOtherSignIns(sql: Sql, userId: string, keptId: string): Promise<void> {
  await sql.deleteFrom('signIns').where('userId', '=', userId).where('id', '!=', keptId).execute();
}
