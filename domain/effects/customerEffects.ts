import { refusals } from '../../locales/en/refusals';
import { maySeeCustomer } from '../access';
import type { WriteAnswer } from '../answers';
import { newCustomer, patchedCustomer } from '../recordChanges';
import type { Customer } from '../records';
import { conflictError, Refusal } from '../Refusal';
import type { CustomerCreate, CustomerPatch } from '../requests/customerRequests';
import { chooseAssignee, reassignCustomer } from './assignees';
import type { EffectContext } from './EffectContext';
import { logEvent, replacedText } from './events';
import { refreshInquiry } from './inquirySummary';
import { patched, written } from './lateWrites';

function checkPhoneIsFree({ source, user }: EffectContext, customer: Customer): void {
  const existing = source.otherCustomerWithPhone(customer);
  if (!existing) return;
  const details = maySeeCustomer(user, existing)
    ? { message: refusals.duplicatePhone(existing.name), existingId: existing.id }
    : { message: refusals.colleaguesPhone };
  throw new Refusal(409, { code: 'duplicate_phone', ...details });
}

export function createCustomer(context: EffectContext, request: CustomerCreate): WriteAnswer<Customer> {
  const typed = newCustomer(request, context);
  const assignee = typed.assignedUserId === context.userId ? context.user : chooseAssignee(context, typed.assignedUserId);
  checkPhoneIsFree(context, typed);
  const customer = context.records.add('customers', { ...typed, assignedUserId: assignee.id });
  logEvent(context, 'customers', customer, { event: 'created' });
  return written(customer);
}

function textsOf({ name, phone, otherPhone, otherPhoneName, email, address, source, notes }: Customer): Record<string, string | null> {
  return { name, phone, otherPhone, otherPhoneName, email, address, source, notes };
}

export function editCustomer(context: EffectContext, id: string, patch: CustomerPatch): WriteAnswer<Customer> {
  const before = context.records.require('customers', id);
  const { assignedUserId = before.assignedUserId, updatedAt: _seen, ...edits } = patch;
  const current =
    assignedUserId === before.assignedUserId ? before : reassignCustomer(context, before, chooseAssignee(context, assignedUserId));
  if (!Object.keys(edits).length) return patched(current, before, patch);

  const edited = context.records.save('customers', patchedCustomer(current, edits, context));
  if (edited.phoneE164 !== before.phoneE164) checkPhoneIsFree(context, edited);
  const event = edited.archived && !before.archived ? 'archived' : 'edited';
  logEvent(context, 'customers', edited, { event, ...replacedText(before, edited, patch, textsOf) });
  return patched(edited.archived === before.archived ? edited : refreshInquiry(context, id), before, patch);
}

export function deleteCustomer(context: EffectContext, id: string): WriteAnswer<Customer> {
  const customer = context.records.require('customers', id);
  if (customer.hasQuotations) throw conflictError('has_quotations', refusals.customerHasQuotations);
  context.records.remove('customers', id);
  logEvent(context, 'customers', customer, { event: 'deleted' });
  return written(customer);
}
