import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Column, Row } from '../../components/Stack';
import { fieldNames } from '../../locales/en/validation';
import { WEEK } from './week';

interface ClosedDaysFieldProps {
  value: readonly number[];
  onChange: (days: number[]) => void;
  hint?: string;
  error?: string;
}

export function ClosedDaysField({ value, onChange, hint, error }: ClosedDaysFieldProps): ReactElement {
  const toggle = (day: number): void => onChange(value.includes(day) ? value.filter(other => other !== day) : [...value, day].sort());
  return (
    <Column gap="xs">
      <AppText variant="label">{fieldNames.closedDays}</AppText>
      <Row wrap role="group" aria-label={fieldNames.closedDays}>
        {WEEK.map(({ day, name }) => (
          <Chip key={day} label={name} chosen={value.includes(day)} onPress={() => toggle(day)} />
        ))}
      </Row>
      {!!(error ?? hint) && (
        <AppText variant="detail" color={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {error ?? hint}
        </AppText>
      )}
    </Column>
  );
}
