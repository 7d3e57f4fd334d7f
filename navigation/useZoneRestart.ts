// Hermes keeps the time zone that it started in, and React Native has no way to reset it, so only a restart brings a new one.
import { NavigationContainerRefContext } from '@react-navigation/native';
import { reloadAppAsync } from 'expo';
import { useContext, useEffect } from 'react';
import { AppState, Keyboard } from 'react-native';
import { useLayers } from '../components/overlays/Layer';
import { useServices } from '../contexts/ServicesContext';
import { onTick } from '../hooks/app/useClock';
import { isAnyTextUnsaved } from '../hooks/forms/useUnsavedText';
import { useFeedback } from '../stores/feedback';
import { useOpenSheets } from '../stores/followUpSheets';
import { phoneTimeZone } from '../utils/phoneTimeZone';

// Read as the bundle loads, which a background task can bring about long before any screen.
const STARTED_IN = phoneTimeZone();
const CHECK_EVERY_MS = 500;

/** Nothing is being typed, asked, or offered for undoing. */
const isIdle = (): boolean =>
  AppState.currentState === 'active' &&
  !Keyboard.isVisible() &&
  !isAnyTextUnsaved() &&
  !useLayers.getState().open.size &&
  !useFeedback.getState().toasts.length &&
  !useOpenSheets.getState().justSaved;

/** Mounted once while someone is signed in. In a new zone, restarts the app at the first moment when that interrupts nothing. */
export function useZoneRestart(): void {
  const navigation = useContext(NavigationContainerRefContext);
  const { reminders, adapters } = useServices();
  useEffect(() => {
    let cancelCheck: (() => void) | undefined;
    const isOnFirstScreen = (): boolean => {
      const tabs = navigation?.getRootState();
      return !tabs?.routes[tabs.index]?.state?.index;
    };
    // Two checks in a row must pass, since a tapped reminder or a second question arrives a moment after the app looks idle.
    const check = (couldRestart = false): void => {
      cancelCheck?.();
      if (phoneTimeZone() === STARTED_IN) return;
      const canRestart = isIdle() && isOnFirstScreen() && !reminders.state.getState().response;
      if (couldRestart && canRestart) void reloadAppAsync('The time zone changed');
      else cancelCheck = adapters.clock.after(CHECK_EVERY_MS, () => check(canRestart));
    };
    check();
    const stopTicks = onTick(() => check());
    return () => {
      stopTicks();
      cancelCheck?.();
    };
  }, [navigation, reminders, adapters]);
}
