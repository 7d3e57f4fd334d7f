import { openDatabase, type DatabaseSettings } from '../database/openDatabase';
import type { Store } from '../database/tables';
import { ensureServerState, readServerState } from '../repositories/serverState';
import { InMemoryPasswordAttempts } from './InMemoryPasswordAttempts';

/** What every service needs. It is built once and holds nothing that another process could change. */
export interface Backend {
  store: Store;
  secret: string;
  now: () => number;
  /** Null on PostgreSQL. */
  dataDir: string | null;
  inMemoryAttempts: InMemoryPasswordAttempts;
}

export async function openBackend(settings: DatabaseSettings, now = () => Date.now()): Promise<Backend> {
  const store = await openDatabase(settings);
  await store.write(ensureServerState);
  return {
    store,
    secret: await readServerState(store.sql, 'secret'),
    now,
    dataDir: settings.databaseUrl ? null : settings.dataDir,
    inMemoryAttempts: new InMemoryPasswordAttempts(),
  };
}
