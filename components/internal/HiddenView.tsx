import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

/** While hidden it keeps its layout and scroll position, but cannot be seen, touched or read out. */
export function HiddenView({ hidden, style, ...props }: ViewProps & { hidden: boolean }): ReactElement {
  // Not collapsable, or a phone would move the content to another native parent at each change.
  return <View {...props} collapsable={false} aria-hidden={hidden} style={[style, hidden && styles.hidden]} />;
}

// In a browser, the Tab key still reaches what is only transparent. Under `content-visibility`, Chromium can measure rows as empty.
const HIDDEN: object = Platform.OS === 'web' ? { visibility: 'hidden' } : { opacity: 0, pointerEvents: 'none' };

const styles = StyleSheet.create({ hidden: HIDDEN });
