import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';
import { setTwelveHourClock } from './displayFormats';

function readSetting(): void {
  const { uses24hourClock } = getCalendars()[0];
  // A browser has no such setting, and goes by its language.
  const byLanguage = (): boolean => !!new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12;
  setTwelveHourClock(uses24hourClock === null ? byLanguage() : !uses24hourClock);
}

/** Called once, before anything is drawn or a background task words a reminder. */
export function followPhoneClockStyle(): void {
  readSetting();
  AppState.addEventListener('change', readSetting);
}
