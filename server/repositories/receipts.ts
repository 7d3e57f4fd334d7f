// The answers of writes that carried an Idempotency-Key.
import type { Sql, Tables } from '../database/tables';

export interface Receipt {
  request: string;
  answer: string;
  /** Who has the write's customer now. Null if it concerned none, or the customer has been deleted. */
  assignedUserId: string | null;
}

export const findReceipt = (sql: Sql, keyHash: string): Promise<Receipt | undefined> =>
  sql
    .selectFrom('receipts')
    .leftJoin('customers', 'customers.id', 'receipts.customerId')
    .select(['request', 'answer', 'holderId as assignedUserId'])
    .where('keyHash', '=', keyHash)
    .executeTakeFirst();

export async function insertReceipt(sql: Sql, receipt: Tables['receipts']): Promise<void> {
  await sql.insertInto('receipts').values(receipt).execute();
}
