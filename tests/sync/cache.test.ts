import { randomUUID } from 'node:crypto';
import { renewEpoch } from '../../server/repositories/serverState';
import { StorageFailure } from '../../utils/failures';
import { MB } from './AndroidStorage';
import { withShopServer } from './shopServer';
import { TestDevice } from './TestDevice';
import { complete, edit, walkIn } from './writes';

const DAY = 86_400_000;
const backend = withShopServer();
const { priyaWithCustomer } = backend;
const names = (device: TestDevice): string[] => device.localRecords.customers.all.map(({ name }) => name).sort();

test('a sync with no changes is one request, stores nothing and tells no one', async () => {
  const { device } = await priyaWithCustomer();
  const listener = jest.fn();
  for (const store of [device.services.localRecords, device.services.syncState, device.userData.view]) store.subscribe(listener);
  device.calls = [];
  device.stored.storage.writes = [];
  await device.userData.sync.run();
  expect([device.calls.length, device.stored.storage.writes, listener.mock.calls]).toEqual([1, [], []]);
});

test('R11: a reassigned customer leaves one device whole, and reaches the other with older records and a notice that outlives a restart', async () => {
  const { device, customer, owner, priya, rahul } = await priyaWithCustomer();
  await priya.addProject(customer);
  await device.sync();
  await device.services.queries.fetchQuery(device.userData.answers.timeline(customer.id));
  await device.until(() => device.stored.storage.text.includes('/timeline-'));
  const rahuls = await TestDevice.of(rahul);
  await owner.call('PATCH', `/customers/${customer.id}`, { assignedUserId: rahul.id });
  await Promise.all([device.sync(), rahuls.sync()]);

  const sizes = ({ localRecords }) => [localRecords.customers.size, localRecords.projects.size, localRecords.followUps.size];
  expect([sizes(device), sizes(rahuls)]).toEqual([
    [0, 0, 0],
    [1, 1, 1],
  ]);
  expect(device.stored.storage.text).not.toContain(customer.id);
  await rahuls.launch();
  expect(rahuls.notices).toMatchObject([{ about: 'assigned', customers: 1, followUps: 1, subject: 'Anita Rao' }]);
});

test('a record deleted while its customer was with a colleague is gone when the customer comes back', async () => {
  const { device, customer, owner, priya, rahul } = await priyaWithCustomer();
  const project = await priya.addProject(customer);
  await device.sync();
  await owner.call('PATCH', `/customers/${customer.id}`, { assignedUserId: rahul.id });
  await rahul.call('DELETE', `/projects/${project.id}`);
  await owner.call('PATCH', `/customers/${customer.id}`, { assignedUserId: priya.id });
  await device.sync();
  expect([device.localRecords.customers.size, device.localRecords.projects.size]).toEqual([1, 0]);
});

test('a kill at any step of a save and its sync loses nothing and repeats nothing', async () => {
  const { device, customer, priya } = await priyaWithCustomer();
  for (let steps = 0, survived = false; !survived; steps++) {
    const followUp = await priya.addFollowUp(customer);
    await device.reconnect();
    device.operationsUntilKill = steps;
    const isSaved = await device.whileAlive(device.save(complete(followUp, { result: 'no_answer' })));
    await device.sync();
    survived = device.isRunning;

    device.online = false;
    await device.launch();
    const { status } = device.localRecords.followUps.get(followUp.id);
    if (isSaved) expect(status).toBe('done');
    await device.reconnect();
    const done = await priya.list('/follow-ups', { status: 'done' });
    expect(done.some(({ id }) => id === followUp.id)).toBe(status === 'done');
    expect(device.localRecords.customers.get(customer.id).noAnswerRun).toBe(done.length);
    expect(device.syncState.unsentCount).toBe(0);
  }
});

test('with the storage full, a save is refused whole; what was queued still goes, and stays queued until its effect is stored', async () => {
  const { device, customer, owner } = await priyaWithCustomer();
  const { storage } = device.stored;
  device.online = false;
  await device.save(edit('customers', customer, { notes: 'n'.repeat(5_000) }));
  storage.capacity = storage.used + 100;
  await expect(device.save(...walkIn())).rejects.toBeInstanceOf(StorageFailure);
  expect(names(device)).toEqual(['Anita Rao']);

  await device.reconnect();
  expect(device.syncState.error).toBeInstanceOf(StorageFailure);
  expect((await owner.item('GET', `/customers/${customer.id}`)).notes).toHaveLength(5_000);
  device.online = false;
  await device.launch();
  expect(device.localRecords.customers.get(customer.id).notes).toHaveLength(5_000);

  storage.capacity = 6 * MB;
  await device.reconnect();
  expect(device.syncState).toMatchObject({ error: null, unsentCount: 0 });
});

test('a save larger than Android can read back is queued in pieces, and survives a restart', async () => {
  const { device, customer } = await priyaWithCustomer();
  device.online = false;
  await device.save(
    ...Array.from({ length: 100 }, (_none, index) => edit('customers', customer, { notes: `${index}${'₹'.repeat(9_990)}` }))
  );
  await device.launch();
  expect(device.syncState.unsentCount).toBe(100);
  expect(device.localRecords.customers.get(customer.id).notes).toBe(`99${'₹'.repeat(9_990)}`);
  expect(Math.max(...device.stored.storage.writes.map(({ bytes }) => bytes))).toBeLessThan(MB);
});

test.each(['records-', 'manifest'])('a damaged stored value (%s) is fetched again, and the queue is kept', async name => {
  const { device } = await priyaWithCustomer();
  device.online = false;
  await device.save(...walkIn());
  const { values } = device.stored.storage;
  for (const key of values.keys()) if (key.includes(`/cache/${name}`)) values.set(key, Buffer.from('{"cut off'));
  await device.launch();
  await device.reconnect();
  expect(names(device)).toEqual(['Anita Rao', 'Farah Khan']);
});

test('after the server is restored from a backup, a device syncs afresh and keeps its queue', async () => {
  const { device, priya } = await priyaWithCustomer();
  const forgotten = await priya.addCustomer({ name: 'Made after the backup' });
  await device.sync();
  device.online = false;
  await device.save(...walkIn());
  await backend.server.backend.store.write(async sql => {
    await sql.deleteFrom('customers').where('id', '=', forgotten.id).execute();
    await renewEpoch(sql);
  });
  await device.reconnect();
  expect(device.syncState).toMatchObject({ unsentCount: 0, error: null });
  await device.launch();
  expect(names(device)).toEqual(['Anita Rao', 'Farah Khan']);
});

test('finished work leaves the device after two days, unless its history was opened', async () => {
  const { device, customer, followUp, priya } = await priyaWithCustomer();
  const other = await priya.addFollowUp(await priya.addCustomer({ name: 'Vikram Shah' }));
  const pending = await priya.addFollowUp(customer);
  await device.sync();
  await device.save(complete(followUp), complete(other));
  await device.sync();
  await device.services.queries.fetchQuery(device.userData.answers.timeline(customer.id));
  await device.sync();
  await device.launch();

  backend.aheadMs = 3 * DAY;
  await priya.call('POST', '/activities/owner-note', { id: randomUUID(), text: 'Moves the business’s clock' });
  await device.sync();
  expect(device.localRecords.followUps.all.map(({ id }) => id).sort()).toEqual([followUp.id, pending.id].sort());
});

test('a dashboard and a timeline that were opened can be read after a restart offline', async () => {
  const { device, customer } = await priyaWithCustomer();
  const read = () => [device.userData.answers.remote('/dashboard'), device.userData.answers.timeline(customer.id)];
  const [dashboard, timeline] = await Promise.all(read().map(query => device.services.queries.fetchQuery(query)));
  await device.until(() => ['/timeline-', 'openInquiries'].every(text => device.stored.storage.text.includes(text)));
  device.online = false;
  device.clockErrorMs = 400 * DAY;
  await device.launch();
  const { queries } = device.services;
  await Promise.all(read().map(query => queries.prefetchQuery(query)));
  expect(read().map(({ queryKey }) => queries.getQueryData(queryKey))).toEqual([dashboard, timeline]);
});
