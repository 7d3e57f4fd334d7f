// Generates the Android and iOS projects from the template inside the expo package, in a copy. Nothing is fetched or compiled.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const ROOT = join(__dirname, '../..');
let copy: string;
const read = (path: string) => readFileSync(join(copy, path), 'utf8');

beforeAll(() => {
  copy = mkdtempSync(join(tmpdir(), 'tile-sales-prebuild-'));
  for (const name of ['app.config.ts', 'package.json', 'assets']) cpSync(join(ROOT, name), join(copy, name), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(copy, 'node_modules'), 'junction');
  const template = join(ROOT, 'node_modules/expo/template.tgz');
  execFileSync(process.execPath, [join(ROOT, 'node_modules/expo/bin/cli'), 'prebuild', '--no-install', '--template', template], {
    cwd: copy,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, 300_000);

afterAll(() => rmSync(copy, { recursive: true, force: true }));

test('R10 Android has exact alarms from installation, and removes the microphone and overlay permissions', () => {
  const entries = [
    ...read('android/app/src/main/AndroidManifest.xml').matchAll(/<uses-permission android:name="android\.permission\.(\w+)"([^>]*)>/g),
  ];
  const named = (removed: boolean) =>
    entries.filter(([, , rest]) => rest.includes('tools:node="remove"') === removed).map(([, name]) => name);
  expect(named(false).sort()).toEqual([
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'SCHEDULE_EXACT_ALARM',
    'USE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  const limits = Object.fromEntries(entries.map(([, name, rest]) => [name, /maxSdkVersion="(\d+)"/.exec(rest)?.[1]]));
  expect([limits.SCHEDULE_EXACT_ALARM, limits.USE_EXACT_ALARM]).toEqual(['32', undefined]);
  expect(named(true).sort()).toEqual(['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']);
});

test('Android opens our links, may look for contact apps, and has a reminder icon and room for the cache', () => {
  const [queries, application] = read('android/app/src/main/AndroidManifest.xml').split('<application');
  for (const scheme of ['tel', 'sms', 'whatsapp']) expect(queries).toContain(`android:scheme="${scheme}"`);
  expect(application).toContain('android:scheme="tilesales"');
  expect(application).toContain('@drawable/notification_icon');
  expect(read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=512$/m);
});

test('iOS has the scene life cycle, without which a build by Xcode 27 is ended at launch', () => {
  expect(read('ios/TileSales/Info.plist')).toMatch(
    /UIApplicationSceneManifest[^]*UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</
  );
  expect(read('ios/TileSales/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
});

test('iOS opens our links and may run the top-up, with no microphone and no push', () => {
  const info = read('ios/TileSales/Info.plist');
  for (const value of ['tilesales', 'whatsapp', 'processing']) expect(info).toContain(`<string>${value}</string>`);
  expect(info.match(/NS\w+UsageDescription/g).sort()).toEqual(
    ['Camera', 'LocalNetwork', 'PhotoLibrary'].map(use => `NS${use}UsageDescription`)
  );
  expect(info).not.toContain('remote-notification');
  expect(read('ios/TileSales/TileSales.entitlements')).not.toContain('aps-environment');
});
