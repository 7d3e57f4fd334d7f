import { button, heading } from '../account/accountSteps';
import { goOffline, goOnline, signIn } from '../support/device';
import { expect, test } from '../support/fixtures';
import { addCustomer } from '../sync/syncSteps';

test('Acceptance check 11: a duplicate phone prompts "Open existing", and no duplicate is saved', async ({ page, shop, newDevice }) => {
  const ownersPhone = await newDevice();
  await signIn(ownersPhone, shop.owner);
  await goOffline(ownersPhone);
  await signIn(page, shop.priya);
  await addCustomer(page, 'Anita Rao', '98450 12345');
  await expect.poll(() => shop.owner.list('/follow-ups')).toHaveLength(1);

  await test.step('on a device that can see the first', async () => {
    await addCustomer(page, 'Mrs Rao', '+91 98450-12345');
    await button(page.getByRole('alertdialog'), 'Open existing').click();
    await expect(heading(page, 'Anita Rao')).toBeVisible();
    expect(await shop.owner.list('/follow-ups')).toHaveLength(1);
  });

  await test.step('on one that hears of it only at replay, whose follow-up moves along', async () => {
    await addCustomer(ownersPhone, 'A. Rao', '098450 12345');
    await expect(heading(ownersPhone, 'A. Rao')).toBeVisible();
    await goOnline(ownersPhone);
    await button(ownersPhone, /^Open existing/).click();
    await expect(heading(ownersPhone, 'Anita Rao')).toBeVisible();
    await expect.poll(() => shop.owner.list('/follow-ups')).toHaveLength(2);
  });

  expect(await shop.owner.list('/customers')).toMatchObject([{ name: 'Anita Rao' }]);
});
