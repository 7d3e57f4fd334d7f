import { randomUUID } from 'node:crypto';
import { RuleError } from '../../domain/RuleError';
import { AFTER_PAINT_MS } from '../../utils/Clock';
import { Unreachable } from '../../utils/failures';
import { withShopServer } from './shopServer';
import { answered, lost, TestDevice } from './TestDevice';
import { complete, edit, inAnHour, walkIn } from './writes';

const { priyaWithCustomer } = withShopServer();
const writesOf = (device: TestDevice) => device.calls.filter(call => call.headers['idempotency-key']);

test('saves made offline survive a restart, then go in order, each once, however many syncs are asked for', async () => {
  const { device, customer, owner } = await priyaWithCustomer();
  device.online = false;
  const [farah, call] = walkIn();
  await device.save(farah, call);
  // A clock put back must not reorder the queue.
  device.clockErrorMs = -86_400_000;
  await device.save(edit('customers', customer, { notes: 'first' }));
  await device.save(edit('customers', customer, { notes: 'second' }));
  await device.launch();
  await device.sync();
  expect(device.syncState).toMatchObject({ online: false, unsentCount: 4 });
  expect([...device.localRecords.unsentIds]).toEqual([farah.id, call.id, customer.id]);

  device.online = true;
  device.listeners.connectivity(true);
  device.listeners.foreground(true);
  await Promise.all([device.sync(), device.sync()]);
  expect(writesOf(device).map(({ path, body }) => body.notes ?? path)).toEqual(['/customers', '/follow-ups', 'first', 'second']);
  expect(device.syncState).toMatchObject({ online: true, unsentCount: 0, error: null });
  expect(await owner.item('GET', `/customers/${customer.id}`)).toMatchObject({ notes: 'second' });
  expect(device.notices).toEqual([]);
  expect(device.stored.storage.text).not.toContain('/queue/');
});

test('a save that breaks a rule, or repeats a phone that the device can see, stores none of its writes', async () => {
  const { device, customer } = await priyaWithCustomer();
  await expect(device.save(...walkIn({ phone: '12' }))).rejects.toEqual(new RuleError('phone', 'Phone has too few digits'));
  await expect(device.save(...walkIn({ name: ' ' }))).rejects.toMatchObject({ field: 'name', message: 'Name is required' });
  await expect(device.save(...walkIn({ phone: `+91 ${customer.phone}` }))).rejects.toMatchObject({
    status: 409,
    answer: { code: 'duplicate_phone', existingId: customer.id },
  });
  expect(device.syncState.unsentCount).toBe(0);
});

test('an edit that meets a colleague’s still applies, with one notice that names the record', async () => {
  const { device, customer, owner } = await priyaWithCustomer();
  device.online = false;
  await device.save(edit('customers', customer, { notes: 'Priya’s' }));
  await device.save(edit('customers', customer, { source: 'Referral' }));
  await owner.call('PATCH', `/customers/${customer.id}`, { notes: 'Meera’s', address: '12 MG Road' });
  await device.reconnect();

  expect(device.localRecords.customers.get(customer.id)).toMatchObject({ notes: 'Priya’s', source: 'Referral', address: '12 MG Road' });
  expect(device.notices).toMatchObject([{ about: 'conflict', kind: 'customers', subject: 'Anita Rao' }]);
});

test('C7: a second completion says what became of the first one’s successor', async () => {
  const { device, followUp, owner } = await priyaWithCustomer();
  const next = () => ({ id: randomUUID(), dueAt: inAnHour(), channel: 'call' });
  await owner.call('POST', `/follow-ups/${followUp.id}/complete`, { outcome: 'Meera called', next: next() });
  await device.save(complete(followUp, { outcome: 'Priya called', next: next() }));
  await device.sync();
  expect(device.notices).toMatchObject([{ about: 'secondCompletion', subject: 'Anita Rao', earlierSuccessor: 'replaced' }]);
});

test('failures back off from a second to a minute, and a good sync polls every minute', async () => {
  const { device } = await priyaWithCustomer();
  const delays = [];
  device.interfere = () => answered(503, 'unavailable');
  for (let round = 0; round < 8; round++) {
    await device.sync();
    delays.push(...[...device.timers].map(timer => timer.delayMs / 1000));
  }
  expect(delays).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);

  await new Promise(resolve => {
    device.interfere = (_call, send) => send().finally(resolve);
    for (const timer of [...device.timers]) timer.call();
  });
  await device.sync();
  expect([...device.timers].map(timer => timer.delayMs)).toEqual([60_000]);
  expect(device.syncState.error).toBeNull();
});

test('a slow connection shows as syncing, and a request that never answers is given up and sent again', async () => {
  const { device, customer } = await priyaWithCustomer();
  const fire = delayMs => [...device.timers].find(timer => timer.delayMs === delayMs).call();
  await new Promise(resolve => {
    device.interfere = () => new Promise(() => resolve(undefined));
    void device.save(edit('customers', customer, { notes: 'Slow' })).then(() => fire(AFTER_PAINT_MS));
  });
  expect(device.syncState.syncing).toBe(false);
  fire(1_000);
  expect(device.syncState.syncing).toBe(true);
  device.interfere = (_call, send) => send();
  fire(20_000);
  await device.sync();
  expect(device.syncState).toMatchObject({ syncing: false, unsentCount: 0 });
  expect(new Set(writesOf(device).map(call => call.headers['idempotency-key'])).size).toBe(1);
});

test('Offline ends with the server’s first answer, while the rest is still being sent', async () => {
  const { device } = await priyaWithCustomer();
  device.online = false;
  await device.save(...walkIn());
  await device.sync();
  const states = [];
  device.interfere = (_call, send) => {
    states.push(device.syncState);
    return send();
  };
  await device.reconnect();
  expect(states.slice(0, 2)).toMatchObject([{ online: false }, { online: true, error: null, unsentCount: 2 }]);
});

test('a server fault is retried for as long as it lasts, and after five tries other customers’ work goes ahead', async () => {
  const { device, customer, followUp, owner } = await priyaWithCustomer();
  device.interfere = (call, send) => (call.method === 'PATCH' || call.path === '/sync/writes' ? answered(500, 'internal') : send());
  await device.save(edit('customers', customer, { notes: 'Crashes' }), complete(followUp), ...walkIn());
  const unsent = [];
  for (let round = 0; round < 12; round++) {
    await device.sync();
    unsent.push(device.syncState.unsentCount);
  }
  expect(unsent).toEqual([4, 4, 4, 4, 2, 2, 2, 2, 2, 2, 2, 2]);
  expect(device.syncState).toMatchObject({ attentionCount: 0, error: { status: 500 } });

  device.interfere = (_call, send) => send();
  await device.sync();
  expect(device.syncState).toMatchObject({ unsentCount: 0, error: null });
  expect(await owner.item('GET', `/customers/${customer.id}`)).toMatchObject({ notes: 'Crashes' });
});

test('waiting for a delivery gives the server’s record, or says why not', async () => {
  const { device, customer, owner, rahul } = await priyaWithCustomer();
  const product = await owner.addProduct();
  await device.sync();
  device.interfere = lost;
  const id = await device.create('quotations', {
    customerId: customer.id,
    lines: [{ productId: product.id, boxes: 16 }],
    discountPercent: '10',
  });
  expect(device.localRecords.quotations.get(id)).toMatchObject({ number: null, total: '16992.00' });
  await expect(device.userData.waitUntilSent(id)).rejects.toBeInstanceOf(Unreachable);

  device.interfere = (_call, send) => send();
  await device.userData.waitUntilSent(id);
  expect(device.localRecords.quotations.get(id)).toMatchObject({ number: 'Q-0001', total: '16992.00' });

  await owner.call('PATCH', `/customers/${customer.id}`, { assignedUserId: rahul.id });
  await device.save(edit('quotations', { id }, { discountPercent: '5' }));
  await expect(device.userData.waitUntilSent(id)).rejects.toMatchObject({ status: 404 });
});

test('a long queue is sent in bulk; a refusal in the middle holds back only itself, and a lost answer repeats nothing', async () => {
  const { device, customer, owner, rahul } = await priyaWithCustomer();
  const taken = await rahul.addCustomer();
  device.online = false;
  const ids = [];
  for (let index = 0; index < 60; index++) {
    if (index === 30) await device.create('customers', { name: 'Duplicate', phone: taken.phone });
    ids.push(await device.create('followUps', { customerId: customer.id, dueAt: new Date().toISOString(), channel: 'call' }));
  }
  device.interfere = (_call, send) => send().then(lost);
  await device.reconnect();
  device.interfere = (_call, send) => send();
  device.calls = [];
  await device.sync();
  expect(device.calls.filter(({ method }) => method === 'POST').map(({ path }) => path)).toEqual([
    '/sync/writes',
    '/customers',
    '/sync/writes',
  ]);
  expect(device.needsAttention.map(({ refused }) => refused.refusal.answer.code)).toEqual(['duplicate_phone']);
  const scheduled = (await owner.list('/activities')).map(({ entityId }) => entityId).filter(id => ids.includes(id));
  expect(scheduled.reverse()).toEqual(ids);
});
