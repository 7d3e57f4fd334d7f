import type { ReactElement } from 'react';
import { useReminderState } from '../../hooks/reminders/useReminders';
import { NotificationsOffBanner } from './NotificationsOffBanner';

/** Stays away while the first question is still to be asked, and when the user has switched notifications off here. */
export function ReminderPermissionBanner(): ReactElement | null {
  const isMissing = useReminderState(
    ({ isSwitchedOn, permission, wasAsked }) => isSwitchedOn && (permission === 'denied' || (permission === 'askable' && wasAsked))
  );
  return isMissing ? <NotificationsOffBanner /> : null;
}
