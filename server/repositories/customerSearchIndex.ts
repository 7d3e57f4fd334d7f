// On SQLite, a trigram index finds a rare word without reading every customer. It only narrows: the search rule still decides.
import { sql as raw, type Expression } from 'kysely';
import { searchWords } from '../../domain/search';
import { isSqlite } from '../database/Dialect';
import { precompiledQuery } from '../database/precompiledQuery';
import type { Sql } from '../database/tables';

/** With more matches than this, reading customers in name order fills a page sooner than sorting them would. */
const MOST_CANDIDATES = 400;
const TRIGRAM = 3;

const selectCandidates = precompiledQuery((sql, { phrases }: { phrases: string }) => {
  const matches = raw`select rowid from "customerSearch" where "customerSearch" match ${phrases} limit ${raw.lit(MOST_CANDIDATES + 1)}`;
  return sql.selectNoFrom(
    raw<string | null>`(select iif(count(*) > ${raw.lit(MOST_CANDIDATES)}, null, json_group_array(rowid)) from (${matches}))`.as('rows')
  );
});

/** A table of the few customers who may match. Undefined if the index cannot narrow them that far. */
export async function searchCandidates(sql: Sql, typed: string): Promise<Expression<unknown> | undefined> {
  const words = searchWords(typed).filter(spellings => spellings.every(spelling => [...spelling].length >= TRIGRAM));
  if (!words.length || !isSqlite(sql)) return undefined;
  const phrases = words
    .map(spellings => `(${spellings.map(spelling => `"${spelling.replaceAll('"', '""')}"`).join(' OR ')})`)
    .join(' AND ');
  const rows = (await selectCandidates(sql, { phrases })).rows[0]?.rows;
  // Left to choose, SQLite would walk the name index and test each row against the list.
  return rows ? raw`(select * from customers not indexed where rowid in (select value from json_each(${rows})))` : undefined;
}

/** The index goes by row number, which a copy of the database need not keep. */
export async function rebuildSearchIndex(sql: Sql): Promise<void> {
  if (isSqlite(sql)) await raw`insert into "customerSearch" ("customerSearch") values ('rebuild')`.execute(sql);
}
