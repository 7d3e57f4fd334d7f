// C6: coming back from the phone's own dialler, with the changes of state that each platform reports.
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { phone } from './fakePhone';
import { passTime } from './phoneClock';
import { closeApp, press, restartApp, setAppState, startApp, syncNow, withServer } from './startApp';

const backend = withServer();
const MINUTE = 60_000;
const SHEET = 'How did it go?';

async function startWithCallDue() {
  const { priya } = await backend.openShop();
  await priya.addFollowUp(await priya.addCustomer({ phone: '098450 12345' }), { dueAt: new Date(Date.now() - MINUTE) });
  await startApp(priya);
  await press('tab', /^Follow-ups/);
  return priya;
}

async function dial(button = 'Call, Anita Rao') {
  await press('button', button);
  await waitFor(() => expect(phone.openedLinks).toEqual(['tel:+919845012345']));
  // iOS asks "Call?" over the app, which is active again for a moment before the call covers it.
  for (const state of Platform.OS === 'ios' ? ['inactive', 'active', 'inactive'] : []) await setAppState(state);
  expect(screen.queryByText(SHEET)).toBeNull();
  await setAppState('background');
}

async function saveInterested(priya) {
  await screen.findByText(SHEET);
  await press('radio', 'Interested');
  await press('button', 'Save');
  await screen.findByText(/^Saved/);
  await syncNow();
  expect(await priya.list('/follow-ups', { status: 'done' })).toMatchObject([{ result: 'interested' }]);
  expect(await priya.list('/follow-ups', { status: 'pending' })).toHaveLength(1);
}

test('after a call long enough for the token to expire, the sheet opens, saves, and does not come again', async () => {
  const priya = await startWithCallDue();
  await dial();
  await passTime(20 * MINUTE);
  await setAppState('active');
  await saveInterested(priya);
  await setAppState('background');
  await restartApp();
  expect(screen.queryByText(SHEET)).toBeNull();
});

test('a call from the customer’s page, during which the app is ended, completes the planned follow-up', async () => {
  const priya = await startWithCallDue();
  await press('tab', 'Customers');
  await press('button', /^Anita Rao/);
  await dial('Call');
  await closeApp();
  await passTime(5 * MINUTE);
  await startApp();
  await saveInterested(priya);
});

test('coming back only the next day asks nothing', async () => {
  await startWithCallDue();
  await dial();
  await passTime(18 * 60 * MINUTE);
  await setAppState('active');
  expect(screen.queryByText(SHEET)).toBeNull();
});

test('a tablet with no dialler gives the number, and leaving the app then asks nothing', async () => {
  phone.installedSchemes.clear();
  await startWithCallDue();
  await press('button', 'Call, Anita Rao');
  await screen.findByText(/The number is 098450 12345/);
  await setAppState('background');
  await setAppState('active');
  expect(screen.queryByText(SHEET)).toBeNull();
});
