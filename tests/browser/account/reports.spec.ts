import { randomUUID } from 'node:crypto';
import { TIME_ZONE } from '../../support/phoneBrowser';
import { expectAccessible } from '../support/accessibility';
import { goOffline, goOnline, shopTime, signIn } from '../support/device';
import { expect, test } from '../support/fixtures';
import { button, chooseStaff, field, openFromMore } from './accountSteps';

const day = (fromToday: number) => shopTime(fromToday, '12:00').toLocaleDateString('en-CA', { timeZone: TIME_ZONE });
const card = (page, name: string) => page.getByRole('group', { name, exact: true });
const expectLines = (locator, lines: string) => expect.poll(async () => (await locator.innerText()).replace(/\s+/g, ' ')).toBe(lines);

test('N6: the follow-up report shows each person’s due, done, late, open and cancelled follow-ups, and their outcomes', async ({
  page,
  shop,
}) => {
  const { priya, rahul } = shop;
  const [anita, bala] = [await priya.addCustomer(), await rahul.addCustomer({ name: 'Bala Iyer' })];
  const due = (seller, customer, days: number) => seller.addFollowUp(customer, { dueAt: shopTime(days, '11:00') });
  const complete = (seller, { id }, days: number, result?: string) =>
    seller.call('POST', `/follow-ups/${id}/complete`, { result, completedAt: shopTime(days, '18:00') });
  await complete(priya, await due(priya, anita, -5), -5, 'interested');
  await complete(priya, await due(priya, anita, -4), -4);
  await complete(priya, await due(priya, anita, -4), -2, 'no_answer');
  await due(priya, anita, -3);
  await priya.call('POST', `/follow-ups/${(await due(priya, anita, -3)).id}/cancel`, {});
  await priya.call('POST', '/follow-ups/log', { id: randomUUID(), customerId: anita.id, channel: 'call', result: 'will_visit' });
  await due(priya, anita, -20);
  const moved = await due(rahul, bala, -6);
  await rahul.call('PATCH', `/follow-ups/${moved.id}`, { dueAt: shopTime(-1, '11:00') });
  await complete(rahul, moved, -1, 'ordered');

  await signIn(page, shop.owner);
  await openFromMore(page, 'Reports');
  await field(page, 'From').fill(day(-10));
  await expectLines(
    card(page, 'Follow-ups: Priya Nair'),
    'Priya Nair 3 of 4 done 75% 5 due On the day 2 Done late 1 Still open 1 Cancelled 1 Times put off 0 Outcomes No answer 1 Interested 1 None given 1'
  );
  await expectLines(
    card(page, 'Follow-ups: Rahul Verma'),
    'Rahul Verma 1 of 1 done 100% 1 due On the day 0 Done late 1 Still open 0 Cancelled 0 Times put off 1 Outcomes Ordered 1'
  );
  await expect(card(page, 'Follow-ups: All staff')).toContainText('4 of 5 done80%');
  await expectAccessible(page);

  await chooseStaff(page, 'Priya Nair');
  await field(page, 'From').fill(day(-20));
  await field(page, 'To').fill(day(-5));
  await expect(page.getByRole('group', { name: /^Follow-ups: / })).toHaveText([/^Priya Nair1 of 2 done50%/]);
});

test('quotations by status, conversion and value by staff', async ({ page, shop }) => {
  const { owner, priya, rahul } = shop;
  const product = await owner.addProduct();
  const quote = async seller => seller.addQuotation(await seller.addCustomer(), product, { discountPercent: 10 });
  await quote(priya);
  await rahul.share(await quote(rahul));
  await rahul.call('PATCH', `/quotations/${(await rahul.share(await quote(rahul))).id}`, { status: 'rejected' });
  await priya.call('PATCH', `/quotations/${(await priya.share(await quote(priya))).id}`, { status: 'accepted' });

  await signIn(page, owner);
  await button(page, 'Reports').click();
  await expectLines(
    card(page, 'Quotations by status'),
    'Draft · 1 ₹16,992.00 Sent · 1 ₹16,992.00 Accepted · 1 ₹16,992.00 Rejected · 1 ₹16,992.00 Expired · 0 ₹0.00'
  );
  await expectLines(card(page, 'Conversion rate'), 'Conversion rate 1 accepted so far, of 3 first shared on these days 33.3%');
  await expect(card(page, 'Accepted value by staff')).toContainText('Priya Nair · 1₹16,992.00');
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Last month' }).click();
  await expect(page.getByText('No quotations were made on these days.')).toBeVisible();
  await expect(page.getByText('No follow-ups were due on these days.')).toBeVisible();
});

test('today’s report keeps the dashboard’s person, and has their losses, new inquiries and projects', async ({ page, shop }) => {
  const { owner, priya, rahul } = shop;
  for (const [seller, lostReason] of [
    [priya, 'price'],
    [priya, 'price'],
    [rahul, 'bought_elsewhere'],
  ] as const) {
    const customer = await seller.addCustomer();
    await seller.addProject(customer, { status: 'measured' });
    const contact = { id: randomUUID(), customerId: customer.id, channel: 'call', result: 'not_interested', lostReason };
    await seller.call('POST', '/follow-ups/log', contact);
  }
  await priya.addFollowUp(await priya.addCustomer(), { dueAt: shopTime(0, '12:00') });

  await signIn(page, owner);
  await chooseStaff(page, 'Priya Nair');
  await button(page, 'Reports').click();
  await page.getByRole('radio', { name: 'Today' }).click();
  await expect(field(page, 'From')).toHaveValue(day(0));
  await expect(button(page, 'Staff: Priya Nair')).toBeVisible();
  await expectLines(card(page, 'Why sales were lost'), 'Price 2');
  await expectLines(card(page, 'New inquiries'), 'New inquiries Customers added on these days 3');
  await expect(card(page, 'Projects by status')).toContainText('Measured2');
  const nothingDone = card(page, 'Follow-ups: Priya Nair');
  await expect(nothingDone).toContainText('0 of 1 done0%');
  await expect(nothingDone.getByTestId('share-bar')).toHaveJSProperty('childElementCount', 0);
  await expectAccessible(page);
});

test('a backwards range is refused, and a new one needs a connection', async ({ page, shop }) => {
  await signIn(page, shop.priya);
  await goOffline(page);
  await openFromMore(page, 'Reports');
  await expect(page.getByText('This needs a connection', { exact: true })).toBeVisible();
  await goOnline(page);
  await expect(page.getByText('No follow-ups were due on these days.')).toBeVisible();
  await field(page, 'From').fill(day(1));
  await expect(page.getByRole('alert')).toContainText('“From” must be on or before “To”');
  await expect(field(page, 'From')).toHaveValue(day(1));
});
