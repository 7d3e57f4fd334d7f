import { eachDayOfInterval, endOfDay, isSameDay, parseISO } from 'date-fns';
import { closesInquiry } from '../inquiry';
import type { Channel, ContactResult } from '../vocabulary';
import { dayAfter } from './lists';
import { atClockTime, firstOpenDay, inOneHour, isOpenOn, spreadOver, type Calendar, type OpeningHours } from './slots';

export type DueTimeChoice =
  /** An hour from now. */
  | { kind: 'hour' }
  /** A proposed day gives way to a quotation's end; one that the user chose does not. */
  | { kind: 'days'; days: number; proposed?: boolean }
  /** From the strip of days, with one of the opening hours if the user chose that too. */
  | { kind: 'day'; day: string; hour?: number }
  | { kind: 'picked'; at: string }
  /** The time that a follow-up already has, which may have passed. */
  | { kind: 'unchanged'; at: string };

export const DAYS_AHEAD = { tomorrow: 1, threeDays: 3, week: 7 } as const;

export interface FollowUpPlan {
  when: DueTimeChoice;
  channel: Channel;
}

const UNANSWERED_BEFORE_MESSAGE = 3;

const proposal = (channel: Channel, days: number): FollowUpPlan => ({ channel, when: { kind: 'days', days, proposed: true } });

export const DEFAULT_PLAN = proposal('call', 1);
export const PLAN_AFTER_SHARING = proposal('call', 2);

/** `noAnswerRun` counts the unanswered calls before this one. */
export function planAfter(result: ContactResult | null, noAnswerRun: number): FollowUpPlan | null {
  if (closesInquiry(result)) return null;
  if (result === 'interested') return proposal('call', 2);
  if (result === 'will_visit') return proposal('visit', 2);
  if (result === 'needs_time') return proposal('call', 7);
  return result === 'no_answer' && noAnswerRun + 1 >= UNANSWERED_BEFORE_MESSAGE ? proposal('message', 1) : DEFAULT_PLAN;
}

export interface ResolvedDueTime {
  at: Date;
  /** The closed day that was asked for, when it had to move. */
  closedDay?: Date;
  /** Brought forward to before the quotation ends. */
  broughtForward?: boolean;
}

/** The day that was asked for, or the next open one. */
export function openDayFor(wanted: Date, hours: OpeningHours): ResolvedDueTime {
  const at = firstOpenDay(wanted, hours);
  return { at, closedDay: isSameDay(at, wanted) ? undefined : wanted };
}

function freeSlotOn(day: Date, calendar: Calendar, hour?: number): Date {
  // A day with no slot left gets its opening time, which the sheet refuses if it has passed.
  return spreadOver(day, 1, calendar, hour)[0] ?? spreadOver(day, 1, calendar)[0] ?? atClockTime(day, calendar.hours.opensAt);
}

function lastValidDay(validUntil: string, { now, hours }: Calendar): Date | undefined {
  const [start, end] = [dayAfter(now, 1), parseISO(validUntil)];
  return start > end ? undefined : eachDayOfInterval({ start, end }).findLast(day => isOpenOn(day, hours));
}

/** The time that a plan would be saved with. `validUntil` is the last day of a linked sent quotation. */
export function resolveDueTime({ when, channel }: FollowUpPlan, calendar: Calendar, validUntil?: string): ResolvedDueTime {
  if (when.kind === 'picked' || when.kind === 'unchanged') return { at: new Date(when.at) };
  if (when.kind === 'day') {
    const { at, closedDay } = openDayFor(parseISO(when.day), calendar.hours);
    return { at: freeSlotOn(at, calendar, when.hour), closedDay };
  }
  const wanted = when.kind === 'hour' ? inOneHour(calendar.now) : dayAfter(calendar.now, when.days);
  const { at: day, closedDay } = openDayFor(wanted, calendar.hours);
  if (when.kind === 'hour') return { at: closedDay ? freeSlotOn(day, calendar) : wanted, closedDay };
  const tooLate = when.proposed && channel !== 'visit' && validUntil && day > endOfDay(parseISO(validUntil));
  const earlier = tooLate && lastValidDay(validUntil, calendar);
  return earlier ? { at: freeSlotOn(earlier, calendar), broughtForward: true } : { at: freeSlotOn(day, calendar), closedDay };
}
