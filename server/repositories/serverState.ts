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

/** Makes every device sync afresh. */
export async function renewEpoch(sql: Sql): Promise<void> {
  await sql
    .updateTable('serverFacts')
    .set({ value: randomText(9) })
    .where('name', '=', 'epoch')
    .execute();
}
