import { expressionBuilder, sql as raw, type Expression, type SelectQueryBuilder } from 'kysely';
import type { Condition, Tables } from '../database/tables';

const eb = expressionBuilder<Tables, 'customers'>();

/** Bounds the memory that one answer takes, on the server and on a phone. */
export const PAGE_CHARACTERS = 1_000_000;
const BATCH_ROWS = 100;
const PART_ROWS = 5_000;
/** Sorts after every id. */
export const LAST_ID = '~';

/** Ties are broken by `groupColumn`, if there is one, and then by id. */
export interface Ordering {
  column: string;
  /** For a join, the id of its outer row. */
  groupColumn?: string;
  descending?: boolean;
  /** How many rows of `scanned` make one part. */
  partRows?: number;
}

/** Its index holds nothing to filter on, so every row of a part is fetched. */
export const BY_STAMP: Ordering = { column: 'stamp', partRows: 2_000 };

/** The last row of a page. */
export interface Position {
  sortKey: string | number;
  groupKey?: string;
  id: string;
}

export interface Page<Row> {
  rows: (Row & Position)[];
  /** Null on the last page. */
  next: Position | null;
  characters: number;
}

export type Scan = SelectQueryBuilder<Tables, keyof Tables, object>;

export interface PageRequest {
  ordering: Ordering;
  after: Position | null;
  limit: number;
  /** The page ends early once its documents are this long together. */
  characters?: number;
  /**
   * For a query that may pass over many rows to find few: the rows of the index that gives its order, with no other filter.
   * The query then takes that index a part at a time, so that no statement runs for long.
   */
  scanned?: Scan;
}

/** Past every row with that key. A page that starts here seeks in the index, where a condition would make SQLite start each batch over. */
export const positionPast = (sortKey: Position['sortKey']): Position => ({ sortKey, groupKey: LAST_ID, id: LAST_ID });

export const stampedAfter = (since: number): Condition => eb('stamp', '>', since);
/** Compared as an expression, so that it does not draw SQLite away from the page's own index and range. */
export const stampedUpTo = (latestStamp: number): Condition => eb(eb('stamp', '+', eb.lit(0)), '<=', latestStamp);

/** The rows after `after` and up to `last`, in order, with their positions. */
function between<Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { column, groupColumn, descending }: Ordering,
  after: Position | null,
  last?: Position
): SelectQueryBuilder<Tables, Table, Row & Position & { doc?: string }> {
  const columns: Partial<Record<keyof Position, string>> = { sortKey: column, ...(groupColumn && { groupKey: groupColumn }), id: 'id' };
  const keys = Object.entries(columns) as [keyof Position, string][];
  const sorted = column === 'id' ? keys.slice(-1) : keys;
  const compared = (operator: string, position: Position, by = sorted): Condition =>
    raw`(${raw.join(by.map(([, name]) => raw.ref(name)))}) ${raw.raw(operator)} (${raw.join(by.map(([key]) => position[key] ?? ''))})`;
  const [direction, beyond, upTo] = descending ? (['desc', '<', '>='] as const) : (['asc', '>', '<='] as const);
  let rows = after ? query.where(compared(beyond, after)) : query;
  // An index can seek only by the outer row's part of the position.
  if (after && groupColumn) rows = rows.where(compared(`${beyond}=`, after, sorted.slice(0, -1)));
  if (last) rows = rows.where(compared(upTo, last));
  for (const [, name] of sorted) rows = rows.orderBy(raw.ref(name), direction);
  return rows.select(keys.map(([key, name]) => raw.ref(name).as(key))).$castTo();
}

/** Where the part of the index that follows `after` ends. Undefined for the last part. */
const endOfPart = (scanned: Scan, ordering: Ordering, after: Position | null): Promise<Position | undefined> =>
  between(scanned, ordering, after)
    .limit(1)
    .offset((ordering.partRows ?? PART_ROWS) - 1)
    .executeTakeFirst();

/** SQLite plans a statement again each time that a bare limit is bound. */
const asExpression = (limit: number): Expression<number> => eb.cast(eb.val(limit), 'integer');

/** Reads in batches, since a document's length is not known until it has been read. */
export async function readPage<Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { ordering, after: start, limit, characters: room = PAGE_CHARACTERS, scanned }: PageRequest
): Promise<Page<Row>> {
  const rows: (Row & Position)[] = [];
  let [after, characters] = [start, 0];
  let last = scanned && (await endOfPart(scanned, ordering, after));
  for (;;) {
    // The row past the limit shows that there is another page.
    const wanted = Math.min(limit - rows.length, BATCH_ROWS) + 1;
    const batch = (await between(query, ordering, after, last).limit(asExpression(wanted)).execute()) as (Row &
      Position & { doc?: string })[];
    for (const row of batch) {
      if (rows.length === limit || characters >= room) return { rows, characters, next: rows.at(-1) ?? null };
      rows.push(row);
      characters += row.doc?.length ?? 0;
    }
    if (batch.length === wanted) after = rows.at(-1) ?? null;
    else if (scanned && last) [after, last] = [last, await endOfPart(scanned, ordering, last)];
    else return { rows, characters, next: null };
  }
}

/** `query` selects nothing. */
export async function countRows(
  query: Scan,
  { ordering, scanned, after: start = null }: Pick<PageRequest, 'ordering' | 'scanned'> & { after?: Position | null }
): Promise<number> {
  let [total, after]: [number, Position | null] = [0, start];
  do {
    const last: Position | undefined = scanned && (await endOfPart(scanned, ordering, after));
    const part = between(query, ordering, after, last).clearSelect().clearOrderBy();
    total += (await part.select(eb.fn.countAll<number>().as('count')).executeTakeFirstOrThrow()).count;
    after = last ?? null;
  } while (after);
  return total;
}
