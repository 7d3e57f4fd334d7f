// Which reminders should exist. Times are epoch milliseconds; days and clock times are the phone's own.
import { dayAfter } from '../followUps/lists';
import { atClockTime, isOpenOn } from '../followUps/slots';
import type { FollowUp } from '../records';
import { dailyId, dailyOccasion, followUpOccasion, ownPending, type DailyKind, type ReminderRecords } from './occasions';
import { closingSubject, followUpSubject, morningSubject, type ReminderSubject } from './subjects';
import { BEFORE_CLOSING_MS, closingReminderTime, DAYS_AHEAD, LATEST_MS, LEAD_MINUTES, MORNING_TIME, RINGING_MS } from './timings';

/** iOS keeps 64. */
const MAX_WAITING = 60;

interface Slot {
  /** One reminder at a time has this id. */
  id: string;
  occasion: string;
  /** A time that has passed means at once. */
  at: number;
}

export type PlannedReminder = Slot & ReminderSubject;

export interface PlanFacts {
  now: number;
  /** The occasions that have been reminded of. */
  fired: ReadonlySet<string>;
  /** The occasions that the system holds and has not delivered, even if their time has passed. */
  held: ReadonlySet<string>;
  /** Nothing can fire with the app closed, so today's morning and closing reminders wait for it to be opened. */
  needsOpenApp: boolean;
  isClosingOn: boolean;
  /** When the user asked for a test reminder to fire. */
  testAt?: number;
}

/** iOS rounds a firing time down. Done by arithmetic: Date’s setters slip an hour when the clocks go back. */
const wholeSecond = (time: number): number => Math.floor(time / 1_000) * 1_000;

const isStillAhead = ({ occasion, at }: Slot, { now, held }: PlanFacts): boolean =>
  at > now || (held.has(occasion) && now - at < LATEST_MS);

const takesRoom = ({ occasion, at }: Slot, { now, held }: PlanFacts): boolean => at > now || (held.has(occasion) && now - at < RINGING_MS);

/** The next DAYS_AHEAD times of a daily reminder, after today's if that has passed but is still to be shown. */
function dailySlots(kind: DailyKind, timeOn: (day: Date) => number, { me }: ReminderRecords, facts: PlanFacts): Slot[] {
  const today = new Date(facts.now);
  return Array.from({ length: DAYS_AHEAD + (timeOn(today) > facts.now ? 0 : 1) }, (_, daysAhead) => {
    const day = dayAfter(today, daysAhead);
    return { id: dailyId(kind, day), occasion: dailyOccasion(me.id, kind, day), at: timeOn(day) };
  }).filter(slot => !facts.fired.has(slot.occasion) && (facts.needsOpenApp || isStillAhead(slot, facts)));
}

function mornings(pending: readonly FollowUp[], records: ReminderRecords, facts: PlanFacts): PlannedReminder[] {
  const slots = dailySlots('morning', day => +atClockTime(day, MORNING_TIME), records, facts);
  return slots.flatMap(slot => {
    const subject = morningSubject(pending, new Date(slot.at), records);
    return subject ? [{ ...slot, ...subject, isLast: slot === slots.at(-1) }] : [];
  });
}

function closings(pending: readonly FollowUp[], records: ReminderRecords, facts: PlanFacts): PlannedReminder[] {
  if (!facts.isClosingOn) return [];
  const { business } = records;
  return dailySlots('closing', day => closingReminderTime(day, business.closesAt), records, facts).flatMap(slot => {
    const isInTime = facts.now < slot.at + BEFORE_CLOSING_MS && isOpenOn(new Date(slot.at), business);
    // One that comes late counts up to now, provided that there was something to say at its own time.
    const subject = isInTime && closingSubject(pending, slot.at, records) && closingSubject(pending, Math.max(slot.at, facts.now), records);
    return subject ? [{ ...slot, ...subject }] : [];
  });
}

function tests({ me }: ReminderRecords, facts: PlanFacts): PlannedReminder[] {
  if (facts.testAt === undefined) return [];
  const slot = { id: 'test', occasion: `${me.id}/test/${facts.testAt}`, at: wholeSecond(facts.testAt) };
  return !facts.fired.has(slot.occasion) && isStillAhead(slot, facts) ? [{ ...slot, kind: 'test' }] : [];
}

function followUpReminders(pending: readonly FollowUp[], room: number, records: ReminderRecords, facts: PlanFacts): PlannedReminder[] {
  const atOnce: PlannedReminder[] = [];
  const waiting: PlannedReminder[] = [];
  const tooOld = new Date(facts.now - LATEST_MS).toISOString();
  for (const followUp of pending.filter(({ dueAt }) => dueAt > tooOld)) {
    const dueAt = Date.parse(followUp.dueAt);
    const slot = { id: followUp.id, occasion: followUpOccasion(followUp), at: wholeSecond(dueAt) - LEAD_MINUTES * 60_000 };
    if (facts.fired.has(slot.occasion) || (dueAt <= facts.now && !isStillAhead(slot, facts))) continue;
    (takesRoom(slot, facts) ? waiting : atOnce).push({ ...slot, ...followUpSubject(followUp, records) });
    if (waiting.length > room) break;
  }
  const firstLeftOut = waiting.length > room ? waiting[room - 1] : undefined;
  if (!firstLeftOut) return [...atOnce, ...waiting];
  const { at } = firstLeftOut;
  return [...atOnce, ...waiting.slice(0, room - 1), { id: 'overflow', occasion: `${records.me.id}/overflow/${at}`, at, kind: 'overflow' }];
}

/** The signed-in user's reminders, soonest first. At most MAX_WAITING of them wait; the others are due at once. */
export function planReminders(records: ReminderRecords, facts: PlanFacts): PlannedReminder[] {
  const pending = ownPending(records);
  const reserved = [...mornings(pending, records, facts), ...closings(pending, records, facts), ...tests(records, facts)];
  const room = MAX_WAITING - reserved.filter(reminder => takesRoom(reminder, facts)).length;
  return [...reserved, ...followUpReminders(pending, room, records, facts)].sort((a, b) => a.at - b.at);
}
