import { endOfMonth, parseISO, startOfMonth, startOfWeek, subMonths } from 'date-fns';
import { asDay } from '../../domain/days';

export const RANGE_NAMES = ['today', 'week', 'month', 'lastMonth'] as const;
export type RangeName = (typeof RANGE_NAMES)[number];

/** Both days are included, as YYYY-MM-DD. */
export interface DayRange {
  from: string;
  to: string;
}

/** The current week and month end today, so follow-ups that are not yet due do not count against anyone. */
export function namedRange(name: RangeName, today: string): DayRange {
  const now = parseISO(today);
  if (name === 'today') return { from: today, to: today };
  if (name === 'week') return { from: asDay(startOfWeek(now, { weekStartsOn: 1 })), to: today };
  if (name === 'month') return { from: asDay(startOfMonth(now)), to: today };
  return { from: asDay(startOfMonth(subMonths(now, 1))), to: asDay(endOfMonth(subMonths(now, 1))) };
}
