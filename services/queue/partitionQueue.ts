import { fieldsOf, isDraftEdit, withBody } from '../../domain/writeFields';
import { idsMadeBy, idsNeededBy, type Write } from '../../domain/writes';
import type { QueuedWrite } from './QueuedWrite';

export interface RefusedWrite {
  refused: QueuedWrite;
  /** Later writes that cannot be sent until the refused one is. */
  held: QueuedWrite[];
}

export interface PartitionedQueue {
  /** On their way, in order. */
  sendable: QueuedWrite[];
  needsAttention: RefusedWrite[];
}

/** What is missing while this write waits: the records that it makes, a completion to undo, and what its refusal showed to be gone. */
function missingAfter({ write, refusal }: QueuedWrite): string[] {
  return [
    ...idsMadeBy(write),
    ...(write.action === 'complete' ? [`completion ${write.id}`] : []),
    ...(refusal?.status === 404 ? [`record ${write.id}`] : []),
    ...(refusal?.answer.code === 'wrong_status' && isDraftEdit(write) ? [`draft ${write.id}`] : []),
  ];
}

const neededBy = (write: Write): string[] => [
  ...idsNeededBy(write),
  `record ${write.id}`,
  ...(write.action === 'reopen' ? [`completion ${write.id}`] : []),
  ...(isDraftEdit(write) ? [`draft ${write.id}`] : []),
];

export function partitionQueue(entries: readonly QueuedWrite[]): PartitionedQueue {
  const parts: PartitionedQueue = { sendable: [], needsAttention: [] };
  const missing = new Map<string, RefusedWrite>();
  for (const entry of entries) {
    const mayWait = missing.size > 0 && !entry.refusal && !entry.delivered;
    let cause = mayWait ? neededBy(entry.write).flatMap(id => missing.get(id) ?? [])[0] : undefined;
    if (entry.refusal) parts.needsAttention.push((cause = { refused: entry, held: [] }));
    else (cause?.held ?? parts.sendable).push(entry);
    if (cause) for (const id of missingAfter(entry)) missing.set(id, cause);
  }
  return parts;
}

/** The held edits of the refused write's own record. */
export const laterEdits = ({ refused, held }: RefusedWrite): QueuedWrite[] =>
  held.filter(({ write }) => write.id === refused.write.id && write.action === 'patch');

/** The refused write as the user last left its record. */
export const withLaterEdits = (item: RefusedWrite): Write =>
  laterEdits(item).reduce((merged, { write }) => withBody(merged, fieldsOf(write)), item.refused.write);
