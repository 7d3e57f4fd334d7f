import type { RecordTable } from './RecordTable';

export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

/** The index of the first item for which `isBefore` is false, in a list where all the others come first. */
export function partitionPoint<Item>(sorted: readonly Item[], isBefore: (item: Item) => boolean): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(sorted[middle] as Item)) low = middle + 1;
    else high = middle;
  }
  return low;
}

// Past this many changes, sorting afresh is quicker than moving each.
const FEW_CHANGES = 64;

/**
 * Makes a function that lists a table's chosen records in order. Each list is updated from the last one for that
 * family of tables, because sorting thousands again after every save would take longer than a tap may. Ties go by id.
 */
export function sortedIndex<Item extends { id: string }>(
  keyOf: (item: Item) => string,
  isChosen: (item: Item) => boolean = () => true
): (records: RecordTable<Item>) => readonly Item[] {
  const answers = new WeakMap<RecordTable<Item>, readonly Item[]>();
  const lastOfFamily = new WeakMap<object, RecordTable<Item>>();
  const compare = (a: Item, b: Item): number => compareText(keyOf(a), keyOf(b)) || compareText(a.id, b.id);

  function sortedAfresh(records: RecordTable<Item>): Item[] {
    const keyed = records.all.filter(isChosen).map(item => ({ item, key: keyOf(item) }));
    return keyed.sort((a, b) => compareText(a.key, b.key) || compareText(a.item.id, b.item.id)).map(({ item }) => item);
  }

  function updated(records: RecordTable<Item>, last: RecordTable<Item>): Item[] {
    const changes = records.changesSince(last);
    if (changes.length > FEW_CHANGES) return sortedAfresh(records);
    const sorted = answers.get(last)?.slice() ?? [];
    const placeOf = (item: Item): number => partitionPoint(sorted, other => compare(other, item) < 0);
    for (const { before, after } of changes) {
      if (before && isChosen(before)) sorted.splice(placeOf(before), 1);
      if (after && isChosen(after)) sorted.splice(placeOf(after), 0, after);
    }
    return sorted;
  }

  return records => {
    const known = answers.get(records);
    if (known) return known;
    const last = lastOfFamily.get(records.family);
    const sorted = last ? updated(records, last) : sortedAfresh(records);
    answers.set(records, sorted);
    lastOfFamily.set(records.family, records);
    return sorted;
  };
}
