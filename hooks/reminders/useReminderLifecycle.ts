import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { setBackgroundTopUp } from '../../services/reminders/backgroundTopUp';
import { appLog } from '../../utils/appLog';
import { useSession } from '../account/useSession';

/** Tells the reminders when the app is in view, and keeps the background top-up registered while someone is signed in. */
export function useReminderLifecycle(): void {
  const { reminders, adapters } = useServices();
  const { phase } = useSession();

  useEffect(() => {
    const stopListening = reminders.listen();
    const stopWatching = adapters.onForeground(inFront => void reminders.setAppOpen(inFront));
    // The user may have left again before the screens were mounted.
    void reminders.setAppOpen(AppState.currentState !== 'background');
    return () => {
      stopListening();
      stopWatching();
      void reminders.setAppOpen(false);
    };
  }, [reminders, adapters]);

  useEffect(() => {
    if (phase === 'starting') return;
    setBackgroundTopUp(phase === 'ready').catch((error: unknown) => appLog.warn('The background top-up could not be set', error));
  }, [phase]);
}
