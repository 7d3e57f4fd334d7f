import type { Sql, Tables } from '../database/tables';

type Attempts = Tables['passwordAttempts'];

export async function deleteLapsedAttempts(sql: Sql, now: string): Promise<void> {
  await sql.deleteFrom('passwordAttempts').where('expiresAt', '<=', now).execute();
}

/** `expiresAt` is set by the first attempt only. */
export const countAttempt = (sql: Sql, attempt: Omit<Attempts, 'attempts'>): Promise<Attempts> =>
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
