import { expectAccessible } from '../support/accessibility';
import { goOffline, openTab, shopTime, signIn } from '../support/device';
import { expect, test } from '../support/fixtures';
import { addFirstCustomer, button, chooseStaff, heading } from './accountSteps';

/** Every customer is "Buyer N" and every project "Site N", so that rows can be counted. */
async function fillShop({ owner, priya, rahul }) {
  const product = await owner.addProduct();
  const buyers = [];
  for (const seller of [priya, priya, priya, priya, rahul, rahul])
    buyers.push(await seller.addCustomer({ name: `Buyer ${buyers.length}` }));
  const [dueToday, overdue, ordered, archived, quoted] = buyers;
  await priya.addFollowUp(dueToday, { dueAt: shopTime(0, '12:00') });
  await priya.addFollowUp(overdue, { dueAt: shopTime(-2, '12:00') });
  await rahul.addFollowUp(quoted, { dueAt: shopTime(-1, '12:00') });
  await priya.addProject(dueToday, { name: 'Site 1' });
  await priya.addProject(overdue, { name: 'Site 2' });
  await priya.addProject(overdue, { name: 'Site 3', status: 'lost' });
  await rahul.addProject(quoted, { name: 'Site 4' });
  await priya.addQuotation(dueToday, product);
  await owner.addQuotation(dueToday, product);
  await rahul.share(await rahul.addQuotation(quoted, product));
  const won = await priya.share(await priya.addQuotation(ordered, product, { discountPercent: 10 }));
  await priya.call('PATCH', `/quotations/${won.id}`, { status: 'accepted' });
  await priya.call('PATCH', `/customers/${archived.id}`, { archived: true });
}

const ROWS = {
  'Due today': /^Done, /,
  Overdue: /^Done, /,
  'No next step': /^Schedule.*Buyer/,
  'Open inquiries': /^Buyer/,
  'Active projects': /^Site/,
  Draft: /^Q-\d/,
  Sent: /^Q-\d/,
  Accepted: /^Q-\d/,
};

async function expectTilesToMatchLists(page, figures: number[]) {
  for (const [index, [label, row]] of Object.entries(ROWS).entries()) {
    await button(page, `${figures[index]} ${label}`).click();
    await expect(heading(page, 'Dashboard')).toBeHidden();
    await expect(button(page, row), label).toHaveCount(figures[index]);
    await (index < 2 ? openTab(page, 'Dashboard') : button(page, 'Back').click());
  }
}

test('each tile equals the length of the list that it opens, for all staff and for one', async ({ page, shop }) => {
  await fillShop(shop);
  await signIn(page, shop.owner);
  await expect(button(page, '₹16,992.00 Accepted value')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Accepted value, 6 months: (\w+ ₹0\.00, ){5}\w+ ₹16,992\.00$/ })).toBeVisible();
  await expect(button(page, /^Add (your first product|customer)/)).toHaveCount(0);
  await expectAccessible(page);
  await expectTilesToMatchLists(page, [1, 2, 1, 4, 3, 2, 1, 1]);
  expect(await shop.owner.call('GET', '/dashboard')).toMatchObject({
    ...{ followUpsToday: 1, followUpsOverdue: 2, noNextStep: 1, openInquiries: 4, activeProjects: 3 },
    quotationsThisMonth: { draft: 2, sent: 1, accepted: 1 },
  });

  await chooseStaff(page, 'Rahul Verma');
  await expect(button(page, '₹0.00 Accepted value')).toBeVisible();
  await expectTilesToMatchLists(page, [0, 1, 1, 2, 1, 0, 1, 0]);
});

test('a salesperson sees only their own figures, with no staff switch', async ({ page, shop }) => {
  await fillShop(shop);
  await signIn(page, shop.priya);
  await expectTilesToMatchLists(page, [1, 1, 0, 2, 2, 1, 0, 1]);
  await expect(button(page, /^Staff: /)).toHaveCount(0);
});

test('N7: the owner has a line for each person, and each figure opens its list', async ({ page, shop }) => {
  const { owner, priya } = shop;
  await fillShop(shop);
  const called = await priya.addFollowUp(await priya.addCustomer({ name: 'Buyer called' }));
  await priya.call('POST', `/follow-ups/${called.id}/complete`, { result: 'interested' });
  await signIn(page, owner);
  await expectAccessible(page);
  const lists: [figure: string, row: RegExp, buyers: string[]][] = [
    ['1 done today, Priya Nair', /Interested/, ['called']],
    ['1 left today, Priya Nair', ROWS['Due today'], ['0']],
    ['1 overdue, Priya Nair', ROWS.Overdue, ['1']],
    ['1 with no next step, Priya Nair', ROWS['No next step'], ['called']],
    ['0 done today, Rahul Verma', /Interested/, []],
    ['1 overdue, Rahul Verma', ROWS.Overdue, ['4']],
    ['0 left today, Rahul Verma', ROWS['Due today'], []],
    ['1 with no next step, Rahul Verma', ROWS['No next step'], ['5']],
  ];
  for (const [figure, row, buyers] of lists) {
    await button(page, figure).click();
    await expect(heading(page, 'Dashboard')).toBeHidden();
    await expect(button(page, row), figure).toHaveCount(buyers.length);
    for (const buyer of buyers) await expect(button(page, row), figure).toHaveAccessibleName(new RegExp(`Buyer ${buyer}`));
    await (figure.includes('next step') ? button(page, 'Back').click() : openTab(page, 'Dashboard'));
  }
});

test('N7: a salesperson completes their next follow-up from the dashboard, and the one after takes its place', async ({ page, shop }) => {
  await fillShop(shop);
  await signIn(page, shop.priya);
  await expect(heading(page, 'Today, by person')).toHaveCount(0);
  await button(page, 'Done, Buyer 0').click();
  await page.getByRole('radio', { name: 'Needs time', exact: true }).click();
  await button(page, 'Save').click();
  await expect(button(page, '0 Due today')).toBeVisible();
  await expect(button(page, /^Done, /)).toHaveAccessibleName('Done, Buyer 1');
});

test('a reassignment leaves a salesperson’s sale with them, and its list says where it went', async ({ page, shop }) => {
  const { owner, priya, rahul } = shop;
  await fillShop(shop);
  const [{ customerId }] = await priya.list('/quotations', { status: 'accepted' });
  await owner.call('PATCH', `/customers/${customerId}`, { assignedUserId: rahul.id });
  await signIn(page, priya);
  await expect(button(page, '₹16,992.00 Accepted value')).toBeVisible();
  await button(page, '1 Accepted').click();
  await expect(page.getByText('1 more is now with a colleague.')).toBeVisible();
  await expect(button(page, ROWS.Accepted)).toHaveCount(0);
});

test('a list that a tile opens shows its filters, and each can be cleared', async ({ page, shop }) => {
  await fillShop(shop);
  await signIn(page, shop.priya);
  await button(page, '1 Draft').click();
  await expect(page.getByRole('radio', { name: 'Draft' })).toBeChecked();
  await page.getByText('Made by me').click();
  await expect(button(page, ROWS.Draft)).toHaveCount(2);
  await page.getByRole('radio', { name: 'All' }).click();
  await expect(button(page, /^Q-\d/)).toHaveCount(3);
});

test('offline, Accepted equals its list before a sync, and starts from nothing in a new month', async ({ page, shop }) => {
  await fillShop(shop);
  await page.clock.install();
  await signIn(page, shop.owner);
  await expect(page.getByRole('img', { name: /^Accepted value, 6 months/ })).toBeVisible();
  await goOffline(page);
  await button(page, '1 Sent').click();
  await button(page, ROWS.Sent).click();
  await button(page, 'Accepted').click();
  await button(page.getByRole('alertdialog'), 'Mark accepted').click();
  await expect(page.getByText(/^Accepted on /)).toBeVisible();
  await page.reload();
  await expect(button(page, '₹35,872.00 Accepted value')).toBeVisible();
  await button(page, '2 Accepted').click();
  await expect(button(page, ROWS.Accepted)).toHaveCount(2);

  await page.clock.setSystemTime(shopTime(31, '12:00'));
  await page.reload();
  await expect(button(page, '₹0.00 Accepted value')).toBeVisible();
  await expect(button(page, '0 Draft')).toBeVisible();
  await button(page, '0 Accepted').click();
  await expect(heading(page, 'Quotations')).toBeVisible();
  await expect(button(page, ROWS.Accepted)).toHaveCount(0);
});

test('offline, the last figures stay and unsent work is counted', async ({ page, shop }) => {
  await signIn(page, shop.priya);
  await expect(button(page, '₹0.00 Accepted value')).toBeVisible();
  await expect(button(page, /^Add your first product/)).toHaveCount(0);
  await goOffline(page);
  await addFirstCustomer(page);
  await page.reload();
  for (const tile of ['1 Open inquiries', '1 No next step', '₹0.00 Accepted value']) await expect(button(page, tile)).toBeVisible();
  await expect(page.getByText('This is what was last loaded')).toBeVisible();
  await expectAccessible(page);
});

test('the figures refresh on opening and every 60 seconds, but not while out of view', async ({ page, shop }) => {
  const product = await shop.owner.addProduct();
  const sell = async () => {
    const sent = await shop.priya.share(await shop.priya.addQuotation(await shop.priya.addCustomer(), product));
    await shop.priya.call('PATCH', `/quotations/${sent.id}`, { status: 'accepted' });
  };
  await page.clock.install();
  await signIn(page, shop.owner);
  await expect(button(page, '0 Accepted')).toBeVisible();
  await sell();
  await page.clock.fastForward(60_000);
  await expect(button(page, '1 Accepted')).toBeVisible();

  await openTab(page, 'More');
  await expect(heading(page, 'More')).toBeVisible();
  let asked = 0;
  page.on('request', request => (asked += Number(request.url().includes('/dashboard'))));
  await Promise.all([page.waitForResponse(/\/sync\?/), page.clock.fastForward(60_000)]);
  await sell();
  await shop.rahul.addCustomer();
  expect(asked).toBe(0);
  await openTab(page, 'Dashboard');
  await expect(button(page, '2 Accepted')).toBeVisible();
  await expect(button(page, '1 Open inquiries')).toBeVisible();
});
