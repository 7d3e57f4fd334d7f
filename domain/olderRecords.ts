// Gives what release 0.1 stored the fields that were added since. The server's migration then works out the ones
// that need more than the record itself, and its next sync brings those to a device.
import type { Business, Customer, FollowUp, Quotation, RecordKind, RecordTypes } from './records';
import { BUSINESS_DEFAULTS } from './requests/businessRequests';

type Added<Item, Fields extends keyof Item> = (record: Omit<Item, Fields>, business: Pick<Business, 'country'>) => Item;

export const upgradedBusiness = (business: Business): Business => ({ ...BUSINESS_DEFAULTS, ...business });

const customer: Added<
  Customer,
  'otherPhone' | 'otherPhoneName' | 'otherPhoneE164' | 'lastNoteAt' | 'lastUndecidedAt' | 'hasUnrecordedOrder'
> = record => ({
  ...record,
  otherPhone: null,
  otherPhoneName: null,
  otherPhoneE164: null,
  lastNoteAt: record.lastNote ? record.lastContactAt : null,
  lastUndecidedAt: null,
  hasUnrecordedOrder: false,
});

const quotation: Added<Quotation, 'rejectedAt' | 'lostReason' | 'firstCreatedBy' | 'firstCreatedAt' | 'firstSentAt' | 'statusBefore'> = (
  { parties, ...record },
  { country }
) => ({
  ...record,
  parties: parties && { ...parties, business: { ...parties.business, country, taxName: null, taxNumber: null }, salesperson: null },
  rejectedAt: null,
  lostReason: null,
  firstCreatedBy: record.createdBy,
  firstCreatedAt: record.createdAt,
  firstSentAt: record.sentAt,
  statusBefore: null,
});

type FollowUpFields = 'lostReason' | 'undoInfo' | 'otherCompletions' | 'scheduledAt' | 'moveCount' | 'missed' | 'withdrawn' | 'ownerNote';

const followUp: Added<FollowUp, FollowUpFields> = record => ({
  ...record,
  lostReason: null,
  undoInfo: record.completedAt
    ? { requestedAt: record.completedAt, receivedAt: record.updatedAt, nextId: null, wasCancelled: false }
    : null,
  otherCompletions: [],
  scheduledAt: record.dueAt < record.createdAt ? record.dueAt : record.createdAt,
  moveCount: 0,
  missed: null,
  withdrawn: false,
  ownerNote: null,
});

/** A record of today's format comes back as it is. */
export function upgradedRecord<Kind extends RecordKind>(
  kind: Kind,
  record: RecordTypes[Kind],
  business: Pick<Business, 'country'>
): RecordTypes[Kind] {
  const stored: object = record;
  if (kind === 'customers' && !('otherPhone' in stored)) return customer(stored as Customer, business) as RecordTypes[Kind];
  if (kind === 'projects' && !('createdBy' in stored)) return { ...record, createdBy: null };
  if (kind === 'quotations' && !('firstCreatedAt' in stored)) return quotation(stored as Quotation, business) as RecordTypes[Kind];
  if (kind === 'followUps' && !('moveCount' in stored)) return followUp(stored as FollowUp, business) as RecordTypes[Kind];
  return record;
}
