import type { FollowUp } from '../records';
import { bookingsOf, spreadOver, type Calendar } from './slots';

export interface Move {
  followUp: FollowUp;
  dueAt: string;
}

/** Spreads follow-ups over a day, each in its own assignee's diary, keeping their order. Empty if the day has no slot left. */
export function movesTo(day: Date, moving: readonly FollowUp[], pending: readonly FollowUp[], clock: Omit<Calendar, 'bookings'>): Move[] {
  const ids = new Set(moving.map(({ id }) => id));
  return [...new Set(moving.map(({ assignedUserId }) => assignedUserId))].flatMap(assigneeId => {
    const theirs = moving.filter(({ assignedUserId }) => assignedUserId === assigneeId);
    const times = spreadOver(day, theirs.length, { ...clock, bookings: bookingsOf(pending, assigneeId, ids) });
    return theirs.flatMap((followUp, index) => {
      const time = times[index];
      return time ? [{ followUp, dueAt: time.toISOString() }] : [];
    });
  });
}
