// Notifications, background tasks and Android's settings pages for the whole-app tests. Each test starts with a fresh phone.
import { Platform } from 'react-native';
import { FakeNotificationSystem } from '../reminders/FakeNotificationSystem';

const LONGEST_TIMER = 2 ** 31 - 1;

const clock = {
  now: () => Date.now(),
  after(delayMs: number, task: () => void) {
    const timer = setTimeout(task, Math.min(delayMs, LONGEST_TIMER));
    timer.unref?.();
    return () => clearTimeout(timer);
  },
};

const freshPhone = () => ({
  notifications: new FakeNotificationSystem(Platform.OS as 'ios' | 'android', clock),
  registeredTasks: new Map<string, object>(),
  openedActivities: [] as [action: string, params: object][],
});

// On globalThis, so that it outlives the app's modules, as the operating system does.
export const phoneSystem: ReturnType<typeof freshPhone> = (globalThis.phoneSystem ??= freshPhone());
const mockPhone = phoneSystem;
const mockDefinedTasks = new Map<string, () => Promise<number>>();

/** Does what the system does when it grants the app some time, and answers each task's result. */
export const runBackgroundTasks = (): Promise<number[]> =>
  Promise.all([...phoneSystem.registeredTasks.keys()].map(name => mockDefinedTasks.get(name)()));

afterEach(() => {
  [...phoneSystem.notifications.scheduled.keys()].forEach(phoneSystem.notifications.library.cancelScheduledNotificationAsync);
  Object.assign(phoneSystem, freshPhone());
});

jest.mock('expo-notifications', () => new Proxy({}, { get: (_, name) => name === '__esModule' || mockPhone.notifications.library[name] }));
jest.mock('expo-task-manager', () => ({ defineTask: (name, task) => mockDefinedTasks.set(name, task) }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async (name, options) => {
    if (!mockDefinedTasks.has(name)) throw new Error(`Task '${name}' is not defined.`);
    mockPhone.registeredTasks.set(name, options);
  },
  unregisterTaskAsync: async name => void mockPhone.registeredTasks.delete(name),
}));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: {
    APP_NOTIFICATION_SETTINGS: 'android.settings.APP_NOTIFICATION_SETTINGS',
    REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
  },
  startActivityAsync: async (action, params) => void mockPhone.openedActivities.push([action, params]),
}));
