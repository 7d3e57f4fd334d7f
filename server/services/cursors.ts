import { z } from 'zod';
import { RuleError } from '../../domain/RuleError';
import { refusals } from '../../locales/en/refusals';
import { BY_STAMP, type Ordering, type Position } from '../repositories/paging';

export interface Cursor {
  /** The business's clock at the first page. Whatever changes while the pages are read is later, so the next sync brings it. */
  clock: number;
  /** Which of a sync's sources the page stopped in. */
  source: number;
  after: Position | null;
}

const stamp = z.int().min(0).max(8e15);
const text = z.string().regex(/^[^\0]*$/);
const cursorSchema = (sortKey: z.ZodType<string | number>): z.ZodType<Cursor> =>
  z.object({ clock: stamp, source: z.int().min(0), after: z.object({ sortKey, id: text }).nullable() });
const [stampCursor, textCursor] = [cursorSchema(stamp), cursorSchema(text)];

export function encodeCursor({ clock, source, after }: Cursor): string {
  return Buffer.from(JSON.stringify({ clock, source, after: after && { sortKey: after.sortKey, id: after.id } })).toString('base64url');
}

export function decodeCursor(encoded: string | undefined, ordering: Ordering, clock: number): Cursor {
  if (!encoded) return { clock, source: 0, after: null };
  try {
    return (ordering === BY_STAMP ? stampCursor : textCursor).parse(JSON.parse(Buffer.from(encoded, 'base64url').toString()));
  } catch {
    throw new RuleError('cursor', refusals.badCursor);
  }
}
