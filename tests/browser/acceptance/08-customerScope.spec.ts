import { field, row, shown } from '../catalogue/catalogueSteps';
import { openTab, signIn } from '../support/device';
import { expect, test } from '../support/fixtures';

test('Acceptance check 8: a salesperson’s search does not find a colleague’s customer', async ({ page, shop }) => {
  await shop.priya.addCustomer({ name: 'Anita Rao' });
  await shop.rahul.addCustomer({ name: 'Vikram Joshi', phone: '98220 11111' });
  await signIn(page, shop.priya);
  await openTab(page, 'Customers');

  for (const search of ['Vikram', '98220 11111']) {
    await field(page, 'Search by name or phone').fill('anita');
    await expect(row(page, 'Anita Rao')).toBeVisible();
    await field(page, 'Search by name or phone').fill(search);
    await expect(shown(page, 'No customer found')).toBeVisible();
    await expect(page.getByText('Vikram Joshi')).toHaveCount(0);
    expect(await shop.priya.list('/customers', { search })).toEqual([]);
    expect(await shop.rahul.list('/customers', { search })).toHaveLength(1);
  }
});
