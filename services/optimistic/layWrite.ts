import type { LocalRecords } from '../../domain/LocalRecords';
import { newId } from '../../utils/newId';
import type { QueuedWrite } from '../queue/QueuedWrite';
import { linksOf } from '../queue/sortQueue';
import { layFollowUp } from './layFollowUp';
import { layQuotation } from './layQuotation';
import { layCustomer, layProduct, layProject } from './layRecords';
import type { Ledger } from './Ledger';

export type Writer = Pick<LocalRecords, 'me' | 'business' | 'staff'>;

/**
 * Does to the device's records what the server will do to its own. Where the records already hold the effect
 * (the answer was lost, but a sync brought it) or the target is gone, it does nothing. Throws RuleError.
 */
export function layWrite(
  ledger: Ledger,
  entry: Pick<QueuedWrite, 'write' | 'savedAt' | 'digestBefore'>,
  { business, me, staff }: Writer
): void {
  const { write, savedAt: at, digestBefore } = entry;
  const step = { ledger, business, staff, userId: me.id, at, newId, digestBefore };
  for (const id of [write.id, linksOf(write).next?.id]) if (id) ledger.unsentIds.add(id);
  switch (write.kind) {
    case 'customers':
      return layCustomer({ ...write, kind: write.kind }, step);
    case 'projects':
      return layProject({ ...write, kind: write.kind }, step);
    case 'products':
      return layProduct({ ...write, kind: write.kind }, step);
    case 'quotations':
      return layQuotation({ ...write, kind: write.kind }, step);
    case 'followUps':
      return layFollowUp(write, step);
  }
}
