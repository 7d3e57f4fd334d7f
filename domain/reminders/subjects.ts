// What a reminder is about, worked out from the records. Times are epoch milliseconds; days are the phone's own.
import { countBefore, dayBounds, dueLists } from '../followUps/lists';
import { atClockTime } from '../followUps/slots';
import type { FollowUp } from '../records';
import { dailyOccasion, followUpOccasion, isOwnPending, ownPending, type ReminderKind, type ReminderRecords } from './occasions';

const NAMES_SHOWN = 3;

export interface FollowUpTally {
  count: number;
  /** The customers who have waited longest. */
  names: string[];
  hasOtherNames: boolean;
}

export type FollowUpSubject = { kind: 'followUp'; followUp: FollowUp; name: string };
export type MorningSubject = FollowUpTally & { kind: 'morning'; dueToday: number; isLast: boolean };
export type ClosingSubject = FollowUpTally & { kind: 'closing'; closesAt: number };
export type ReminderSubject = FollowUpSubject | MorningSubject | ClosingSubject | { kind: 'overflow' } | { kind: 'test' };

const nameOf = ({ customers }: ReminderRecords, customerId: string): string => customers.get(customerId)?.name ?? '';

function tally(followUps: readonly FollowUp[], records: ReminderRecords): FollowUpTally {
  const customerIds = new Set<string>();
  for (const { customerId } of followUps) if (customerIds.add(customerId).size > NAMES_SHOWN) break;
  const names = [...customerIds].slice(0, NAMES_SHOWN).map(id => nameOf(records, id));
  return { count: followUps.length, names, hasOtherNames: customerIds.size > NAMES_SHOWN };
}

export const followUpSubject = (followUp: FollowUp, records: ReminderRecords): FollowUpSubject => ({
  kind: 'followUp',
  followUp,
  name: nameOf(records, followUp.customerId),
});

/** Null if none of `pending`, which is in due order, is overdue on that day. */
export function morningSubject(pending: readonly FollowUp[], day: Date, records: ReminderRecords): MorningSubject | null {
  const { overdue, today } = dueLists(pending, dayBounds(day));
  return overdue.length ? { kind: 'morning', ...tally(overdue, records), dueToday: today.length, isLast: false } : null;
}

/** Null if none of that day's is past its time at that moment. It goes by whole minutes, as the list's "Late" does. */
export function closingSubject(pending: readonly FollowUp[], time: number, records: ReminderRecords): ClosingSubject | null {
  const minute = new Date(time - (time % 60_000));
  const late = pending.slice(countBefore(pending, dayBounds(minute).start), countBefore(pending, minute.toISOString()));
  return late.length ? { kind: 'closing', ...tally(late, records), closesAt: +atClockTime(minute, records.business.closesAt) } : null;
}

/** What a reminder that has fired is about by now, or null if it should leave the screen and the tray. */
export function currentSubject(
  { id, kind, occasion }: { id: string; kind: ReminderKind; occasion: string },
  records: ReminderRecords,
  now: number
): ReminderSubject | null {
  switch (kind) {
    case 'followUp': {
      const followUp = records.followUps.get(id);
      const stands = followUp && isOwnPending(followUp, records) && followUpOccasion(followUp) === occasion;
      return stands ? followUpSubject(followUp, records) : null;
    }
    case 'morning':
    case 'closing': {
      if (occasion !== dailyOccasion(records.me.id, kind, now)) return null;
      const pending = ownPending(records);
      return kind === 'morning' ? morningSubject(pending, new Date(now), records) : closingSubject(pending, now, records);
    }
    case 'overflow':
      // It only asks for the app to run, and the app is running.
      return null;
    case 'test':
      return { kind };
  }
}
