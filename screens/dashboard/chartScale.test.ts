import { gridStep, shortNumber } from './chartScale';

test.each([
  [0, 1],
  [4, 1],
  [4.01, 2],
  [16_992, 5_000],
  [100_000, 25_000],
  [100_001, 50_000],
  [3_999_999, 1_000_000],
])('a highest value of %d has grid lines %d apart', (highest, step) => expect(gridStep(highest)).toBe(step));

test.each([
  [0, 'IN', '0'],
  [7_500, 'IN', '7.5K'],
  [250_000, 'IN', '2.5L'],
  [20_000_000, 'IN', '2Cr'],
  [250_000, 'AE', '250K'],
  [1_500_000, 'US', '1.5M'],
])('%d in %s is %s', (value, country, short) => expect(shortNumber(value, country)).toBe(short));
