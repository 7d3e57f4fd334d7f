import type { LocalRecords } from '../../domain/LocalRecords';
import type { RecordEditor } from '../../domain/RecordEditor';
import type { Write } from '../../domain/writes';
import { newId } from '../../utils/newId';
import { layWrite } from '../optimistic/layWrite';
import { Ledger } from '../optimistic/Ledger';
import type { SummaryMemory } from '../optimistic/SummaryMemory';
import { checkedWrite, refuseDuplicatePhone } from './checkedWrite';
import type { QueuedWrite } from './QueuedWrite';

export interface SaveContext extends Pick<QueuedWrite, 'batch' | 'savedAt'> {
  localRecords: LocalRecords;
  summaries: SummaryMemory;
}

function subjectOf(records: RecordEditor, { kind, id }: Write): string | undefined {
  const record = records.get(kind, id);
  if (!record || 'name' in record) return record?.name;
  const customerName = records.get('customers', record.customerId)?.name;
  return 'number' in record && record.number ? `${record.number} · ${customerName}` : customerName;
}

/** Tries a save on a copy of the records, so that what the device can already tell is wrong never enters the queue. */
export function prepareEntries(writes: Write[], { localRecords, summaries, batch, savedAt }: SaveContext): QueuedWrite[] {
  const ledger = new Ledger(localRecords);
  return writes.map(checkedWrite).map(write => {
    const isUnsent = localRecords.unsentIds.has(write.id) || ledger.unsentIds.has(write.id);
    const seenVersion = write.action === 'patch' && !isUnsent ? ledger.get(write.kind, write.id)?.updatedAt : undefined;
    const entry = { key: newId(), batch, savedAt, write, seenVersion, digestBefore: summaries.pass(write, ledger) };
    const earlierSubject = subjectOf(ledger, write);
    layWrite(ledger, entry, localRecords);
    if (write.kind === 'customers' && write.action !== 'delete' && write.body.phone)
      refuseDuplicatePhone(ledger.table('customers'), write.id);
    return { ...entry, subject: subjectOf(ledger, write) ?? earlierSubject ?? '' };
  });
}
