import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hashKey, type InfiniteData, type QueryClient, type QueryObserverOptions } from '@tanstack/react-query';
import {
  experimental_createQueryPersister as createQueryPersister,
  persistQueryClientRestore,
  persistQueryClientSave,
  type AsyncStorage,
  type PersistedClient,
  type PersistedQuery,
  type Persister,
} from '@tanstack/react-query-persist-client';
import type { Activity } from '../domain/activity';
import type { TimelineAnswer } from '../domain/answers';
import { Unreachable } from '../utils/failures';
import { asDataUri, isSmallCopy, isWholeJpeg } from '../utils/images';
import type { RequestFunction } from './api/callServer';
import type { RecordCache } from './RecordCache';
import { STORAGE_FORMAT, type NamespacedStorage } from './storage/NamespacedStorage';

const REMOTE = 'remote';
const TIMELINE = 'timeline';
const IMAGE = 'image';
const IMAGE_IN_MEMORY_MS = 5 * 60_000;
const REMOTE_ANSWERS_KEPT = 30;
const FOREVER = { buster: STORAGE_FORMAT, maxAge: Infinity };

function firstPageOnly(data: unknown): unknown {
  const { pages, pageParams } = data as Partial<InfiniteData<unknown>>;
  return pages && pageParams ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) } : data;
}

/** A cut picture that an earlier release stored is dropped, and so fetched again. */
function parseStoredImage(text: string): PersistedQuery {
  const stored = JSON.parse(text) as PersistedQuery;
  if (!isWholeJpeg(stored.state.data as string)) throw new Error('The stored picture is cut short');
  return stored;
}

/** The newest answers, without the error of a refetch that failed. */
function serialize(client: PersistedClient): string {
  const newest = client.clientState.queries.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt).slice(0, REMOTE_ANSWERS_KEPT);
  const queries = newest.map(query => ({
    ...query,
    state: { ...query.state, data: firstPageOnly(query.state.data), status: 'success', error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** What only the server can work out (dashboard, reports, timelines), kept so that it can be read again offline. */
export class ResponseCache {
  private readonly remotePersister: Persister;
  private readonly timelinePersister: ReturnType<typeof createQueryPersister>;
  private readonly imagePersister: ReturnType<typeof createQueryPersister>;
  private readonly storage: AsyncStorage;

  constructor(
    private readonly queries: QueryClient,
    namespace: NamespacedStorage,
    private readonly records: RecordCache,
    private readonly request: RequestFunction
  ) {
    // These can be fetched again, and a sync already reports a full disk.
    const ignore = (): undefined => undefined;
    const storage = (this.storage = {
      getItem: (key: string) => namespace.get(key).catch(ignore),
      setItem: (key: string, value: string) => namespace.set(key, value).catch(ignore),
      removeItem: (key: string) => namespace.remove([key]).catch(ignore),
    });
    this.remotePersister = createAsyncStoragePersister({ storage, key: REMOTE, throttleTime: 0, serialize });
    this.timelinePersister = createQueryPersister({ storage, prefix: TIMELINE, ...FOREVER });
    this.imagePersister = createQueryPersister({
      storage,
      prefix: IMAGE,
      refetchOnRestore: false,
      deserialize: parseStoredImage,
      ...FOREVER,
    });
  }

  restore(): Promise<void> {
    return persistQueryClientRestore({ queryClient: this.queries, persister: this.remotePersister, ...FOREVER });
  }

  /** Stores each answer as it arrives. Returns a function that stops it. */
  watch(): () => void {
    return this.queries.getQueryCache().subscribe(event => {
      if (event.type !== 'updated' || event.action.type !== 'success' || event.action.manual) return;
      if (event.query.queryKey[0] === REMOTE) void this.storeRemote();
      if (event.query.queryKey[0] === TIMELINE) void this.timelinePersister.persistQuery(event.query);
    });
  }

  remote<Answer>(path: string): QueryObserverOptions<Answer> {
    return { queryKey: [REMOTE, path], queryFn: () => this.request<Answer>({ method: 'GET', path }) };
  }

  timeline(customerId: string): QueryObserverOptions<Activity[]> {
    return {
      queryKey: [TIMELINE, customerId],
      queryFn: async ({ queryKey }) => {
        // The persister's own restore-then-refetch leaves the refetch's failure unhandled.
        const kept = !this.queries.getQueryData(queryKey) && (await this.timelinePersister.retrieveQuery<Activity[]>(hashKey(queryKey)));
        if (kept) this.queries.setQueryData(queryKey, kept);
        const { items, ...history } = await this.request<TimelineAnswer>({ method: 'GET', path: `/customers/${customerId}/timeline` });
        this.records.keepHistory(customerId, history).catch(() => undefined);
        return items;
      },
    };
  }

  /** A picture as a data: URI, since an image tag cannot send the bearer token. Only small copies are stored on the device. */
  image(url: string): QueryObserverOptions<string> {
    return {
      queryKey: [IMAGE, url],
      persister: isSmallCopy(url) ? this.imagePersister.persisterFn : undefined,
      queryFn: async () => {
        const picture = await asDataUri(await this.request<Blob>({ method: 'GET', path: url, as: 'blob' }));
        // Expo's fetch on Android reports a body that was cut off as complete.
        if (!isWholeJpeg(picture)) throw new Unreachable();
        return picture;
      },
      staleTime: Infinity,
      gcTime: IMAGE_IN_MEMORY_MS,
    };
  }

  refreshRemote(): Promise<void> {
    return this.queries.invalidateQueries({ queryKey: [REMOTE] });
  }

  refreshTimelines(): Promise<void> {
    return this.queries.invalidateQueries({ queryKey: [TIMELINE] });
  }

  /** After a sync has got through: asks again for whatever is on screen and could not be fetched. */
  retryUnreachable(): Promise<void> {
    return this.queries.refetchQueries({
      type: 'active',
      fetchStatus: 'idle',
      predicate: query => query.state.error instanceof Unreachable,
    });
  }

  /** For customers who were deleted or are no longer this user's. */
  async forget(customerIds: string[]): Promise<void> {
    if (!customerIds.length) return;
    const gone = new Set<unknown>(customerIds);
    this.queries.removeQueries({ queryKey: [TIMELINE], predicate: query => gone.has(query.queryKey[1]) });
    this.queries.removeQueries({ queryKey: [REMOTE], type: 'inactive' });
    await Promise.all([this.storeRemote(), ...customerIds.map(id => this.storage.removeItem(`${TIMELINE}-${hashKey([TIMELINE, id])}`))]);
  }

  private storeRemote(): Promise<void> {
    return persistQueryClientSave({
      queryClient: this.queries,
      persister: this.remotePersister,
      buster: STORAGE_FORMAT,
      dehydrateOptions: { shouldDehydrateQuery: query => query.queryKey[0] === REMOTE && query.state.data !== undefined },
    });
  }
}
