// Numbers as people type or paste them, read into plain decimal text.
import Big from 'big.js';
import { problems } from '../locales/en/validation';
import { Truncating } from './tiles';

export type DecimalMark = '.' | ',';
export type Reading = { value: string; problem?: never } | { value?: never; problem: string };

const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// Arabic and Persian digits start at a multiple of 16, and those of the Indian scripts at 6 past one.
const OTHER_DIGITS =
  /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\u0a66-\u0a6f\u0ae6-\u0aef\u0b66-\u0b6f\u0be6-\u0bef\u0c66-\u0c6f\u0ce6-\u0cef\u0d66-\u0d6f]/g;
// Normalising would turn 10² into 102.
const RAISED_DIGIT = /[²³¹\u2070-\u2089]/;

/** Drops invisible pasted characters and turns other scripts' digits into 0–9. */
export const plainDigits = (typed: string): string =>
  typed
    .replace(INVISIBLE, '')
    .normalize('NFKC')
    .replace(OTHER_DIGITS, digit => String((digit.charCodeAt(0) % 16) - (digit < '\u0900' ? 0 : 6)))
    .trim();

/** The value if `mark` is the decimal mark, with the rest in Western or Indian groups. */
function readWith(typed: string, mark: DecimalMark): string | null {
  const [whole = '', fraction = '', ...more] = typed.split(mark);
  const groups = whole.replace(mark === '.' ? /[, ]/g : /[. ]/g, '_');
  const wellGrouped = /^(\d*|[1-9]\d{0,2}(_\d{3})+|[1-9]\d?(_\d{2})+_\d{3})$/.test(groups);
  if (more.length || !wellGrouped || !/^\d*$/.test(fraction) || !(whole + fraction)) return null;
  return new Big(`0${groups.replaceAll('_', '')}.${fraction}0`).toFixed();
}

export function readNumber(field: string, typed: string, mark: DecimalMark): Reading {
  const text = plainDigits(typed).replace('\u066b', mark);
  if (!text) return { problem: problems.required(field) };
  if (text.length > 40 || RAISED_DIGIT.test(typed)) return { problem: problems.notNumber(field) };
  if (/^[-−]\s*[.,]?\d/.test(text)) return { problem: problems.negative(field) };
  const [point, comma] = [readWith(text, '.'), readWith(text, ',')];
  // Where the comma is the decimal mark, people type a point for either purpose.
  if (mark === ',' && text.includes('.') && point && comma && point !== comma) return { problem: problems.ambiguousNumber(field, text) };
  const value = mark === '.' ? point : (comma ?? point);
  if (value) return { value };
  return { problem: comma ? problems.ambiguousNumber(field, text) : problems.notNumber(field) };
}

const FEET_AND_INCHES = /^(?:([\d.,]+) ?(?:'|ft|feet|foot) ?-? ?)?(?:([\d.,]+) ?("|''|in|inch|inches)?)?$/i;

/** Feet, as a number or as `10'6"`. */
export function readFeet(field: string, typed: string, mark: DecimalMark): Reading {
  if (RAISED_DIGIT.test(typed)) return { problem: problems.notLength(field) };
  const text = plainDigits(typed)
    .replace(/[‘’′`]/g, "'")
    .replace(/[“”]/g, '"');
  if (!/['"a-z]/i.test(text)) return readNumber(field, text, mark);
  const [, feetText, inchesText] = (text.length <= 40 && FEET_AND_INCHES.exec(text)) || [];
  if (!feetText && !inchesText) return { problem: problems.notLength(field) };
  const [feet, inches] = [readNumber(field, feetText ?? '0', mark), readNumber(field, inchesText ?? '0', mark)];
  if (feet.value === undefined) return feet;
  if (inches.value === undefined) return inches;
  if (feetText && new Big(inches.value).gte(12)) return { problem: problems.inchesOverFoot(field) };
  return { value: new Truncating(inches.value).div(12).plus(feet.value).toFixed() };
}
