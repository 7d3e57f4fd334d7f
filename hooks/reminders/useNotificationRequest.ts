import { useReminderControls, useSettingsPages } from './useReminders';

/** Shows the system's prompt and then, where alarms are late until the user says otherwise, the page that makes them exact. */
export function useNotificationRequest(): () => Promise<void> {
  const controls = useReminderControls();
  const { exactAlarms } = useSettingsPages();
  return async () => {
    if ((await controls.requestPermission()) && exactAlarms?.isOffAtFirst) await exactAlarms.open();
  };
}
