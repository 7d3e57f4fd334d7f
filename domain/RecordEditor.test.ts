import fc from 'fast-check';
import { noRecords, RecordEditor } from './RecordEditor';

const CUSTOMERS = ['anita', 'bela_', 'chand'];

test('a customer’s records are those of the table, with every edit so far, whenever they are asked for', () => {
  const edit = fc.record({ number: fc.nat(8), dueAt: fc.constantFrom('09', '10', '11'), action: fc.constantFrom('put', 'remove', 'ask') });
  const property = fc.property(fc.array(fc.array(edit)), saves => {
    const model = new Map();
    let tables = noRecords();
    for (const edits of saves) {
      const editor = new RecordEditor(tables);
      for (const { number, dueAt, action } of edits) {
        const followUp = { id: `f${number}`, customerId: CUSTOMERS[number % 3], dueAt };
        if (action === 'ask') {
          const found = editor.ofCustomer('followUps', followUp.customerId);
          const expected = [...model.values()].filter(({ customerId }) => customerId === followUp.customerId);
          expect([found.length, new Set(found)]).toEqual([expected.length, new Set(expected)]);
        } else if (action === 'put') {
          editor.put('followUps', followUp);
          model.set(followUp.id, followUp);
        } else {
          editor.remove('followUps', followUp.id);
          model.delete(followUp.id);
        }
      }
      tables = editor.tables;
    }
  });
  fc.assert(property, { seed: 7, numRuns: 200 });
});
