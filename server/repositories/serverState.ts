// What every process on one database must agree on.
import { randomBytes } from 'node:crypto';
import type { Sql, Tables } from '../database/tables';

type FactName = Tables['serverFacts']['name'];

const randomText = (bytes: number): string => randomBytes(bytes).toString('base64url');

export async function ensureServerState(sql: Sql): Promise<void> {
  await sql
    .insertInto('serverFacts')
    .values([
      { name: 'secret', value: randomText(32) },
      { name: 'epoch', value: randomText(9) },
    ])
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function readServerState(sql: Sql, name: FactName): Promise<string> {
  return (await sql.selectFrom('serverFacts').select('value').where('name', '=', name).executeTakeFirstOrThrow()).value;
}

export async function writeServerState(sql: Sql, name: FactName, value: string): Promise<void> {
  await sql
    .insertInto('serverFacts')
    .values({ name, value })
    .onConflict(conflict => conflict.column('name').doUpdateSet({ value }))
    .execute();
}

/** Makes every device sync afresh. */
export const renewEpoch = (sql: Sql): Promise<void> => writeServerState(sql, 'epoch', randomText(9));
