import type { Write } from '../../domain/writes';
import type { QueuedWrite } from './QueuedWrite';

/** The fields by which one record points at another. */
interface Links {
  customerId?: string;
  assignedUserId?: string;
  projectId?: string | null;
  quotationId?: string | null;
  productIds?: string[];
  lines?: { productId: string }[];
  next?: { id: string } | null;
}

export const linksOf = (write: Write): Links => ('body' in write ? (write.body as Links) : {});

const makesRecord = (write: Write): boolean => write.action === 'create' || write.action === 'log';

const UNDO = 'undo:';

/** What a later write could need of this one: the records that it makes, and a completion to undo. */
function provided(write: Write): string[] {
  const ids = [makesRecord(write) && write.id, linksOf(write).next?.id, write.action === 'complete' && UNDO + write.id];
  return ids.filter(id => typeof id === 'string');
}

function needed(write: Write): string[] {
  const { customerId, projectId, quotationId, productIds = [], lines = [] } = linksOf(write);
  const ids = [write.id, customerId, projectId, quotationId, ...productIds, ...lines.map(line => line.productId)];
  return [...ids, write.action === 'reopen' && UNDO + write.id].filter(id => typeof id === 'string');
}

export interface RefusedWrite {
  refused: QueuedWrite;
  /** Later writes that cannot be sent until the refused one is. */
  held: QueuedWrite[];
}

export interface SortedQueue {
  /** On their way, in order. */
  moving: QueuedWrite[];
  stuck: RefusedWrite[];
}

export function sortQueue(entries: readonly QueuedWrite[]): SortedQueue {
  const sorted: SortedQueue = { moving: [], stuck: [] };
  const missing = new Map<string, RefusedWrite>();
  for (const entry of entries) {
    const mayWait = missing.size > 0 && !entry.refusal && !entry.delivered;
    let cause = mayWait ? needed(entry.write).flatMap(id => missing.get(id) ?? [])[0] : undefined;
    if (entry.refusal) sorted.stuck.push((cause = { refused: entry, held: [] }));
    else (cause?.held ?? sorted.moving).push(entry);
    if (cause) for (const id of provided(entry.write)) missing.set(id, cause);
  }
  return sorted;
}
