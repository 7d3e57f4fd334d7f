import type { SyncAnswer } from '../../domain/answers';
import { LIMITS } from '../../domain/limits';
import { RECORD_KINDS } from '../../domain/records';
import { Refusal } from '../../utils/failures';
import type { Changes } from '../RecordCache';
import type { SyncPosition } from '../storage/RecordShards';
import { LONG_TIMEOUT_MS, withQuery, type RequestFunction } from './callServer';

export interface SyncProgress {
  done: number;
  total: number;
}

const sizeOf = (page: SyncAnswer): number => RECORD_KINDS.reduce((sum, kind) => sum + page[kind].length, 0);

function joined(pages: SyncAnswer[], last: SyncAnswer, afresh: boolean): Changes {
  const lists = Object.fromEntries([...RECORD_KINDS, 'removed' as const].map(list => [list, pages.flatMap<object>(page => page[list])]));
  return { ...last, ...lists, account: pages[0]?.account ?? null, afresh };
}

/** Reads `GET /sync`, page by page. */
export class ChangeFetcher {
  /** The pages of a sync afresh that the line broke off, so that it need not start over. */
  private unfinished: SyncAnswer[] = [];

  constructor(
    private readonly request: RequestFunction,
    private readonly onProgress: (progress: SyncProgress) => void
  ) {}

  /** Null when the server's history is no longer the one that the position belongs to. */
  async since({ epoch, syncedAt }: SyncPosition): Promise<Changes | null> {
    const pages: SyncAnswer[] = [];
    for (;;) {
      const page = await this.pageAfter(pages, syncedAt);
      if (page.epoch !== epoch) return null;
      pages.push(page);
      if (!page.nextCursor) return joined(pages, page, false);
    }
  }

  /** `mayResume` is false once a write has been delivered: pages read before it would lack its effect. */
  async afresh(mayResume: boolean): Promise<Changes> {
    if (!mayResume) this.unfinished = [];
    for (;;) {
      const pages = this.unfinished;
      const page = await this.pageAfter(pages).catch((error: unknown) => {
        if (error instanceof Refusal && error.status < 500) this.unfinished = [];
        throw error;
      });
      if (pages[0] && pages[0].epoch !== page.epoch) return this.afresh(false);
      pages.push(page);
      const done = pages.reduce((sum, each) => sum + sizeOf(each), 0);
      this.onProgress({ done, total: Math.max(done, pages[0]?.total ?? 0) });
      if (page.nextCursor) continue;
      this.unfinished = [];
      return joined(pages, page, true);
    }
  }

  private pageAfter(pages: SyncAnswer[], updatedSince?: string): Promise<SyncAnswer> {
    const cursor = pages.at(-1)?.nextCursor;
    const path = withQuery('/sync', { updatedSince, cursor, limit: LIMITS.pageSize });
    return this.request({ method: 'GET', path, timeoutMs: updatedSince && !cursor ? LONG_TIMEOUT_MS / 2 : LONG_TIMEOUT_MS });
  }
}
