import { Migrator, type Migration } from 'kysely';
import type { Dialect } from './Dialect';
import { createFirstSchema } from './migrations/001-first-release';
import { moveFactsIntoRecords } from './migrations/002-follow-up-facts';
import { addFigureFacts } from './migrations/003-figure-facts';
import { addRetention } from './migrations/004-retention';
import { addSearchIndex } from './migrations/005-search-index';
import { scopeByCustomer } from './migrations/006-scope-by-customer';
import type { Sql } from './tables';

export const migrationsFor = (types: Dialect): Record<string, Migration> => ({
  '001-first-release': { up: database => createFirstSchema(database, types) },
  '002-follow-up-facts': { up: database => moveFactsIntoRecords(database, types) },
  '003-figure-facts': { up: database => addFigureFacts(database, types) },
  '004-retention': { up: database => addRetention(database, types) },
  '005-search-index': { up: addSearchIndex },
  '006-scope-by-customer': { up: database => scopeByCustomer(database, types) },
});

export async function migrate(sql: Sql, types: Dialect): Promise<void> {
  const { error } = await new Migrator({ db: sql, provider: { getMigrations: async () => migrationsFor(types) } }).migrateToLatest();
  if (/previously executed migration .* is missing/.test(String(error))) {
    throw new Error('This database was written by a newer release. Upgrade the server to open it.');
  }
  if (error) throw error;
}
