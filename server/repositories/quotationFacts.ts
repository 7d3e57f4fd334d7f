import type { Project, Quotation } from '../../domain/records';
import type { Tables } from '../database/tables';
import { inScope, type ReadScope, type WriteScope } from './scope';

export const versionHistory = ({ sql }: ReadScope, id: string): Promise<Pick<Tables['quotations'], 'firstSentAt' | 'statusBefore'>> =>
  sql.selectFrom('quotations').select(['firstSentAt', 'statusBefore']).where('id', '=', id).executeTakeFirstOrThrow();

export async function setQuotedProducts({ sql }: WriteScope, { id: quotationId, lines }: Quotation): Promise<void> {
  await sql.deleteFrom('quotedProducts').where('quotationId', '=', quotationId).execute();
  const uses = [...new Set(lines.map(line => line.productId))].map(productId => ({ quotationId, productId }));
  if (uses.length) await sql.insertInto('quotedProducts').values(uses).execute();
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
