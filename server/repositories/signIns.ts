import type { Business, User } from '../../domain/records';
import { precompiledQuery } from '../database/precompiledQuery';
import type { Sql, Tables } from '../database/tables';
import { USER_COLUMNS, userOf } from './users';

/** Who is asking, as the database has them now. The stamps are 0 until the business is set up. */
export interface Caller {
  signInId: string;
  user: User;
  business: Business | null;
  latestStamp: number;
  /** The stamp of the last change to the business or its staff. */
  accountStamp: number;
  roleChanges: number;
}

const callers = (sql: Sql) =>
  sql
    .selectFrom('users')
    .leftJoin('businesses', 'businesses.id', 'users.businessId')
    .select([...USER_COLUMNS, 'roleChanges', 'clock', 'accountStamp', 'doc']);

const selectCaller = precompiledQuery((sql, { signInId }: { signInId: string }) =>
  callers(sql).innerJoin('signIns', 'signIns.userId', 'users.id').where('signIns.id', '=', signInId)
);

/** `unsaved` names the user of a sign-in that may have no row. */
export async function findCaller(
  sql: Sql,
  signInId: string,
  unsaved: { userId: string; signInsEnded: number } | null
): Promise<Caller | undefined> {
  const row =
    (await selectCaller(sql, { signInId })).rows[0] ??
    (unsaved &&
      (await callers(sql).where('users.id', '=', unsaved.userId).where('signInsEnded', '=', unsaved.signInsEnded).executeTakeFirst()));
  if (!row) return undefined;
  const business = row.doc ? JSON.parse(row.doc) : null;
  return {
    signInId,
    user: userOf(row),
    business,
    latestStamp: row.clock ?? 0,
    accountStamp: row.accountStamp ?? 0,
    roleChanges: row.roleChanges,
  };
}

export async function insertSignIn(sql: Sql, signIn: Tables['signIns'], now: string): Promise<void> {
  await sql.deleteFrom('signIns').where('userId', '=', signIn.userId).where('expiresAt', '<', now).execute();
  await sql
    .insertInto('signIns')
    .values(signIn)
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export const findSignIn = (sql: Sql, tokenHash: string): Promise<Tables['signIns'] | undefined> =>
  sql.selectFrom('signIns').selectAll().where('tokenHash', '=', tokenHash).executeTakeFirst();

export async function extendSignIn(sql: Sql, id: string, expiresAt: string): Promise<void> {
  await sql.updateTable('signIns').set({ expiresAt }).where('id', '=', id).execute();
}

export async function deleteSignIn(sql: Sql, tokenHash: string): Promise<void> {
  await sql.deleteFrom('signIns').where('tokenHash', '=', tokenHash).execute();
}

export async function endUnsavedSignIns(sql: Sql, userId: string): Promise<void> {
  await sql
    .updateTable('users')
    .set(eb => ({ signInsEnded: eb('signInsEnded', '+', 1) }))
    .where('id', '=', userId)
    .execute();
}

export async function endSignIns(sql: Sql, userId: string, keptId = ''): Promise<void> {
  await endUnsavedSignIns(sql, userId);
  await sql.deleteFrom('signIns').where('userId', '=', userId).where('id', '!=', keptId).execute();
}
