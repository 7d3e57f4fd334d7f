import fc from 'fast-check';
import { keptSorted } from './sortedRecords';

test('a mended list equals a fresh sort, after any edits, removals and reorderings', () => {
  const record = fc.record({ id: fc.nat(120).map(String), key: fc.constantFrom('a', 'b', 'c', 'd'), chosen: fc.boolean() });
  const step = fc.record({
    put: fc.array(record, { maxLength: 90, size: 'max' }),
    few: fc.boolean(),
    remove: fc.array(fc.nat(120)),
    reverse: fc.boolean(),
  });
  const property = fc.property(fc.array(step), steps => {
    const sorted = keptSorted(
      ({ key }) => key,
      ({ chosen }) => chosen
    );
    let records = new Map();
    for (const { put, few, remove, reverse } of steps) {
      records = new Map(reverse ? [...records].reverse() : records);
      for (const id of remove) records.delete(String(id));
      for (const item of few ? put.slice(0, 3) : put) records.set(item.id, item);
      const expected = [...records.values()].filter(({ chosen }) => chosen).sort((a, b) => (a.key + a.id < b.key + b.id ? -1 : 1));
      expect(sorted(records)).toEqual(expected);
      expect(sorted(records)).toBe(sorted(records));
    }
  });
  fc.assert(property, { seed: 3, numRuns: 300 });
});
