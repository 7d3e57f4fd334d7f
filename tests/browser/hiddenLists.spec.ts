import { openTab, scrollToEnd, submitSignIn } from './support/device';
import { expect, test } from './support/fixtures';

test('a list that has no room, as under another screen, does not draw all its rows', async ({ page, shop }) => {
  for (let number = 1; number <= 300; number++) await shop.priya.addCustomer({ name: `Buyer ${number}` });
  await page.goto('/app/');
  await page.addStyleTag({ content: '[data-testid=tab-scene][aria-hidden=true] { display: none !important }' });
  await submitSignIn(page, shop.priya);
  // The tabs are drawn in the background, and More comes last.
  await expect(page.locator('text=Sign out')).toBeAttached();
  await expect(page.locator('text=300 customers')).toBeAttached();
  expect(await page.locator('text=/^Buyer \\d/').count()).toBeLessThanOrEqual(100);

  await openTab(page, 'Customers');
  await page.getByText('Buyer 1', { exact: true }).hover();
  await scrollToEnd(page.getByText('Buyer 99', { exact: true }));
});
