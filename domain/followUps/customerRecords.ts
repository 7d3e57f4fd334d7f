// One customer's records, found without going through everyone's.
import type { RecordTables } from '../LocalRecords';
import type { FollowUp, Project, Quotation } from '../records';
import type { RecordTable } from '../RecordTable';
import { partitionPoint, sortedIndex } from '../sortedRecords';

type Owned = { id: string; customerId: string };

function byCustomer<Item extends Owned>(orderOf: (item: Item) => string): (table: RecordTable<Item>, customerId: string) => Item[] {
  const sorted = sortedIndex<Item>(item => item.customerId + orderOf(item));
  return (table, customerId) => {
    const all = sorted(table);
    const start = partitionPoint(all, item => item.customerId < customerId);
    const end = partitionPoint(all, item => item.customerId <= customerId);
    return all.slice(start, end);
  };
}

/** In due order. */
export const followUpsOf = byCustomer<FollowUp>(({ dueAt }) => dueAt);
/** Oldest first. */
export const quotationsOf = byCustomer<Quotation>(({ createdAt }) => createdAt);
export const projectsOf = byCustomer<Project>(({ createdAt }) => createdAt);

export const pendingOf = (followUps: RecordTables['followUps'], customerId: string): FollowUp[] =>
  followUpsOf(followUps, customerId).filter(({ status }) => status === 'pending');

/** The earliest one about the quotation, or else the customer's earliest that is about no other. */
export function nextFollowUpFor(followUps: RecordTables['followUps'], quotation: Owned): FollowUp | undefined {
  const pending = pendingOf(followUps, quotation.customerId);
  return pending.find(({ quotationId }) => quotationId === quotation.id) ?? pending.find(({ quotationId }) => !quotationId);
}
