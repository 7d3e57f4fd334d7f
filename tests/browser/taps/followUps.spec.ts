import { button, fill, row } from '../catalogue/catalogueSteps';
import { fakeBrowserNotifications, reminderCard } from '../reminders/reminderSteps';
import { openTab, shopTime, signIn, tab } from '../support/device';
import { compareTaps } from './compareTaps';
import { question, radio, sheet, withCalls, withSentQuotation } from './tapSteps';

const MINUTE = 60_000;

const list = (page, name) => page.getByRole('tab', { name: new RegExp(`^${name} \\d`) });
const details = (page, name) => row(page.getByTestId('follow-up-row'), name);

compareTaps('the lists, completing, and the offer of the next call', async function* ({ page, shop }) {
  for (const [n, name] of ['Anita', 'Bela', 'Chetan', 'Deepa'].entries())
    await withCalls(shop.priya, [name], { dueAt: new Date(+shopTime(0, '00:00') + n) });
  await signIn(page, shop.priya);
  const offer = page.getByRole('region', { name: 'Next one due' });
  yield* [tab(page, 'Follow-ups'), list(page, 'Upcoming'), list(page, 'Today')];
  yield* [button(page, 'Search and filter'), button(page, 'Close search'), button(page, 'Call, Bela')];
  yield* [button(page, 'Done, Anita'), radio(page, 'Needs time'), button(sheet(page), /Change/), radio(page, 'Message')];
  yield* [button(sheet(page), 'Save'), button(offer, 'Call'), button(offer, 'Undo')];
  yield* [button(page, 'Done, Bela'), button(sheet(page), 'Add a second number'), button(sheet(page), 'Save')];
  yield* [row(offer, ' of '), button(sheet(page), 'Close'), button(offer, 'Dismiss'), button(page, /^Done today/)];
});

compareTaps('a follow-up’s details, editing, moving and cancelling', async function* ({ page, shop }) {
  const { customer } = await withSentQuotation(shop, { channel: 'visit' });
  await shop.priya.call('PATCH', `/customers/${customer.id}`, { otherPhone: '98450 22222', otherPhoneName: 'Manoj' });
  await signIn(page, shop.priya);
  await openTab(page, 'Follow-ups');
  const fromDetails = name => [details(page, 'Anita Rao'), button(sheet(page), name)];
  yield list(page, 'Upcoming');
  yield* [...fromDetails('Directions'), button(sheet(page), 'WhatsApp'), row(sheet(page), 'Manoj')];
  for (const link of [/^Q-0001/, /^Kitchen/, 'Open customer']) yield* [...fromDetails(link), button(page, 'Back')];
  yield* [...fromDetails('Edit'), radio(page, 'Message'), button(sheet(page), 'Save')];
  yield* [button(page, 'Message, Anita Rao'), row(sheet(page), 'Anita Rao')];
  yield* [...fromDetails('Move'), radio(page, 'Next month'), button(sheet(page), 'Move')];
  yield* [...fromDetails('Done'), button(sheet(page), 'Close')];
  yield* [...fromDetails('Cancel follow-up'), button(sheet(page), 'Keep it')];
  yield* [...fromDetails('Cancel follow-up'), button(sheet(page), 'Cancel follow-up')];
});

compareTaps('moving several, and the offer for a closed day', async function* ({ page, shop }) {
  for (const [n, name] of ['Anita', 'Bela', 'Chetan'].entries()) await withCalls(shop.priya, [name], { dueAt: shopTime(-1, `1${n}:00`) });
  const closed = [shopTime(10, '12:00'), shopTime(12, '12:00')];
  await withCalls(shop.priya, ['Deepa'], { dueAt: closed[0] });
  await withCalls(shop.priya, ['Esha'], { dueAt: closed[1] });
  await shop.owner.call('PATCH', '/business', { closedDates: closed.map(noon => noon.toISOString().slice(0, 10)) });
  await signIn(page, shop.priya);
  await openTab(page, 'Follow-ups');
  yield* [button(page, 'Leave as planned'), button(page, 'Move it'), button(sheet(page), 'Move')];
  yield* [list(page, 'Overdue'), button(page, 'Select several'), button(page, 'Select all'), button(page, 'Stop selecting')];
  yield* [button(page, 'Select several'), page.getByRole('checkbox', { name: /^Bela/ }), button(page, 'Move 1')];
  yield* [button(sheet(page), /^Next week/), button(page, 'Move all'), button(sheet(page), /^Tomorrow/)];
});

compareTaps('a customer’s follow-ups and timeline', async function* ({ page, shop }) {
  await withCalls(shop.priya, ['Anita']);
  await signIn(page, shop.priya);
  const timeline = page.getByRole('list', { name: 'Timeline' });
  yield* [tab(page, 'Customers'), row(page, 'Anita'), button(page, 'Schedule'), button(sheet(page), 'Move that one')];
  yield button(page, 'Log a contact');
  await fill(page, { Note: 'Husbnad decides' });
  yield* [button(sheet(page), 'Save'), button(timeline, 'Correct note')];
  await fill(page, { Note: 'Husband decides' });
  yield* [button(sheet(page), 'Save'), button(timeline, 'Undo')];
});

compareTaps('an order that is recorded later, from No next step', async function* ({ page, shop }) {
  await withSentQuotation(shop);
  await shop.priya.addCustomer({ name: 'Bela', phone: '98450 22222' });
  await signIn(page, shop.priya);
  await openTab(page, 'Follow-ups');
  yield* [list(page, 'Upcoming'), button(page, 'Done, Anita Rao'), radio(page, 'Ordered'), button(sheet(page), 'Save')];
  yield* [button(sheet(page), 'Not now'), button(page, '2 inquiries have no next step')];
  yield* [button(page, 'Record order for Anita Rao'), button(sheet(page), 'Mark accepted')];
  yield* [button(page, /^Bela/), button(page, 'Back'), button(page, 'Schedule for Bela'), button(sheet(page), 'Save')];
});

compareTaps('a lost sale, and archiving the customer', async function* ({ page, shop }) {
  await withSentQuotation(shop);
  await signIn(page, shop.owner);
  await openTab(page, 'Follow-ups');
  yield* [list(page, 'Upcoming'), button(page, 'Done, Anita Rao'), radio(page, 'Not interested'), radio(page, 'Price')];
  yield* [button(sheet(page), 'Save'), sheet(page).getByRole('checkbox', { name: /as Lost/ }), button(sheet(page), 'Confirm')];
  yield* [tab(page, 'Customers'), row(page, 'Anita Rao'), button(page, 'Delete'), button(question(page), 'Archive')];
  yield button(page, 'Restore');
});

compareTaps('the question about notifications, and reminder cards', async function* ({ page, shop }) {
  for (const [n, name] of ['Anita', 'Bela', 'Chetan', 'Deepa', 'Esha', 'Farah', 'Gita'].entries())
    await withCalls(shop.priya, [name], { dueAt: new Date(Date.now() + (8 + n) * MINUTE) });
  await fakeBrowserNotifications(page, 'default');
  await signIn(page, shop.priya);
  const card = reminderCard(page);
  yield* [button(card, 'In 1 hour'), button(card, 'Call'), button(card, 'Done'), button(sheet(page), 'Close')];
  yield* [button(card, /^Call \w+ at/), button(sheet(page), 'Close'), button(card, 'Dismiss reminder'), button(card, 'Dismiss all')];
  yield button(page, 'Allow notifications');
});
