import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocalRecords } from '../../domain/LocalRecords';
import type { Write } from '../../domain/writes';
import { idsMadeBy } from '../../domain/writes';
import { failureText } from '../../locales/en/failures';
import type { RequestFunction, ServerCall } from '../../repositories/api/callServer';
import { ChangeFetcher } from '../../repositories/api/ChangeFetcher';
import { IdempotencyKeys } from '../../repositories/api/IdempotencyKeys';
import { RecordCache } from '../../repositories/RecordCache';
import { ResponseCache } from '../../repositories/ResponseCache';
import type { NamespacedStorage } from '../../repositories/storage/NamespacedStorage';
import { appLog } from '../../utils/appLog';
import { Refusal, StorageFailure, Unreachable } from '../../utils/failures';
import type { DeviceAdapters, TabNews } from '../DeviceAdapters';
import { optimisticView, type OptimisticView } from '../optimistic/optimisticView';
import { SummaryMemory } from '../optimistic/SummaryMemory';
import { prepareEntries } from '../queue/prepareEntries';
import type { QueuedWrite } from '../queue/QueuedWrite';
import { sortQueue } from '../queue/sortQueue';
import { WriteQueue } from '../queue/WriteQueue';
import { WriteSender } from '../queue/WriteSender';
import { SavedForms } from '../storage/SavedForms';
import { userStorage, type UserStorageName } from '../storage/userStorage';
import { NoticeStore } from '../sync/NoticeStore';
import { syncOnce } from '../sync/syncOnce';
import { IDLE, type ReportSyncState, type SyncProgressState } from '../sync/SyncProgressState';
import { SyncSchedule } from '../sync/SyncSchedule';
import type { AuthorizedClient } from './AuthorizedClient';

/** What outlives any one user's sign-in. */
export interface SharedStores {
  queries: QueryClient;
  localRecords: StoreApi<LocalRecords | null>;
  syncState: StoreApi<SyncProgressState>;
}

/** One user's cache, queue and drafts on this device. */
export class UserData {
  /** Null until the first sync is done. It keeps its last value after closing, for screens on their way out. */
  view: StoreApi<OptimisticView> | null = null;
  readonly notices: NoticeStore;
  readonly request: RequestFunction;
  readonly records: RecordCache;
  readonly answers: ResponseCache;
  readonly queue: WriteQueue;
  readonly savedForms: SavedForms;
  readonly sync: SyncSchedule;
  private readonly summaries: SummaryMemory;
  private readonly namespaces: Record<'cache' | 'queue' | 'savedForms', NamespacedStorage>;
  private readonly keys = new IdempotencyKeys();
  private watchers: (() => void)[] = [];

  constructor(
    readonly userId: string,
    private readonly client: AuthorizedClient,
    private readonly adapters: DeviceAdapters,
    private readonly stores: SharedStores,
    private readonly onFirstView: () => void
  ) {
    const namespace = (name: UserStorageName): NamespacedStorage => userStorage(adapters.storage, userId, name);
    const request = (this.request = client.request);
    this.namespaces = { cache: namespace('cache'), queue: namespace('queue'), savedForms: namespace('drafts') };
    const notify = (this.notices = new NoticeStore(this.namespaces.cache)).add;
    this.summaries = new SummaryMemory(this.namespaces.cache);
    this.savedForms = new SavedForms(this.namespaces.savedForms, adapters.tabs);
    const queue = (this.queue = new WriteQueue(this.namespaces.queue, adapters.tabs));
    const records = (this.records = new RecordCache(stores.queries, this.namespaces.cache));
    const answers = (this.answers = new ResponseCache(stores.queries, this.namespaces.cache, records, request));
    const fetcher = new ChangeFetcher(request, progress => this.report({ progress }));
    const parts = { queue, records, answers, fetcher, notify, summaries: this.summaries, sender: new WriteSender(queue, request, notify) };
    this.sync = new SyncSchedule(
      () => syncOnce({ ...parts, shown: () => this.view?.getState().localRecords }),
      adapters.clock,
      this.report
    );
  }

  /** A damaged cache is fetched again, and so is one that the storage has twice failed to give. The queue is never passed over. */
  async open({ isRetry }: { isRetry: boolean }): Promise<void> {
    const cached = [this.records, this.answers, this.summaries, this.notices].map(part =>
      part.restore().catch((error: unknown) => {
        if (error instanceof StorageFailure && !isRetry) throw error;
        appLog.warn('The cache could not be read', error);
      })
    );
    await Promise.all([...cached, this.queue.restore(), this.savedForms.restore()]);
    this.publish();
  }

  start(): void {
    const onChange = (): void => (this.view || !this.records.state.getState().account ? this.publish() : void this.showOnceStored());
    this.watchers = [this.records.state.subscribe(onChange), this.queue.state.subscribe(onChange), this.answers.watch()];
    this.sync.start();
  }

  async close({ keepCache }: { keepCache: boolean }): Promise<void> {
    const { cache, queue, savedForms } = this.namespaces;
    this.client.close();
    this.sync.stop();
    for (const stopWatching of this.watchers.splice(0)) stopWatching();
    this.stores.localRecords.setState(null, true);
    this.stores.syncState.setState(IDLE);
    await Promise.all([keepCache ? cache.close() : cache.destroy(), queue.close(), savedForms.close()]);
    this.stores.queries.clear();
  }

  readonly save = async (writes: Write[]): Promise<void> => {
    if (!writes.length) return;
    await this.queue.add(batch => this.prepare(writes, batch));
    this.summaries.store().catch((error: unknown) => appLog.warn('A digest could not be stored', error));
    this.sync.requestAfterPaint();
  };

  /** For a write that needs a connection. Resolves after a sync, so the local records already show its effect. */
  async writeNow<Answer>(call: ServerCall): Promise<Answer> {
    const wasOnline = this.stores.syncState.getState().online;
    const answer = await this.keys.send<Answer>(call, this.request).catch((error: unknown) => {
      const mayHaveArrived = wasOnline && error instanceof Unreachable;
      throw mayHaveArrived ? new Unreachable(error, failureText.unanswered) : error;
    });
    void this.answers.refreshRemote();
    await this.sync.run();
    void this.answers.refreshTimelines();
    return answer;
  }

  /** Throws what the device can already tell is wrong with the writes. */
  prepare(writes: Write[], batch: string): QueuedWrite[] {
    if (!this.view) throw new Error('Nothing can be saved before the first sync');
    const savedAt = new Date(this.adapters.clock.now()).toISOString();
    return prepareEntries(writes, {
      localRecords: this.view.getState().localRecords,
      deletedProducts: this.records.deletedProducts,
      summaries: this.summaries,
      batch,
      savedAt,
    });
  }

  readonly waitUntilSent = async (recordId: string): Promise<void> => {
    const concerns = ({ write }: QueuedWrite): boolean => write.id === recordId || idsMadeBy(write).includes(recordId);
    if (!this.unsettled().some(concerns)) return;
    const failure = await this.sync.run();
    const { moving, stuck } = sortQueue(this.unsettled());
    const refusal = stuck.find(({ refused, held }) => [refused, ...held].some(concerns))?.refused.refusal;
    if (refusal) throw new Refusal(refusal.status, refusal.answer);
    if (moving.some(concerns)) throw failure ?? new Unreachable();
  };

  async rereadAfter(news: TabNews): Promise<void> {
    try {
      await (news.about === 'draft' ? this.savedForms.reread(news.key) : this.queue.restore());
      if (news.about === 'queue' && this.unsettled().some(entry => entry.delivered)) this.sync.request();
    } catch (error) {
      appLog.warn('Another tab’s change could not be read', error);
    }
  }

  /** The first sync ends only when a restart without signal would open in the lists. A full disk is reported by the sync. */
  private async showOnceStored(): Promise<void> {
    await this.records.store().catch(() => undefined);
    if (!this.watchers.length) return;
    this.publish();
    this.onFirstView();
  }

  private unsettled(): QueuedWrite[] {
    const { settledKeys } = this.records.state.getState();
    return this.queue.entries.filter(entry => !settledKeys.has(entry.key));
  }

  private publish(): void {
    const { account, records } = this.records.state.getState();
    const entries = this.unsettled();
    const { moving, stuck } = sortQueue(entries);
    this.report({ unsentCount: entries.length, attentionCount: stuck.length });
    if (!account) return;
    const overlay = optimisticView(
      { account, records, deletedProducts: this.records.deletedProducts, writes: moving },
      this.view?.getState() ?? null
    );
    (this.view ??= createStore(() => overlay)).setState(overlay, true);
    this.stores.localRecords.setState(overlay.localRecords, true);
  }

  private readonly report: ReportSyncState = facts => {
    const known = this.stores.syncState.getState();
    if (Object.entries(facts).some(([name, value]) => known[name as keyof SyncProgressState] !== value))
      this.stores.syncState.setState(facts);
  };
}
