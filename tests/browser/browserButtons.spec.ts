import { button, field, heading, openCustomer } from './catalogue/catalogueSteps';
import { openTab, signIn } from './support/device';
import { expect, test } from './support/fixtures';

test('Back closes a sheet, then a screen, then the tab, and only then leaves the app', async ({ page, shop }) => {
  await shop.priya.addCustomer();
  await page.goto('/health');
  await signIn(page, shop.priya);
  await openCustomer(page, 'Anita Rao');
  await button(page, 'New project').click();
  await button(page, 'Add area').click();
  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await button(page, 'Log a contact').click();
  await expect(page.getByRole('dialog')).toBeVisible();

  for (const title of ['Customer', 'Customers', 'Dashboard']) {
    await page.goBack();
    await expect(heading(page, title)).toBeVisible();
  }
  await page.goBack();
  await expect(page).toHaveURL('/health');
});

test('Back asks before it drops a half-typed form', async ({ page, shop }) => {
  await signIn(page, shop.priya);
  await openTab(page, 'Customers');
  await button(page, 'Add customer').click();
  await field(page, 'Name').fill('Anita');
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Name')).toHaveValue('Anita');
  await page.goBack();
  await button(page, 'Discard').click();
  await expect(heading(page, 'Customers')).toBeVisible();
});
