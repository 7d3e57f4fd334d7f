// A project, quotation or follow-up no longer repeats its customer's assignee, so that a handover need not rewrite it.
import { sql, type Kysely } from 'kysely';
import type { Dialect } from '../Dialect';

const STATEMENTS = [
  'alter table projects drop column "holderId"',
  'alter table quotations drop column "holderId"',
  'alter table "followUps" drop column "holderId"',
  'create unique index customers_by_holder on customers ("holderId", id)',
  // Earlier reassignments left a removal for each record, so their customer's removal stands for no others.
  `alter table removals add column "recordsUpTo" KEY not null default ''`,
];

export async function scopeByCustomer(database: Kysely<unknown>, { key }: Dialect): Promise<void> {
  for (const statement of STATEMENTS) await sql.raw(statement.replace('KEY', key)).execute(database);
}
