// The date and time pickers: the library's own JavaScript, on stand-ins for its native halves.
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { addDays, set, startOfDay, subDays } from 'date-fns';
import { Platform } from 'react-native';
import { setTwelveHourClock } from '../../utils/displayFormats';
import { press, startApp, syncNow, withServer } from './startApp';

/** Android's open dialogs. Each answers with a promise, which a dismissal resolves too (DatePickerModule.java). */
const mockDialogs = [];
function mockDialogModule(action: string) {
  return { __esModule: true, default: { open: options => new Promise(answer => mockDialogs.push({ action, options, answer })) } };
}
jest.mock('@react-native-community/datetimepicker', () => jest.requireActual('@react-native-community/datetimepicker'));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => mockDialogModule('dateSetAction'));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => mockDialogModule('timeSetAction'));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));

const backend = withServer();
afterEach(() => setTwelveHourClock(false));

/** What the native picker was given, and the way to set it. Either platform changes only its own half of the value. */
async function openPicker(label: 'Date' | 'Time') {
  if (Platform.OS === 'ios') {
    const picker = await screen.findByLabelText(label);
    const { date, minimumDate } = picker.props;
    const choose = parts => fireEventAsync(picker, 'change', { nativeEvent: { timestamp: +set(date, parts), utcOffset: 0 } });
    return { value: date, minimumDate, choose };
  }
  await press('button', new RegExp(`^${label}, `));
  await waitFor(() => expect(mockDialogs).toHaveLength(1));
  const { action, options, answer } = mockDialogs.pop();
  return {
    ...options,
    choose: parts => act(async () => answer({ action, timestamp: +set(options.value, { ...parts, seconds: 0, milliseconds: 0 }) })),
    dismiss: () => act(async () => answer({ action: 'dismissedAction' })),
  };
}

const dayOf = (day: Date) => ({ year: day.getFullYear(), month: day.getMonth(), date: day.getDate() });

async function startPicking() {
  const { priya } = await backend.openShop();
  await priya.addFollowUp(await priya.addCustomer(), { dueAt: subDays(new Date(), 2) });
  await startApp(priya);
  await press('tab', /^Follow-ups/);
  await press('tab', 'Overdue 1');
  await press('button', 'Move, Anita Rao');
  await press('radio', 'Pick');
  return async () => {
    await press('button', 'Move');
    await screen.findByText(/^Moved to /);
    await syncNow();
    return new Date((await priya.list('/follow-ups'))[0].dueAt);
  };
}

test('S2 the pickers start on the chosen day, and a picked time outlasts a picked date', async () => {
  const save = await startPicking();
  const day = addDays(new Date(), 40);
  const time = await openPicker('Time');
  expect(new Date(time.value)).toEqual(set(startOfDay(addDays(new Date(), 1)), { hours: 10 }));
  await time.choose({ hours: 16, minutes: 40 });
  const date = await openPicker('Date');
  expect(date.minimumDate).toBe(+startOfDay(new Date()));
  await date.choose(dayOf(day));
  expect(await save()).toEqual(set(startOfDay(day), { hours: 16, minutes: 40 }));
});

test('S2 and S4 picking today leaves no time that has passed, and picking such a time is refused', async () => {
  const save = await startPicking();
  await (await openPicker('Date')).choose(dayOf(new Date()));
  const time = await openPicker('Time');
  expect(time.value).toBeGreaterThan(Date.now());
  await time.choose({ hours: 9, minutes: 0 });
  await screen.findByText('That time has passed. Pick a later one.');
  await (await openPicker('Time')).choose({ hours: 18, minutes: 0 });
  expect(await save()).toEqual(set(startOfDay(new Date()), { hours: 18 }));
});

if (Platform.OS === 'android') {
  test('S9 Android’s dialog takes the phone’s 12-hour setting, and dismissing it changes nothing', async () => {
    setTwelveHourClock(true);
    const save = await startPicking();
    const time = await openPicker('Time');
    expect(time.is24Hour).toBe(false);
    await time.dismiss();
    expect(await save()).toEqual(new Date(time.value));
  });
}
