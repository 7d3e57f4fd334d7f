// One salesperson's week through the whole app, against the real server on the same clock.
import { randomUUID } from 'node:crypto';
import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { addDays, format, nextMonday, parse } from 'date-fns';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';
import { appLinkFor, readAccountLink } from '../../domain/accountLinks';
import { uniqueEmail } from '../support/openShop';
import { setPhoneZone } from '../support/phoneZone';
import { phoneSystem, runBackgroundTasks } from './fakeNotifications';
import { phone } from './fakePhone';
import { passTimeTo } from './phoneClock';
import {
  addWalkIn,
  closeApp,
  press,
  sendToBackground,
  runningServices,
  setAppState,
  setConnected,
  startApp,
  syncNow,
  type,
  withServer,
} from './startApp';

const backend = withServer();
const DAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun', 'NextMon'];
let monday: Date;

/** `Tue 09:45`, in the week that the test lives. */
function at(moment: string): Date {
  const [day, time] = moment.split(' ');
  return parse(time, 'HH:mm', addDays(monday, DAYS.indexOf(day)));
}

const waitUntil = (moment: string) => act(() => passTimeTo(at(moment)));

/** Starts the app from nothing: by its icon, or by the newest reminder or one of that reminder's buttons. */
async function coldStart(moment: string, by: 'icon' | 'reminder' | 'Done' | 'Call' | 'In 1 hour' = 'icon') {
  await closeApp();
  await waitUntil(moment);
  const { notifications } = phoneSystem;
  if (by !== 'icon') notifications.press(notifications.deliveries.at(-1).id, by === 'reminder' ? undefined : by);
  await startApp();
  await syncNow();
  expect(runningServices().session.state.getState().phase).toBe('ready');
  expect(screen.queryByText('Sign out and open this link?')).toBeNull();
}

async function saveOutcome(outcome: string, { scheduleNext = true } = {}) {
  await screen.findByText('How did it go?');
  await press('radio', outcome);
  if (!scheduleNext) await press('switch', 'Schedule next');
  await press('button', 'Save');
  await waitFor(() => expect(screen.queryByText('How did it go?')).not.toBeOnTheScreen());
}

/** Android's Back, or the button that does the same on an iPhone. */
const goBack = (iosButton: string) =>
  Platform.OS === 'android' ? act(async () => DeviceEventEmitter.emit('hardwareBackPress')) : press('button', iosButton);

async function syncAndLeave() {
  await syncNow();
  await sendToBackground();
}

test('in a week of cold starts, top-ups and a day offline, nobody signs in again and every reminder comes once', async () => {
  setPhoneZone('Asia/Kolkata');
  monday = nextMonday(new Date());
  await passTimeTo(at('Mon 09:30'));
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
  const system = phoneSystem.notifications;
  system.permission = 'undetermined';
  const { owner } = await backend.openShop();
  await owner.call('PATCH', '/business', { closedDays: [0] });
  const { link } = await owner.call('POST', '/invites', { id: randomUUID(), email: uniqueEmail('kiran'), role: 'sales' });

  // Monday. The invite link starts the app, so the phone hands it over again at every start of the week.
  phone.launchLink = appLinkFor(readAccountLink(link));
  await startApp();
  await type('Your name', 'Kiran Das');
  await type('Password', 'a-fresh-password');
  await press('button', 'Create account');
  await addWalkIn('Anita Rao', '098450 12345');
  await press('button', 'Allow notifications');
  await waitFor(() => expect(system.scheduled.size).toBeGreaterThan(0));
  await syncAndLeave();

  const kiran = (await owner.list('/users')).find(({ name }) => name === 'Kiran Das');
  const assign = async (name: string, due: string) =>
    owner.addFollowUp(await owner.addCustomer({ name, assignedUserId: kiran.id }), { dueAt: at(due) });
  await waitUntil('Mon 14:00');
  await assign('Vikram Shah', 'Mon 16:00');
  expect(await runBackgroundTasks()).toEqual([1]);
  await coldStart('Mon 14:30');
  await screen.findByRole('tab', { name: 'Follow-ups, 1 due' });

  // Tuesday. Vikram's ring was missed, and so was the one before closing.
  await coldStart('Tue 09:05', 'reminder');
  await press('button', 'Done, Vikram Shah');
  await screen.findByText('How did it go?');
  await goBack('Close');
  expect(screen.queryByText('How did it go?')).toBeNull();
  await press('button', 'Done, Vikram Shah');
  await saveOutcome('Needs time');
  await coldStart('Tue 09:50', 'Call');
  await waitFor(() => expect(phone.openedLinks).toEqual(['tel:+919845012345']));
  await setAppState('background');
  await coldStart('Tue 10:10');
  await saveOutcome('Interested');
  await syncAndLeave();
  await waitUntil('Tue 19:30');
  await assign('Omar Khan', 'Wed 12:00');
  expect(await runBackgroundTasks()).toEqual([1]);

  // Wednesday, with no signal all day.
  await setConnected(false);
  await coldStart('Wed 10:30');
  await addWalkIn('Lata Iyer', '098450 54321');
  await goBack('Back');
  await screen.findByRole('button', { name: 'Add customer' });
  await sendToBackground();
  expect(await runBackgroundTasks()).toEqual([]);
  await coldStart('Wed 11:50', 'In 1 hour');
  const [, movedTo] = /(\d\d:\d\d)$/.exec((await screen.findByText(/^Moved to .*12:5\d$/)).props.children);
  await sendToBackground();
  await coldStart('Wed 13:00', 'Done');
  await saveOutcome('No answer');
  await sendToBackground();
  expect(await owner.list('/customers')).toHaveLength(3);

  // Thursday. The queue goes first thing; then the showroom is busy, and the day's calls are put off together.
  await setConnected(true);
  await coldStart('Thu 08:30');
  expect(await owner.list('/customers')).toHaveLength(4);
  await sendToBackground();
  await coldStart('Thu 11:00');
  await press('tab', /^Follow-ups/);
  await fireEventAsync(await screen.findByText('Anita Rao'), 'longPress');
  await screen.findByRole('button', { name: 'Move 1' });
  await press('button', 'Select all');
  await press('button', 'Move 3');
  await press('button', /^Tomorrow/);
  await screen.findByText(/^3 follow-ups moved/);
  await syncAndLeave();

  // Friday. The owner calls off Omar's overnight; the other two come as cards in the open app.
  await waitUntil('Fri 07:00');
  const [omar] = await owner.list('/customers', { search: 'Omar' });
  const [omarsCall] = await owner.list('/follow-ups', { customerId: omar.id, status: 'pending' });
  await owner.call('DELETE', `/follow-ups/${omarsCall.id}`);
  await assign('Zoya Mirza', 'Sun 11:00');
  expect(await runBackgroundTasks()).toEqual([1]);
  await coldStart('Fri 09:40');
  for (const moment of ['Fri 09:46', 'Fri 10:01']) {
    await waitUntil(moment);
    await press('button', 'Done', within(await screen.findByLabelText('Reminder')));
    await saveOutcome('Needs time', { scheduleNext: false });
  }
  await syncAndLeave();

  // A quiet Saturday. On Sunday the showroom is closed, and Zoya's call is left.
  await coldStart('Sat 09:30');
  await sendToBackground();
  await coldStart('NextMon 09:10', 'reminder');
  await screen.findByRole('button', { name: 'Done, Zoya Mirza' });

  const ringsAt = format(+at(`Wed ${movedTo}`) - 15 * 60_000, 'HH:mm');
  expect(
    system.deliveries.map(({ time, title, isBanner }) => `${format(time, 'EEE HH:mm')} ${isBanner ? 'ring' : 'card'} ${title}`)
  ).toEqual([
    'Mon 15:45 ring Call Vikram Shah at 16:00',
    'Mon 18:00 ring 1 of today’s follow-ups is late',
    'Tue 09:00 ring 1 follow-up is overdue',
    'Tue 09:45 ring Call Anita Rao at 10:00',
    'Wed 11:45 ring Call Omar Khan at 12:00',
    `Wed ${ringsAt} ring Call Omar Khan at ${movedTo}`,
    'Thu 09:45 ring Call Anita Rao at 10:00',
    'Thu 10:00 ring Call Lata Iyer at 10:15',
    'Thu 10:15 ring Call Omar Khan at 10:30',
    'Fri 09:45 card Call Anita Rao at 10:00',
    'Fri 10:00 card Call Lata Iyer at 10:15',
    'Sun 10:45 ring Call Zoya Mirza at 11:00',
    'Mon 09:00 ring 1 follow-up is overdue',
  ]);
  const countOf = (request: string) => phone.requests.filter(each => each === request).length;
  expect([countOf('POST /auth/accept-invite'), countOf('POST /auth/login'), system.prompts]).toEqual([1, 0, 1]);
  // One for each start or top-up with a connection, since each came more than 15 minutes after the last.
  expect(countOf('POST /auth/refresh')).toBeGreaterThanOrEqual(12);
  expect(exitApp).not.toHaveBeenCalled();
  const results = (await owner.list('/follow-ups', { status: 'done' })).map(({ result }) => result);
  expect(results.sort()).toEqual(['interested', 'needs_time', 'needs_time', 'needs_time', 'no_answer']);
}, 600_000);
