// Not Reanimated's layout transitions: on Android one misses the commit that it is given in, and in a browser each restyles the page.
import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

type Rows = readonly { id: string }[];

export interface ClosingGap {
  /** The indexes that the sliding rows had before. */
  indexes: ReadonlySet<number>;
  /** Runs from 1 to 0. */
  remaining: Animated.Value;
}

const SLIDE = { toValue: 0, duration: 200, easing: Easing.out(Easing.quad), useNativeDriver: Platform.OS !== 'web' };

function indexesMovingUp(before: Rows, now: Rows): ReadonlySet<number> {
  const newIndexes = new Map(now.map(({ id }, index) => [id, index]));
  return new Set(before.flatMap(({ id }, index) => ((newIndexes.get(id) ?? index) < index ? [index] : [])));
}

/** The gap that a row has just left under the same `listKey`, while the rows below slide into it. */
export function useClosingGap(rows: Rows, listKey: string | undefined): ClosingGap | null {
  const reducesMotion = useReducedMotion();
  const [shown, setShown] = useState({ rows, listKey });
  const [gap, setGap] = useState<ClosingGap | null>(null);
  if (rows !== shown.rows || listKey !== shown.listKey) {
    setShown({ rows, listKey });
    const indexes = listKey !== undefined && listKey === shown.listKey && !reducesMotion ? indexesMovingUp(shown.rows, rows) : null;
    if (indexes?.size) setGap({ indexes, remaining: new Animated.Value(1) });
  }
  useEffect(() => {
    if (gap) Animated.timing(gap.remaining, SLIDE).start(() => setGap(latest => (latest === gap ? null : latest)));
  }, [gap]);
  return gap;
}
