// Finds quarter-hours for follow-ups within opening hours, in the phone's own time zone.
import { addMinutes, set } from 'date-fns';
import { asDay } from '../days';
import type { Business, FollowUp } from '../records';
import { countBefore, dayAfter } from './lists';

const MINUTE_MS = 60_000;
const SLOT_MS = 15 * MINUTE_MS;
const LEAD_MINUTES = 20;

export type Closures = Pick<Business, 'closedDays' | 'closedDates'>;
export type OpeningHours = Closures & Pick<Business, 'opensAt' | 'closesAt'>;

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
export function bookingsOf(pending: readonly FollowUp[], assignees: string | ReadonlySet<string>, leftOut: ReadonlySet<string>): Bookings {
  const people = typeof assignees === 'string' ? new Set([assignees]) : assignees;
  const startOf = (slot: number): number => countBefore(pending, new Date(slot * SLOT_MS).toISOString());
  return (first, end) =>
    pending.slice(startOf(first), startOf(end)).filter(({ id, assignedUserId }) => people.has(assignedUserId) && !leftOut.has(id));
}

export function clashesAt(time: Date, bookings: Bookings): readonly FollowUp[] {
  const slot = slotNumber(time.getTime());
  return bookings(slot, slot + 1);
}

export const inOneHour = (now: Date): Date => new Date((Math.floor(now.getTime() / MINUTE_MS) + 60) * MINUTE_MS);

/** The first quarter-hour that is far enough ahead, whether or not the showroom is open then. */
export const earliestSlot = (now: Date): Date => new Date(Math.ceil(addMinutes(now, LEAD_MINUTES).getTime() / SLOT_MS) * SLOT_MS);

export const isOpenOn = (day: Date, { closedDays, closedDates }: Closures): boolean =>
  !closedDays.includes(day.getDay()) && !(closedDates.length && closedDates.includes(asDay(day)));

export function firstOpenDay(from: Date, hours: OpeningHours): Date {
  // Each closed date can put off the one open weekday by a week.
  for (let days = 0; days < 7 * (hours.closedDates.length + 1); days++) {
    const day = dayAfter(from, days);
    if (isOpenOn(day, hours)) return day;
  }
  return from;
}

export function atClockTime(day: Date, clockTime: string): Date {
  const [hours, minutes] = clockTime.split(':').map(Number);
  return set(day, { hours, minutes, seconds: 0, milliseconds: 0 });
}

export const isWithinHours = (time: Date, { opensAt, closesAt }: OpeningHours): boolean =>
  time >= atClockTime(time, opensAt) && time < atClockTime(time, closesAt);

export function plannedOn(day: Date, bookings: Bookings): number {
  return bookings(slotNumber(dayAfter(day, 0).getTime()), slotNumber(dayAfter(day, 1).getTime())).length;
}

const hourOf = ({ slot }: { slot: number }): number => new Date(slot * SLOT_MS).getHours();

/** The day's slots that are left, each with how many follow-ups it holds. */
function loadsOn(day: Date, { now, hours, bookings }: Calendar): { slot: number; load: number }[] {
  const first = Math.ceil(Math.max(atClockTime(day, hours.opensAt).getTime(), earliestSlot(now).getTime()) / SLOT_MS);
  const end = Math.ceil(atClockTime(day, hours.closesAt).getTime() / SLOT_MS);
  const loads = Array.from({ length: Math.max(0, end - first) }, (_, index) => ({ slot: first + index, load: 0 }));
  for (const { dueAt } of bookings(first, end)) {
    const held = loads[slotNumber(Date.parse(dueAt)) - first];
    if (held) held.load += 1;
  }
  return loads;
}

/** The opening hours that still have a slot on a day, from 0 to 23. */
export const hoursLeftOn = (day: Date, calendar: Calendar): number[] => [...new Set(loadsOn(day, calendar).map(hourOf))];

/** `count` times on a day, or in one of its hours, in order: free slots first, then the least crowded. None if no slot is left. */
export function spreadOver(day: Date, count: number, calendar: Calendar, hour?: number): Date[] {
  const loads = loadsOn(day, calendar).filter(each => hour === undefined || hourOf(each) === hour);
  if (!loads.length) return [];
  const chosen = Array.from({ length: count }, () => {
    const lightest = loads.reduce((best, other) => (other.load < best.load ? other : best));
    lightest.load += 1;
    return lightest.slot;
  });
  return chosen.sort((a, b) => a - b).map(slot => new Date(slot * SLOT_MS));
}
