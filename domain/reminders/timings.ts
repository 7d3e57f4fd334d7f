export const LEAD_MINUTES = 15;
export const MORNING_TIME = '09:00';
export const MORNINGS_AHEAD = 7;
/** Long enough to lock the phone and see how a reminder arrives. */
export const TEST_DELAY_SECONDS = 5;
/** Within this of its time, a reminder that the system holds may be ringing already, and is left alone. */
export const RINGING_MS = 10_000;
/** An inexact alarm can be this late. One held for longer was lost, and its moment has gone. */
export const LATEST_MS = 60 * 60_000;
