import { button, fill } from '../catalogue/catalogueSteps';
import { openTab, signIn } from '../support/device';
import { expect, test } from '../support/fixtures';

test('a toast stays clear of the main action while the attention strip lifts it', async ({ page, shop }) => {
  await shop.rahul.addCustomer({ phone: '9876543210' });
  await signIn(page, shop.priya);
  await openTab(page, 'Customers');
  await button(page, 'Add customer').click();
  await fill(page, { Name: 'Walk In', Phone: '9876543210' });
  await button(page, 'Save').click();
  await button(page, '1 change needs attention').click();
  const gap = async () => {
    const [toast, action] = await Promise.all([button(page, 'Review').boundingBox(), button(page, 'Sync now').boundingBox()]);
    return action.y - toast.y - toast.height;
  };
  await expect.poll(gap).toBeGreaterThan(0);
});
