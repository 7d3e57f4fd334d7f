// Which reminders should exist. Times are epoch milliseconds; days and 09:00 are the phone's own.
import { addDays, startOfDay } from 'date-fns';
import { dayBounds, dueLists, pendingFollowUps } from '../followUps/lists';
import { atClockTime } from '../followUps/slots';
import type { FollowUp } from '../records';
import { followUpOccasion, isOwnPending, morningId, morningOccasion, type ReminderRecords } from './occasions';
import { LATEST_MS, LEAD_MINUTES, MORNING_TIME, MORNINGS_AHEAD, RINGING_MS } from './timings';

/** iOS keeps 64. */
const MAX_WAITING = 60;
const NAMES_SHOWN = 3;

interface Slot {
  /** One reminder at a time has this id. */
  id: string;
  occasion: string;
  /** A time that has passed means at once. */
  at: number;
}

export interface MorningSummary {
  overdue: number;
  /** The customers who have waited longest. */
  names: string[];
  hasOtherNames: boolean;
  dueToday: number;
  isLast: boolean;
}

export type PlannedReminder = Slot &
  ({ kind: 'followUp'; followUp: FollowUp; name: string } | ({ kind: 'morning' } & MorningSummary) | { kind: 'overflow' | 'test' });

export interface PlanFacts {
  now: number;
  /** The occasions that have been reminded of. */
  fired: ReadonlySet<string>;
  /** The occasions that the system holds and has not delivered, even if their time has passed. */
  held: ReadonlySet<string>;
  /** When the user asked for a test reminder to fire. */
  testAt?: number;
}

/** iOS rounds a firing time down. Done by arithmetic: Date’s setters slip an hour when the clocks go back. */
const wholeSecond = (time: number): number => Math.floor(time / 1_000) * 1_000;

const nameOf = (localRecords: ReminderRecords, customerId: string): string => localRecords.customers.get(customerId)?.name ?? '';

const isStillAhead = ({ occasion, at }: Slot, { now, held }: PlanFacts): boolean =>
  at > now || (held.has(occasion) && now - at < LATEST_MS);

const takesRoom = ({ occasion, at }: Slot, { now, held }: PlanFacts): boolean => at > now || (held.has(occasion) && now - at < RINGING_MS);

function firstNames(overdue: readonly FollowUp[], localRecords: ReminderRecords): Pick<MorningSummary, 'names' | 'hasOtherNames'> {
  const customerIds = new Set<string>();
  for (const { customerId } of overdue) if (customerIds.add(customerId).size > NAMES_SHOWN) break;
  const names = [...customerIds].slice(0, NAMES_SHOWN).map(id => nameOf(localRecords, id));
  return { names, hasOtherNames: customerIds.size > NAMES_SHOWN };
}

function mornings(pending: readonly FollowUp[], localRecords: ReminderRecords, facts: PlanFacts): PlannedReminder[] {
  const today = startOfDay(facts.now);
  const lastDay = MORNINGS_AHEAD - (+atClockTime(today, MORNING_TIME) > facts.now ? 1 : 0);
  return Array.from({ length: lastDay + 1 }, (_, daysAhead): PlannedReminder[] => {
    const day = addDays(today, daysAhead);
    const slot = { id: morningId(day), occasion: morningOccasion(localRecords.me.id, day), at: +atClockTime(day, MORNING_TIME) };
    if (facts.fired.has(slot.occasion) || !isStillAhead(slot, facts)) return [];
    const { overdue, today: dueToday } = dueLists(pending, dayBounds(day));
    const summary = {
      overdue: overdue.length,
      ...firstNames(overdue, localRecords),
      dueToday: dueToday.length,
      isLast: daysAhead === lastDay,
    };
    return overdue.length > 0 ? [{ ...slot, kind: 'morning', ...summary }] : [];
  }).flat();
}

function tests({ me }: ReminderRecords, facts: PlanFacts): PlannedReminder[] {
  if (facts.testAt === undefined) return [];
  const slot = { id: 'test', occasion: `${me.id}/test/${facts.testAt}`, at: wholeSecond(facts.testAt) };
  return !facts.fired.has(slot.occasion) && isStillAhead(slot, facts) ? [{ ...slot, kind: 'test' }] : [];
}

function followUpReminders(pending: readonly FollowUp[], room: number, localRecords: ReminderRecords, facts: PlanFacts): PlannedReminder[] {
  const atOnce: PlannedReminder[] = [];
  const waiting: PlannedReminder[] = [];
  const tooOld = new Date(facts.now - LATEST_MS).toISOString();
  for (const followUp of pending.filter(({ dueAt }) => dueAt > tooOld)) {
    const dueAt = Date.parse(followUp.dueAt);
    const slot = { id: followUp.id, occasion: followUpOccasion(followUp), at: wholeSecond(dueAt) - LEAD_MINUTES * 60_000 };
    if (facts.fired.has(slot.occasion) || (dueAt <= facts.now && !isStillAhead(slot, facts))) continue;
    (takesRoom(slot, facts) ? waiting : atOnce).push({
      ...slot,
      kind: 'followUp',
      followUp,
      name: nameOf(localRecords, followUp.customerId),
    });
    if (waiting.length > room) break;
  }
  const firstLeftOut = waiting.length > room ? waiting[room - 1] : undefined;
  if (!firstLeftOut) return [...atOnce, ...waiting];
  const { at } = firstLeftOut;
  return [
    ...atOnce,
    ...waiting.slice(0, room - 1),
    { id: 'overflow', occasion: `${localRecords.me.id}/overflow/${at}`, at, kind: 'overflow' },
  ];
}

/** The signed-in user's reminders, soonest first. At most MAX_WAITING of them wait; the others are due at once. */
export function planReminders(localRecords: ReminderRecords, facts: PlanFacts): PlannedReminder[] {
  const pending = pendingFollowUps(localRecords.followUps).filter(followUp => isOwnPending(followUp, localRecords));
  const reserved = [...mornings(pending, localRecords, facts), ...tests(localRecords, facts)];
  const room = MAX_WAITING - reserved.filter(reminder => takesRoom(reminder, facts)).length;
  return [...reserved, ...followUpReminders(pending, room, localRecords, facts)].sort((a, b) => a.at - b.at);
}
