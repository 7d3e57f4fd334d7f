import { getCalendars } from 'expo-localization';

export const phoneTimeZone = (): string | undefined => getCalendars()[0].timeZone ?? undefined;
