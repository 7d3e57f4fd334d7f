import fc from 'fast-check';
import { decimals, fraction, hundredths, minus, over, packings, plus, SEEDED, times, withPlaces } from '../tests/support/fractions';
import { convertedRate, fromMinorUnits, lineAmount, printedQuantity, toMinorUnits, totalsOf } from './pricing';

test.each([
  ['acceptance check 3', [[16, '1000', 'box', 600, 600, 4, '16000.00']], '10', '18', ['16000.00', '1600.00', '2592.00', '16992.00']],
  ['floats give 4588.72', [[15, '305', 'box', 600, 600, 4, '4575.00']], '15', '18', ['4575.00', '686.25', '699.98', '4588.73']],
  ['floats give 4444.76', [[13, '305', 'box', 600, 600, 4, '3965.00']], '5', '18', ['3965.00', '198.25', '678.02', '4444.77']],
  [
    'rounding after the discount gives 1143.97',
    [[1, '1020.50', 'box', 600, 600, 4, '1020.50']],
    '5',
    '18',
    ['1020.50', '51.02', '174.50', '1143.98'],
  ],
  ['a box billed by the sq ft', [[1, '58', 'sqft', 600, 600, 4, '899.00']], '0', '0', ['899.00', '0.00', '0.00', '899.00']],
  [
    "a box's area is not rounded before it is multiplied",
    [[100, '58', 'sqft', 600, 600, 4, '89900.09']],
    '0',
    '0',
    ['89900.09', '0.00', '0.00', '89900.09'],
  ],
  [
    'mixed bases',
    [
      [7, '612.40', 'sqm', 800, 1600, 2, '10974.21'],
      [9, '52', 'sqft', 600, 1200, 3, '10881.01'],
      [3, '0', 'box', 600, 600, 4, '0.00'],
    ],
    '7.5',
    '12.5',
    ['21855.22', '1639.14', '2527.01', '22743.09'],
  ],
  ['full discount', [[16, '1000', 'box', 600, 600, 4, '16000.00']], '100', '18', ['16000.00', '16000.00', '0.00', '0.00']],
])('%s', (_why, lines, discountPercent, taxPercent, [subtotal, discount, tax, total]) => {
  const amounts = lines.map(([boxes, rate, rateBasis, widthMm, heightMm, tilesPerBox]) =>
    lineAmount({ boxes, rate, rateBasis, widthMm, heightMm, tilesPerBox })
  );
  expect(amounts).toEqual(lines.map(line => line.at(-1)));
  expect(totalsOf(amounts, discountPercent, taxPercent)).toEqual({ subtotal, discount, tax, total });
});

test('a line’s amount agrees with exact fractions', () => {
  const rateBasis = fc.constantFrom('box', 'sqm', 'sqft');
  const lines = fc.record({ ...packings, boxes: fc.integer({ min: 1, max: 100_000 }), rate: decimals(0, 10_000_000), rateBasis });
  const agrees = line => {
    const sqm = [BigInt(line.widthMm * line.heightMm * line.tilesPerBox), 1_000_000n];
    const perBox = { box: [1n, 1n], sqm, sqft: times(sqm, fraction('10.7639')) }[line.rateBasis];
    expect(lineAmount(line)).toBe(withPlaces(hundredths(times(perBox, fraction(line.boxes), fraction(line.rate)))));
  };
  fc.assert(fc.property(lines, agrees), SEEDED);
});

test('totals agree with exact fractions, and the printed rows add up', () => {
  const percents = fc.oneof(fc.constantFrom('0', '5', '7.5', '18', '100'), decimals(0, 1_000_000, 4));
  const share = percent => over(fraction(percent), [100n, 1n]);
  const agrees = (amounts, discountPercent, taxPercent) => {
    const sum = amounts.map(fraction).reduce(plus, [0n, 1n]);
    const discounted = times(sum, minus([1n, 1n], share(discountPercent)));
    const [subtotal, net, total] = [sum, discounted, times(discounted, plus([1n, 1n], share(taxPercent)))].map(hundredths);
    expect(totalsOf(amounts, discountPercent, taxPercent)).toEqual({
      subtotal: withPlaces(subtotal),
      discount: withPlaces(subtotal - net),
      tax: withPlaces(total - net),
      total: withPlaces(total),
    });
  };
  fc.assert(fc.property(fc.array(decimals(0, 2_000_000_000)), percents, percents, agrees), SEEDED);
});

test.each([
  ['0.00', 0],
  ['0.29', 29],
  ['1143.98', 114_398],
  ['999999999999.99', 99_999_999_999_999],
])('%s is stored as %d minor units', (amount, minorUnits) => {
  expect(toMinorUnits(amount)).toBe(minorUnits);
  expect(fromMinorUnits(String(minorUnits))).toBe(amount);
});

const SQUARE = { widthMm: 600, heightMm: 600, tilesPerBox: 4 };

test('the printed area has the digits that make its row check', () => {
  expect(printedQuantity({ ...SQUARE, boxes: 228, rate: '78.00', rateBasis: 'sqft' })).toBe('3534.0036');
  expect(printedQuantity({ ...SQUARE, boxes: 10, rate: '78.00', rateBasis: 'sqm' })).toBe('14.40');
  const lines = fc.record({
    ...packings,
    boxes: fc.integer({ min: 1, max: 9999 }),
    rate: decimals(0, 999_999),
    rateBasis: fc.constantFrom('sqft', 'sqm'),
  });
  const checks = line => expect(withPlaces(hundredths(times(fraction(printedQuantity(line)), fraction(line.rate))))).toBe(lineAmount(line));
  fc.assert(fc.property(lines, checks), SEEDED);
});

test.each([
  ['1000', 'box', 'sqft', '64.52'],
  ['1000', 'box', 'sqm', '694.44'],
  ['55', 'sqft', 'box', '852.50'],
  ['55', 'sqft', 'sqm', '592.01'],
  ['55', 'sqft', 'sqft', '55.00'],
])('%s per %s is, per %s, %s', (rate, rateBasis, basis, converted) => {
  expect(convertedRate(SQUARE, { rate, rateBasis }, basis)).toBe(converted);
});
