import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { AppText } from './AppText';
import { Chip } from './Chip';
import type { IconName } from './Icon';
import { Column, Row } from './Stack';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface ChipGroupProps<Value> {
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Leaves the label to screen readers. */
  hideLabel?: boolean;
  /** One line that scrolls sideways, for a list's filters. */
  scrolls?: boolean;
  /** Each line of chips fills the width. */
  grow?: boolean;
  /** Sets this group apart from a round one beside it. */
  square?: boolean;
}

/** One choice among a few. */
export function ChipGroup<Value>({ label, options, value, onChange, hideLabel, scrolls, ...shape }: ChipGroupProps<Value>): ReactElement {
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={!scrolls}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          {...shape}
          label={option.label}
          icon={option.icon}
          chosen={option.value === value}
          role="radio"
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  return (
    <Column gap="xs">
      {!hideLabel && <AppText variant="label">{label}</AppText>}
      {scrolls ? (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </Column>
  );
}
