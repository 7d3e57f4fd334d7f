import { Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';
import { migrate } from './migrate';
import type { Store, Tables } from './tables';

export async function openPostgres(connectionString: string): Promise<Store> {
  // Counts, stamps and single amounts all fit a double. Sums of money are read as text.
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString,
    types: parsers,
    keepAlive: true,
    connectionTimeoutMillis: 10_000,
    // A process that freezes inside a write must not hold its business's clock for ever.
    idle_in_transaction_session_timeout: 30_000,
  });
  // A lost connection fails its own query and leaves the pool. Unheard, these events would end the process.
  pool.on('error', () => {}).on('connect', client => client.on('error', () => {}));
  const sql = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  try {
    await migrate(sql, { key: 'text collate "C"', bytes: 'bytea' });
  } catch (error) {
    await sql.destroy();
    throw error;
  }
  return { sql, write: work => sql.transaction().execute(work), close: () => sql.destroy() };
}
