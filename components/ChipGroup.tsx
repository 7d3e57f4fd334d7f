import { memo, useCallback, useLayoutEffect, useRef, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { AppText } from './AppText';
import { Chip, type ChipProps } from './Chip';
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

type ChoiceProps = Omit<ChipProps, 'onPress'> & { index: number; onChoose: (index: number) => void };

const Choice = memo(function Choice({ index, onChoose, ...chip }: ChoiceProps): ReactElement {
  return <Chip {...chip} role="radio" onPress={() => onChoose(index)} />;
});

/** One choice among a few. */
export function ChipGroup<Value>({ label, options, value, onChange, hideLabel, scrolls, ...shape }: ChipGroupProps<Value>): ReactElement {
  // One unchanging handler, so that a keystroke elsewhere in the form redraws no chip.
  const latest = useRef({ options, onChange });
  useLayoutEffect(() => void (latest.current = { options, onChange }));
  const choose = useCallback((index: number) => {
    const option = latest.current.options[index];
    if (option) latest.current.onChange(option.value);
  }, []);
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={!scrolls}>
      {options.map((option, index) => (
        <Choice
          key={String(option.value)}
          {...shape}
          label={option.label}
          icon={option.icon}
          chosen={option.value === value}
          index={index}
          onChoose={choose}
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
