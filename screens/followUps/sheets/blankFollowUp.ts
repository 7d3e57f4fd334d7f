import { newFollowUp } from '../../../domain/followUps/transitions';
import { NEW_INQUIRY_SUMMARY } from '../../../domain/inquiry';
import { stampsOf, type WriteContext } from '../../../domain/recordChanges';
import type { Customer } from '../../../domain/records';
import type { FollowUpWithCustomer } from '../../../stores/followUpSheets';

const at = new Date(0).toISOString();
const nobody: WriteContext = { business: { id: '', country: '', taxPercent: '0' }, userId: '', at, newId: () => '' };

const customer: Customer = {
  ...{ id: '', name: '', phone: '', phoneE164: '', assignedUserId: '', createdBy: '', type: 'walk_in', archived: false },
  ...{ email: null, address: null, source: null, notes: null, otherPhone: null, otherPhoneName: null, otherPhoneE164: null },
  ...stampsOf(nobody),
  ...NEW_INQUIRY_SUMMARY,
};

/** What a kept sheet is drawn for while it is out of sight, so that it holds nobody's name or note. */
export const BLANK_FOLLOW_UP: FollowUpWithCustomer = {
  customer,
  followUp: newFollowUp({ id: '', customerId: '', dueAt: at, channel: 'call' }, customer, nobody),
};
