import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

const ANDROID_12 = 31;

/** Each is left out where the device has no such page, or none that an app can open. */
export interface SettingsPages {
  notifications?: () => Promise<unknown>;
  exactAlarms?: () => Promise<unknown>;
}

function androidPages(): SettingsPages {
  const appId = Constants.expoConfig?.android?.package;
  const exactAlarms = (): Promise<unknown> => startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data: `package:${appId}` });
  return {
    notifications: () =>
      startActivityAsync(ActivityAction.APP_NOTIFICATION_SETTINGS, { extra: { 'android.provider.extra.APP_PACKAGE': appId } }),
    exactAlarms: Number(Platform.Version) < ANDROID_12 ? undefined : exactAlarms,
  };
}

export function settingsPages(): SettingsPages {
  if (Platform.OS === 'android') return androidPages();
  return Platform.OS === 'ios' ? { notifications: () => Linking.openSettings() } : {};
}
