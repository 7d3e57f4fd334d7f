// An occasion names one reason to remind one person. Each is reminded of at most once.
import { asDay } from '../days';
import { pendingFollowUps } from '../followUps/lists';
import type { LocalRecords } from '../LocalRecords';
import type { FollowUp } from '../records';

export const REMINDER_KINDS = ['followUp', 'morning', 'closing', 'overflow', 'test'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];
export type DailyKind = 'morning' | 'closing';

export type ReminderRecords = Pick<LocalRecords, 'me' | 'business' | 'followUps' | 'customers'>;

export const followUpOccasion = ({ assignedUserId, id, dueAt }: FollowUp): string => `${assignedUserId}/${id}/${dueAt}`;

export const dailyId = (kind: DailyKind, day: Date | number): string => `${kind}-${asDay(day)}`;

/** By its date, so flying west does not bring the same morning twice. */
export const dailyOccasion = (userId: string, kind: DailyKind, day: Date | number): string => `${userId}/${dailyId(kind, day)}`;

export const isOwnPending = (followUp: FollowUp, { me, customers }: ReminderRecords): boolean =>
  followUp.status === 'pending' && followUp.assignedUserId === me.id && customers.has(followUp.customerId);

/** In due order. */
export const ownPending = (records: ReminderRecords): FollowUp[] =>
  pendingFollowUps(records.followUps).filter(followUp => isOwnPending(followUp, records));
