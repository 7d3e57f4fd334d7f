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

/** A number with or without its percent sign. */
export const readPercent = (field: string, typed: string, mark: DecimalMark): Reading =>
  readNumber(field, typed.replace(/^\s*[%％٪]|[%％٪]\s*$/, ''), mark);

// 6, 6.5, 6 1/2, 6-1/2 or 1/2.
const AMOUNT = String.raw`(?:\d+[ -])?\d+/\d+|[\d.,]+`;
const FEET_AND_INCHES = new RegExp(`^(?:(${AMOUNT}) ?(?:'|ft|feet|foot) ?-? ?)?(?:(${AMOUNT}) ?(?:"|''|in|inch|inches)?)?$`, 'i');
const WITH_FRACTION = /^(?:(\d+)[ -])?(\d+)\/(\d+)$/;

function readAmount(field: string, text: string, mark: DecimalMark): Reading {
  const [, whole = '0', numerator, denominator] = WITH_FRACTION.exec(text) ?? [];
  if (!numerator || !denominator) return readNumber(field, text, mark);
  // 61/2 may be 6½ without its space.
  if (new Big(numerator).gte(denominator)) return { problem: problems.notLength(field) };
  return { value: new Truncating(numerator).div(denominator).plus(whole).toFixed() };
}

/** Feet, as a number or as `10'6"`, with fractions such as `10'6½"`. */
export function readFeet(field: string, typed: string, mark: DecimalMark): Reading {
  if (RAISED_DIGIT.test(typed)) return { problem: problems.notLength(field) };
  // Normalising would join 6½ into 61⁄2.
  const text = plainDigits(typed.replace(/ ?([¼-¾⅓-⅞])/g, ' $1'))
    .replaceAll('⁄', '/')
    .replace(/[‘’′`]/g, "'")
    .replace(/[“”]/g, '"');
  if (text.length > 40) return { problem: problems.notLength(field) };
  // With no unit and no whole part, 10/12 may mean 10 by 12.
  if (!/['"a-z]/i.test(text)) return /^\d+\//.test(text) ? { problem: problems.notLength(field) } : readAmount(field, text, mark);
  const [, feetText, inchesText] = FEET_AND_INCHES.exec(text) ?? [];
  if (!feetText && !inchesText) return { problem: problems.notLength(field) };
  const [feet, inches] = [readAmount(field, feetText ?? '0', mark), readAmount(field, inchesText ?? '0', mark)];
  if (feet.value === undefined) return feet;
  if (inches.value === undefined) return inches;
  if (feetText && new Big(inches.value).gte(12)) return { problem: problems.inchesOverFoot(field) };
  return { value: new Truncating(inches.value).div(12).plus(feet.value).toFixed() };
}
