import { boxesOfOtherTile, isStillMeasured } from './lineQuantity';

const SQUARE = { widthMm: 600, heightMm: 600, tilesPerBox: 4 };
const SMALL = { widthMm: 300, heightMm: 300, tilesPerBox: 10 };
// 16 boxes with wastage, 14 without.
const LIVING = { areaLabel: 'Living', areaSqm: '20', wastagePercent: '10' };

test.each([
  ['Living', 16, true],
  ['Living room', 16, true],
  ['Living', 17, true],
  ['Living', 14, true],
  ['Living', 13, false],
  ['Balcony', 3, false],
  ['Terrace', 30, false],
])('a line filled from Living and retyped as %s, %i boxes, keeps its area: %s', (areaLabel, boxes, kept) => {
  expect(isStillMeasured(SQUARE, LIVING, { areaLabel, boxes })).toBe(kept);
});

test('a measurement made before the room was named belongs to that room', () => {
  expect(isStillMeasured(SQUARE, { ...LIVING, areaLabel: null }, { areaLabel: 'Hall', boxes: 17 })).toBe(true);
});

test('another tile is counted for the room, or covers what the boxes did, or keeps them if packed alike', () => {
  const earlier = { ...SQUARE, boxes: 17 };
  expect([
    boxesOfOtherTile(earlier, LIVING, SMALL),
    boxesOfOtherTile(earlier, null, SMALL),
    boxesOfOtherTile(earlier, LIVING, SQUARE),
  ]).toEqual([25, 28, 17]);
});
