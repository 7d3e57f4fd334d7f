import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { addDays, set, subDays } from 'date-fns';
import * as Linking from 'expo-linking';
import { Keyboard, Platform } from 'react-native';
import { restartApp, setAppState, startApp, syncNow, withServer } from './startApp';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn(), canOpenURL: jest.fn() }));

const backend = withServer();
const press = async (role, name) => fireEventAsync.press(await screen.findByRole(role, { name }));

beforeEach(() => {
  Linking.openURL.mockReset().mockResolvedValue(true);
  Linking.canOpenURL.mockResolvedValue(false);
});

async function openOverdue(channel = 'call') {
  const { priya } = await backend.openShop();
  await priya.addFollowUp(await priya.addCustomer({ phone: '098450 12345' }), { dueAt: subDays(new Date(), 2), channel });
  await startApp(priya);
  await press('tab', /^Follow-ups/);
  await press('tab', 'Overdue 1');
  return priya;
}

test('the follow-up loop: a walk-in, then its first follow-up done with the next one scheduled', async () => {
  const { priya } = await backend.openShop();
  await startApp(priya);
  await press('tab', 'Customers');
  await fireEventAsync.press((await screen.findAllByRole('button', { name: 'Add customer' }))[0]);
  await fireEventAsync.changeText(await screen.findByLabelText('Name'), 'Anita Rao');
  await fireEventAsync.changeText(screen.getByLabelText('Phone'), '098450 12345');
  await press('button', 'Save');
  await press('tab', /^Follow-ups/);
  await press('tab', 'Upcoming 1');
  await press('button', 'Done, Anita Rao');
  await press('radio', 'Will visit');
  await press('button', 'Save');
  await waitFor(() => expect(within(screen.getByTestId('follow-up-row')).getByText(/Last: Will visit, today/)).toBeOnTheScreen());
  await syncNow();
  const [done] = await priya.list('/follow-ups', { status: 'done' });
  expect(await priya.list('/follow-ups', { status: 'pending' })).toMatchObject([{ previousId: done.id, channel: 'visit' }]);
});

test('L4, C4, C6: the dialler opens by link, and the sheet and its note are there after the app was ended mid-call', async () => {
  await openOverdue();
  await press('button', 'Done, Anita Rao');
  await fireEventAsync.changeText(screen.getByLabelText('Note'), 'Asked about grout');
  await press('button', 'Close');
  await press('button', 'Call, Anita Rao');
  expect(Linking.openURL.mock.calls).toEqual([['tel:+919845012345']]);
  await setAppState('background');
  await restartApp();
  await setAppState('active');
  expect(await screen.findByText('How did it go?')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Asked about grout');
});

test('C6: declining the phone’s own “Call?” prompt opens no sheet', async () => {
  await openOverdue();
  await press('button', 'Call, Anita Rao');
  await setAppState('inactive');
  await setAppState('active');
  expect(screen.queryByText('How did it go?')).toBeNull();
});

test('L4: a message goes by SMS, or by WhatsApp where it is installed', async () => {
  await openOverdue('message');
  await press('button', 'Message, Anita Rao');
  await waitFor(() => expect(Linking.openURL).toHaveBeenLastCalledWith('sms:+919845012345'));
  Linking.canOpenURL.mockResolvedValue(true);
  await press('button', 'Message, Anita Rao');
  await press('button', 'WhatsApp');
  expect(Linking.openURL).toHaveBeenLastCalledWith('whatsapp://send?phone=919845012345');
});

test('L4: a device with no dialler is given the number', async () => {
  await openOverdue();
  Linking.openURL.mockRejectedValue(new Error('No activity found'));
  await press('button', 'Call, Anita Rao');
  expect(await screen.findByText(/The number is 098450 12345/)).toBeOnTheScreen();
});

test('a closed sheet puts the keyboard away, though its field is kept', async () => {
  await openOverdue();
  await press('button', 'Done, Anita Rao');
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await fireEventAsync.changeText(screen.getByLabelText('Note'), 'Asked about grout');
  expect(dismiss).not.toHaveBeenCalled();
  await press('button', 'Close');
  expect(dismiss).toHaveBeenCalledTimes(1);
  expect(screen.queryByLabelText('Note')).toBeNull();
});

test('C4: an autocorrection that arrives after Save does not bring the note back as a draft', async () => {
  await openOverdue();
  await press('button', 'Done, Anita Rao');
  await fireEventAsync.changeText(screen.getByLabelText('Note'), 'Asked about delivry');
  const { onChangeText } = screen.getByLabelText('Note').props;
  jest.spyOn(Keyboard, 'dismiss').mockImplementationOnce(() => onChangeText('Asked about delivery'));
  await press('button', 'Save');
  await press('button', 'Undo');
  await press('button', 'Done, Anita Rao');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});

test('S2: Pick uses the phone’s own picker', async () => {
  const priya = await openOverdue();
  const picked = set(addDays(new Date(), 4), { hours: 16, minutes: 40, seconds: 0, milliseconds: 0 });
  await press('button', 'Move, Anita Rao');
  await press('button', 'Pick');
  if (Platform.OS === 'android') {
    const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
    await press('button', /^Date, /);
    await act(async () => open.mock.calls[0][0].onValueChange({}, picked));
  } else {
    await fireEventAsync(screen.getAllByLabelText('Date')[0], 'valueChange', { nativeEvent: { timestamp: +picked } }, picked);
  }
  await press('button', 'Move');
  await screen.findByRole('tab', { name: 'Upcoming 1' });
  await syncNow();
  expect(await priya.list('/follow-ups')).toMatchObject([{ dueAt: picked.toISOString() }]);
});
