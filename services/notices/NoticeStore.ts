import { createStore } from 'zustand/vanilla';
import type { NamespacedStorage } from '../../repositories/storage/NamespacedStorage';
import { appLog } from '../../utils/appLog';
import { parseStored } from '../../utils/parseStored';
import type { OtherTabs } from '../DeviceAdapters';
import type { NoticeDetail, NoticeSubject, SyncNotice } from './SyncNotice';

const KEY = 'notices';

/** Release 0.1 gave its notices no id, and also stored refusals, which Unsent work shows. */
type StoredNotice = (NoticeDetail | { about: 'refusal' }) & Omit<NoticeSubject, 'id'> & { id?: string };

/** The notices that the user has not dismissed, oldest first. */
export class NoticeStore {
  readonly unread = createStore<SyncNotice[]>(() => []);
  private stored = this.unread.getState();

  constructor(
    private readonly namespace: NamespacedStorage,
    private readonly tabs: OtherTabs
  ) {}

  /** At launch, and after another tab has changed them. */
  async restore(): Promise<void> {
    const found = parseStored<StoredNotice[]>(await this.namespace.get(KEY), []);
    const unstored = this.unread.getState().filter(notice => !this.stored.includes(notice));
    this.stored = found.flatMap((notice, index) => (notice.about === 'refusal' ? [] : { id: String(index), ...notice }));
    this.unread.setState(this.stored, true);
    this.add(unstored);
  }

  /** `store` makes it last. */
  add(notices: SyncNotice[]): void {
    const ids = new Set(notices.map(({ id }) => id));
    if (ids.size) this.unread.setState(unread => [...unread.filter(({ id }) => !ids.has(id)), ...notices], true);
  }

  /** `edit` gives the notice itself to leave it alone, and null to remove it. */
  update(edit: (notice: SyncNotice) => SyncNotice | null): void {
    const before = this.unread.getState();
    const after = before.flatMap(notice => edit(notice) ?? []);
    if (before.some((notice, index) => notice !== after[index])) this.unread.setState(after, true);
  }

  readonly dismiss = (read: readonly SyncNotice[]): void => {
    const ids = new Set(read.map(({ id }) => id));
    this.update(notice => (ids.has(notice.id) ? null : notice));
    void this.store();
  };

  /** Never rejects: what could not be stored is tried again the next time. */
  async store(): Promise<void> {
    const notices = this.unread.getState();
    if (notices === this.stored) return;
    try {
      await this.namespace.set(KEY, JSON.stringify(notices));
      this.stored = notices;
      this.tabs.broadcast({ about: 'notices' });
    } catch (error) {
      appLog.warn('The notices could not be stored', error);
    }
  }
}
