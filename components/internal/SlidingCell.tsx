import { createContext, useContext, useState, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { NO_ROWS } from './useRowSlide';

const SLIDE = LinearTransition.duration(200);

/** The indexes of the rows that are about to slide. Any other cell that moves is being recycled, and must jump. */
export const SlidingRows = createContext(NO_ROWS);

/** A FlashList cell. */
export function SlidingCell({ index, ...props }: ViewProps & { index: number }): ReactElement {
  const rows = useContext(SlidingRows);
  const [slide, setSlide] = useState({ rows, isAmongThem: false });
  if (slide.rows !== rows) setSlide({ rows, isAmongThem: rows.has(index) });
  return <Animated.View {...props} layout={slide.isAmongThem ? SLIDE : undefined} />;
}
