import { fieldsOf } from '../../domain/writeFields';
import { idsMadeBy } from '../../domain/writes';
import type { NamespacedStorage } from '../../repositories/storage/NamespacedStorage';
import { appLog } from '../../utils/appLog';
import type { AnyWriteAnswer, QueuedWrite } from './QueuedWrite';

/** One of this device's writes took a record from one `updatedAt` to another. */
export interface VersionChange {
  id: string;
  from: string;
  to: string;
  /** Set when a colleague's change lay between the two: only these fields are known to hold the user's own values. */
  fields?: string[];
}

const KEY = 'changes';
/** For forms that are still open. Those that a queued write needs are kept besides. */
const LATEST_KEPT = 200;

const logFailure = (error: unknown): void => appLog.warn('The versions of own writes could not be stored', error);

/** Moves the version that a form opened with past the user's own writes, so that only a colleague's change is a conflict. */
export class RecordVersionTracker {
  /** Oldest first. */
  private changes: VersionChange[] = [];

  constructor(private readonly namespace: NamespacedStorage) {}

  /** Adds what an earlier run of the app, or another browser tab, has stored. */
  async restore(): Promise<void> {
    const stored = (await this.namespace.parsedEntries<VersionChange[]>()).flatMap(([, changes]) => changes);
    const distinct = new Map([...stored, ...this.changes].map(change => [JSON.stringify(change), change]));
    this.changes = [...distinct.values()].sort((a, b) => Date.parse(a.to) - Date.parse(b.to));
  }

  versionFor({ write, seenVersion }: QueuedWrite): string | undefined {
    if (write.action !== 'patch') return undefined;
    const changes = this.changes.filter(({ id }) => id === write.id);
    // Release 0.1 stored no version with a patch that followed another of the user's writes.
    if (!seenVersion) return changes.at(-1)?.to;
    const covers = ({ fields }: VersionChange): boolean => !fields || Object.keys(write.body).every(name => fields.includes(name));
    return changes.reduce((version, change) => (change.from === version && covers(change) ? change.to : version), seenVersion);
  }

  /** For a write that did not go through the queue. Never rejects, since that write has been made. */
  async addAndStore(changes: VersionChange[], queued: readonly QueuedWrite[]): Promise<void> {
    this.changes.push(...changes);
    await this.restore().then(() => this.store(queued), logFailure);
  }

  addAnswer(entry: QueuedWrite, { item, next, conflict, versions = [] }: AnyWriteAnswer): void {
    const { write, savedAt } = entry;
    const sent = this.versionFor(entry);
    this.changes.push(...versions);
    // Until it syncs, a new record's version is the time of its save.
    const made = [item, next].flatMap(record => (record && idsMadeBy(write).includes(record.id) ? record : []));
    this.changes.push(...made.map(({ id, updatedAt }) => ({ id, from: savedAt, to: updatedAt })));
    const wasOverwritten = conflict && sent && versions.some(({ id, to }) => id === write.id && to > sent);
    if (wasOverwritten) this.changes.push({ id: write.id, from: sent, to: item.updatedAt, fields: Object.keys(fieldsOf(write)) });
  }

  async store(queued: readonly QueuedWrite[]): Promise<void> {
    const patched = new Set(queued.flatMap(({ write, delivered }) => (write.action === 'patch' && !delivered ? write.id : [])));
    this.changes = this.changes.filter(({ id }, index, all) => index >= all.length - LATEST_KEPT || patched.has(id));
    await this.namespace.set(KEY, JSON.stringify(this.changes)).catch(logFailure);
  }
}
