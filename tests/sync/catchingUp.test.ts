import { randomUUID } from 'node:crypto';
import { asDay } from '../../domain/days';
import { withShopServer } from './shopServer';
import { lost, TestDevice, type Interference } from './TestDevice';
import { edit, walkIn } from './writes';

const DAY = 86_400_000;
const backend = withShopServer();
const { priyaWithCustomer } = backend;
const syncCalls = (device: TestDevice) => device.calls.filter(({ path }) => path.startsWith('/sync?'));

/** Pages of two records, on a network that drops every `nth` of them. */
function smallPages(serverUrl: string, nth = Infinity): Interference {
  let count = 0;
  return (call, send) => {
    if (!call.path.startsWith('/sync?')) return send();
    return ++count % nth ? fetch(serverUrl + call.path.replace(/limit=\d+/, 'limit=2'), { headers: call.headers }) : lost();
  };
}

async function addCustomers(person, count: number) {
  const customers = [];
  for (let index = 0; index < count; index++) customers.push(await person.addCustomer());
  return customers;
}

async function syncUntilDone(device: TestDevice): Promise<void> {
  for (let tries = 0; tries < 20 && (!tries || device.syncState.error); tries++) await device.sync();
  expect(device.syncState.error).toBeNull();
}

test('a first sync reports its progress, and carries on from the page at which the connection dropped', async () => {
  const { priya } = await backend.openShop();
  await addCustomers(priya, 5);
  const device = new TestDevice();
  device.interfere = (_call, send) => (device.stored.tokens ? lost() : send());
  await device.launch();
  await device.signIn(priya);
  device.interfere = smallPages(priya.serverUrl, 3);
  await device.sync();
  expect([device.phase, device.syncState.progress]).toEqual(['firstSync', { done: 4, total: 5 }]);

  device.calls = [];
  await device.sync();
  await device.until(() => device.phase === 'ready');
  // The last page, and what has changed since the first.
  expect([device.localRecords.customers.size, syncCalls(device).length]).toEqual([5, 2]);
});

test('a catch-up on a network that drops every third request reads no page twice, and ends with what was saved meanwhile', async () => {
  const { device, customer, priya } = await priyaWithCustomer();
  const customers = await addCustomers(priya, 12);
  await device.sync();
  for (const { id } of customers) await priya.call('PATCH', `/customers/${id}`, { source: 'Expo' });
  device.interfere = smallPages(priya.serverUrl, 3);
  device.calls = [];
  await device.sync();
  await device.save(edit('customers', customer, { source: 'Saved between pages' }));
  await priya.call('DELETE', `/customers/${customers[0].id}`);
  const shown = new Set();
  device.services.localRecords.subscribe(records => shown.add(records.customers.get(customer.id).source));
  await syncUntilDone(device);

  const read = syncCalls(device).filter((_call, index) => (index + 1) % 3);
  expect(read.length).toBeGreaterThan(6);
  expect(new Set(read.map(({ path }) => path)).size).toBe(read.length);
  expect([...shown]).toEqual(['Saved between pages']);
  expect(device.localRecords.customers.all.filter(({ source }) => source === 'Expo')).toHaveLength(11);
  expect(device.localRecords.customers.size).toBe(12);
});

test('a phone that has missed more than a first sync would bring makes one instead, and still gets its notices', async () => {
  const { device, customer, owner, priya } = await priyaWithCustomer();
  const completedAt = new Date(Date.now() - 30 * DAY).toISOString();
  for (let index = 0; index < 20; index++)
    await priya.call('POST', '/follow-ups/log', { id: randomUUID(), customerId: customer.id, channel: 'call', completedAt });
  await owner.addCustomer({ name: 'Vikram Shah', assignedUserId: priya.id });
  backend.aheadMs = 3 * DAY;
  await device.userData.request({ method: 'GET', path: '/me' });
  device.interfere = smallPages(priya.serverUrl);
  device.calls = [];
  await device.sync();

  // One page tells how much there is, and a first sync of three records takes two.
  expect(syncCalls(device).map(({ path }) => path.includes('updatedSince'))).toEqual([true, false, false]);
  expect(device.notices).toMatchObject([{ about: 'assigned', subject: 'Vikram Shah' }]);
});

test('a first sync that hangs says so within 20 seconds, and Try again does not wait for it', async () => {
  const { priya } = await backend.openShop();
  const device = new TestDevice();
  device.interfere = (call, send) => (call.path.startsWith('/sync') ? new Promise(() => undefined) : send());
  await device.launch();
  await device.services.session.signIn(priya.serverUrl, priya);
  await device.until(() => syncCalls(device).length === 1);
  for (const timer of [...device.timers]) if (timer.delayMs < 20_000) timer.call();
  expect([device.phase, device.syncState.isStalled]).toEqual(['firstSync', true]);

  device.interfere = (_call, send) => send();
  await device.sync();
  await device.until(() => device.phase === 'ready');
  expect(device.syncState).toMatchObject({ isStalled: false, error: null });
});

test('a device that is ahead of a rolled-back server syncs afresh, once, and keeps its queue', async () => {
  const { device, business, priya } = await priyaWithCustomer();
  const { store } = backend.server.backend;
  const earlier = await store.sql.selectFrom('businesses').selectAll().where('id', '=', business.id).executeTakeFirst();
  backend.aheadMs = 60_000;
  const forgotten = await priya.addCustomer({ name: 'Lost with the disk' });
  await device.sync();
  backend.aheadMs = 0;
  await store.write(async sql => {
    await sql.deleteFrom('customers').where('id', '=', forgotten.id).execute();
    await sql.updateTable('businesses').set(earlier).where('id', '=', business.id).execute();
  });
  await device.save(...walkIn());
  await device.sync();
  expect(device.localRecords.customers.all.map(({ name }) => name).sort()).toEqual(['Anita Rao', 'Farah Khan']);

  device.calls = [];
  await device.sync();
  expect(syncCalls(device)).toHaveLength(1);
});

test('a quotation that expired over 90 days ago leaves the device, unless a pending follow-up is about it', async () => {
  const { device, customer, owner, priya } = await priyaWithCustomer();
  const product = await owner.addProduct();
  const quote = (days: number) => priya.addQuotation(customer, product, { validUntil: asDay(Date.now() + days * DAY) });
  // Sharing links the first to the pending follow-up.
  const [followed, , recent] = [await priya.share(await quote(2)), await priya.share(await quote(2)), await priya.share(await quote(15))];
  const draft = await quote(2);
  for (let days = 0; days <= 100; days += 20) {
    backend.aheadMs = days * DAY;
    await priya.call('PATCH', `/customers/${customer.id}`, { notes: `Day ${days}` });
    await device.sync();
  }
  expect(device.calls.filter(({ path }) => /^\/sync\?limit/.test(path)).length).toBeLessThanOrEqual(2);
  expect(device.localRecords.quotations.all.map(({ id }) => id).sort()).toEqual([followed.id, recent.id, draft.id].sort());
});
