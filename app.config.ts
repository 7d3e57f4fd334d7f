import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, withEntitlementsPlist, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';
import { version } from './package.json';

const APP_ID = 'app.tilesales';
/** Google Play allows USE_EXACT_ALARM only to alarm and calendar apps. Without it, users of Android 14 allow exact alarms by hand. */
const IS_FOR_GOOGLE_PLAY = false;
const SCHEDULE_EXACT_ALARM = 'android.permission.SCHEDULE_EXACT_ALARM';
const BLUE = '#1565C0';
/** The links whose apps `Linking.canOpenURL` may ask about. */
const CONTACT_SCHEMES = ['tel', 'sms', 'whatsapp'];
/** A ceiling, not a reservation. Android's default of 6 MB holds a few thousand records; this holds over 100,000. */
const ANDROID_STORAGE_MB = 512;

const config: ExpoConfig = {
  name: 'Tile Sales',
  slug: 'tile-sales',
  version,
  scheme: 'tilesales',
  icon: './assets/icon.png',
  primaryColor: BLUE,
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      LSApplicationQueriesSchemes: CONTACT_SCHEMES,
      NSLocalNetworkUsageDescription: 'Tile Sales connects to your showroom’s server on this network.',
    },
  },
  android: {
    package: APP_ID,
    // A backup would carry customers and unsent saves to another phone, with tokens that only this one can decrypt.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', monochromeImage: './assets/adaptive-icon.png', backgroundColor: BLUE },
    // Without one of these, expo-notifications falls back to alarms that can be an hour late.
    permissions: IS_FOR_GOOGLE_PLAY ? [SCHEDULE_EXACT_ALARM] : [SCHEDULE_EXACT_ALARM, 'android.permission.USE_EXACT_ALARM'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: BLUE },
  experiments: { baseUrl: '/app' },
  plugins: [
    'expo-background-task',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BLUE }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 200, backgroundColor: BLUE }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Tile Sales uses the camera to photograph tiles and your logo.',
        photosPermission: 'Tile Sales uses the photos that you choose for tiles and your logo.',
        microphonePermission: false,
      },
    ],
    [
      'expo-build-properties',
      {
        android: { manifestQueries: { intent: CONTACT_SCHEMES.map(scheme => ({ action: 'VIEW', data: { scheme } })) } },
        // Built with Xcode 27, an app without the scene life cycle is ended at launch.
        ios: { enableSceneSupport: true },
      },
    ],
  ],
};

/** Reminders are local, but expo-notifications always asks for push, which a free Apple account cannot sign. */
const withoutPush: ConfigPlugin = base =>
  withEntitlementsPlist(base, mod => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

const withLargerStorage: ConfigPlugin = base =>
  withGradleProperties(base, mod => {
    const key = 'AsyncStorage_db_size_in_MB';
    const others = mod.modResults.filter(item => item.type !== 'property' || item.key !== key);
    mod.modResults = [...others, { type: 'property', key, value: String(ANDROID_STORAGE_MB) }];
    return mod;
  });

/** From Android 13, USE_EXACT_ALARM does its job, and is granted at installation. */
const withAlarmSettingUpToAndroid12: ConfigPlugin = base =>
  withAndroidManifest(base, mod => {
    const entry = mod.modResults.manifest['uses-permission']?.find(({ $ }) => $['android:name'] === SCHEDULE_EXACT_ALARM);
    if (entry && !IS_FOR_GOOGLE_PLAY) Object.assign(entry.$, { 'android:maxSdkVersion': '32' });
    return mod;
  });

// Changes registered first run last, so these have the final word over the plugins above.
export default withoutPush(withLargerStorage(withAlarmSettingUpToAndroid12(config)));
