import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Row } from '../../../components/Stack';
import { READABLE, SPACE } from '../../../utils/designTokens';

export const STRIP_GAP = 2;

interface ScrollStripProps {
  label: string;
  /** Where the chosen cell starts and ends, which is kept in view. */
  chosenFrom: number;
  chosenTo: number;
  /** A new one starts the strip from its beginning again. */
  resetKey: unknown;
  children: ReactNode;
}

/** One line of choices that runs to the edges of its sheet or panel, so that the cut-off last one invites a scroll. */
export function ScrollStrip({ label, chosenFrom, chosenTo, resetKey, children }: ScrollStripProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);
  const shownFor = useRef(resetKey);
  const room = Math.min(useWindowDimensions().width, READABLE.maxWidth) - 2 * SPACE.md;
  useEffect(() => {
    const isReset = shownFor.current !== resetKey;
    shownFor.current = resetKey;
    const start = isReset ? 0 : offset.current;
    const isInView = chosenFrom >= start && chosenTo <= start + room;
    const x = isInView ? start : Math.max(0, (chosenFrom + chosenTo - room) / 2);
    // Scrolling costs a layout, so it is asked for only when it moves something.
    if (x === offset.current) return;
    offset.current = x;
    scroller.current?.scrollTo({ x, animated: false });
  }, [chosenFrom, chosenTo, room, resetKey]);
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.x)}
      style={styles.strip}
    >
      <Row role="radiogroup" aria-label={label} style={styles.cells}>
        {children}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACE.md },
  cells: { alignItems: 'stretch', gap: STRIP_GAP, paddingHorizontal: SPACE.md },
});
