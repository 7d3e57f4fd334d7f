import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { showDate, showTime } from '../../utils/displayFormats';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { Column, Row } from '../Stack';
import type { MomentFieldProps } from './momentFieldProps';

/** The phone's own date or time picker. It fills its share of a Row. */
export function MomentField({ label, mode, value, onChange, earliest }: MomentFieldProps): ReactElement {
  const picker = { mode, value, minimumDate: earliest, onValueChange: (_event: unknown, picked: Date) => onChange(picked) };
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
          onPress={() => DateTimePickerAndroid.open(picker)}
        />
      ) : (
        <Row>
          <DateTimePicker {...picker} display="compact" accessibilityLabel={label} />
        </Row>
      )}
    </Column>
  );
}
