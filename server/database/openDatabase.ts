import type { ServerSettings } from '../settings';
import type { Store } from './tables';

/** Opens and migrates the database. Only the driver in use is loaded. */
export async function openDatabase({ databaseUrl, dataDir }: Pick<ServerSettings, 'databaseUrl' | 'dataDir'>): Promise<Store> {
  return databaseUrl ? (await import('./postgres')).openPostgres(databaseUrl) : (await import('./sqlite')).openSqlite(dataDir);
}
