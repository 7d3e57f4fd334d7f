// Stand-ins for the native modules, loaded before every test that runs as a phone.
import 'react-native-gesture-handler/jestSetup';
import { AppState } from 'react-native';
import './appMemory';
import './fakeCamera';
import './fakeHaptics';
import './fakeLinking';
import './fakeNetwork';
import './fakeNotifications';
import './fakePdfOutput';
import { phone, resetPhone } from './fakePhone';
import './fakeStorage';
import { appClock } from './phoneClock';

const mockAppClock = appClock;

jest.mock('../../utils/Clock', () => ({ ...jest.requireActual('../../utils/Clock'), systemClock: mockAppClock }));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => {
  const mock = require('react-native-reanimated/mock');
  // The library's mock makes a new shared value at every render, and lacks the hooks and checks added here.
  const useSharedValue = initial => require('react').useState(mock.useSharedValue(initial))[0];
  return { ...mock, useSharedValue, useReducedMotion: () => false, isSharedValue: value => typeof value?.get === 'function' };
});
// Jest would take the library's compiled copy, whose callbacks cannot be made worklets. A phone's bundle takes the source.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable')
);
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

// Hermes has only these parts of Intl.
for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'].includes(name)) delete Intl[name];
}

AppState.addEventListener = (event, listener) => {
  if (event === 'change') phone.appStateListeners.add(listener);
  return { remove: () => void phone.appStateListeners.delete(listener) };
};

beforeEach(() => {
  resetPhone();
  AppState.currentState = 'active';
});
