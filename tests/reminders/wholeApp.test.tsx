import { screen, waitFor, within } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Linking, Platform, Vibration } from 'react-native';
import { showDayAndTime, showTime } from '../../utils/displayFormats';
import { phoneSystem, runBackgroundTasks } from '../phone/fakeNotifications';
import { phone } from '../phone/fakePhone';
import { passTime } from '../phone/phoneClock';
import { closeApp, press, sendToBackground, restartApp, setAppState, startApp, syncNow, withServer } from '../phone/startApp';

const EXACT_FROM_INSTALLATION = ['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.USE_EXACT_ALARM'];
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { scheme: 'tilesales', android: { package: 'app.tilesales' } } },
}));

function setAndroid(version: number, permissions = EXACT_FROM_INSTALLATION) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  Constants.expoConfig.android.permissions = permissions;
}

const MINUTE = 60_000;
const backend = withServer();
let shop, customer, system;

const inMinutes = (minutes: number) => new Date(Date.now() + minutes * MINUTE);
const addCall = (minutes: number, by = shop.priya) => by.addFollowUp(customer, { dueAt: inMinutes(minutes), purpose: 'Confirm shade' });
const onServer = ({ id }) => shop.owner.item('GET', `/follow-ups/${id}`);
const card = async () => within(await screen.findByLabelText('Reminder'));
const BANNER = /reminders show only in the app/;

/** Leaves this follow-up's reminder in the tray. */
async function remindedWhileAway({ endsApp = true } = {}) {
  await startApp(shop.priya);
  await sendToBackground();
  const followUp = await addCall(10, shop.owner);
  await runBackgroundTasks();
  expect(system.deliveries).toMatchObject([{ id: followUp.id, isBanner: true, vibrates: true }]);
  if (endsApp) await closeApp();
  return followUp;
}

async function openSettings() {
  await press('tab', /^More/);
  await press('button', /^Settings/);
}

beforeEach(async () => {
  system = phoneSystem.notifications;
  if (Platform.OS === 'android') setAndroid(36);
  shop = await backend.openShop();
  customer = await shop.priya.addCustomer({ phone: '9876543210' });
});

test('acceptance check 9: due in 10 minutes with notifications allowed, one arrives, and Done moves it out of Today', async () => {
  const followUp = await addCall(10);
  await startApp(shop.priya);
  const title = `Call Anita Rao at ${showTime(followUp.dueAt)}`;
  await (await card()).findByText(title);
  await waitFor(() => expect(system.deliveries).toMatchObject([{ id: followUp.id, title, text: 'Confirm shade' }]));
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
    await waitFor(() =>
      expect(phoneSystem.openedActivities).toEqual([
        [expect.stringContaining('APP_NOTIFICATION'), { extra: { 'android.provider.extra.APP_PACKAGE': 'app.tilesales' } }],
      ])
    );
  await setAppState('background');
  system.permission = 'granted';
  await setAppState('active');
  await waitFor(() => expect(screen.queryByText(BANNER)).not.toBeOnTheScreen());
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
  await waitFor(() => expect(screen.queryByText(/^Be reminded/)).not.toBeOnTheScreen());
  expect([system.prompts, system.scheduled.has(followUp.id), phoneSystem.openedActivities]).toEqual([1, true, []]);
});

describe('R7 from a cold start', () => {
  test('a tap opens that follow-up', async () => {
    system.press((await remindedWhileAway()).id);
    await startApp();
    await screen.findByRole('button', { name: 'Open customer' });
    expect(screen.getByText('Confirm shade')).toBeOnTheScreen();
  });

  test('Done opens the completion sheet', async () => {
    system.press((await remindedWhileAway()).id, 'Done');
    await startApp();
    await screen.findByText('How did it go?');
    await waitFor(() => expect(system.tray.size).toBe(0));
  });

  test('Call dials once, and coming back asks how it went', async () => {
    system.press((await remindedWhileAway()).id, 'Call');
    await startApp();
    await waitFor(() => expect(phone.openedLinks).toHaveLength(1));
    await setAppState('background');
    await restartApp();
    await screen.findByText('How did it go?');
    expect(phone.openedLinks).toEqual(['tel:+919876543210']);
  });

  test('In 1 hour moves it once, and sets its next reminder', async () => {
    const followUp = await remindedWhileAway();
    system.press(followUp.id, 'In 1 hour');
    const earliest = +inMinutes(59);
    await startApp();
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
    const followUp = await remindedWhileAway({ endsApp: false });
    const notification = system.tray.get(followUp.id);
    const done = await shop.owner.item('POST', `/follow-ups/${followUp.id}/complete`, {});
    await runBackgroundTasks();
    // It has left the tray by now, but a tap can cross with the sync.
    expect(system.tray.size).toBe(0);
    await closeApp();
    system.tray.set(followUp.id, notification);
    system.press(followUp.id, 'In 1 hour');
    await startApp();
    await screen.findByText('That follow-up is no longer pending.');
    await syncNow();
    expect(await onServer(followUp)).toEqual(done);
  });

  test('Call on one that has since become a message shows it, and does not dial', async () => {
    const followUp = await remindedWhileAway();
    await shop.owner.call('PATCH', `/follow-ups/${followUp.id}`, { channel: 'message', purpose: 'Do not call' });
    system.press(followUp.id, 'Call');
    await startApp();
    await screen.findByText('Do not call');
    expect(phone.openedLinks).toEqual([]);
  });

  test('an owner’s morning reminder opens the overdue follow-ups that it counted: their own', async () => {
    await addCall(-24 * 60);
    await shop.owner.addFollowUp(await shop.owner.addCustomer({ name: 'Vikram Shah' }), { dueAt: inMinutes(-24 * 60) });
    await startApp(shop.owner);
    await waitFor(() => expect(system.scheduled.size).toBe(7));
    await closeApp();
    await passTime(22 * 60 * MINUTE);
    expect(system.deliveries).toMatchObject([{ title: '1 follow-up is overdue' }]);
    system.press(system.deliveries[0].id);
    await startApp();
    await screen.findByRole('button', { name: 'Done, Vikram Shah' });
    expect(screen.getByRole('tab', { name: 'Overdue 1', selected: true })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Done, Anita Rao' })).toBeNull();
  });
});

test('R10 Settings says whether reminders can fire and when, and has the switch', async () => {
  const followUp = await addCall(120);
  await startApp(shop.priya);
  await openSettings();
  await screen.findByText('Reminders can fire, even with the app closed.');
  await screen.findByText(showDayAndTime(new Date(Date.parse(followUp.dueAt) - 15 * MINUTE)));
  await waitFor(() => expect(system.scheduled.size).toBe(9));
  await press('switch', 'Before closing');
  await waitFor(() => expect(system.scheduled.size).toBe(8));

  await press('switch', 'Notifications');
  await screen.findByText(/switched off on this device/);
  await waitFor(() => expect(system.scheduled.size).toBe(0));
});

if (Platform.OS === 'android') {
  const EXACT_ALARMS_PAGE = ['android.settings.REQUEST_SCHEDULE_EXACT_ALARM', { data: 'package:app.tilesales' }];

  test('R10 on Android 12, where exact alarms can be taken away, Settings does not promise them and leads to their page', async () => {
    setAndroid(31);
    await startApp(shop.priya);
    await openSettings();
    await screen.findByText(/on time only while “Alarms & reminders” is allowed/);
    await press('button', 'Open settings');
    await waitFor(() => expect(phoneSystem.openedActivities).toEqual([EXACT_ALARMS_PAGE]));
  });

  test('R10 in a build for Google Play on Android 14, the first question leads on to exact alarms', async () => {
    setAndroid(34, ['android.permission.SCHEDULE_EXACT_ALARM']);
    system.permission = 'undetermined';
    await addCall(120);
    await startApp(shop.priya);
    await screen.findByText(/then switch on “Alarms & reminders”/);
    await press('button', 'Allow notifications');
    await waitFor(() => expect(phoneSystem.openedActivities).toEqual([EXACT_ALARMS_PAGE]));
  });
}

test('R7 a showing card follows a colleague’s edit without vibrating again, and its button then opens WhatsApp', async () => {
  phone.installedSchemes.add('whatsapp');
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockClear();
  const followUp = await addCall(10);
  await startApp(shop.priya);
  await (await card()).findByRole('button', { name: 'Call' });
  await shop.owner.call('PATCH', `/follow-ups/${followUp.id}`, { channel: 'message', purpose: 'Do not call' });
  await syncNow();
  await (await card()).findByText(`Message Anita Rao at ${showTime(followUp.dueAt)}`);
  expect(vibrate).toHaveBeenCalledTimes(1);
  await press('button', 'Message', await card());
  await waitFor(() => expect(phone.openedLinks).toEqual([expect.stringMatching(/^whatsapp:.*919876543210/)]));
});

test('R11 work assigned while the app is closed is scheduled by the background task, and announced at the next start', async () => {
  await startApp(shop.priya);
  await waitFor(() => expect([...phoneSystem.registeredTasks.values()]).toEqual([{ minimumInterval: 15 }]));
  await sendToBackground();
  const followUp = await addCall(120, shop.owner);
  expect(await runBackgroundTasks()).toEqual([1]);
  expect(system.scheduled.get(followUp.id).trigger.date).toBeLessThan(+inMinutes(106));
  await restartApp();
  await screen.findByText(/assigned to you/);
});

test('R2 storage that fails at start-up signs nobody out and withdraws nothing, and the app opens once it answers', async () => {
  const quiet = jest.spyOn(console, 'log').mockImplementation();
  const followUp = await addCall(120);
  await startApp(shop.priya);
  await waitFor(() => expect(system.scheduled.has(followUp.id)).toBe(true));
  await closeApp();
  phone.failing.add('storage');
  expect(await runBackgroundTasks()).toEqual(Platform.OS === 'android' ? [2] : []);
  await startApp();
  await screen.findByText('Your work could not be opened');
  await press('button', 'Try again');
  expect([system.scheduled.has(followUp.id), phoneSystem.registeredTasks.size]).toEqual([true, 1]);

  phone.failing.clear();
  await passTime(3_000);
  await screen.findByRole('tab', { name: 'Follow-ups, 1 due' });
  quiet.mockRestore();
});

test('R2 a keychain that fails at start-up leaves the lists and the reminders, and syncing goes on once it answers', async () => {
  const followUp = await addCall(120);
  await startApp(shop.priya);
  await closeApp();
  phone.failing.add('keychain');
  await startApp();
  await syncNow();
  await screen.findByRole('tab', { name: 'Follow-ups, 1 due' });
  await waitFor(() => expect(system.scheduled.has(followUp.id)).toBe(true));

  phone.failing.clear();
  await addCall(180);
  await syncNow();
  await screen.findByRole('tab', { name: 'Follow-ups, 2 due' });
});

test('R5 deactivation, heard in the background, withdraws every reminder', async () => {
  await addCall(120);
  await remindedWhileAway({ endsApp: false });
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
