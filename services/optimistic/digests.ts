// A customer's summary sums up history that the device does not keep, so queued writes can only adjust it.
import {
  afterContact,
  closesInquiry,
  isActiveProject,
  isOpenInquiry,
  NEW_INQUIRY_SUMMARY,
  type ContactSummary,
} from '../../domain/inquiry';
import { OPEN_QUOTATION_STATUSES } from '../../domain/quotationStatus';
import type { Customer, FollowUp } from '../../domain/records';
import { compareText } from '../../domain/sortedRecords';
import type { Ledger } from './Ledger';

export function digestAfterContact(customer: Customer, contact: FollowUp): Partial<Customer> {
  if ((contact.completedAt ?? '') < (customer.lastContactAt ?? '')) return {};
  return { ...afterContact(customer, contact), closedByOutcome: closesInquiry(contact.result) };
}

/** Whether the last outcome ended the inquiry with nothing made since. For when a later record has just been taken away. */
function isClosedByOutcome(ledger: Ledger, { id, lastResult, lastContactAt }: Customer): boolean {
  if (!closesInquiry(lastResult)) return false;
  const followUps = ledger.ofCustomer('followUps', id);
  // The server goes by when the outcome reached it, which is later than its own time if it was saved offline.
  const arrivedAt = followUps.find(({ completedAt }) => completedAt === lastContactAt)?.updatedAt ?? '';
  const scheduled = followUps.filter(({ logged, previousId, status }) => !logged && !(previousId && status === 'cancelled'));
  const made = [...scheduled, ...ledger.ofCustomer('projects', id), ...ledger.ofCustomer('quotations', id)];
  return made.every(({ createdAt }) => createdAt < arrivedAt || createdAt < (lastContactAt ?? ''));
}

/** Starts from the summary as it was before the completion, if this device made it, and adds the contacts known since. */
export function digestAfterUndo(ledger: Ledger, customer: Customer, undone: FollowUp, remembered = NEW_INQUIRY_SUMMARY): Partial<Customer> {
  const done = ledger.ofCustomer('followUps', customer.id).filter(({ status }) => status === 'done');
  const contacts = done
    .filter(({ completedAt }) => (completedAt ?? '') > (remembered.lastContactAt ?? ''))
    .sort((a, b) => compareText(a.completedAt ?? '', b.completedAt ?? ''));
  const { lastResult, lastNote, lastContactAt, noAnswerRun } = contacts.reduce<ContactSummary>(afterContact, remembered);
  const missesLatest = undone.completedAt !== customer.lastContactAt && lastContactAt !== customer.lastContactAt;
  const digest = missesLatest ? {} : { lastResult, lastNote, lastContactAt, noAnswerRun };
  return { ...digest, closedByOutcome: isClosedByOutcome(ledger, { ...customer, ...digest }) };
}

/** After a project or a draft is deleted. */
export function reconsiderOutcome(ledger: Ledger, customerId: string): void {
  const customer = ledger.get('customers', customerId);
  if (customer) ledger.stir(customerId, { closedByOutcome: customer.closedByOutcome || isClosedByOutcome(ledger, customer) });
}

export function settleInquiry(ledger: Ledger, customerId: string): void {
  const customer = ledger.get('customers', customerId);
  if (!customer) return;
  const projects = ledger.ofCustomer('projects', customerId);
  const open = ledger.ofCustomer('quotations', customerId).filter(({ status }) => OPEN_QUOTATION_STATUSES.includes(status));
  const openInquiry = isOpenInquiry({
    ...customer,
    hasProjects: projects.length > 0,
    hasActiveProject: projects.some(isActiveProject),
    newestOpenQuotationAt: open.reduce<string | null>((newest, { createdAt }) => (createdAt > (newest ?? '') ? createdAt : newest), null),
  });
  if (openInquiry !== customer.openInquiry) ledger.put('customers', { ...customer, openInquiry });
}
