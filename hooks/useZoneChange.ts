import { reloadAppAsync } from 'expo';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';
import { ask } from '../contexts/feedback';
import { i18next } from '../locales/i18n';
import { phoneTimeZone } from '../utils/phoneTimeZone';

async function offerRestart(): Promise<void> {
  const { title, message, confirm, later } = i18next.t('zoneChange', { returnObjects: true });
  if (await ask({ title, message, confirmLabel: confirm, cancelLabel: later })) await reloadAppAsync('The time zone changed');
}

/** Mounted once. Hermes keeps the zone that it started in and React Native never resets it, so only a restart brings a new one. */
export function useZoneChange(): void {
  useEffect(() => {
    if (Platform.OS === 'web') return undefined;
    const startedIn = phoneTimeZone();
    let asking = false;
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'active' || asking || phoneTimeZone() === startedIn) return;
      asking = true;
      void offerRestart().finally(() => (asking = false));
    });
    return () => subscription.remove();
  }, []);
}
