// Notifications, background tasks and Android's settings pages for the whole-app tests. Each test starts with a fresh phone.
import { Platform } from 'react-native';
import { FakeNotificationSystem } from '../reminders/FakeNotificationSystem';
import { answeringLate, answerLate } from './answerLate';
import { nativePause, phone } from './fakePhone';
import { alarmClock } from './phoneClock';

const freshPhone = () => ({
  notifications: new FakeNotificationSystem(Platform.OS as 'ios' | 'android', alarmClock, nativePause),
  registeredTasks: new Map<string, object>(),
  openedActivities: [] as [action: string, params: object][],
});

// On globalThis, so that it outlives the app's modules, as the operating system does.
export const phoneSystem: ReturnType<typeof freshPhone> = (globalThis.phoneSystem ??= freshPhone());
const mockPhone = phoneSystem;
const mockDefinedTasks = new Map<string, () => Promise<number>>();

/** Does what the system does when it grants the app some time, and answers each task's result. */
export async function runBackgroundTasks(): Promise<number[]> {
  // The library asks for a network on both platforms, and iOS starts the app's JavaScript only for a scene.
  if (!phone.isConnected || (Platform.OS === 'ios' && phoneSystem.notifications.app === 'closed')) return [];
  return Promise.all([...phoneSystem.registeredTasks.keys()].map(name => mockDefinedTasks.get(name)()));
}

beforeEach(() => {
  phoneSystem.notifications.switchOff();
  Object.assign(phoneSystem, freshPhone());
});

jest.mock('expo-notifications', () => new Proxy({}, { get: (_, name) => name === '__esModule' || mockPhone.notifications.library[name] }));
jest.mock('expo-task-manager', () => ({ defineTask: (name, task) => mockDefinedTasks.set(name, task) }));
const mockBackgroundTask = answeringLate(
  {
    BackgroundTaskResult: { Success: 1, Failed: 2 },
    registerTaskAsync(name, options) {
      if (!mockDefinedTasks.has(name)) throw new Error(`Task '${name}' is not defined.`);
      phoneSystem.registeredTasks.set(name, options);
    },
    unregisterTaskAsync: name => void phoneSystem.registeredTasks.delete(name),
  },
  nativePause
);
jest.mock('expo-background-task', () => mockBackgroundTask);
const mockStartActivity = answerLate((action, params) => void phoneSystem.openedActivities.push([action, params]), nativePause);
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: {
    APP_NOTIFICATION_SETTINGS: 'android.settings.APP_NOTIFICATION_SETTINGS',
    REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
  },
  startActivityAsync: mockStartActivity,
}));
