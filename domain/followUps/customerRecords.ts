// One customer's records, found without going through everyone's.
import type { RecordTables } from '../LocalRecords';
import type { Completion, Customer, FollowUp, Project, Quotation } from '../records';
import type { RecordTable } from '../RecordTable';
import { compareText, partitionPoint, sortedIndex } from '../sortedRecords';
import { completionsOf } from './transitions';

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

const CONTACTS_RECALLED = 3;

export type PastContact = Pick<Completion, 'completedAt' | 'result' | 'outcome'> & Partial<Pick<FollowUp, 'channel'>>;

/** Newest first. Where the device lacks the history, the customer's own summary gives the last contact and the last note. */
export function recentContacts(followUps: RecordTables['followUps'], customer: Customer): PastContact[] {
  const { lastContactAt, lastResult, lastNoteAt, lastNote } = customer;
  const contacts: PastContact[] = followUpsOf(followUps, customer.id).flatMap(followUp =>
    completionsOf(followUp).map(completion => ({ ...completion, channel: followUp.channel }))
  );
  for (const completedAt of new Set([lastContactAt, lastNoteAt])) {
    if (!completedAt || contacts.some(contact => contact.completedAt === completedAt)) continue;
    contacts.push({
      completedAt,
      result: completedAt === lastContactAt ? lastResult : null,
      outcome: completedAt === lastNoteAt ? lastNote : null,
    });
  }
  return contacts.sort((a, b) => compareText(b.completedAt, a.completedAt)).slice(0, CONTACTS_RECALLED);
}
