import { closeSync, existsSync, fsyncSync, openSync, renameSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sqliteFile } from '../database/sqlite';

/** One consistent moment of `source`, even while it is being written. The copy is on disk when this returns. */
export function copyDatabase(source: Sqlite.Database, target: string): void {
  // It holds password hashes and the key that signs tokens.
  const handle = openSync(target, 'wx', 0o600);
  try {
    source.prepare('vacuum into ?').run(target);
    fsyncSync(handle);
  } finally {
    closeSync(handle);
  }
}

/** Photos are in the database, so the one file holds everything. It gets its name only once it is whole. */
export function takeBackup(dataDir: string, file: string): void {
  if (!existsSync(sqliteFile(dataDir))) throw new Error(`There is no database in ${dataDir}. Set DATA_DIR to the server’s data folder.`);
  if (existsSync(file)) throw new Error(`${file} exists already. Choose another name.`);
  if (!existsSync(dirname(file))) throw new Error(`The folder ${dirname(file)} does not exist.`);
  const unfinished = `${file}.${process.pid}.partial`;
  const source = new Sqlite(sqliteFile(dataDir));
  try {
    copyDatabase(source, unfinished);
    renameSync(unfinished, file);
  } finally {
    source.close();
    rmSync(unfinished, { force: true });
  }
}
