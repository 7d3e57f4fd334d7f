import { randomUUID } from 'node:crypto';
import type { LocalRecords } from '../../domain/LocalRecords';
import { RECORD_KINDS } from '../../domain/records';
import { customerTimeline } from '../../services/optimistic/customerTimeline';
import { optimisticView } from '../../services/optimistic/optimisticView';
import { BUSINESS } from '../support/openShop';
import { setPhoneZone } from '../support/phoneZone';
import { FOLLOW_UP_SAVES, OTHER_SAVES } from './randomSaves';
import { withShopServer } from './shopServer';
import { seeds, Simulation } from './Simulation';
import { lost, TestDevice } from './TestDevice';
import { complete, edit, inAnHour, undo } from './writes';

const backend = withShopServer();
beforeEach(() => setPhoneZone(BUSINESS.timeZone));

const SERVER_TIMES = ['createdAt', 'updatedAt', 'receivedAt', 'firstCreatedAt', 'lastDecidedAt', 'lastUndecidedAt'];

/** Leaves out what only the server can know: quotation numbers, and its own clock beyond whether a time is set. */
const plain = value =>
  JSON.parse(
    JSON.stringify(value, (name, field) => (name === 'number' ? undefined : SERVER_TIMES.includes(name) ? Boolean(field) : field))
  );

const comparable = (localRecords: LocalRecords) =>
  plain(RECORD_KINDS.map(kind => Object.fromEntries(localRecords[kind].all.map(record => [record.id, record]))));

/** A label can hold a quotation's number. Replaced text is kept only by the server, which alone knows whose it was. */
const comparableEvent = ({ entityId, detail: { label: _label, changes, ...detail } }) => ({
  entityId,
  ...detail,
  changes: detail.dueAt && changes,
});

const ROUNDS = 6;

test.each(seeds(8))('seed %i: what a device shows offline is what the server then makes of the same saves', async seed => {
  let time = Date.now();
  backend.now = () => time;
  const shop = await backend.openShop();
  const simulation = new Simulation(shop, seed);
  const { random } = simulation;
  const [product, customer] = [await shop.owner.addProduct({ id: random.id() }), await shop.priya.addCustomer({ id: random.id() })];
  const project = await shop.priya.addProject(customer, { id: random.id() });
  await shop.priya.share(await shop.priya.addQuotation(customer, product, { id: random.id(), projectId: project.id }));
  const rejected = await shop.priya.share(await shop.priya.addQuotation(customer, product, { id: random.id() }));
  const participant = { person: shop.owner, device: await TestDevice.of(shop.owner) };
  const { device } = participant;
  device.time = () => time;
  await shop.priya.call('PATCH', `/quotations/${rejected.id}`, { status: 'rejected' });
  await shop.priya.call('POST', `/quotations/${rejected.id}/revise`, { id: random.id() });
  await device.sync();

  let [roundsCompared, eventsCompared] = [0, 0];
  for (let round = 0; round < ROUNDS; round++) {
    device.online = false;
    const [newestEntry] = await shop.owner.list('/activities');
    for (let save = 0; save < 8; save++) {
      time += 1_000;
      await simulation.save(participant, random.below(3) ? FOLLOW_UP_SAVES : OTHER_SAVES);
    }
    const { localRecords: shown, events, ...inputs } = device.userData.view.getState();
    expect(comparable(optimisticView(inputs, null).localRecords)).toEqual(comparable(shown));
    time += 1_000;
    await device.reconnect();

    expect([device.needsAttention, device.notices]).toEqual([[], []]);
    expect(comparable(shown)).toEqual(comparable(device.localRecords));
    // What was logged about a customer who was then deleted is not kept.
    const isKept = ({ customerId }) => !customerId || shown.customers.has(customerId);
    const keptIds = new Set(events.filter(isKept).map(({ id }) => id));
    const logged = (await shop.owner.list('/activities'))
      .filter(({ id, entityId }) => id > newestEntry.id && keptIds.has(entityId))
      .reverse();
    expect(events.filter(isKept).map(({ id, detail }) => comparableEvent({ entityId: id, detail }))).toEqual(logged.map(comparableEvent));
    roundsCompared++;
    eventsCompared += logged.length;
  }
  expect(roundsCompared).toBe(ROUNDS);
  expect(eventsCompared).toBeGreaterThan(3 * ROUNDS);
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

  expect(device.syncState.unsentCount).toBe(1);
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
