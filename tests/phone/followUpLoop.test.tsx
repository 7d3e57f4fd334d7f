import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { subDays } from 'date-fns';
import { Keyboard, Platform } from 'react-native';
import { haptics } from './fakeHaptics';
import { phone } from './fakePhone';
import { press, restartApp, setAppState, startApp, syncNow, withServer } from './startApp';

const backend = withServer();
const lastLink = () => decodeURIComponent(phone.openedLinks.at(-1) ?? '');

async function openOverdue(channel = 'call') {
  const { priya } = await backend.openShop();
  await priya.addFollowUp(await priya.addCustomer({ phone: '098450 12345', address: '4th Block, Jayanagar' }), {
    dueAt: subDays(new Date(), 2),
    channel,
  });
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
  await waitFor(() => expect(phone.openedLinks).toEqual(['tel:+919845012345']));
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

test('L4, L10: a row’s Message opens written, in WhatsApp where it is installed, and then in the app chosen last', async () => {
  phone.installedSchemes.add('whatsapp');
  await openOverdue('message');
  const text = 'Hello Anita Rao, thank you for visiting Kaveri Tiles. Do message me if you have any questions. Priya Nair';
  await press('button', 'Message, Anita Rao');
  await waitFor(() => expect(lastLink()).toBe(`whatsapp://send?phone=919845012345&text=${text}`));
  await press('button', /^Anita Rao/);
  await press('button', 'SMS');
  await press('button', 'Message, Anita Rao');
  await waitFor(() => expect(phone.openedLinks).toHaveLength(3));
  expect(lastLink()).toBe(`sms:+919845012345${Platform.OS === 'ios' ? '&' : '?'}body=${text}`);
});

test('L4: a phone without WhatsApp is given the number and offered SMS', async () => {
  await openOverdue();
  await press('button', /^Anita Rao/);
  await press('button', 'WhatsApp');
  expect(await screen.findByText(/The number is 098450 12345/)).toBeOnTheScreen();
  await press('button', 'Send SMS');
  await waitFor(() => expect(lastLink()).toMatch(/^sms:\+919845012345/));
});

test('L9: Directions opens the phone’s own map app', async () => {
  ['maps', 'geo'].forEach(scheme => phone.installedSchemes.add(scheme));
  await openOverdue('visit');
  await press('button', /^Anita Rao/);
  await press('button', 'Directions');
  const link = `${Platform.OS === 'ios' ? 'maps://?daddr=' : 'geo:0,0?q='}4th%20Block%2C%20Jayanagar`;
  await waitFor(() => expect(phone.openedLinks).toEqual([link]));
});

test('a save gives one light haptic, and choosing gives none', async () => {
  await openOverdue();
  await press('button', 'Done, Anita Rao');
  await press('radio', 'Interested');
  expect(haptics).toEqual([]);
  await press('button', 'Save');
  await waitFor(() => expect(haptics).toEqual(['light']));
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
