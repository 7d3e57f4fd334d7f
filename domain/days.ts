import { format } from 'date-fns';

/** The calendar day in the local time zone, as YYYY-MM-DD. */
export const asDay = (moment: Date | number | string): string => format(moment, 'yyyy-MM-dd');
