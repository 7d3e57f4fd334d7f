import { expectAccessible } from '../support/accessibility';
import { goOffline, goOnline, openTab } from '../support/device';
import { expect, test } from '../support/fixtures';
import {
  at,
  button,
  chip,
  day,
  expectCounts,
  expectOnServer,
  inShop,
  isoDay,
  openCustomer,
  row,
  sheet,
  startMorning,
  weekdayNumber,
  withFollowUp,
  withSentQuotation,
} from './morning';

async function scheduleFromTab(page, name) {
  await button(page, 'Schedule').click();
  await button(sheet(page), new RegExp(name)).click();
}

test('S1, N4: an owner schedules from the tab, for the customer’s assignee or an owner', async ({ page, shop }) => {
  await shop.priya.addCustomer();
  await startMorning(page, shop.owner);
  await button(page, 'Schedule').click();
  await expectAccessible(page);
  await button(sheet(page), /Anita Rao/).click();
  for (const name of ['Tomorrow', 'Call', 'Priya Nair']) await expect(chip(page, name)).toBeChecked();
  await expect(chip(page, 'Rahul Verma')).toHaveCount(0);
  await expectAccessible(page);
  await chip(page, 'Visit').click();
  await chip(page, 'Meera Shah').click();
  await sheet(page).getByLabel('Purpose').fill('  Measure the <kitchen> {{name}} ');
  await button(sheet(page), 'Save').click();
  await expectOnServer(shop.owner, {}, [{ channel: 'visit', assignedUserId: shop.owner.id, purpose: 'Measure the <kitchen> {{name}}' }]);
});

test('S1: scheduling from a project or a quotation fills in the links', async ({ page, shop }) => {
  const { links } = await withSentQuotation(shop);
  await startMorning(page, shop.priya);
  await openTab(page, 'Quotations');
  await button(page, /Q-0001/).click();
  await button(page, /^Schedule/).click();
  await expect(sheet(page)).toContainText('Anita Rao · Q-0001 · Kitchen');
  await expect(sheet(page).getByRole('radiogroup', { name: 'Assignee' })).toHaveCount(0);
  await button(sheet(page), 'Save').click();
  await openCustomer(page, 'Anita Rao');
  await button(page, /^Kitchen/).click();
  await button(page, /^Schedule/).click();
  await button(sheet(page), 'Save').click();
  await expectOnServer(shop.priya, {}, [links, { projectId: links.projectId, quotationId: null }]);
});

test('S2, S3: each chip spells out a free slot on an open day', async ({ page, shop }) => {
  await shop.owner.item('PATCH', '/business', { closedDays: [weekdayNumber(1)] });
  await withFollowUp(shop.priya, 'Vikram Shah', at(3));
  await shop.priya.addCustomer();
  await startMorning(page, shop.priya);
  await scheduleFromTab(page, 'Anita Rao');
  await expect(sheet(page)).toContainText(`Call · ${day(2)}, 10:00Closed on ${inShop(1, 'EEEE')}, so moved to ${inShop(2, 'EEEE')}.`);
  const times = { 'In 1 hour': `${day(0)}, 12:0`, 'Next week': `${day(7)}, 10:00`, 'In 3 days': `${day(3)}, 10:15` };
  for (const [name, time] of Object.entries(times)) {
    await chip(page, name).click();
    await expect(sheet(page)).toContainText(`Call · ${time}`);
  }
  await chip(page, 'Pick').click();
  await page.getByLabel('Time', { exact: true }).fill('10:05');
  await expect(sheet(page)).toContainText('Clashes with Vikram Shah at 10:00.');
  await expectAccessible(page);
  await button(sheet(page), 'Save').click();
  await expectOnServer(shop.priya, {}, [{ dueAt: at(3).toISOString() }, { dueAt: at(3, '10:05').toISOString() }]);
});

test('S4: a past time or an overlong purpose is refused by name, and the text is kept', async ({ page, shop }) => {
  await shop.priya.addCustomer();
  await startMorning(page, shop.priya);
  await scheduleFromTab(page, 'Anita Rao');
  await sheet(page).getByLabel('Purpose').fill('x'.repeat(201));
  await expect(sheet(page)).toContainText('Purpose can have at most 200 characters');
  await expect(button(sheet(page), 'Save')).toBeDisabled();
  await sheet(page).getByLabel('Purpose').fill('Grout colour');
  await chip(page, 'Pick').click();
  await page.getByLabel('Date', { exact: true }).fill(isoDay(0));
  await expect(sheet(page)).toContainText('That time has passed');
  await expect(button(sheet(page), 'Save')).toBeDisabled();
  await button(sheet(page), 'Close').click();
  await scheduleFromTab(page, 'Anita Rao');
  await expect(sheet(page).getByLabel('Purpose')).toHaveValue('Grout colour');
});

test('S5: a pending follow-up is shown, and can be moved instead', async ({ page, shop }) => {
  const { followUp } = await withFollowUp(shop.priya, 'Anita Rao', at(5, '16:00'), { purpose: 'Send samples' });
  await startMorning(page, shop.priya);
  await scheduleFromTab(page, 'Anita Rao');
  await expect(sheet(page)).toContainText(`Already planned: Call · ${day(5)}, 16:00 · Send samples`);
  await button(sheet(page), 'Move that one').click();
  await expectOnServer(shop.priya, {}, [{ id: followUp.id, dueAt: at(1).toISOString(), purpose: 'Send samples' }]);
});

test('S6: a walk-in is a name, a phone and Save, offline too', async ({ page, shop }) => {
  await startMorning(page, shop.priya);
  await goOffline(page);
  await openTab(page, 'Customers');
  await button(page, 'Add customer').first().click();
  await page.getByLabel('Name', { exact: true }).fill('Anita Rao');
  await page.getByLabel('Phone', { exact: true }).fill('098450 12345');
  await expect(page.getByRole('switch', { name: 'First follow-up' })).toBeChecked();
  await button(page, 'Save').click();
  await openTab(page, 'Follow-ups');
  await expectCounts(page, 0, 0, 1);
  await goOnline(page);
  await expectOnServer(shop.priya, {}, [{ dueAt: at(1).toISOString(), channel: 'call' }]);
});

test('S7: a late follow-up is edited in place, moved to a picked time, and cancelled with a reason', async ({ page, shop }) => {
  await withFollowUp(shop.priya, 'Anita Rao', at(0, '10:30'));
  await startMorning(page, shop.priya);
  const openDetail = () => row(page, 'Anita Rao').getByText('Anita Rao').click();
  await openDetail();
  await expectAccessible(page);
  await button(sheet(page), 'Edit').click();
  await chip(page, 'Message').click();
  await sheet(page).getByLabel('Purpose').fill('Send photos');
  await button(sheet(page), 'Save').click();
  await expectOnServer(shop.priya, {}, [{ dueAt: at(0, '10:30').toISOString(), channel: 'message', purpose: 'Send photos' }]);

  await button(page, 'Move, Anita Rao').click();
  await expectAccessible(page);
  await button(sheet(page), 'Pick').click();
  await page.getByLabel('Date', { exact: true }).fill(isoDay(0));
  await page.getByLabel('Time', { exact: true }).fill('20:10');
  await button(sheet(page), 'Move').click();
  await expectOnServer(shop.priya, {}, [{ dueAt: at(0, '20:10').toISOString() }]);

  await openDetail();
  await button(sheet(page), 'Cancel follow-up').click();
  await page.getByLabel('Reason').fill('Bought elsewhere');
  await expectAccessible(page);
  await button(sheet(page), 'Cancel follow-up').click();
  await expectCounts(page, 0, 0, 0);
  await expectOnServer(shop.priya, {}, [{ status: 'cancelled' }]);
  await openCustomer(page, 'Anita Rao');
  await expect(page.getByRole('listitem').first()).toContainText('Message cancelled“Bought elsewhere”');
});

test('S8, C5: a contact is logged with its next step; undoing it cancels both', async ({ page, shop }) => {
  await shop.priya.addCustomer();
  await startMorning(page, shop.priya);
  await openCustomer(page, 'Anita Rao');
  await button(page, 'Log a contact').click();
  await sheet(page).getByRole('radiogroup', { name: 'Contact' }).getByRole('radio', { name: 'Visit' }).click();
  await chip(page, 'Needs time').click();
  await sheet(page).getByLabel('Note').fill('Came with her architect');
  await expectAccessible(page);
  await button(sheet(page), 'Save').click();
  await expectOnServer(shop.priya, {}, [
    { logged: true, status: 'done', channel: 'visit', result: 'needs_time', outcome: 'Came with her architect' },
    { status: 'pending', channel: 'call', dueAt: at(7).toISOString() },
  ]);
  await button(page.getByRole('status'), 'Undo').click();
  await expectOnServer(shop.priya, {}, [{ status: 'cancelled' }, { status: 'cancelled' }]);
});
