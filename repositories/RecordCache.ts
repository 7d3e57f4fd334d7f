import { replaceEqualDeep, type QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import type { SyncAnswer } from '../domain/answers';
import type { RecordTables } from '../domain/LocalRecords';
import { upgradedBusiness, upgradedRecord } from '../domain/olderRecords';
import { noRecords, RecordEditor, recordTablesOf, type AnyRecord, type RecordLists } from '../domain/RecordEditor';
import type { Product } from '../domain/records';
import { RECORD_KINDS, type RecordKind } from '../domain/records';
import { RecordTable } from '../domain/RecordTable';
import { serialRunner } from '../utils/serialRunner';
import { mayBeLeftOut, pruneHistory } from './finishedRecords';
import type { NamespacedStorage } from './storage/NamespacedStorage';
import { RecordShards, type Shard, type SyncPosition } from './storage/RecordShards';

export type Account = NonNullable<SyncAnswer['account']>;

/** All the pages of one sync. */
export interface Changes extends SyncPosition, RecordLists, Pick<SyncAnswer, 'account' | 'removed' | 'notices'> {
  /** The whole working set, in place of what the device had. */
  isFull: boolean;
}

export interface Cached {
  account: Account | null;
  records: RecordTables;
  /** Queued writes whose effect the records already hold. */
  syncedWriteKeys: ReadonlySet<string>;
}

/** Stored after the shards that it describes. */
interface Manifest extends SyncPosition {
  account: Account;
  /** `syncedWriteKeys`, under the name that release 0.1 stored them by. */
  settledKeys: string[];
  openedCustomerIds: string[];
  shards: Record<string, string>;
}

const MANIFEST = 'manifest';

/** A kill, or a second browser tab, can leave shards at other positions than the manifest's. The oldest one is safe. */
function resumePosition({ epoch, syncedAt, shards: expected }: Manifest, shards: Shard[]): SyncPosition | null {
  const found = new Set(shards.map(shard => shard.name));
  if (shards.some(shard => shard.epoch !== epoch) || Object.keys(expected).some(name => !found.has(name))) return null;
  const mismatched = shards.filter(shard => shard.syncedAt !== expected[shard.name]);
  return { epoch, syncedAt: mismatched.reduce((oldest, shard) => (shard.syncedAt < oldest ? shard.syncedAt : oldest), syncedAt) };
}

/** The server's records as of this device's last sync. */
export class RecordCache {
  readonly state = createStore<Cached>(() => ({ account: null, records: noRecords(), syncedWriteKeys: new Set() }));
  /** Null when the next sync must be a full one. */
  position: SyncPosition | null = null;
  /** Those removed since the app started. A form that was open meanwhile can still save a line or a project with one. */
  readonly deletedProducts = new Map<string, Product>();
  private openedCustomerIds = new Set<string>();
  private storedManifest: string | undefined;
  private readonly shards: RecordShards;
  private readonly runInOrder = serialRunner();

  constructor(
    queries: QueryClient,
    private readonly namespace: NamespacedStorage
  ) {
    this.shards = new RecordShards(queries, namespace);
  }

  async restore(): Promise<void> {
    [this.storedManifest] = await Promise.all([this.namespace.get(MANIFEST), this.shards.restore()]);
    const shards = this.shards.all;
    const manifest = this.storedManifest ? (JSON.parse(this.storedManifest) as Manifest) : undefined;
    const business = manifest?.account.business ?? { country: '' };
    const storedOf = (kind: RecordKind): AnyRecord[] => shards.flatMap(shard => (shard.kind === kind ? shard.records : []));
    const records = recordTablesOf(kind => RecordTable.of(storedOf(kind).map(record => upgradedRecord(kind, record, business))));
    this.state.setState({ records });
    if (!manifest) return;
    this.position = resumePosition(manifest, shards);
    this.openedCustomerIds = new Set(manifest.openedCustomerIds);
    this.state.setState({
      account: { ...manifest.account, business: upgradedBusiness(manifest.account.business) },
      syncedWriteKeys: new Set(manifest.settledKeys),
    });
  }

  /** Shows the changes, and drops the synced writes from view, in one step. `store` then makes it last. */
  apply(changes: Changes, syncedWriteKeys: string[]): void {
    const before = this.state.getState();
    const position = { epoch: changes.epoch, syncedAt: changes.syncedAt };
    const editor = new RecordEditor(before.records);
    for (const { kind, id } of changes.removed) editor.remove(kind, id);
    for (const kind of RECORD_KINDS) {
      if (changes.isFull) keepOnly(editor, kind, changes[kind]);
      for (const record of changes[kind]) editor.put(kind, replaceEqualDeep(editor.get(kind, record.id), record));
    }
    for (const id of this.openedCustomerIds) if (changes.isFull || !editor.get('customers', id)) this.openedCustomerIds.delete(id);
    const isNewDay = changes.syncedAt.slice(0, 10) !== this.position?.syncedAt.slice(0, 10);
    if (isNewDay && !changes.isFull) pruneHistory(editor, changes.syncedAt, this.openedCustomerIds);
    for (const [id, after] of editor.edits.get('products') ?? []) {
      const deleted = !after && before.records.products.get(id);
      if (deleted) this.deletedProducts.set(id, deleted);
    }
    this.position = position;
    this.shards.update(editor.tables, editor.edits, position);
    if (changes.isFull) this.shards.restamp(position);
    const account = replaceEqualDeep(before.account, changes.account ?? before.account);
    if (account === before.account && !editor.edits.size && !syncedWriteKeys.length) return;
    this.state.setState({
      account,
      records: editor.edits.size ? editor.tables : before.records,
      syncedWriteKeys: new Set(syncedWriteKeys),
    });
  }

  /** Adds finished records that were fetched apart from a sync. Those already here are fresher, or soon will be. */
  async keepHistory(customerId: string, found: Partial<RecordLists>): Promise<void> {
    const editor = new RecordEditor(this.state.getState().records);
    if (!this.position || !editor.get('customers', customerId)) return;
    this.openedCustomerIds.add(customerId);
    for (const kind of RECORD_KINDS) {
      for (const record of found[kind] ?? []) if (mayBeLeftOut(record) && !editor.get(kind, record.id)) editor.put(kind, record);
    }
    this.shards.update(editor.tables, editor.edits, this.position);
    if (editor.edits.size) this.state.setState({ records: editor.tables });
    await this.store();
  }

  store(): Promise<void> {
    return this.runInOrder(async () => {
      // Taken first, so that it claims nothing that arrives while the shards are being written.
      const manifest = this.manifestText();
      await this.shards.store();
      if (manifest && manifest !== this.storedManifest) await this.namespace.set(MANIFEST, manifest);
      this.storedManifest = manifest;
    });
  }

  private manifestText(): string | undefined {
    const { account, syncedWriteKeys } = this.state.getState();
    if (!account || !this.position) return undefined;
    const shards = Object.fromEntries(this.shards.all.map(shard => [shard.name, shard.syncedAt]));
    const lists = { settledKeys: [...syncedWriteKeys], openedCustomerIds: [...this.openedCustomerIds] };
    return JSON.stringify({ ...this.position, account, shards, ...lists } satisfies Manifest);
  }
}

function keepOnly(editor: RecordEditor, kind: RecordKind, records: AnyRecord[]): void {
  const ids = new Set(records.map(({ id }) => id));
  for (const { id } of editor.table(kind).all) if (!ids.has(id)) editor.remove(kind, id);
}
