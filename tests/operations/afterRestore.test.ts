// Data that something other than `restore` put back: a disk snapshot, pg_restore, or a standby that was behind.
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { hire, signInByApi } from '../support/openShop';
import { ServerProcess } from '../support/serverProcess';
import { scratchDatabase } from '../support/testServer';
import { withServerProcess } from './withServerProcess';

const run = withServerProcess();
let customer, product, database, restored;

beforeAll(async () => {
  [customer, product] = [await run.owner.addCustomer(), await run.owner.addProduct()];
  await run.owner.addQuotation(customer, product);
});

// `restored` has a snapshot of the data, and so lacks whatever a test then saves through `run`.
beforeEach(async () => {
  await run.server.stop();
  const dataDir = mkdtempSync(join(tmpdir(), 'tile-sales-'));
  cpSync(run.env.DATA_DIR, dataDir, { recursive: true });
  database = await scratchDatabase(run.env.DATABASE_URL);
  restored = new ServerProcess({ env: { DATA_DIR: dataDir, DATABASE_URL: database.url ?? '' } });
  await run.server.start();
});
afterEach(async () => {
  await restored.dispose();
  await database.drop();
  rmSync(restored.dataDir, { recursive: true });
});

const startRestored = async () => signInByApi((await restored.start()).url, run.owner);

test('a device that saw the lost saves syncs afresh, even after new ones, and one that did not carries on', async () => {
  const behind = await (await startRestored()).call('GET', '/sync');
  await restored.stop();
  await run.owner.addCustomer({ name: 'Lost' });
  const ahead = await run.owner.call('GET', '/sync');

  const owner = await startRestored();
  await owner.addCustomer({ name: 'New' });
  const catchUp = ({ syncedAt }) => owner.call('GET', `/sync?updatedSince=${syncedAt}`);
  expect((await catchUp(ahead)).epoch).not.toBe(ahead.epoch);
  expect(await catchUp(behind)).toMatchObject({ epoch: behind.epoch, customers: [{ name: 'New' }] });
});

test('after-restore makes devices sync afresh, and skips quotation numbers', async () => {
  const { epoch } = await run.owner.call('GET', '/sync');
  expect(await restored.cli('after-restore')).toContain('the last quotation number is Q-0001 in the backup. The next will be Q-1002');
  const owner = await startRestored();
  expect((await owner.call('GET', '/sync')).epoch).not.toBe(epoch);
  expect((await owner.addQuotation(customer, product)).number).toBe('Q-1002');
});

test('after-restore also works beside a running server, as after a failover', async () => {
  const owner = await startRestored();
  const { epoch } = await owner.call('GET', '/sync');
  await restored.cli('after-restore');
  expect((await owner.call('GET', '/sync')).epoch).not.toBe(epoch);
  expect((await owner.addQuotation(customer, product)).number).toBe('Q-1002');
});

test('someone hired since and invited again is the user that their phone knows', async () => {
  const { id } = await hire(run.owner, 'Dev', 'dev@example.com');
  await restored.cli('after-restore');
  expect((await hire(await startRestored(), 'Dev', 'Dev@example.com')).id).toBe(id);
});
