import { expressionBuilder, sql as raw, type SelectQueryBuilder } from 'kysely';
import type { Condition, Tables } from '../database/tables';

const eb = expressionBuilder<Tables, 'customers'>();

/** Bounds the memory that one answer takes, on the server and on a phone. */
export const PAGE_CHARACTERS = 2_000_000;
const BATCH_ROWS = 100;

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
  characters: number;
}

export interface PageRequest {
  ordering: Ordering;
  after: Position | null;
  limit: number;
  /** The page ends early once its documents are this long together. */
  characters?: number;
}

export const stampedAfter = (since: number): Condition => eb('stamp', '>', since);
export const stampedUpTo = (clock: number): Condition => eb('stamp', '<=', clock);

function readBatch<Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { ordering, after, limit }: PageRequest
): Promise<(Row & Position & { doc?: string })[]> {
  const [key, id] = [raw.ref(ordering.column), raw.ref('id')];
  const [direction, beyond] = ordering.descending ? (['desc', '<'] as const) : (['asc', '>'] as const);
  const rest = after ? query.where(raw<boolean>`(${key}, ${id}) ${raw.raw(beyond)} (${after.sortKey}, ${after.id})`) : query;
  const ordered = ordering.column === 'id' ? rest : rest.orderBy(key, direction);
  return ordered
    .select([key.as('sortKey'), id.as('id')])
    .orderBy(id, direction)
    .limit(limit)
    .$castTo<Row & Position>()
    .execute() as Promise<(Row & Position & { doc?: string })[]>;
}

/** Reads in batches, since a document's length is not known until it has been read. */
export async function readPage<Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { ordering, after, limit, characters: room = PAGE_CHARACTERS }: PageRequest
): Promise<Page<Row>> {
  const rows: (Row & Position)[] = [];
  let characters = 0;
  for (;;) {
    // The row past the limit shows that there is another page.
    const wanted = Math.min(limit - rows.length, BATCH_ROWS) + 1;
    const batch = await readBatch(query, { ordering, after: rows.at(-1) ?? after, limit: wanted });
    for (const row of batch) {
      if (rows.length === limit || characters >= room) return { rows, characters, next: rows.at(-1) ?? null };
      rows.push(row);
      characters += row.doc?.length ?? 0;
    }
    if (batch.length < wanted) return { rows, characters, next: null };
  }
}
