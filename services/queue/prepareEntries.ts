import { completionsOf } from '../../domain/followUps/transitions';
import type { LocalRecords } from '../../domain/LocalRecords';
import type { AnyRecord, RecordEditor } from '../../domain/RecordEditor';
import type { Customer, RecordKind } from '../../domain/records';
import { Refusal } from '../../domain/Refusal';
import { fieldsOf } from '../../domain/writeFields';
import type { Write } from '../../domain/writes';
import { newId } from '../../utils/newId';
import { OptimisticRecords, type Writer } from '../optimistic/OptimisticRecords';
import type { UndoSummaryStore } from '../optimistic/UndoSummaryStore';
import { checkedWrite } from './checkedWrite';
import type { QueuedWrite } from './QueuedWrite';

export interface SaveContext extends Pick<QueuedWrite, 'batch' | 'savedAt'>, Pick<Writer, 'deletedProducts'> {
  localRecords: LocalRecords;
  /** Those that have left the device, by id. A form that was open meanwhile can still be saved. */
  removedRecords: ReadonlyMap<string, AnyRecord>;
  summaries: UndoSummaryStore;
}

type FindRecord = (kind: RecordKind, id: string) => AnyRecord | undefined;

function namesOf(write: Write, find: FindRecord): Pick<QueuedWrite, 'subject' | 'customer'> {
  const record: { name?: string; number?: string | null; customerId?: string } = find(write.kind, write.id) ?? fieldsOf(write);
  const customerId = write.kind === 'customers' ? write.id : record.customerId;
  const found = customerId ? (find('customers', customerId) as Customer | undefined) : undefined;
  const ownName = write.kind === 'customers' && found ? undefined : (record.name ?? record.number);
  const subject = [ownName, found?.name].filter(Boolean).join(' · ');
  return { subject, customer: found && { id: found.id, name: found.name, phone: found.phone } };
}

function followUpOf(write: Write, record: AnyRecord | undefined, isUnsent: boolean): QueuedWrite['followUp'] {
  if (!record || !('dueAt' in record)) return undefined;
  const { channel, purpose, projectId, quotationId } = record;
  const previousId = isUnsent ? record.previousId : null;
  return previousId || write.action === 'complete' ? { previousId, channel, purpose, projectId, quotationId } : undefined;
}

/** An undo names the completion that the user saw, so that it cannot take back a colleague's that arrives first. */
function withNamedCompletion(write: Write, records: RecordEditor, userId: string): Write {
  const followUp = write.action === 'reopen' && !write.body?.completedAt && records.get('followUps', write.id);
  const completions = followUp ? completionsOf(followUp) : [];
  const completion = completions.findLast(({ completedBy }) => completedBy === userId) ?? completions.at(-1);
  return completion && write.action === 'reopen' ? { ...write, body: { completedAt: completion.undoInfo.requestedAt } } : write;
}

// The record is gone or has moved on. The write is queued all the same, so that what was typed is kept.
const LEFT_TO_SERVER = ['not_found', 'wrong_status'];

/** Tries a save on a copy of the records, so that what the user can put right now never enters the queue. */
export function prepareEntries(writes: Write[], context: SaveContext): QueuedWrite[] {
  const { localRecords, removedRecords, deletedProducts, summaries, batch, savedAt } = context;
  const records = new OptimisticRecords(localRecords, { ...localRecords, deletedProducts });
  const find: FindRecord = (kind, id) => records.get(kind, id) ?? localRecords[kind].get(id) ?? removedRecords.get(id);
  return writes.map(typed => {
    const write = withNamedCompletion(checkedWrite(typed), records, localRecords.me.id);
    const { kind, id } = write;
    const record = find(kind, id);
    const seenVersion = typed.action === 'patch' ? (typed.body.updatedAt ?? record?.updatedAt) : undefined;
    const followUp = followUpOf(write, record, localRecords.unsentIds.has(id) || !localRecords[kind].has(id));
    const entry = { key: newId(), batch, savedAt, write, seenVersion, followUp, digestBefore: summaries.track(write, records) };
    try {
      records.applyWrite(entry, { checksPhone: true });
    } catch (error) {
      if (!(error instanceof Refusal && LEFT_TO_SERVER.includes(error.answer.code))) throw error;
    }
    return { ...entry, ...namesOf(write, find) };
  });
}
