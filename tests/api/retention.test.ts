import { randomUUID } from 'node:crypto';
import { runHousekeeping } from '../../server/services/housekeeping';
import { everythingStored } from '../support/everythingStored';
import { DAY, expectInvalid, expectRefused, fetchAs, HOUR, nextStep, picture, withApi } from './harness';

const api = withApi();
const keyed = (person, method, path, body, key = randomUUID()) => person.call(method, path, body, { 'idempotency-key': key });
const stillStored = async texts => {
  const stored = await everythingStored(api.server.backend.store.sql);
  return texts.filter(text => stored.includes(text));
};

async function passDays(days) {
  api.pass(days * DAY);
  await runHousekeeping(api.server.backend);
}

test('a deleted customer leaves no phone, address or note, and a late repeat does not bring them back', async () => {
  const { owner, priya, rahul } = await api.openShop();
  const [customerId, followUpId, key] = [randomUUID(), randomUUID(), randomUUID()];
  const typed = { id: customerId, name: 'Anita Rao', phone: '9845077777', address: 'Lalbagh Road', notes: 'Prefers mornings' };
  await keyed(priya, 'POST', '/customers', typed, key);
  await keyed(priya, 'PATCH', `/customers/${customerId}`, { notes: 'Has a dog', updatedAt: api.fromNow(-HOUR) });
  await keyed(priya, 'POST', '/projects', { id: randomUUID(), customerId, name: 'Villa', siteAddress: 'Plot Nineteen' });
  await keyed(priya, 'POST', '/follow-ups', nextStep({ id: followUpId, customerId, purpose: 'Ring her brother' }));
  await keyed(priya, 'POST', `/follow-ups/${followUpId}/complete`, { outcome: 'Loan is pending', next: nextStep() });
  await keyed(rahul, 'POST', '/activities/owner-note', { id: randomUUID(), phone: typed.phone, text: 'Came in again, 9845077777' });
  const texts = ['9845077777', 'Lalbagh', 'Prefers mornings', 'Has a dog', 'Plot Nineteen', 'her brother', 'Loan is', 'Came in again'];
  expect(await stillStored(texts)).toEqual(texts);

  await keyed(priya, 'DELETE', `/customers/${customerId}`);
  expect(await stillStored(texts)).toEqual([]);
  await expectRefused(keyed(priya, 'POST', '/customers', typed, key), 404, 'not_found');
  expect(await owner.list('/customers')).toEqual([]);
  expect((await owner.list('/activities'))[0]).toMatchObject({ userId: priya.id, detail: { event: 'deleted', label: 'Anita Rao' } });
});

test('a deleted project leaves no address, and its customer’s notes and answers stay', async () => {
  const { priya } = await api.openShop();
  const [customer, id, key] = [await priya.addCustomer(), randomUUID(), randomUUID()];
  const contact = { id: randomUUID(), customerId: customer.id, channel: 'call', outcome: 'Likes grey' };
  const logged = await keyed(priya, 'POST', '/follow-ups/log', { ...contact, next: nextStep() }, key);
  await keyed(priya, 'POST', '/projects', { id, customerId: customer.id, name: 'Villa', siteAddress: 'Old Mill Lane' });
  await keyed(priya, 'PATCH', `/projects/${id}`, { siteAddress: 'New Mill Lane', updatedAt: api.fromNow(-HOUR) });
  await keyed(priya, 'DELETE', `/projects/${id}`);
  expect(await stillStored(['Mill Lane'])).toEqual([]);
  expect(await keyed(priya, 'POST', '/follow-ups/log', contact, key)).toEqual(logged);
  expect(JSON.stringify((await priya.call('GET', `/customers/${customer.id}/timeline`)).items)).toContain('Likes grey');
});

describe('a photo', () => {
  let owner;
  beforeEach(async () => ({ owner } = await api.openShop()));
  const upload = async () => owner.uploadImage(await picture().png().toBuffer());
  async function kept(...urls) {
    await owner.call('GET', '/me');
    return Promise.all(urls.map(async url => (await fetchAs(owner, url)).ok));
  }

  test('goes with the last product, logo or draft that shows it', async () => {
    const [first, second, logo] = [await upload(), await upload(), await upload()];
    const [tile, twin] = [await owner.addProduct({ imageUrl: first }), await owner.addProduct({ imageUrl: first })];
    const draft = await owner.addQuotation(await owner.addCustomer(), tile);
    await owner.call('PATCH', '/business', { logoUrl: logo });
    await owner.call('PATCH', `/products/${tile.id}`, { imageUrl: second });
    await owner.call('DELETE', `/products/${twin.id}`);
    expect(await kept(first, second, logo)).toEqual([true, true, true]);
    await owner.call('DELETE', `/quotations/${draft.id}`);
    expect(await kept(first, second, logo)).toEqual([false, true, true]);
    await owner.call('DELETE', `/products/${tile.id}`);
    await owner.call('PATCH', '/business', { logoUrl: null });
    expect(await kept(second, logo)).toEqual([false, false]);
  });

  test('stays for a shared quotation, and for 30 days if nothing has used it yet', async () => {
    const [photo, logo, unused] = [await upload(), await upload(), await upload()];
    const tile = await owner.addProduct({ imageUrl: photo });
    await owner.call('PATCH', '/business', { logoUrl: logo });
    await owner.share(await owner.addQuotation(await owner.addCustomer(), tile));
    await owner.call('PATCH', `/products/${tile.id}`, { imageUrl: null });
    await owner.call('PATCH', '/business', { logoUrl: null });
    await passDays(29);
    expect(await kept(photo, logo, unused)).toEqual([true, true, true]);
    await passDays(2);
    expect(await kept(photo, logo, unused)).toEqual([true, true, false]);
  });
});

test('removals are kept for 90 days, and only a device that has missed one must sync afresh', async () => {
  const { owner } = await api.openShop();
  const [customer, tile] = [await owner.addCustomer(), await owner.addProduct({ name: 'Discontinued', finish: 'Lappato' })];
  const away = await owner.call('GET', '/sync');
  await owner.call('DELETE', `/customers/${customer.id}`);
  await owner.call('DELETE', `/products/${tile.id}`);
  const informed = await owner.call('GET', '/sync');
  const catchUp = ({ syncedAt }, path = '/sync') => owner.call('GET', `${path}?updatedSince=${syncedAt}`);
  await passDays(89);
  expect(await catchUp(away)).toMatchObject({ epoch: away.epoch, removed: [{ id: tile.id }, { id: customer.id }] });
  await passDays(2);
  await owner.addCustomer();
  expect((await catchUp(away)).epoch).not.toBe(away.epoch);
  expect((await catchUp(away, '/customers')).isStale).toBe(true);
  expect([(await catchUp(informed)).epoch, (await catchUp(informed, '/customers')).isStale]).toEqual([away.epoch, undefined]);
  expect(await stillStored(['Lappato'])).toEqual([]);
});

test('a device that saw writes which the database has lost syncs afresh, even after new ones', async () => {
  const { priya, business } = await api.openShop();
  const behind = await priya.call('GET', '/sync');
  api.pass(HOUR);
  await priya.addCustomer();
  const ahead = await priya.call('GET', '/sync');
  const clock = Date.parse(behind.syncedAt);
  await api.server.backend.store.write(sql => sql.updateTable('businesses').set({ clock }).where('id', '=', business.id).execute());
  api.pass(HOUR);
  await api.server.restart();
  await priya.addCustomer();
  const epochSince = async ({ syncedAt }) => (await priya.call('GET', `/sync?updatedSince=${syncedAt}`)).epoch;
  expect(await epochSince(ahead)).not.toBe(behind.epoch);
  expect(await epochSince(behind)).toBe(behind.epoch);
});

test('a mistyped next number can be lowered to an unused one, and used ones are then stepped over', async () => {
  const { owner } = await api.openShop();
  const [customer, tile] = [await owner.addCustomer(), await owner.addProduct()];
  const setNext = nextQuoteNo => owner.call('PATCH', '/business', { nextQuoteNo });
  const numbers = [];
  for (const next of [1, 999_999_999, 4, 3, null]) {
    if (next) await setNext(next);
    const draft = await owner.addQuotation(customer, tile);
    await owner.call('DELETE', `/quotations/${draft.id}`);
    numbers.push(draft.number);
  }
  expect(numbers).toEqual(['Q-0001', 'Q-999999999', 'Q-0004', 'Q-0003', 'Q-0005']);
  await expectInvalid(setNext(4), 'nextQuoteNo', /from 3 to 5/);
  await expectInvalid(setNext(1), 'nextQuoteNo', /below 2/);
});
