import { sql, type Kysely } from 'kysely';
import { isSqlite } from '../Dialect';

const ADD = 'insert into customerSearch (rowid, searchText) values (new.rowid, new.searchText);';
const REMOVE = `insert into customerSearch (customerSearch, rowid, searchText) values ('delete', old.rowid, old.searchText);`;

const STATEMENTS = [
  `create virtual table customerSearch using fts5(searchText, content = customers, columnsize = 0, tokenize = 'trigram case_sensitive 1')`,
  // A deleted customer's phone must not linger in the index.
  `insert into customerSearch (customerSearch, rank) values ('secure-delete', 1)`,
  `insert into customerSearch (customerSearch) values ('rebuild')`,
  `create trigger customerSearch_insert after insert on customers begin ${ADD} end`,
  `create trigger customerSearch_delete after delete on customers begin ${REMOVE} end`,
  `create trigger customerSearch_update after update of searchText on customers begin ${REMOVE} ${ADD} end`,
];

/** SQLite only. PostgreSQL's equivalent is an extension, which a server may not be allowed to install. */
export async function addSearchIndex(database: Kysely<unknown>): Promise<void> {
  if (isSqlite(database)) for (const statement of STATEMENTS) await sql.raw(statement).execute(database);
}
