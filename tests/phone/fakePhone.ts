// What the phone itself holds, which outlives a restart of the app. Each test starts with a fresh one.
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { AppStateStatus } from 'react-native';
import { AndroidStorage, MB } from '../sync/AndroidStorage';
import { unevenPause } from './answerLate';

const freshPhone = () => ({
  storage: new AndroidStorage(200 * MB),
  keychain: new Map<string, { username: string; password: string; accessible?: string }>(),
  /** Whose every call fails for now, as before the first unlock. */
  failing: new Set<'storage' | 'keychain'>(),
  isConnected: true,
  /** A gateway answers every request itself, with this status and a JSON body. */
  gatewayStatus: null as number | null,
  /** The signal goes halfway through each picture. */
  cutsPictures: false,
  /** The app's requests, as `POST /auth/login`. */
  requests: [] as string[],
  /** The link that first started the app, which the phone hands over again at every start. */
  launchLink: null as string | null,
  installedSchemes: new Set(['tel', 'sms']),
  openedLinks: [] as string[],
  linkListeners: new Set<(event: { url: string }) => void>(),
  connectivityListeners: new Set<(state: { isConnected: boolean }) => void>(),
  appStateListeners: new Set<(state: AppStateStatus) => void>(),
});

export const phone: ReturnType<typeof freshPhone> = (globalThis.fakePhone ??= freshPhone());

export const resetPhone = (): void => void Object.assign(phone, freshPhone());

/** The wait on each leg of a native call: turns of the event loop, so that renders and other calls come in between. */
export const nativePause = unevenPause(nextTurn);
