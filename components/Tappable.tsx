import type { KeyboardEvent, ReactElement, ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_SIZE } from '../utils/designTokens';
import { ignoringSecondTap } from './internal/doubleTap';
import { useLongPress } from './internal/useLongPress';

interface TappableProps extends AccessibilityProps {
  children: ReactNode;
  onPress: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** In a browser, Space should also press a chip, switch or tab. Pressable does that only for a button. */
const SPACE_BAR: object | null =
  Platform.OS === 'web'
    ? {
        onKeyDown(event: KeyboardEvent<HTMLElement>) {
          if (event.key !== ' ') return;
          event.preventDefault();
          if (!event.repeat) event.currentTarget.click();
        },
      }
    : null;

/** Anything that can be tapped: large enough for a thumb, dimmed while pressed, and pressed once by a double tap. */
export function Tappable({ onPress, onLongPress, role = 'button', style, ...rest }: TappableProps): ReactElement {
  const { heldRole, handlers } = useLongPress(role, onLongPress);
  return (
    <Pressable
      {...rest}
      {...(role !== 'button' && SPACE_BAR)}
      {...handlers}
      role={heldRole ?? role}
      onPress={ignoringSecondTap(onPress)}
      style={({ pressed }) => [
        styles.target,
        handlers && styles.wholeTarget,
        style,
        rest.disabled && styles.disabled,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, userSelect: 'none' },
  wholeTarget: { pointerEvents: 'box-only' },
  disabled: { opacity: 0.45 },
  pressed: { opacity: 0.6 },
});
