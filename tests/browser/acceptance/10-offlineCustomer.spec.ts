import { button } from '../account/accountSteps';
import { expectAccessible } from '../support/accessibility';
import { goOffline, goOnline, openTab, signIn } from '../support/device';
import { expect, test } from '../support/fixtures';
import { addCustomer, shown } from '../sync/syncSteps';

test('Acceptance check 10: a customer made in airplane mode is "pending sync"; on reconnect the badge clears and the owner has them', async ({
  page,
  shop,
  newDevice,
}) => {
  const ownersPhone = await newDevice();
  await ownersPhone.clock.install();
  await signIn(ownersPhone, shop.owner);
  await openTab(ownersPhone, 'Customers');
  await signIn(page, shop.priya);

  await goOffline(page);
  await addCustomer(page, 'Farah Khan', '98450 12345');
  await expect(shown(page, 'Pending sync').first()).toBeVisible();
  await page.reload();
  await openTab(page, 'Customers');
  await expect(button(page, /Farah Khan/)).toContainText('Pending sync');
  await expect(shown(page, 'Offline · 2 changes waiting')).toBeVisible();
  await expectAccessible(page);
  expect(await shop.owner.list('/customers')).toEqual([]);

  await goOnline(page);
  await expect(button(page, /Farah Khan/)).not.toContainText('Pending sync');
  await expect(shown(page, /^Offline/)).toHaveCount(0);
  await ownersPhone.clock.fastForward('01:00');
  await expect(button(ownersPhone, /Farah Khan/)).toBeVisible();
});
