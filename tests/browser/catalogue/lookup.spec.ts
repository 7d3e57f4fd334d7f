import { expectAccessible } from '../support/accessibility';
import { goOffline, openTab, shopTime, signIn } from '../support/device';
import { expect, test } from '../support/fixtures';
import { openQuotation } from '../support/quotations';
import { button, choose, field, fill, heading, openFromMore, row, shown } from './catalogueSteps';

const CUSTOMER_SEARCH = 'Search by name or phone';
const QUOTATION_SEARCH = 'Search by number, name or phone';

// Rows are recycled, so their order in the page is not the list's.
const listedNumbers = async page => (await row(page, 'Q-000').allTextContents()).map(text => text.slice(0, 6)).sort();

test('one rule finds customers and products: any order, either phone, with or without marks', async ({ page, shop: { owner } }) => {
  await owner.addCustomer({ name: 'Ramesh Kumar Patil', phone: '9845022222', otherPhone: '9845033333' });
  await owner.addCustomer({ name: 'مُحَمَّد' });
  await owner.addCustomer({ name: 'ज़ोया ख़ान' });
  await owner.addProduct({ name: 'Crème Marfil' });
  await owner.addProduct({ name: 'Slate Grey', code: 'SG-36' });
  await signIn(page, owner);
  await openTab(page, 'Customers');
  const searches = { 'Patil Ramesh': 'Ramesh', محمد: 'مُحَمَّد', 'ramesh 98450': 'Ramesh', खान: 'ज़ोया', '33333 patil': 'Ramesh' };
  for (const [typed, name] of Object.entries(searches)) {
    await field(page, CUSTOMER_SEARCH).fill(typed);
    await expect(row(page, 'Meera Shah')).toHaveText([new RegExp(name)]);
  }
  await openFromMore(page, 'Products');
  await field(page, 'Search by name, code or size').fill('600×600 marfil, creme');
  await expect(row(page, 'Glossy')).toHaveText([/Crème Marfil/]);
});

test('a search finds an archived customer, and says when a filter hides a match', async ({ page, shop: { owner } }) => {
  const anita = await owner.addCustomer();
  await owner.call('PATCH', `/customers/${anita.id}`, { archived: true });
  await signIn(page, owner);
  await openTab(page, 'Customers');
  await choose(page, 'Open inquiries');
  await field(page, CUSTOMER_SEARCH).fill('rao');
  await expect(shown(page, 'The filters hide 1 customer')).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect(row(page, 'Anita Rao')).toContainText('Archived');
});

test('a search that finds nobody starts the form, and from a quotation the draft gets the customer', async ({ page, shop: { owner } }) => {
  await Promise.all([owner.addCustomer(), owner.addProduct()]);
  await signIn(page, owner);
  await openTab(page, 'Customers');
  await field(page, CUSTOMER_SEARCH).fill('98450 22222');
  await expect(shown(page, 'No customer found')).toBeVisible();
  await button(page, 'Add customer').click();
  await expect(field(page, 'Phone')).toHaveValue('98450 22222');
  await expect(field(page, 'Name')).toHaveValue('');

  await openTab(page, 'Quotations');
  await button(page, 'New quotation').click();
  await field(page, 'Discount %').fill('7');
  await button(page, 'Choose a customer').click();
  await field(page, CUSTOMER_SEARCH).fill('Ramesh Patil 98450 33333');
  await expect(page.getByRole('dialog')).toContainText('No customer found');
  await button(page, 'Add customer').click();
  await expect(field(page, 'Name')).toHaveValue('Ramesh Patil');
  await fill(page, { Notes: 'Came with his architect' });
  await button(page, 'Save').click();
  await expect(row(page, 'Ramesh Patil')).toContainText('98450 33333');
  await button(page, 'Save draft').click();
  await expect.poll(() => owner.list('/quotations')).toHaveLength(1);
  const [ramesh] = await owner.list('/customers', { search: 'ramesh' });
  expect(await owner.list('/quotations')).toMatchObject([{ customerId: ramesh.id, discountPercent: '7' }]);
});

test('quotations are searched, and a row gives its last day, next step and salesperson', async ({ page, shop: { owner, priya } }) => {
  const [anita, ramesh] = [await priya.addCustomer(), await priya.addCustomer({ name: 'Ramesh Kumar Patil' })];
  const product = await owner.addProduct();
  await priya.addFollowUp(anita, { dueAt: shopTime(2, '11:00'), channel: 'visit' });
  await priya.share(await priya.addQuotation(anita, product, { validUntil: '2150-03-02' }));
  await priya.addQuotation(ramesh, product);
  const { id } = await priya.share(await priya.addQuotation(ramesh, product));
  await priya.call('PATCH', `/quotations/${id}`, { status: 'rejected' });
  await signIn(page, owner);
  await openTab(page, 'Quotations');
  await expect(row(page, 'Q-0001')).toContainText(/Anita Rao.*Visit \w{3} \d+ \w{3}.*Until Mon 2 Mar 2150by Priya Nair/);
  await expect(row(page, 'Q-0002')).toContainText('No next step');
  await expect(row(page, 'Q-0003')).not.toContainText('No next step');
  await expectAccessible(page);

  await field(page, QUOTATION_SEARCH).fill('patil ramesh');
  await expect.poll(() => listedNumbers(page)).toEqual(['Q-0002', 'Q-0003']);
  await field(page, QUOTATION_SEARCH).fill('q0001');
  await expect(row(page, 'Q-000')).toHaveText([/Q-0001/]);
  await field(page, QUOTATION_SEARCH).fill('nobody');
  await expect(shown(page, 'No quotation matches')).toBeVisible();

  // The rejected one is only in the server's first page, which the device kept.
  await goOffline(page);
  await page.reload();
  await openTab(page, 'Quotations');
  await expect.poll(() => listedNumbers(page)).toEqual(['Q-0001', 'Q-0002', 'Q-0003']);
});

test('a quotation leads to its newer version, its project and its customer', async ({ page, shop: { owner } }) => {
  const anita = await owner.addCustomer();
  const project = await owner.addProject(anita);
  const first = await owner.share(await owner.addQuotation(anita, await owner.addProduct(), { projectId: project.id }));
  const { id } = await owner.share(await owner.item('POST', `/quotations/${first.id}/revise`, {}));
  await owner.call('PATCH', `/quotations/${id}`, { status: 'accepted' });
  await signIn(page, owner);
  await openQuotation(page);
  await row(page, 'Newer version').click();
  await expect(heading(page, 'Q-0001 v2')).toBeVisible();
  await expectAccessible(page);
  for (const name of ['Kitchen', 'Anita Rao']) {
    await row(page, name).click();
    await expect(heading(page, name)).toBeVisible();
    await button(page, 'Back').click();
  }
});

test('a list opened from a tile shows its filters, which can be cleared, and says what a colleague now has', async ({
  page,
  shop: { owner, priya, rahul },
}) => {
  const [anita, product] = await Promise.all([priya.addCustomer(), owner.addProduct()]);
  await Promise.all([priya.addProject(anita), priya.addProject(anita, { name: 'Old house', status: 'won' })]);
  await Promise.all([priya.addQuotation(anita, product), owner.addQuotation(anita, product)]);
  const { customerId } = await priya.addQuotation(await priya.addCustomer({ name: 'Vikram Joshi' }), product);
  await owner.call('PATCH', `/customers/${customerId}`, { assignedUserId: rahul.id });
  await signIn(page, priya);
  await button(page, /Active project/).click();
  await expect(shown(page, '1 project')).toBeVisible();
  await choose(page, 'All');
  await expect(shown(page, '2 projects')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, /Draft/).click();
  await expect(shown(page, '1 quotation')).toBeVisible();
  await expect(shown(page, '1 more is now with a colleague.')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Draft' })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'This month' })).toBeChecked();
  await page.getByRole('checkbox', { name: 'Made by me' }).click();
  await expect(shown(page, '2 quotations')).toBeVisible();
});
