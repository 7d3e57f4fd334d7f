import { button, field, heading, openFromMore } from '../account/accountSteps';
import { goOffline, goOnline, openTab, signIn } from '../support/device';
import { expect, test } from '../support/fixtures';
import { addCustomer, shown } from './syncSteps';

test('two tabs keep each other’s queued writes, send each once, and sign out together', async ({ page, context, shop }) => {
  await signIn(page, shop.priya);
  await goOffline(page);
  const second = await context.newPage();
  await second.goto('/app/');
  await addCustomer(page, 'Farah Khan', '98450 11111');
  await addCustomer(second, 'Vikram Shah', '98450 22222');
  await expect(heading(second, 'Vikram Shah')).toBeVisible();
  await expect(shown(page, 'Offline · 4 changes waiting')).toBeVisible();

  await second.reload();
  await openTab(second, 'Customers');
  for (const name of [/Farah Khan/, /Vikram Shah/]) await expect(button(second, name)).toContainText('Pending sync');
  await goOnline(page);
  await expect(shown(second, 'Pending sync')).toHaveCount(0);
  await expect(button(second, /Farah Khan|Vikram Shah/)).toHaveCount(2);
  expect(await shop.owner.list('/follow-ups')).toHaveLength(2);

  await openFromMore(page, 'Sign out');
  await button(page.getByRole('alertdialog'), 'Sign out').click();
  await expect(field(second, 'Password')).toBeVisible();
});
