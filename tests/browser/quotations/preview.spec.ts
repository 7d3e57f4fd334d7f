import { expectAccessible } from '../support/accessibility';
import { goOffline, goOnline, openTab, scrollToEnd, shopTime, signIn } from '../support/device';
import { expect, test } from '../support/fixtures';
import { addPicturedProduct, button, openQuotation, printPdf, shareHtml, sharePdf, shown } from '../support/quotations';

const question = page => page.getByRole('alertdialog');
const dayFromToday = days => shopTime(days, '12:00').toISOString().slice(0, 10);

test('N3: accepting asks first, works offline, wins the project and offers to cancel the follow-up', async ({ page, shop: { owner } }) => {
  const customer = await owner.addCustomer();
  const project = await owner.addProject(customer);
  await owner.addFollowUp(customer, { dueAt: shopTime(3, '11:00') });
  await owner.share(await owner.addQuotation(customer, await addPicturedProduct(owner), { projectId: project.id }));
  await signIn(page, owner);
  await openQuotation(page);
  await expectAccessible(page);
  await goOffline(page);

  await button(page, 'Accepted').click();
  await expect(question(page)).toContainText('This cannot be taken back.');
  await button(question(page), 'Cancel').click();
  await button(page, 'Accepted').click();
  await button(question(page), 'Mark accepted').click();
  await button(question(page), 'Cancel follow-up').click();
  await expect(shown(page, 'Pending sync')).toBeVisible();
  await expect(button(page, /^(Accepted|Rejected|Revise|Edit)$/)).toHaveCount(0);

  await goOnline(page);
  const statuses = () => Promise.all(['/quotations', '/projects', '/follow-ups'].map(async path => (await owner.list(path))[0].status));
  await expect.poll(statuses).toEqual(['accepted', 'won', 'cancelled']);
});

test('C9: an expired quotation is renewed and accepted from its page', async ({ page, shop: { owner } }) => {
  await owner.share(await owner.addQuotation(await owner.addCustomer(), await owner.addProduct(), { validUntil: dayFromToday(0) }));
  await signIn(page, owner);
  await goOffline(page);
  await page.clock.setSystemTime(shopTime(2, '12:00'));
  await page.reload();
  await openQuotation(page);
  await expect(button(page, 'Accepted')).toHaveCount(0);
  await button(page, 'Renew and accept').click();
  await button(question(page), 'Renew and accept').click();
  await expect(page.getByRole('heading', { name: 'Q-0001 v2' })).toBeVisible();
  await expect(shown(page, /^Accepted on/)).toBeVisible();
});

test('a rejected quotation can be revised, and deleting that draft brings it back', async ({ page, shop: { owner } }) => {
  await owner.share(await owner.addQuotation(await owner.addCustomer(), await owner.addProduct()));
  await signIn(page, owner);
  await openQuotation(page);
  await expect(button(page, 'Delete draft')).toHaveCount(0);
  await button(page, 'Rejected').click();
  await expect(page.getByRole('dialog')).toContainText('This cannot be taken back.');
  await button(page, 'Mark rejected').click();
  await button(page, 'Revise').click();

  await button(page, 'Delete draft').click();
  await expect(question(page)).toContainText('Version 1 becomes the current one again.');
  await button(question(page), 'Delete').click();
  await expect(button(page, /^Q-0001 /)).toHaveText([/Rejected/]);
  await expect.poll(() => owner.list('/quotations')).toMatchObject([{ version: 1, status: 'rejected' }]);
});

test('N2: sharing proposes a follow-up about the quotation, unless there is one', async ({ page, shop: { owner } }) => {
  const { id } = await owner.addQuotation(await owner.addCustomer(), await owner.addProduct());
  await signIn(page, owner);
  await openQuotation(page);
  await shareHtml(page);
  await button(page.getByRole('dialog', { name: 'Follow up on this quotation?' }), /^(Save|Schedule)$/).click();
  await expect.poll(() => owner.list('/follow-ups')).toMatchObject([{ quotationId: id }]);

  await shareHtml(page);
  await button(page, 'Schedule follow-up').click();
  await expect(page.getByRole('dialog')).toHaveAccessibleName('Schedule a follow-up');
});

test('a draft with no lines, or past its date, says why it cannot be shared', async ({ page, shop: { owner } }) => {
  const [customer, product] = await Promise.all([owner.addCustomer(), owner.addProduct()]);
  await owner.addQuotation(customer, product, { lines: [] });
  await owner.addQuotation(customer, product, { validUntil: dayFromToday(-2) });
  await signIn(page, owner);
  for (const [number, reason] of Object.entries({ 'Q-0001': /^Add at least one line/, 'Q-0002': /^The validity date has passed/ })) {
    await openQuotation(page, number);
    await expect(shown(page, reason)).toBeVisible();
    await expect(button(page, 'Share PDF')).toHaveCount(0);
    await button(page, 'Back').click();
  }
});

test('a long PDF repeats its headings and number, and holds typed text as it was typed', async ({ page, shop: { owner } }) => {
  const name = `<b>Onyx</b> & "Honey" 'Gold' Мрамор`;
  const prefix = `K'</style>`;
  const product = await addPicturedProduct(owner, { name });
  await owner.call('PATCH', '/business', { quotePrefix: prefix, terms: 'Breakage < 2% is normal', logoUrl: product.imageUrl });
  const lines = Array.from({ length: 60 }, () => ({ productId: product.id, boxes: 1 }));
  await owner.addQuotation(await owner.addCustomer({ name: '<img src=x> Rao' }), product, { lines });
  await signIn(page, owner);
  await openQuotation(page, `${prefix}0001`);

  const { pages, text } = await sharePdf(page);
  expect(pages.length).toBeGreaterThan(2);
  for (const onPage of pages.filter(onPage => onPage.includes(name))) expect(onPage.replaceAll(' ', '')).toContain('QUANTITYRATEAMOUNT');
  for (const onPage of pages) expect(onPage).toContain(`Quotation ${prefix}0001`);
  expect(text.split(name)).toHaveLength(61);
  for (const expected of ['Kaveri Tiles', '<img src=x> Rao', 'Total ₹70,800.00', 'Breakage < 2% is normal'])
    expect(text).toContain(expected);
});

test('the subtotal and the total stay on one page, wherever the last line ends', async ({ page, shop: { owner } }) => {
  const product = await owner.addProduct();
  const lines = Array.from({ length: 30 }, () => ({ productId: product.id, boxes: 1 }));
  await owner.addQuotation(await owner.addCustomer(), product, { lines });
  await signIn(page, owner);
  await openQuotation(page);
  const html = await shareHtml(page);

  const pagesWithTotal = new Set();
  for (let points = 0; points <= 200; points += 25) {
    const { pages } = await printPdf(page, html.replace('<header>', `<header style="padding-top: ${points}pt">`));
    const pageWith = text => pages.findIndex(onPage => onPage.includes(text)) + 1;
    expect(pageWith('Total ₹35,400.00'), `pushed down ${points} points`).toBe(pageWith('Subtotal'));
    pagesWithTotal.add(pageWith('Subtotal'));
  }
  expect([...pagesWithTotal]).toEqual([2, 3]);
});

test('the list pages through closed quotations, and filters by status, month and staff', async ({ page, shop: { owner, priya } }) => {
  const [customer, product] = await Promise.all([priya.addCustomer(), owner.addProduct()]);
  for (let made = 0; made < 35; made += 1) {
    const { id } = await priya.share(await priya.addQuotation(customer, product));
    await priya.call('PATCH', `/quotations/${id}`, { status: 'rejected' });
  }
  await owner.addQuotation(customer, product);
  await signIn(page, owner);
  await openTab(page, 'Quotations');
  await expect(button(page, /^Q-0035 /)).toContainText('Rejected');
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Rejected' }).click();
  await button(page, /^Q-0035 /).hover();
  await scrollToEnd(button(page, /^Q-0001 /));
  await expect(shown(page, '35 quotations')).toBeVisible();
  await button(page, /^Q-0001 /).click();
  await expect(shown(page, 'Statuario White')).toBeVisible();
  await button(page, 'Back').click();

  await page.getByRole('radio', { name: 'Draft' }).click();
  await expect(shown(page, '1 quotation')).toBeVisible();
  await button(page, 'Staff: All staff').click();
  await page.getByRole('dialog').getByText('Priya Nair').click();
  await expect(shown(page, 'No quotation matches')).toBeVisible();
  await expectAccessible(page);

  await goOffline(page);
  await button(page, 'Clear filters').click();
  await page.getByRole('checkbox', { name: 'This month' }).click();
  await expect(shown(page, /^No connection\. Some older/)).toBeVisible();
});
