import { useLayoutEffect, useMemo, useRef, useState } from 'react';

export const NO_ROWS: ReadonlySet<number> = new Set();

function indexesMovingUp(before: readonly { id: string }[], now: readonly { id: string }[]): ReadonlySet<number> {
  const newIndexes = new Map(now.map(({ id }, index) => [id, index]));
  const moving = before.flatMap(({ id }, index) => ((newIndexes.get(id) ?? index) < index ? [index] : []));
  return moving.length ? new Set(moving) : NO_ROWS;
}

/**
 * The rows to draw, and the old indexes of those that slide into a gap. The old rows stay for one more, unseen commit:
 * Android lays a commit out before Reanimated hears of a transition given in that same commit.
 */
export function useRowSlide<Item extends { id: string }>(
  rows: readonly Item[],
  listKey: string | undefined
): [drawn: readonly Item[], sliding: ReadonlySet<number>] {
  const shown = useRef({ listKey, rows });
  const sliding = useMemo(
    () => (listKey !== undefined && listKey === shown.current.listKey ? indexesMovingUp(shown.current.rows, rows) : NO_ROWS),
    [listKey, rows]
  );
  const [prepared, setPrepared] = useState(NO_ROWS);
  const [started, setStarted] = useState(NO_ROWS);
  const drawn = sliding.size && sliding !== prepared ? shown.current.rows : rows;
  useLayoutEffect(() => void (shown.current = { listKey, rows: drawn }));
  useLayoutEffect(() => {
    if (!sliding.size) return undefined;
    setPrepared(sliding);
    // FlashList may lay a cell out several times before it is seen.
    const frame = requestAnimationFrame(() => setStarted(sliding));
    return () => cancelAnimationFrame(frame);
  }, [sliding]);
  return [drawn, sliding === started ? NO_ROWS : sliding];
}
