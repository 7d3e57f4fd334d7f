import type { QueryClient } from '@tanstack/react-query';
import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/react-query-persist-client';
import type { RecordTables } from '../../domain/LocalRecords';
import type { AnyRecord } from '../../domain/RecordEditor';
import type { RecordKind } from '../../domain/records';
import { STORAGE_FORMAT, type NamespacedStorage } from './NamespacedStorage';

const SHARDS_PER_KIND = 64;
const KEY_ROOT = 'records';

/** A point in one server's history. */
export interface SyncPosition {
  epoch: string;
  syncedAt: string;
}

export interface Shard extends SyncPosition {
  name: string;
  kind: RecordKind;
  records: AnyRecord[];
}

function shardName(kind: RecordKind, id: string): string {
  return `${kind}-${Number.parseInt(id.slice(-4), 16) % SHARDS_PER_KIND}`;
}

/** The records as React Query holds them: one persisted query for each slice of a kind, so that a change rewrites little. */
export class RecordShards {
  private readonly unstored = new Set<string>();
  private readonly persister: ReturnType<typeof createQueryPersister>;

  constructor(
    private readonly queries: QueryClient,
    namespace: NamespacedStorage
  ) {
    const storage = {
      getItem: (key: string) => namespace.get(key),
      setItem: (key: string, value: string) => namespace.set(key, value),
      removeItem: (key: string) => namespace.remove([key]),
      entries: () => namespace.entries(KEY_ROOT),
    };
    this.persister = createQueryPersister({ storage, prefix: KEY_ROOT, buster: STORAGE_FORMAT, maxAge: Infinity });
    queries.setQueryDefaults([KEY_ROOT], { structuralSharing: false });
  }

  get all(): Shard[] {
    return this.queries.getQueriesData<Shard>({ queryKey: [KEY_ROOT] }).flatMap(([, shard]) => shard ?? []);
  }

  restore(): Promise<void> {
    return this.persister.restoreQueries(this.queries);
  }

  update(tables: RecordTables, edits: ReadonlyMap<RecordKind, ReadonlyMap<string, unknown>>, position: SyncPosition): void {
    for (const [kind, byId] of edits) {
      const idsByShard = new Map<string, Set<string>>();
      for (const id of byId.keys()) {
        const name = shardName(kind, id);
        idsByShard.set(name, (idsByShard.get(name) ?? new Set<string>()).add(id));
      }
      for (const [name, changed] of idsByShard) {
        const kept = this.queries.getQueryData<Shard>([KEY_ROOT, name])?.records.filter(({ id }) => !changed.has(id)) ?? [];
        this.put({ ...position, name, kind, records: [...kept, ...[...changed].flatMap<AnyRecord>(id => tables[kind].get(id) ?? [])] });
      }
    }
  }

  /** After a full sync, every shard stands at the new position, changed or not. */
  restamp(position: SyncPosition): void {
    for (const shard of this.all) this.put({ ...shard, ...position });
  }

  /** What could not be stored is tried again the next time. */
  async store(): Promise<void> {
    for (const name of this.unstored) {
      this.unstored.delete(name);
      const query = this.queries.getQueryCache().get(JSON.stringify([KEY_ROOT, name]));
      try {
        if (query) await this.persister.persistQuery(query);
      } catch (error) {
        this.unstored.add(name);
        throw error;
      }
    }
  }

  private put(shard: Shard): void {
    this.queries.setQueryData([KEY_ROOT, shard.name], shard);
    this.unstored.add(shard.name);
  }
}
