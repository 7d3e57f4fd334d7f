import type { SyncAnswer } from '../../domain/answers';
import type { RecordKind } from '../../domain/records';
import type { PageQuery } from '../../domain/requests/listQueries';
import { PAGE_CHARACTERS, readPage } from '../repositories/paging';
import type { ReadScope } from '../repositories/scope';
import { rowsUpTo, type SyncSource } from '../repositories/syncSources';
import { decodeCursor, encodeCursor, type Cursor } from './cursors';
import { answeredDoc } from './expiry';

interface SyncPage extends Pick<SyncAnswer, 'removed' | 'nextCursor'>, Pick<Cursor, 'latestStamp'> {
  docs: Record<RecordKind, string[]>;
}

/** Reads the sources in turn, from where the cursor stopped, until the page is full. */
export async function readSources(scope: ReadScope, sources: SyncSource[], { cursor, limit }: PageQuery): Promise<SyncPage> {
  const start: Cursor = cursor
    ? decodeCursor(cursor, ({ sourceName }) => sources.find(({ name }) => name === sourceName)?.ordering)
    : { latestStamp: scope.latestStamp, after: null };
  const page: Omit<SyncPage, 'nextCursor'> = {
    docs: { products: [], customers: [], projects: [], quotations: [], followUps: [] },
    removed: [],
    latestStamp: start.latestStamp,
  };
  const room = { limit, characters: PAGE_CHARACTERS };
  const first = start.sourceName ? sources.findIndex(({ name }) => name === start.sourceName) : 0;
  for (const source of sources.slice(first)) {
    const { name: sourceName, kind, ordering, scanned } = source;
    if (!room.limit || room.characters <= 0) return { ...page, nextCursor: encodeCursor({ ...start, sourceName, after: null }) };
    const after = (sourceName === start.sourceName && start.after) || (source.after ?? null);
    const { rows, characters, next } = await readPage(rowsUpTo(source, start.latestStamp), { ordering, scanned, after, ...room });
    for (const { id, doc } of rows) {
      if (doc) page.docs[kind].push(answeredDoc(scope, kind, doc));
      else page.removed.push({ kind, id });
    }
    if (next) return { ...page, nextCursor: encodeCursor({ ...start, sourceName, after: next }) };
    room.limit -= rows.length;
    room.characters -= characters;
  }
  return { ...page, nextCursor: null };
}
