import { complete, DAY, decide, expectInvalid, expectRefused, HOUR, idsOf, withApi } from './harness';

const api = withApi();
let owner, priya, customer, tile;

beforeEach(async () => {
  ({ owner, priya } = await api.openShop());
  [customer, tile] = [await priya.addCustomer(), await owner.addProduct()];
});

const draft = fields => priya.addQuotation(customer, tile, fields);
const sent = async fields => priya.share(await draft(fields));
const read = ({ id }) => priya.item('GET', `/quotations/${id}`);
const revise = ({ id }) => priya.item('POST', `/quotations/${id}/revise`);
const remove = ({ id }) => priya.call('DELETE', `/quotations/${id}`);
const linkOf = async ({ id }) => (await priya.item('GET', `/follow-ups/${id}`)).quotationId;

test('the server counts the tiles and works out every amount, whatever the client claims', async () => {
  const lines = [{ productId: tile.id, areaSqm: 20, wastagePercent: 10, amount: '1.00' }];
  expect(await draft({ lines, discountPercent: 10, total: '1.00', number: 'X' })).toMatchObject({
    number: 'Q-0001',
    status: 'draft',
    validUntil: '2027-03-25',
    lines: [{ tiles: 62, boxes: 16, rate: '1000.00', amount: '16000.00' }],
    subtotal: '16000.00',
    discount: '1600.00',
    tax: '2592.00',
    total: '16992.00',
  });
  const byArea = await draft({ lines: [{ productId: tile.id, boxes: 16, rate: '55.50', rateBasis: 'sqft' }], taxPercent: 0 });
  expect(byArea.total).toBe('13764.01');
});

test('numbers are consecutive under load, unspent by a refusal, never reused, and can only be raised', async () => {
  const drafts = await Promise.all(Array.from({ length: 20 }, () => draft()));
  expect(drafts.map(({ number }) => number).sort()).toEqual(drafts.map((_, n) => `Q-${String(n + 1).padStart(4, '0')}`));
  await expectRefused(draft({ id: drafts[0].id }), 409, 'duplicate_id');
  await remove(drafts.find(({ number }) => number === 'Q-0020'));
  expect((await draft()).number).toBe('Q-0021');
  await expectInvalid(owner.call('PATCH', '/business', { nextQuoteNo: 21 }), 'nextQuoteNo', /below 22/);
  await owner.call('PATCH', '/business', { nextQuoteNo: 12_345, quotePrefix: 'KT/' });
  expect((await draft()).number).toBe('KT/12345');
});

test('a line keeps its copy of the product, and sharing freezes both parties', async () => {
  const { id, lines } = await draft();
  await owner.call('PATCH', `/products/${tile.id}`, { name: 'Renamed', rate: '2000' });
  await priya.call('PATCH', `/quotations/${id}`, { lines: [{ id: lines[0].id, productId: tile.id, boxes: 2 }] });
  const shared = await priya.share({ id });
  expect(shared).toMatchObject({ lines: [{ name: 'Statuario White', amount: '2000.00' }], parties: { customer: { name: 'Anita Rao' } } });
  await priya.call('PATCH', `/customers/${customer.id}`, { name: 'Renamed' });
  await owner.call('PATCH', '/business', { name: 'Renamed', taxPercent: 5 });
  expect(await read(shared)).toEqual(shared);
});

test('sharing marks it sent and logs it; sharing again logs it and changes nothing', async () => {
  const { id } = await draft();
  const share = switches => priya.item('POST', `/quotations/${id}/share`, switches);
  const first = await share({ hideNames: true });
  expect(first).toMatchObject({ status: 'sent', sentAt: expect.any(String), hideNames: true, hideImages: false });
  api.pass(HOUR);
  expect(await share({ hideNames: false })).toEqual(first);
  expect((await owner.list('/activities', { entityId: id })).map(({ action }) => action)).toEqual(['share', 'share', 'create']);
});

test('a draft with no lines, or past its date, cannot be shared', async () => {
  await expectRefused(sent({ lines: [] }), 409, 'wrong_status');
  await expectRefused(sent({ validUntil: '2027-03-09' }), 409, 'wrong_status');
});

test('only a draft is edited or deleted, only a sent one decided, and a decision is final', async () => {
  await expectRefused(decide(priya, await draft(), 'accepted'), 409, 'wrong_status');
  await expectRefused(revise(await draft()), 409, 'wrong_status');
  const quotation = await sent();
  await expectRefused(priya.call('PATCH', `/quotations/${quotation.id}`, { discountPercent: 5 }), 409, 'wrong_status');
  await expectRefused(priya.call('PATCH', `/quotations/${quotation.id}`, { discountPercent: 5, status: 'accepted' }), 409, 'wrong_status');
  await expectRefused(remove(quotation), 409, 'wrong_status');
  const accepted = await decide(priya, quotation, 'accepted');
  expect(await decide(owner, quotation, 'accepted')).toEqual({ ...accepted, acceptedAt: expect.any(String) });
  await expectRefused(decide(priya, quotation, 'rejected'), 409, 'wrong_status');
  await expectRefused(revise(quotation), 409, 'wrong_status');
});

test.each([
  ['inquiry', 'quoted'],
  ['measured', 'quoted'],
  ['negotiating', 'negotiating'],
])('sharing takes a project at %s to %s, and accepting wins it', async (status, afterShare) => {
  const { id } = await priya.addProject(customer, { status });
  const statusNow = async () => (await priya.item('GET', `/projects/${id}`)).status;
  const quotation = await sent({ projectId: id });
  expect(await statusNow()).toBe(afterShare);
  await decide(priya, quotation, 'accepted');
  expect(await statusNow()).toBe('won');
});

test('a sent quotation expires at the business’s midnight, on every kind of read', async () => {
  const quotation = await sent({ validUntil: '2027-03-10' });
  api.setTime('2027-03-10T18:29:59Z');
  expect((await read(quotation)).status).toBe('sent');
  api.setTime('2027-03-10T18:30:00Z');
  const timeline = await priya.call('GET', `/customers/${customer.id}/timeline`);
  const reads = [await read(quotation), ...timeline.quotations, ...(await priya.call('GET', '/sync')).quotations];
  expect([...reads, ...(await priya.list('/quotations', { status: 'expired' }))]).toMatchObject(Array(4).fill({ status: 'expired' }));
  expect(await priya.list('/quotations', { status: 'sent' })).toEqual([]);
  await expectRefused(decide(priya, quotation, 'accepted'), 409, 'wrong_status');
  expect(await revise(quotation)).toMatchObject({ status: 'draft', validUntil: '2027-03-26' });
});

test('revising makes one new version with the same number, and deleting it restores the one before', async () => {
  const first = await decide(priya, await sent(), 'rejected');
  const tries = await Promise.allSettled([revise(first), revise(first)]);
  const revisions = tries.flatMap(({ value }) => value ?? []);
  expect(revisions).toMatchObject([
    { number: 'Q-0001', version: 2, parentId: first.id, status: 'draft', sentAt: null, total: first.total },
  ]);
  expect((await read(first)).status).toBe('superseded');
  await expectRefused(priya.share(first), 409, 'wrong_status');
  expect(idsOf(await priya.list('/quotations', { order: 'newest', limit: '1' }))).toEqual([revisions[0].id, first.id]);
  await remove(revisions[0]);
  expect((await read(first)).status).toBe('rejected');
});

test('N2: sharing links the earliest free pending follow-up, and pending ones follow each version', async () => {
  const add = days => priya.addFollowUp(customer, { dueAt: api.fromNow(days * DAY) });
  const [later, earliest] = [await add(3), await add(1)];
  const quotation = await priya.share(await sent());
  expect([await linkOf(earliest), await linkOf(later)]).toEqual([quotation.id, null]);
  const { item: done } = await complete(priya, await priya.addFollowUp(customer, { quotationId: quotation.id }));
  const revision = await revise(quotation);
  expect([await linkOf(earliest), await linkOf(done)]).toEqual([revision.id, quotation.id]);
  await remove(revision);
  expect(await linkOf(earliest)).toBe(quotation.id);
});

test('N3: the server cancels no follow-up by itself', async () => {
  const project = await priya.addProject(customer);
  await priya.addFollowUp(customer, { projectId: project.id });
  await decide(priya, await sent(), 'rejected');
  await priya.call('PATCH', `/projects/${project.id}`, { status: 'lost' });
  await priya.call('PATCH', `/customers/${customer.id}`, { archived: true });
  expect(await priya.list('/follow-ups', { status: 'pending' })).toHaveLength(1);
});
