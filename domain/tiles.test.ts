import fc from 'fast-check';
import { ceiling, decimals, fraction, hundredths, over, packings, plus, SEEDED, times, withPlaces } from '../tests/support/fractions';
import { countTiles, feetAndInches, fromSqm, rectangleArea, samePacking, toMetres, toSqm, totalSqm } from './tiles';
import { readFeet } from './typedNumbers';

const SQFT = fraction('10.7639');
const wastages = fc.oneof(fc.constantFrom('0', '5', '10'), decimals(0, 3000));

function expectedCount(area, { unit, widthMm, heightMm, tilesPerBox, wastagePercent }) {
  const sqm = unit === 'sqm' ? area : over(area, SQFT);
  const needed = times(sqm, plus([1n, 1n], over(fraction(wastagePercent), [100n, 1n])));
  const tiles = ceiling(over(needed, [BigInt(widthMm * heightMm), 1_000_000n]));
  return {
    tiles: Number(tiles),
    boxes: Number(ceiling([tiles, BigInt(tilesPerBox)])),
    sqm: withPlaces(hundredths(sqm)),
    sqft: withPlaces(hundredths(times(sqm, SQFT))),
  };
}

describe('countTiles', () => {
  test.each([
    ['acceptance check 2', '20', 'sqm', 600, 600, 4, '10', 62, 16, '20.00', '215.28'],
    ['floats give 56 tiles', '18', 'sqm', 600, 600, 4, '10', 55, 14, '18.00', '193.75'],
    ['floats give 56 boxes', '72', 'sqm', 600, 600, 4, '10', 220, 55, '72.00', '775.00'],
    ['floats give 36 boxes', '48', 'sqm', 600, 600, 4, '5', 140, 35, '48.00', '516.67'],
    ['3.6 m by 2.4 m; floats give 7 boxes', '8.64', 'sqm', 600, 600, 4, '0', 24, 6, '8.64', '93.00'],
    ['rounding the area first gives 130 tiles', '229', 'sqft', 300, 600, 8, '10', 131, 17, '21.27', '229.00'],
    ['a factor other than 10.7639 gives 3277 tiles', '2886', 'sqft', 300, 300, 10, '10', 3278, 328, '268.12', '2886.00'],
    ["10'6\" by 12'; reading it as 10.6 gives 37 tiles", '126', 'sqft', 600, 600, 4, '10', 36, 9, '11.71', '126.00'],
    ['largest tile, tiny area', '0.01', 'sqm', 3000, 3000, 1, '30', 1, 1, '0.01', '0.11'],
  ])('%s', (_why, area, unit, widthMm, heightMm, tilesPerBox, wastagePercent, tiles, boxes, sqm, sqft) => {
    const job = { widthMm, heightMm, tilesPerBox, wastagePercent };
    expect(countTiles({ ...job, area, unit })).toEqual({ tiles, boxes, sqm, sqft });
    expect(countTiles({ ...job, area: toSqm(area, unit), unit: 'sqm' })).toEqual({ tiles, boxes, sqm, sqft });
  });

  test('agrees with exact fractions, also once the area is stored in sq m', () => {
    const area = fc.oneof(fc.integer({ min: 1, max: 500 }).map(String), decimals(1, 999_999_999, 3));
    const jobs = fc.record({ ...packings, area, unit: fc.constantFrom('sqm', 'sqft'), wastagePercent: wastages });
    const agrees = job => {
      const expected = expectedCount(fraction(job.area), job);
      expect(countTiles(job)).toEqual(expected);
      expect(countTiles({ ...job, area: toSqm(job.area, job.unit), unit: 'sqm' })).toEqual(expected);
    };
    fc.assert(fc.property(jobs, agrees), SEEDED);
  });

  test('an area in sq ft that fits exactly takes no extra tile', () => {
    const fits = (packing, tiles) => {
      const area = withPlaces(BigInt(packing.widthMm * packing.heightMm) * BigInt(tiles) * 107_639n, 10);
      expect(countTiles({ ...packing, area: toSqm(area, 'sqft'), unit: 'sqm', wastagePercent: '0' }).tiles).toBe(tiles);
    };
    fc.assert(fc.property(fc.record(packings), fc.integer({ min: 1, max: 5000 }), fits), SEEDED);
  });

  test('a room in feet and inches is counted exactly, though a twelfth has no end as a decimal', () => {
    const inches = fc.integer({ min: 1, max: 1200 });
    const inFeet = total => readFeet('Length', `${Math.floor(total / 12)}'${total % 12}"`, '.').value;
    const agrees = (job, length, width) => {
      const area = toSqm(rectangleArea(inFeet(length), inFeet(width)), 'sqft');
      expect(countTiles({ ...job, area, unit: 'sqm' })).toEqual(expectedCount([BigInt(length * width), 144n], { ...job, unit: 'sqft' }));
    };
    fc.assert(fc.property(fc.record({ ...packings, wastagePercent: wastages }), inches, inches, agrees), SEEDED);
  });
});

test('a stored side reads back as the feet and inches that were typed', () => {
  const shown = typed => feetAndInches(toMetres(readFeet('Length', typed, '.').value, 'sqft'));
  expect(shown(`10'4"`)).toEqual({ feet: '10', inches: '4' });
  expect(shown('10.6')).toEqual({ feet: '10', inches: '7.2' });
  expect(shown('11.99999')).toEqual({ feet: '12', inches: '0' });
});

test('areas add up before they are rounded', () => {
  const areas = ['100.004', '100.004'].map(area => ({ areaSqm: toSqm(area, 'sqft') }));
  expect(fromSqm(totalSqm(areas), 'sqft')).toBe('200.01');
});

test('a tile turned on its side has the same packing', () => {
  const tile = { widthMm: 300, heightMm: 600, tilesPerBox: 8 };
  expect(samePacking(tile, { widthMm: 600, heightMm: 300, tilesPerBox: 8 })).toBe(true);
  expect(samePacking(tile, { ...tile, tilesPerBox: 6 })).toBe(false);
  expect(samePacking(tile, { ...tile, widthMm: 600 })).toBe(false);
});
