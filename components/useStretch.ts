import { useMemo, useState } from 'react';

const FIRST_ROWS = 100;

/** The start of a long list, and a way to double it. FlashList lays out every row that it is given, drawn or not. */
export function useStretch<Item>(
  all: readonly Item[],
  listKey: string | undefined
): [rows: readonly Item[], extend: (() => void) | undefined] {
  const [reached, setReached] = useState({ listKey, count: FIRST_ROWS });
  const count = reached.listKey === listKey ? reached.count : FIRST_ROWS;
  const rows = useMemo(() => all.slice(0, count), [all, count]);
  return [rows, count < all.length ? () => setReached({ listKey, count: count * 2 }) : undefined];
}
