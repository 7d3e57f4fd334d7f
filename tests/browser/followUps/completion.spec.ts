import { expectAccessible } from '../support/accessibility';
import { goOffline, goOnline, openTab } from '../support/device';
import { expect, test } from '../support/fixtures';
import {
  at,
  button,
  chip,
  day,
  expectCounts,
  expectOnServer,
  isoDay,
  listTab,
  openCustomer,
  question,
  row,
  sheet,
  startMorning,
  withFollowUp,
  withSentQuotation,
} from './morning';

const scheduleNext = page => page.getByRole('switch', { name: 'Schedule next' });

async function complete(page, name, outcome, note = '') {
  await button(page, `Done, ${name}`).click();
  await chip(page, outcome).click();
  await page.getByLabel('Note').fill(note);
  await button(sheet(page), 'Save').click();
}

test('C1: chip and note are optional, and the next one starts on for tomorrow', async ({ page, shop }) => {
  await withFollowUp(shop.priya, 'Anita Rao', at(0, '10:30'));
  await startMorning(page, shop.priya);
  await button(page, 'Done, Anita Rao').click();
  await expect(scheduleNext(page)).toBeChecked();
  await expectAccessible(page);
  await button(sheet(page), 'Save').dblclick();
  await expectOnServer(shop.priya, {}, [
    { status: 'done', result: null, outcome: null },
    { status: 'pending', dueAt: at(1).toISOString() },
  ]);
});

test('C2: the outcome proposes the next step, within the quotation’s validity, until it is set by hand', async ({ page, shop }) => {
  const { customer, links } = await withSentQuotation(shop, { validUntil: isoDay(4) });
  await shop.priya.addFollowUp(customer, { dueAt: at(0, '10:30'), ...links });
  await startMorning(page, shop.priya);
  await button(page, 'Done, Anita Rao').click();
  await chip(page, 'Needs time').click();
  await expect(sheet(page)).toContainText(`Call · ${day(4)}, 10:00Brought forward`);
  await chip(page, 'Ordered').click();
  await expect(scheduleNext(page)).not.toBeChecked();
  await chip(page, 'Will visit').click();
  await expect(sheet(page)).toContainText(`Visit · ${day(2)}, 10:00`);
  await chip(page, 'Next week').click();
  await chip(page, 'No answer').click();
  await expect(sheet(page)).toContainText(`Visit · ${day(7)}, 10:00`);
  await button(sheet(page), 'Save').click();
  await expectOnServer(shop.priya, { status: 'pending' }, [{ dueAt: at(7).toISOString(), channel: 'visit', ...links }]);
});

test('C2: the third unanswered call in a row proposes a message, offline too', async ({ page, shop }) => {
  await withFollowUp(shop.priya, 'Anita Rao', at(1, '15:00'));
  await startMorning(page, shop.priya);
  await goOffline(page);
  await listTab(page, 'Upcoming').click();
  await complete(page, 'Anita Rao', 'No answer');
  await complete(page, 'Anita Rao', 'No answer');
  await expect(row(page, 'Anita Rao')).toContainText(/Call.*Last: No answer ×2, today.*Pending sync/);
  await complete(page, 'Anita Rao', 'No answer');
  await expect(button(page, 'Message, Anita Rao')).toBeVisible();
  await goOnline(page);
  await expectOnServer(shop.priya, { status: 'pending' }, [{ channel: 'message' }]);
});

test('C2, N3: Ordered offers to accept the quotation, then to cancel what is still pending about it', async ({ page, shop }) => {
  const { customer, links } = await withSentQuotation(shop);
  for (const dueAt of [at(0, '10:30'), at(5)]) await shop.priya.addFollowUp(customer, { dueAt, ...links });
  await shop.priya.addFollowUp(customer, { dueAt: at(9), purpose: 'Terrace' });
  await startMorning(page, shop.priya);
  await complete(page, 'Anita Rao', 'Ordered');
  await expect(question(page)).toContainText(/cannot be (undone|taken back)/);
  await expectAccessible(page);
  await button(question(page), /accepted/i).click();
  await expect(question(page)).toContainText(`Cancel the pending follow-up too?Call · ${day(5)}, 10:00`);
  await button(question(page), 'Cancel follow-up').click();
  await expectOnServer(shop.priya, {}, [{ status: 'done' }, { status: 'cancelled' }, { status: 'pending' }]);
  expect((await shop.priya.item('GET', `/quotations/${links.quotationId}`)).status).toBe('accepted');
});

test('C2, N3: Not interested asks about the quotation and the project apart, and cancels nothing unasked', async ({ page, shop }) => {
  const { customer, links } = await withSentQuotation(shop);
  for (const dueAt of [at(0, '10:30'), at(5)]) await shop.priya.addFollowUp(customer, { dueAt, ...links });
  await startMorning(page, shop.priya);
  await complete(page, 'Anita Rao', 'Not interested');
  await expect(button(question(page), /rejected/i)).toBeVisible();
  await button(question(page), 'Cancel').click();
  await button(question(page), 'Mark lost').click();
  await button(question(page), 'Keep').click();
  await expect.poll(async () => (await shop.priya.item('GET', `/projects/${links.projectId}`)).status).toBe('lost');
  expect((await shop.priya.item('GET', `/quotations/${links.quotationId}`)).status).toBe('sent');
  await expectOnServer(shop.priya, {}, [{ status: 'done' }, { status: 'pending' }]);
});

test('C4: a half-typed note survives closing the sheet and a restart', async ({ page, shop }) => {
  await withFollowUp(shop.priya, 'Anita Rao', at(0, '10:30'));
  await startMorning(page, shop.priya);
  await button(page, 'Done, Anita Rao').click();
  await chip(page, 'Interested').click();
  await page.getByLabel('Note').fill('x'.repeat(10_001));
  await expect(sheet(page)).toContainText('Note can have at most 10,000 characters');
  await page.getByLabel('Note').fill('Wants the matt one for');
  await page.keyboard.press('Escape');
  await button(page, 'Done, Anita Rao').click();
  await expect(page.getByLabel('Note')).toHaveValue('Wants the matt one for');
  await page.reload();
  await openTab(page, 'Follow-ups');
  await button(page, 'Done, Anita Rao').click();
  await expect(page.getByLabel('Note')).toHaveValue('Wants the matt one for');
  await expect(chip(page, 'Interested')).toBeChecked();
});

test('C5: undone from the timeline ten minutes later, the original is pending, the successor cancelled and the note kept', async ({
  page,
  shop,
}) => {
  await withFollowUp(shop.priya, 'Anita Rao', at(0, '10:30'));
  await startMorning(page, shop.priya);
  await complete(page, 'Anita Rao', 'Interested', 'Wrong Anita');
  await expectOnServer(shop.priya, {}, [{ status: 'done' }, { status: 'pending' }]);
  await page.clock.fastForward('10:00');
  await openCustomer(page, 'Anita Rao');
  const timeline = page.getByRole('list', { name: 'Timeline' });
  await button(timeline, 'Undo').click();
  await expectOnServer(shop.priya, {}, [{ status: 'pending', result: null, outcome: null }, { status: 'cancelled' }]);
  await expect(timeline).toContainText(/Call reopened.*“Wrong Anita”/);
  await expect(button(timeline, 'Undo')).toHaveCount(0);

  await complete(page, 'Anita Rao', 'Interested', 'First');
  await complete(page, 'Anita Rao', 'Needs time', 'Second');
  await expect(timeline.getByRole('listitem').filter({ has: button(page, 'Undo') })).toHaveText([/“Second”/]);
});

test('C5, C6: after Save the next one due is offered with progress, beside Undo', async ({ page, shop }) => {
  for (const [name, time] of [
    ['Anita', '10:00'],
    ['Bela', '10:15'],
    ['Chetan', '10:30'],
  ])
    await withFollowUp(shop.priya, name, at(0, time));
  await startMorning(page, shop.priya);
  const offer = page.getByRole('region', { name: 'Next one due' });
  await complete(page, 'Anita', 'Interested');
  await expect(offer).toContainText('Bela2 of 3');
  await expectAccessible(page);
  await complete(page, 'Bela', 'Interested');
  await expect(offer).toContainText('Chetan3 of 3');
  await button(offer, 'Undo').click();
  await expectCounts(page, 2, 0, 1);
  await expect(offer).toBeHidden();
});

test('C7: two devices complete the same follow-up; both notes stay and one successor is pending', async ({ page, newDevice, shop }) => {
  await withFollowUp(shop.priya, 'Anita Rao', at(0, '10:30'));
  const ownersPhone = await newDevice();
  await Promise.all([startMorning(page, shop.priya), startMorning(ownersPhone, shop.owner)]);
  await goOffline(page);
  await complete(page, 'Anita Rao', 'Needs time', 'From the site');
  await complete(ownersPhone, 'Anita Rao', 'Interested', 'From the showroom');
  await expectOnServer(shop.owner, { status: 'done' }, [{ result: 'interested' }]);
  await goOnline(page);
  await expect(page.getByRole('status').filter({ hasText: 'Anita Rao' })).toContainText(/replace/);
  await expectOnServer(shop.owner, {}, [
    { result: 'needs_time' },
    { status: 'cancelled' },
    { status: 'pending', dueAt: at(7).toISOString() },
  ]);
  await openCustomer(page, 'Anita Rao');
  for (const note of ['From the site', 'From the showroom']) await expect(page.getByRole('list', { name: 'Timeline' })).toContainText(note);
});
