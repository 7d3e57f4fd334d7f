import { LIMITS } from '../../domain/limits';
import { definitionOf, idsMadeBy, requestBodyOf } from '../../domain/writes';
import type { QueuedWrite } from './QueuedWrite';

const FEWEST_WRITES = 4;
/** Small enough to get through on a weak signal before the time-out. */
const MOST_CHARACTERS = 32_000;

/** The first writes, if enough of them can go in one request. A patch cannot follow a write that may change its record's version. */
export function nextBulkWrites(waiting: readonly QueuedWrite[]): QueuedWrite[] {
  const bulk: QueuedWrite[] = [];
  const changedIds = new Set<string>();
  let hasSideEffects = false;
  let room = MOST_CHARACTERS;
  for (const entry of waiting.slice(0, LIMITS.writesInRun)) {
    const { write } = entry;
    room -= JSON.stringify(write).length;
    if (room < 0 || (write.action === 'patch' && (hasSideEffects || changedIds.has(write.id)))) break;
    bulk.push(entry);
    for (const id of [write.id, ...idsMadeBy(write)]) changedIds.add(id);
    hasSideEffects ||= definitionOf(write).affectsOthers(requestBodyOf(write));
  }
  return bulk.length < FEWEST_WRITES ? [] : bulk;
}
