import type { ServerSettings } from '../settings';
import type { Store } from './tables';

export type DatabaseSettings = Pick<ServerSettings, 'databaseUrl' | 'databaseTimeoutMs' | 'dataDir'>;

/** Opens and migrates the database. Only the driver in use is loaded. */
export async function openDatabase({ databaseUrl, databaseTimeoutMs, dataDir }: DatabaseSettings): Promise<Store> {
  if (databaseUrl) return (await import('./postgres')).openPostgres(databaseUrl, databaseTimeoutMs);
  return (await import('./sqlite')).openSqlite(dataDir);
}
