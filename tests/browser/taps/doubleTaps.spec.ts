// The double taps that would do the most harm, each with its result spelled out. The other specs here go through every control.
import { button, fill, heading, row } from '../catalogue/catalogueSteps';
import { reminderCard } from '../reminders/reminderSteps';
import { openTab, shopTime, signIn, tab } from '../support/device';
import { doubleTap, tapQuickly } from '../support/finger';
import { expect, test } from '../support/fixtures';
import { GAPS_MS } from './compareTaps';
import { question, radio, sheet, withCalls } from './tapSteps';

const MINUTE = 60_000;

const statuses = async (person, path) => (await person.list(path)).map(({ status }) => status).sort();

async function openUpcoming(page, person) {
  await signIn(page, person);
  await openTab(page, 'Follow-ups');
  await page.getByRole('tab', { name: /^Upcoming/ }).tap();
}

async function expectOnlyFollowUps(page) {
  await expect(tab(page, 'Follow-ups')).toHaveAttribute('aria-selected', 'true');
  await expect(heading(page, 'Follow-ups')).toBeVisible();
  await expect(sheet(page).or(question(page))).toHaveCount(0);
}

for (const gap of GAPS_MS) {
  test.describe(`taps ${gap} ms apart`, () => {
    const twice = target => doubleTap(target, gap);

    test('Done, an outcome, the switch, Save and Undo', async ({ page, shop }) => {
      await withCalls(shop.priya, ['Anita', 'Bela', 'Chetan', 'Deepa']);
      await openUpcoming(page, shop.priya);
      // Each row's button lies over another part of the sheet.
      for (const name of ['Deepa', 'Chetan', 'Bela', 'Anita']) {
        await twice(button(page, `Done, ${name}`));
        await expect(sheet(page)).toContainText(name);
        await expect(sheet(page).getByRole('switch', { name: 'Schedule next' })).toBeChecked();
        await expect(sheet(page).getByRole('radiogroup', { name: 'Outcome' }).getByRole('radio', { checked: true })).toHaveCount(0);
        await expect(page.locator('input:focus, textarea:focus')).toHaveCount(0);
        await twice(button(sheet(page), 'Close'));
        await expectOnlyFollowUps(page);
      }
      await button(page, 'Done, Anita').tap();
      await twice(radio(page, 'Interested'));
      await expect(radio(page, 'Interested')).toBeChecked();
      await twice(sheet(page).getByRole('switch', { name: 'Schedule next' }));
      await expect(sheet(page).getByRole('switch', { name: 'Schedule next' })).not.toBeChecked();
      await twice(button(sheet(page), 'Save'));
      await expectOnlyFollowUps(page);
      await expect.poll(() => shop.priya.list('/follow-ups', { status: 'done' })).toMatchObject([{ result: 'interested' }]);
      await twice(button(page, 'Undo'));
      await expectOnlyFollowUps(page);
      await expect.poll(() => statuses(shop.priya, '/follow-ups')).toEqual(Array(4).fill('pending'));
    });

    test('a row, Move, a day and Schedule', async ({ page, shop }) => {
      const calls = await withCalls(shop.priya, ['Anita', 'Bela', 'Chetan', 'Deepa']);
      await openUpcoming(page, shop.priya);
      await twice(page.getByTestId('follow-up-row').getByText('Deepa'));
      await expect(sheet(page)).toContainText('Deepa');
      await button(sheet(page), 'Close').tap();
      for (const name of ['Deepa', 'Chetan', 'Bela']) {
        await twice(button(page, `Move, ${name}`));
        await expect(sheet(page)).toHaveAccessibleName('Move to');
        if (name !== 'Bela') await button(sheet(page), 'Close').tap();
      }
      await twice(button(sheet(page), /^Tomorrow/));
      await expectOnlyFollowUps(page);
      const moved = async () => (await shop.priya.list('/follow-ups')).filter(({ dueAt }) => !calls.some(call => call.dueAt === dueAt));
      await expect.poll(moved).toMatchObject([{ id: calls[1].id }]);

      await twice(button(page, 'Schedule'));
      await twice(row(sheet(page), 'Deepa'));
      await expect(sheet(page)).toHaveAccessibleName(/^Schedule/);
      await expect(sheet(page)).toContainText('Deepa');
      await twice(button(sheet(page), 'Save'));
      await expectOnlyFollowUps(page);
    });

    test('quick taps on different chips, and then Save, all count', async ({ page, shop }) => {
      await withCalls(shop.priya, ['Anita']);
      await openUpcoming(page, shop.priya);
      await button(page, 'Done, Anita').tap();
      const chips = ['No answer', 'Interested', /^Tomorrow/].map(name => radio(page, name));
      await tapQuickly([...chips, button(sheet(page), 'Save')], gap);
      await expect.poll(() => shop.priya.list('/follow-ups', { status: 'done' })).toMatchObject([{ result: 'interested' }]);
      const [next] = await shop.priya.list('/follow-ups', { status: 'pending' });
      expect(next.dueAt).toBe(shopTime(1, '10:00').toISOString());
    });

    test('a second tap that a busy page hears of late moves no focus', async ({ page, shop }) => {
      await withCalls(shop.priya, ['Anita']);
      await openUpcoming(page, shop.priya);
      await button(page, 'Done, Anita').tap();
      await doubleTap(button(sheet(page), 'Add a second number'), gap, 1_000);
      await expect(sheet(page).getByRole('textbox', { name: 'Second number' })).toBeFocused();
    });

    test('a new customer, a form’s question and Back', async ({ page, shop }) => {
      await signIn(page, shop.priya);
      await page.evaluate(() => navigation.addEventListener('navigate', ({ destination }) => (window.wentTo = destination.url)));
      await twice(tab(page, 'Customers'));
      await twice(button(page, 'Add customer').last());
      await fill(page, { Name: 'Anita Rao', Phone: '98450 12345' });
      await twice(button(page, 'Back'));
      await twice(button(question(page), 'Keep editing'));
      await expect(page.locator('input:focus, textarea:focus')).toHaveCount(0);
      await twice(button(page, 'Save'));
      await expect(heading(page, 'Anita Rao')).toBeVisible();
      await expect(sheet(page)).toHaveCount(0);
      expect(await page.evaluate(() => window.wentTo)).not.toMatch(/^tel:/);
      await twice(button(page, 'New project'));
      await twice(button(page, 'Back'));
      await expect(heading(page, 'Anita Rao')).toBeVisible();
      await twice(button(page, 'Back'));
      await twice(row(page, 'Anita Rao'));
      await button(page, 'Back').tap();
      await expect(heading(page, 'Customers')).toBeVisible();
      await expect.poll(() => shop.priya.list('/customers')).toHaveLength(1);
    });

    test('Save draft does not share it, and one answer does not answer the next question', async ({ page, shop }) => {
      const customer = await shop.priya.addCustomer();
      const product = await shop.owner.addProduct();
      const sent = await shop.priya.share(await shop.priya.addQuotation(customer, product));
      await shop.priya.addFollowUp(customer, { dueAt: shopTime(5, '10:00'), quotationId: sent.id });
      await shop.priya.addQuotation(customer, product);
      await signIn(page, shop.priya);
      await openTab(page, 'Quotations');
      await twice(button(page, /Q-0002/));
      await twice(button(page, 'Edit'));
      await fill(page, { 'Discount %': '10' });
      await twice(button(page, 'Save draft'));
      await expect(button(page, 'Share PDF')).toBeEnabled();
      await expect(sheet(page)).toHaveCount(0);

      await button(page, 'Back').tap();
      await button(page, /Q-0001/).tap();
      await twice(button(page, 'Rejected'));
      await twice(button(sheet(page), 'Mark rejected'));
      await expect(question(page)).toContainText('pending follow-up');
      await expect.poll(() => statuses(shop.priya, '/quotations')).toEqual(['draft', 'rejected']);
      expect(await statuses(shop.priya, '/follow-ups')).toEqual(['pending']);
    });

    test('Save leaves the question about an order to be read', async ({ page, shop }) => {
      const customer = await shop.priya.addCustomer();
      const { id } = await shop.priya.share(await shop.priya.addQuotation(customer, await shop.owner.addProduct()));
      await shop.priya.addFollowUp(customer, { dueAt: shopTime(5, '10:00'), quotationId: id });
      await openUpcoming(page, shop.priya);
      await button(page, 'Done, Anita Rao').tap();
      await radio(page, 'Ordered').tap();
      await twice(button(sheet(page), 'Save'));
      await twice(button(sheet(page), 'Mark accepted'));
      await expectOnlyFollowUps(page);
      await expect.poll(() => statuses(shop.priya, '/quotations')).toEqual(['accepted']);
    });

    test('stacked reminder cards answer for one customer', async ({ page, shop }) => {
      const dueAt = new Date(Date.now() + 10 * MINUTE);
      await withCalls(shop.priya, ['Anita', 'Bela', 'Chetan'], { dueAt });
      await signIn(page, shop.priya);
      await expect(reminderCard(page)).toContainText('2 more');
      await twice(button(reminderCard(page), 'In 1 hour'));
      await expect(reminderCard(page)).toContainText('1 more');
      const moved = async () => (await shop.priya.list('/follow-ups')).filter(call => call.dueAt !== dueAt.toISOString());
      await expect.poll(moved).toHaveLength(1);

      const [name] = /Anita|Bela|Chetan/.exec(await reminderCard(page).textContent());
      await twice(button(reminderCard(page), 'Done'));
      await expect(sheet(page)).toContainText(name);
      await expect(button(reminderCard(page), 'Done')).toBeVisible();
    });
  });
}
