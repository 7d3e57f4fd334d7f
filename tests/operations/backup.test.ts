import { mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import sharp from 'sharp';
import { sqliteFile } from '../../server/database/sqlite';
import { hire, openShop, signInByApi } from '../support/openShop';
import { ServerProcess } from '../support/serverProcess';

const folder = mkdtempSync(join(tmpdir(), 'tile-sales-backups-'));
const backup = join(folder, "Monday's backup.sqlite");
const original = new ServerProcess();
const spare = new ServerProcess();
let shop, photo, quotation, epoch;

const namesOn = async server => (await (await signInByApi(server.url, shop.owner)).list('/customers')).map(({ name }) => name);
const photoOn = async server =>
  (await fetch(server.url + photo, { headers: { authorization: `Bearer ${shop.owner.accessToken}` } })).arrayBuffer();

beforeAll(async () => {
  shop = await openShop(await original.start());
  photo = await shop.owner.uploadImage(
    await sharp({ create: { width: 40, height: 30, channels: 3, background: 'teal' } })
      .png()
      .toBuffer()
  );
  const [customer, product] = [await shop.priya.addCustomer(), await shop.owner.addProduct({ imageUrl: photo })];
  await shop.priya.addQuotation(customer, product);
  quotation = await shop.priya.share(await shop.priya.addQuotation(customer, product));
  ({ epoch } = await shop.priya.call('GET', '/sync'));

  let isCopying = true;
  const copied = original.cli('backup', backup).finally(() => (isCopying = false));
  while (isCopying) await shop.priya.addFollowUp(customer);
  await copied;
  await shop.priya.addCustomer({ name: 'Came Later' });
});

afterAll(async () => {
  await Promise.all([original.dispose(), spare.dispose()]);
  rmSync(folder, { recursive: true });
});

test('a backup taken during writes brings back records, photos and sign-ins on another machine', async () => {
  expect(await spare.cli('restore', backup)).toContain(
    'Kaveri Tiles: the last quotation number is Q-0002 in the backup. The next will be Q-1003, which skips 1000'
  );
  await spare.start();

  const priya = await signInByApi(spare.url, shop.priya);
  expect(await namesOn(spare)).toEqual(['Anita Rao']);
  expect(await priya.item('GET', `/quotations/${quotation.id}`)).toEqual(quotation);
  expect(Buffer.from(await photoOn(spare))).toEqual(Buffer.from(await photoOn(original)));
  expect((await priya.call('GET', '/sync')).epoch).not.toBe(epoch);
  expect(await priya.addQuotation({ id: quotation.customerId }, { id: quotation.lines[0].productId })).toMatchObject({ number: 'Q-1003' });
});

test('a backup is private, and never replaces a file or invents a database', async () => {
  expect(statSync(backup).mode & 0o077).toBe(0);
  await expect(original.cli('backup', backup)).rejects.toThrow('exists already');
  await expect(new ServerProcess({ env: { DATA_DIR: folder } }).cli('backup', join(folder, 'empty'))).rejects.toThrow('no database');
  const onPostgres = new ServerProcess({ env: { DATA_DIR: folder, DATABASE_URL: 'postgres://127.0.0.1/unused' } });
  await expect(onPostgres.cli('backup', join(folder, 'other'))).rejects.toThrow('pg_dump');
});

test('a restore is refused while a server uses the data', async () => {
  await expect(original.cli('restore', backup)).rejects.toThrow('Stop it');
  expect(await namesOn(original)).toEqual(['Anita Rao', 'Came Later']);
});

test('a file that is no sound backup changes nothing', async () => {
  const file = join(folder, 'doubtful');
  const bytes = readFileSync(backup);
  await original.stop();
  await expect(original.cli('restore', file)).rejects.toThrow('no file');
  for (const contents of ['', 'Dear diary', bytes.subarray(0, bytes.length / 2)]) {
    writeFileSync(file, contents);
    await expect(original.cli('restore', file)).rejects.toThrow('not a Tile Sales backup');
  }
  writeFileSync(file, bytes);
  new Sqlite(file).exec(`insert into kysely_migration values ('999-future', '2099-01-01')`).close();
  await expect(original.cli('restore', file)).rejects.toThrow('newer release');
  expect(await namesOn(await original.start())).toEqual(['Anita Rao', 'Came Later']);
});

test('a restore after a crash keeps what it replaces, and can be taken back', async () => {
  await shop.priya.addCustomer({ name: 'Just Before' });
  await original.stop('SIGKILL');
  const [, replaced] = /kept as (.+)/.exec(await original.cli('restore', backup));
  expect(await namesOn(await original.start())).toEqual(['Anita Rao']);

  await original.stop();
  await original.cli('restore', replaced);
  expect(await namesOn(await original.start())).toEqual(['Anita Rao', 'Came Later', 'Just Before']);
});

test('a restore replaces a database that no longer opens', async () => {
  await original.stop();
  writeFileSync(sqliteFile(original.dataDir), 'x'.repeat(8_192));
  await original.cli('restore', backup);
  expect(await namesOn(await original.start())).toEqual(['Anita Rao']);
});

test('after a restore no number is given twice, and someone hired again is the user that their phone knows', async () => {
  const quote = async () => (await shop.priya.addQuotation({ id: quotation.customerId }, { id: quotation.lines[0].productId })).number;
  const hireDev = async () => (await hire(shop.owner, 'Dev', 'dev@example.com')).id;
  const devId = await hireDev();
  await shop.owner.call('PATCH', '/business', { nextQuoteNo: 2_000 });
  expect(await quote()).toBe('Q-2000');
  await original.stop();
  for (const _time of [1, 2]) expect(await original.cli('restore', backup)).toContain('The next will be Q-2001.');
  await original.start();
  expect(await quote()).toBe('Q-2001');
  await expect(shop.owner.call('PATCH', '/business', { nextQuoteNo: 2_000 })).rejects.toThrow('from 2000 to 2001');
  expect(await hireDev()).toBe(devId);
});
