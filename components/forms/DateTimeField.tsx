import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { min, startOfDay } from 'date-fns';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { isTwelveHourClock, showDate, showTime } from '../../utils/displayFormats';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { Column, Row } from '../Stack';
import type { DateTimeFieldProps } from './dateTimeFieldProps';

/** The phone's own date or time picker. It fills its share of a Row. */
export function DateTimeField({ label, mode, value, onChange, earliest }: DateTimeFieldProps): ReactElement {
  // iOS shows its minimum in place of an earlier value without saying so, and counts the minimum's time of day too.
  const minimumDate = earliest && startOfDay(min([earliest, value]));
  const picker = { mode, value, minimumDate, onValueChange: (_event: unknown, picked: Date) => onChange(picked) };
  const shown = mode === 'date' ? showDate(value) : showTime(value);
  return (
    <Column gap="xs" fill>
      <AppText variant="label">{label}</AppText>
      {Platform.OS === 'android' ? (
        <ActionButton
          variant="outlined"
          icon={mode === 'date' ? 'event' : 'schedule'}
          label={shown}
          spokenLabel={`${label}, ${shown}`}
          onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: !isTwelveHourClock() })}
        />
      ) : (
        <Row>
          <DateTimePicker {...picker} display="compact" accessibilityLabel={label} />
        </Row>
      )}
    </Column>
  );
}
