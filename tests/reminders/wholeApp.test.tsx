import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { showDayAndTime, showTime } from '../../utils/displayFormats';
import { phoneSystem, runBackgroundTasks } from '../phone/fakeNotifications';
import { closeApp, restartApp, setAppState, startApp, syncNow, withServer } from '../phone/startApp';

const mockOpened: string[] = [];
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: async link => void mockOpened.push(link) }));
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { scheme: 'tilesales', android: { package: 'app.tilesales' } } },
}));

const MINUTE = 60_000;
const backend = withServer();
let shop, customer, system;

const inMinutes = (minutes: number) => new Date(Date.now() + minutes * MINUTE);
const addCall = (minutes: number, by = shop.priya) => by.addFollowUp(customer, { dueAt: inMinutes(minutes), purpose: 'Confirm shade' });
const onServer = ({ id }) => shop.owner.item('GET', `/follow-ups/${id}`);
const press = async (role: string, name: string | RegExp, scope = screen) => void fireEvent.press(await scope.findByRole(role, { name }));
const card = async () => within(await screen.findByLabelText('Reminder'));
const BANNER = /reminders show only in the app/;

async function endProcess() {
  await closeApp();
  system.kill();
}

async function launch() {
  system.app = 'foreground';
  await startApp();
}

/** Leaves the app closed, with this follow-up's reminder in the tray. */
async function remindedWhileClosed() {
  await startApp(shop.priya);
  await endProcess();
  const followUp = await addCall(10, shop.owner);
  await runBackgroundTasks();
  expect(system.deliveries).toMatchObject([{ id: followUp.id, isBanner: true }]);
  return followUp;
}

async function openSettings() {
  await press('tab', /^More/);
  await press('button', /^Settings/);
}

beforeEach(async () => {
  system = phoneSystem.notifications;
  mockOpened.length = 0;
  shop = await backend.openShop();
  customer = await shop.priya.addCustomer({ phone: '9876543210' });
});

test('acceptance check 9: due in 10 minutes with notifications allowed, one arrives, and Done moves it out of Today', async () => {
  const followUp = await addCall(10);
  await startApp(shop.priya);
  const title = `Call Anita Rao at ${showTime(followUp.dueAt)}`;
  await (await card()).findByText(title);
  expect(system.deliveries).toMatchObject([{ id: followUp.id, title, text: 'Confirm shade' }]);
  await press('tab', /^Follow-ups/);
  await screen.findByRole('button', { name: 'Done, Anita Rao' });
  expect(screen.queryByText(BANNER)).toBeNull();

  await press('button', 'Done', await card());
  await press('button', 'Save');
  await screen.findByText('Nothing left for today');
  await waitFor(() => expect(system.tray.size).toBe(0));
  await syncNow();
  expect(await onServer(followUp)).toMatchObject({ status: 'done' });
});

test('acceptance check 9 with permission denied: the banner and the in-app reminder show instead, once', async () => {
  system.permission = 'denied';
  Linking.openSettings.mockResolvedValue();
  await addCall(10);
  await startApp(shop.priya);
  await (await card()).findByRole('button', { name: 'In 1 hour' });
  await press('tab', /^Follow-ups/);
  await screen.findByText(BANNER);
  expect([system.deliveries, system.scheduled.size]).toEqual([[], 0]);

  await restartApp();
  await press('tab', /^Follow-ups/);
  await press('button', 'Open settings');
  if (Platform.OS === 'ios') expect(Linking.openSettings).toHaveBeenCalled();
  else
    expect(phoneSystem.openedActivities).toEqual([
      [expect.stringContaining('APP_NOTIFICATION'), { extra: { 'android.provider.extra.APP_PACKAGE': 'app.tilesales' } }],
    ]);
  await setAppState('background');
  system.permission = 'granted';
  await setAppState('active');
  await waitFor(() => expect(screen.queryByText(BANNER)).toBeNull());
  expect([system.deliveries, screen.queryByLabelText('Reminder')]).toEqual([[], null]);
});

test('R8 asks at the first follow-up, saying why, and prompts only after a tap', async () => {
  system.permission = 'undetermined';
  await startApp(shop.priya);
  expect(screen.queryByText(/^Be reminded/)).toBeNull();
  const followUp = await addCall(120);
  await syncNow();
  await screen.findByText('Be reminded 15 minutes before each follow-up, even with the app closed.');
  expect(system.prompts).toBe(0);
  await press('button', 'Allow notifications');
  await waitFor(() => expect(screen.queryByText(/^Be reminded/)).toBeNull());
  expect([system.prompts, system.scheduled.has(followUp.id)]).toEqual([1, true]);
});

describe('R7 from a cold start', () => {
  test('a tap opens that follow-up', async () => {
    system.press((await remindedWhileClosed()).id);
    await launch();
    await screen.findByRole('button', { name: 'Open customer' });
    expect(screen.getByText('Confirm shade')).toBeOnTheScreen();
  });

  test('Done opens the completion sheet', async () => {
    system.press((await remindedWhileClosed()).id, 'Done');
    await launch();
    await screen.findByText('How did it go?');
    expect(system.tray.size).toBe(0);
  });

  test('Call dials once, and coming back asks how it went', async () => {
    system.press((await remindedWhileClosed()).id, 'Call');
    await launch();
    await waitFor(() => expect(mockOpened).toHaveLength(1));
    await setAppState('background');
    await restartApp();
    await screen.findByText('How did it go?');
    expect(mockOpened).toEqual(['tel:+919876543210']);
  });

  test('In 1 hour moves it once, and sets its next reminder', async () => {
    const followUp = await remindedWhileClosed();
    system.press(followUp.id, 'In 1 hour');
    const earliest = +inMinutes(59);
    await launch();
    await screen.findByText(/^Moved to /);
    await restartApp();
    await syncNow();
    const dueAt = Date.parse((await onServer(followUp)).dueAt);
    expect(dueAt).toBeGreaterThanOrEqual(earliest);
    expect(dueAt).toBeLessThanOrEqual(+inMinutes(60));
    expect(system.scheduled.get(followUp.id).trigger.date).toBe(dueAt - 15 * MINUTE);
    expect(screen.queryByText(/^Moved to /)).toBeNull();
  });

  test('a button for one that is no longer pending says so and changes nothing', async () => {
    const followUp = await remindedWhileClosed();
    const notification = system.tray.get(followUp.id);
    const done = await shop.owner.item('POST', `/follow-ups/${followUp.id}/complete`, {});
    await runBackgroundTasks();
    // It has left the tray by now, but a tap can cross with the sync.
    expect(system.tray.size).toBe(0);
    system.tray.set(followUp.id, notification);
    system.press(followUp.id, 'In 1 hour');
    await launch();
    await screen.findByText('That follow-up is no longer pending.');
    await syncNow();
    expect(await onServer(followUp)).toEqual(done);
  });

  test('the morning reminder opens Overdue', async () => {
    await addCall(-2 * 24 * 60);
    await startApp(shop.priya);
    await waitFor(() => expect(system.scheduled.size).toBe(7));
    await endProcess();
    const [[id, request]] = system.scheduled;
    system.tray.set(id, { request, date: Date.now() });
    system.press(id);
    await launch();
    await screen.findByText(/2 days overdue/);
  });
});

test('R10 Settings says whether reminders can fire and when, and has the switch and the way to exact alarms', async () => {
  const followUp = await addCall(120);
  await startApp(shop.priya);
  await openSettings();
  await screen.findByText('Reminders can fire, even with the app closed.');
  await screen.findByText(showDayAndTime(new Date(Date.parse(followUp.dueAt) - 15 * MINUTE)));
  if (Platform.OS === 'android') {
    await press('button', 'Allow exact alarms');
    expect(phoneSystem.openedActivities).toEqual([['android.settings.REQUEST_SCHEDULE_EXACT_ALARM', { data: 'package:app.tilesales' }]]);
    await act(async () => undefined);
  } else expect(screen.queryByText('Allow exact alarms')).toBeNull();

  await press('switch', 'Notifications');
  await screen.findByText(/switched off on this device/);
  await waitFor(() => expect(system.scheduled.size).toBe(0));
});

test('R11 work assigned while the app is closed is scheduled by the background task, and announced at the next start', async () => {
  await startApp(shop.priya);
  expect([...phoneSystem.registeredTasks.values()]).toEqual([{ minimumInterval: 15 }]);
  await endProcess();
  const followUp = await addCall(120, shop.owner);
  expect(await runBackgroundTasks()).toEqual([1]);
  expect(system.scheduled.get(followUp.id).trigger.date).toBeLessThan(+inMinutes(106));
  await launch();
  await screen.findByText(/assigned to you/);
});

test('R5 deactivation, heard in the background, withdraws every reminder', async () => {
  await addCall(120);
  await remindedWhileClosed();
  await shop.owner.call('PATCH', `/users/${shop.priya.id}`, { active: false });
  await runBackgroundTasks();
  expect([system.scheduled.size, system.tray.size]).toEqual([0, 0]);
});

test('R5 signing out withdraws every reminder and the background task', async () => {
  await Promise.all([addCall(10), addCall(120)]);
  await startApp(shop.priya);
  await card();
  await press('tab', /^More/);
  await press('button', 'Sign out');
  await press('button', 'Sign out', within(await screen.findByLabelText(/^Sign out\?/)));
  await waitFor(() => expect([system.scheduled.size, system.tray.size, phoneSystem.registeredTasks.size]).toEqual([0, 0, 0]));
  expect(screen.queryByLabelText('Reminder')).toBeNull();
});
