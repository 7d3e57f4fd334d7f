import { isValid, parse } from 'date-fns';
import { useState, type CSSProperties, type ReactElement } from 'react';
import { usePalette } from '../../contexts/appearance';
import { asDay } from '../../domain/days';
import { DARK, RADIUS, SPACE, TYPE } from '../../utils/designTokens';
import { asClockTime } from '../../utils/displayFormats';
import { AppText } from '../AppText';
import { Column } from '../Stack';
import type { DateTimeFieldProps } from './dateTimeFieldProps';

export function DateTimeField({ label, mode, value, onChange, earliest }: DateTimeFieldProps): ReactElement {
  const palette = usePalette();
  // The browser reports a half-typed value as empty; it stays on show until the field is left.
  const [typing, setTyping] = useState<string | null>(null);
  const [day, time] = [asDay(value), asClockTime(value)];
  const change = (typed: string): void => {
    const picked = parse(mode === 'date' ? `${typed} ${time}` : `${day} ${typed}`, 'yyyy-MM-dd HH:mm', value);
    setTyping(isValid(picked) ? null : typed);
    if (isValid(picked)) onChange(picked);
  };
  const style: CSSProperties = {
    boxSizing: 'border-box',
    width: '100%',
    minHeight: 48,
    padding: SPACE.sm,
    font: `${TYPE.body.fontSize}px Roboto, system-ui, sans-serif`,
    color: palette.text,
    colorScheme: palette === DARK ? 'dark' : 'light',
    background: palette.surface,
    border: `1px solid ${palette.outline}`,
    borderRadius: RADIUS.row,
  };
  return (
    <Column gap="xs" fill>
      <AppText variant="label">{label}</AppText>
      <input
        type={mode}
        aria-label={label}
        value={typing ?? (mode === 'date' ? day : time)}
        min={mode === 'date' && earliest ? asDay(earliest) : undefined}
        onChange={event => change(event.target.value)}
        onBlur={() => setTyping(null)}
        style={style}
      />
    </Column>
  );
}
