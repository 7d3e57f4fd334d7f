import { format, setDay } from 'date-fns';

/** Monday first. `day` is as `Date.getDay` counts. */
export const WEEK = [1, 2, 3, 4, 5, 6, 0].map(day => ({ day, name: format(setDay(new Date(), day), 'EEE') }));
