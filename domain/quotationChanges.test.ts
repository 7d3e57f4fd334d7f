import fc from 'fast-check';
import { quoting, sampleDraft, sampleProduct } from '../tests/support/sampleQuotation';
import { lineRequestOf, patchedDraft, pricedLine } from './quotationChanges';
import { RATE_BASES } from './vocabulary';

const draftWith = (line, context?) => sampleDraft({ lines: [{ productId: 'tile', ...line }] }, context);

test('a draft takes the business’s tax, no discount and 15 days', () => {
  expect(sampleDraft()).toMatchObject({ status: 'draft', number: null, version: 1, validUntil: '2027-01-21', total: '18880.00' });
});

test('16 boxes at 1,000 with 10% off and 18% tax come to 16,992.00', () => {
  const totals = { subtotal: '16000.00', discount: '1600.00', tax: '2592.00', total: '16992.00' };
  expect(sampleDraft({ discountPercent: '10' })).toMatchObject(totals);
});

test.each([
  [{ areaSqm: '20' }, { wastagePercent: '10', tiles: 62, boxes: 16, amount: '16000.00' }],
  [
    { areaSqm: '14.4', wastagePercent: '0' },
    { wastagePercent: '0', tiles: 40, boxes: 10 },
  ],
  [
    { areaSqm: '20', boxes: 16 },
    { tiles: 62, boxes: 16 },
  ],
  [
    { areaSqm: '20', boxes: 18 },
    { tiles: 72, boxes: 18, amount: '18000.00' },
  ],
  [
    { boxes: 3, wastagePercent: '5' },
    { wastagePercent: null, tiles: 12 },
  ],
  [{ boxes: 16, rate: '55.00', rateBasis: 'sqft' }, { amount: '13640.01' }],
  [{ boxes: 16, rate: '600.00', rateBasis: 'sqm' }, { amount: '13824.00' }],
  [{ boxes: 16, rate: '0.00' }, { amount: '0.00' }],
])('the line %j gives %j', (request, line) => {
  expect(draftWith(request).lines[0]).toMatchObject(line);
});

describe('a line keeps its own copy of the product', () => {
  const draft = sampleDraft();
  const kept = { id: draft.lines[0].id, productId: 'tile', boxes: 2 };
  const later = quoting([sampleProduct({ name: 'Renamed', rate: '5.00' }), sampleProduct({ id: 'other', name: 'Onyx' })]);

  test('through an edit, while a new line takes today’s', () => {
    const { lines } = patchedDraft(draft, { lines: [{ productId: 'tile', boxes: 2 }, kept] }, later);
    expect(lines).toMatchObject([
      { name: 'Renamed', amount: '10.00', sortOrder: 0 },
      { name: 'Statuario White', amount: '2000.00', sortOrder: 1 },
    ]);
  });

  test('when the product is gone', () => {
    expect(patchedDraft(draft, { lines: [kept] }, quoting([])).subtotal).toBe('2000.00');
  });

  test('until it names another product', () => {
    expect(patchedDraft(draft, { lines: [{ ...kept, productId: 'other' }] }, later).lines[0].name).toBe('Onyx');
  });
});

test('a patch changes only its own fields, and the totals follow', () => {
  const draft = sampleDraft({ projectId: 'villa', hideNames: true });
  const patched = patchedDraft(draft, { taxPercent: '0', projectId: null }, quoting());
  expect(patched).toEqual({ ...draft, taxPercent: '0', projectId: null, tax: '0.00', total: '16000.00' });
});

test('only a line that changed or moved is made again', () => {
  const draft = sampleDraft({ lines: [1, 2, 3, 4].map(boxes => ({ productId: 'tile', boxes })) });
  const [first, second, , fourth] = draft.lines.map(lineRequestOf);
  const { lines } = patchedDraft(draft, { lines: [first, { ...second, boxes: 5 }, fourth] }, quoting());
  expect(lines[0]).toBe(draft.lines[0]);
  expect(lines.slice(1)).toMatchObject([{ amount: '5000.00' }, { amount: '4000.00', sortOrder: 2 }]);
});

test('sending a line’s own request back changes nothing', () => {
  const decimal = max => fc.integer({ min: 1, max }).map(hundredths => (hundredths / 100).toFixed(2));
  const request = fc.record(
    {
      areaSqm: decimal(99_999),
      wastagePercent: decimal(3000),
      boxes: fc.integer({ min: 1, max: 999 }),
      rate: decimal(999_999),
      rateBasis: fc.constantFrom(...RATE_BASES),
    },
    { requiredKeys: ['areaSqm'] }
  );
  const isStable = line => {
    const draft = draftWith(line);
    expect(patchedDraft(draft, { lines: draft.lines.map(lineRequestOf) }, quoting())).toEqual(draft);
    expect(pricedLine(lineRequestOf(draft.lines[0]), draft.lines[0], 0)).toEqual(draft.lines[0]);
  };
  fc.assert(fc.property(request, isStable), { seed: 6 });
});

test.each([
  [{ productId: 'gone', boxes: 1 }, 'lines.0.productId', 'Product is no longer in the catalogue'],
  [{ areaSqm: '999999' }, 'lines.0.areaSqm', 'Boxes must be a whole number from 1 to 10,000,000'],
  [{ boxes: 1000, rate: '999999999.00' }, 'lines', 'Total must be below 1,000,000,000,000'],
])('%j is refused at %s', (line, field, message) => {
  const mosaic = quoting([sampleProduct({ widthMm: 10, heightMm: 10 })]);
  expect(() => draftWith(line, mosaic)).toThrow(expect.objectContaining({ field, message }));
});
