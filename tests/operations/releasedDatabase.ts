// releases/ holds each release's sample showroom (`npm run demo`, then `backup` and gzip). Every later release must open them.
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, PostgresDialect } from 'kysely';
import { Pool } from 'pg';
import { migrationsFor } from '../../server/database/migrate';
import { POSTGRES } from '../../server/database/postgres';
import { sqliteFile } from '../../server/database/sqlite';
import { scratchDatabase } from '../support/testServer';

export const RELEASES = readdirSync(join(__dirname, 'releases')).map(name => `releases/${name}`);

export const releasedBytes = fixture => gunzipSync(readFileSync(join(__dirname, fixture)));

/** Makes that release's tables, and copies every row into them. */
async function copyToPostgres(source, connectionString) {
  const db = new Kysely({ dialect: new PostgresDialect({ pool: new Pool({ connectionString }) }) });
  const applied = source.prepare('select name from kysely_migration order by name').pluck().all();
  const provider = { getMigrations: async () => migrationsFor(POSTGRES) };
  await new Migrator({ db, provider }).migrateTo(applied.findLast(name => name in migrationsFor(POSTGRES)));
  for (const table of source.prepare(`select name from sqlite_master where type = 'table' order by rowid`).pluck().all()) {
    const rows = source.prepare(`select * from "${table}"`).all();
    if (!rows.length) continue;
    await db
      .insertInto(table)
      .values(rows)
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
  await db.destroy();
}

/** The release's data after `statements`, in PostgreSQL when TEST_DATABASE_URL is set. */
export async function releasedDatabase(fixture, statements = '') {
  const dataDir = mkdtempSync(join(tmpdir(), 'tile-sales-'));
  writeFileSync(sqliteFile(dataDir), releasedBytes(fixture));
  const [source, target] = [new Sqlite(sqliteFile(dataDir)).exec(statements), await scratchDatabase()];
  if (target.url) await copyToPostgres(source, target.url);
  source.close();
  async function remove() {
    await target.drop();
    rmSync(dataDir, { recursive: true });
  }
  return { env: { DATA_DIR: dataDir, DATABASE_URL: target.url ?? '' }, remove };
}
