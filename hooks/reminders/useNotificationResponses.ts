import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useReminderActions } from './useReminderActions';
import { useReminderState } from './useReminders';

/** The longest that a tap waits to hear whether a colleague has already done the work. */
const CATCH_UP_MS = 1_500;

/** Acts once on a tap or a button in the system's tray, as soon as the app is in view. */
export function useNotificationResponses(): void {
  const { reminders, adapters, syncNow } = useServices();
  const act = useReminderActions();
  const response = useReminderState(state => (state.isAppOpen ? state.response : null));
  useEffect(() => {
    if (!response) return undefined;
    let isCurrent = true;
    const actOnce = (): void => {
      if (isCurrent && reminders.takeResponse()) act(response);
    };
    const cancelWait = adapters.clock.after(response.reminder.kind === 'followUp' ? CATCH_UP_MS : 0, actOnce);
    void syncNow().then(actOnce);
    return () => {
      isCurrent = false;
      cancelWait();
    };
  }, [response, reminders, adapters, syncNow, act]);
}
