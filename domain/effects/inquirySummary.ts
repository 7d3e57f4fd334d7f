// Keeps each customer's summary true to their history. A device lacks old contacts and quotations, so what those
// decided is kept unless the write itself changes it.
import { completionsOf } from '../followUps/transitions';
import {
  afterContact,
  closesInquiry,
  hasUnrecordedOrder,
  isActiveProject,
  isOpenInquiry,
  NEW_INQUIRY_SUMMARY,
  type ContactSummary,
} from '../inquiry';
import { OPEN_QUOTATION_STATUSES } from '../quotationStatus';
import type { Completion, Customer, InquirySummary } from '../records';
import { compareText } from '../sortedRecords';
import type { QuotationStatus } from '../vocabulary';
import type { EffectContext } from './EffectContext';

const latest = (times: (string | null)[]): string | null => times.reduce((a, b) => ((b ?? '') > (a ?? '') ? b : a), null);

/** After a change to the customer's projects, quotations, last outcome or archiving. */
export function refreshInquiry({ records, source }: EffectContext, customerId: string, known: Partial<InquirySummary> = {}): Customer {
  const customer = { ...records.require('customers', customerId), ...known };
  const [projects, quotations] = [records.ofCustomer('projects', customerId), records.ofCustomer('quotations', customerId)];
  const seenTimes = new Set<string | null>(source.ofCustomer('quotations', customerId).map(({ createdAt }) => createdAt));
  const newest = (statuses: readonly QuotationStatus[], earlier: string | null): string | null =>
    latest([seenTimes.has(earlier) ? null : earlier, ...quotations.map(each => (statuses.includes(each.status) ? each.createdAt : null))]);

  const lastDecidedAt = newest(['accepted', 'rejected'], customer.lastDecidedAt);
  const lastUndecidedAt = newest(OPEN_QUOTATION_STATUSES, customer.lastUndecidedAt);
  const hasQuotations = !!(known.hasQuotations || quotations.length || lastDecidedAt || lastUndecidedAt);
  const quoted = { lastDecidedAt, lastUndecidedAt, hasQuotations };

  return records.saveSummary(customerId, {
    ...known,
    ...quoted,
    openInquiry: isOpenInquiry({
      ...customer,
      ...quoted,
      hasProjects: projects.length > 0,
      hasActiveProject: projects.some(isActiveProject),
    }),
    hasUnrecordedOrder: hasUnrecordedOrder({ ...customer, ...quoted }, quotations),
  });
}

/** A new project, quotation or follow-up opens an inquiry that an outcome had closed. */
export const reopenInquiry = (context: EffectContext, customerId: string): Customer =>
  refreshInquiry(context, customerId, { closedByOutcome: false });

/** Oldest first. */
const contactsOf = ({ records }: EffectContext, customerId: string): Completion[] =>
  records
    .ofCustomer('followUps', customerId)
    .flatMap(completionsOf)
    .sort((a, b) => compareText(a.completedAt, b.completedAt) || compareText(a.undoInfo.receivedAt, b.undoInfo.receivedAt));

/** After a later record has been taken away: the last outcome closes the inquiry again if nothing else was made since. */
export function reconsiderOutcome(context: EffectContext, customerId: string, known: Partial<InquirySummary> = {}): Customer {
  const { records } = context;
  const { lastResult, lastContactAt } = records.require('customers', customerId);
  if (!closesInquiry(lastResult)) return refreshInquiry(context, customerId, { ...known, closedByOutcome: false });
  // "Since" goes by arrival: what was made offline before the contact is created after the contact's own time.
  const contact = contactsOf(context, customerId).findLast(({ completedAt }) => completedAt === lastContactAt);
  const arrivedAt = contact?.undoInfo.receivedAt ?? lastContactAt ?? '';
  const made = [
    ...records.ofCustomer('followUps', customerId).filter(({ logged, withdrawn }) => !logged && !withdrawn),
    ...records.ofCustomer('projects', customerId),
    ...records.ofCustomer('quotations', customerId).filter(({ status }) => status !== 'accepted'),
  ];
  return refreshInquiry(context, customerId, { ...known, closedByOutcome: made.every(({ createdAt }) => createdAt < arrivedAt) });
}

function recounted(context: EffectContext, customerId: string): ContactSummary {
  const start = { ...NEW_INQUIRY_SUMMARY, ...context.earlierSummary };
  const since = contactsOf(context, customerId).filter(({ completedAt }) => completedAt > (start.lastContactAt ?? ''));
  return since.reduce<ContactSummary>(afterContact, start);
}

/** After the note of the contact made at `changedAt` was added, corrected or taken back. */
export function recountLastNote(context: EffectContext, customerId: string, changedAt: string): void {
  const { lastNote, lastNoteAt } = recounted(context, customerId);
  const known = context.records.require('customers', customerId).lastNoteAt ?? '';
  if (known === changedAt || (lastNoteAt ?? '') >= known) context.records.saveSummary(customerId, { lastNote, lastNoteAt });
}

/** After the contact made at `changedAt` was taken back, or arrived out of order. */
export function recountContacts(context: EffectContext, customerId: string, changedAt: string): void {
  const { lastResult, lastContactAt, noAnswerRun } = recounted(context, customerId);
  const known = context.records.require('customers', customerId).lastContactAt;
  if (known === changedAt || known === lastContactAt) context.records.saveSummary(customerId, { lastResult, lastContactAt, noAnswerRun });
  recountLastNote(context, customerId, changedAt);
}

/** `hasNextStep` says whether the same write scheduled a follow-up. */
export function countContact(context: EffectContext, customerId: string, contact: Completion, hasNextStep: boolean): void {
  const before = context.records.require('customers', customerId);
  const isNewest = contact.completedAt >= (before.lastContactAt ?? '');
  if (isNewest) context.records.saveSummary(customerId, afterContact(before, contact));
  else recountContacts(context, customerId, contact.completedAt);

  const closedByOutcome = !hasNextStep && (isNewest ? closesInquiry(contact.result) : before.closedByOutcome);
  // Most contacts change nothing else, and are spared reading the customer's projects and quotations.
  const concernsOrder = before.lastResult === 'ordered' || contact.result === 'ordered';
  if (concernsOrder || closedByOutcome !== before.closedByOutcome) refreshInquiry(context, customerId, { closedByOutcome });
}
