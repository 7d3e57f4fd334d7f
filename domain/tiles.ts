import Big from 'big.js';
import type { AreaUnit } from './vocabulary';

const SQFT_PER_SQM = '10.7639';
export const DEFAULT_WASTAGE_PERCENT = '10';
const METRES_PER_FOOT = '0.3048';

/** Divides to 24 places, rounding down: a quotient rounded up could tip an exact fit into one more tile. */
export const Truncating = Big();
Truncating.DP = 24;
Truncating.RM = Big.roundDown;

const Ceiling = Big();
Ceiling.DP = 0;
Ceiling.RM = Big.roundUp;

export interface Packing {
  widthMm: number;
  heightMm: number;
  tilesPerBox: number;
}

export interface TileJob extends Packing {
  area: string;
  unit: AreaUnit;
  wastagePercent: string;
}

export interface TileCount {
  tiles: number;
  boxes: number;
  sqm: string;
  sqft: string;
}

export function tileArea({ widthMm, heightMm }: Packing, unit: AreaUnit): Big {
  const sqm = new Big(widthMm).times(heightMm).times('0.000001');
  return unit === 'sqm' ? sqm : sqm.times(SQFT_PER_SQM);
}

export const boxArea = (packing: Packing, unit: AreaUnit): Big => tileArea(packing, unit).times(packing.tilesPerBox);

/** The fewest boxes that cover an area with no wastage. */
export const boxesToCover = (packing: Packing, sqm: string): number => new Ceiling(sqm).div(boxArea(packing, 'sqm')).toNumber();

export const toSqm = (area: string, unit: AreaUnit): string => (unit === 'sqm' ? area : new Truncating(area).div(SQFT_PER_SQM).toFixed());

// The first rounding undoes truncation, so that 10'1" by 1'6" shows as 15.13 and not 15.12.
const toTwoPlaces = (area: Big): string => area.round(16).toFixed(2);

/** For display, to two places. */
export const fromSqm = (sqm: string, unit: AreaUnit): string => toTwoPlaces(new Big(sqm).times(unit === 'sqm' ? 1 : SQFT_PER_SQM));

export const rectangleArea = (length: string, width: string): string => new Big(length).times(width).toFixed();

/** For storing a side only. Areas convert through `toSqm`. */
export const toMetres = (length: string, unit: AreaUnit): string =>
  unit === 'sqm' ? length : new Big(length).times(METRES_PER_FOOT).round(12).toFixed();

/** For display, to a hundredth of an inch. */
export function feetAndInches(metres: string): { feet: string; inches: string } {
  const total = new Big(metres).times(12).div(METRES_PER_FOOT).round(2);
  const inches = total.mod(12);
  return { feet: total.minus(inches).div(12).toFixed(), inches: inches.toFixed() };
}

export function countTiles(job: TileJob): TileCount {
  const withWastage = new Ceiling(job.area).times(new Big(job.wastagePercent).plus(100));
  const tiles = withWastage.div(tileArea(job, job.unit).times(100));
  const sqm = toSqm(job.area, job.unit);
  return {
    tiles: tiles.toNumber(),
    boxes: tiles.div(job.tilesPerBox).toNumber(),
    sqm: fromSqm(sqm, 'sqm'),
    sqft: fromSqm(sqm, 'sqft'),
  };
}

export const samePacking = (one: Packing, other: Packing): boolean =>
  one.tilesPerBox === other.tilesPerBox &&
  Math.min(one.widthMm, one.heightMm) === Math.min(other.widthMm, other.heightMm) &&
  Math.max(one.widthMm, one.heightMm) === Math.max(other.widthMm, other.heightMm);

export const totalSqm = (areas: readonly { areaSqm: string }[]): string =>
  areas.reduce((sum, { areaSqm }) => sum.plus(areaSqm), new Big(0)).toFixed();
