import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimeField } from './DateTimeField';

function minimumFor(value) {
  render(<DateTimeField label="Date" mode="date" value={value} earliest={new Date(2027, 0, 6, 15, 30)} onChange={() => undefined} />);
  if (Platform.OS === 'ios') return screen.UNSAFE_getByType(DateTimePicker).props.minimumDate;
  fireEvent.press(screen.getByRole('button'));
  return DateTimePickerAndroid.open.mock.lastCall[0].minimumDate;
}

test('the whole of the earliest day can be picked, so the time that was set is kept', () => {
  expect(minimumFor(new Date(2027, 0, 8, 10))).toEqual(new Date(2027, 0, 6));
});

test('an overdue date is shown as it is', () => {
  expect(minimumFor(new Date(2027, 0, 2, 10))).toEqual(new Date(2027, 0, 2));
});
