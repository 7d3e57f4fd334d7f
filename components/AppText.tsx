import type { ReactElement, Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { themedStyles } from '../contexts/appearance';
import { TYPE, type Tone } from '../utils/designTokens';
import { useAnnouncement } from './internal/useAnnouncement';

export type TextColor = Tone | 'text' | 'onPrimary' | 'onInverse' | 'inverseAccent';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPE;
  color?: TextColor;
  /** Marks a heading for screen readers: 1 for the page's title, 2 for a section's. */
  heading?: 1 | 2;
  centered?: boolean;
  ref?: Ref<Text>;
}

function AlertText(props: TextProps): ReactElement {
  useAnnouncement(typeof props.children === 'string' && props.children);
  return <Text {...props} />;
}

/** With `role="alert"`, screen readers read it out as it appears or changes. */
export function AppText({ variant = 'body', color = 'text', heading, centered, style, ...rest }: AppTextProps): ReactElement {
  const colors = useColors();
  const semantics = heading && ({ role: 'heading', 'aria-level': heading } as const);
  const Element = rest.role === 'alert' ? AlertText : Text;
  return <Element {...semantics} {...rest} style={[styles[variant], colors[color], centered && styles.centered, style]} />;
}

const styles = StyleSheet.create({ ...TYPE, centered: { textAlign: 'center' } });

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
