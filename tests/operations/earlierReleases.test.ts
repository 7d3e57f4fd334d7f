import Sqlite from 'better-sqlite3';
import { z } from 'zod';
import { timelineAnswerSchema } from '../../domain/answers';
import { customerSchema, followUpSchema, productSchema, projectSchema, quotationSchema, RECORD_KINDS } from '../../domain/records';
import { openBackend } from '../../server/services/backend';
import { runHousekeeping } from '../../server/services/housekeeping';
import { readSettings } from '../../server/settings';
import { everythingStored } from '../support/everythingStored';
import { signInByApi } from '../support/openShop';
import { ServerProcess } from '../support/serverProcess';
import { releasedBytes, releasedDatabase, RELEASES } from './releasedDatabase';

describe.each(RELEASES)('the database in %s', name => {
  let database, server;

  async function openAsOwner(statements) {
    database = await releasedDatabase(name, statements);
    server = new ServerProcess({ env: database.env });
    return signInByApi((await server.start()).url, { email: 'meera@example.com', password: 'kaveri-demo' });
  }
  afterEach(async () => {
    await server.dispose();
    await database.remove();
  });

  test('opens with every record readable, and takes new work', async () => {
    const owner = await openAsOwner();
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

  test('keeps every row, and every field of every record', async () => {
    await openAsOwner();
    const released = new Sqlite(releasedBytes(name));
    const { store } = await openBackend(readSettings(database.env));
    const parsed = rows => rows.map(row => (row.doc ? JSON.parse(row.doc) : JSON.parse(JSON.stringify(row))));
    try {
      for (const table of ['businesses', 'users', 'links', 'images', 'activities', ...RECORD_KINDS]) {
        // `lastNote` has become the last note that has words.
        const before = parsed(released.prepare(`select * from ${table} order by id`).all()).map(({ lastNote: _lastNote, ...kept }) => kept);
        expect(before.length).toBeGreaterThan(0);
        expect(parsed(await store.sql.selectFrom(table).selectAll().orderBy('id').execute())).toMatchObject(before);
      }
    } finally {
      released.close();
      await store.close();
    }
  });

  test('forgets a customer who was deleted, and keeps every photo in use', async () => {
    const anita = `(select id from customers where searchText like 'anitarao%')`;
    const owner = await openAsOwner(`
      insert into receipts values ('key', 'POST /customers', ${anita}, '{"item":{"notes":"carpenter to fix"}}');
      update activities set action = 'delete' where entityId = ${anita};
      delete from customers where id = ${anita}`);
    const backend = await openBackend(readSettings(database.env), () => Date.now());
    await runHousekeeping(backend);
    expect(await everythingStored(backend.store.sql)).not.toContain('carpenter to fix');
    await runHousekeeping({ ...backend, now: () => Date.now() + 31 * 86_400_000 }).finally(backend.store.close);

    const urls = new Set(JSON.stringify([await owner.list('/products'), await owner.list('/quotations')]).match(/\/images\/[\w-]+/g));
    const headers = { authorization: `Bearer ${owner.accessToken}` };
    expect(await Promise.all([...urls].map(async url => (await fetch(server.url + url, { headers })).status))).toEqual(Array(13).fill(200));
  });

  test('lets a mistyped next number be lowered, to an unused one only', async () => {
    const owner = await openAsOwner(`update businesses set doc = json_set(doc, '$.nextQuoteNo', 999999999)`);
    await expect(owner.call('PATCH', '/business', { nextQuoteNo: 35 })).rejects.toThrow('below 36');
    await owner.call('PATCH', '/business', { nextQuoteNo: 36 });
  });

  test('is refused once a newer release has changed it', async () => {
    await expect(openAsOwner(`insert into kysely_migration values ('999-future', '2099-01-01')`)).rejects.toThrow('newer release');
  });
});
