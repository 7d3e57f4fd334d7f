// Stand-ins for the native modules, loaded before every test that runs as a phone.
import 'react-native-gesture-handler/jestSetup';
import { runInThisContext } from 'node:vm';
import { AppState } from 'react-native';
import './fakeCamera';
import './fakeHaptics';
import './fakeNotifications';
import './fakePdfOutput';
import { phone, resetPhone } from './fakePhone';

const mockPhone = phone;

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => {
  const mock = require('react-native-reanimated/mock');
  // The library's mock makes a new shared value at every render, and lacks the hooks and checks added here.
  const useSharedValue = initial => require('react').useState(mock.useSharedValue(initial))[0];
  return { ...mock, useSharedValue, useReducedMotion: () => false, isSharedValue: value => typeof value?.get === 'function' };
});
// Under Jest only some of the swipeable row's own callbacks become worklets, which gesture-handler would report at every row.
jest.mock('react-native-gesture-handler/src/handlers/gestures/GestureDetector/utils', () => ({
  ...jest.requireActual('react-native-gesture-handler/src/handlers/gestures/GestureDetector/utils'),
  checkGestureCallbacksForWorklets: () => undefined,
}));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
// The real one loads its font, then redraws outside any act().
jest.mock('@expo/vector-icons/MaterialIcons', () => () => null);

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const screen = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: screen,
    measureFirstChildLayout: screen,
    measureItemLayout: () => ({ ...screen(), height: 100 }),
  };
});

jest.mock('@react-native-async-storage/async-storage', () => ({
  getAllKeys: () => mockPhone.storage.keys(),
  multiGet: async keys => (await mockPhone.storage.getMany(keys)).map((value, index) => [keys[index], value]),
  setItem: (key, value) => mockPhone.storage.set(key, value),
  multiRemove: keys => mockPhone.storage.removeMany(keys),
}));

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: async ({ service }) => mockPhone.keychain.get(service) ?? false,
  setGenericPassword: async (username, password, { service, accessible }) =>
    mockPhone.keychain.set(service, { username, password, accessible }),
  resetGenericPassword: async ({ service }) => mockPhone.keychain.delete(service),
}));

jest.mock('@react-native-community/netinfo', () => ({
  configure: () => undefined,
  addEventListener(listener) {
    mockPhone.connectivityListeners.add(listener);
    void Promise.resolve().then(() => listener({ isConnected: mockPhone.isConnected }));
    return () => mockPhone.connectivityListeners.delete(listener);
  },
}));

// The preset's fetch is a stub, so Node's is borrowed from outside the sandbox. Airplane mode stops the app's calls,
// which all carry a time-out signal, and not those that a test makes as a colleague.
const nodeFetch: typeof fetch = runInThisContext('fetch');
const phoneFetch: typeof fetch = (address, request) =>
  request?.signal && !phone.isConnected ? Promise.reject(new TypeError('Network request failed')) : nodeFetch(address, request);
Object.defineProperty(globalThis, 'fetch', { value: phoneFetch, configurable: true, writable: true });

AppState.addEventListener = (event, listener) => {
  if (event === 'change') phone.appStateListeners.add(listener);
  return { remove: () => void phone.appStateListeners.delete(listener) };
};

beforeEach(() => {
  resetPhone();
  AppState.currentState = 'active';
});
