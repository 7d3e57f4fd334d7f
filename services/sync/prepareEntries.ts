import type { Showroom } from '../../domain/Showroom';
import type { Write } from '../../domain/writes';
import type { RecordDraft } from '../../repositories/RecordDraft';
import { newId } from '../../utils/newId';
import { checkedWrite, refuseDuplicatePhone } from './checkedWrite';
import type { DigestMemory } from './DigestMemory';
import { layWrite } from './overlay/layWrite';
import { Ledger } from './overlay/Ledger';
import type { QueuedWrite } from './QueuedWrite';

export interface SaveContext extends Pick<QueuedWrite, 'batch' | 'savedAt'> {
  showroom: Showroom;
  digests: DigestMemory;
}

function subjectOf(records: RecordDraft, { kind, id }: Write): string | undefined {
  const record = records.get(kind, id);
  if (!record || 'name' in record) return record?.name;
  const customerName = records.get('customers', record.customerId)?.name;
  return 'number' in record && record.number ? `${record.number} · ${customerName}` : customerName;
}

/** Tries a save on a copy of the records, so that what the device can already tell is wrong never enters the queue. */
export function prepareEntries(writes: Write[], { showroom, digests, batch, savedAt }: SaveContext): QueuedWrite[] {
  const ledger = new Ledger(showroom);
  return writes.map(checkedWrite).map(write => {
    const isUnsent = showroom.unsentIds.has(write.id) || ledger.unsentIds.has(write.id);
    const seenVersion = write.action === 'patch' && !isUnsent ? ledger.get(write.kind, write.id)?.updatedAt : undefined;
    const entry = { key: newId(), batch, savedAt, write, seenVersion, digestBefore: digests.pass(write, ledger) };
    const earlierSubject = subjectOf(ledger, write);
    layWrite(ledger, entry, showroom);
    if (write.kind === 'customers' && write.action !== 'delete' && write.body.phone)
      refuseDuplicatePhone(ledger.table('customers'), write.id);
    return { ...entry, subject: subjectOf(ledger, write) ?? earlierSubject ?? '' };
  });
}
