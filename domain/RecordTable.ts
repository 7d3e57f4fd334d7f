/** A record as it was and as it is. One side is missing when it came or went. */
export type RecordChange<Item> = { id: string; before?: Item; after?: Item };

/**
 * Records by id, never changed in place. A table and all that are made from it keep each id in the same place of an
 * array, so a save copies and compares plain arrays. Copying a Map of 10,000 would take a quarter of the time that a tap may.
 */
export class RecordTable<Item extends { id: string }> {
  private listed: readonly Item[] | undefined;

  private constructor(
    /** Shared by the whole family, and only ever added to. */
    private readonly places: Map<string, number>,
    private readonly slots: readonly (Item | undefined)[]
  ) {}

  /** A new table. It and all the tables made from it are one `family`. */
  static of<Item extends { id: string }>(records: readonly Item[]): RecordTable<Item> {
    return new RecordTable<Item>(new Map(), []).with(records.map(record => ({ id: record.id, after: record })));
  }

  /** The same for every table of a family, as a key for what is worked out from them. */
  get family(): object {
    return this.places;
  }

  get all(): readonly Item[] {
    return (this.listed ??= this.slots.filter(record => record !== undefined));
  }

  get size(): number {
    return this.all.length;
  }

  get(id: string): Item | undefined {
    const place = this.places.get(id);
    return place === undefined ? undefined : this.slots[place];
  }

  has(id: string): boolean {
    return this.get(id) !== undefined;
  }

  with(changes: readonly RecordChange<Item>[]): RecordTable<Item> {
    if (!changes.length) return this;
    const slots = this.slots.slice();
    for (const { id, after } of changes) {
      const place = this.places.get(id) ?? this.places.size;
      this.places.set(id, place);
      while (slots.length < place) slots.push(undefined);
      slots[place] = after;
    }
    return new RecordTable(this.places, slots);
  }

  changesSince(earlier: RecordTable<Item>): RecordChange<Item>[] {
    if (earlier.family !== this.family) throw new Error('Only tables of one family can be compared');
    const changes: RecordChange<Item>[] = [];
    if (earlier === this) return changes;
    for (let place = 0, end = this.places.size; place < end; place++) {
      const before = earlier.slots[place];
      const after = this.slots[place];
      const record = before !== after && (after ?? before);
      if (record) changes.push({ id: record.id, before, after });
    }
    return changes;
  }
}
