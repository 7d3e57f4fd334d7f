import { uniqueEmail } from '../support/openShop';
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

test('reload and Back ask before they drop a half-typed form', async ({ page, shop }) => {
  await signIn(page, shop.priya);
  await openTab(page, 'Customers');
  await button(page, 'Add customer').click();
  await field(page, 'Name').fill('Anita');
  const asked = page.waitForEvent('dialog');
  await page.evaluate('void setTimeout(() => location.reload())');
  expect((await asked).type()).toBe('beforeunload');
  await (await asked).dismiss();
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Name')).toHaveValue('Anita');
  await page.goBack();
  await button(page, 'Discard').click();
  await expect(heading(page, 'Customers')).toBeVisible();
});

test('the owner’s link outlasts a reload, until its form is closed', async ({ page, server }) => {
  await page.goto(`/app/invite?token=${(await server.cli('invite-owner', uniqueEmail('meera'))).split('token=').pop()}`);
  await expect(heading(page, 'Welcome to Tile Sales')).toBeVisible();
  await page.reload();
  await expect(heading(page, 'Welcome to Tile Sales')).toBeVisible();
  await button(page, 'Back to sign-in').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
});
