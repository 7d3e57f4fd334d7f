import { startLoadedServer } from '../../../bench/support/loadedServer';
import { button, field } from '../account/accountSteps';
import { goOffline, openTab, signIn } from '../support/device';
import { expect, test } from '../support/fixtures';
import { addCustomer, shown } from './syncSteps';

test('10,000 customers and 5,000 pending follow-ups survive a restart offline', async ({ newDevice }) => {
  test.setTimeout(300_000);
  const { server, owner } = await startLoadedServer(10_000);
  try {
    const page = await newDevice({ baseURL: server.url });
    await signIn(page, owner);
    await addCustomer(page, 'Farah Khan', '98450 12345');
    // A write leaves the queue only when everything before it is stored.
    await openTab(page, 'More');
    await button(page, /^Unsent work/).click();
    await expect(shown(page, 'Everything is synced')).toBeVisible({ timeout: 60_000 });
    await expect(button(page, 'Sync now')).toBeEnabled({ timeout: 60_000 });

    await goOffline(page);
    await page.reload();
    await openTab(page, 'Follow-ups');
    const counts = await page.getByRole('tab', { name: /^(Today|Overdue|Upcoming)/ }).allInnerTexts();
    expect(counts.reduce((sum, text) => sum + Number(text.replace(/\D/g, '')), 0)).toBe(5_001);
    await openTab(page, 'Customers');
    await expect(shown(page, '10,001 customers')).toBeVisible();
    await field(page, 'Search by name or phone').last().fill('9845012345');
    await expect(button(page, /Farah Khan/)).toBeVisible();
  } finally {
    await server.dispose();
  }
});
