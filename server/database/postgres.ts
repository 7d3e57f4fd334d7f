import type { Socket } from 'node:net';
import { Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types, type Client, type PoolClient, type PoolConfig } from 'pg';
import { taskQueues } from '../taskQueues';
import type { Dialect } from './Dialect';
import { migrate } from './migrate';
import type { Sql, Store, Tables } from './tables';

export const POSTGRES: Dialect = { key: 'text collate "C"', bytes: 'bytea', keyedTable: '' };

/** PostgreSQL cancels a slow statement a little before we would take its silence for a lost connection. */
const STATEMENT_SHARE = 0.8;

const socketOf = (client: PoolClient): Socket => (client as unknown as Client).connection.stream as Socket;

function openPool(config: PoolConfig): Pool {
  // Counts, stamps and single amounts all fit a double. Sums of money are read as text.
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({ ...config, types: parsers, keepAlive: true });
  // A lost connection fails its own query and leaves the pool. Without listeners, these events would end the process.
  return pool.on('error', () => {}).on('connect', client => client.on('error', () => {}));
}

/** After a failover, connections stay open and never answer. When one in use is silent, the idle ones are dropped with it. */
function dropSilentConnections(pool: Pool, timeoutMs: number): void {
  const idle = new Set<PoolClient>();
  pool.on('connect', client =>
    socketOf(client).on('timeout', () => {
      for (const silent of [client, ...idle]) socketOf(silent).destroy();
    })
  );
  pool.on('acquire', client => {
    idle.delete(client);
    socketOf(client).setTimeout(timeoutMs);
  });
  pool.on('release', (_error, client) => {
    idle.add(client);
    socketOf(client).setTimeout(0);
  });
  pool.on('remove', client => idle.delete(client));
}

const queryBuilderOn = (pool: Pool): Sql => new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });

export async function openPostgres(connectionString: string, timeoutMs: number): Promise<Store> {
  const connection = { connectionString, connectionTimeoutMillis: timeoutMs };
  // A migration may take longer than any request.
  const unlimited = queryBuilderOn(openPool(connection));
  await migrate(unlimited, POSTGRES).finally(() => unlimited.destroy());

  const pool = openPool({
    ...connection,
    statement_timeout: Math.ceil(timeoutMs * STATEMENT_SHARE),
    // A process that freezes inside a write must not lock its business for ever.
    idle_in_transaction_session_timeout: timeoutMs,
  });
  dropSilentConnections(pool, timeoutMs);
  const sql = queryBuilderOn(pool);
  const runInQueue = taskQueues();
  return {
    sql,
    // A business's writes take turns anyway. Waiting here, they leave the connections to other businesses.
    write(work, businessId) {
      const transact = (): ReturnType<typeof work> => sql.transaction().execute(work);
      return businessId ? runInQueue(businessId, transact) : transact();
    },
    close: () => sql.destroy(),
  };
}
