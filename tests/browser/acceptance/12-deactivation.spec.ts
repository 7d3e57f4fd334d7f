import { button, heading, openFromMore } from '../account/accountSteps';
import { signIn } from '../support/device';
import { expect, test } from '../support/fixtures';
import { comeToFront } from '../sync/syncSteps';

test('Acceptance check 12: the owner deactivates a sub user, whose next request shows "Access removed"', async ({
  page,
  shop,
  newDevice,
}) => {
  await shop.priya.addFollowUp(await shop.priya.addCustomer());
  await signIn(page, shop.priya);

  const ownersPhone = await newDevice();
  await signIn(ownersPhone, shop.owner);
  await openFromMore(ownersPhone, 'Team', 'Priya Nair', 'Deactivate');
  await button(ownersPhone.getByRole('dialog'), 'Deactivate').click();
  await expect(button(ownersPhone, 'Reactivate')).toBeVisible();

  await comeToFront(page);
  await expect(heading(page, 'Access removed, contact your admin')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expect(page.getByText('Anita Rao')).toHaveCount(0);
});
