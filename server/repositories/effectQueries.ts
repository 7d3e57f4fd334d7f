// What a write's effect may ask of the database. See `RecordSource`.
import type { Outlines } from '../../domain/effects/EffectContext';
import type { Customer, FollowUp, Product, Project } from '../../domain/records';
import { precompiledQuery } from '../database/precompiledQuery';
import { inScope, type ReadScope } from './scope';

const selectFollowUps = precompiledQuery((sql, { customerId }: { customerId: string }) =>
  sql.selectFrom('followUps').select('doc').where('customerId', '=', customerId)
);
const selectProjects = precompiledQuery((sql, { customerId }: { customerId: string }) =>
  sql.selectFrom('projects').select(['id', 'customerId', 'status', 'createdAt']).where('customerId', '=', customerId)
);
const selectQuotations = precompiledQuery((sql, { customerId }: { customerId: string }) =>
  sql
    .selectFrom('quotations')
    .select(['id', 'customerId', 'status', 'createdAt', 'validUntil', 'projectId'])
    .where('customerId', '=', customerId)
);

/** The customer must already have been found within the caller's scope. */
export async function outlinesOfCustomer<Kind extends keyof Outlines>(
  { sql }: ReadScope,
  kind: Kind,
  customerId: string
): Promise<Outlines[Kind][]> {
  if (kind === 'followUps') return (await selectFollowUps(sql, { customerId })).rows.map(row => JSON.parse(row.doc));
  return (await (kind === 'projects' ? selectProjects : selectQuotations)(sql, { customerId })).rows as Outlines[Kind][];
}

export async function findCustomerWithPhone(
  { sql, business }: ReadScope,
  { id, phoneE164 }: Pick<Customer, 'id' | 'phoneE164'>
): Promise<Customer | undefined> {
  const query = sql.selectFrom('customers').select('doc').where('businessId', '=', business.id).where('phoneE164', '=', phoneE164);
  const row = await query.where('id', '!=', id).executeTakeFirst();
  return row && JSON.parse(row.doc);
}

export async function findDeletedProducts({ sql, business }: ReadScope, ids: string[]): Promise<Product[]> {
  const rows = await sql.selectFrom('deletedProducts').select('doc').where('id', 'in', ids).where('businessId', '=', business.id).execute();
  return rows.map(row => JSON.parse(row.doc));
}

export async function wasDeleted(scope: ReadScope, kind: 'projects' | 'quotations', id: string): Promise<boolean> {
  const removal = scope.sql
    .selectFrom('removals')
    .select('id')
    .where('id', '=', id)
    .where('kind', '=', kind)
    .where('businessId', '=', scope.business.id);
  return Boolean(await removal.where(eb => eb.not(eb.exists(eb.selectFrom(kind).select('id').where('id', '=', id)))).executeTakeFirst());
}

export async function wasAssignee({ sql }: ReadScope, customerId: string, userId: string): Promise<boolean> {
  return Boolean(
    await sql.selectFrom('removals').select('id').where('id', '=', customerId).where('holderId', '=', userId).executeTakeFirst()
  );
}

export async function isQuoted({ sql }: ReadScope, productId: string): Promise<boolean> {
  return Boolean(await sql.selectFrom('quotedProducts').select('productId').where('productId', '=', productId).limit(1).executeTakeFirst());
}

/** A scan, which suits how seldom a product is deleted. */
export async function projectsSelecting(scope: ReadScope, productId: string): Promise<Project[]> {
  const query = scope.sql.selectFrom('projects').select('doc').where(inScope(scope, 'projects')).where('doc', 'like', `%${productId}%`);
  const projects = (await query.execute()).map((row): Project => JSON.parse(row.doc));
  return projects.filter(project => project.productIds.includes(productId));
}

export async function pendingFollowUpsOf({ sql }: ReadScope, customerIds: string[]): Promise<FollowUp[]> {
  const query = sql.selectFrom('followUps').select('doc').where('customerId', 'in', customerIds).where('status', '=', 'pending');
  return (await query.execute()).map(row => JSON.parse(row.doc));
}
