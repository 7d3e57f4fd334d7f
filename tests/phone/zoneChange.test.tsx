import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { passTime } from './phoneClock';
import { press, setAppState, startApp, withServer } from './startApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('../../utils/phoneTimeZone', () => ({ phoneTimeZone: () => globalThis.travelledTo ?? 'Asia/Kolkata' }));

const backend = withServer();

beforeEach(() => {
  globalThis.travelledTo = undefined;
  reloadAppAsync.mockClear();
});

async function comeBackIn(zone) {
  await setAppState('background');
  globalThis.travelledTo = zone;
  await setAppState('active');
}

async function expectNoRestart() {
  await act(() => passTime(1_600));
  expect(reloadAppAsync).not.toHaveBeenCalled();
}

const expectRestart = () => waitFor(() => expect(reloadAppAsync).toHaveBeenCalledTimes(1));

test('L2: the app restarts by itself in a new time zone, and not in the same one or out of view', async () => {
  await startApp((await backend.openShop()).priya);
  await comeBackIn('Asia/Kolkata');
  await expectNoRestart();
  globalThis.travelledTo = 'Asia/Dubai';
  await setAppState('background');
  await expectNoRestart();
  await setAppState('active');
  await expectRestart();
});

test('L2: the restart waits while Undo and the next call are on offer', async () => {
  const { priya } = await backend.openShop();
  for (const name of ['Anita Rao', 'Bela Shah']) await priya.addFollowUp(await priya.addCustomer({ name }), { dueAt: new Date() });
  await startApp(priya);
  await press('tab', /^Follow-ups/);
  await press('button', 'Done, Anita Rao');
  await comeBackIn('Asia/Dubai');
  await press('button', 'Save');
  await expectNoRestart();
  await press('button', 'Dismiss');
  await expectRestart();
});

test('L2: the restart waits for an open screen, for typed text in another tab, and for a sheet', async () => {
  await startApp((await backend.openShop()).priya);
  await press('tab', 'Customers');
  await press('button', 'Add customer');
  await comeBackIn('Asia/Dubai');
  await expectNoRestart();

  await fireEventAsync.changeText(await screen.findByLabelText('Name'), 'Anita Rao');
  await press('tab', /^Follow-ups/);
  await expectNoRestart();

  await press('tab', 'Customers');
  await fireEventAsync.changeText(await screen.findByLabelText('Name'), '');
  await press('tab', /^Follow-ups/);
  await press('button', 'Schedule');
  await expectNoRestart();

  await press('button', 'Close');
  await expectRestart();
});
