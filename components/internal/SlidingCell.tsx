import { useEffect, useRef, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

const SLIDE = LinearTransition.duration(200);

let isClosingGap = false;

/** Makes rows slide in the next layout. At any other time a cell that moves is being recycled, and must jump. */
export function slideRowsIntoGap(): void {
  isClosingGap = true;
  requestAnimationFrame(() => (isClosingGap = false));
}

/** A FlashList cell. The one that held the lost row is reused further down, so only those that move up slide. */
export function SlidingCell({ index, ...props }: ViewProps & { index: number }): ReactElement {
  const shownIndex = useRef(index);
  useEffect(() => {
    // A frame later, because FlashList may lay a cell out several times before it is seen.
    const frame = requestAnimationFrame(() => (shownIndex.current = index));
    return () => cancelAnimationFrame(frame);
  }, [index]);
  return <Animated.View {...props} layout={isClosingGap && index < shownIndex.current ? SLIDE : undefined} />;
}
