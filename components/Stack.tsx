import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '../utils/designTokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE | 'none';
  /** Takes the room that is left in its parent. */
  fill?: boolean;
}

export function Column({ gap = 'sm', fill, style, ...rest }: StackProps): ReactElement {
  return <View {...rest} style={[gaps[gap], fill && styles.fill, style]} />;
}

export function Row({ wrap, top, style, ...rest }: StackProps & { wrap?: boolean; top?: boolean }): ReactElement {
  return <Column {...rest} style={[styles.row, wrap && styles.wrap, top && styles.top, style]} />;
}

const gaps = StyleSheet.create({
  none: {},
  xs: { gap: SPACE.xs },
  sm: { gap: SPACE.sm },
  ms: { gap: SPACE.ms },
  md: { gap: SPACE.md },
  lg: { gap: SPACE.lg },
  xl: { gap: SPACE.xl },
});

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
});
