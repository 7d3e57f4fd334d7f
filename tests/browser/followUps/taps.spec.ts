import { expect, test } from '../support/fixtures';
import {
  at,
  button,
  chip,
  expectCounts,
  expectOnServer,
  leaveAndComeBack,
  listTab,
  openCustomer,
  sheet,
  startMorning,
  tapsFor,
  withFollowUp,
} from './morning';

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
  // Chromium's own "open this application?" prompt would swallow the taps.
  await page.evaluate(() => window.navigation.addEventListener('navigate', event => event.preventDefault()));
  await button(page, 'Call, Anita Rao').tap();
  await leaveAndComeBack(page);
  const taps = await tapsFor(page, async () => {
    await chip(page, 'Will visit').tap();
    await button(sheet(page), 'Save').tap();
  });
  expect(taps).toBe(2);
  await expectOnServer(shop.priya, PENDING, [{ dueAt: at(2).toISOString(), channel: 'visit' }]);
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
