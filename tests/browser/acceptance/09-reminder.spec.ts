import { fakeBrowserNotifications, reminderCard, shownNotifications, startClockAt } from '../reminders/reminderSteps';
import { expectAccessible } from '../support/accessibility';
import { openTab, shopTime, signIn } from '../support/device';
import { expect, test } from '../support/fixtures';

const TITLE = 'Call Anita Rao at 12:10';
const BANNER = /reminders show only in the app/;

test.beforeEach(async ({ page, shop }) => {
  await shop.priya.addFollowUp(await shop.priya.addCustomer(), { dueAt: shopTime(0, '12:10'), purpose: 'Confirm kitchen shade' });
  await startClockAt(page, '12:00');
});

test('Acceptance check 9: a follow-up due in 10 minutes brings a notification, and marking it done moves it out of Today', async ({
  page,
  shop,
}) => {
  await fakeBrowserNotifications(page, 'granted');
  await signIn(page, shop.priya);
  await expect.poll(() => shownNotifications(page)).toEqual([{ title: TITLE, body: 'Confirm kitchen shade', isClosed: false }]);

  await openTab(page, 'Follow-ups');
  await page.getByRole('button', { name: 'Done, Anita Rao' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Nothing left for today')).toBeVisible();
  await expect(reminderCard(page)).toBeHidden();
  await expect(page.getByText(BANNER).filter({ visible: true })).toBeHidden();
  await expect.poll(() => shownNotifications(page)).toMatchObject([{ isClosed: true }]);
  await expect.poll(() => shop.priya.list('/follow-ups', { status: 'done' })).toHaveLength(1);
});

test('Acceptance check 9: with permission denied, the banner and the in-app reminder show instead', async ({ page, shop }) => {
  await fakeBrowserNotifications(page, 'denied');
  await signIn(page, shop.priya);
  await expect(reminderCard(page)).toContainText(TITLE);
  await openTab(page, 'Follow-ups');
  await expect(page.getByText(BANNER).filter({ visible: true })).toBeVisible();
  await expectAccessible(page);

  await reminderCard(page).getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Nothing left for today')).toBeVisible();
  expect(await shownNotifications(page)).toEqual([]);
});
