// Invites and password resets.
import { expressionBuilder, type SelectQueryBuilder } from 'kysely';
import type { Invite } from '../../domain/records';
import type { Condition, Sql, Tables } from '../database/tables';
import type { ReadScope } from './scope';

export type Link = Tables['links'];

const eb = expressionBuilder<Tables, 'links'>();

export const whichLinks = {
  withId: (id: string): Condition => eb('id', '=', id),
  resetting: (userId: string): Condition => eb('userId', '=', userId),
  inviting: (businessId: string, email: string): Condition =>
    eb.and([eb('businessId', '=', businessId), eb('email', '=', email), eb('userId', 'is', null)]),
  madeBy: (userId: string): Condition => eb('createdBy', '=', userId),
  printedAtStart: eb('email', 'is', null) as Condition,
};

/** False if the id is taken. */
export async function insertLink(sql: Sql, link: Link): Promise<boolean> {
  const query = sql.insertInto('links').values(link);
  return Boolean((await query.onConflict(conflict => conflict.doNothing()).executeTakeFirstOrThrow()).numInsertedOrUpdatedRows);
}

/** Whatever its status. */
export const findUnexpiredLink = (sql: Sql, tokenHash: string, now: string): Promise<Link | undefined> =>
  sql.selectFrom('links').selectAll().where('tokenHash', '=', tokenHash).where('expiresAt', '>', now).executeTakeFirst();

export async function setAcceptKey(sql: Sql, id: string, acceptKeyHash: string): Promise<void> {
  await sql.updateTable('links').set({ acceptKeyHash }).where('id', '=', id).execute();
}

/** Makes the links that expire after `latest` expire at `expiresAt`, and says how many there were. */
export async function shortenLinks(sql: Sql, latest: string, expiresAt: string): Promise<number> {
  return Number(
    (await sql.updateTable('links').set({ expiresAt }).where('expiresAt', '>', latest).executeTakeFirstOrThrow()).numUpdatedRows
  );
}

/** Ends the links that are still pending, and says whether there were any. */
export async function closeLinks(sql: Sql, which: Condition, status: 'accepted' | 'revoked', stamp: number): Promise<boolean> {
  const query = sql.updateTable('links').set({ status, stamp }).where(which).where('status', '=', 'pending');
  return Boolean((await query.executeTakeFirstOrThrow()).numUpdatedRows);
}

export const invitesQuery = ({ sql, business }: ReadScope): SelectQueryBuilder<Tables, 'links', Invite> =>
  sql
    .selectFrom('links')
    .select(['id', 'businessId', 'email', 'role', 'status', 'expiresAt', 'createdAt'])
    .where('businessId', '=', business.id)
    .where('userId', 'is', null)
    .$castTo<Invite>();

export const findInvite = (scope: ReadScope, id: string): Promise<Invite | undefined> =>
  invitesQuery(scope).where('id', '=', id).executeTakeFirst();
