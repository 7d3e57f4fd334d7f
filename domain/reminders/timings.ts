import { atClockTime } from '../followUps/slots';

export const LEAD_MINUTES = 15;
export const MORNING_TIME = '09:00';
export const BEFORE_CLOSING_MS = 60 * 60_000;
/** How many days of morning and closing reminders are set ahead. */
export const DAYS_AHEAD = 7;
/** Long enough to lock the phone and see how a reminder arrives. */
export const TEST_DELAY_SECONDS = 5;
/** Within this of its time, a reminder that the system holds may be ringing already, and is left alone. */
export const RINGING_MS = 10_000;
/** An inexact alarm can be this late. One held for longer was lost, and is no longer shown. */
export const LATEST_MS = 60 * 60_000;

export const closingReminderTime = (day: Date, closesAt: string): number => +atClockTime(day, closesAt) - BEFORE_CLOSING_MS;
