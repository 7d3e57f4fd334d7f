import { randomUUID } from 'node:crypto';
import { runHousekeeping } from '../../server/services/housekeeping';
import { DAY, expectRefused, nextStep, withApi } from './harness';
import { requestFor, ROUTES, send, shopWithFactories } from './routeTable';

const api = withApi();
let shop;

beforeAll(async () => {
  shop = await shopWithFactories(api);
});

const keyed = (key = randomUUID()) => ({ 'idempotency-key': key });
const writes = Object.keys(ROUTES).filter(route => !route.startsWith('GET') && ROUTES[route].who !== 'anyone' && !ROUTES[route].success);

const FORGOTTEN_AT_ONCE = ['DELETE /customers/{id}', 'DELETE /projects/{id}'];

test.each(writes)('%s gives a repeat the same answer and changes nothing', async route => {
  const request = { ...(await requestFor(route, shop)), headers: keyed() };
  const answer = async () => {
    const response = await send(api.server.url, shop.owner.accessToken, request);
    return [response.status, await response.text()];
  };
  const state = async () => [(await shop.owner.call('GET', '/activities?limit=1')).items, await shop.owner.item('GET', '/me')];
  const first = await answer();
  const before = await state();
  expect([first[0], await answer()]).toEqual([
    200,
    FORGOTTEN_AT_ONCE.includes(route) ? [404, expect.stringContaining('not_found')] : first,
  ]);
  expect(await state()).toEqual(before);
});

test('repeats get the first answer for 30 days, then the record as it stands, and never change anything', async () => {
  const { priya, make } = shop;
  const followUp = await make.followUp();
  const [body, headers] = [{ outcome: 'Spoke', next: nextStep() }, keyed()];
  const completion = () => priya.call('POST', `/follow-ups/${followUp.id}/complete`, body, headers);
  const [first, ...rest] = await Promise.all(Array.from({ length: 8 }, completion));
  expect([first.conflict, ...rest]).toEqual([false, ...Array(7).fill(first)]);
  const reopened = await priya.item('POST', `/follow-ups/${followUp.id}/reopen`);
  api.pass(29 * DAY);
  await api.server.restart();
  await runHousekeeping(api.server.backend);
  expect(await completion()).toEqual(first);

  api.pass(2 * DAY);
  await runHousekeeping(api.server.backend);
  expect(await completion()).toEqual({ item: reopened, conflict: false, next: null, earlierSuccessor: null });
  expect(reopened.status).toBe('pending');
  await expectRefused(priya.call('POST', `/follow-ups/${followUp.id}/cancel`, {}, headers), 409, 'key_reused');
  await shop.owner.call('PATCH', `/customers/${followUp.customerId}`, { assignedUserId: shop.rahul.id });
  await expectRefused(completion(), 404, 'not_found');
});

test('a late repeat of a write that made no record is refused, and not carried out again', async () => {
  const { owner } = await api.openShop();
  const headers = keyed();
  await owner.call('PATCH', '/business', { terms: 'Net 30' }, headers);
  await owner.call('PATCH', '/business', { terms: 'Net 60' });
  api.pass(31 * DAY);
  await runHousekeeping(api.server.backend);
  await expectRefused(owner.call('PATCH', '/business', { terms: 'Net 30' }, headers), 404, 'not_found');
  expect((await owner.item('GET', '/business')).terms).toBe('Net 60');
});

test('a key belongs to one user and one request, and a refused write does not spend it', async () => {
  const { priya, rahul } = shop;
  const headers = keyed();
  const add = (person, phone) => person.call('POST', '/customers', { id: randomUUID(), name: 'Dev', phone }, headers);
  await expectRefused(add(priya, '12'), 400, 'invalid');
  await add(priya, '9845011111');
  expect((await add(rahul, '9845022222')).item.assignedUserId).toBe(rahul.id);
  await expectRefused(add(priya, '9845033333'), 409, 'key_reused');
});

test('scope is checked again on a repeat', async () => {
  const { owner, priya, rahul, make } = shop;
  const { id, customerId } = await make.followUp();
  const edits = [`/follow-ups/${id}`, `/customers/${customerId}`].map(path => () => priya.call('PATCH', path, { notes: 'x' }, keyed(path)));
  for (const edit of edits) await edit();
  await owner.call('PATCH', `/customers/${customerId}`, { assignedUserId: rahul.id });
  for (const edit of edits) await expectRefused(edit(), 404, 'not_found');
});
