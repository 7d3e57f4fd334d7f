import { fill, row, syncAfter } from '../catalogue/catalogueSteps';
import { openTab, signIn } from '../support/device';
import { expect, test } from '../support/fixtures';
import { addPicturedProduct, button, openQuotation, shareHtml, shown } from '../support/quotations';

/** The server acts on the first such request, but its answer and every sync after it are lost until the next one. */
async function loseFirstAnswer(page, action) {
  let requests = 0;
  await page.route('**/sync?*', route => (requests === 1 ? route.abort() : route.continue()));
  await page.route(`**/quotations/*/${action}`, route => (++requests === 1 ? route.fetch().then(() => route.abort()) : route.continue()));
}

test('a draft that a colleague has changed is shown first, and their hide switches stand', async ({ page, shop: { owner, priya } }) => {
  const { id } = await priya.addQuotation(await priya.addCustomer(), await addPicturedProduct(owner));
  await signIn(page, priya);
  await openQuotation(page);
  await owner.call('PATCH', `/quotations/${id}`, { hideImages: true, hideNames: true, discountPercent: '10' });
  await button(page, 'Share PDF').click();
  await expect(page.getByRole('alert')).toContainText('This quotation has changed since you opened it');
  await expect(page.getByRole('switch', { name: 'Hide product names' })).toBeChecked();
  await expect(shown(page, '₹16,992.00').first()).toBeVisible();
  expect(await owner.list('/quotations')).toMatchObject([{ status: 'draft' }]);

  const html = await shareHtml(page);
  expect(html).toContain('₹16,992.00');
  expect(html).not.toMatch(/Statuario|<img/);
  expect(await owner.list('/quotations')).toMatchObject([{ status: 'sent', hideImages: true, hideNames: true }]);
});

test('terms and an address that changed after the preview opened are shown first', async ({ page, shop: { owner, priya } }) => {
  const anita = await priya.addCustomer();
  await priya.addQuotation(anita, await owner.addProduct());
  await signIn(page, priya);
  await openQuotation(page);
  await owner.call('PATCH', '/business', { terms: 'Full payment in advance' });
  await owner.call('PATCH', `/customers/${anita.id}`, { address: '12 Lake Road' });
  await button(page, 'Share PDF').click();
  await expect(page.getByRole('alert')).toContainText('This quotation has changed since you opened it');
  await expect(shown(page, 'Full payment in advance')).toBeVisible();
  expect(await owner.list('/quotations')).toMatchObject([{ status: 'draft' }]);
  expect(await shareHtml(page)).toMatch(/12 Lake Road.*Full payment in advance/s);
});

test('edits to a draft that is shared while its editor is open are kept as a revision', async ({ page, shop: { owner, priya } }) => {
  const draft = await priya.addQuotation(await priya.addCustomer(), await owner.addProduct());
  await signIn(page, priya);
  await openQuotation(page);
  await button(page, 'Edit').click();
  await row(page, 'Statuario White').click();
  await fill(page, { Boxes: '20' });
  await button(page, 'Update line').click();
  await syncAfter(page, () => owner.share(draft));
  await button(page, 'Save draft').click();
  await expect(page.getByRole('alertdialog')).toContainText('Q-0001 was shared while you were editing');
  await button(page, 'Keep editing').click();
  await button(page, 'Save draft').click();
  await button(page.getByRole('alertdialog'), 'Keep as a revision').click();
  await expect(page.getByRole('heading', { name: 'Q-0001 v2' })).toBeVisible();
  await expect
    .poll(() => owner.list('/quotations', { order: 'newest' }))
    .toMatchObject([
      { status: 'draft', lines: [{ boxes: 20 }] },
      { status: 'superseded', lines: [{ boxes: 16 }] },
    ]);
});

test('Share works on the next tap after its answer was lost, and is logged once', async ({ page, shop: { owner } }) => {
  const { id } = await owner.addQuotation(await owner.addCustomer(), await owner.addProduct());
  await signIn(page, owner);
  await openQuotation(page);
  await loseFirstAnswer(page, 'share');
  await button(page, 'Share PDF').click();
  await expect(page.getByRole('alert')).toBeVisible();
  expect(await shareHtml(page)).toContain('₹18,880.00');
  expect((await owner.list('/activities', { entityId: id })).filter(({ action }) => action === 'share')).toHaveLength(1);
});

test('Revise works on the next tap after its answer was lost', async ({ page, shop: { owner } }) => {
  await owner.share(await owner.addQuotation(await owner.addCustomer(), await owner.addProduct()));
  await signIn(page, owner);
  await openQuotation(page);
  await loseFirstAnswer(page, 'revise');
  await button(page, 'Revise').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await button(page, 'Revise').click();
  await expect(page.getByRole('heading', { name: 'Q-0001 v2' })).toBeVisible();
  expect(await owner.list('/quotations')).toHaveLength(2);
});

test('an archived customer is restored, after asking, before a new quotation is shared', async ({ page, shop: { owner } }) => {
  const anita = await owner.addCustomer();
  await owner.addQuotation(anita, await owner.addProduct());
  await owner.call('PATCH', `/customers/${anita.id}`, { archived: true });
  const state = async () => [(await owner.item('GET', `/customers/${anita.id}`)).archived, (await owner.list('/quotations'))[0].status];
  await signIn(page, owner);
  await openQuotation(page);
  await button(page, 'Share PDF').click();
  await button(page.getByRole('alertdialog'), 'Cancel').click();
  expect(await state()).toEqual([true, 'draft']);
  await button(page, 'Share PDF').click();
  await button(page, 'Restore and share').click();
  await expect.poll(state).toEqual([false, 'sent']);
});

test('a sent quotation keeps its digit grouping, tax name and salesperson, and has contact buttons (L4)', async ({ page, shop }) => {
  const { owner, priya } = shop;
  await owner.call('PATCH', '/business', { taxName: 'GST', taxNumber: '29ABCDE1234F1Z5' });
  await priya.share(await priya.addQuotation(await priya.addCustomer(), await owner.addProduct({ rate: '10000' })));
  await owner.call('PATCH', '/business', { country: 'US', taxName: 'VAT', taxNumber: null });
  await signIn(page, owner);
  await openTab(page, 'Quotations');
  await expect(row(page, 'Q-0001')).toContainText('₹1,88,800.00');
  await row(page, 'Q-0001').click();
  await expect(button(page, /^(Call|WhatsApp|SMS)$/)).toHaveCount(3);
  const html = await shareHtml(page);
  for (const text of ['₹1,88,800.00', 'GST (18%)', 'GST no. 29ABCDE1234F1Z5', 'Priya Nair']) expect(html).toContain(text);
});
