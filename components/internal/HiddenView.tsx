import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

interface HiddenViewProps {
  hidden: boolean;
  /** Seen, but behind something that has the screen reader's attention. */
  covered?: boolean;
  /** A deeper one is drawn over its siblings. */
  depth?: number;
  /** On a phone, only what has no layout is out of a hardware keyboard's reach. */
  dropsLayout?: boolean;
  testID?: string;
  children: ReactNode;
}

/** Fills its parent. While hidden it keeps its layout and scroll position, but cannot be seen, touched, focused or read out. */
export function HiddenView({ hidden, covered, depth, dropsLayout, testID, children }: HiddenViewProps): ReactElement {
  // Not collapsable, or a phone would move the content to another native parent at each change.
  return (
    <View
      testID={testID}
      collapsable={false}
      aria-hidden={hidden || !!covered}
      style={[styles.fill, hidden ? styles.hidden : { zIndex: depth }, hidden && dropsLayout && styles.dropped]}
    >
      {children}
    </View>
  );
}

// In a browser, the Tab key still reaches what is only transparent.
const UNSEEN: object = Platform.OS === 'web' ? { contentVisibility: 'hidden', zIndex: -1 } : { opacity: 0, pointerEvents: 'none' };

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0 },
  hidden: UNSEEN,
  dropped: Platform.OS === 'web' ? {} : { display: 'none' },
});
