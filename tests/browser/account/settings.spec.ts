import { signInByApi } from '../../support/openShop';
import { expectAccessible } from '../support/accessibility';
import { goOffline, goOnline, signIn } from '../support/device';
import { expect, test } from '../support/fixtures';
import { button, field, heading, openFromMore } from './accountSteps';

test('the business profile sends only what changed, and keeps it through a failed save', async ({ page, shop }) => {
  const { owner } = shop;
  const [customer, product] = [await owner.addCustomer(), await owner.addProduct()];
  await signIn(page, owner);
  await openFromMore(page, 'Settings');
  await expect(heading(page, 'Reminders')).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Business profile/).click();
  await expect(field(page, 'Next quotation number')).toHaveValue('1');
  await owner.addQuotation(customer, product);

  await page.getByRole('radio', { name: 'sq m' }).click();
  await field(page, 'Business name').fill(' ');
  await field(page, 'Tax %').fill('12.5');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Name is required');
  await expectAccessible(page);
  await field(page, 'Business name').fill('Kaveri Ceramics');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();

  await goOffline(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('needs a connection');
  await goOnline(page);
  await button(page, 'Save').click();
  await expect(button(page, /^Business profile/)).toContainText('Kaveri Ceramics · sq m · INR · tax 12.5%');
  expect(await owner.item('GET', '/business')).toMatchObject({ defaultUnit: 'sqm', nextQuoteNo: 2 });
});

test('the next quotation number can be any that has not been given out', async ({ page, shop }) => {
  const { owner } = shop;
  const [customer, product] = [await owner.addCustomer(), await owner.addProduct()];
  await owner.addQuotation(customer, product);
  await signIn(page, owner);
  await openFromMore(page, 'Settings', 'Business profile');
  await field(page, 'Next quotation number').fill('1');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Next quotation number');
  await field(page, 'Next quotation number').fill('1,200');
  await button(page, 'Save').click();
  await expect(heading(page, 'Settings')).toBeVisible();
  expect((await owner.addQuotation(customer, product)).number).toBe('Q-1200');
});

test('the tax can be named, and the currency is fixed once a quotation has been shared', async ({ page, shop }) => {
  const { owner } = shop;
  await owner.share(await owner.addQuotation(await owner.addCustomer(), await owner.addProduct()));
  await signIn(page, owner);
  await openFromMore(page, 'Settings', 'Business profile');
  await expect(page.getByText('Fixed, since a quotation has been shared.')).toBeVisible();
  await expect(field(page, 'Currency')).toHaveCount(0);
  await field(page, 'Tax name (optional)').fill('GST');
  await field(page, 'Tax registration number (optional)').fill('29ABCDE1234F1Z5');
  await button(page, 'Save').click();
  await expect(heading(page, 'Settings')).toBeVisible();
  expect(await owner.item('GET', '/business')).toMatchObject({ currency: 'INR', taxName: 'GST', taxNumber: '29ABCDE1234F1Z5' });
});

test('opening hours must run forwards and leave a day open', async ({ page, shop }) => {
  const days = page.getByRole('checkbox');
  await signIn(page, shop.owner);
  await openFromMore(page, 'Settings', 'Opening hours');
  await field(page, 'Opening time').fill('20:00');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Closing time must be after opening time');
  await field(page, 'Opening time').fill('09:30');
  for (const day of await days.all()) await day.click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Closed days must leave at least one day open');
  await expectAccessible(page);
  for (const day of (await days.all()).slice(1, 6)) await day.click();
  await button(page, 'Save').click();
  await expect(button(page, /^Opening hours/)).toContainText('09:30–19:00 · closed Mon, Sun');
  expect(await shop.owner.item('GET', '/business')).toMatchObject({ opensAt: '09:30', closesAt: '19:00', closedDays: [0, 1] });
});

test('a salesperson reads the business settings, and changes their own password', async ({ page, shop, server }) => {
  await signIn(page, shop.priya);
  await openFromMore(page, 'Settings');
  await expect(page.getByText('10:00–19:00 · open every day')).toBeVisible();
  await expect(button(page, /^(Business profile|Opening hours)/)).toHaveCount(0);

  await button(page, /^Change password/).click();
  await field(page, 'Current password').fill('not-her-password');
  await field(page, 'New password').fill('a-fresh-password');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Current password');
  await expectAccessible(page);
  await field(page, 'Current password').fill(shop.priya.password);
  await button(page, 'Save').click();
  await expect(page.getByText('Password changed')).toBeVisible();
  await expect(heading(page, 'Settings')).toBeVisible();
  expect((await signInByApi(server.url, { email: shop.priya.email, password: 'a-fresh-password' })).id).toBe(shop.priya.id);
});
