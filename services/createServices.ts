import { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Showroom } from '../domain/Showroom';
import type { DevicePorts } from './DevicePorts';
import { Session } from './session/Session';
import { IDLE, type SyncFacts } from './sync/SyncFacts';

export interface Services {
  ports: DevicePorts;
  queries: QueryClient;
  session: Session;
  /** Null unless the session's phase is 'ready'. */
  showroom: StoreApi<Showroom | null>;
  syncFacts: StoreApi<SyncFacts>;
  start(): Promise<void>;
  /** Sends the queue and fetches changes. Never rejects: a failure shows in `syncFacts`. */
  syncNow(): Promise<void>;
  stop(): Promise<void>;
}

export function createServices(ports: DevicePorts): Services {
  // Only our own requests can tell whether the shop's server is in reach, so React Query never waits for a network.
  const queries = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity, networkMode: 'always', retry: false } } });
  const showroom = createStore<Showroom | null>(() => null);
  const syncFacts = createStore<SyncFacts>(() => IDLE);
  const session = new Session(ports, { queries, showroom, syncFacts });
  let listeners: (() => void)[] = [];

  return {
    ports,
    queries,
    session,
    showroom,
    syncFacts,
    start() {
      listeners = [
        ports.onConnectivity(connected => session.current?.sync.connectivityChanged(connected)),
        ports.onForeground(inFront => inFront && session.current?.sync.request()),
        ports.tabs.listen(news => void (news.about === 'session' ? session.restore() : session.current?.hear(news))),
      ];
      return session.restore();
    },
    async syncNow() {
      await session.current?.sync.runVisibly();
    },
    stop() {
      for (const stopListening of listeners) stopListening();
      return session.suspend();
    },
  };
}
