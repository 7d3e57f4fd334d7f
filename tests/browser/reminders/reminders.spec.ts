import { expectAccessible } from '../support/accessibility';
import { goOffline, openTab, shopTime, signIn, tab } from '../support/device';
import { expect, test } from '../support/fixtures';
import { fakeBrowserNotifications, reminderCard, shownNotifications, startClockAt } from './reminderSteps';

const button = (scope, name: string) => scope.getByRole('button', { name, exact: true });

async function addCall(person, clockTime: string, name = 'Anita Rao', days = 0) {
  return person.addFollowUp(await person.addCustomer({ name }), { dueAt: shopTime(days, clockTime) });
}

test('R9 a reminder covers nothing of an open sheet, takes no focus, and loses nothing typed when acted on', async ({ page, shop }) => {
  await addCall(shop.priya, '12:30');
  await addCall(shop.priya, '17:00', 'Vikram Shah');
  await fakeBrowserNotifications(page, 'denied');
  await startClockAt(page, '12:00');
  await signIn(page, shop.priya);
  await openTab(page, 'Follow-ups');
  await button(page, 'Done, Vikram Shah').click();
  const note = page.getByRole('dialog').getByLabel('Note');
  await note.fill('Wants the matt');

  await page.clock.fastForward('16:00');
  await expect(reminderCard(page)).toContainText('Call Anita Rao at 12:30');
  await page.keyboard.type(' finish');
  const strip = await reminderCard(page).boundingBox();
  await expect.poll(async () => (await page.getByRole('dialog').boundingBox()).y).toBeGreaterThanOrEqual(strip.height);
  await expectAccessible(page);

  await button(reminderCard(page), 'Done').click();
  await expect(page.getByRole('dialog')).toContainText('Anita Rao');
  await button(page, 'Save').click();
  await expect(note).toHaveValue('Wants the matt finish');
});

test('R3 and R7 offline, In 1 hour moves it; it fires again for the new time, and not after a reload', async ({ page, shop }) => {
  await addCall(shop.priya, '12:10');
  await fakeBrowserNotifications(page, 'granted');
  await startClockAt(page, '12:00');
  await signIn(page, shop.priya);
  await goOffline(page);
  await button(reminderCard(page), 'In 1 hour').click();
  await expect(page.getByText(/^Moved to .*13:0\d/)).toBeVisible();
  await expect(reminderCard(page)).toBeHidden();

  await page.clock.fastForward('48:00');
  await expect(reminderCard(page)).toContainText(/Call Anita Rao at 13:0\d/);
  expect(await shownNotifications(page)).toMatchObject([{ isClosed: true }, { isClosed: false }]);
  await openTab(page, 'More');
  await page.getByRole('button', { name: /^Settings/ }).click();
  await expect(page.getByText(/, 18:00$/)).toBeVisible();

  await page.reload();
  await openTab(page, 'More');
  await page.getByRole('button', { name: /^Settings/ }).click();
  await expect(page.getByText(/, 18:00$/)).toBeVisible();
  await expect(reminderCard(page)).toBeHidden();
  expect(await shownNotifications(page)).toEqual([]);
});

test('R4 and R7 at 09:00 one notification covers what is overdue, and a click on it opens Overdue', async ({ page, shop }) => {
  await addCall(shop.priya, '11:00', 'Anita Rao', -2);
  await addCall(shop.priya, '11:00', 'Vikram Shah', -1);
  await addCall(shop.priya, '15:00', 'Lata Iyer');
  await fakeBrowserNotifications(page, 'granted');
  await startClockAt(page, '08:50');
  await signIn(page, shop.priya);
  await openTab(page, 'Customers');
  await page.clock.fastForward('10:00');
  const expected = { title: '2 follow-ups are overdue', body: 'Anita Rao, Vikram Shah. 1 more is due today.' };
  await expect.poll(() => shownNotifications(page)).toMatchObject([expected]);
  await page.evaluate(() => window.shownNotifications[0].onclick());
  await expect(tab(page, 'Follow-ups')).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByText(/2 days overdue/)).toBeVisible();
  await expect(reminderCard(page)).toBeHidden();
});

test('R4, R7 and R12 with notifications refused, the morning’s card waits for the first opening, and the count before closing stays true', async ({
  page,
  shop,
}) => {
  await addCall(shop.priya, '11:00', 'Anita Rao', -1);
  await addCall(shop.priya, '11:00', 'Vikram Shah');
  await addCall(shop.priya, '15:00', 'Lata Iyer');
  await fakeBrowserNotifications(page, 'denied');
  await startClockAt(page, '17:30');
  await signIn(page, shop.priya);
  await expect(reminderCard(page)).toContainText('1 follow-up is overdue');
  await button(page, 'Dismiss reminder').click();

  await page.clock.fastForward('31:00');
  await expect(reminderCard(page)).toContainText('2 of today’s follow-ups are late');
  await expectAccessible(page);
  await openTab(page, 'Follow-ups');
  await button(page, 'Done, Vikram Shah').click();
  await button(page, 'Save').click();
  await expect(reminderCard(page)).toContainText('1 of today’s follow-ups is late');
  await expect(reminderCard(page)).toContainText('Lata Iyer. The showroom closes at 19:00.');
});

test('R8 and R10 the question can be put off; the banner then asks, and Settings sends a test', async ({ page, shop }) => {
  await addCall(shop.priya, '15:00');
  await fakeBrowserNotifications(page, 'default');
  await startClockAt(page, '12:00');
  await signIn(page, shop.priya);
  await expect(page.getByRole('region', { name: 'Notifications' })).toContainText('15 minutes before each follow-up');
  await expectAccessible(page);
  await button(page, 'No notifications for now').click();
  await openTab(page, 'Follow-ups');
  await button(page, 'Allow').click();
  await expect(page.getByText(/reminders show only in the app/).filter({ visible: true })).toBeHidden();

  await openTab(page, 'More');
  await page.getByRole('button', { name: /^Settings/ }).click();
  await expect(page.getByText('Reminders can fire while this page is open.')).toBeVisible();
  await expect(page.getByText(/, 14:45$/)).toBeVisible();
  await button(page, 'Send a test reminder').click();
  await expect.poll(() => shownNotifications(page)).toMatchObject([{ title: 'Test reminder' }]);
});

test('R11 a customer reassigned from one salesperson to another: after the minute’s sync, only the second is reminded', async ({
  page,
  shop,
  newDevice,
}) => {
  const { customerId } = await addCall(shop.priya, '12:30');
  const rahulsPage = await newDevice();
  for (const [device, person] of [
    [page, shop.priya],
    [rahulsPage, shop.rahul],
  ]) {
    await fakeBrowserNotifications(device, 'granted');
    await startClockAt(device, '12:00');
    await signIn(device, person);
  }
  await expect(tab(page, 'Follow-ups')).toHaveAccessibleName('Follow-ups, 1 due');
  await shop.owner.call('PATCH', `/customers/${customerId}`, { assignedUserId: shop.rahul.id });

  await rahulsPage.clock.fastForward('01:01');
  await expect(rahulsPage.getByText('Anita Rao is now your customer.')).toBeVisible();
  await page.clock.fastForward('01:01');
  await expect(tab(page, 'Follow-ups')).toHaveAccessibleName('Follow-ups');

  for (const device of [page, rahulsPage]) await device.clock.fastForward('15:00');
  await expect(reminderCard(rahulsPage)).toContainText('Call Anita Rao at 12:30');
  expect(await shownNotifications(page)).toEqual([]);
});
