import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { hire, uniqueEmail } from '../support/openShop';
import { expectRefused, idsOf, nextStep, withApi } from './harness';
import { requestFor, ROUTES, send, shopWithFactories } from './routeTable';

const api = withApi();
let shop, stranger, people, openApi;

beforeAll(async () => {
  shop = await shopWithFactories(api);
  stranger = await shopWithFactories(api);
  const leaver = await hire(shop.owner, 'Left', uniqueEmail('left'));
  await shop.owner.call('PATCH', `/users/${leaver.id}`, { active: false });
  people = [shop.owner, shop.priya, shop.rahul, stranger.owner, leaver, null];
  openApi = await (await fetch(`${api.server.url}/openapi.json`)).json();
});

const OK = 'ok';
const [FORBIDDEN, NOT_FOUND, LEFT, NO_TOKEN] = ['403 forbidden', '404 not_found', '403 deactivated', '401 unauthenticated'];
// An owner, the assignee, another salesperson, another business's owner, a deactivated user, no one.
const EXPECTED = {
  anyone: [OK, OK, OK, OK, OK, OK],
  staff: [OK, OK, OK, OK, LEFT, NO_TOKEN],
  owners: [OK, FORBIDDEN, FORBIDDEN, OK, LEFT, NO_TOKEN],
  team: [OK, OK, OK, NOT_FOUND, LEFT, NO_TOKEN],
  thisOwner: [OK, FORBIDDEN, FORBIDDEN, NOT_FOUND, LEFT, NO_TOKEN],
  holders: [OK, OK, NOT_FOUND, NOT_FOUND, LEFT, NO_TOKEN],
};

test('the table holds every route', () => {
  const served = Object.entries(openApi.paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(verb => `${verb.toUpperCase()} ${path}`)
  );
  expect(Object.keys(ROUTES).sort()).toEqual(served.sort());
});

test.each(Object.keys(ROUTES).filter(route => route !== 'POST /auth/password'))(
  '%s admits the right people and answers as documented',
  check
);

// Last, since it ends the caller's other sign-ins.
test('POST /auth/password admits the right people', () => check('POST /auth/password'));

async function check(route) {
  const { who, success = 200 } = ROUTES[route];
  const [method, pattern] = route.split(' ');
  const documented = openApi.paths[pattern][method.toLowerCase()].responses[200].content['application/json']?.schema;
  const outcomes = [];
  for (const person of people) {
    const response = await send(api.server.url, person?.accessToken, await requestFor(route, shop));
    const answer = response.headers.get('content-type').includes('json') ? await response.json() : null;
    outcomes.push(response.status === success ? OK : `${response.status} ${answer.code}`);
    if (response.ok && answer) expect(z.fromJSONSchema(documented).safeParse(answer).error).toBeUndefined();
  }
  expect(outcomes).toEqual(EXPECTED[who]);
}

test('no list, search or sync shows a colleague’s or another business’s records', async () => {
  const { owner, priya, rahul, tile } = shop;
  const customer = await priya.addCustomer({ name: 'Secret Sharma' });
  const records = [customer, await priya.addProject(customer), await priya.addFollowUp(customer), await priya.addQuotation(customer, tile)];
  const filters = `customerId=${customer.id}&entityId=${customer.id}&search=secret`;
  for (const list of ['/customers', '/projects', '/follow-ups', '/quotations', '/activities', '/sync']) {
    for (const query of ['', filters, 'updatedSince=2020-01-01T00:00:00Z', `assignedUserId=${priya.id}&userId=${priya.id}`]) {
      const path = `${list}?limit=1000&${query}`;
      expect(JSON.stringify(await owner.call('GET', path))).toContain(customer.id);
      for (const outsider of [rahul, stranger.owner]) {
        const answer = JSON.stringify(await outsider.call('GET', path));
        expect(idsOf(records).filter(id => answer.includes(id))).toEqual([]);
      }
    }
  }
});

test('an id inside a write is out of reach like any other', async () => {
  const { owner, priya, rahul, tile, make } = shop;
  const [own, project, draft] = [await rahul.addCustomer(), await make.project(), await make.draft()];
  const followUp = await rahul.addFollowUp(own);
  const attempts = [
    () => rahul.addFollowUp(own, { projectId: project.id }),
    () => rahul.addFollowUp(own, { quotationId: draft.id }),
    () => rahul.call('PATCH', `/follow-ups/${followUp.id}`, { quotationId: draft.id }),
    () => rahul.call('POST', '/follow-ups/log', { id: randomUUID(), customerId: own.id, channel: 'call', projectId: project.id }),
    () => rahul.addQuotation(own, tile, { projectId: project.id }),
    () => rahul.addQuotation(own, stranger.tile),
    () => rahul.addProject(own, { productIds: [stranger.tile.id] }),
    () => owner.addCustomer({ assignedUserId: stranger.priya.id }),
    () => owner.addFollowUp(own, { assignedUserId: stranger.owner.id }),
    () => owner.addProduct({ imageUrl: stranger.imageUrl }),
    () => owner.call('PATCH', '/business', { logoUrl: stranger.imageUrl }),
    () => owner.call('POST', `/users/${priya.id}/handover`, { handoverTo: stranger.owner.id }),
    () => owner.call('GET', `/dashboard?userId=${stranger.priya.id}`),
    () => rahul.call('GET', `/dashboard?userId=${priya.id}`),
    () => rahul.call('GET', `/reports?userId=${priya.id}`),
  ];
  for (const attempt of attempts) await expectRefused(attempt(), 404, 'not_found');
});

test('a create cannot take over a record by its id', async () => {
  const { priya, rahul, make } = shop;
  const [customer, followUp] = [await make.customer(), await make.followUp()];
  await expectRefused(rahul.addCustomer({ id: customer.id }), 409, 'duplicate_id');
  await expectRefused(stranger.owner.addCustomer({ id: customer.id }), 409, 'duplicate_id');
  const own = await rahul.addFollowUp(await rahul.addCustomer());
  await expectRefused(rahul.call('POST', `/follow-ups/${own.id}/complete`, { next: nextStep({ id: followUp.id }) }), 409, 'duplicate_id');
  expect(await priya.item('GET', `/customers/${customer.id}`)).toEqual(customer);
  expect(await priya.item('GET', `/follow-ups/${followUp.id}`)).toEqual(followUp);
});

test('only an owner assigns', async () => {
  const { owner, priya, rahul, make } = shop;
  const customer = await make.customer();
  await expectRefused(priya.addCustomer({ assignedUserId: rahul.id }), 403, 'forbidden');
  await expectRefused(priya.call('PATCH', `/customers/${customer.id}`, { assignedUserId: rahul.id }), 403, 'forbidden');
  await expectRefused(priya.addFollowUp(customer, { assignedUserId: owner.id }), 403, 'forbidden');
  expect(await priya.addFollowUp(customer, { assignedUserId: priya.id })).toMatchObject({ assignedUserId: priya.id });
});
