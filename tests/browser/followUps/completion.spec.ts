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
  isoDay,
  listTab,
  openCustomer,
  complete,
  dayCell,
  nextSync,
  scheduleNext,
  tick,
  timeline,
  row,
  sheet,
  startMorning,
  withFollowUp,
  withSentQuotation,
} from './followUpScreens';

test('C1: chip and note are optional, and the next one starts on for tomorrow', async ({ page, shop }) => {
  await withFollowUp(shop.priya, 'Anita Rao', at(0, '10:30'));
  await startMorning(page, shop.priya);
  await button(page, 'Done, Anita Rao').click();
  await expect(scheduleNext(page)).toBeChecked();
  await expectAccessible(page);
  await button(sheet(page), 'Save').dblclick();
  await expectOnServer(shop.priya, {}, [
    { status: 'done', result: null, outcome: null },
    { status: 'pending', dueAt: at(1).toISOString() },
  ]);
});

test('C2: the outcome proposes the next step, within the quotation’s validity, until it is set by hand', async ({ page, shop }) => {
  const { customer, links } = await withSentQuotation(shop, { validUntil: isoDay(4) });
  await shop.priya.addFollowUp(customer, { dueAt: at(0, '10:30'), ...links });
  await startMorning(page, shop.priya);
  await button(page, 'Done, Anita Rao').click();
  await chip(page, 'Needs time').click();
  await expect(sheet(page)).toContainText(`Call · ${day(4)}, 10:00ChangeBrought forward`);
  await expect(dayCell(page, 4)).toBeChecked();
  await chip(page, 'Ordered').click();
  await expect(scheduleNext(page)).not.toBeChecked();
  await chip(page, 'Will visit').click();
  await expect(sheet(page)).toContainText(`Visit · ${day(2)}, 10:00`);
  await dayCell(page, 7).click();
  await chip(page, 'No answer').click();
  await expect(sheet(page)).toContainText(`Visit · ${day(7)}, 10:00`);
  await chip(page, 'Not interested').click();
  await expect(scheduleNext(page)).not.toBeChecked();
  await scheduleNext(page).click();
  await chip(page, 'Ordered').click();
  await expect(scheduleNext(page)).toBeChecked();
  await button(sheet(page), 'Save').click();
  await expectOnServer(shop.priya, { status: 'pending' }, [{ dueAt: at(7).toISOString(), channel: 'visit', ...links }]);
});

test('C2: the third unanswered call in a row proposes a message, offline too', async ({ page, shop }) => {
  await withFollowUp(shop.priya, 'Anita Rao', at(1, '15:00'));
  await startMorning(page, shop.priya);
  await goOffline(page);
  await listTab(page, 'Upcoming').click();
  await complete(page, 'Anita Rao', 'No answer');
  await complete(page, 'Anita Rao', 'No answer');
  await expect(row(page, 'Anita Rao')).toContainText(/Pending sync.*Call.*Last: No answer ×2, today/);
  await complete(page, 'Anita Rao', 'No answer');
  await expect(button(page, 'Message, Anita Rao')).toBeVisible();
  await goOnline(page);
  await expectOnServer(shop.priya, { status: 'pending' }, [{ channel: 'message' }]);
});

test('C1: the sheet recalls the last note and needs no scrolling, with a planned one to complete as well', async ({ page, shop }) => {
  const { customer, links } = await withSentQuotation(shop, { validUntil: isoDay(4) });
  const outcome = 'Husband decides, once the carpenter has fitted the cabinets and chosen their colour';
  await shop.priya.call('POST', '/follow-ups/log', {
    id: crypto.randomUUID(),
    customerId: customer.id,
    channel: 'call',
    outcome,
    completedAt: at(-4),
  });
  await shop.priya.addFollowUp(customer, { dueAt: at(0, '10:30'), purpose: 'Confirm kitchen shade', ...links });
  await startMorning(page, shop.priya);
  await openCustomer(page, 'Anita Rao');
  for (const opener of ['Done, Anita Rao', 'Log a contact']) {
    await button(page, opener).click();
    await expect(sheet(page)).toContainText(`Last: “${outcome}” · 4 days ago`);
    for (const control of [sheet(page).getByText(/^Last:/), chip(page, 'No answer'), chip(page, 'In 1 hour'), button(sheet(page), 'Save')])
      await expect(control).toBeInViewport({ ratio: 1 });
    await button(sheet(page), 'Close').click();
  }
});

test('S8: unticking the planned one leaves it as the next step, and a colleague’s is never completed unasked', async ({ page, shop }) => {
  const { customer, followUp } = await withFollowUp(shop.priya, 'Anita Rao', at(3));
  await startMorning(page, shop.priya);
  await openCustomer(page, 'Anita Rao');
  await button(page, 'Log a contact').click();
  await expect(tick(page, /Complete the planned one too/)).toBeChecked();
  await expectAccessible(page);
  await tick(page, /Complete the planned one too/).click();
  await expect(scheduleNext(page)).not.toBeChecked();
  await expect(sheet(page)).toContainText(`Still planned: Call · ${day(3)}, 10:00`);
  await button(sheet(page), 'Save').click();
  await expectOnServer(shop.priya, {}, [{ logged: true }, { id: followUp.id, status: 'pending' }]);

  await shop.owner.item('PATCH', `/follow-ups/${followUp.id}`, { assignedUserId: shop.owner.id });
  await nextSync(page);
  await expect(row(page, 'For Meera Shah')).toBeVisible();
  await button(page, 'Log a contact').click();
  await expect(tick(page, /For Meera Shah/)).not.toBeChecked();
  await button(sheet(page), 'Save').click();
  await expect.poll(async () => (await shop.priya.list('/follow-ups', { customerId: customer.id, status: 'done' })).length).toBe(2);
  await expectOnServer(shop.priya, { status: 'pending' }, [{ id: followUp.id }]);
});

test('S8, C5: undoing an inbound call brings back the visit that it stood in for', async ({ page, shop }) => {
  const { followUp } = await withFollowUp(shop.priya, 'Anita Rao', at(3), { channel: 'visit' });
  await startMorning(page, shop.priya);
  await openCustomer(page, 'Anita Rao');
  await button(page, 'Log a contact').click();
  await button(sheet(page), 'Save').click();
  await expectOnServer(shop.priya, { status: 'done' }, [{ id: followUp.id, channel: 'call' }]);
  await button(timeline(page), 'Undo').click();
  await expectOnServer(shop.priya, { status: 'pending' }, [{ id: followUp.id, channel: 'visit' }]);
});

test('C10: the author corrects a note offline, and the timeline keeps the earlier words; a colleague’s is not theirs to correct', async ({
  page,
  shop,
}) => {
  const { customer } = await withFollowUp(shop.priya, 'Anita Rao', at(0, '10:30'));
  const contact = { id: crypto.randomUUID(), customerId: customer.id, channel: 'call', outcome: 'Spoke to the owner', completedAt: at(-1) };
  await shop.owner.call('POST', '/follow-ups/log', contact);
  await startMorning(page, shop.priya);
  await openCustomer(page, 'Anita Rao');
  await expect(timeline(page)).toContainText('Spoke to the owner');
  await goOffline(page);
  await complete(page, 'Anita Rao', 'Interested', 'Wants 60 boxes');
  await expect(button(timeline(page), 'Correct note')).toHaveCount(1);
  await button(timeline(page), 'Correct note').click();
  await sheet(page).getByLabel('Note').fill('Wants 16 boxes');
  await expectAccessible(page);
  await button(sheet(page), 'Save').click();
  const corrected = /Note correctedWas “Wants 60 boxes”.*Call done · Interested“Wants 16 boxes”.*Edited/;
  await expect(timeline(page)).toContainText(corrected);
  await expect(row(page, 'Interested')).toContainText('“Wants 16 boxes”');
  await goOnline(page);
  await expectOnServer(shop.priya, { status: 'done' }, [{}, { outcome: 'Wants 16 boxes' }]);
  await page.reload();
  await openCustomer(page, 'Anita Rao');
  await expect(timeline(page)).toContainText(corrected);
});

test('C5: Done and Undo offline leave standing a colleague’s completion and their visit', async ({ page, shop }) => {
  const { followUp } = await withFollowUp(shop.priya, 'Anita Rao', at(0, '10:30'));
  await startMorning(page, shop.priya);
  await goOffline(page);
  await complete(page, 'Anita Rao', 'No answer');
  await button(page, 'Undo').click();
  await expectCounts(page, 1, 0, 0);
  const next = { id: crypto.randomUUID(), dueAt: at(3), channel: 'visit' };
  await shop.owner.call('POST', `/follow-ups/${followUp.id}/complete`, { result: 'will_visit', next });
  await goOnline(page);
  await expectOnServer(shop.priya, {}, [
    { status: 'done', result: 'will_visit' },
    { status: 'cancelled' },
    { id: next.id, status: 'pending' },
  ]);
  await expectCounts(page, 0, 0, 1);
});

test('C4: a half-typed note survives closing the sheet and a restart', async ({ page, shop }) => {
  await withFollowUp(shop.priya, 'Anita Rao', at(0, '10:30'));
  await startMorning(page, shop.priya);
  await button(page, 'Done, Anita Rao').click();
  await chip(page, 'Interested').click();
  await page.getByLabel('Note').fill('x'.repeat(10_001));
  await expect(sheet(page)).toContainText('Note can have at most 10,000 characters');
  await page.getByLabel('Note').fill('Wants the matt one for');
  await page.keyboard.press('Escape');
  await button(page, 'Done, Anita Rao').click();
  await expect(page.getByLabel('Note')).toHaveValue('Wants the matt one for');
  await page.reload();
  await openTab(page, 'Follow-ups');
  await button(page, 'Done, Anita Rao').click();
  await expect(page.getByLabel('Note')).toHaveValue('Wants the matt one for');
  await expect(chip(page, 'Interested')).toBeChecked();
});

test('C5, L8: undone from the timeline ten minutes later, the original is pending, the successor cancelled and the note kept', async ({
  page,
  shop,
}) => {
  await withFollowUp(shop.priya, 'Anita Rao', at(0, '10:30'));
  await startMorning(page, shop.priya);
  await complete(page, 'Anita Rao', 'Interested', 'Wrong Anita');
  await expectOnServer(shop.priya, {}, [{ status: 'done' }, { status: 'pending' }]);
  await page.clock.fastForward('10:00');
  await openCustomer(page, 'Anita Rao');
  await button(timeline(page), 'Undo').click();
  await expectOnServer(shop.priya, {}, [{ status: 'pending', result: null, outcome: null }, { status: 'cancelled' }]);
  await expect(timeline(page)).toContainText(
    new RegExp(`Call reopened.*Call on ${day(2)}, 10:00 cancelled by the undo.*“Wrong Anita”.*Undone`)
  );
  await expect(timeline(page).getByText('Call done · Interested')).toHaveCSS('text-decoration-line', 'line-through');
  await expect(button(timeline(page), 'Undo')).toHaveCount(0);

  await complete(page, 'Anita Rao', 'Interested', 'First');
  await complete(page, 'Anita Rao', 'Needs time', 'Second');
  await expect(
    timeline(page)
      .getByRole('listitem')
      .filter({ has: button(page, 'Undo') })
  ).toHaveText([/“Second”/]);
});

test('C5, C6: after Save the next one due is offered with progress, beside Undo', async ({ page, shop }) => {
  for (const [name, time] of [
    ['Anita', '10:00'],
    ['Bela', '10:15'],
    ['Chetan', '10:30'],
  ])
    await withFollowUp(shop.priya, name, at(0, time));
  await startMorning(page, shop.priya);
  const offer = page.getByRole('region', { name: 'Next one due' });
  await complete(page, 'Anita', 'Interested');
  await expect(offer).toContainText('Bela2 of 3');
  await expectAccessible(page);
  await complete(page, 'Bela', 'Interested');
  await expect(offer).toContainText('Chetan3 of 3');
  await button(offer, 'Undo').click();
  await expectCounts(page, 2, 0, 1);
  await expect(offer).toBeHidden();
});

test('C7: two devices complete the same follow-up; both notes stay and one successor is pending', async ({ page, newDevice, shop }) => {
  await withFollowUp(shop.priya, 'Anita Rao', at(0, '10:30'));
  const ownersPhone = await newDevice();
  await Promise.all([startMorning(page, shop.priya), startMorning(ownersPhone, shop.owner)]);
  await goOffline(page);
  await complete(page, 'Anita Rao', 'Needs time', 'From the site');
  await complete(ownersPhone, 'Anita Rao', 'Interested', 'From the showroom');
  await expectOnServer(shop.owner, { status: 'done' }, [{ result: 'interested' }]);
  await goOnline(page);
  await expect(page.getByRole('status').filter({ hasText: 'Anita Rao' })).toContainText(/replace/);
  await expectOnServer(shop.owner, {}, [
    { result: 'needs_time' },
    { status: 'cancelled' },
    { status: 'pending', dueAt: at(7).toISOString() },
  ]);
  await openCustomer(page, 'Anita Rao');
  for (const note of ['From the site', 'From the showroom']) await expect(page.getByRole('list', { name: 'Timeline' })).toContainText(note);
});
