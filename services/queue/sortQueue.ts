import type { Write } from '../../domain/writes';
import { idsMadeBy, idsNeededBy } from '../../domain/writes';
import type { QueuedWrite } from './QueuedWrite';

const UNDO = 'undo:';

/** What a later write could need of this one: the records that it makes, and a completion to undo. */
const provided = (write: Write): string[] => [...idsMadeBy(write), ...(write.action === 'complete' ? [UNDO + write.id] : [])];
const needed = (write: Write): string[] => [...idsNeededBy(write), ...(write.action === 'reopen' ? [UNDO + write.id] : [])];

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
