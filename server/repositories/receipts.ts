// The answers of writes that carried an Idempotency-Key.
import { precompiledQuery } from '../database/precompiledQuery';
import type { Sql, Tables } from '../database/tables';

export interface Receipt {
  request: string;
  answer: string;
  /** Who has the write's customer now. Null if it concerned none, or the customer has been deleted. */
  assignedUserId: string | null;
}

const selectOne = precompiledQuery((sql, { keyHash }: { keyHash: string }) =>
  sql
    .selectFrom('receipts')
    .leftJoin('customers', 'customers.id', 'receipts.customerId')
    .select(['request', 'answer', 'holderId as assignedUserId'])
    .where('keyHash', '=', keyHash)
);

export const findReceipt = async (sql: Sql, keyHash: string): Promise<Receipt | undefined> => (await selectOne(sql, { keyHash })).rows[0];

export const insertReceipt = precompiledQuery((sql, receipt: Tables['receipts']) => sql.insertInto('receipts').values(receipt));
