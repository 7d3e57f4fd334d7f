import type { Network } from '../repositories/api/callServer';
import type { KeyValueStorage } from '../repositories/storage/NamespacedStorage';

type Listen<Message> = (listener: (message: Message) => void) => () => void;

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
export type BrowserTabMessage = { about: 'session' | 'queue' | 'notices' } | { about: 'form'; key: string };

export interface OtherTabs {
  broadcast(message: BrowserTabMessage): void;
  listen: Listen<BrowserTabMessage>;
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
