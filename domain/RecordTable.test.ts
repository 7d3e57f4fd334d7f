import fc from 'fast-check';
import { RecordTable } from './RecordTable';

const IDS = [...'abcdefgh'];

test('every table of a family holds what a copied Map would, whatever is later made from it or beside it', () => {
  const change = fc.record({ id: fc.constantFrom(...IDS), removes: fc.boolean() });
  const property = fc.property(fc.array(fc.record({ from: fc.nat(), changes: fc.array(change) })), steps => {
    const versions = [{ table: RecordTable.of([]), model: new Map() }];
    for (const { from, changes } of steps) {
      const { table, model } = versions[from % versions.length];
      const made = changes.map(({ id, removes }) => ({ id, after: removes ? undefined : { id } }));
      const edited = new Map([...model, ...made.map(({ id, after }) => [id, after])]);
      versions.push({ table: table.with(made), model: edited });
    }
    for (const { table, model } of versions) {
      const heldIds = IDS.filter(id => model.get(id));
      for (const id of IDS) expect(table.get(id)).toBe(model.get(id));
      expect([IDS.filter(id => table.has(id)), table.all.map(({ id }) => id).sort(), table.size]).toEqual([
        heldIds,
        heldIds,
        heldIds.length,
      ]);
      for (const earlier of versions) {
        const changes = table.changesSince(earlier.table);
        expect(changes.map(({ id }) => id).sort()).toEqual(IDS.filter(id => model.get(id) !== earlier.model.get(id)));
        expect(earlier.table.with(changes).changesSince(table)).toEqual([]);
      }
    }
  });
  fc.assert(property, { seed: 11, numRuns: 100 });
});

test('a table without changes is the same table', () => {
  const table = RecordTable.of([{ id: 'a' }]);
  expect(table.with([])).toBe(table);
});

test('tables that were made apart cannot be compared, since their places differ', () => {
  expect(() => RecordTable.of([{ id: 'a' }]).changesSince(RecordTable.of([{ id: 'b' }]))).toThrow('one family');
});
