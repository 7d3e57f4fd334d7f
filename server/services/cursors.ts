import { z } from 'zod';
import { RuleError } from '../../domain/RuleError';
import { refusals } from '../../locales/en/refusals';
import { BY_STAMP, type Ordering, type Position } from '../repositories/paging';
import { BY_REASSIGNMENT } from '../repositories/reassignedRecords';

export interface Cursor {
  /** The business's latest stamp at the first page. Whatever changes while the pages are read is later, so the next sync brings it. */
  latestStamp: number;
  /** The source that the page stopped in, where several are read in turn. */
  sourceName?: string;
  after: Position | null;
}

const stamp = z.int().min(0).max(8e15);
const text = z.string().regex(/^[^\0]*$/);
const cursorSchema = z.object({
  clock: stamp,
  sourceName: z.string().optional(),
  after: z.object({ sortKey: z.union([stamp, text]), groupKey: text.optional(), id: text }).nullable(),
});

export function encodeCursor({ latestStamp, sourceName, after }: Cursor): string {
  const cursor = { clock: latestStamp, sourceName, after: after && { sortKey: after.sortKey, groupKey: after.groupKey, id: after.id } };
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

/** `orderingOf` gives the order of the rows that the cursor points into, or nothing if there are no such rows. */
export function decodeCursor(encoded: string, orderingOf: (cursor: Cursor) => Ordering | undefined): Cursor {
  try {
    const { clock: latestStamp, ...place } = cursorSchema.parse(JSON.parse(Buffer.from(encoded, 'base64url').toString()));
    const cursor = { latestStamp, ...place };
    const ordering = orderingOf(cursor);
    if (ordering && (!cursor.after || (typeof cursor.after.sortKey === 'number') === [BY_STAMP, BY_REASSIGNMENT].includes(ordering)))
      return cursor;
  } catch {
    // Refused below, like one that belongs to another query.
  }
  throw new RuleError('cursor', refusals.badCursor);
}
