// releases/ holds each release's sample showroom (`npm run demo`, then `backup` and gzip). Every later release must open them.
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import Sqlite from 'better-sqlite3';
import { z } from 'zod';
import { timelineAnswerSchema } from '../../domain/answers';
import { customerSchema, followUpSchema, productSchema, projectSchema, quotationSchema } from '../../domain/records';
import { sqliteFile } from '../../server/database/sqlite';
import { signInByApi } from '../support/openShop';
import { ServerProcess } from '../support/serverProcess';

const RELEASES = join(__dirname, 'releases');

describe.each(readdirSync(RELEASES))('the database in %s', name => {
  let server;

  beforeEach(() => {
    server = new ServerProcess({ env: { DATA_DIR: mkdtempSync(join(tmpdir(), 'tile-sales-')) } });
    writeFileSync(sqliteFile(server.dataDir), gunzipSync(readFileSync(join(RELEASES, name))));
  });
  afterEach(async () => {
    await server.dispose();
    rmSync(server.dataDir, { recursive: true });
  });

  test('opens with every record readable, and takes new work', async () => {
    const owner = await signInByApi((await server.start()).url, { email: 'meera@example.com', password: 'kaveri-demo' });
    const read = async (path, schema) => z.array(schema).parse(await owner.list(path));
    const [customers, projects, products, quotations, followUps] = await Promise.all([
      read('/customers', customerSchema),
      read('/projects', projectSchema),
      read('/products', productSchema),
      read('/quotations', quotationSchema),
      read('/follow-ups', followUpSchema),
    ]);
    expect([customers, projects, products, quotations, followUps].map(records => records.length)).toEqual([44, 36, 12, 36, 113]);

    const anita = customers.find(customer => customer.name === 'Anita Rao');
    const timeline = timelineAnswerSchema.parse(await owner.call('GET', `/customers/${anita.id}/timeline`));
    expect(timeline.items.map(({ detail }) => detail.note)).toContain('Waiting for the carpenter to fix the cabinet colour.');
    expect(timeline.quotations).toMatchObject([{ total: '36647.28' }]);
    const photo = await fetch(server.url + products[0].imageUrl, { headers: { authorization: `Bearer ${owner.accessToken}` } });
    expect(photo.headers.get('content-type')).toBe('image/jpeg');

    const pending = timeline.followUps.find(({ status }) => status === 'pending');
    expect(await owner.item('POST', `/follow-ups/${pending.id}/complete`, { result: 'ordered' })).toMatchObject({ status: 'done' });
    expect(await owner.addQuotation(anita, products[0])).toMatchObject({ number: 'Q-0036' });
  });

  test('is refused once a newer release has changed it', async () => {
    new Sqlite(sqliteFile(server.dataDir)).exec(`insert into kysely_migration values ('999-future', '2099-01-01')`).close();
    await expect(server.start()).rejects.toThrow('written by a newer release');
  });
});
