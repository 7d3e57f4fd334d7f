import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { button, fill, heading, shown, startAddingCustomer } from './catalogueSteps';

test('S6, L11: two labelled numbers become the phone and the second number, and Looking for the purpose', async ({ page, shop }) => {
  await startAddingCustomer(page, shop.priya);
  await fill(page, { Name: 'Anita Rao', Phone: 'Mob: 98450 22222 / tel:+919845033333', 'Looking for (optional)': 'Matt tiles' });
  await fill(page, { 'Second number': '98450 44444', 'Whose number': 'Husband, Manoj' });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Phone holds two numbers, and there is already a second number');
  await fill(page, { 'Second number': '' });
  await button(page, 'Save').click();
  await expect.poll(() => shop.priya.list('/follow-ups')).toMatchObject([{ purpose: 'Matt tiles' }]);
  expect(await shop.priya.list('/customers')).toMatchObject([
    { phone: '98450 22222', otherPhone: '+919845033333', otherPhoneName: 'Husband, Manoj' },
  ]);
  for (const text of ['Husband, Manoj', '+919845033333', 'Matt tiles']) await expect(shown(page, text).first()).toBeVisible();
});

test('L11: someone’s second number offers Open existing, and can still be saved', async ({ page, shop: { priya } }) => {
  await priya.addCustomer({ otherPhone: '98450 33333', otherPhoneName: 'Husband' });
  await startAddingCustomer(page, priya);
  await fill(page, { Name: 'Manoj Rao', Phone: '098450-33333' });
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('98450 33333 (Husband) is the second number of Anita Rao.');
  await expectAccessible(page);
  await button(page, 'Close').click();
  await button(page, 'Save').click();
  await button(page, 'Open existing').click();
  await expect(heading(page, 'Anita Rao')).toBeVisible();
  expect(await priya.list('/customers')).toHaveLength(1);

  await button(page, 'Back').click();
  await button(page, 'Add customer').click();
  await fill(page, { Name: 'Manoj Rao', Phone: '9845033333' });
  await button(page, 'Save').click();
  await button(page, 'Save anyway').click();
  await expect.poll(() => priya.list('/customers')).toHaveLength(2);
});

test('with the first follow-up switched off, Looking for goes into the notes', async ({ page, shop: { priya } }) => {
  await startAddingCustomer(page, priya);
  await fill(page, { Name: 'Anita Rao', Phone: '98450 22222', 'Looking for (optional)': 'Matt tiles', Notes: 'Will ring us' });
  await page.getByRole('switch', { name: 'First follow-up' }).click();
  await button(page, 'Save').click();
  await expect.poll(() => priya.list('/customers')).toMatchObject([{ notes: 'Looking for: Matt tiles\nWill ring us' }]);
  expect(await priya.list('/follow-ups')).toEqual([]);
});
