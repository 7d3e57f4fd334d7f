import fc from 'fast-check';
import { RECORD_KINDS, RECORD_PATHS } from '../../domain/records';
import { renewEpoch } from '../../server/repositories/serverState';
import { ApiRefusal } from '../support/ApiUser';
import { complete, DAY, decide, HOUR, idsOf, nextStep, withApi } from './harness';

const api = withApi();

/** The least that a device can do with /sync: keep what arrives, drop what is removed. */
function mirrorOf(person, limit = 1000) {
  const records = new Map();
  let updatedSince;
  async function pull() {
    let page;
    do {
      const query = new URLSearchParams({ limit, ...(updatedSince && { updatedSince }), ...(page && { cursor: page.nextCursor }) });
      page = await person.call('GET', `/sync?${query}`);
      for (const record of RECORD_KINDS.flatMap(kind => page[kind])) records.set(record.id, record);
      for (const { id } of page.removed) records.delete(id);
    } while (page.nextCursor);
    updatedSince = page.syncedAt;
    return page;
  }
  return { person, records, pull };
}

async function everythingOf(person) {
  const lists = await Promise.all(RECORD_KINDS.map(kind => person.list(RECORD_PATHS[kind])));
  return new Map(lists.flat().map(record => [record.id, record]));
}

test('a first sync brings the working set, counted, and the same in pages of any size', async () => {
  const { owner, priya, business } = await api.openShop();
  const [customer, tile] = [await priya.addCustomer(), await owner.addProduct()];
  const accepted = async () => decide(priya, await priya.share(await priya.addQuotation(customer, tile)), 'accepted');
  const done = async hoursAgo =>
    (await complete(priya, await priya.addFollowUp(customer), { completedAt: api.fromNow(-hoursAgo * HOUR) })).item;
  const [linked] = [await accepted(), await accepted()];
  api.pass(33 * DAY);
  await Promise.all([done(49), owner.addCustomer()]);
  const [lately, draft, recent] = [await accepted(), await priya.addQuotation(customer, tile), await done(47)];
  const pending = await priya.addFollowUp(customer, { quotationId: linked.id });
  const expected = idsOf([tile, customer, linked, lately, draft, recent, pending]).sort();
  for (const limit of [1, 2, 1000]) {
    const mirror = mirrorOf(priya, limit);
    await mirror.pull();
    expect([...mirror.records.keys()].sort()).toEqual(expected);
  }
  const { total, account } = await priya.call('GET', '/sync?limit=1');
  expect([total, account.me.id, account.business.id, account.staff.length]).toEqual([7, priya.id, business.id, 3]);
});

test('a quotation expired over 90 days ago reaches a device only with a pending follow-up that links to it', async () => {
  const { owner, priya } = await api.openShop();
  const [customer, tile] = [await priya.addCustomer(), await owner.addProduct()];
  const sentUntil = async validUntil => priya.share(await priya.addQuotation(customer, tile, { validUntil }));
  const [old, linked, recent] = [await sentUntil('2027-03-10'), await sentUntil('2027-03-10'), await sentUntil('2027-03-11')];
  await priya.addFollowUp(customer, { quotationId: linked.id });
  api.pass(91 * DAY);
  const { quotations, syncedAt } = await priya.call('GET', '/sync');
  expect(quotations).toMatchObject([recent, linked].map(({ id }) => ({ id, status: 'expired' })));

  await priya.addFollowUp(customer, { quotationId: old.id });
  expect(idsOf((await priya.call('GET', `/sync?updatedSince=${syncedAt}`)).quotations)).toEqual([old.id]);
});

test('pages of long quotations end early, and together hold every one', async () => {
  const { owner } = await api.openShop();
  const [customer, tile] = [await owner.addCustomer(), await owner.addProduct()];
  const { syncedAt } = await owner.call('GET', '/sync');
  const lines = Array(500).fill({ productId: tile.id, boxes: 1 });
  const ids = idsOf(await Promise.all(Array.from({ length: 10 }, () => owner.addQuotation(customer, tile, { lines })))).sort();
  for (const path of ['/sync?', `/sync?updatedSince=${syncedAt}`, '/quotations?']) {
    const first = await owner.call('GET', path);
    const second = await owner.call('GET', `${path}&cursor=${first.nextCursor}`);
    expect(JSON.stringify(first).length).toBeLessThan(1_300_000);
    expect(idsOf([first, second].flatMap(page => page.quotations ?? page.items)).sort()).toEqual(ids);
  }
  expect((await owner.call('GET', `/sync?updatedSince=${syncedAt}`)).total).toBe(11);
});

test('a list longer than one batch has each record once, in order', async () => {
  const { owner } = await api.openShop();
  const names = Array.from({ length: 203 }, (_, index) => `Customer ${1_000 + index}`);
  await Promise.all(names.map(name => owner.addCustomer({ name })));
  for (const limit of ['100', '101', '202', '203']) {
    expect((await owner.list('/customers', { limit })).map(({ name }) => name)).toEqual(names);
  }
});

test('a device that is ahead of the server gets another epoch, and the usual one when it syncs afresh', async () => {
  const { priya } = await api.openShop();
  const { epoch } = await priya.call('GET', '/sync');
  expect((await priya.call('GET', `/sync?updatedSince=${api.fromNow(HOUR)}`)).epoch).not.toBe(epoch);
  expect((await priya.call('GET', '/sync')).epoch).toBe(epoch);
});

test('a sync with no changes is tiny, and the account comes only when it changed', async () => {
  const { owner, priya, rahul } = await api.openShop();
  const mirror = mirrorOf(priya);
  await priya.addCustomer();
  await mirror.pull();
  await rahul.addCustomer();
  expect(JSON.stringify(await mirror.pull()).length).toBeLessThan(250);
  await owner.call('PATCH', '/business', { opensAt: '09:30' });
  expect((await mirror.pull()).account.business.opensAt).toBe('09:30');
  await rahul.call('PATCH', '/me', { name: 'Rahul V' });
  expect((await mirror.pull()).account.staff).toContainEqual({ id: rahul.id, name: 'Rahul V', role: 'sales', active: true });
});

test('a list’s updatedSince gives later changes, what left, and a new assignee’s older records', async () => {
  const { owner, priya, rahul } = await api.openShop();
  const customer = await priya.addCustomer();
  const { item: old } = await complete(priya, await priya.addFollowUp(customer));
  const { syncedAt } = await priya.call('GET', '/follow-ups');
  const since = (person, path) => person.call('GET', `${path}?updatedSince=${syncedAt}`);
  expect(await since(priya, '/follow-ups')).toEqual({ items: [], removedIds: [], nextCursor: null, syncedAt });
  await owner.call('PATCH', `/customers/${customer.id}`, { assignedUserId: rahul.id });
  expect(await since(rahul, '/follow-ups')).toMatchObject({ items: [old], removedIds: [] });
  expect(await since(priya, '/follow-ups')).toMatchObject({ items: [], removedIds: [old.id] });
  expect((await since(owner, '/customers')).removedIds).toEqual([]);
  await rahul.call('DELETE', `/customers/${customer.id}`);
  expect((await since(owner, '/customers')).removedIds).toEqual([customer.id]);
});

test('a server clock that goes backwards hides no change', async () => {
  const { priya } = await api.openShop();
  const mirror = mirrorOf(priya);
  await mirror.pull();
  api.pass(-DAY);
  const customer = await priya.addCustomer();
  expect(idsOf((await mirror.pull()).customers)).toEqual([customer.id]);
});

test('after a restore the epoch differs, even for a device that is ahead of the server', async () => {
  const { priya } = await api.openShop();
  const { epoch } = await priya.call('GET', '/sync');
  await api.server.backend.store.write(renewEpoch);
  expect((await priya.call('GET', `/sync?updatedSince=${api.fromNow(DAY)}`)).epoch).not.toBe(epoch);
});

test.each([1, 2, 3])('devices that sync in small pages during concurrent writes end equal to the server (seed %d)', async seed => {
  const { owner, priya, rahul } = await api.openShop();
  const mirrors = [owner, priya, rahul].map(person => mirrorOf(person, 3));
  await Promise.all(mirrors.map(mirror => mirror.pull()));
  const made = {
    customers: [await priya.addCustomer()],
    projects: [],
    followUps: [],
    quotations: [],
    products: [await owner.addProduct()],
  };
  const add = async (kind, request) => made[kind].push(await request);
  const any = (kind, n) => made[kind].at(-1 - (n % Math.min(6, made[kind].length))) ?? made.customers[0];
  const path = (kind, n) => `${RECORD_PATHS[kind]}/${any(kind, n).id}`;
  const actions = [
    n => add('customers', [priya, rahul][n % 2].addCustomer()),
    n => add('projects', owner.addProject(any('customers', n))),
    n => add('followUps', owner.addFollowUp(any('customers', n))),
    n => add('quotations', owner.addQuotation(any('customers', n), any('products', n))),
    () => add('products', owner.addProduct()),
    n => owner.call('PATCH', path('customers', n), { assignedUserId: priya.id }),
    n => owner.call('PATCH', path('customers', n), { assignedUserId: rahul.id }),
    n => owner.call('DELETE', path(RECORD_KINDS[n % 5], n >> 3)),
    n => owner.call('DELETE', path('projects', n)),
    n => complete(owner, any('followUps', n), { result: 'no_answer', next: nextStep() }),
    n => owner.call('POST', `${path('followUps', n)}/reopen`),
    n => owner.share(any('quotations', n)),
    n => add('quotations', owner.item('POST', `${path('quotations', n)}/revise`)),
  ];
  const script = fc.sample(fc.noBias(fc.tuple(fc.constantFrom(...actions), fc.nat(999))), { seed, numRuns: 200 });
  async function write() {
    for (let turn = script.pop(); turn; turn = script.pop()) {
      await turn[0](turn[1]).catch(error => expect(error instanceof ApiRefusal && error.status).toBeLessThan(500));
    }
  }
  async function keepPulling(mirror) {
    while (script.length) await mirror.pull();
  }
  // The last device does not sync meanwhile, so customers leave it and come back unseen.
  await Promise.all([write(), write(), write(), write(), ...mirrors.slice(0, 2).map(keepPulling)]);
  for (const mirror of mirrors) {
    await mirror.pull();
    expect(mirror.records).toEqual(await everythingOf(mirror.person));
  }
});
