// Dates and times are shown in the phone's own zone.
import { format, isThisYear, parseISO } from 'date-fns';
import type { Packing } from '../domain/tiles';

type Moment = Date | string;

// parseISO reads a bare YYYY-MM-DD as a local day, where `new Date` would read it as UTC.
const toDate = (moment: Moment): Date => (typeof moment === 'string' ? parseISO(moment) : moment);

export const NO_BREAK = '\u00A0';

let twelveHours = false;

export const isTwelveHourClock = (): boolean => twelveHours;
/** Set from outside, because Node runs this file too and has no phone to ask. */
export const setTwelveHourClock = (isOn: boolean): void => void (twelveHours = isOn);

/** 17:15 or 5:15 pm */
export const showTime = (moment: Moment): string => format(toDate(moment), twelveHours ? 'h:mm aaa' : 'HH:mm');
/** 17:00 or 5 pm */
export const showHour = (moment: Moment): string => format(toDate(moment), twelveHours ? 'h aaa' : 'HH:00');
/** 17:15 on every phone, as the API and a browser's time field want it. */
export const asClockTime = (moment: Moment): string => format(toDate(moment), 'HH:mm');
/** On a day when no zone changed its clocks, so that every time exists. */
export const fromClockTime = (clockTime: string): Date => parseISO(`2025-01-15T${clockTime}`);
/** Thu 7 Jan, with the year if it is not this one. */
export const showDay = (moment: Moment): string => format(toDate(moment), isThisYear(toDate(moment)) ? 'EEE d MMM' : 'EEE d MMM yyyy');
/** 7 Jan 2027 */
export const showDate = (moment: Moment): string => format(toDate(moment), 'd MMM yyyy');
/** Thu 7 Jan, 10:30 */
export const showDayAndTime = (moment: Moment): string => `${showDay(moment)}, ${showTime(moment)}`;
/** For a narrow place, where a line would otherwise break inside "5:15 pm" or "Thu 7 Jan". */
export const withWholeTimes = (text: string): string =>
  text
    .replace(/(\d) (?=[ap]m\b)/g, `$1${NO_BREAK}`)
    .replace(/\b([A-Z][a-z]{2}) (\d\d?) (?=[A-Z][a-z]{2}\b)/g, `$1${NO_BREAK}$2${NO_BREAK}`);
/** Thursday */
export const showWeekday = (moment: Moment): string => format(toDate(moment), 'EEEE');

export const showTileSize = ({ widthMm, heightMm }: Pick<Packing, 'widthMm' | 'heightMm'>): string => `${widthMm}×${heightMm}`;

/** Joins the parts that are present with a dot. */
export const joinWithDots = (...parts: (string | false | null | undefined)[]): string => parts.filter(Boolean).join(' · ');

// A new formatter is slow to make on Hermes.
const amountFormats = new Map<string, Intl.NumberFormat>();

/** In English, grouped as the business's country does: ₹1,25,000.00. Amounts are below 10^12, so a double holds their digits. */
export function showAmount(amount: string, { currency, country }: { currency: string; country: string }): string {
  const options = { style: 'currency', currency, minimumFractionDigits: 2, maximumFractionDigits: 2 } as const;
  const formatter = amountFormats.get(currency + country) ?? new Intl.NumberFormat(`en-${country}`, options);
  amountFormats.set(currency + country, formatter);
  return formatter.format(Number(amount));
}
