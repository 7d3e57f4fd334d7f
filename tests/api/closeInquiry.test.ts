// What Ordered and Not interested lead to.
import { randomUUID } from 'node:crypto';
import { complete, DAY, decide, expectInvalid, expectRefused, idsOf, nextStep, withApi } from './harness';

const api = withApi();
let owner, priya, customer, project, first, second, followUp;

beforeEach(async () => {
  ({ owner, priya } = await api.openShop());
  const tile = await owner.addProduct();
  customer = await priya.addCustomer();
  project = await priya.addProject(customer);
  const send = async () => priya.share(await priya.addQuotation(customer, tile, { projectId: project.id }));
  [first, second] = [await send(), await send()];
  await owner.call('PATCH', `/products/${tile.id}`, { rate: '2000' });
  followUp = await priya.addFollowUp(customer, { dueAt: api.fromNow(DAY), quotationId: first.id });
});

const read = (path, { id }) => priya.item('GET', `${path}/${id}`);
const closeInquiry = body => priya.item('POST', `/customers/${customer.id}/close-inquiry`, body);
const statuses = async () =>
  [
    await read('/quotations', first),
    await read('/quotations', second),
    await read('/projects', project),
    await read('/follow-ups', followUp),
  ].map(({ status }) => status);
const order = (renewedId = randomUUID()) => ({
  accept: { quotationId: first.id, renewedId },
  rejectQuotationIds: [second.id],
  cancelFollowUpIds: [followUp.id],
});
const withNoNextStep = async () => idsOf(await priya.list('/customers', { noNextStep: 'true' }));

test('C8: an order accepts one quotation, rejects the other, wins the project and cancels the follow-up', async () => {
  expect(await closeInquiry(order())).toMatchObject({ openInquiry: false });
  expect(await statuses()).toEqual(['accepted', 'rejected', 'won', 'cancelled']);
});

test('C8: a loss carries its reason', async () => {
  await closeInquiry({
    rejectQuotationIds: [first.id, second.id],
    lostProjectIds: [project.id],
    cancelFollowUpIds: [followUp.id],
    lostReason: 'price',
  });
  expect(await statuses()).toEqual(['rejected', 'rejected', 'lost', 'cancelled']);
  expect(await read('/quotations', second)).toMatchObject({ lostReason: 'price' });
});

test('C8: it is all or none', async () => {
  await decide(owner, second, 'accepted');
  await expectRefused(closeInquiry(order()), 409, 'wrong_status');
  expect(await statuses()).toEqual(['sent', 'accepted', 'won', 'pending']);
});

test('C8: it touches only that customer’s records', async () => {
  const other = await priya.addCustomer();
  await expectInvalid(priya.call('POST', `/customers/${other.id}/close-inquiry`, order()), 'quotationId');
  await expectInvalid(priya.call('POST', `/customers/${other.id}/close-inquiry`, { lostProjectIds: [project.id] }), 'projectId');
  await priya.call('POST', `/customers/${other.id}/close-inquiry`, { cancelFollowUpIds: [followUp.id] });
  expect(await statuses()).toEqual(['sent', 'sent', 'quoted', 'pending']);
});

test('C8: after Not now, a customer who ordered stays under No next step until no quotation is undecided', async () => {
  await complete(priya, followUp, { result: 'ordered' });
  expect(await read('/customers', customer)).toMatchObject({ openInquiry: false, hasUnrecordedOrder: true });
  await decide(priya, second, 'accepted');
  expect(await withNoNextStep()).toEqual([customer.id]);
  await decide(priya, first, 'rejected');
  expect(await withNoNextStep()).toEqual([]);
});

test('C9: an order five days after the quotation ended is version 2, accepted today at the same total', async () => {
  api.pass(20 * DAY);
  await complete(priya, await priya.addFollowUp(customer), { result: 'ordered' });
  const request = order();
  for (let repeat = 0; repeat < 2; repeat++)
    expect(await closeInquiry(request)).toMatchObject({ closedByOutcome: true, hasUnrecordedOrder: false });
  expect(await statuses()).toEqual(['superseded', 'rejected', 'won', 'cancelled']);
  const { number, total, lines } = first;
  const renewed = { number, total, lines, version: 2, status: 'accepted', acceptedAt: api.fromNow(0), firstSentAt: first.sentAt };
  expect(await read('/quotations', { id: request.accept.renewedId })).toMatchObject(renewed);
});

test('C9: an order taken on the last valid day is not renewed for arriving later', async () => {
  const decidedAt = api.fromNow(15 * DAY);
  api.pass(20 * DAY);
  await closeInquiry({ ...order(), decidedAt });
  expect(await read('/quotations', first)).toMatchObject({ status: 'accepted', acceptedAt: decidedAt });
});

test('C9: Renew and accept takes only an expired quotation, and carries its pending follow-ups', async () => {
  const id = randomUUID();
  const renew = () => priya.item('POST', `/quotations/${first.id}/renew-and-accept`, { id });
  await expectRefused(renew(), 409, 'wrong_status');
  api.pass(20 * DAY);
  expect(await renew()).toMatchObject({ id, version: 2, status: 'accepted', total: first.total, parentId: first.id });
  expect(await read('/follow-ups', followUp)).toMatchObject({ status: 'pending', quotationId: id });
});

test('a reason is kept only with Not interested', async () => {
  const { item, next } = await complete(priya, followUp, { result: 'interested', lostReason: 'price', next: nextStep() });
  expect([item, (await complete(priya, next, { result: 'not_interested', lostReason: 'price' })).item]).toMatchObject([
    { lostReason: null },
    { lostReason: 'price' },
  ]);
});

test('the currency is fixed once a quotation has been shared', async () => {
  await expectInvalid(owner.call('PATCH', '/business', { currency: 'USD' }), 'currency');
  expect(await (await api.openShop()).owner.item('PATCH', '/business', { currency: 'USD' })).toMatchObject({ currency: 'USD' });
});
