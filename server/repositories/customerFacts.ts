import { sql as raw } from 'kysely';
import type { Customer, FollowUp } from '../../domain/records';
import { precompiledQuery } from '../database/precompiledQuery';
import type { Flag, Tables } from '../database/tables';
import type { ChildKind, ReadScope, WriteScope } from './scope';

export interface NewestOfStatus {
  kind: ChildKind;
  status: string;
  createdAt: string;
}

/** Looks past the caller's scope, since a phone is unique in the whole business. */
export async function findCustomerWithPhone(
  { sql, business }: ReadScope,
  { id, phoneE164 }: Customer
): Promise<Pick<Customer, 'id' | 'assignedUserId'> | undefined> {
  return sql
    .selectFrom('customers')
    .select(['id', 'holderId as assignedUserId'])
    .where('businessId', '=', business.id)
    .where('phoneE164', '=', phoneE164)
    .where('id', '!=', id)
    .executeTakeFirst();
}

/** For each status that the customer's records have, when the newest was made. Logged and withdrawn follow-ups do not count. */
export async function newestByStatus({ sql }: ReadScope, customerId: string): Promise<NewestOfStatus[]> {
  const newest = (kind: ChildKind) =>
    sql
      .selectFrom(kind)
      .select(eb => [raw.lit(kind).as('kind'), 'status', eb.fn.max('createdAt').as('createdAt')])
      .where('customerId', '=', customerId)
      .groupBy('status');
  return newest('projects')
    .unionAll(newest('quotations'))
    .unionAll(newest('followUps').where('logged', '=', 0).where('withdrawn', '=', 0))
    .execute();
}

export async function setHasNextStep({ sql }: WriteScope, customerId: string, hasNextStep: Flag): Promise<void> {
  await sql.updateTable('customers').set({ hasNextStep }).where('id', '=', customerId).where('hasNextStep', '!=', hasNextStep).execute();
}

/** Oldest first. */
export const contactsOf = ({ sql }: ReadScope, customerId: string): Promise<Tables['contacts'][]> =>
  sql.selectFrom('contacts').selectAll().where('customerId', '=', customerId).orderBy('completedAt').orderBy('stamp').execute();

const insertContactRow = precompiledQuery((sql, contact: Tables['contacts']) => sql.insertInto('contacts').values(contact));

export async function insertContact({ sql, clock, at }: WriteScope, done: FollowUp, notePreview: string | null): Promise<void> {
  const { id: followUpId, customerId, result } = done;
  const contact = { customerId, followUpId, result, outcome: notePreview, completedAt: done.completedAt ?? at, stamp: clock };
  await insertContactRow(sql, contact);
}

export async function deleteContacts({ sql }: WriteScope, { id, customerId }: FollowUp): Promise<void> {
  await sql.deleteFrom('contacts').where('customerId', '=', customerId).where('followUpId', '=', id).execute();
}
