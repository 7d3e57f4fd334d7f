import { signIn } from '../support/device';
import { expect, test } from '../support/fixtures';
import { addPicturedProduct, button, openQuotation, sharePdf, shown } from '../support/quotations';

test('Acceptance check 4: with names hidden, the preview and the PDF show “Item 1 – 600×600 Glossy” and no name or code', async ({
  page,
  shop,
}) => {
  await shop.priya.addQuotation(await shop.priya.addCustomer(), await addPicturedProduct(shop.owner));
  await signIn(page, shop.priya);
  await openQuotation(page);
  await button(page, 'Edit').click();
  await page.getByRole('switch', { name: 'Hide product names' }).click();
  await button(page, 'Save draft').click();

  await expect(shown(page, 'Item 1 – 600×600 Glossy')).toBeVisible();
  await expect.poll(() => page.content()).not.toMatch(/Statuario|SW-6060/);

  const pdf = await sharePdf(page);
  for (const text of ['Item 1 – 600×600 Glossy', '₹1,000.00', '₹18,880.00']) expect(pdf.text).toContain(text);
  expect(pdf.text + pdf.html).not.toMatch(/Statuario|SW-6060/);
  expect(pdf).toMatchObject({ title: 'Quotation Q-0001', imageCount: 1, size: [595, 842] });
});
