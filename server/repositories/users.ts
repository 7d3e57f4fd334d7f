import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { StaffMember, User } from '../../domain/records';
import { flagOf, type Sql, type Tables } from '../database/tables';
import { markAccountChanged } from './businesses';
import type { ReadScope } from './scope';

export const USER_COLUMNS = [
  'users.id',
  'users.businessId',
  'users.name',
  'users.email',
  'users.role',
  'users.active',
  'users.pushToken',
  'users.createdAt',
  'users.updatedAt',
] as const;

type UserRow = Pick<Selectable<Tables['users']>, keyof User>;

export function userOf({ id, businessId, name, email, role, active, pushToken, createdAt, updatedAt }: UserRow): User {
  return { id, businessId, name, email, role, active: Boolean(active), pushToken, createdAt, updatedAt };
}

const rowOf = (user: User): UserRow => ({ ...user, active: flagOf(user.active) });

export interface Account {
  user: User;
  passwordHash: string;
  signInsEnded: number;
}

export async function findAccount(sql: Sql, by: 'id' | 'email', value: string): Promise<Account | undefined> {
  const query = sql.selectFrom('users').select([...USER_COLUMNS, 'passwordHash', 'signInsEnded']);
  const row = await query.where(by, '=', value).executeTakeFirst();
  return row && { user: userOf(row), passwordHash: row.passwordHash, signInsEnded: row.signInsEnded };
}

export const hasAnyUser = async (sql: Sql): Promise<boolean> =>
  Boolean(await sql.selectFrom('users').select('id').limit(1).executeTakeFirst());

export const colleaguesQuery = ({ sql, business }: ReadScope): SelectQueryBuilder<Tables, 'users', Omit<UserRow, 'id'>> =>
  sql.selectFrom('users').select(USER_COLUMNS).where('businessId', '=', business.id);

export async function findColleague({ sql, business }: ReadScope, id: string): Promise<User | undefined> {
  const account = await findAccount(sql, 'id', id);
  return account?.user.businessId === business.id ? account.user : undefined;
}

export async function staffOf({ sql, business }: ReadScope): Promise<StaffMember[]> {
  const query = sql.selectFrom('users').select(['id', 'name', 'role', 'active']).where('businessId', '=', business.id);
  return (await query.orderBy('createdAt').execute()).map(row => ({ ...row, active: Boolean(row.active) }));
}

/** False if the e-mail is taken. */
export async function insertUser(sql: Sql, user: User, passwordHash: string, stamp: number): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await sql
    .insertInto('users')
    .values({ ...rowOf(user), passwordHash, stamp })
    .onConflict(conflict => conflict.doNothing())
    .executeTakeFirstOrThrow();
  if (user.businessId) await markAccountChanged(sql, user.businessId);
  return Boolean(numInsertedOrUpdatedRows);
}

export async function saveUser(sql: Sql, user: User, stamp: number): Promise<void> {
  const { businessId, name, role, active, pushToken, updatedAt } = rowOf(user);
  await sql
    .updateTable('users')
    .set({ businessId, name, role, active, pushToken, updatedAt, stamp })
    .set(eb => ({ roleChanges: eb('roleChanges', '+', eb.case().when('role', '=', role).then(eb.lit(0)).else(eb.lit(1)).end()) }))
    .where('id', '=', user.id)
    .execute();
  if (businessId) await markAccountChanged(sql, businessId);
}

export async function setPasswordHash(sql: Sql, id: string, passwordHash: string): Promise<void> {
  await sql.updateTable('users').set({ passwordHash }).where('id', '=', id).execute();
}

/** Makes writes that concern one user take turns, where they lock no business. */
export async function lockUser(sql: Sql, id: string): Promise<void> {
  await sql
    .updateTable('users')
    .set(eb => ({ stamp: eb.ref('stamp') }))
    .where('id', '=', id)
    .execute();
}
