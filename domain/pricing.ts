// All money arithmetic. Big rounds half up unless told otherwise.
import Big from 'big.js';
import { tileArea, type Packing } from './tiles';
import type { AreaUnit, RateBasis } from './vocabulary';

export interface PricedBoxes extends Packing {
  boxes: number;
  rate: string;
  rateBasis: RateBasis;
}

export interface Totals {
  subtotal: string;
  discount: string;
  tax: string;
  total: string;
}

/** The area that a line's whole boxes cover. */
export const boxedArea = (line: PricedBoxes, unit: AreaUnit): Big => tileArea(line, unit).times(line.tilesPerBox).times(line.boxes);

export function lineAmount(line: PricedBoxes): string {
  const billed = line.rateBasis === 'box' ? new Big(line.boxes) : boxedArea(line, line.rateBasis);
  return billed.times(line.rate).toFixed(2);
}

/** The total is rounded once; discount and tax are differences, so that the printed rows add up. */
export function totalsOf(amounts: readonly string[], discountPercent: string, taxPercent: string): Totals {
  const subtotal = amounts.reduce((sum, amount) => sum.plus(amount), new Big(0));
  const discounted = subtotal.times(new Big(100).minus(discountPercent)).times('0.01');
  const total = discounted.times(new Big(100).plus(taxPercent)).times('0.01').round(2);
  return {
    subtotal: subtotal.toFixed(2),
    discount: subtotal.minus(discounted.round(2)).toFixed(2),
    tax: total.minus(discounted.round(2)).toFixed(2),
    total: total.toFixed(2),
  };
}

export const toMinorUnits = (amount: string): number => new Big(amount).times(100).toNumber();

export const fromMinorUnits = (minorUnits: number | string): string => new Big(minorUnits).times('0.01').toFixed(2);
