import type { Sql, Tables } from '../database/tables';

export type PasswordAttempts = Tables['passwordAttempts'];

/** One that expires after `latest` was counted while the server's clock was fast. */
export async function deleteLapsedAttempts(sql: Sql, now: string, latest: string): Promise<void> {
  await sql
    .deleteFrom('passwordAttempts')
    .where(eb => eb.or([eb('expiresAt', '<=', now), eb('expiresAt', '>', latest)]))
    .execute();
}

export const findAttempts = (sql: Sql, email: string, address: string, now: string): Promise<PasswordAttempts | undefined> =>
  sql
    .selectFrom('passwordAttempts')
    .selectAll()
    .where(eb => eb.and({ email, address }))
    .where('expiresAt', '>', now)
    .executeTakeFirst();

/** `expiresAt` is set by the first attempt only. */
export const countAttempt = (sql: Sql, attempt: Omit<PasswordAttempts, 'attempts'>): Promise<PasswordAttempts> =>
  sql
    .insertInto('passwordAttempts')
    .values({ ...attempt, attempts: 1 })
    .onConflict(conflict =>
      conflict.columns(['email', 'address']).doUpdateSet(eb => ({ attempts: eb('passwordAttempts.attempts', '+', 1) }))
    )
    .returningAll()
    .executeTakeFirstOrThrow();

/** From the given addresses, or from all. */
export async function clearAttempts(sql: Sql, email: string, addresses?: string[]): Promise<void> {
  const query = sql.deleteFrom('passwordAttempts').where('email', '=', email);
  await (addresses ? query.where('address', 'in', addresses) : query).execute();
}
