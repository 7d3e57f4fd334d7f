// An occasion names one reason to remind one person. Each is reminded of at most once.
import { asDay } from '../days';
import { dayBounds, listOf, pendingFollowUps } from '../followUps/lists';
import type { LocalRecords } from '../LocalRecords';
import type { FollowUp } from '../records';

export const REMINDER_KINDS = ['followUp', 'morning', 'overflow', 'test'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export type ReminderRecords = Pick<LocalRecords, 'me' | 'followUps' | 'customers'>;

export const followUpOccasion = ({ assignedUserId, id, dueAt }: FollowUp): string => `${assignedUserId}/${id}/${dueAt}`;

export const morningId = (day: Date | number): string => `morning-${asDay(day)}`;

/** By its date, so flying west does not bring the same morning twice. */
export const morningOccasion = (userId: string, day: Date | number): string => `${userId}/${morningId(day)}`;

export const isOwnPending = (followUp: FollowUp, { me, customers }: ReminderRecords): boolean =>
  followUp.status === 'pending' && followUp.assignedUserId === me.id && customers.has(followUp.customerId);

/** Whether a reminder that has fired should stay in view. A follow-up's reminder has that follow-up's id. */
export function stillStands(
  reminder: { id: string; kind: ReminderKind; occasion: string },
  localRecords: ReminderRecords,
  now: number
): boolean {
  switch (reminder.kind) {
    case 'followUp': {
      const followUp = localRecords.followUps.get(reminder.id);
      return !!followUp && isOwnPending(followUp, localRecords) && followUpOccasion(followUp) === reminder.occasion;
    }
    case 'morning': {
      const oldest = pendingFollowUps(localRecords.followUps).find(followUp => isOwnPending(followUp, localRecords));
      const isAnyOverdue = !!oldest && listOf(oldest.dueAt, dayBounds(new Date(now))) === 'overdue';
      return isAnyOverdue && reminder.occasion === morningOccasion(localRecords.me.id, now);
    }
    case 'overflow':
      // It only asks for the app to run, and the app is running.
      return false;
    case 'test':
      return true;
  }
}
