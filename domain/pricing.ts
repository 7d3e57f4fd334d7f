// All money arithmetic. Big rounds half up unless told otherwise.
import Big from 'big.js';
import { boxArea, type Packing } from './tiles';
import type { RateBasis } from './vocabulary';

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

const unitsPerBox = (packing: Packing, basis: RateBasis): Big => (basis === 'box' ? new Big(1) : boxArea(packing, basis));

/** The boxes, or the area that they cover. */
const billedQuantity = (line: PricedBoxes): Big => unitsPerBox(line, line.rateBasis).times(line.boxes);

export const lineAmount = (line: PricedBoxes): string => billedQuantity(line).times(line.rate).toFixed(2);

/** The billed area with two decimals, or as many more as it takes for quantity times rate to give the amount. */
export function printedQuantity(line: PricedBoxes): string {
  const [quantity, amount] = [billedQuantity(line), lineAmount(line)];
  let places = 2;
  while (quantity.round(places).times(line.rate).toFixed(2) !== amount) places += 1;
  return quantity.toFixed(places);
}

/** The same price on another basis, to the two decimals that a rate has. */
export const convertedRate = (packing: Packing, { rate, rateBasis }: Pick<PricedBoxes, 'rate' | 'rateBasis'>, basis: RateBasis): string =>
  new Big(rate).times(unitsPerBox(packing, rateBasis)).div(unitsPerBox(packing, basis)).toFixed(2);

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
