import { button, field, heading, openFromMore } from '../account/accountSteps';
import { expectAccessible } from '../support/accessibility';
import { goOffline, goOnline, openTab, signIn } from '../support/device';
import { expect, test } from '../support/fixtures';
import { addCustomer, shown } from './syncSteps';

test('refused walk-ins wait with their reason and text, until they are fixed, sent to the owner or discarded', async ({ page, shop }) => {
  const people = { 'Farah Khan': '98450 11111', 'Vikram Shah': '98450 22222', 'Zoya Iyer': '98450 33333' };
  await signIn(page, shop.priya);
  await goOffline(page);
  for (const [name, phone] of Object.entries(people)) {
    await shop.rahul.addCustomer({ phone });
    await addCustomer(page, name, phone);
    await expect(heading(page, name)).toBeVisible();
  }
  await openFromMore(page, 'Unsent work');
  await expect(heading(page, 'Waiting to sync')).toBeVisible();
  await expectAccessible(page);

  await goOnline(page);
  await expect(button(page, /^Fix:/)).toHaveCount(3);
  await page.reload();
  await button(page, '3 changes need attention').click();
  await expect(shown(page, 'A colleague already has a customer with this phone number').first()).toBeVisible();
  await expect(shown(page, 'Phone: 98450 11111')).toBeVisible();
  await expectAccessible(page);
  await expect(button(page, '3 changes need attention')).toHaveCount(0);

  await button(page, 'Fix: Farah Khan').click();
  await field(page, 'Phone').fill('984');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText('Phone has too few digits');
  await expectAccessible(page);
  await field(page, 'Phone').fill('98450 44444');
  await button(page, 'Save').click();
  await expect.poll(() => shop.priya.list('/follow-ups')).toHaveLength(1);

  await button(page, 'Send to owner: Vikram Shah').click();
  await expect(button(page, 'Send to owner: Vikram Shah')).toHaveCount(0);
  const [note] = await shop.owner.list('/activities', { userId: shop.priya.id });
  expect(note.detail.note).toMatch(/^New customer · Vikram Shah\nName: Vikram Shah\nPhone: 98450 22222\n\nNew follow-up/);

  await button(page, 'Discard: Zoya Iyer').click();
  await expect(page.getByRole('alertdialog')).toContainText('with the change that is waiting on it');
  await button(page.getByRole('alertdialog'), 'Discard').click();
  await expect(shown(page, 'Everything is synced')).toBeVisible();
  expect(await shop.priya.list('/customers')).toMatchObject([{ name: 'Farah Khan', phone: '98450 44444' }]);
});

test('an edit of a draft that was shared meanwhile is kept as a revision', async ({ page, shop }) => {
  const draft = await shop.priya.addQuotation(await shop.priya.addCustomer(), await shop.owner.addProduct());
  await signIn(page, shop.priya);
  await goOffline(page);
  await openTab(page, 'Quotations');
  await button(page, /Q-0001/).click();
  await button(page, /^Edit/).first().click();
  await page
    .getByLabel(/^Discount/)
    .last()
    .fill('10');
  await button(page, 'Save draft').click();
  await shop.owner.share(draft);
  await goOnline(page);
  await button(page, '1 change needs attention').click();
  await expect(shown(page, 'This draft was shared before your edit arrived')).toBeVisible();
  await expect(shown(page, 'Discount: 10%')).toBeVisible();
  await button(page, /^Keep as a revision/)
    .last()
    .click();
  await expect.poll(() => shop.owner.list('/quotations', { status: 'draft' })).toMatchObject([{ version: 2, total: '16992.00' }]);
  await expect(shown(page, /16,992/).first()).toBeVisible();
});

test('a first sync that hangs says so, and Try again gets through', async ({ page, shop }) => {
  await page.clock.install();
  const isAsked = new Promise(resolve => void page.route('**/sync?*', resolve, { times: 1 }));
  const signingIn = signIn(page, shop.priya);
  await isAsked;
  // The icon font has a time-out of its own.
  await expect.poll(() => page.evaluate(() => [...document.fonts].some(font => font.status === 'loaded'))).toBe(true);
  await page.clock.runFor(16_000);
  await expect(page.getByRole('alert')).toContainText('The server is slow to answer');
  await button(page, 'Try again').click();
  await signingIn;
});

test('when the browser cannot store a save, the form says so and keeps what was typed', async ({ page, shop }) => {
  await signIn(page, shop.priya);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await addCustomer(page, 'Farah Khan', '98450 12345');
  await expect(page.getByRole('alert')).toContainText('could not store your changes');
  await expect(field(page, 'Name')).toHaveValue('Farah Khan');
  expect(await shop.owner.list('/customers')).toEqual([]);
});
