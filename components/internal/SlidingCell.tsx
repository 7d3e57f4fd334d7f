import { createContext, useContext, useLayoutEffect, useMemo, useRef, type ReactElement } from 'react';
import { Animated, type ViewProps } from 'react-native';
import type { ClosingGap } from './useClosingGap';

export const ClosingGapContext = createContext<ClosingGap | null>(null);

/** A FlashList cell. It is laid out in its new place at once, and drawn from its old one. A recycled cell jumps. */
export function SlidingCell({ index, style, ...props }: ViewProps & { index: number; style: { top: number } }): ReactElement {
  const { top } = style;
  const gap = useContext(ClosingGapContext);
  const shown = useRef({ index, top });
  useLayoutEffect(() => void (shown.current = { index, top }));
  const oldTop = useMemo(() => (gap?.indexes.has(shown.current.index) ? shown.current.top : null), [gap]);
  const offset = useMemo(
    () => gap && oldTop !== null && { transform: [{ translateY: Animated.multiply(gap.remaining, oldTop - top) }] },
    [gap, oldTop, top]
  );
  return <Animated.View {...props} style={[style, offset]} />;
}
