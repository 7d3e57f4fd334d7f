// Days in a named time zone. A day is YYYY-MM-DD.
import { TZDate } from '@date-fns/tz';
import { RuleError } from '../domain/RuleError';
import { problems } from '../locales/en/validation';

export const DAY_MS = 86_400_000;

// Zone names ignore case, so lower-casing keeps this cache, and TZDate's, to the zones that exist.
const formats = new Map<string, Intl.DateTimeFormat>();

function dayFormat(timeZone: string): Intl.DateTimeFormat {
  const name = timeZone.toLowerCase();
  const format = formats.get(name) ?? new Intl.DateTimeFormat('sv-SE', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  formats.set(name, format);
  return format;
}

export function checkTimeZone(timeZone: string): string {
  try {
    dayFormat(timeZone);
    return timeZone;
  } catch {
    throw new RuleError('timeZone', problems.notTimeZone);
  }
}

export const instantOf = (milliseconds: number): string => new Date(milliseconds).toISOString();

export const dayIn = (timeZone: string, milliseconds: number): string => dayFormat(timeZone).format(milliseconds);

export const businessDay = ({ business, now }: { business: { timeZone: string }; now: number }): string => dayIn(business.timeZone, now);

// Working one out is slow, and every request of the day asks for the same few.
const dayStarts = new Map<string, string>();
const MOST_DAY_STARTS = 1_000;

export function startOfDayIn(timeZone: string, day: string): string {
  const key = `${timeZone} ${day}`;
  const known = dayStarts.get(key);
  if (known) return known;
  const date = new Date(day);
  const start = instantOf(new TZDate(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), timeZone.toLowerCase()).getTime());
  if (dayStarts.size === MOST_DAY_STARTS) dayStarts.clear();
  dayStarts.set(key, start);
  return start;
}

export const dayAfter = (day: string): string => instantOf(Date.parse(day) + DAY_MS).slice(0, 10);

/** The first day of the month that is `months` after the one holding `day`. */
export function firstOfMonth(day: string, months = 0): string {
  const date = new Date(day);
  return instantOf(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + months)).slice(0, 10);
}
