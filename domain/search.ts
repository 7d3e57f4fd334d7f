// The one search rule, for the app and the API: every typed word must match, in any order.
import { PHONE_PUNCTUATION } from './phoneNumbers';
import type { Customer, Quotation } from './records';
import { plainDigits } from './typedNumbers';

type Searchable = Pick<Customer, 'name' | 'phoneE164'> & Partial<Pick<Customer, 'otherPhoneE164'>>;
type Numbered = Pick<Quotation, 'number'>;

/** The spellings of one typed word. Any of them may match. */
export type SearchWord = string[];

// Letters whose stroke or ligature Unicode does not decompose.
const UNDECOMPOSED: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', ς: 'σ', '’': "'" };

// Accents, Hebrew points, Arabic vowel marks and the Indian scripts' nukta, which people may or may not type.
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\u0670]|\u0640|\u093c|\u09bc|\u0a3c|\u0abc|\u0b3c|\u0cbc|\s|\0/g;

/** Text without case, accents, vowel marks or spacing. */
export function foldText(text: string): string {
  // Most names are plain ASCII, and normalising 10,000 of them holds up a phone.
  if (/^[ -~]*$/.test(text)) return text.toLowerCase().replace(/ /g, '');
  return plainDigits(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(OPTIONAL_MARKS, '')
    .replace(/[øłđıßæœς’]/g, letter => UNDECOMPOSED[letter] ?? letter);
}

const DIGITS_OF_A_PHONE = 5;

export function searchWords(typed: string): SearchWord[] {
  const words = typed.split(/[\s,]+/).map(foldText);
  const mayBePhone = words.join('').replace(/\D/g, '').length >= DIGITS_OF_A_PHONE;
  return [...new Set(words)]
    .map(word => {
      const dialled = word.replace(PHONE_PUNCTUATION, '');
      // A leading 0 or 00 is a dialling prefix, which E.164 lacks.
      return (mayBePhone ? /^\+?\d*$/ : /^\+?\d+$/).test(dialled)
        ? [...new Set([word, mayBePhone ? dialled.replace(/^0+/, '') : dialled])]
        : [word];
    })
    .filter(spellings => !spellings.includes(''));
}

/** `text` is already folded. */
export const matchesWords = (text: string, words: readonly SearchWord[]): boolean =>
  words.every(spellings => spellings.some(spelling => text.includes(spelling)));

// Records never change in place, so each is folded once, however often a list is sorted or searched.
const searchTexts = new WeakMap<Searchable, string>();

/** It starts with the name, so it also sorts customers. */
export function customerSearchText(customer: Searchable): string {
  const known = searchTexts.get(customer);
  if (known !== undefined) return known;
  const text = `${foldText(customer.name)} ${customer.phoneE164}${customer.otherPhoneE164 ? ` ${customer.otherPhoneE164}` : ''}`;
  searchTexts.set(customer, text);
  return text;
}

/** With and without its punctuation, so that Q0042 finds Q-0042. */
export function quotationSearchText({ number }: Numbered): string {
  const folded = foldText(number ?? '');
  return `${folded} ${folded.replace(PHONE_PUNCTUATION, '')}`;
}

export function customerMatcher(typed: string): (customer: Searchable) => boolean {
  const words = searchWords(typed);
  return customer => !words.length || matchesWords(customerSearchText(customer), words);
}

export function quotationMatcher(typed: string): (quotation: Numbered, customer: Searchable | undefined) => boolean {
  const words = searchWords(typed);
  return (quotation, customer) =>
    !words.length || matchesWords(`${quotationSearchText(quotation)} ${customer ? customerSearchText(customer) : ''}`, words);
}
