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
  children: ReactNode;
}

/** One line of choices that runs to the edges of its sheet or panel, so that the cut-off last one invites a scroll. */
export function ScrollStrip({ label, chosenFrom, chosenTo, children }: ScrollStripProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);
  const room = Math.min(useWindowDimensions().width, READABLE.maxWidth) - 2 * SPACE.md;
  useEffect(() => {
    if (chosenFrom >= offset.current && chosenTo <= offset.current + room) return;
    offset.current = Math.max(0, (chosenFrom + chosenTo - room) / 2);
    scroller.current?.scrollTo({ x: offset.current, animated: false });
  }, [chosenFrom, chosenTo, room]);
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
