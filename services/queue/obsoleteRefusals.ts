// A refusal stops mattering when the user's own later saves, or a colleague's changes, have dealt with its cause.
import type { RecordTables } from '../../domain/LocalRecords';
import { readPhone } from '../../domain/phoneNumbers';
import { fieldsOf, withBody } from '../../domain/writeFields';
import type { Write } from '../../domain/writes';
import type { QueuedWrite } from './QueuedWrite';
import { laterEdits, partitionQueue, withLaterEdits, type RefusedWrite } from './partitionQueue';
import type { Replacement } from './WriteQueue';

export const unrefused = (entry: QueuedWrite): QueuedWrite => ({ ...entry, refusal: undefined });

/** Gives the refused write these values, and any held edit that would otherwise overwrite them. */
export function withValues(item: RefusedWrite, values: Record<string, unknown>): Replacement[] {
  const edits = laterEdits(item).map((entry): Replacement => {
    const overwritten = Object.entries(values).filter(([name]) => name in fieldsOf(entry.write));
    return [entry, { ...entry, write: withBody(entry.write, Object.fromEntries(overwritten)) }];
  });
  return [[item.refused, unrefused({ ...item.refused, write: withBody(item.refused.write, values) })], ...edits];
}

function droppedByDelete({ refused, held }: RefusedWrite, later: QueuedWrite[]): Replacement[] | undefined {
  const concerns = ({ write, customer }: QueuedWrite, id: string): boolean => write.id === id || customer?.id === id;
  const deletion = later.find(({ write }) => write.action === 'delete' && concerns(refused, write.id));
  if (!deletion) return undefined;
  return [refused, ...held].filter(entry => entry !== deletion && concerns(entry, deletion.write.id)).map(entry => [entry, null]);
}

function withCorrectedPhone(item: RefusedWrite): Replacement[] | undefined {
  const { write, refusal } = item.refused;
  const { phone } = fieldsOf(withLaterEdits(item));
  return refusal?.answer.code === 'duplicate_phone' && phone !== fieldsOf(write).phone ? withValues(item, { phone }) : undefined;
}

/** A refused edit gives up the fields that the user has set again since, so that sending it later cannot bring older text back. */
function withoutOverwrittenFields({ refused, held }: RefusedWrite, later: QueuedWrite[]): Replacement[] | undefined {
  const { write } = refused;
  if (write.action !== 'patch' || write.kind === 'followUps' || 'status' in write.body) return undefined;
  const edits = later.filter(entry => entry.write.id === write.id && entry.write.action === 'patch' && !held.includes(entry));
  const overwritten = new Set(edits.flatMap(entry => Object.keys(fieldsOf(entry.write))));
  const kept = Object.entries(write.body).filter(([name]) => !overwritten.has(name));
  if (kept.length === Object.keys(write.body).length) return undefined;
  return [[refused, kept.length ? unrefused({ ...refused, write: { ...write, body: Object.fromEntries(kept) } as Write }) : null]];
}

export function resolvedByLaterSaves(entries: readonly QueuedWrite[]): Replacement[] {
  return partitionQueue(entries).needsAttention.flatMap((item): Replacement[] => {
    const { refused } = item;
    const { status = 0, answer } = refused.refusal ?? {};
    // Release 0.1 set these aside. A server fault is now retried, and a delete that came too late becomes a notice.
    if (status >= 500 || answer?.code === 'has_quotations') return [[refused, unrefused(refused)]];
    const later = entries.slice(entries.indexOf(refused) + 1).filter(entry => !entry.refusal);
    return droppedByDelete(item, later) ?? withCorrectedPhone(item) ?? withoutOverwrittenFields(item, later) ?? [];
  });
}

/** Retries a refused write when a sync has brought its record back, or has changed who has its duplicate phone. */
export function resolvedBySync(entries: readonly QueuedWrite[], before: RecordTables, after: RecordTables, country: string): Replacement[] {
  const refused = entries.filter(entry => entry.refusal);
  const changes = refused.length ? after.customers.changesSince(before.customers) : [];
  const isResolved = ({ write, customer, refusal }: QueuedWrite): boolean => {
    if (refusal?.status === 404) {
      const isBack = (kind: Write['kind'], id = ''): boolean => after[kind].has(id) && !before[kind].has(id);
      return isBack(write.kind, write.id) || isBack('customers', customer?.id);
    }
    if (refusal?.answer.code !== 'duplicate_phone') return false;
    const phone = readPhone(String(fieldsOf(write).phone), country).value;
    return changes.some(change => (change.before?.phoneE164 === phone) !== (change.after?.phoneE164 === phone));
  };
  return refused.filter(isResolved).map(entry => [entry, unrefused(entry)]);
}
