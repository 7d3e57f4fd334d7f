// What the phone itself holds, which outlives a restart of the app. Each test starts with a fresh one.
import type { AppStateStatus } from 'react-native';
import { AndroidStorage, MB } from '../sync/AndroidStorage';

const freshPhone = () => ({
  storage: new AndroidStorage(200 * MB),
  keychain: new Map<string, { username: string; password: string; accessible?: string }>(),
  isConnected: true,
  connectivityListeners: new Set<(state: { isConnected: boolean }) => void>(),
  appStateListeners: new Set<(state: AppStateStatus) => void>(),
});

export const phone: ReturnType<typeof freshPhone> = (globalThis.fakePhone ??= freshPhone());

export const resetPhone = (): void => void Object.assign(phone, freshPhone());
