import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocalRecords } from '../../domain/LocalRecords';
import type { AnyRecord } from '../../domain/RecordEditor';
import { RECORD_KINDS } from '../../domain/records';
import type { RecordTable } from '../../domain/RecordTable';
import { Refusal } from '../../domain/Refusal';
import { idsMadeBy, type Write } from '../../domain/writes';
import { failureText } from '../../locales/en/failures';
import type { RequestFunction, ServerCall } from '../../repositories/api/callServer';
import { ChangeFetcher } from '../../repositories/api/ChangeFetcher';
import { IdempotencyKeys } from '../../repositories/api/IdempotencyKeys';
import { upgradeQuotationPages } from '../../repositories/olderAnswers';
import { RecordCache } from '../../repositories/RecordCache';
import { ResponseCache } from '../../repositories/ResponseCache';
import type { NamespacedStorage } from '../../repositories/storage/NamespacedStorage';
import { appLog } from '../../utils/appLog';
import { StorageFailure, Unreachable } from '../../utils/failures';
import type { DeviceAdapters, BrowserTabMessage } from '../DeviceAdapters';
import { NoticeStore } from '../notices/NoticeStore';
import { optimisticView, type OptimisticView } from '../optimistic/optimisticView';
import { UndoSummaryStore } from '../optimistic/UndoSummaryStore';
import { RecordVersionTracker } from '../queue/RecordVersionTracker';
import { prepareEntries } from '../queue/prepareEntries';
import type { AnyWriteAnswer, QueuedWrite } from '../queue/QueuedWrite';
import { partitionQueue } from '../queue/partitionQueue';
import { WriteQueue } from '../queue/WriteQueue';
import { WriteSender } from '../queue/WriteSender';
import { SavedForms } from '../storage/SavedForms';
import { userStorage, type UserStorageName } from '../storage/userStorage';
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

/** One user's cache, queue and half-typed forms on this device. */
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
  private readonly summaries: UndoSummaryStore;
  private readonly namespaces: Record<UserStorageName, NamespacedStorage>;
  private readonly versions: RecordVersionTracker;
  private readonly fetcher: ChangeFetcher;
  private readonly removedRecords = new Map<string, AnyRecord>();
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
    this.namespaces = {
      cache: namespace('cache'),
      queue: namespace('queue'),
      drafts: namespace('drafts'),
      versions: namespace('versions'),
    };
    const { cache } = this.namespaces;
    const notices = (this.notices = new NoticeStore(cache, adapters.tabs));
    const summaries = (this.summaries = new UndoSummaryStore(cache));
    this.savedForms = new SavedForms(this.namespaces.drafts, adapters.tabs);
    this.versions = new RecordVersionTracker(this.namespaces.versions);
    const queue = (this.queue = new WriteQueue(this.namespaces.queue, adapters.tabs));
    const records = (this.records = new RecordCache(stores.queries, cache));
    const answers = (this.answers = new ResponseCache(stores.queries, cache, records, request));
    const fetcher = (this.fetcher = new ChangeFetcher(this.requestInSync, adapters.clock, this.report));
    const sender = new WriteSender(queue, this.requestInSync, this.versions, notices);
    const shown = (): LocalRecords | undefined => this.view?.getState().localRecords;
    const parts = { queue, records, answers, fetcher, notices, summaries, sender, shown };
    this.sync = new SyncSchedule(() => syncOnce(parts), adapters.clock, this.report);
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
    const { account } = this.records.state.getState();
    if (account) upgradeQuotationPages(this.stores.queries, account.business);
    this.publish();
  }

  start(): void {
    const onChange = (): void => (this.view || !this.records.state.getState().account ? this.publish() : void this.showOnceStored());
    this.watchers = [this.records.state.subscribe(onChange), this.queue.state.subscribe(onChange), this.answers.watch()];
    this.sync.start();
  }

  async close({ keepCache }: { keepCache: boolean }): Promise<void> {
    const { cache, ...kept } = this.namespaces;
    this.client.close();
    this.sync.stop();
    for (const stopWatching of this.watchers.splice(0)) stopWatching();
    this.stores.localRecords.setState(null, true);
    this.stores.syncState.setState(IDLE);
    await Promise.all([keepCache ? cache.close() : cache.destroy(), ...Object.values(kept).map(namespace => namespace.close())]);
    this.stores.queries.clear();
  }

  readonly save = async (writes: Write[]): Promise<void> => {
    if (!writes.length) return;
    await this.queue.add(batch => this.prepare(writes, batch));
    this.summaries.store().catch((error: unknown) => appLog.warn('A customer’s summary could not be stored', error));
    this.sync.requestAfterPaint();
  };

  /** The sync that the user asks for. It does not wait behind a page that is overdue. */
  async syncNow(): Promise<void> {
    this.fetcher.abortStalledPage();
    await this.sync.runVisibly();
  }

  /** For a write that needs a connection. Resolves after a sync, so the local records already show its effect. */
  async writeNow<Answer>(call: ServerCall): Promise<Answer> {
    const wasOnline = this.stores.syncState.getState().online;
    const answer = await this.keys.send<Answer>(call, this.request).catch((error: unknown) => {
      const mayHaveArrived = wasOnline && error instanceof Unreachable;
      throw mayHaveArrived ? new Unreachable(error, failureText.unanswered) : error;
    });
    const versions = (answer as Partial<AnyWriteAnswer> | null)?.versions;
    if (versions) await this.versions.addAndStore(versions, this.queue.entries);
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
      removedRecords: this.removedRecords,
      summaries: this.summaries,
      batch,
      savedAt,
    });
  }

  readonly waitUntilSent = async (recordId: string): Promise<void> => {
    const concerns = ({ write }: QueuedWrite): boolean => write.id === recordId || idsMadeBy(write).includes(recordId);
    if (!this.unsyncedWrites().some(concerns)) return;
    const failure = await this.sync.run();
    const { sendable, needsAttention } = partitionQueue(this.unsyncedWrites());
    const refusal = needsAttention.find(({ refused, held }) => [refused, ...held].some(concerns))?.refused.refusal;
    if (refusal) throw new Refusal(refusal.status, refusal.answer);
    if (sendable.some(concerns)) throw failure ?? new Unreachable();
  };

  async rereadAfter(message: BrowserTabMessage): Promise<void> {
    try {
      if (message.about === 'form') await this.savedForms.reread(message.key);
      else await (message.about === 'notices' ? this.notices : this.queue).restore();
      if (message.about === 'queue' && this.unsyncedWrites().some(entry => entry.delivered)) this.sync.request();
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

  private unsyncedWrites(): QueuedWrite[] {
    const { syncedWriteKeys } = this.records.state.getState();
    return this.queue.entries.filter(entry => !syncedWriteKeys.has(entry.key));
  }

  private publish(): void {
    const { account, records } = this.records.state.getState();
    const entries = this.unsyncedWrites();
    const { sendable, needsAttention } = partitionQueue(entries);
    this.report({ unsentCount: entries.length, attentionCount: needsAttention.length });
    if (!account) return;
    const earlier = this.view?.getState() ?? null;
    const view = optimisticView({ account, records, deletedProducts: this.records.deletedProducts, writes: sendable }, earlier);
    if (earlier) this.rememberRemoved(earlier.localRecords, view.localRecords);
    (this.view ??= createStore(() => view)).setState(view, true);
    this.stores.localRecords.setState(view.localRecords, true);
  }

  private rememberRemoved(before: LocalRecords, after: LocalRecords): void {
    for (const kind of RECORD_KINDS) {
      const changes = (after[kind] as RecordTable<AnyRecord>).changesSince(before[kind]);
      for (const change of changes) if (change.before && !change.after) this.removedRecords.set(change.id, change.before);
    }
  }

  /** The first answer ends "Offline", which a long sync would otherwise show until it is over. */
  private readonly requestInSync: RequestFunction = async <Answer>(call: ServerCall): Promise<Answer> => {
    const answer = await this.request<Answer>(call);
    if (!this.stores.syncState.getState().online) this.report({ online: true, error: null });
    return answer;
  };

  private readonly report: ReportSyncState = changes => {
    const known = this.stores.syncState.getState();
    if (Object.entries(changes).some(([name, value]) => known[name as keyof SyncProgressState] !== value))
      this.stores.syncState.setState(changes);
  };
}
