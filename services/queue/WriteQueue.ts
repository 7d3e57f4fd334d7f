import { createStore } from 'zustand/vanilla';
import type { NamespacedStorage } from '../../repositories/storage/NamespacedStorage';
import { appLog } from '../../utils/appLog';
import { newId } from '../../utils/newId';
import { serialRunner } from '../../utils/serialRunner';
import type { OtherTabs } from '../DeviceAdapters';
import type { QueuedWrite } from './QueuedWrite';
import { partitionQueue } from './partitionQueue';

/** Null removes the entry. */
export type Replacement = [before: QueuedWrite, after: QueuedWrite | null];

/** Runs in its turn, so it sees every earlier change. */
type Edit = (entries: readonly QueuedWrite[]) => Replacement[];

const PLACE_DIGITS = 10;

/** The saves that the cache does not hold yet. Each has its own stored value, so two browser tabs never overwrite each other's. */
export class WriteQueue {
  readonly state = createStore<{ entries: readonly QueuedWrite[] }>(() => ({ entries: [] }));
  private readonly runInOrder = serialRunner();

  constructor(
    private readonly namespace: NamespacedStorage,
    private readonly tabs: OtherTabs
  ) {}

  get entries(): readonly QueuedWrite[] {
    return this.state.getState().entries;
  }

  /** Reads the storage: at launch, and after another tab has changed it. */
  restore(): Promise<void> {
    return this.runInOrder(async () => {
      const stored = (await this.namespace.parsedEntries<QueuedWrite[]>()).flatMap(([, batch]) => batch);
      const batches = new Set(stored.map(entry => entry.batch));
      // The other tab delivered these. They stay in view here until this tab's cache has their effect too.
      const gone = partitionQueue(this.entries).sendable.filter(entry => !batches.has(entry.batch));
      const entries = [...gone.map(entry => ({ ...entry, delivered: true })), ...stored];
      this.state.setState({ entries: entries.sort((a, b) => Number(a.batch > b.batch) - Number(a.batch < b.batch)) });
    });
  }

  /** `prepare` runs in its turn, so it sees every earlier save. */
  add(prepare: (batch: string) => QueuedWrite[]): Promise<void> {
    return this.runInOrder(async () => {
      // A count, not a time: phone clocks decide nothing.
      const place = Number(this.entries.at(-1)?.batch.slice(0, PLACE_DIGITS) ?? 0) + 1;
      const batch = `${String(place).padStart(PLACE_DIGITS, '0')}-${newId()}`;
      const added = prepare(batch);
      await this.namespace.set(batch, JSON.stringify(added));
      this.state.setState({ entries: [...this.entries, ...added] });
      this.tabs.broadcast({ about: 'queue' });
    });
  }

  /** Shows the change only once it is stored. */
  replace(edit: Edit): Promise<void> {
    return this.runInOrder(async () => {
      const edited = this.edited(edit);
      if (edited.batches.size) this.state.setState({ entries: await this.store(edited) });
    });
  }

  /** For what can be worked out again after a restart, so that a full disk cannot stop the queue. Resolves to whether anything changed. */
  replaceInMemoryFirst(edit: Edit): Promise<boolean> {
    return this.runInOrder(async () => {
      const edited = this.edited(edit);
      if (!edited.batches.size) return false;
      this.state.setState({ entries: edited.entries });
      await this.store(edited).catch((error: unknown) => appLog.warn('The queue’s progress could not be stored', error));
      return true;
    });
  }

  private edited(edit: Edit): { entries: QueuedWrite[]; batches: Map<string, QueuedWrite[]> } {
    const replacements = new Map(edit(this.entries).map(([before, after]) => [before.key, after]));
    const batches = new Map<string, QueuedWrite[]>();
    const entries = this.entries.flatMap(entry => {
      if (!replacements.has(entry.key)) return entry;
      batches.set(entry.batch, []);
      return replacements.get(entry.key) ?? [];
    });
    for (const entry of entries) batches.get(entry.batch)?.push(entry);
    return { entries, batches };
  }

  /** Latest first, so that a kill midway never frees a held write by losing the refusal that holds it. */
  private async store({ entries, batches }: ReturnType<WriteQueue['edited']>): Promise<QueuedWrite[]> {
    let emptied: string[] = [];
    for (const [batch, kept] of [...batches].reverse()) {
      if (!kept.length) {
        emptied.push(batch);
        continue;
      }
      await this.namespace.remove(emptied);
      emptied = [];
      await this.namespace.set(batch, JSON.stringify(kept));
    }
    await this.namespace.remove(emptied);
    this.tabs.broadcast({ about: 'queue' });
    return entries;
  }
}
