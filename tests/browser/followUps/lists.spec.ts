import { expectAccessible } from '../support/accessibility';
import { goOffline, goOnline, openTab, tab } from '../support/device';
import { expect, test } from '../support/fixtures';
import {
  at,
  button,
  chip,
  dayCell,
  timeline,
  day,
  expectCounts,
  expectOnServer,
  isoDay,
  listTab,
  openCustomer,
  row,
  rowsTopDown,
  sheet,
  startMorning,
  withFollowUp,
  withSentQuotation,
} from './followUpScreens';

test('L1, L2: three lists in due order, with counts that roll over at midnight', async ({ page, shop }) => {
  const due = { Later: at(0, '17:00'), Late: at(0, '10:30'), Old: at(-3), Yesterday: at(-1, '23:59'), Tomorrow: at(1), Third: at(3) };
  for (const [name, dueAt] of Object.entries(due)) await withFollowUp(shop.priya, `${name} Rao`, dueAt);
  await startMorning(page, shop.priya);
  await expectCounts(page, 2, 2, 2);
  await expect(tab(page, 'Follow-ups')).toHaveAccessibleName('Follow-ups, 4 due');
  await expect.poll(() => rowsTopDown(page)).toEqual(['Late Rao', 'Later Rao']);
  await expect(row(page, 'Late Rao')).toContainText('10:30 · late');
  await expect(row(page, 'Later Rao')).not.toContainText('· late');
  await expectAccessible(page);
  await listTab(page, 'Overdue').click();
  await expect.poll(() => rowsTopDown(page)).toEqual(['Old Rao', 'Yesterday Rao']);
  await expect(row(page, 'Old Rao')).toContainText('3 days overdue');
  await expect(row(page, 'Yesterday Rao')).toContainText('1 day overdue');
  await expectAccessible(page);
  await listTab(page, 'Upcoming').click();
  for (const name of [`Tomorrow · ${day(1)}`, day(3)]) await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  await expectAccessible(page);

  await page.clock.fastForward('13:01:00');
  await expectCounts(page, 1, 4, 1);
  await expect(tab(page, 'Follow-ups')).toHaveAccessibleName('Follow-ups, 5 due');
});

test('L2: a change of time zone regroups the lists, and the dashboard counts unsent changes', async ({ newDevice, shop }) => {
  await withFollowUp(shop.priya, 'Anita Rao', at(0, '23:00'));
  const page = await newDevice({ timezoneId: '' });
  const browser = await page.context().newCDPSession(page);
  await browser.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Tokyo' });
  await startMorning(page, shop.priya);
  await expectCounts(page, 0, 0, 1);
  await browser.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Kolkata' });
  await page.clock.fastForward('01:00');
  await expectCounts(page, 1, 0, 0);
  await expect(row(page, 'Anita Rao')).toContainText('23:00');
  await browser.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Dubai' });
  await page.clock.fastForward('01:00');
  await expect(row(page, 'Anita Rao')).toContainText('21:30');

  await goOffline(page);
  await button(page, 'Move, Anita Rao').click();
  await button(sheet(page), /^Tomorrow/).click();
  await openTab(page, 'Dashboard');
  await expect(page.getByRole('button', { name: /due today/i })).toHaveAccessibleName(/\b0\b/);
});

test('L3: a row says whom, when, how, why, the quotation, the last outcome and the last note with words', async ({ page, shop }) => {
  const { customer, links } = await withSentQuotation(shop, { validUntil: isoDay(3) });
  const log = fields =>
    shop.priya.call('POST', '/follow-ups/log', { id: crypto.randomUUID(), customerId: customer.id, channel: 'call', ...fields });
  await log({ result: 'needs_time', outcome: 'Husband decides', completedAt: at(-4) });
  await log({ result: 'no_answer', completedAt: at(-1) });
  const { id } = await shop.priya.addFollowUp(customer, { dueAt: at(-2), purpose: 'Confirm kitchen shade', ...links });
  for (const dueAt of [at(-1), at(0, '15:00')]) await shop.priya.item('PATCH', `/follow-ups/${id}`, { dueAt });
  await startMorning(page, shop.priya);
  await expect(row(page, 'Anita Rao')).toContainText(
    `Anita Rao15:00Call · Confirm kitchen shadeMoved ×2Q-0001 · ₹16,992.00 · ends ${day(3)}No answer“Husband decides”4 days ago`
  );
  await expectAccessible(page);
});

test('L3: four full rows fit on the screen, and nothing covers their buttons', async ({ page, shop }) => {
  const product = await shop.owner.addProduct();
  const names = ['Anita', 'Bela', 'Chetan', 'Deepak'];
  for (const name of names) {
    const { customer } = await withFollowUp(shop.priya, name, at(0, '15:00'), {
      purpose: 'Confirm the shade of the kitchen floor and the wall',
    });
    await shop.priya.share(await shop.priya.addQuotation(customer, product));
    const outcome = 'Husband decides, once the carpenter has fitted the cabinets';
    await shop.priya.call('POST', '/follow-ups/log', {
      id: crypto.randomUUID(),
      customerId: customer.id,
      channel: 'call',
      result: 'needs_time',
      outcome,
    });
  }
  await shop.priya.addCustomer({ name: 'Silent Shah' });
  await page.context().grantPermissions(['notifications']);
  await startMorning(page, shop.priya);
  await expect(button(page, '1 inquiry has no next step')).toBeVisible();
  const schedule = await button(page, 'Schedule').boundingBox();
  for (const name of names) {
    await expect(row(page, name)).toContainText(/Q-000\d.*Husband decides/);
    await expect(row(page, name)).toBeInViewport({ ratio: 1 });
    expect((await row(page, name).boundingBox()).y).toBeGreaterThan(schedule.y + schedule.height);
  }
});

test('L5: search, channel and staff narrow the lists', async ({ page, shop }) => {
  await withFollowUp(shop.priya, 'Zoë D’Souza', at(0, '15:00'));
  await withFollowUp(shop.priya, 'Anita Rao', at(0, '16:00'), { channel: 'visit' });
  await withFollowUp(shop.rahul, 'Vikram Shah', at(-1));
  await startMorning(page, shop.owner);
  await expectCounts(page, 2, 1, 0);
  await button(page, 'Search and filter').click();
  await page.getByLabel('Search by customer').fill("ZOE d'souza");
  await expect.poll(() => rowsTopDown(page)).toEqual(['Zoë D’Souza']);
  await page.getByRole('radio', { name: 'Visit' }).click();
  await expect(page.getByText('No follow-up matches').filter({ visible: true })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Clear search').click();
  await expect.poll(() => rowsTopDown(page)).toEqual(['Anita Rao']);
  await button(page, 'Close search').click();
  await button(page, 'Staff: All staff').click();
  await button(sheet(page), 'Rahul Verma').click();
  await expectCounts(page, 0, 1, 0);
});

test('L5, N7: the dashboard’s “done today” opens only those, says so, and can be cleared', async ({ page, shop }) => {
  for (const [person, name] of [
    [shop.priya, 'Anita Rao'],
    [shop.rahul, 'Vikram Shah'],
  ]) {
    const { customer } = await withFollowUp(person, name, at(0, '15:00'));
    await person.call('POST', '/follow-ups/log', {
      id: crypto.randomUUID(),
      customerId: customer.id,
      channel: 'visit',
      completedAt: at(0, '10:30'),
    });
  }
  await startMorning(page, shop.owner);
  await openTab(page, 'Dashboard');
  await page.getByRole('button', { name: /Priya Nair.*done|done.*Priya Nair/i }).click();
  await expect(page.getByText('Showing only what was done today')).toBeVisible();
  await expect(button(page, /10:30 · Visit/)).toHaveText([/Anita Rao/]);
  await expect(button(page, /^Done, /)).toHaveCount(0);
  await expectAccessible(page);
  await button(page, 'Show all').click();
  await expect.poll(() => rowsTopDown(page)).toEqual(['Anita Rao']);
  await expect(button(page, 'Staff: Priya Nair')).toBeVisible();
});

test('L6: selected rows move to another day; after closing, today is not offered', async ({ page, shop }) => {
  for (const name of ['Anita', 'Bela', 'Chetan']) await withFollowUp(shop.priya, name, at(-1));
  await startMorning(page, shop.priya, '19:05');
  await listTab(page, 'Overdue').click();
  await button(page, 'Select several').click();
  for (const name of [/Anita/, /Chetan/]) await page.getByRole('checkbox', { name }).click();
  await expectAccessible(page);
  await button(page, 'Move 2').click();
  await expect(button(sheet(page), /^Tomorrow/)).toBeVisible();
  await expect(sheet(page)).not.toContainText(/today|This moves/i);
  await chip(page, 'Pick').click();
  await page.getByLabel('Date', { exact: true }).fill(isoDay(0));
  await expect(button(sheet(page), 'Move')).toBeDisabled();
  await page.getByLabel('Date', { exact: true }).fill(isoDay(4));
  await button(sheet(page), 'Move').click();
  await expect.poll(() => rowsTopDown(page)).toEqual(['Bela']);
  await expectOnServer(
    shop.priya,
    {},
    [at(-1), at(4), at(4, '10:15')].map(dueAt => ({ dueAt: dueAt.toISOString() }))
  );
});

test('L6: a bulk move says whose it moves, and its Undo outlasts a later move', async ({ page, shop }) => {
  await withFollowUp(shop.priya, 'Anita Rao', at(-2));
  await withFollowUp(shop.owner, 'Bela Shah', at(-1));
  await withFollowUp(shop.rahul, 'Chetan Jain', at(0, '15:00'));
  await startMorning(page, shop.owner);
  await listTab(page, 'Overdue').click();
  await button(page, 'Move all').click();
  await expect(sheet(page)).toContainText('This moves 1 of Priya Nair’s, 1 of yours.');
  await expectAccessible(page);
  await dayCell(page, 4).click();
  await button(sheet(page), 'Move').click();
  await listTab(page, 'Today').click();
  await button(page, 'Move, Chetan Jain').click();
  await button(sheet(page), /^Tomorrow/).click();
  await expect(button(page, 'Undo')).toHaveCount(2);
  await button(page, 'Undo').first().click();
  await expectOnServer(
    shop.owner,
    {},
    [at(-2), at(-1), at(1)].map((dueAt, index) => ({ dueAt: dueAt.toISOString(), moveCount: index === 2 ? 1 : 0 }))
  );
});

test('L8: the timeline shows an edit’s changes, a change that came too late, and text that was replaced', async ({ page, shop }) => {
  const customer = await shop.priya.addCustomer({ notes: 'Ground floor' });
  const { id } = await shop.priya.addFollowUp(customer, { dueAt: at(1), purpose: 'Shade' });
  await shop.priya.item('PATCH', `/follow-ups/${id}`, { channel: 'visit', purpose: 'Measure' });
  await shop.owner.call('POST', `/follow-ups/${id}/complete`, { result: 'not_interested', lostReason: 'price' });
  await shop.priya.item('PATCH', `/follow-ups/${id}`, { dueAt: at(5), purpose: 'Bring samples' });
  await shop.owner.item('PATCH', `/customers/${customer.id}`, { notes: 'Has a dog' });
  await shop.priya.item('PATCH', `/customers/${customer.id}`, { notes: 'First floor', updatedAt: customer.updatedAt });
  await startMorning(page, shop.priya);
  await openCustomer(page, 'Anita Rao');
  await expect(timeline(page).getByRole('listitem')).toContainText([
    'Customer details replacedNotes: “First floor”, was “Has a dog”',
    `A change came too late, and was not appliedTime: ${day(5)}, 10:00Purpose: “Bring samples”`,
    'Visit done · Not interested · Price',
    'Visit editedHow: Visit, was CallPurpose: “Measure”, was “Shade”',
    'Call scheduled',
  ]);
  await expectAccessible(page);
});

test('L7: Today ends with what was done, and empty lists say what comes next', async ({ page, shop }) => {
  await withFollowUp(shop.priya, 'Anita Rao', at(0, '10:30'));
  await startMorning(page, shop.priya);
  await button(page, 'Done, Anita Rao').click();
  await chip(page, 'Interested').click();
  await button(sheet(page), 'Save').click();
  await expect(page.getByText(`Next: Anita Rao, ${day(2)}, 10:00.`).filter({ visible: true })).toBeVisible();
  await expect(button(page, /Call · Interested/)).toHaveCount(0);
  await button(page, 'Done today (1)').click();
  await expect(button(page, /Anita Rao.*Call · Interested/)).toBeVisible();
  await expectAccessible(page);
  await listTab(page, 'Overdue').click();
  await expect(page.getByText('Nothing is overdue')).toBeVisible();
});

test('L8: a call recorded offline shows when it was made, not when it reached the server', async ({ page, shop }) => {
  const { followUp } = await withFollowUp(shop.priya, 'Anita Rao', at(-3));
  await shop.priya.call('POST', `/follow-ups/${followUp.id}/complete`, { completedAt: at(-3, '16:47') });
  await startMorning(page, shop.priya);
  await openCustomer(page, 'Anita Rao');
  await expect(page.getByRole('list', { name: 'Timeline' }).getByRole('listitem').first()).toHaveText(/Call done.*Priya Nair · .*, 16:47/);
});

test('L8: the timeline says who did what, newest first, and says when it is only what the phone has', async ({ page, shop }) => {
  const { customer, followUp } = await withFollowUp(shop.priya, 'Anita Rao', at(-2));
  await shop.owner.item('PATCH', `/follow-ups/${followUp.id}`, { dueAt: at(0, '10:30') });
  await shop.priya.share(await shop.priya.addQuotation(customer, await shop.owner.addProduct()));
  await startMorning(page, shop.priya);
  await openCustomer(page, 'Anita Rao');
  const entries = page.getByRole('list', { name: 'Timeline' }).getByRole('listitem');
  const earlier = [/Quotation Q-0001 shared.*Priya Nair/, /Call moved to .*10:30Was .*Meera Shah/, /Call scheduled for .*Priya Nair/];
  await expect(entries).toContainText(earlier);
  await expectAccessible(page);

  await goOffline(page);
  await page.reload();
  await openCustomer(page, 'Anita Rao');
  await button(page, 'Done, Anita Rao').click();
  await chip(page, 'No answer').click();
  await page.getByLabel('Note').fill('Rang twice');
  await button(sheet(page), 'Save').click();
  const all = [/Call scheduled for/, /Call done · No answer“Rang twice”.*Priya Nair/, ...earlier];
  await expect(entries).toContainText(all);
  await expect(page.getByText('This is what is on this phone')).toBeVisible();
  const count = await entries.count();
  await goOnline(page);
  await expect(page.getByText('This is what is on this phone')).toBeHidden();
  await expect(entries).toContainText(all);
  await expect(entries).toHaveCount(count);
});

test('a long name and purpose fit a 320-point screen', async ({ newDevice, shop }) => {
  const page = await newDevice({ viewport: { width: 320, height: 568 } });
  const name = 'Venkatanarasimharajuvaripeta Constructions and Interiors Private Limited';
  await withFollowUp(shop.priya, name, at(0, '10:30'), { purpose: 'w'.repeat(200) });
  await startMorning(page, shop.priya);
  await button(page, `Done, ${name}`).scrollIntoViewIfNeeded();
  for (const action of ['Call', 'Move', 'Done']) await expect(button(page, `${action}, ${name}`)).toBeInViewport({ ratio: 1 });
  await button(page, `Done, ${name}`).click();
  for (const control of [chip(page, 'Not interested'), button(sheet(page), 'Save')]) await expect(control).toBeInViewport({ ratio: 1 });
});
