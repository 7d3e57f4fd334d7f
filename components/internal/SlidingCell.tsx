import { createContext, useCallback, useContext, useLayoutEffect, useMemo, useRef, type ReactElement } from 'react';
import { Animated, type LayoutChangeEvent, type ViewProps } from 'react-native';
import type { ClosingGap } from './useClosingGap';

export const ClosingGapContext = createContext<ClosingGap | null>(null);

/** A size is reported late. By then the list may be shorter, and FlashList throws for an index that it no longer has. */
function useWhileMounted(onLayout: ViewProps['onLayout']): (event: LayoutChangeEvent) => void {
  const latest = useRef(onLayout);
  useLayoutEffect(() => {
    latest.current = onLayout;
    return () => void (latest.current = undefined);
  }, [onLayout]);
  return useCallback(event => latest.current?.(event), []);
}

/** A FlashList cell. It is laid out in its new place at once, and drawn from its old one. A recycled cell jumps. */
export function SlidingCell({ index, style, onLayout, ...props }: ViewProps & { index: number; style: { top: number } }): ReactElement {
  const { top } = style;
  const gap = useContext(ClosingGapContext);
  const shown = useRef({ index, top });
  useLayoutEffect(() => void (shown.current = { index, top }));
  const oldTop = useMemo(() => (gap?.indexes.has(shown.current.index) ? shown.current.top : null), [gap]);
  const offset = useMemo(
    () => gap && oldTop !== null && { transform: [{ translateY: Animated.multiply(gap.remaining, oldTop - top) }] },
    [gap, oldTop, top]
  );
  return <Animated.View {...props} onLayout={useWhileMounted(onLayout)} style={[style, offset]} />;
}
