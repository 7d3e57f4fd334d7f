// Work that reaches the server after the world has moved on is judged by when it was done, and stored if it can be.
import { randomUUID } from 'node:crypto';
import { asDay } from '../../domain/days';
import { BUSINESS } from '../support/openShop';
import { setPhoneZone } from '../support/phoneZone';
import { withShopServer } from './shopServer';
import { lost, TestDevice } from './TestDevice';
import { complete, edit, inAnHour, nextStep, remove, undo, walkIn } from './writes';

const backend = withShopServer();
const { priyaWithCustomer } = backend;
const setTime = (localTime: string): void => void (backend.aheadMs = Date.parse(`${localTime}+05:30`) - Date.now());
const NEXT_YEAR = new Date().getFullYear() + 1;
beforeEach(() => setPhoneZone(BUSINESS.timeZone));

test('accepted offline on 31 January, its last valid day, a quotation is accepted and counts in January', async () => {
  setTime(`${NEXT_YEAR}-01-31T18:00`);
  const { device, customer, owner, priya } = await priyaWithCustomer();
  const quotation = await priya.share(await priya.addQuotation(customer, await owner.addProduct(), { validUntil: `${NEXT_YEAR}-01-31` }));
  await device.sync();
  device.online = false;
  await device.save(edit('quotations', quotation, { status: 'accepted' }));
  setTime(`${NEXT_YEAR}-02-01T09:00`);
  await device.reconnect();

  expect([device.needsAttention, device.notices]).toEqual([[], []]);
  expect(asDay(device.localRecords.quotations.get(quotation.id).acceptedAt)).toBe(`${NEXT_YEAR}-01-31`);
  const { acceptedByMonth } = await owner.call('GET', '/dashboard');
  expect(acceptedByMonth.slice(-2).map(({ value }) => value)).toEqual(['18880.00', '0.00']);
});

test('moved offline before it was due, synced next morning and done in time, a follow-up is not late', async () => {
  setTime(`${NEXT_YEAR}-03-10T11:00`);
  const { device, customer, owner, priya } = await priyaWithCustomer();
  const followUp = await priya.addFollowUp(customer, { dueAt: `${NEXT_YEAR}-03-10T15:00:00+05:30` });
  await device.sync();
  device.online = false;
  await device.save(edit('followUps', followUp, { dueAt: `${NEXT_YEAR}-03-11T12:00:00+05:30` }));
  setTime(`${NEXT_YEAR}-03-11T09:00`);
  await device.reconnect();
  await device.save(complete(followUp));
  await device.sync();

  const { followUps } = await owner.call('GET', `/reports?from=${NEXT_YEAR}-03-10&to=${NEXT_YEAR}-03-11`);
  expect(followUps).toMatchObject({ due: 1, doneOnTime: 1, doneLate: 0 });
});

test.each([
  ['quotations', productId => ({ lines: [{ productId, boxes: 16 }] })],
  ['projects', productId => ({ name: 'Villa', productIds: [productId] })],
] as const)('new %s keep a product that the owner deleted meanwhile', async (kind, fieldsWith) => {
  const { device, customer, owner } = await priyaWithCustomer();
  const product = await owner.addProduct();
  await device.sync();
  device.online = false;
  const id = await device.create(kind, { customerId: customer.id, ...fieldsWith(product.id) });
  await owner.call('DELETE', `/products/${product.id}`);
  await device.reconnect();

  expect(device.localRecords[kind].get(id)).toMatchObject(fieldsWith(product.id));
  expect(device.localRecords.products.get(product.id).active).toBe(false);
  expect(device.notices).toMatchObject([{ remark: 'product_restored', subject: expect.stringContaining('Anita Rao') }]);
});

test('a follow-up outlives its deleted project', async () => {
  const { device, customer, owner, priya } = await priyaWithCustomer();
  const project = await priya.addProject(customer);
  await device.sync();
  const id = await device.create('followUps', { customerId: customer.id, projectId: project.id, dueAt: inAnHour(), channel: 'visit' });
  await owner.call('DELETE', `/projects/${project.id}`);
  await device.sync();

  expect(device.localRecords.followUps.get(id)).toMatchObject({ status: 'pending', projectId: null });
  expect(device.notices).toMatchObject([{ remark: 'link_dropped', subject: 'Anita Rao' }]);
});

test.each([
  ['', (_call, send) => send()],
  [', also when the answer is lost', loseEachAnswerOnce()],
])('a follow-up outlives a quotation that the server never made%s', async (_name, interfere) => {
  const { device, customer, priya } = await priyaWithCustomer();
  const id = await device.create('followUps', { customerId: customer.id, quotationId: randomUUID(), dueAt: inAnHour(), channel: 'call' });
  device.interfere = interfere;
  for (let round = 0; round < 3; round++) await device.sync();

  expect(await priya.item('GET', `/follow-ups/${id}`)).toMatchObject({ status: 'pending', quotationId: null });
  expect([device.needsAttention, device.notices]).toMatchObject([[], [{ remark: 'link_dropped', subject: 'Anita Rao' }]]);
});

test('a walk-in for someone since deactivated goes to the owner, with its follow-up', async () => {
  const { owner, rahul } = await backend.openShop();
  const device = await TestDevice.of(owner);
  const [customer, followUp] = walkIn({ assignedUserId: rahul.id });
  await device.save(customer, followUp);
  await owner.call('PATCH', `/users/${rahul.id}`, { active: false });
  await device.sync();

  expect(await owner.list('/follow-ups')).toMatchObject([{ id: followUp.id, assignedUserId: owner.id }]);
  expect(device.notices).toMatchObject([{ remark: 'assigned_to_other', subject: 'Farah Khan', assigneeId: owner.id }]);
});

test('C5: Done and Undo offline leave a colleague’s outcome and visit standing, and say so', async () => {
  const { device, followUp, owner } = await priyaWithCustomer();
  await device.save(complete(followUp, { result: 'no_answer', next: nextStep() }));
  await device.save(undo(followUp));
  const visit = nextStep({ channel: 'visit' });
  await owner.call('POST', `/follow-ups/${followUp.id}/complete`, { result: 'will_visit', next: visit });
  await device.sync();

  const { followUps } = device.localRecords;
  expect(followUps.get(followUp.id)).toMatchObject({ status: 'done', result: 'will_visit', completedBy: owner.id });
  expect(followUps.all.filter(({ status }) => status === 'pending')).toMatchObject([{ id: visit.id }]);
  expect(device.notices).toMatchObject([
    { about: 'undo', outcome: 'otherStands', subject: 'Anita Rao' },
    { about: 'assigned', recordId: visit.id },
  ]);
});

test.each([
  ['', (_call, send) => send()],
  [', also when every answer is lost once', loseEachAnswerOnce()],
])('C7: work on a next step that the server never made is all stored%s', async (_name, interfere) => {
  const { device, customer, followUp, owner } = await priyaWithCustomer();
  const [mine, afterMine, theirs] = [nextStep({ channel: 'visit' }), nextStep(), nextStep()];
  await device.save(complete(followUp, { next: mine }));
  await device.save(edit('followUps', mine, { purpose: 'Bring the plan' }));
  await device.save(complete(mine, { outcome: 'Measured the hall', next: afterMine }));
  await device.save(edit('followUps', afterMine, { purpose: 'Give the total' }));
  await owner.call('POST', `/follow-ups/${followUp.id}/complete`, { next: theirs });
  await owner.call('PATCH', `/follow-ups/${theirs.id}`, { purpose: 'Worked on' });
  device.interfere = interfere;
  for (let round = 0; round < 10; round++) await device.sync();

  expect(device.syncState).toMatchObject({ unsentCount: 0, error: null });
  expect(device.localRecords.followUps.get(mine.id)).toMatchObject({ logged: true, channel: 'visit', outcome: 'Measured the hall' });
  expect(device.localRecords.followUps.get(afterMine.id)).toMatchObject({ status: 'pending', purpose: 'Give the total' });
  const { items } = await owner.call('GET', `/customers/${customer.id}/timeline`);
  expect(items.filter(({ detail }) => detail.notApplied)).toMatchObject([{ detail: { changes: [{ to: 'Bring the plan' }] } }]);
  expect(items.filter(({ detail }) => detail.note === 'Measured the hall')).toHaveLength(1);
  expect(device.notices.map(({ about, change }) => change ?? about).sort()).toEqual(['assigned', 'complete', 'patch', 'secondCompletion']);
});

function loseEachAnswerOnce() {
  const seen = new Set();
  return async ({ path, method }, send) => {
    const response = await send();
    if (method === 'GET' || !response.ok || seen.has(path)) return response;
    seen.add(path);
    return lost();
  };
}

test('C7: a sheet left open on a next step that was never made can still be saved', async () => {
  const { device, followUp, owner } = await priyaWithCustomer();
  const [mine, theirs] = [nextStep(), nextStep()];
  await device.save(complete(followUp, { next: mine }));
  await owner.call('POST', `/follow-ups/${followUp.id}/complete`, { next: theirs });
  await owner.call('POST', `/follow-ups/${theirs.id}/complete`, {});
  await device.sync();
  expect(device.localRecords.followUps.has(mine.id)).toBe(false);

  await device.save(complete(mine, { outcome: 'Typed meanwhile' }));
  await device.sync();
  expect(await owner.item('GET', `/follow-ups/${mine.id}`)).toMatchObject({ outcome: 'Typed meanwhile' });
});

test('a customer who was quoted meanwhile is not deleted, comes back whole, and needs no attention', async () => {
  const { device, customer, followUp, owner } = await priyaWithCustomer();
  await device.save(remove('customers', customer));
  await owner.addQuotation(customer, await owner.addProduct());
  await device.sync();

  expect(device.syncState.unsentCount).toBe(0);
  expect(device.localRecords.followUps.get(followUp.id).status).toBe('pending');
  expect(device.notices).toMatchObject([{ about: 'notDeleted', kind: 'customers', subject: 'Anita Rao' }]);
});
