export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

/** The index of the first item for which `isBefore` is false, in a list where all the others come first. */
export function boundary<Item>(sorted: readonly Item[], isBefore: (item: Item) => boolean): number {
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

type Records<Item> = ReadonlyMap<string, Item>;

/** The records that came, went or were replaced. A copied map keeps its order, so most are passed over without a look-up. */
function changesBetween<Item extends { id: string }>(before: Records<Item>, after: Records<Item>): { gone: Item[]; come: Item[] } {
  const olds = Array.from(before.values());
  const [gone, come]: [Item[], Item[]] = [[], []];
  let next = 0;
  after.forEach(item => {
    for (let old = olds[next]; old && old !== item && after.get(old.id) !== old; old = olds[++next]) gone.push(old);
    if (olds[next] === item) next++;
    else come.push(item);
  });
  return { gone: gone.concat(olds.slice(next)), come };
}

/**
 * Makes a function that lists a map's chosen records in order. Each answer is mended from the last one, because
 * sorting thousands again after every save would take longer than a tap may. Ties go by id.
 */
export function keptSorted<Item extends { id: string }>(
  keyOf: (item: Item) => string,
  isChosen: (item: Item) => boolean = () => true
): (records: Records<Item>) => readonly Item[] {
  const answers = new WeakMap<Records<Item>, Item[]>();
  let last: Records<Item> = new Map();
  const compare = (a: Item, b: Item): number => compareText(keyOf(a), keyOf(b)) || compareText(a.id, b.id);

  function sortedAfresh(records: Records<Item>): Item[] {
    const keyed = [...records.values()].filter(isChosen).map(item => ({ item, key: keyOf(item) }));
    return keyed.sort((a, b) => compareText(a.key, b.key) || compareText(a.item.id, b.item.id)).map(({ item }) => item);
  }

  function mended(records: Records<Item>): Item[] {
    const { gone, come } = changesBetween(last, records);
    if (gone.length + come.length > FEW_CHANGES) return sortedAfresh(records);
    const sorted = answers.get(last)?.slice() ?? [];
    const placeOf = (item: Item): number => boundary(sorted, other => compare(other, item) < 0);
    for (const item of gone.filter(isChosen)) sorted.splice(placeOf(item), 1);
    for (const item of come.filter(isChosen)) sorted.splice(placeOf(item), 0, item);
    return sorted;
  }

  return records => {
    const known = answers.get(records);
    if (known) return known;
    const sorted = mended(records);
    answers.set(records, sorted);
    last = records;
    return sorted;
  };
}
