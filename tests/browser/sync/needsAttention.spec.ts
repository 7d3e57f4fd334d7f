import { button, field, heading, openFromMore } from '../account/accountSteps';
import { expectAccessible } from '../support/accessibility';
import { goOffline, goOnline, openTab, signIn } from '../support/device';
import { expect, test } from '../support/fixtures';
import { addCustomer, comeToFront, shown } from './syncSteps';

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
  await expect(button(page, '3 changes need attention')).toBeVisible();
  await page.reload();
  await button(page, '3 changes need attention').click();
  await expect(shown(page, 'A colleague already has a customer with this phone number').first()).toBeVisible();
  await expect(shown(page, 'Phone: 98450 11111')).toBeVisible();
  await expectAccessible(page);
  await button(page, '3 changes need attention').click();
  await expect(page.getByText('Phone: 98450 11111')).toHaveCount(1);

  await button(page, 'Fix: Farah Khan').click();
  await field(page, 'Phone').fill('984');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText('Phone has too few digits');
  await expectAccessible(page);
  await field(page, 'Phone').fill('98450 44444');
  await button(page, 'Save').click();
  await expect.poll(() => shop.priya.list('/follow-ups')).toHaveLength(1);

  await button(page, 'Send to owner: Vikram Shah').click();
  await expect(button(page, '1 change needs attention')).toBeVisible();
  const [note] = await shop.owner.list('/activities', { userId: shop.priya.id });
  expect(note.detail.note).toMatch(/^New customer · Vikram Shah\nName: Vikram Shah\nPhone: 98450 22222\n\nNew follow-up/);

  await button(page, 'Discard: Zoya Iyer').click();
  await expect(page.getByRole('alertdialog')).toContainText('with the change that is waiting on it');
  await button(page.getByRole('alertdialog'), 'Discard').click();
  await expect(shown(page, 'Everything is synced')).toBeVisible();
  expect(await shop.priya.list('/customers')).toMatchObject([{ name: 'Farah Khan', phone: '98450 44444' }]);
});

test('a conflict and newly assigned work are told by name', async ({ page, shop }) => {
  const customer = await shop.priya.addCustomer();
  await signIn(page, shop.priya);
  await goOffline(page);
  await openTab(page, 'Customers');
  await button(page, /Anita Rao/).click();
  await button(page, /^Edit/).click();
  await field(page, 'Name').fill('Anita S Rao');
  await button(page, 'Save').click();
  await shop.owner.call('PATCH', `/customers/${customer.id}`, { name: 'Dr Anita Rao' });
  await goOnline(page);
  await expect(shown(page, 'Someone else also changed Anita S Rao. Your changes were kept.')).toBeVisible();

  await shop.owner.addCustomer({ name: 'Vikram Shah', assignedUserId: shop.priya.id });
  await comeToFront(page);
  await expect(shown(page, 'Vikram Shah is now your customer.')).toBeVisible();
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
