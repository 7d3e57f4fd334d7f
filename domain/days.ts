// Calendar days in the local time zone, as YYYY-MM-DD.
import { format, parseISO, startOfMonth } from 'date-fns';

export const asDay = (moment: Date | number | string): string => format(moment, 'yyyy-MM-dd');

/** The timestamp at which the day's month began. */
export const monthStart = (day: string): string => startOfMonth(parseISO(day)).toISOString();
