import { resolve } from 'node:path';
import { quotationNumber } from '../../domain/quotationStatus';
import type { Business } from '../../domain/records';
import type { ServerSettings } from '../settings';

function embeddedDataDir({ databaseUrl, dataDir }: ServerSettings): string {
  if (databaseUrl) throw new Error('DATABASE_URL is set, so the data is in PostgreSQL. Use pg_dump and pg_restore, as the manual shows.');
  return dataDir;
}

function lastQuotation({ name, quotePrefix, nextQuoteNo }: Business): string {
  return `  ${name}: ${nextQuoteNo > 1 ? `the last quotation number is ${quotationNumber(quotePrefix, nextQuoteNo - 1)}` : 'no quotations yet'}`;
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
  console.log([`Restored ${resolve(file)} into ${dataDir}`, ...businesses.map(lastQuotation)].join('\n'));
  console.log('If a customer holds a later quotation, raise the next number in Settings, so that no number is used twice.');
  if (replacedFile) console.log(`The data that this replaced is kept as ${replacedFile}`);
}
