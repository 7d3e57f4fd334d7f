import fc from 'fast-check';
import { RecordTable } from './RecordTable';
import { sortedIndex } from './sortedRecords';

test('a mended list equals a fresh sort, after any edits and removals, on any branch', () => {
  const record = fc.record({ id: fc.nat(120).map(String), key: fc.constantFrom('a', 'b', 'c', 'd'), chosen: fc.boolean() });
  const step = fc.record({
    put: fc.array(record, { maxLength: 150, size: 'max' }),
    few: fc.boolean(),
    remove: fc.array(fc.nat(120).map(String)),
    from: fc.nat(),
  });
  const property = fc.property(fc.array(step), steps => {
    const sorted = sortedIndex(
      ({ key }) => key,
      ({ chosen }) => chosen
    );
    const tables = [RecordTable.of([])];
    for (const { put, few, remove, from } of steps) {
      const puts = (few ? put.slice(0, 3) : put).map(after => ({ id: after.id, after }));
      const records = tables[from % tables.length].with([...remove.map(id => ({ id })), ...puts]);
      tables.push(records);
      const expected = records.all.filter(({ chosen }) => chosen).sort((a, b) => (a.key + a.id < b.key + b.id ? -1 : 1));
      expect(sorted(records)).toEqual(expected);
      expect(sorted(records)).toBe(sorted(records));
    }
  });
  fc.assert(property, { seed: 3, numRuns: 300 });
});
