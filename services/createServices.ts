import { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocalRecords } from '../domain/LocalRecords';
import type { DeviceAdapters } from './DeviceAdapters';
import { Session } from './session/Session';
import { IDLE, type SyncProgressState } from './sync/SyncProgressState';

export interface Services {
  adapters: DeviceAdapters;
  queries: QueryClient;
  session: Session;
  /** Null unless the session's phase is 'ready'. */
  localRecords: StoreApi<LocalRecords | null>;
  syncState: StoreApi<SyncProgressState>;
  start(): Promise<void>;
  /** Sends the queue and fetches changes. Never rejects: a failure shows in `syncState`. */
  syncNow(): Promise<void>;
  stop(): Promise<void>;
}

export function createServices(adapters: DeviceAdapters): Services {
  // Only our own requests can tell whether the shop's server is in reach, so React Query never waits for a network.
  const queries = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity, networkMode: 'always', retry: false } } });
  const localRecords = createStore<LocalRecords | null>(() => null);
  const syncState = createStore<SyncProgressState>(() => IDLE);
  const session = new Session(adapters, { queries, localRecords, syncState });
  let listeners: (() => void)[] = [];

  return {
    adapters,
    queries,
    session,
    localRecords,
    syncState,
    start() {
      listeners = [
        adapters.onConnectivity(connected => session.current?.sync.connectivityChanged(connected)),
        adapters.onForeground(inFront => inFront && session.current?.sync.request()),
        adapters.tabs.listen(message => void (message.about === 'session' ? session.restore() : session.current?.rereadAfter(message))),
      ];
      return session.restore();
    },
    async syncNow() {
      await session.current?.syncNow();
    },
    stop() {
      for (const stopListening of listeners) stopListening();
      return session.suspend();
    },
  };
}
