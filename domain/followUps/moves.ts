import { changedFields } from '../recordChanges';
import type { FollowUp } from '../records';
import type { Write } from '../writes';
import { bookingsOf, isOpenOn, spreadOver, type Calendar, type Closures } from './slots';

export type PlanFields = Pick<FollowUp, 'dueAt' | 'channel' | 'purpose' | 'assignedUserId' | 'projectId' | 'quotationId'>;

/** A follow-up as the user saw it, with its new time and whatever else changes with that. */
export type Move = { followUp: FollowUp; dueAt: string } & Partial<PlanFields>;

const changesOf = ({ followUp, ...fields }: Move): Partial<PlanFields> => changedFields<Partial<PlanFields>>(followUp, fields);

export const changesAnything = (move: Move): boolean => Object.keys(changesOf(move)).length > 0;

export function moveWrite(move: Move): Write {
  const { id, updatedAt } = move.followUp;
  return { kind: 'followUps', action: 'patch', id, body: { ...changesOf(move), updatedAt } };
}

/** Puts back all that a move changed. Null once the follow-up has been finished or moved again. */
export function undoMoveWrite(move: Move, current: FollowUp | undefined): Write | null {
  if (current?.status !== 'pending' || current.dueAt !== move.dueAt) return null;
  const earlier = Object.keys(changesOf(move)).map(name => [name, move.followUp[name as keyof PlanFields]]);
  return { kind: 'followUps', action: 'patch', id: current.id, body: { ...Object.fromEntries(earlier), undoesMove: true } };
}

export type StaleReason = 'done' | 'cancelled' | 'reassigned' | 'gone';

/** Why a follow-up that a sheet opened on is no longer the user's to change, if it is not. */
export function staleReason(seen: FollowUp, current: FollowUp | undefined): StaleReason | null {
  if (!current) return 'gone';
  if (current.status !== 'pending') return current.status;
  return current.assignedUserId === seen.assignedUserId ? null : 'reassigned';
}

/** Those on a day that was open when the user last looked, and is closed now. */
export const onNewlyClosedDays = (followUps: readonly FollowUp[], before: Closures, now: Closures): FollowUp[] =>
  followUps.filter(({ dueAt }) => !isOpenOn(new Date(dueAt), now) && isOpenOn(new Date(dueAt), before));

/** Spreads follow-ups over a day, each in its own assignee's calendar, keeping their order. Empty if the day has no slot left. */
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
