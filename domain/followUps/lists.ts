// Days are the phone's own: everything here uses the local time zone.
import { addDays, differenceInCalendarDays, startOfDay } from 'date-fns';
import type { FollowUp } from '../records';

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

export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

const inDueOrder = (a: FollowUp, b: FollowUp): number => compareText(a.dueAt, b.dueAt) || compareText(a.id, b.id);

const pendingByMap = new WeakMap<object, FollowUp[]>();

/** In due order. Sorted once for each version of the map, however many screens ask. */
export function pendingFollowUps(followUps: ReadonlyMap<string, FollowUp>): readonly FollowUp[] {
  const pending = pendingByMap.get(followUps) ?? [...followUps.values()].filter(({ status }) => status === 'pending').sort(inDueOrder);
  pendingByMap.set(followUps, pending);
  return pending;
}

export function dueLists(pending: readonly FollowUp[], day: DayBounds): DueLists {
  const lists: DueLists = { today: [], overdue: [], upcoming: [] };
  for (const followUp of pending) lists[listOf(followUp.dueAt, day)].push(followUp);
  return lists;
}

/** Newest first. */
export const doneOn = (followUps: ReadonlyMap<string, FollowUp>, day: DayBounds): FollowUp[] =>
  [...followUps.values()]
    .filter(({ status, completedAt }) => status === 'done' && completedAt && listOf(completedAt, day) === 'today')
    .sort((a, b) => compareText(b.completedAt ?? '', a.completedAt ?? ''));

export interface NextInPass {
  followUp: FollowUp;
  position: number;
  total: number;
}

/** The same person's next follow-up that is due, from the list that they are working through before the other one. */
export function nextInPass(followUps: ReadonlyMap<string, FollowUp>, finished: FollowUp, day: DayBounds): NextInPass | null {
  const isTheirs = (followUp: FollowUp): boolean => followUp.assignedUserId === finished.assignedUserId && !followUp.logged;
  const { today, overdue } = dueLists(pendingFollowUps(followUps).filter(isTheirs), day);
  const left = listOf(finished.dueAt, day) === 'overdue' ? [...overdue, ...today] : [...today, ...overdue];
  const followUp = left.find(({ previousId }) => previousId !== finished.id);
  const done = doneOn(followUps, day).filter(isTheirs).length;
  return followUp ? { followUp, position: done + 1, total: done + left.length } : null;
}
