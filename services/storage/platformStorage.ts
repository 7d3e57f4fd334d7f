import AsyncStorage from '@react-native-async-storage/async-storage';
import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';
import type { DeviceAdapters, Tokens } from '../DeviceAdapters';

const KEYCHAIN_ENTRY = { service: 'tile-sales-tokens' };

export const platformStorage = (): Pick<DeviceAdapters, 'storage' | 'tokenStorage' | 'tabs' | 'pageOrigin'> => ({
  storage: {
    keys: () => AsyncStorage.getAllKeys(),
    async getMany(keys) {
      const found = new Map(await AsyncStorage.multiGet(keys));
      return keys.map(key => found.get(key));
    },
    set: (key, value) => AsyncStorage.setItem(key, value),
    removeMany: keys => AsyncStorage.multiRemove(keys),
  },
  tokenStorage: {
    async read() {
      const entry = await getGenericPassword(KEYCHAIN_ENTRY);
      return entry ? (JSON.parse(entry.password) as Tokens) : null;
    },
    async write(tokens) {
      // A background sync reads them while the phone is locked; a backup must not carry them to another phone.
      const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
      await setGenericPassword(tokens.userId, JSON.stringify(tokens), { ...KEYCHAIN_ENTRY, accessible });
    },
    async clear() {
      await resetGenericPassword(KEYCHAIN_ENTRY);
    },
  },
  tabs: { broadcast: () => undefined, listen: () => () => undefined },
  pageOrigin: null,
});
