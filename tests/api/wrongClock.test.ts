import { randomUUID } from 'node:crypto';
import { runHousekeeping } from '../../server/services/housekeeping';
import { acceptLink, uniqueEmail } from '../support/openShop';
import { complete, DAY, decide, expectInvalid, expectRefused, idsOf, START, tokenOf, withApi } from './harness';

const api = withApi();
const invite = owner => owner.call('POST', '/invites', { id: randomUUID(), email: uniqueEmail('new'), role: 'sales' });
const inspect = ({ link }) => api.post('/auth/inspect-link', { token: tokenOf(link) });

async function whileClockIsFast(work) {
  api.pass(40 * DAY);
  return work().finally(() => api.pass(-40 * DAY));
}

test('after one save with the clock 40 days fast, later work is dated today, and still syncs', async () => {
  const { owner, priya } = await api.openShop();
  await whileClockIsFast(() => priya.addCustomer());
  const { syncedAt } = await owner.call('GET', '/sync');

  const customer = await priya.addCustomer();
  const quotation = await decide(priya, await priya.share(await priya.addQuotation(customer, await owner.addProduct())), 'accepted');
  const { item: done } = await complete(priya, await priya.addFollowUp(customer));
  const invited = await invite(owner);
  const hired = await (await acceptLink(api.server.url, invited.link, 'Dev')).item('GET', '/me');
  const [me, business] = [await priya.item('PATCH', '/me', { name: 'P' }), await owner.item('PATCH', '/business', { terms: 'Net 30' })];
  const [logged] = await owner.list('/activities');
  const dates = [customer.createdAt, quotation.sentAt, quotation.acceptedAt, done.completedAt, invited.item.createdAt, hired.createdAt];
  for (const date of [...dates, me.updatedAt, business.updatedAt, logged.at]) expect(date.slice(0, 16)).toBe(START.slice(0, 16));
  expect(quotation.validUntil).toBe('2027-03-25');

  expect(idsOf(await owner.list('/customers', { updatedSince: syncedAt }))).toEqual([customer.id]);
  expect(idsOf(await owner.list('/users', { updatedSince: syncedAt })).sort()).toEqual(idsOf([hired, me]).sort());
});

test('a link lasts 7 days, whether it was made after the clock was fast or while it was', async () => {
  const { owner, priya } = await api.openShop();
  const links = [
    await whileClockIsFast(() => invite(owner)),
    await invite(owner),
    await owner.call('POST', `/users/${priya.id}/reset-link`),
  ];
  await runHousekeeping(api.server.backend);
  api.pass(7 * DAY - 1);
  await Promise.all(links.map(inspect));
  api.pass(1);
  for (const link of links) await expectInvalid(inspect(link), 'token');
});

test('wrong passwords typed while the clock was fast do not lock an account for weeks', async () => {
  const { priya } = await api.openShop();
  await whileClockIsFast(async () => {
    await Promise.allSettled(Array.from({ length: 10 }, () => api.post('/auth/login', { email: priya.email, password: 'wrong' })));
    await expectRefused(priya.signInAgain(), 429, 'rate_limited');
  });
  await priya.signInAgain();
});
