import { useRef, useState } from 'react';
import { shallow } from 'zustand/shallow';

const FIRST_ROWS = 100;

/** The start of a long list, and a way to double it. FlashList lays out every row that it is given, drawn or not. */
export function useStretch<Item>(
  all: readonly Item[],
  listKey: string | undefined
): [rows: readonly Item[], extend: (() => void) | undefined] {
  const [reached, setReached] = useState({ listKey, count: FIRST_ROWS });
  const count = reached.listKey === listKey ? reached.count : FIRST_ROWS;
  const rows = useRef<readonly Item[]>([]);
  const start = all.slice(0, count);
  // The same array while it lists the same, so that a change further down redraws nothing.
  if (start.length !== rows.current.length || start.some((item, index) => !shallow(item, rows.current[index]))) rows.current = start;
  return [rows.current, count < all.length ? () => setReached({ listKey, count: count * 2 }) : undefined];
}
