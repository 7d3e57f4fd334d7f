import { completionsOf } from '../../domain/followUps/transitions';
import type { LocalRecords } from '../../domain/LocalRecords';
import type { RecordEditor } from '../../domain/RecordEditor';
import { Refusal } from '../../domain/Refusal';
import type { Write } from '../../domain/writes';
import { newId } from '../../utils/newId';
import { OptimisticRecords, type Writer } from '../optimistic/OptimisticRecords';
import type { SummaryMemory } from '../optimistic/SummaryMemory';
import { checkedWrite } from './checkedWrite';
import type { QueuedWrite } from './QueuedWrite';

export interface SaveContext extends Pick<QueuedWrite, 'batch' | 'savedAt'>, Pick<Writer, 'deletedProducts'> {
  localRecords: LocalRecords;
  summaries: SummaryMemory;
}

function subjectOf(records: RecordEditor, { kind, id }: Write): string | undefined {
  const record = records.get(kind, id);
  if (!record || 'name' in record) return record?.name;
  const customerName = records.get('customers', record.customerId)?.name;
  return 'number' in record && record.number ? `${record.number} · ${customerName}` : customerName;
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
export function prepareEntries(writes: Write[], { localRecords, deletedProducts, summaries, batch, savedAt }: SaveContext): QueuedWrite[] {
  const records = new OptimisticRecords(localRecords, { ...localRecords, deletedProducts });
  return writes.map(typed => {
    const write = withNamedCompletion(checkedWrite(typed), records, localRecords.me.id);
    const isUnsent = localRecords.unsentIds.has(write.id) || records.unsentIds.has(write.id);
    const seenVersion =
      typed.action === 'patch' && !isUnsent ? (typed.body.updatedAt ?? records.get(write.kind, write.id)?.updatedAt) : undefined;
    const entry = { key: newId(), batch, savedAt, write, seenVersion, digestBefore: summaries.pass(write, records) };
    const earlierSubject = subjectOf(records, write);
    try {
      records.applyWrite(entry, { checksPhone: true });
    } catch (error) {
      if (!(error instanceof Refusal && LEFT_TO_SERVER.includes(error.answer.code))) throw error;
    }
    return { ...entry, subject: subjectOf(records, write) ?? earlierSubject ?? '' };
  });
}
