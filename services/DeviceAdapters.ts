import type { Network } from '../repositories/api/callServer';
import type { KeyValueStorage } from '../repositories/storage/NamespacedStorage';

type Listen<News> = (listener: (news: News) => void) => () => void;

export interface Tokens {
  serverUrl: string;
  userId: string;
  accessToken: string;
  refreshToken: string;
}

export interface TokenStorage {
  read(): Promise<Tokens | null>;
  write(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}

/** What one browser tab tells the others after it has changed the storage that they share. */
export type TabNews = { about: 'session' | 'queue' | 'notices' } | { about: 'form'; key: string };

export interface OtherTabs {
  tell(news: TabNews): void;
  listen: Listen<TabNews>;
}

/** All that the services need of the device. Tests pass their own. */
export interface DeviceAdapters extends Network {
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  tabs: OtherTabs;
  onConnectivity: Listen<boolean>;
  onForeground: Listen<boolean>;
  /** Set in a browser, which talks only to the server that the page came from. */
  pageOrigin: string | null;
}
