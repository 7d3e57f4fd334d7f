import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely } from 'kysely';
import { groupCommit } from './groupCommit';
import { migrate } from './migrate';
import type { Store, Tables } from './tables';
import { deferredCheckpoints, truncateLog } from './writeAheadLog';
import { YieldingSqliteDialect } from './YieldingSqliteDialect';

const CACHED_STATEMENTS = 500;
const PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  'foreign_keys = ON',
  // Deleted text is overwritten, and not left in free pages.
  'secure_delete = ON',
  // The log shrinks again after a large write.
  `journal_size_limit = ${32 * 2 ** 20}`,
];

export const sqliteFile = (dataDir: string): string => join(dataDir, 'tile-sales.sqlite');

function statementCache(connection: Sqlite.Database): (text: string) => Sqlite.Statement {
  const statements = new Map<string, Sqlite.Statement>();
  return text => {
    const cached = statements.get(text);
    if (cached) return cached;
    if (statements.size === CACHED_STATEMENTS) statements.clear();
    const statement = connection.prepare(text);
    statements.set(text, statement);
    return statement;
  };
}

export async function openSqlite(dataDir: string): Promise<Store> {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const connection = new Sqlite(sqliteFile(dataDir));
  const prepare = statementCache(connection);
  const sql = new Kysely<Tables>({ dialect: new YieldingSqliteDialect({ database: { prepare, close: () => connection.close() } }) });
  const whenFree = (task: () => void): Promise<void> => sql.connection().execute(async () => task());
  try {
    for (const pragma of PRAGMAS) connection.pragma(pragma);
    const write = groupCommit(sql, {
      execute: statement => prepare(statement).run(),
      isOpen: () => connection.inTransaction,
      onCommit: deferredCheckpoints(connection, whenFree),
    });
    await write(transaction => migrate(transaction, { key: 'text', bytes: 'blob', keyedTable: 'without rowid' }));
    // A statement's undo journal would otherwise go to a file. Not before the migrations, which sort whole tables.
    connection.pragma('temp_store = MEMORY');
    return { sql, write, emptyLog: () => whenFree(() => truncateLog(connection)), close: () => sql.destroy() };
  } catch (error) {
    connection.close();
    throw error;
  }
}
