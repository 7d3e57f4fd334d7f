import { expressionBuilder, sql as raw, type SelectQueryBuilder } from 'kysely';
import type { RecordKind, RecordTypes } from '../../domain/records';
import type { Tables } from '../database/tables';
import type { RecordFilter } from './recordFilters';
import type { ReadScope } from './scope';

type Selection = Pick<RecordFilter, 'kind' | 'conditions' | 'candidates'>;

const eb = expressionBuilder<Tables, RecordKind>();

export function docsQuery(
  { sql }: ReadScope,
  { kind, conditions, candidates }: Selection
): SelectQueryBuilder<Tables, RecordKind, { doc: string }> {
  const table = candidates ? (raw`${candidates}`.as(kind) as unknown as RecordKind) : kind;
  return sql.selectFrom(table).select('doc').where(eb.and(conditions));
}

export async function filteredRecords<Kind extends RecordKind>(scope: ReadScope, filter: RecordFilter<Kind>): Promise<RecordTypes[Kind][]> {
  const rows = await docsQuery(scope, filter).orderBy(scope.sql.dynamic.ref(filter.ordering.column)).orderBy('id').execute();
  return rows.map(row => JSON.parse(row.doc));
}

export async function hasSharedQuotation({ sql, business }: ReadScope): Promise<boolean> {
  const query = sql.selectFrom('quotations').select('id').where('businessId', '=', business.id).where('firstSentAt', 'is not', null);
  return Boolean(await query.limit(1).executeTakeFirst());
}

/** The customers that the records are, or belong to. */
export async function filteredCustomerIds({ sql }: ReadScope, { kind, conditions }: Selection): Promise<string[]> {
  const column = kind === 'customers' ? 'id' : 'customerId';
  const rows = await sql.selectFrom(kind).select(eb.ref(column).as('id')).where(eb.and(conditions)).execute();
  return [...new Set(rows.map(row => row.id))];
}
