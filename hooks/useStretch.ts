import { useMemo, useState } from 'react';

const FIRST_ROWS = 100;

interface Stretch<Item> {
  items: readonly Item[];
  listKey: string;
  onEndReached: () => void;
}

/** RecordList's props for the start of a long list, doubling as it is scrolled. The list lays out every row that it is given. */
export function useStretch<Item>(all: readonly Item[], listKey: string): Stretch<Item> {
  const [reached, setReached] = useState({ listKey, rows: FIRST_ROWS });
  const rows = reached.listKey === listKey ? reached.rows : FIRST_ROWS;
  const items = useMemo(() => all.slice(0, rows), [all, rows]);
  return { items, listKey, onEndReached: () => rows < all.length && setReached({ listKey, rows: rows * 2 }) };
}
