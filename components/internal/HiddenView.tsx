import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** Fills its parent. While hidden it keeps its layout and scroll position, but cannot be seen, touched or read out. */
export function HiddenView({ hidden, ...props }: { hidden: boolean; testID?: string; children: ReactNode }): ReactElement {
  // Not collapsable, or a phone would move the content to another native parent at each change.
  return <View {...props} collapsable={false} aria-hidden={hidden} style={[StyleSheet.absoluteFill, hidden && styles.hidden]} />;
}

// In a browser, the Tab key still reaches what is only transparent. Under `content-visibility`, Chromium can measure rows as empty.
const HIDDEN: object = Platform.OS === 'web' ? { visibility: 'hidden' } : { opacity: 0, pointerEvents: 'none' };

const styles = StyleSheet.create({ hidden: HIDDEN });
