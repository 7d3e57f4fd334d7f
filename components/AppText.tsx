import type { ReactElement, Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { themedStyles } from '../contexts/appearance';
import { TYPE, type Tone } from '../utils/designTokens';
import { SHARED_LAYER } from './internal/paintLayers';

export type TextColor = Tone | 'text' | 'onPrimary' | 'onInverse' | 'inverseAccent';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPE;
  color?: TextColor;
  /** Marks a heading for screen readers: 1 for the page's title, 2 for a section's. */
  heading?: 1 | 2;
  centered?: boolean;
  ref?: Ref<Text>;
}

export function AppText({ variant = 'body', color = 'text', heading, centered, style, ...rest }: AppTextProps): ReactElement {
  const colors = useColors();
  const semantics = heading && ({ role: 'heading', 'aria-level': heading } as const);
  return <Text {...semantics} {...rest} style={[styles.text, styles[variant], colors[color], centered && styles.centered, style]} />;
}

const styles = StyleSheet.create({ ...TYPE, text: SHARED_LAYER, centered: { textAlign: 'center' } });

const useColors = themedStyles(palette => ({
  text: { color: palette.text },
  muted: { color: palette.muted },
  primary: { color: palette.primary },
  success: { color: palette.success },
  warning: { color: palette.warning },
  danger: { color: palette.danger },
  onPrimary: { color: palette.onPrimary },
  onInverse: { color: palette.onInverse },
  inverseAccent: { color: palette.inverseAccent },
}));
