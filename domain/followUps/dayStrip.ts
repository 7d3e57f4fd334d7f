// What the time control offers.
import { addMonths } from 'date-fns';
import { asDay } from '../days';
import { dayAfter } from './lists';
import { earliestSlot, hoursLeftOn, isOpenOn, plannedOn, type Calendar } from './slots';

const DAYS_SHOWN = 28;

export interface StripDay {
  /** YYYY-MM-DD */
  day: string;
  daysAhead: number;
  planned: number;
  isClosed: boolean;
}

export const isStillOpenToday = (calendar: Calendar): boolean =>
  isOpenOn(calendar.now, calendar.hours) && hoursLeftOn(calendar.now, calendar).length > 0;

/** Four weeks, from today while it still has a slot and otherwise from tomorrow. */
export function stripDays(calendar: Calendar): StripDay[] {
  const first = isStillOpenToday(calendar) ? 0 : 1;
  return Array.from({ length: DAYS_SHOWN }, (_, index) => {
    const date = dayAfter(calendar.now, first + index);
    return {
      day: asDay(date),
      daysAhead: first + index,
      planned: plannedOn(date, calendar.bookings),
      isClosed: !isOpenOn(date, calendar.hours),
    };
  });
}

export const dayNextMonth = (now: Date): string => asDay(addMonths(now, 1));

/** Where the pickers start, and where a picked date lands when its time of day has passed. */
export const notInThePast = (at: Date, now: Date): Date => (at > now ? at : earliestSlot(now));
