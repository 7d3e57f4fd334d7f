import { parsePhoneNumberFromString, validatePhoneNumberLength, type CountryCode } from 'libphonenumber-js/min';
import { problems } from '../locales/en/validation';
import { plainDigits, type Reading } from './typedNumbers';

export const PHONE_PUNCTUATION = /[\s()./\u2010-\u2015\u2212-]/g;

/** The E.164 form by which phones are compared. */
export function readPhone(typed: string, country: string): Reading {
  const dialled = plainDigits(typed).replace(PHONE_PUNCTUATION, '').replace(/^00/, '+');
  if (!/^\+?\d+$/.test(dialled)) return { problem: problems.phone.NOT_A_NUMBER };
  // A leading 0 is part of the number in a few countries, such as Italy, so the number as typed goes first.
  const readings = [dialled, dialled.replace(/^0/, '')].map(text => parsePhoneNumberFromString(text, country as CountryCode));
  const phone = readings.find(reading => reading?.isValid()) ?? readings.find(reading => reading?.isPossible());
  if (phone) return { value: phone.number };
  const fault = validatePhoneNumberLength(dialled, country as CountryCode) ?? 'INVALID_LENGTH';
  return { problem: problems.phone[fault === 'NOT_A_NUMBER' ? 'TOO_SHORT' : fault] };
}
