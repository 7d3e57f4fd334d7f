// Finds quarter-hours for follow-ups within opening hours, in the phone's own time zone.
import { addMinutes, set } from 'date-fns';
import type { Business, FollowUp } from '../records';
import { countBefore, dayAfter } from './lists';

const MINUTE_MS = 60_000;
const SLOT_MS = 15 * MINUTE_MS;
const LEAD_MINUTES = 20;

export type OpeningHours = Pick<Business, 'opensAt' | 'closesAt' | 'closedDays'>;

/** One person's pending follow-ups from one quarter-hour up to, but not in, another. */
export type Bookings = (first: number, end: number) => readonly FollowUp[];

export interface Calendar {
  now: Date;
  hours: OpeningHours;
  bookings: Bookings;
}

// Every zone's offset is a whole number of quarter-hours, so these line up with local clocks.
const slotNumber = (time: number): number => Math.floor(time / SLOT_MS);

/** `pending` is in due order. */
export function bookingsOf(pending: readonly FollowUp[], assigneeId: string, leftOut: ReadonlySet<string>): Bookings {
  const startOf = (slot: number): number => countBefore(pending, new Date(slot * SLOT_MS).toISOString());
  return (first, end) =>
    pending.slice(startOf(first), startOf(end)).filter(({ id, assignedUserId }) => assignedUserId === assigneeId && !leftOut.has(id));
}

export function clashesAt(time: Date, bookings: Bookings): readonly FollowUp[] {
  const slot = slotNumber(time.getTime());
  return bookings(slot, slot + 1);
}

export const inOneHour = (now: Date): Date => new Date((Math.floor(now.getTime() / MINUTE_MS) + 60) * MINUTE_MS);

export const isOpenOn = (day: Date, hours: OpeningHours): boolean => !hours.closedDays.includes(day.getDay());

export function firstOpenDay(from: Date, hours: OpeningHours): Date {
  const week = [0, 1, 2, 3, 4, 5, 6].map(days => dayAfter(from, days));
  return week.find(day => isOpenOn(day, hours)) ?? from;
}

export function atClockTime(day: Date, clockTime: string): Date {
  const [hours, minutes] = clockTime.split(':').map(Number);
  return set(day, { hours, minutes, seconds: 0, milliseconds: 0 });
}

/** The day's slots that are left, each with how many follow-ups it holds. */
function loadsOn(day: Date, { now, hours, bookings }: Calendar): { slot: number; load: number }[] {
  const from = Math.max(atClockTime(day, hours.opensAt).getTime(), addMinutes(now, LEAD_MINUTES).getTime());
  const first = Math.ceil(from / SLOT_MS);
  const end = Math.ceil(atClockTime(day, hours.closesAt).getTime() / SLOT_MS);
  const loads = Array.from({ length: Math.max(0, end - first) }, (_, index) => ({ slot: first + index, load: 0 }));
  for (const { dueAt } of bookings(first, end)) {
    const held = loads[slotNumber(Date.parse(dueAt)) - first];
    if (held) held.load += 1;
  }
  return loads;
}

/** `count` times on a day, in order: free slots first, then the least crowded. None if the day has no slot left. */
export function spreadOver(day: Date, count: number, calendar: Calendar): Date[] {
  const loads = loadsOn(day, calendar);
  if (!loads.length) return [];
  const chosen = Array.from({ length: count }, () => {
    const lightest = loads.reduce((best, other) => (other.load < best.load ? other : best));
    lightest.load += 1;
    return lightest.slot;
  });
  return chosen.sort((a, b) => a - b).map(slot => new Date(slot * SLOT_MS));
}
