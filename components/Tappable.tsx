import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_SIZE } from '../utils/designTokens';

// A caret left behind by a closed form makes Chromium search the whole page for its place on every frame.
const dropCaret = Platform.OS === 'web' ? (): void => getSelection()?.removeAllRanges() : undefined;

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Tappable({ style, disabled, ...rest }: Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <Pressable
      role="button"
      onPointerDown={dropCaret}
      disabled={disabled}
      {...rest}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, userSelect: 'none' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
