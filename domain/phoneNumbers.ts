import {
  getExampleNumber,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
  type CountryCode,
  type PhoneNumber,
} from 'libphonenumber-js/min';
import examples from 'libphonenumber-js/mobile/examples';
import { problems } from '../locales/en/validation';
import { plainDigits, type Reading } from './typedNumbers';

export const PHONE_PUNCTUATION = /[\s()./\u2010-\u2015\u2212-]/g;

const LABEL = /^[^\d+(:]*:[\s/-]*|^(?:(?:mobile|mob|phone|ph|tel|cell|whatsapp|contact|number|no|m)(?![a-z])[\s.#-]*)+/i;
const BETWEEN_NUMBERS = /[/,;|&\n]|\b(?:or|and)\b/gi;

/** A pasted "Mob: 98450 22222" or "tel:+91%2098450…" as the number alone. */
export const withoutPhoneLabel = (typed: string): string =>
  plainDigits(typed).replace(LABEL, '').replace(/%2B/gi, '+').replaceAll('%20', ' ');

/** Against a mobile number of the same country. India has numbers of 8 to 13 digits, so "possible" alone lets a slip through. */
function extraDigits(phone: PhoneNumber): number {
  const country = phone.country ?? phone.getPossibleCountries()[0];
  const example = country && getExampleNumber(country, examples);
  return example ? phone.nationalNumber.length - example.nationalNumber.length : 0;
}

/** The E.164 form by which phones are compared. */
export function readPhone(typed: string, country: string): Reading {
  const dialled = withoutPhoneLabel(typed).replace(PHONE_PUNCTUATION, '').replace(/^00/, '+');
  if (!/^\+?\d+$/.test(dialled)) return { problem: problems.phone.NOT_A_NUMBER };
  // A leading 0 is part of the number in a few countries, such as Italy, so the number as typed goes first.
  const readings = [dialled, dialled.replace(/^0/, '')].map(text => parsePhoneNumberFromString(text, country as CountryCode));
  const possible = readings.filter((reading): reading is PhoneNumber => !!reading?.isPossible());
  // A range newer than the library's tables is not yet "valid", so the right length is enough.
  const phone = possible.find(reading => reading.isValid()) ?? possible.find(reading => extraDigits(reading) === 0);
  if (phone) return { value: phone.number };
  const closest = possible.at(-1);
  if (closest) return { problem: extraDigits(closest) > 0 ? problems.phone.TOO_LONG : problems.phone.TOO_SHORT };
  const fault = validatePhoneNumberLength(dialled, country as CountryCode) ?? 'INVALID_LENGTH';
  return { problem: problems.phone[fault === 'NOT_A_NUMBER' ? 'TOO_SHORT' : fault] };
}

/** The two numbers in "98450 22222 / 98450 33333", or null. In some countries a slash is also part of one number. */
export function splitPhones(typed: string, country: string): [first: string, second: string] | null {
  const isPhone = (text: string): boolean => !!readPhone(text, country).value;
  if (isPhone(typed)) return null;
  for (const { index, 0: separator } of typed.matchAll(BETWEEN_NUMBERS)) {
    const [first, second] = [typed.slice(0, index), typed.slice(index + separator.length)];
    if (isPhone(first) && isPhone(second)) return [withoutPhoneLabel(first), withoutPhoneLabel(second)];
  }
  return null;
}
