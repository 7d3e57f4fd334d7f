// Days are the phone's own: everything here uses the local time zone.
import { addDays, differenceInCalendarDays, startOfDay } from 'date-fns';
import type { FollowUp } from '../records';
import type { RecordTable } from '../RecordTable';
import { partitionPoint, sortedIndex } from '../sortedRecords';

export const LIST_NAMES = ['today', 'overdue', 'upcoming'] as const;
export type ListName = (typeof LIST_NAMES)[number];
export type DueLists = Record<ListName, FollowUp[]>;

/** Timestamps, so that a due time is placed by comparing text. `end` belongs to the next day. */
export interface DayBounds {
  start: string;
  end: string;
}

/** Counted from midnight: a late hour that a clock change skips would land a day too far. */
export const dayAfter = (from: Date, days: number): Date => startOfDay(addDays(startOfDay(from), days));

export const dayBounds = (now: Date): DayBounds => ({
  start: startOfDay(now).toISOString(),
  end: dayAfter(now, 1).toISOString(),
});

export function listOf(dueAt: string, { start, end }: DayBounds): ListName {
  if (dueAt < start) return 'overdue';
  return dueAt < end ? 'today' : 'upcoming';
}

export const daysSince = (moment: string, now: Date): number => differenceInCalendarDays(now, new Date(moment));

/** In due order. */
export const pendingFollowUps = sortedIndex<FollowUp>(
  ({ dueAt }) => dueAt,
  ({ status }) => status === 'pending'
);

/** How many of these, in due order, are due before a time. */
export const countBefore = (pending: readonly FollowUp[], time: string): number => partitionPoint(pending, ({ dueAt }) => dueAt < time);

export function dueLists(pending: readonly FollowUp[], day: DayBounds): DueLists {
  const [start, end] = [countBefore(pending, day.start), countBefore(pending, day.end)];
  return { overdue: pending.slice(0, start), today: pending.slice(start, end), upcoming: pending.slice(end) };
}

const doneFollowUps = sortedIndex<FollowUp>(
  ({ completedAt }) => completedAt ?? '',
  ({ status }) => status === 'done'
);

/** Newest first. */
export function doneOn(followUps: RecordTable<FollowUp>, day: DayBounds): FollowUp[] {
  const done = doneFollowUps(followUps);
  const doneBefore = (time: string): number => partitionPoint(done, ({ completedAt }) => (completedAt ?? '') < time);
  return done.slice(doneBefore(day.start), doneBefore(day.end)).reverse();
}

export interface NextDueFollowUp {
  followUp: FollowUp;
  position: number;
  total: number;
}

/** The same person's next follow-up that is due, from the list that they are working through before the other one. */
export function nextDueFollowUp(followUps: RecordTable<FollowUp>, finished: FollowUp, day: DayBounds): NextDueFollowUp | null {
  const isTheirs = (followUp: FollowUp): boolean => followUp.assignedUserId === finished.assignedUserId && !followUp.logged;
  const pending = pendingFollowUps(followUps);
  const { today, overdue } = dueLists(pending.slice(0, countBefore(pending, day.end)).filter(isTheirs), day);
  const left = listOf(finished.dueAt, day) === 'overdue' ? overdue.concat(today) : today.concat(overdue);
  const followUp = left.find(({ previousId }) => previousId !== finished.id);
  const done = doneOn(followUps, day).filter(isTheirs).length;
  return followUp ? { followUp, position: done + 1, total: done + left.length } : null;
}
