import { createStore, del, delMany, get, getMany, keys, promisifyRequest, set } from 'idb-keyval';
import type { DeviceAdapters, BrowserTabMessage, Tokens } from '../DeviceAdapters';

const TOKENS = 'tokens';

export function platformStorage(): Pick<DeviceAdapters, 'storage' | 'tokenStorage' | 'tabs' | 'pageOrigin'> {
  const database = createStore('tile-sales', 'values');
  const channel = new BroadcastChannel('tile-sales');
  return {
    storage: {
      keys: () => keys<string>(database),
      getMany: wanted => getMany<string | undefined>(wanted, database),
      // Committing at once spares a save the wait for the put's own answer.
      set: (key, value) =>
        database('readwrite', store => {
          store.put(value, key);
          store.transaction.commit();
          return promisifyRequest(store.transaction);
        }),
      removeMany: unwanted => delMany(unwanted, database),
    },
    tokenStorage: {
      read: async () => (await get<Tokens>(TOKENS, database)) ?? null,
      write: tokens => set(TOKENS, tokens, database),
      clear: () => del(TOKENS, database),
    },
    tabs: {
      broadcast: message => channel.postMessage(message),
      listen(listener) {
        const onMessage = ({ data }: MessageEvent<BrowserTabMessage>): void => listener(data);
        channel.addEventListener('message', onMessage);
        return () => channel.removeEventListener('message', onMessage);
      },
    },
    pageOrigin: window.location.origin,
  };
}
