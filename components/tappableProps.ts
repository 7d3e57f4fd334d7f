import type { ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_SIZE } from '../utils/designTokens';
import { SHARED_LAYER } from './internal/paintLayers';

export interface TappableProps extends AccessibilityProps {
  children: ReactNode;
  onPress: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const tappableStyle = ({ style, disabled }: TappableProps): StyleProp<ViewStyle> => [
  styles.target,
  style,
  disabled && styles.disabled,
];

const styles = StyleSheet.create({
  target: { ...SHARED_LAYER, minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, userSelect: 'none' },
  disabled: { opacity: 0.45 },
});
