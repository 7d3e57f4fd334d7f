// A customer's digest sums up history that the device does not keep, so queued writes can only adjust it.
import { afterContact, closesInquiry, FRESH_DIGEST, isActiveProject, isOpenInquiry, type ContactDigest } from '../../../domain/inquiry';
import { OPEN_QUOTATION_STATUSES } from '../../../domain/quotationStatus';
import type { Customer, CustomerDigest, FollowUp } from '../../../domain/records';
import type { Ledger } from './Ledger';

type OutcomeDigest = ContactDigest & Pick<CustomerDigest, 'closedByOutcome'>;

const withContact = (digest: OutcomeDigest, contact: FollowUp): OutcomeDigest => ({
  ...afterContact(digest, contact),
  closedByOutcome: closesInquiry(contact.result),
});

export const digestAfterContact = (customer: Customer, contact: FollowUp): Partial<Customer> =>
  (contact.completedAt ?? '') < (customer.lastContactAt ?? '') ? {} : withContact(customer, contact);

/** Starts from the digest as it was before the completion, if this device made it, and adds the contacts known since. */
export function digestAfterUndo(ledger: Ledger, customer: Customer, undone: FollowUp, before = FRESH_DIGEST): Partial<Customer> {
  const followUps = ledger.ofCustomer('followUps', customer.id);
  const contacts = followUps
    .filter(({ status, completedAt }) => status === 'done' && (completedAt ?? '') > (before.lastContactAt ?? ''))
    .sort((a, b) => Date.parse(a.completedAt ?? '') - Date.parse(b.completedAt ?? ''));
  const { lastResult, lastNote, lastContactAt, noAnswerRun } = contacts.reduce(withContact, before);
  if ((undone.completedAt ?? '') < (customer.lastContactAt ?? '') && lastContactAt !== customer.lastContactAt) return {};
  // Unless it was only a logged contact, the undone follow-up is pending again, and may be what reopened the inquiry.
  const made = [...followUps.filter(({ status }) => status === 'pending'), ...ledger.ofCustomer('projects', customer.id)];
  const wasClosed = contacts.length ? closesInquiry(lastResult) : before.closedByOutcome;
  const closedByOutcome = wasClosed && made.every(({ createdAt }) => createdAt < (lastContactAt ?? ''));
  return { lastResult, lastNote, lastContactAt, noAnswerRun, closedByOutcome };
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
