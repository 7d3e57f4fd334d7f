// Clears out what is past keeping, in batches small enough that no request waits long.
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, instantOf } from '../calendar';
import type { Sql } from '../database/tables';
import { allBusinesses } from '../repositories/businesses';
import { deleteUnusedImages } from '../repositories/images';
import { shortenLinks } from '../repositories/links';
import { dropAnswers, receiptsMadeBefore } from '../repositories/receipts';
import { deleteRemovals } from '../repositories/removals';
import { addResyncRange } from '../repositories/resyncRanges';
import type { Backend } from './backend';
import { LINK_LIFE_MS } from './issuingLinks';

const INTERVAL_MS = 3_600_000;
const ANSWERS_KEPT_MS = 30 * DAY_MS;
/** A product saved offline may name an upload long after it was made. */
const UNUSED_UPLOADS_KEPT_MS = 30 * DAY_MS;
const REMOVALS_KEPT_MS = 90 * DAY_MS;
const BATCH_ROWS = 100;

/** Resolves to how many rows it cleared. It is repeated until that is none. */
type Cleanup = (sql: Sql) => Promise<number>;

const dropOldAnswers =
  (before: string): Cleanup =>
  async sql => {
    const receipts = await receiptsMadeBefore(sql, before, BATCH_ROWS);
    await dropAnswers(sql, receipts);
    return receipts.length;
  };

const deleteOldRemovals =
  (businessId: string, before: number): Cleanup =>
  async sql => {
    const stamps = await deleteRemovals(sql, businessId, before, BATCH_ROWS);
    if (stamps.length) await addResyncRange(sql, { businessId, after: Number.MIN_SAFE_INTEGER, before: Math.max(...stamps) });
    return stamps.length;
  };

export async function runHousekeeping({ store, now }: Backend, signal?: AbortSignal): Promise<void> {
  const ago = (milliseconds: number): string => instantOf(now() - milliseconds);
  const cleanups: Cleanup[] = [
    // For links made while the clock was fast. The extra hour allows for another process's clock.
    sql => shortenLinks(sql, ago(-LINK_LIFE_MS - INTERVAL_MS), ago(-LINK_LIFE_MS)),
    dropOldAnswers(ago(ANSWERS_KEPT_MS)),
    sql => deleteUnusedImages(sql, ago(UNUSED_UPLOADS_KEPT_MS), BATCH_ROWS),
    ...(await allBusinesses(store.sql)).map(({ id }) => deleteOldRemovals(id, now() - REMOVALS_KEPT_MS)),
  ];
  for (const cleanup of cleanups) while (!signal?.aborted && (await store.write(cleanup)));
  await store.emptyLog?.();
}

/** Runs it now and every hour. The function returned stops it, and resolves once it has. */
export function scheduleHousekeeping(backend: Backend, onError: (error: Error) => void): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  async function repeat(): Promise<void> {
    while (!signal.aborted) {
      await runHousekeeping(backend, signal).catch(onError);
      await sleep(INTERVAL_MS, undefined, { signal, ref: false }).catch(() => {});
    }
  }
  const repeating = repeat();
  return () => {
    stopping.abort();
    return repeating;
  };
}
