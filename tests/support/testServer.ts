// The real server in this process, on its own database: SQLite, or PostgreSQL when TEST_DATABASE_URL is set.
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'pg';
import { inviteOwner } from '../../server/services/issuingLinks';
import { readSettings } from '../../server/settings';
import { startServer } from '../../server/startServer';

async function administer(statement) {
  const client = new Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Empty, or a copy of the database at `copiedUrl`, which must not be in use. */
export async function scratchDatabase(copiedUrl = '') {
  if (!process.env.TEST_DATABASE_URL) return { url: undefined, drop: async () => {} };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name} template ${copiedUrl ? new URL(copiedUrl).pathname.slice(1) : 'default'}`);
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}

/** `now` is the server's clock, in milliseconds; `env` adds settings. */
export async function startTestServer({ now = undefined, env = {} } = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), 'tile-sales-'));
  const database = await scratchDatabase();
  const settings = readSettings({ PORT: '0', DATA_DIR: dataDir, WEB_DIR: dataDir, DATABASE_URL: database.url, LOG_LEVEL: 'error', ...env });
  let running = await startServer(settings, now);
  return {
    settings,
    get url() {
      return running.url;
    },
    get backend() {
      return running.backend;
    },
    /** The token of a link that sets up a new business. */
    inviteOwner: email => inviteOwner(running.backend, email),
    /** Answers as the command line would, for `openShop`. */
    cli: async (_command, email) => `token=${await inviteOwner(running.backend, email)}`,
    /** Keeps the database and the port. */
    async restart() {
      await running.stop();
      running = await startServer({ ...settings, port: Number(new URL(running.url).port) }, now);
    },
    async stop() {
      await running.stop();
      await database.drop();
      rmSync(dataDir, { recursive: true });
    },
  };
}
