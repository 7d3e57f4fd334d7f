// AsyncStorage and the keychain.
import { answerLate } from './answerLate';
import { nativePause, phone } from './fakePhone';

function lateCalls(part: 'storage' | 'keychain', calls) {
  const failingOr = call => (phone.failing.has(part) ? Promise.reject(new Error(`The ${part} is not available`)) : call());
  return Object.fromEntries(
    Object.entries(calls).map(([name, call]) => [name, answerLate((...args) => failingOr(() => call(...args)), nativePause)])
  );
}

const mockStorage = lateCalls('storage', {
  getAllKeys: () => phone.storage.keys(),
  multiGet: async keys => (await phone.storage.getMany(keys)).map((value, index) => [keys[index], value]),
  setItem: (key, value) => phone.storage.set(key, value),
  multiRemove: keys => phone.storage.removeMany(keys),
});

const mockKeychain = {
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  ...lateCalls('keychain', {
    getGenericPassword: ({ service }) => phone.keychain.get(service) ?? false,
    setGenericPassword: (username, password, { service, accessible }) =>
      void phone.keychain.set(service, { username, password, accessible }),
    resetGenericPassword: ({ service }) => phone.keychain.delete(service),
  }),
};

jest.mock('@react-native-async-storage/async-storage', () => mockStorage);
jest.mock('react-native-keychain', () => mockKeychain);
