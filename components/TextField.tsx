import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { themedStyles, usePalette } from '../contexts/appearance';
import { RADIUS, SPACE, TYPE } from '../utils/designTokens';
import { AppText } from './AppText';
import { noteTap } from './internal/doubleTap';
import { Column } from './Stack';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  hint?: string;
  /** Shares a Row equally with its neighbours. */
  fill?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, hint, fill, onBlur, ...input }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <Column gap="xs" fill={fill}>
      <AppText variant="label">{label}</AppText>
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        accessibilityHint={error ?? hint}
        placeholderTextColor={usePalette().muted}
        {...input}
        onPressIn={noteTap}
        onFocus={() => setFocused(true)}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, input.multiline && styles.multiline, focused && styles.focused, !!error && styles.invalid]}
      />
      {!!(error ?? hint) && (
        <AppText variant="detail" color={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {error ?? hint}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = themedStyles(palette => ({
  input: {
    minHeight: 48,
    paddingHorizontal: SPACE.ms,
    paddingVertical: SPACE.sm,
    fontSize: TYPE.body.fontSize,
    color: palette.text,
    backgroundColor: palette.surface,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADIUS.row,
    outlineStyle: 'solid',
    outlineWidth: 0,
    outlineColor: palette.primary,
  },
  multiline: { minHeight: 64, maxHeight: 180, textAlignVertical: 'top' },
  focused: { borderColor: palette.primary, outlineWidth: 1 },
  invalid: { borderColor: palette.danger, outlineColor: palette.danger },
}));
