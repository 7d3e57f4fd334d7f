import { openShop } from '../../support/openShop';
import { startServerProcess } from '../../support/serverProcess';
import { expectAccessible } from '../support/accessibility';
import { goOffline, goOnline, openTab } from '../support/device';
import { expect, test } from '../support/fixtures';
import {
  at,
  button,
  chip,
  complete,
  day,
  expectOnServer,
  expectRecord,
  isoDay,
  nextSync,
  openCustomer,
  question,
  sheet,
  startMorning,
  tick,
  timeline,
  withFollowUp,
  withSentQuotation,
} from './followUpScreens';

async function logOutcome(page, outcome) {
  await button(page, 'Log a contact').click();
  await chip(page, outcome).click();
  await button(sheet(page), 'Save').click();
}

test('S11, C8: scheduled from the customer’s page, then Ordered offline, the sent quotation is offered', async ({ page, shop }) => {
  const { links } = await withSentQuotation(shop);
  await startMorning(page, shop.priya);
  await openCustomer(page, 'Anita Rao');
  await goOffline(page);
  await button(page, 'Schedule').click();
  await expect(sheet(page)).toContainText('Anita Rao · Q-0001 · Kitchen');
  await button(sheet(page), 'Save').click();
  await complete(page, 'Anita Rao', 'Ordered');
  await expect(sheet(page).getByRole('radio', { name: /^Q-0001 · ₹16,992.00/ })).toBeChecked();
  await expect(sheet(page)).toContainText('Kitchen becomes Won. Accepted and Rejected cannot be taken back.');
  await button(sheet(page), 'Mark accepted').dblclick();
  await expect(timeline(page)).toContainText('Quotation Q-0001 accepted');
  await goOnline(page);
  await expectOnServer(shop.priya, {}, [{ status: 'done', ...links }]);
  await expectRecord(shop.priya, `/quotations/${links.quotationId}`, { status: 'accepted' });

  await button(timeline(page), 'Undo').click();
  await expect(page.getByText('Undone. The note stays in the timeline. Q-0001 stays Accepted.')).toBeVisible();
});

test('C8: Not interested rejects, loses and cancels as one, with the reason, and leaves another project alone', async ({ page, shop }) => {
  const { customer, links } = await withSentQuotation(shop);
  const terrace = await shop.priya.addProject(customer, { name: 'Terrace' });
  for (const dueAt of [at(0, '10:30'), at(5)]) await shop.priya.addFollowUp(customer, { dueAt, ...links });
  await shop.priya.addFollowUp(customer, { dueAt: at(9), channel: 'visit', projectId: terrace.id });
  await startMorning(page, shop.priya);
  await button(page, 'Done, Anita Rao').click();
  await chip(page, 'Not interested').click();
  await chip(page, 'Bought elsewhere').click();
  await expectAccessible(page);
  await button(sheet(page), 'Save').click();
  for (const name of ['Mark Q-0001 rejected', 'Mark “Kitchen” as Lost', `Cancel the call on ${day(5)}`])
    await expect(tick(page, name)).toBeChecked();
  for (const name of ['Mark “Terrace” as Lost', `Cancel the visit on ${day(9)}`]) await expect(tick(page, name)).not.toBeChecked();
  await expectAccessible(page);
  await button(sheet(page), 'Confirm').click();
  await expectOnServer(shop.priya, {}, [
    { status: 'done', lostReason: 'bought_elsewhere' },
    { status: 'cancelled' },
    { status: 'pending' },
  ]);
  await expectRecord(shop.priya, `/quotations/${links.quotationId}`, { status: 'rejected', lostReason: 'bought_elsewhere' });
  await expectRecord(shop.priya, `/projects/${links.projectId}`, { status: 'lost' });
  await expectRecord(shop.priya, `/projects/${terrace.id}`, { status: 'inquiry' });
});

test('C8: Ordered with no quotation offers to mark the project Won, and with nothing open asks nothing', async ({ page, shop }) => {
  const project = await shop.priya.addProject(await shop.priya.addCustomer());
  await withFollowUp(shop.priya, 'Vikram Shah', at(0, '10:30'));
  await startMorning(page, shop.priya);
  await complete(page, 'Vikram Shah', 'Ordered');
  await expect(button(page, 'Undo')).toBeVisible();
  await expect(sheet(page)).toBeHidden();
  await openCustomer(page, 'Anita Rao');
  await logOutcome(page, 'Ordered');
  await expect(tick(page, 'Mark “Kitchen” as Won')).toBeChecked();
  await button(sheet(page), 'Confirm').click();
  await expectRecord(shop.priya, `/projects/${project.id}`, { status: 'won' });
});

test('C5, C8, N1: Undo withdraws the question, and after Not now the order stays in sight until it is recorded', async ({ page, shop }) => {
  const { links } = await withSentQuotation(shop);
  await startMorning(page, shop.priya);
  await openCustomer(page, 'Anita Rao');
  await logOutcome(page, 'Ordered');
  await expect(sheet(page)).toHaveAccessibleName('Anita Rao ordered');
  await expectAccessible(page);
  await button(page, 'Undo').click();
  await expect(sheet(page)).toBeHidden();

  await logOutcome(page, 'Ordered');
  await button(sheet(page), 'Not now').click();
  await expect(button(page, 'Record order')).toBeVisible();
  await openTab(page, 'Follow-ups');
  await button(page, '1 inquiry has no next step').click();
  await expect(button(page, /^Anita Rao/)).toContainText('Ordered, but a quotation is undecided');
  await expectAccessible(page);
  await button(page, 'Record order for Anita Rao').click();
  await button(sheet(page), 'Mark accepted').click();
  await expect(page.getByText('Every open inquiry has a next step')).toBeVisible();
  await expectRecord(shop.priya, `/quotations/${links.quotationId}`, { status: 'accepted' });
});

test('C8: a quotation that a colleague decides while the question is open is not reported as accepted', async ({ page, shop }) => {
  const { links } = await withSentQuotation(shop);
  await startMorning(page, shop.priya);
  await openCustomer(page, 'Anita Rao');
  await logOutcome(page, 'Ordered');
  await expect(button(sheet(page), 'Mark accepted')).toBeVisible();
  await shop.owner.item('PATCH', `/quotations/${links.quotationId}`, { status: 'rejected' });
  await nextSync(page);
  await expect(page.getByText('Rejected', { exact: true })).toBeAttached();
  await button(sheet(page), 'Mark accepted').click();
  await expect(sheet(page)).toContainText('Some of this changed meanwhile, so nothing was saved.');
  await expect(tick(page, 'Mark “Kitchen” as Won')).toBeVisible();
  await expectRecord(shop.priya, `/projects/${links.projectId}`, { status: 'quoted' });
});

test('N3: accepting on the quotation’s page offers to cancel a follow-up that is linked only to its project', async ({ page, shop }) => {
  const { customer, links } = await withSentQuotation(shop);
  await shop.priya.addFollowUp(customer, { dueAt: at(5), projectId: links.projectId });
  await startMorning(page, shop.priya);
  await openTab(page, 'Quotations');
  await button(page, /Q-0001/).click();
  await button(page, 'Accepted').click();
  await button(question(page), 'Mark accepted').click();
  await button(question(page), 'Cancel follow-up').click();
  await expectOnServer(shop.priya, {}, [{ status: 'cancelled' }]);
});

test('N3: losing a project offers to cancel a follow-up that is linked only to its quotation', async ({ page, shop }) => {
  const { customer, project, quotation } = await withSentQuotation(shop);
  await shop.priya.addFollowUp(customer, { dueAt: at(5), quotationId: quotation.id });
  await startMorning(page, shop.priya);
  await openCustomer(page, customer.name);
  await button(page, new RegExp(`^${project.name}`)).click();
  await button(page, 'Edit project').click();
  await page.getByRole('radio', { name: 'Lost' }).click();
  await button(page, 'Save').click();
  await button(question(page), 'Cancel follow-up').click();
  await expectOnServer(shop.priya, {}, [{ status: 'cancelled' }]);
});

test('C8: rejecting on the quotation’s page records why', async ({ page, shop }) => {
  const { links } = await withSentQuotation(shop);
  await startMorning(page, shop.priya);
  await openTab(page, 'Quotations');
  await button(page, /Q-0001/).click();
  await button(page, 'Rejected').click();
  await button(sheet(page), 'Cancel').click();
  await button(page, 'Rejected').click();
  await chip(page, 'Price').click();
  await expectAccessible(page);
  await button(sheet(page), 'Mark rejected').click();
  await expectRecord(shop.priya, `/quotations/${links.quotationId}`, { status: 'rejected', lostReason: 'price' });
});

test('C9: an order five days after the quotation ended is version 2, accepted today at the same total', async ({ newDevice }) => {
  // The server starts ten days ago, and catches up once the quotation has been shared.
  const env = { NODE_OPTIONS: '--import=data:text/javascript,Date.now=(now=>()=>now()-864e6)(Date.now)' };
  const server = await startServerProcess({ env });
  try {
    const shop = await openShop(server);
    const { customer, links } = await withSentQuotation(shop, { validUntil: isoDay(-5) });
    await shop.priya.addFollowUp(customer, { dueAt: at(0, '10:30'), ...links });
    env.NODE_OPTIONS = '';
    await server.restart();
    const page = await newDevice({ baseURL: server.url });
    await startMorning(page, shop.priya);
    await complete(page, 'Anita Rao', 'Ordered');
    await expect(sheet(page)).toContainText('Q-0001 has ended, so it is renewed as version 2, at the same total.');
    await button(sheet(page), 'Renew and accept').click();
    const acceptedAt = expect.stringContaining(at(0, '11:00').toISOString().slice(0, 15));
    await expect
      .poll(() => shop.priya.list('/quotations', { status: 'accepted' }))
      .toMatchObject([{ version: 2, total: '16992.00', acceptedAt }]);
  } finally {
    await server.dispose();
  }
});
