// Exact arithmetic on BigInt, sharing nothing with big.js, to judge the tile and money rules by.
import fc from 'fast-check';

export const SEEDED = { seed: 20_270_106, numRuns: 2_000 };

/** Numerator and denominator. */
export type Fraction = [bigint, bigint];

export function fraction(decimal: string | number): Fraction {
  const [whole, places = ''] = String(decimal).split('.');
  return [BigInt(whole + places), 10n ** BigInt(places.length)];
}

export const times = (...factors: Fraction[]): Fraction => factors.reduce(([a, b], [c, d]) => [a * c, b * d]);
export const over = (top: Fraction, [c, d]: Fraction): Fraction => times(top, [d, c]);
export const plus = ([a, b]: Fraction, [c, d]: Fraction): Fraction => [a * d + c * b, b * d];
export const minus = (from: Fraction, [c, d]: Fraction): Fraction => plus(from, [-c, d]);
export const ceiling = ([a, b]: Fraction): bigint => (a + b - 1n) / b;

/** Rounded half up. */
export const hundredths = ([a, b]: Fraction): bigint => (200n * a + b) / (2n * b);

export const withPlaces = (units: bigint, places = 2): string =>
  String(units)
    .padStart(places + 1, '0')
    .replace(new RegExp(`\\d{${places}}$`), '.$&');

export const decimals = (minUnits: number, maxUnits: number, places = 2): fc.Arbitrary<string> =>
  fc.integer({ min: minUnits, max: maxUnits }).map(units => withPlaces(BigInt(units), places));

// Real sizes make exact fits, which is where rounding goes wrong.
const side = fc.oneof(fc.constantFrom(200, 250, 300, 400, 600, 800, 1200), fc.integer({ min: 1, max: 3000 }));
export const packings = { widthMm: side, heightMm: side, tilesPerBox: fc.integer({ min: 1, max: 100 }) };
