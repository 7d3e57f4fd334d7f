// A write that carried an Idempotency-Key leaves a receipt with its answer. Once that is dropped, the key stays known as used.
import { createHash } from 'node:crypto';
import { precompiledQuery } from '../database/precompiledQuery';
import type { Sql, Tables } from '../database/tables';

type StoredReceipt = Pick<Tables['receipts'], 'keyHash' | 'request' | 'answer'>;

export interface Receipt {
  request: string;
  answer: string;
  /** Who has the write's customer now. Null if it concerned none. */
  assignedUserId: string | null;
}

const KEYS_AT_ONCE = 500;

/** Enough to tell a key that was reused by mistake. */
export const requestHashOf = (request: string): string => createHash('sha256').update(request).digest('base64url').slice(0, 6);

export const answerItemIdOf = (answer: string): string | null => JSON.parse(answer).item?.id ?? null;

const selectReceipt = precompiledQuery((sql, { keyHash }: { keyHash: string }) =>
  sql
    .selectFrom('receipts')
    .leftJoin('customers', 'customers.id', 'receipts.customerId')
    .select(['request', 'answer', 'holderId as assignedUserId'])
    .where('keyHash', '=', keyHash)
);

const selectUsedKey = precompiledQuery((sql, { keyHash }: { keyHash: string }) =>
  sql.selectFrom('usedKeys').selectAll().where('keyHash', '=', keyHash)
);

export const findReceipt = async (sql: Sql, keyHash: string): Promise<Receipt | undefined> =>
  (await selectReceipt(sql, { keyHash })).rows[0];

export const findUsedKey = async (sql: Sql, keyHash: string): Promise<Tables['usedKeys'] | undefined> =>
  (await selectUsedKey(sql, { keyHash })).rows[0];

export const insertReceipt = precompiledQuery((sql, receipt: Tables['receipts']) => sql.insertInto('receipts').values(receipt));

const storedReceipts = (sql: Sql) => sql.selectFrom('receipts').select(['keyHash', 'request', 'answer']);

export const receiptsOfCustomer = (sql: Sql, customerId: string | null): Promise<StoredReceipt[]> =>
  storedReceipts(sql)
    .where('customerId', customerId ? '=' : 'is', customerId)
    .execute();

export const receiptsMadeBefore = (sql: Sql, instant: string, limit: number): Promise<StoredReceipt[]> =>
  storedReceipts(sql).where('createdAt', '<', instant).orderBy('createdAt').limit(limit).execute();

export async function dropAnswers(sql: Sql, receipts: StoredReceipt[]): Promise<void> {
  for (let from = 0; from < receipts.length; from += KEYS_AT_ONCE) {
    const keys = receipts
      .slice(from, from + KEYS_AT_ONCE)
      .map(({ keyHash, request, answer }) => ({ keyHash, requestHash: requestHashOf(request), recordId: answerItemIdOf(answer) }));
    await sql
      .insertInto('usedKeys')
      .values(keys)
      .onConflict(conflict => conflict.doNothing())
      .execute();
    const hashes = keys.map(({ keyHash }) => keyHash);
    await sql.deleteFrom('receipts').where('keyHash', 'in', hashes).execute();
  }
}
