import Sqlite from 'better-sqlite3';
import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import type { Business } from '../../domain/records';
import { openSqlite, sqliteFile } from '../database/sqlite';
import type { NumberRange } from '../repositories/usedQuotationNumbers';
import { prepareRestoredData, type RestoredBusiness } from '../services/afterRestore';
import type { ReplacedNumbering } from '../services/quotationNumbers';
import { copyDatabase } from './takeBackup';

export interface Restored {
  businesses: RestoredBusiness[];
  /** Where the data that was replaced now is, if there was any. */
  replacedFile: string | null;
}

const codeOf = (error: unknown): string => (error as NodeJS.ErrnoException).code ?? '';
const isDamage = (error: unknown): boolean => /^SQLITE_(NOTADB|CORRUPT)/.test(codeOf(error));

function copyIfValid(file: string, target: string): void {
  if (!statSync(file, { throwIfNoEntry: false })?.isFile()) throw new Error(`There is no file at ${file}.`);
  const invalid = new Error(`${file} is not a Tile Sales backup, or is damaged. Nothing was changed.`);
  const backup = new Sqlite(file, { readonly: true });
  try {
    const isOurs = backup.prepare(`select 1 from sqlite_master where name = 'serverFacts'`).get();
    if (!isOurs || backup.pragma('integrity_check', { simple: true }) !== 'ok') throw invalid;
    copyDatabase(backup, target);
  } catch (error) {
    throw isDamage(error) ? invalid : error;
  } finally {
    backup.close();
  }
}

/** By business id. Empty if the data is missing or damaged. */
function readNumbering(file: string): Map<string, ReplacedNumbering> {
  if (!existsSync(file)) return new Map();
  requireUnused(file);
  const database = new Sqlite(file, { readonly: true });
  try {
    const hasRanges = database.prepare(`select 1 from sqlite_master where name = 'usedQuotationNumbers'`).get();
    const ranges = hasRanges
      ? database.prepare<[string], NumberRange>('select first, last from usedQuotationNumbers where businessId = ?')
      : null;
    const businesses = database.prepare<[], string>('select doc from businesses').pluck().all();
    return new Map(
      businesses.map((doc): Business => JSON.parse(doc)).map(({ id, nextQuoteNo }) => [id, { nextQuoteNo, given: ranges?.all(id) }])
    );
  } catch {
    return new Map();
  } finally {
    database.close();
  }
}

/** Opening it migrates an older release's data, and refuses a newer one's. */
async function prepareStaged(staging: string, live: string): Promise<RestoredBusiness[]> {
  const store = await openSqlite(staging);
  try {
    return await prepareRestoredData(store, readNumbering(live));
  } finally {
    await store.close();
  }
}

/** SQLite leaves WAL mode only for a connection that is alone. Damage is no obstacle: it is the usual reason to restore. */
function requireUnused(file: string): void {
  const database = new Sqlite(file, { timeout: 1_000 });
  try {
    database.pragma('journal_mode = delete');
  } catch (error) {
    if (codeOf(error) === 'SQLITE_BUSY') throw new Error('A server is using this data. Stop it, then restore. Nothing was changed.');
    if (!isDamage(error)) throw error;
  } finally {
    database.close();
  }
}

function setAside(file: string): string {
  requireUnused(file);
  const aside = `${file}.replaced-${new Date().toISOString().replace(/\D/g, '')}`;
  for (const suffix of ['-shm', '-wal', '']) if (existsSync(file + suffix)) renameSync(file + suffix, aside + suffix);
  return aside;
}

/** The present data is touched only once the backup has proved usable, and is kept beside it. */
export async function restoreBackup(dataDir: string, file: string): Promise<Restored> {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const staging = mkdtempSync(join(dataDir, 'restoring-'));
  try {
    copyIfValid(file, sqliteFile(staging));
    const live = sqliteFile(dataDir);
    const businesses = await prepareStaged(staging, live);
    const replacedFile = existsSync(live) ? setAside(live) : null;
    // A log left by a deleted database would be replayed into this one.
    for (const suffix of ['-shm', '-wal']) rmSync(live + suffix, { force: true });
    renameSync(sqliteFile(staging), live);
    return { businesses, replacedFile };
  } finally {
    rmSync(staging, { recursive: true, force: true });
  }
}
