import { randomUUID } from 'node:crypto';
import type { LocalRecords } from '../../domain/LocalRecords';
import { RECORD_KINDS } from '../../domain/records';
import { customerTimeline } from '../../services/optimistic/customerTimeline';
import { overlaid } from '../../services/optimistic/overlaid';
import { FOLLOW_UP_SAVES, OTHER_SAVES } from './randomSaves';
import { withShopServer } from './shopServer';
import { seeds, Simulation } from './Simulation';
import { lost, TestDevice } from './TestDevice';
import { complete, edit, inAnHour, undo } from './writes';

const backend = withShopServer();

/** Leaves out what only the server can know: its own clock, and quotation numbers. */
function comparable(localRecords: LocalRecords) {
  const plain = ({ createdAt: _made, updatedAt: _changed, number: _number, acceptedAt, lastDecidedAt, ...record }) => ({
    ...record,
    isDecided: Boolean(acceptedAt ?? lastDecidedAt),
  });
  return RECORD_KINDS.map(kind => Object.fromEntries(localRecords[kind].all.map(record => [record.id, plain(record)])));
}

test.each(seeds(8))('seed %i: what a device shows offline is what the server then makes of the same saves', async seed => {
  const shop = await backend.openShop();
  const simulation = new Simulation(shop, seed);
  const { dice } = simulation;
  const [product, customer] = [await shop.owner.addProduct({ id: dice.id() }), await shop.priya.addCustomer({ id: dice.id() })];
  const project = await shop.priya.addProject(customer, { id: dice.id() });
  await shop.priya.share(await shop.priya.addQuotation(customer, product, { id: dice.id(), projectId: project.id }));
  const player = { person: shop.owner, device: await TestDevice.of(shop.owner) };
  const { device } = player;

  for (let round = 0; round < 6; round++) {
    device.online = false;
    for (let save = 0; save < 8; save++) {
      await new Promise(resolve => setTimeout(resolve, 2));
      await simulation.save(player, dice.below(3) ? FOLLOW_UP_SAVES : OTHER_SAVES);
    }
    const shown = device.localRecords;
    const { account, records, writes } = device.userData.view.getState();
    expect(comparable(overlaid({ account, records, writes }, null).localRecords)).toEqual(comparable(shown));
    await device.reconnect();
    // What is refused leaves the view, so the round proves nothing more.
    if (device.stuck.length) return;
    expect(comparable(shown)).toEqual(comparable(device.localRecords));
    expect(device.notices).toEqual([]);
  }
});

test('a save leaves every other map and record as the same object, and so does its sync', async () => {
  const { priya } = await backend.openShop();
  const [anita, vikram] = [await priya.addCustomer(), await priya.addCustomer({ name: 'Vikram Shah' })];
  await priya.addFollowUp(vikram);
  const device = await TestDevice.of(priya);
  const before = device.localRecords;
  await device.save(edit('customers', anita, { notes: 'Prefers matt' }));
  const queued = device.localRecords;
  await device.sync();

  expect([...queued.unsentIds]).toEqual([anita.id]);
  expect(device.localRecords.unsentIds.size).toBe(0);
  for (const localRecords of [queued, device.localRecords]) {
    expect(localRecords.customers.get(anita.id).notes).toBe('Prefers matt');
    expect(localRecords.customers.get(vikram.id)).toBe(before.customers.get(vikram.id));
    for (const field of ['followUps', 'projects', 'products', 'quotations', 'staff', 'me', 'business'])
      expect(localRecords[field]).toBe(before[field]);
  }
});

test('a completion whose answer was lost is not counted twice once a sync has brought its effect', async () => {
  const { priya } = await backend.openShop();
  const customer = await priya.addCustomer();
  const followUp = await priya.addFollowUp(customer);
  const device = await TestDevice.of(priya);
  device.interfere = (call, send) =>
    call.method === 'GET' ? send() : send().then(() => Response.json({ code: 'x', message: 'x', source: 'tile-sales' }, { status: 503 }));
  await device.save(complete(followUp, { result: 'no_answer', next: { id: randomUUID(), dueAt: inAnHour(), channel: 'call' } }));
  await device.sync();

  expect(device.facts.unsentCount).toBe(1);
  expect(device.userData.records.state.getState().records.followUps.get(followUp.id).status).toBe('done');
  expect(device.localRecords.customers.get(customer.id).noAnswerRun).toBe(1);
  expect(device.localRecords.followUps.all.map(({ status }) => status).sort()).toEqual(['done', 'pending']);
});

test('C5: undoing a synced completion offline, after a restart, brings back an outcome that the device holds no record of', async () => {
  const { priya } = await backend.openShop();
  const customer = await priya.addCustomer();
  const lastWeek = new Date(Date.now() - 7 * 86_400_000).toISOString();
  await priya.call('POST', '/follow-ups/log', {
    id: randomUUID(),
    customerId: customer.id,
    channel: 'call',
    result: 'no_answer',
    outcome: 'Rang out',
    completedAt: lastWeek,
  });
  const followUp = await priya.addFollowUp(customer);
  const device = await TestDevice.of(priya);
  expect(device.localRecords.followUps.size).toBe(1);
  await device.save(complete(followUp, { result: 'ordered' }));
  await device.sync();
  expect(device.localRecords.customers.get(customer.id)).toMatchObject({ lastResult: 'ordered', openInquiry: false });

  device.online = false;
  await device.launch();
  await device.save(undo(followUp));
  const restored = { lastResult: 'no_answer', lastNote: 'Rang out', lastContactAt: lastWeek, noAnswerRun: 1, openInquiry: true };
  expect(device.localRecords.customers.get(customer.id)).toMatchObject(restored);
  await device.reconnect();
  expect(device.localRecords.customers.get(customer.id)).toMatchObject(restored);
});

test('L8: offline, a timeline is made of the records on the device, with unsent work on top and nothing twice', async () => {
  const { priya } = await backend.openShop();
  const customer = await priya.addCustomer();
  const followUp = await priya.addFollowUp(customer);
  const device = await TestDevice.of(priya);
  device.interfere = (_call, send) => send().then(lost);
  await device.save(complete(followUp, { outcome: 'Wants samples' }), undo(followUp));
  await device.sync();
  const timeline = (fromServer, isFresh) =>
    customerTimeline(device.userData.view.getState(), customer.id, fromServer, isFresh).map(({ detail, userName }) => [
      detail.event,
      detail.note ?? null,
      userName,
    ]);

  const expected = [
    ['reopened', null, 'Priya Nair'],
    ['completed', 'Wants samples', 'Priya Nair'],
    ['scheduled', null, 'Priya Nair'],
  ];
  expect(timeline([], false)).toEqual(expected);
  expect(timeline((await priya.call('GET', `/customers/${customer.id}/timeline`)).items, true)).toEqual(expected);
});
