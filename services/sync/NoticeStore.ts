import { createStore } from 'zustand/vanilla';
import type { NamespacedStorage } from '../../repositories/storage/NamespacedStorage';
import { appLog } from '../../utils/appLog';
import type { SyncNotice } from './notices';

const KEY = 'notices';
const NOTICES_KEPT = 500;

/** News that the user has not been told yet. It is stored, since a background sync ends with no screen to show it on. */
export class NoticeStore {
  readonly waiting = createStore<SyncNotice[]>(() => []);

  constructor(private readonly namespace: NamespacedStorage) {}

  async restore(): Promise<void> {
    this.waiting.setState(JSON.parse((await this.namespace.get(KEY)) ?? '[]') as SyncNotice[], true);
  }

  readonly add = (notice: SyncNotice): void => this.set([...this.waiting.getState(), notice].slice(-NOTICES_KEPT));

  take(): SyncNotice[] {
    const notices = this.waiting.getState();
    this.set([]);
    return notices;
  }

  private set(notices: SyncNotice[]): void {
    this.waiting.setState(notices, true);
    this.namespace.set(KEY, JSON.stringify(notices)).catch((error: unknown) => appLog.warn('A notice could not be stored', error));
  }
}
