import { useRef, useState } from 'react';
import { shallow } from 'zustand/shallow';

const FIRST_ROWS = 100;

const listTheSame = <Item>(one: readonly Item[], other: readonly Item[]): boolean =>
  one.length === other.length && one.every((item, index) => shallow(item, other[index]));

/**
 * The start of a long list, and a way to double it. FlashList lays out every row that it is given, drawn or not.
 *
 * The array stays the same while it lists the same, so that a change further down redraws nothing. But FlashList reports
 * its end only once for each array, so a new one is given whenever there may be more to reach.
 */
export function useIncrementalRows<Item>(
  all: readonly Item[],
  listKey: string | undefined,
  comesInPages: boolean
): [rows: readonly Item[], extend: (() => void) | undefined] {
  const [reached, setReached] = useState({ listKey, count: FIRST_ROWS });
  const count = reached.listKey === listKey ? reached.count : FIRST_ROWS;
  const [rows, isCut] = [all.slice(0, count), count < all.length];
  const given = useRef({ rows, isCut });
  if (isCut !== given.current.isCut || !listTheSame(rows, given.current.rows)) given.current = { rows, isCut };
  if (isCut) return [given.current.rows, () => setReached({ listKey, count: count * 2 })];
  return [comesInPages ? all : given.current.rows, undefined];
}
