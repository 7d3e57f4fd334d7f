import { expectAccessible } from '../support/accessibility';
import { goOffline, goOnline, openTab } from '../support/device';
import { expect, test } from '../support/fixtures';
import {
  at,
  button,
  chip,
  dayCell,
  nextSync,
  openDetails,
  listTab,
  timeline,
  unfold,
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
} from './followUpScreens';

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
  await expect(dayCell(page, 1)).toBeChecked();
  await expect(sheet(page)).toContainText(`Call · ${day(1)}, 10:00For Priya Nair`);
  await unfold(page);
  for (const name of ['Call', 'Priya Nair']) await expect(chip(page, name)).toBeChecked();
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
  await unfold(page);
  await expect(sheet(page).getByRole('radiogroup', { name: 'Assignee' })).toHaveCount(0);
  await button(sheet(page), 'Save').click();
  await openCustomer(page, 'Anita Rao');
  await button(page, /^Kitchen/).click();
  await button(page, /^Schedule/).click();
  await button(sheet(page), 'Save').click();
  await expectOnServer(shop.priya, {}, [links, { projectId: links.projectId, quotationId: null }]);
});

test('S2, S3: each day and hour spells out a free slot on an open day', async ({ page, shop }) => {
  await shop.owner.item('PATCH', '/business', { closedDays: [weekdayNumber(1)] });
  await withFollowUp(shop.priya, 'Vikram Shah', at(3));
  await withSentQuotation(shop, { validUntil: isoDay(4) });
  await startMorning(page, shop.priya);
  await scheduleFromTab(page, 'Anita Rao');
  await expect(sheet(page)).toContainText(`Call · ${day(2)}, 10:00ChangeClosed on ${inShop(1, 'EEEE')}, so moved to ${inShop(2, 'EEEE')}.`);
  await expect(dayCell(page, 2)).toBeChecked();
  const days = sheet(page).getByRole('radiogroup', { name: 'Day' }).getByRole('radio');
  await expect(days).toHaveCount(30);
  const names = [`Today, ${day(0)}`, `Tomorrow, ${day(1)}, Closed`, day(2), `${day(3)}, 1 planned`, `${day(4)}, the quotation’s last day`];
  for (const [index, name] of names.entries()) await expect(days.nth(index)).toHaveAccessibleName(name);
  await expectAccessible(page);

  for (const [choice, time] of [
    [chip(page, 'In 1 hour'), `${day(0)}, 12:0`],
    [dayCell(page, 27), `${day(27)}, 10:00`],
    [chip(page, '17:00'), `${day(27)}, 17:00`],
    [dayCell(page, 3), `${day(3)}, 17:00`],
    [chip(page, '10:00'), `${day(3)}, 10:15`],
  ]) {
    await choice.click();
    await expect(choice).toBeChecked();
    await expect(sheet(page)).toContainText(`Call · ${time}`);
  }
  await chip(page, 'Pick').click();
  await expect(page.getByLabel('Date', { exact: true })).toHaveValue(isoDay(3));
  await page.getByLabel('Time', { exact: true }).fill('10:05');
  await expect(sheet(page)).toContainText('Clashes with Vikram Shah at 10:00.');
  await button(sheet(page), 'Save').click();
  await expectOnServer(shop.priya, {}, [{ dueAt: at(3).toISOString() }, { dueAt: at(3, '10:05').toISOString() }]);
});

test('S4: a past time or an overlong purpose is refused by name, and the text is kept', async ({ page, shop }) => {
  await shop.priya.addCustomer();
  await startMorning(page, shop.priya);
  await scheduleFromTab(page, 'Anita Rao');
  await unfold(page);
  await sheet(page).getByLabel('Purpose').fill('x'.repeat(201));
  await expect(sheet(page)).toContainText('Purpose can have at most 200 characters');
  await expect(button(sheet(page), 'Save')).toBeDisabled();
  await sheet(page).getByLabel('Purpose').fill('Grout colour');
  await chip(page, 'Other time').click();
  await page.getByLabel('Date', { exact: true }).fill(isoDay(0));
  await expect(sheet(page)).toContainText(`Call · ${day(0)}, 11:30`);
  await page.getByLabel('Time', { exact: true }).fill('10:45');
  await expect(sheet(page)).toContainText('That time has passed');
  await expect(button(sheet(page), 'Save')).toBeDisabled();
  await button(sheet(page), 'Close').click();
  await scheduleFromTab(page, 'Anita Rao');
  await expect(sheet(page)).toContainText(`Call · ${day(1)}, 10:00Grout colour`);
});

test('S5: a pending follow-up is shown, and can be moved instead', async ({ page, shop }) => {
  const { followUp } = await withFollowUp(shop.priya, 'Anita Rao', at(5, '16:00'), { purpose: 'Send samples' });
  await startMorning(page, shop.priya);
  await scheduleFromTab(page, 'Anita Rao');
  await expect(sheet(page)).toContainText(`Already planned: Call · ${day(5)}, 16:00 · Send samples`);
  await button(sheet(page), 'Move that one').click();
  await expectOnServer(shop.priya, {}, [{ id: followUp.id, dueAt: at(1).toISOString(), purpose: 'Send samples' }]);
});

test('S5: the moved one takes all that the sheet shows, and Undo restores it all', async ({ page, shop }) => {
  const { customer, links } = await withSentQuotation(shop);
  const other = await shop.priya.share(await shop.priya.addQuotation(customer, await shop.owner.addProduct()));
  const before = { dueAt: at(1, '16:00').toISOString(), channel: 'call', purpose: 'Send samples', assignedUserId: shop.priya.id, ...links };
  await shop.priya.addFollowUp(customer, before);
  await startMorning(page, shop.owner);
  await scheduleFromTab(page, 'Anita Rao');
  await dayCell(page, 3).click();
  await unfold(page);
  for (const name of ['Visit', 'Meera Shah', 'Q-0002']) await chip(page, name).click();
  await sheet(page).getByLabel('Purpose').fill('Measure');
  await button(sheet(page), 'Move that one').click();
  const after = { dueAt: at(3).toISOString(), channel: 'visit', purpose: 'Measure', assignedUserId: shop.owner.id };
  await expectOnServer(shop.owner, {}, [{ ...after, projectId: null, quotationId: other.id, moveCount: 1 }]);
  await button(page, 'Undo').click();
  await expectOnServer(shop.owner, {}, [{ ...before, moveCount: 0 }]);
});

test('S7: an edit can change the links; one closed unsaved is gone, and one that changes nothing records nothing', async ({
  page,
  shop,
}) => {
  const { customer, links } = await withSentQuotation(shop);
  await shop.priya.addFollowUp(customer, { dueAt: at(0, '10:30'), purpose: 'Shade' });
  await startMorning(page, shop.priya);
  const edit = () => openDetails(page, 'Anita Rao').then(() => button(sheet(page), 'Edit').click());
  const writes = [];
  page.on('request', request => request.method() !== 'GET' && writes.push(request.postDataJSON()));
  await edit();
  await sheet(page).getByLabel('Purpose').fill('Abandoned');
  await button(sheet(page), 'Close').click();
  await edit();
  await expect(sheet(page).getByLabel('Purpose')).toHaveValue('Shade');
  await button(sheet(page), 'Save').click();
  await edit();
  await chip(page, 'Q-0001 · Kitchen').click();
  await button(sheet(page), 'Save').click();
  await expectOnServer(shop.priya, {}, [{ purpose: 'Shade', dueAt: at(0, '10:30').toISOString(), ...links }]);
  expect(writes).toMatchObject([links]);
});

test('S7: a sheet whose follow-up was finished or handed over meanwhile says so, and never “Moved”', async ({ page, shop }) => {
  const [done, handedOver, cancelled] = await Promise.all(
    ['Anita', 'Bela', 'Chetan'].map(name => withFollowUp(shop.priya, name, at(0, '15:00')))
  );
  await startMorning(page, shop.priya);
  async function moveAfter(name, change) {
    await button(page, `Move, ${name}`).click();
    await change();
    await nextSync(page);
    await expect(row(page, name)).toHaveCount(0);
    await button(sheet(page), /^Tomorrow/).click();
  }
  await moveAfter('Bela', () => shop.owner.item('PATCH', `/customers/${handedOver.customer.id}`, { assignedUserId: shop.rahul.id }));
  await expect(sheet(page)).toContainText('handed to a colleague meanwhile, so nothing was changed');
  await button(sheet(page), 'Close').click();
  await moveAfter('Anita', () => shop.owner.call('POST', `/follow-ups/${done.followUp.id}/complete`, {}));
  await expect(sheet(page)).toContainText('completed meanwhile, so nothing was changed');
  await expect(page.getByText(/^Moved/)).toHaveCount(0);
  await button(sheet(page), 'Schedule anew').click();
  await button(sheet(page), 'Save').click();

  await openDetails(page, 'Chetan');
  await button(sheet(page), 'Edit').click();
  await sheet(page).getByLabel('Purpose').fill('Typed meanwhile');
  await shop.owner.call('POST', `/follow-ups/${cancelled.followUp.id}/cancel`, {});
  await nextSync(page);
  await button(sheet(page), 'Schedule anew').click();
  await expectOnServer(shop.priya, { status: 'pending' }, [
    { customerId: cancelled.customer.id, purpose: 'Typed meanwhile' },
    { customerId: done.customer.id, dueAt: at(1).toISOString() },
  ]);
});

test('S9: a picked time is told to be after the quotation, closed, out of hours or in another year, on a 12-hour phone', async ({
  newDevice,
  shop,
}) => {
  await shop.owner.item('PATCH', '/business', { closedDates: [isoDay(2)] });
  await withSentQuotation(shop, { validUntil: isoDay(4) });
  const page = await newDevice({ locale: 'en-IN' });
  await startMorning(page, shop.priya);
  await scheduleFromTab(page, 'Anita Rao');
  await chip(page, '5 pm').click();
  await expect(sheet(page)).toContainText(`Call · ${day(1)}, 5:00 pm`);
  await chip(page, 'Next month').click();
  await expect(sheet(page)).toContainText(`Q-0001 ends before then, on ${day(4)}.`);
  await chip(page, 'Pick').click();
  await page.getByLabel('Date', { exact: true }).fill(isoDay(2));
  await expect(sheet(page)).toContainText(`5:00 pmChangeThe showroom is closed on ${inShop(2, 'EEEE')}.`);
  await page.getByLabel('Date', { exact: true }).fill(isoDay(400));
  await page.getByLabel('Time', { exact: true }).fill('19:15');
  const remarks = `Q-0001 ends before then, on ${day(4)}.That is outside opening hours.`;
  await expect(sheet(page)).toContainText(`${inShop(400, 'EEE d MMM y')}, 7:15 pmChange${remarks}`);
  await button(sheet(page), 'Save').click();
  await listTab(page, 'Upcoming').click();
  await expect(row(page, 'Anita Rao')).toContainText('7:15 pm');
});

test('S10: the owner closes dates, and whoever has follow-ups on one is offered to move or leave them', async ({
  page,
  newDevice,
  shop,
}) => {
  for (const [name, days] of [
    ['Anita', 1],
    ['Bela', 1],
    ['Chetan', 5],
  ])
    await withFollowUp(shop.priya, name, at(days, '15:00'));
  const ownersPhone = await newDevice();
  await Promise.all([startMorning(page, shop.priya), startMorning(ownersPhone, shop.owner)]);
  await openTab(ownersPhone, 'More');
  for (const name of [/^Settings/, /^Opening hours/, 'Add a closed date', 'Add a closed date']) await button(ownersPhone, name).click();
  await ownersPhone.getByLabel('Closed date 2').fill(isoDay(5));
  await expectAccessible(ownersPhone);
  await button(ownersPhone, 'Save').click();
  await expect(button(ownersPhone, /^Opening hours/)).toContainText('2 closed dates');

  await nextSync(page);
  await expect(page.getByText(`2 follow-ups fall on ${day(1)}, when the showroom is now closed.`)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Move them').click();
  await button(sheet(page), 'Move').click();
  await expectOnServer(
    shop.priya,
    {},
    [at(2), at(2, '10:15'), at(5, '15:00')].map(dueAt => ({ dueAt: dueAt.toISOString() }))
  );
  await expect(page.getByText(`1 follow-up falls on ${day(5)}`)).toBeVisible();
  await button(page, 'Leave as planned').click();
  await expect(page.getByText('is now closed')).toBeHidden();
  await page.reload();
  await openTab(page, 'Follow-ups');
  await expectCounts(page, 0, 0, 3);
  await expect(page.getByText('is now closed')).toBeHidden();
});

test('S6: a walk-in is a name, a phone, what they are looking for and Save, offline too', async ({ page, shop }) => {
  await startMorning(page, shop.priya);
  await goOffline(page);
  await openTab(page, 'Customers');
  await button(page, 'Add customer').first().click();
  await page.getByLabel('Name', { exact: true }).fill('Anita Rao');
  await page.getByLabel('Phone', { exact: true }).fill('098450 12345');
  await expect(page.getByRole('switch', { name: 'First follow-up' })).toBeChecked();
  await page.getByLabel('Looking for').fill('Matt tiles for a bathroom');
  await dayCell(page, 0).click();
  await page.getByRole('radio', { name: 'Other time' }).click();
  await page.getByLabel('Time', { exact: true }).fill('09:00');
  await expect(page.getByText('That time has passed')).toBeVisible();
  await dayCell(page, 1).click();
  await expect(page.getByText('That time has passed')).toBeHidden();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await openTab(page, 'Follow-ups');
  await expectCounts(page, 0, 0, 1);
  await goOnline(page);
  await expectOnServer(shop.priya, {}, [{ dueAt: at(1).toISOString(), channel: 'call', purpose: 'Matt tiles for a bathroom' }]);
});

test('S7: a late follow-up is edited in place, moved to a picked time, and cancelled with a reason', async ({ page, shop }) => {
  await withFollowUp(shop.priya, 'Anita Rao', at(0, '10:30'));
  await startMorning(page, shop.priya);
  const openDetail = () => openDetails(page, 'Anita Rao');
  await openDetail();
  await expectAccessible(page);
  await button(sheet(page), 'Edit').click();
  await chip(page, 'Message').click();
  await sheet(page).getByLabel('Purpose').fill('Send photos');
  await button(sheet(page), 'Save').click();
  await expectOnServer(shop.priya, {}, [{ dueAt: at(0, '10:30').toISOString(), channel: 'message', purpose: 'Send photos' }]);

  await button(page, 'Move, Anita Rao').click();
  await expectAccessible(page);
  await chip(page, 'Pick').click();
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
  await expect(timeline(page).getByRole('listitem').first()).toContainText(`Message on ${day(0)}, 20:10 cancelled“Bought elsewhere”`);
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
