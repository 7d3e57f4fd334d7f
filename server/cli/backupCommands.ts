import { resolve } from 'node:path';
import { quotationNumber } from '../../domain/quotationStatus';
import { openDatabase } from '../database/openDatabase';
import { prepareRestoredData, type RestoredBusiness } from '../services/afterRestore';
import { RESTORE_GAP } from '../services/quotationNumbers';
import type { ServerSettings } from '../settings';

function embeddedDataDir({ databaseUrl, dataDir }: ServerSettings): string {
  if (databaseUrl) throw new Error('DATABASE_URL is set, so the data is in PostgreSQL. Use pg_dump and pg_restore, as the manual shows.');
  return dataDir;
}

function describeNumbering({ business: { name, quotePrefix, nextQuoteNo: before }, nextQuoteNo, isExact }: RestoredBusiness): string {
  const last = before > 1 ? `the last quotation number is ${quotationNumber(quotePrefix, before - 1)}` : 'there are no quotations';
  const reason = isExact ? '' : `, which skips ${RESTORE_GAP} that may have been given out since`;
  return `  ${name}: ${last} in the backup. The next will be ${quotationNumber(quotePrefix, nextQuoteNo)}${reason}.`;
}

// The imports are late so that a server on PostgreSQL never loads SQLite.
export async function backUp(settings: ServerSettings, file: string): Promise<void> {
  const dataDir = embeddedDataDir(settings);
  (await import('../backup/takeBackup')).takeBackup(dataDir, resolve(file));
  console.log(`Backed up to ${resolve(file)}`);
}

export async function restore(settings: ServerSettings, file: string): Promise<void> {
  const dataDir = embeddedDataDir(settings);
  const { businesses, replacedFile } = await (await import('../backup/restoreBackup')).restoreBackup(dataDir, resolve(file));
  console.log([`Restored ${resolve(file)} into ${dataDir}`, ...businesses.map(describeNumbering)].join('\n'));
  if (replacedFile) console.log(`The data that this replaced is kept as ${replacedFile}`);
}

/** For data that another tool has put back, such as pg_restore. */
export async function afterRestore(settings: ServerSettings): Promise<void> {
  const store = await openDatabase(settings);
  const businesses = await prepareRestoredData(store, new Map()).finally(store.close);
  console.log(['Devices will sync afresh.', ...businesses.map(describeNumbering)].join('\n'));
}
