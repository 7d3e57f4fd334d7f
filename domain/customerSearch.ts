import { PHONE_PUNCTUATION } from './phoneNumbers';
import type { Customer } from './records';
import { plainDigits } from './typedNumbers';

type Searchable = Pick<Customer, 'name' | 'phoneE164'>;

// Letters whose stroke or ligature Unicode does not decompose.
const UNDECOMPOSED: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', ς: 'σ', '’': "'" };

/** Text without case, accents or spacing. */
export function foldText(text: string): string {
  // Most names are plain ASCII, and normalising 10,000 of them holds up a phone.
  if (/^[ -~]*$/.test(text)) return text.toLowerCase().replace(/ /g, '');
  return plainDigits(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|\s|\0/g, '')
    .replace(/[øłđıßæœς’]/g, letter => UNDECOMPOSED[letter] ?? letter);
}

// Records never change in place, so each is folded once, however often a list is sorted or searched.
const haystacks = new WeakMap<Searchable, string>();

/** A customer matches when this contains any of `searchNeedles`. */
export function customerSearchText(customer: Searchable): string {
  const known = haystacks.get(customer);
  if (known !== undefined) return known;
  const searchText = `${foldText(customer.name)} ${customer.phoneE164}`;
  haystacks.set(customer, searchText);
  return searchText;
}

export function searchNeedles(typed: string): string[] {
  const text = foldText(typed);
  const dialled = text.replace(PHONE_PUNCTUATION, '');
  // A leading 0 or 00 is a dialling prefix, which E.164 lacks.
  return /^\+?\d+$/.test(dialled) ? [...new Set([text, dialled.replace(/^0+(?=\d{4})/, '')])] : [text];
}

export function customerMatcher(typed: string): (customer: Searchable) => boolean {
  const needles = searchNeedles(typed);
  if (needles[0] === '') return () => true;
  return customer => {
    const searchText = customerSearchText(customer);
    return needles.some(needle => searchText.includes(needle));
  };
}
