import { signIn } from '../support/device';
import { expect, test } from '../support/fixtures';
import { button, openQuotation, shown } from '../support/quotations';

test('Acceptance check 7: revising makes a version 2 draft with the same number, and version 1 shows Superseded', async ({
  page,
  shop,
}) => {
  const { owner, priya } = shop;
  const first = await priya.share(await priya.addQuotation(await priya.addCustomer(), await owner.addProduct()));
  await signIn(page, priya);
  await openQuotation(page);
  await button(page, 'Revise').click();
  await expect(page.getByRole('heading', { name: 'Q-0001 v2' })).toBeVisible();
  await expect(shown(page, 'Draft')).toBeVisible();

  await button(page, 'Back').click();
  await expect(button(page, /^Q-0001 v2 Anita Rao/)).toContainText('Draft');
  await expect(button(page, /^Q-0001 Anita Rao/)).toContainText('Superseded');
  expect(await owner.list('/quotations', { order: 'newest' })).toMatchObject([
    { number: 'Q-0001', version: 2, status: 'draft', parentId: first.id, total: first.total },
    { number: 'Q-0001', version: 1, status: 'superseded' },
  ]);
});
