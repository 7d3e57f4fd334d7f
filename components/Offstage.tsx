import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** Fills its parent. While hidden it keeps its layout and scroll position, but cannot be seen, touched, focused or read out. */
export function Offstage({ hidden, children }: { hidden: boolean; children: ReactNode }): ReactElement {
  // Not collapsable, or a phone would move the content to another native parent at each change.
  return (
    <View collapsable={false} aria-hidden={hidden} style={[StyleSheet.absoluteFill, hidden && styles.hidden]}>
      {children}
    </View>
  );
}

// The browser also skips all style and paint work inside hidden content.
const UNSEEN: object = Platform.OS === 'web' ? { contentVisibility: 'hidden', zIndex: -1 } : { opacity: 0, pointerEvents: 'none' };

const styles = StyleSheet.create({ hidden: UNSEEN });
