import { expressionBuilder, sql as raw, type SelectQueryBuilder } from 'kysely';
import type { Condition, Tables } from '../database/tables';

const eb = expressionBuilder<Tables, 'customers'>();

/** Ties are broken by id. */
export interface Ordering {
  column: string;
  descending?: boolean;
}

export const BY_STAMP: Ordering = { column: 'stamp' };

/** The last row of a page. */
export interface Position {
  sortKey: string | number;
  id: string;
}

export interface Page<Row> {
  rows: (Row & Position)[];
  /** Null on the last page. */
  next: Position | null;
}

export interface PageRequest {
  ordering: Ordering;
  after: Position | null;
  limit: number;
}

export const stampedAfter = (since: number): Condition => eb('stamp', '>', since);
export const stampedUpTo = (clock: number): Condition => eb('stamp', '<=', clock);

export async function readPage<Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { ordering, after, limit }: PageRequest
): Promise<Page<Row>> {
  const [key, id] = [raw.ref(ordering.column), raw.ref('id')];
  const [direction, beyond] = ordering.descending ? (['desc', '<'] as const) : (['asc', '>'] as const);
  const rest = after ? query.where(raw<boolean>`(${key}, ${id}) ${raw.raw(beyond)} (${after.sortKey}, ${after.id})`) : query;
  const ordered = ordering.column === 'id' ? rest : rest.orderBy(key, direction);
  const rows = (await ordered
    .select([key.as('sortKey'), id.as('id')])
    .orderBy(id, direction)
    .limit(limit + 1)
    .execute()) as unknown as (Row & Position)[];
  const hasMore = rows.splice(limit).length > 0;
  return { rows, next: (hasMore && rows.at(-1)) || null };
}
