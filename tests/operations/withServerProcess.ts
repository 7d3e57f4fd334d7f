import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openShop } from '../support/openShop';
import { startServerProcess } from '../support/serverProcess';
import { scratchDatabase } from '../support/testServer';

/** A server process with one business, for the tests of a file. It is on PostgreSQL when TEST_DATABASE_URL is set, unless told. */
export function withServerProcess(engine?: 'sqlite') {
  const run = {};
  let database;
  beforeAll(async () => {
    database = engine ? undefined : await scratchDatabase();
    run.env = { DATA_DIR: mkdtempSync(join(tmpdir(), 'tile-sales-')), DATABASE_URL: database?.url ?? '', LOG_LEVEL: 'info' };
    run.server = await startServerProcess({ env: run.env });
    Object.assign(run, await openShop(run.server));
  });
  afterAll(async () => {
    await run.server.dispose();
    await database?.drop();
    rmSync(run.env.DATA_DIR, { recursive: true });
  });
  return run;
}
