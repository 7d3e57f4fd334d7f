import { signIn } from '../support/device';
import { expect, test } from '../support/fixtures';
import { addPicturedProduct, declineFollowUp, openQuotation, sharePdf, shown } from '../support/quotations';

test('Acceptance check 5: with images hidden the PDF has no photo column, and with both switches off all details are back', async ({
  page,
  shop,
}) => {
  await shop.priya.addQuotation(await shop.priya.addCustomer(), await addPicturedProduct(shop.owner));
  await signIn(page, shop.priya);
  await openQuotation(page);
  const flipBoth = async (): Promise<void> => {
    for (const name of ['Hide images', 'Hide product names']) await page.getByRole('switch', { name }).click();
  };

  await flipBoth();
  const hidden = await sharePdf(page);
  expect(hidden.text.replaceAll(' ', '')).toContain('#DESCRIPTIONQUANTITYRATEAMOUNT');
  expect(hidden.imageCount).toBe(0);
  expect(hidden.text + hidden.html).not.toMatch(/<img|data:image|\/images\/|Statuario|SW-6060/);
  await declineFollowUp(page);

  await flipBoth();
  await expect(shown(page, 'Statuario White')).toBeVisible();
  const full = await sharePdf(page);
  expect(full.text.replaceAll(' ', '')).toContain('#PHOTODESCRIPTIONQUANTITYRATEAMOUNT');
  expect(full.text).toContain('Statuario White SW-6060 · 600×600 mm · Glossy');
  expect(full.imageCount).toBe(1);

  // The second share's switches were for that PDF alone.
  expect(await shop.owner.list('/quotations')).toMatchObject([{ hideImages: true, hideNames: true }]);
});
