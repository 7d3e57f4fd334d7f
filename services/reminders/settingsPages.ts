import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

const ANDROID_12 = 31;
const ANDROID_13 = 33;
const ANDROID_14 = 34;

/** Each is left out where the device has no such page, or none that an app can open. */
export interface SettingsPages {
  notifications?: () => Promise<unknown>;
  /** Only where the user decides whether alarms are exact. The app cannot read what they decided. */
  exactAlarms?: { open: () => Promise<unknown>; isOffAtFirst: boolean };
}

function androidPages(): SettingsPages {
  const { package: appId, permissions } = Constants.expoConfig?.android ?? {};
  const version = Number(Platform.Version);
  const isAlwaysExact = version < ANDROID_12 || (version >= ANDROID_13 && permissions?.includes('android.permission.USE_EXACT_ALARM'));
  const open = (): Promise<unknown> => startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data: `package:${appId}` });
  return {
    notifications: () =>
      startActivityAsync(ActivityAction.APP_NOTIFICATION_SETTINGS, { extra: { 'android.provider.extra.APP_PACKAGE': appId } }),
    exactAlarms: isAlwaysExact ? undefined : { open, isOffAtFirst: version >= ANDROID_14 },
  };
}

export function settingsPages(): SettingsPages {
  if (Platform.OS === 'android') return androidPages();
  return Platform.OS === 'ios' ? { notifications: () => Linking.openSettings() } : {};
}
