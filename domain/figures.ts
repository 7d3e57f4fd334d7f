import Big from 'big.js';
import { QUOTATION_STATUSES } from './vocabulary';

/** A report counts each number once, as its latest version. */
export const REPORTED_STATUSES = QUOTATION_STATUSES.filter(status => status !== 'superseded');

/** To one decimal place; null when there is nothing to divide by. */
export const percentOf = (part: number, whole: number): string | null => (whole ? new Big(part).times(100).div(whole).toFixed(1) : null);

/** An object with every key, so that an answer gives its zeros too. */
export const forEachKey = <Key extends string, Value>(keys: readonly Key[], valueOf: (key: Key) => Value): Record<Key, Value> =>
  Object.fromEntries(keys.map(key => [key, valueOf(key)])) as Record<Key, Value>;
