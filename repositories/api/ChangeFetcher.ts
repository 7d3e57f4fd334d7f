import type { SyncAnswer } from '../../domain/answers';
import { LIMITS } from '../../domain/limits';
import { RECORD_KINDS } from '../../domain/records';
import { Refusal } from '../../domain/Refusal';
import type { Clock } from '../../utils/Clock';
import { Unreachable } from '../../utils/failures';
import type { Changes } from '../RecordCache';
import type { SyncPosition } from '../storage/RecordShards';
import { LONG_TIMEOUT_MS, withQuery, type RequestFunction } from './callServer';

export interface FetchProgress {
  /** Of a full sync. */
  progress: { done: number; total: number } | null;
  /** A page is overdue. It may still come on a slow connection, so only the user gives it up early. */
  isStalled: boolean;
}

const STALLED_MS = 15_000;

/** A sync that is being read. It outlives a dropped connection, so that no page is fetched twice. */
interface Download {
  /** The device's position when it began. */
  from: SyncPosition | null;
  epoch: string | undefined;
  /** Missing for a full sync. */
  updatedSince: string | undefined;
  pages: SyncAnswer[];
  /** What was read before `pages`. */
  earlier?: Changes;
  notices: SyncAnswer['notices'];
}

const sizeOf = (page: SyncAnswer): number => RECORD_KINDS.reduce((sum, kind) => sum + page[kind].length, page.removed.length);

function joined({ earlier, pages, updatedSince, notices }: Download, { epoch, syncedAt }: SyncAnswer): Changes {
  const removed = pages.flatMap(page => page.removed);
  const removedIds = new Set<unknown>(removed.map(({ id }) => id));
  const isKept = (record: { id: string; customerId?: string }): boolean => !removedIds.has(record.id) && !removedIds.has(record.customerId);
  const lists = RECORD_KINDS.map(kind => {
    const records = [...(earlier?.[kind] ?? []).filter(isKept), ...pages.flatMap<{ id: string }>(page => page[kind])];
    return [kind, [...new Map(records.map(record => [record.id, record])).values()]];
  });
  return {
    ...(Object.fromEntries(lists) as Pick<Changes, (typeof RECORD_KINDS)[number]>),
    epoch,
    syncedAt,
    notices,
    removed: [...(earlier?.removed ?? []), ...removed],
    account: pages[0]?.account ?? earlier?.account ?? null,
    isFull: earlier?.isFull ?? !updatedSince,
  };
}

/** Reads `GET /sync`, page by page. */
export class ChangeFetcher {
  private download: Download | undefined;
  private stalledPage: AbortController | undefined;

  constructor(
    private readonly request: RequestFunction,
    private readonly clock: Clock,
    private readonly report: (progress: Partial<FetchProgress>) => void
  ) {}

  /**
   * All that changed between `from` and this call, or the whole working set if that is less to read than the changes.
   * Null when the server's history is no longer the one that the device was following.
   */
  async fetch(from: SyncPosition | null, recordsHeld: number): Promise<Changes | null> {
    if (!this.download || this.download.from !== from)
      this.download = { from, epoch: from?.epoch, updatedSince: from?.syncedAt, pages: [], notices: [] };
    try {
      const changes = await this.readToEnd(this.download, recordsHeld);
      this.download = undefined;
      return changes;
    } catch (error) {
      if (error instanceof Refusal && error.status === 400) this.download = undefined;
      throw error;
    }
  }

  abortStalledPage(): void {
    this.stalledPage?.abort();
  }

  private async readToEnd(download: Download, recordsHeld: number): Promise<Changes | null> {
    const isResumed = download.pages.length > 0;
    for (;;) {
      const page = await this.nextPage(download);
      if (page.epoch !== (download.epoch ??= page.epoch)) return null;
      download.pages.push(page);
      download.notices.push(...(page.notices ?? []));
      if (!download.updatedSince) this.reportProgress(download.pages);
      else if (!download.earlier && (page.total ?? 0) - sizeOf(page) > recordsHeld) {
        return this.readToEnd(Object.assign(download, { updatedSince: undefined, pages: [] }), recordsHeld);
      }
      if (page.nextCursor) continue;
      const changes = joined(download, page);
      if (!isResumed) return changes;
      // Resumed pages stand at the time of the first one, so they lack the writes that were sent since.
      return this.readToEnd(Object.assign(download, { earlier: changes, updatedSince: page.syncedAt, pages: [] }), recordsHeld);
    }
  }

  private reportProgress(pages: SyncAnswer[]): void {
    const done = pages.reduce((sum, page) => sum + sizeOf(page), 0);
    this.report({ progress: { done, total: Math.max(done, pages[0]?.total ?? 0) } });
  }

  private async nextPage({ updatedSince, pages }: Download): Promise<SyncAnswer> {
    const cursor = pages.at(-1)?.nextCursor;
    const path = withQuery('/sync', { updatedSince, cursor, limit: LIMITS.pageSize });
    const timeoutMs = updatedSince && !cursor ? LONG_TIMEOUT_MS / 2 : LONG_TIMEOUT_MS;
    const controller = new AbortController();
    const stopTimer = this.clock.after(STALLED_MS, () => {
      this.stalledPage = controller;
      this.report({ isStalled: true });
    });
    try {
      const page = await this.request<SyncAnswer | null>({ method: 'GET', path, timeoutMs, controller });
      if (!page?.epoch) throw new Unreachable();
      return page;
    } finally {
      stopTimer();
      this.stalledPage = undefined;
      this.report({ isStalled: false });
    }
  }
}
