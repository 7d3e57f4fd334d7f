// Keeps each customer's summary true to their history. A change here reaches devices but leaves `updatedAt` alone.
import { isDeepStrictEqual } from 'node:util';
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
import { PROJECT_STATUSES } from '../../domain/vocabulary';
import { flagOf } from '../database/tables';
import { contactsOf, insertContact, newestByStatus, setHasNextStep, type NewestOfStatus } from '../repositories/customerFacts';
import { replaceRecord } from '../repositories/records';
import type { ChildKind, WriteScope } from '../repositories/scope';

const ACTIVE_PROJECT_STATUSES = PROJECT_STATUSES.filter(status => isActiveProject({ status }));

function newestOf(facts: NewestOfStatus[], kind: ChildKind, statuses?: readonly string[]): string | null {
  const matching = facts.filter(fact => fact.kind === kind && (statuses?.includes(fact.status) ?? true));
  return matching.reduce<string | null>((newest, { createdAt }) => (newest && newest > createdAt ? newest : createdAt), null);
}

/** Works the summary out afresh. `customer` is the record as it is stored now. */
export async function refreshSummary(scope: WriteScope, customer: Customer): Promise<Customer> {
  const facts = await newestByStatus(scope, customer.id);
  const contacts = await contactsOf(scope, customer.id);
  const last = contacts.at(-1);
  const standing = {
    // "Since" goes by arrival: a follow-up made and completed offline is created after its own completion time.
    closedByOutcome: last !== undefined && closesInquiry(last.result) && facts.every(fact => Date.parse(fact.createdAt) < last.stamp),
    hasQuotations: newestOf(facts, 'quotations') !== null,
    lastDecidedAt: newestOf(facts, 'quotations', ['accepted', 'rejected']),
  };
  const openInquiry = isOpenInquiry({
    ...standing,
    archived: customer.archived,
    hasProjects: newestOf(facts, 'projects') !== null,
    hasActiveProject: newestOf(facts, 'projects', ACTIVE_PROJECT_STATUSES) !== null,
    newestOpenQuotationAt: newestOf(facts, 'quotations', OPEN_QUOTATION_STATUSES),
  });
  const refreshed = { ...customer, ...contacts.reduce<ContactSummary>(afterContact, NEW_INQUIRY_SUMMARY), ...standing, openInquiry };
  if (!isDeepStrictEqual(refreshed, customer)) await replaceRecord(scope, 'customers', customer, refreshed);
  await setHasNextStep(scope, customer.id, flagOf(newestOf(facts, 'followUps', ['pending']) !== null));
  return refreshed;
}

/** `chained` is a pending follow-up giving way to its successor, which usually moves nothing but the last contact. */
export async function recordContact(scope: WriteScope, customer: Customer, done: FollowUp, chained: boolean): Promise<void> {
  const contact = afterContact(customer, done);
  await insertContact(scope, done, contact.lastNote);
  const isNewest = (contact.lastContactAt ?? '') >= (customer.lastContactAt ?? '');
  if (chained && isNewest && !customer.closedByOutcome) await replaceRecord(scope, 'customers', customer, { ...customer, ...contact });
  else await refreshSummary(scope, customer);
}
