import { Migrator, type Migration } from 'kysely';
import { createFirstSchema } from './migrations/001-first-release';
import { moveFactsIntoRecords } from './migrations/002-follow-up-facts';
import type { Sql } from './tables';

export async function migrate(sql: Sql, types: Parameters<typeof createFirstSchema>[1]): Promise<void> {
  const migrations: Record<string, Migration> = {
    '001-first-release': { up: database => createFirstSchema(database, types) },
    '002-follow-up-facts': { up: database => moveFactsIntoRecords(database, types) },
  };
  const { error } = await new Migrator({ db: sql, provider: { getMigrations: async () => migrations } }).migrateToLatest();
  if (/previously executed migration .* is missing/.test(String(error))) {
    throw new Error('This database was written by a newer release. Upgrade the server to open it.');
  }
  if (error) throw error;
}
