import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Showroom } from '../../domain/Showroom';
import type { Write } from '../../domain/writes';
import { AnswerCache } from '../../repositories/AnswerCache';
import type { AskServer } from '../../repositories/callServer';
import { ChangeFeed } from '../../repositories/ChangeFeed';
import { RecordCache } from '../../repositories/RecordCache';
import { Shelf } from '../../repositories/Shelf';
import { appLog } from '../../utils/appLog';
import { Refusal, Unreachable } from '../../utils/failures';
import type { DevicePorts, TabNews } from '../DevicePorts';
import type { SignedInLine } from '../session/SignedInLine';
import { Drafts } from '../storage/Drafts';
import { Courier } from './Courier';
import { linksOf, sortQueue } from './dependencies';
import { DigestMemory } from './DigestMemory';
import { exchange } from './exchange';
import { NoticeTray } from './NoticeTray';
import { overlaid, type Overlay } from './overlay/overlaid';
import { prepareEntries } from './prepareEntries';
import type { QueuedWrite } from './QueuedWrite';
import { IDLE, type ReportFacts, type SyncFacts } from './SyncFacts';
import { SyncSchedule } from './SyncSchedule';
import { WriteQueue } from './WriteQueue';

/** What outlives any one user's sign-in. */
export interface SharedStores {
  queries: QueryClient;
  showroom: StoreApi<Showroom | null>;
  syncFacts: StoreApi<SyncFacts>;
}

/** One user's cache, queue and drafts on this device. */
export class Workspace {
  /** Null until the first sync is done. It keeps its last value after closing, for screens on their way out. */
  view: StoreApi<Overlay> | null = null;
  readonly notices: NoticeTray;
  readonly ask: AskServer;
  readonly records: RecordCache;
  readonly answers: AnswerCache;
  readonly queue: WriteQueue;
  readonly drafts: Drafts;
  readonly sync: SyncSchedule;
  private readonly digests: DigestMemory;
  private readonly shelves: Record<'cache' | 'queue' | 'drafts', Shelf>;
  private watchers: (() => void)[] = [];

  constructor(
    readonly userId: string,
    private readonly line: SignedInLine,
    private readonly ports: DevicePorts,
    private readonly stores: SharedStores,
    private readonly onFirstView: () => void
  ) {
    const shelf = (name: string): Shelf => new Shelf(ports.storage, `${userId}/${name}`);
    const ask = (this.ask = line.ask);
    this.shelves = { cache: shelf('cache'), queue: shelf('queue'), drafts: shelf('drafts') };
    const notify = (this.notices = new NoticeTray(this.shelves.cache)).add;
    this.digests = new DigestMemory(this.shelves.cache);
    this.drafts = new Drafts(this.shelves.drafts, ports.tabs);
    const queue = (this.queue = new WriteQueue(this.shelves.queue, ports.tabs));
    const records = (this.records = new RecordCache(stores.queries, this.shelves.cache));
    const answers = (this.answers = new AnswerCache(stores.queries, this.shelves.cache, records, ask));
    const feed = new ChangeFeed(ask, progress => this.report({ progress }));
    const parts = { queue, records, answers, feed, notify, digests: this.digests, courier: new Courier(queue, ask, notify) };
    this.sync = new SyncSchedule(() => exchange({ ...parts, shown: () => this.view?.getState().showroom }), ports.clock, this.report);
  }

  async open(): Promise<void> {
    // A cache that cannot be read is fetched again. A queue that cannot be read is not passed over.
    const cached = [this.records, this.answers, this.digests, this.notices].map(part =>
      part.restore().catch((error: unknown) => appLog.warn('The cache could not be read', error))
    );
    await Promise.all([...cached, this.queue.restore(), this.drafts.restore()]);
    this.publish();
  }

  start(): void {
    const onChange = (): void => (this.view || !this.records.state.getState().account ? this.publish() : void this.showOnceStored());
    this.watchers = [this.records.state.subscribe(onChange), this.queue.state.subscribe(onChange), this.answers.watch()];
    this.sync.start();
  }

  async close({ keepCache }: { keepCache: boolean }): Promise<void> {
    const { cache, queue, drafts } = this.shelves;
    this.line.close();
    this.sync.stop();
    for (const stopWatching of this.watchers.splice(0)) stopWatching();
    this.stores.showroom.setState(null, true);
    this.stores.syncFacts.setState(IDLE);
    await Promise.all([keepCache ? cache.close() : cache.destroy(), queue.close(), drafts.close()]);
    this.stores.queries.clear();
  }

  readonly save = async (writes: Write[]): Promise<void> => {
    if (!writes.length) return;
    await this.queue.add(batch => this.prepare(writes, batch));
    this.digests.store().catch((error: unknown) => appLog.warn('A digest could not be stored', error));
    this.sync.requestAfterPaint();
  };

  /** Throws what the device can already tell is wrong with the writes. */
  prepare(writes: Write[], batch: string): QueuedWrite[] {
    if (!this.view) throw new Error('Nothing can be saved before the first sync');
    const savedAt = new Date(this.ports.clock.now()).toISOString();
    return prepareEntries(writes, { showroom: this.view.getState().showroom, digests: this.digests, batch, savedAt });
  }

  readonly delivery = async (recordId: string): Promise<void> => {
    const concerns = ({ write }: QueuedWrite): boolean => write.id === recordId || linksOf(write).next?.id === recordId;
    if (!this.unsettled().some(concerns)) return;
    const failure = await this.sync.run();
    const { moving, stuck } = sortQueue(this.unsettled());
    const refusal = stuck.find(({ refused, held }) => [refused, ...held].some(concerns))?.refused.refusal;
    if (refusal) throw new Refusal(refusal.status, refusal.answer);
    if (moving.some(concerns)) throw failure ?? new Unreachable();
  };

  async hear(news: TabNews): Promise<void> {
    try {
      await (news.about === 'draft' ? this.drafts.reread(news.key) : this.queue.restore());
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
    const overlay = overlaid({ account, records, writes: moving }, this.view?.getState() ?? null);
    (this.view ??= createStore(() => overlay)).setState(overlay, true);
    this.stores.showroom.setState(overlay.showroom, true);
  }

  private readonly report: ReportFacts = facts => {
    const known = this.stores.syncFacts.getState();
    if (Object.entries(facts).some(([name, value]) => known[name as keyof SyncFacts] !== value)) this.stores.syncFacts.setState(facts);
  };
}
