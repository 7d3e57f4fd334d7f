import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely } from 'kysely';
import { groupCommit } from './groupCommit';
import { migrate } from './migrate';
import type { Store, Tables } from './tables';
import { YieldingSqliteDialect } from './YieldingSqliteDialect';

const CACHED_STATEMENTS = 500;
const BUSY_TIMEOUT_MS = 5_000;
const PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  'foreign_keys = ON',
  // Deleted text is overwritten, and not left in free pages.
  'secure_delete = ON',
  // 16 MB of log, four times the default, so that a page which many commits change is copied to the database less often.
  'wal_autocheckpoint = 4000',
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

/** Gives up at once if another process is reading, as a backup does for minutes. */
function truncateLog(connection: Sqlite.Database): void {
  connection.pragma('busy_timeout = 0');
  try {
    connection.pragma('wal_checkpoint(truncate)');
  } finally {
    connection.pragma(`busy_timeout = ${BUSY_TIMEOUT_MS}`);
  }
}

export async function openSqlite(dataDir: string): Promise<Store> {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const connection = new Sqlite(sqliteFile(dataDir), { timeout: BUSY_TIMEOUT_MS });
  const prepare = statementCache(connection);
  const sql = new Kysely<Tables>({ dialect: new YieldingSqliteDialect({ database: { prepare, close: () => connection.close() } }) });
  const write = groupCommit(sql, { execute: statement => prepare(statement).run(), isOpen: () => connection.inTransaction });
  try {
    for (const pragma of PRAGMAS) connection.pragma(pragma);
    await write(transaction => migrate(transaction, { key: 'text', bytes: 'blob', keyedTable: 'without rowid' }));
  } catch (error) {
    connection.close();
    throw error;
  }
  const emptyLog = (): Promise<void> => sql.connection().execute(async () => truncateLog(connection));
  return { sql, write, emptyLog, close: () => sql.destroy() };
}
