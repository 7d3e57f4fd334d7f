import { expect, test } from '../support/fixtures';
import {
  at,
  button,
  catchLinks,
  chip,
  dayCell,
  expectRecord,
  withSentQuotation,
  expectCounts,
  expectOnServer,
  inShop,
  isoDay,
  leaveAndComeBack,
  listTab,
  openCustomer,
  sheet,
  startMorning,
  tapsFor,
  withFollowUp,
} from './followUpScreens';

const PENDING = { status: 'pending' };

test('scheduling from a customer takes 2 taps', async ({ page, shop }) => {
  await shop.priya.addCustomer();
  await startMorning(page, shop.priya);
  await openCustomer(page, 'Anita Rao');
  const taps = await tapsFor(page, async () => {
    await button(page, 'Schedule').tap();
    await button(sheet(page), 'Save').tap();
  });
  expect(taps).toBe(2);
  await expectOnServer(shop.priya, PENDING, [{ dueAt: at(1).toISOString(), channel: 'call', assignedUserId: shop.priya.id }]);
});

test('C3: completing with an outcome and scheduling the next takes 3 taps and one write', async ({ page, shop }) => {
  const { followUp } = await withFollowUp(shop.priya, 'Anita Rao', at(0, '10:30'), { purpose: 'Confirm shade' });
  await startMorning(page, shop.priya);
  const writes = [];
  page.on('request', request => request.method() !== 'GET' && writes.push(new URL(request.url()).pathname));
  const taps = await tapsFor(page, async () => {
    await button(page, 'Done, Anita Rao').tap();
    await chip(page, 'Interested').tap();
    await button(sheet(page), 'Save').tap();
  });
  expect(taps).toBe(3);
  await expectCounts(page, 0, 0, 1);
  await expectOnServer(shop.priya, {}, [
    { status: 'done', result: 'interested', completedAt: expect.stringContaining(at(0, '11:00').toISOString().slice(0, 15)) },
    { status: 'pending', dueAt: at(2).toISOString(), previousId: followUp.id, purpose: 'Confirm shade' },
  ]);
  expect(writes).toEqual([`/follow-ups/${followUp.id}/complete`]);
});

test('C6: on coming back from a call it takes 2 taps', async ({ page, shop }) => {
  await withFollowUp(shop.priya, 'Anita Rao', at(0, '10:30'));
  await startMorning(page, shop.priya);
  await catchLinks(page);
  await button(page, 'Call, Anita Rao').tap();
  await leaveAndComeBack(page);
  const taps = await tapsFor(page, async () => {
    await chip(page, 'Will visit').tap();
    await button(sheet(page), 'Save').tap();
  });
  expect(taps).toBe(2);
  await expectOnServer(shop.priya, PENDING, [{ dueAt: at(2).toISOString(), channel: 'visit' }]);
});

test('S2: completing with a named day as the next takes 4 taps', async ({ page, shop }) => {
  await withFollowUp(shop.priya, 'Anita Rao', at(0, '10:30'));
  await startMorning(page, shop.priya);
  const taps = await tapsFor(page, async () => {
    await button(page, 'Done, Anita Rao').tap();
    await chip(page, 'Will visit').tap();
    await expect(dayCell(page, 6)).toBeInViewport({ ratio: 1 });
    await dayCell(page, 6).tap();
    await button(sheet(page), 'Save').tap();
  });
  expect(taps).toBe(4);
  await expectOnServer(shop.priya, PENDING, [{ dueAt: at(6).toISOString(), channel: 'visit' }]);
});

test('S2: completing with “call me at 6 today” takes 5 taps', async ({ page, shop }) => {
  await withFollowUp(shop.priya, 'Anita Rao', at(0, '10:30'));
  await startMorning(page, shop.priya);
  const taps = await tapsFor(page, async () => {
    await button(page, 'Done, Anita Rao').tap();
    await chip(page, 'Interested').tap();
    await dayCell(page, 0).tap();
    await chip(page, '18:00').tap();
    await button(sheet(page), 'Save').tap();
  });
  expect(taps).toBe(5);
  await expectOnServer(shop.priya, PENDING, [{ dueAt: at(0, '18:00').toISOString(), channel: 'call' }]);
});

test('C8: recording an order takes 4 taps, with the quotation accepted and the rest closed', async ({ page, shop }) => {
  const { customer, links } = await withSentQuotation(shop);
  const other = await shop.priya.addQuotation(customer, await shop.owner.addProduct(), { projectId: links.projectId });
  await shop.priya.share(other);
  await shop.priya.addFollowUp(customer, { dueAt: at(0, '10:30'), ...links });
  await shop.priya.addFollowUp(customer, { dueAt: at(3), channel: 'visit', projectId: links.projectId });
  await startMorning(page, shop.priya);
  const taps = await tapsFor(page, async () => {
    await button(page, 'Done, Anita Rao').tap();
    await chip(page, 'Ordered').tap();
    await button(sheet(page), 'Save').tap();
    await button(sheet(page), 'Mark accepted').tap();
  });
  expect(taps).toBe(4);
  await expectOnServer(shop.priya, {}, [{ status: 'done', result: 'ordered' }, { status: 'cancelled' }]);
  await expectRecord(shop.priya, `/quotations/${links.quotationId}`, { status: 'accepted' });
  await expectRecord(shop.priya, `/quotations/${other.id}`, { status: 'rejected' });
  await expectRecord(shop.priya, `/projects/${links.projectId}`, { status: 'won' });
});

test('S8: a customer who rings before their call is logged in 3 taps, leaving one follow-up, still on the quotation', async ({
  page,
  shop,
}) => {
  const { customer, links } = await withSentQuotation(shop);
  const planned = await shop.priya.addFollowUp(customer, { dueAt: at(3), ...links });
  await startMorning(page, shop.priya);
  await openCustomer(page, 'Anita Rao');
  const taps = await tapsFor(page, async () => {
    await button(page, 'Log a contact').tap();
    await chip(page, 'Interested').tap();
    await button(sheet(page), 'Save').tap();
  });
  expect(taps).toBe(3);
  await expectOnServer(shop.priya, {}, [
    { status: 'pending', dueAt: at(2).toISOString(), ...links },
    { id: planned.id, status: 'done', result: 'interested' },
  ]);
});

test('L10: a Message row opens a ready-written message in 1 tap', async ({ page, shop }) => {
  const { customer, links } = await withSentQuotation(shop, { validUntil: isoDay(3) });
  await shop.priya.addFollowUp(customer, { dueAt: at(0, '10:30'), channel: 'message', ...links });
  await startMorning(page, shop.priya);
  const lastLink = await catchLinks(page);
  expect(await tapsFor(page, () => button(page, 'Message, Anita Rao').tap())).toBe(1);
  const offer = `your quotation Q-0001 from Kaveri Tiles comes to ₹16,992.00 and is valid until ${inShop(3, 'd MMM y')}`;
  await expect.poll(lastLink).toBe(`sms:${customer.phoneE164}?&body=Hello Anita Rao, ${offer}. Shall we go ahead? Priya Nair`);
});

test('moving to tomorrow takes 2 taps', async ({ page, shop }) => {
  await withFollowUp(shop.priya, 'Anita Rao', at(0, '10:30'));
  await startMorning(page, shop.priya);
  const taps = await tapsFor(page, async () => {
    await button(page, 'Move, Anita Rao').tap();
    await button(sheet(page), /^Tomorrow/).tap();
  });
  expect(taps).toBe(2);
  await expectOnServer(shop.priya, PENDING, [{ dueAt: at(1).toISOString() }]);
});

test('L6: moving everything overdue to today takes 3 taps, and one Undo takes it back', async ({ page, shop }) => {
  const before = [at(-5), at(-2), at(-1), at(0, '11:45')];
  for (const [index, dueAt] of before.entries()) await withFollowUp(shop.priya, `Customer ${index}`, dueAt);
  await startMorning(page, shop.priya);
  const taps = await tapsFor(page, async () => {
    await listTab(page, 'Overdue').tap();
    await button(page, 'Move all').tap();
    await button(sheet(page), /^Rest of today.*11:30 to 12:15/).tap();
  });
  expect(taps).toBe(3);
  await expectCounts(page, 4, 0, 0);
  await expectOnServer(
    shop.priya,
    PENDING,
    ['11:30', '11:45', '12:00', '12:15'].map(time => ({ dueAt: at(0, time).toISOString() }))
  );
  await button(page, 'Undo').tap();
  await expectCounts(page, 1, 3, 0);
  await expectOnServer(
    shop.priya,
    PENDING,
    before.map(dueAt => ({ dueAt: dueAt.toISOString() }))
  );
});
