import { maySeeCustomer } from '../../domain/access';
import type { TimelineAnswer, WriteAnswer } from '../../domain/answers';
import { newCustomer, patchedCustomer } from '../../domain/recordChanges';
import type { Customer } from '../../domain/records';
import type { CustomerCreate, CustomerPatch } from '../../domain/requests/customerRequests';
import { refusals } from '../../locales/en/refusals';
import { ApiError, clash } from '../ApiError';
import { timelineEntries } from '../repositories/activities';
import { findPhoneHolder } from '../repositories/customerFacts';
import { followUpFilter, quotationFilter } from '../repositories/recordFilters';
import { filteredRecords } from '../repositories/recordLists';
import { deleteRecord } from '../repositories/records';
import type { Viewing, Writing } from '../repositories/scope';
import { chooseAssignee, reassignCustomer } from './assignments';
import { refreshDigest } from './digests';
import { asOfToday } from './expiry';
import { addRecord, logEvent, patched, requireRecord, saveChange, written } from './recordSteps';

async function checkPhoneIsFree(writing: Writing, customer: Customer): Promise<void> {
  const existing = await findPhoneHolder(writing, customer);
  if (!existing) return;
  const details = maySeeCustomer(writing.user, existing)
    ? { message: refusals.duplicatePhone, existingId: existing.id }
    : { message: refusals.colleaguesPhone };
  throw new ApiError(409, { code: 'duplicate_phone', ...details });
}

export async function createCustomer(writing: Writing, request: CustomerCreate): Promise<WriteAnswer<Customer>> {
  const customer = newCustomer(request, writing);
  if (customer.assignedUserId !== writing.userId) await chooseAssignee(writing, customer.assignedUserId);
  await checkPhoneIsFree(writing, customer);
  await addRecord(writing, 'customers', customer);
  await logEvent(writing, 'customers', customer, { event: 'created', label: customer.name });
  return written(customer);
}

export async function editCustomer(writing: Writing, id: string, patch: CustomerPatch): Promise<WriteAnswer<Customer>> {
  const before = await requireRecord(writing, 'customers', id);
  const { assignedUserId = before.assignedUserId, updatedAt: _seen, ...edits } = patch;
  const isReassigned = assignedUserId !== before.assignedUserId;
  const current = isReassigned ? await reassignCustomer(writing, before, await chooseAssignee(writing, assignedUserId)) : before;
  if (!Object.keys(edits).length) return patched(current, before, patch);

  const edited = patchedCustomer(current, edits, writing);
  if (edited.phoneE164 !== before.phoneE164) await checkPhoneIsFree(writing, edited);
  const saved = await saveChange(writing, 'customers', current, edited);
  const isArchivalChange = saved.archived !== before.archived;
  await logEvent(writing, 'customers', saved, { event: isArchivalChange && saved.archived ? 'archived' : 'edited', label: saved.name });
  return patched(isArchivalChange ? await refreshDigest(writing, saved) : saved, before, patch);
}

export async function deleteCustomer(writing: Writing, id: string): Promise<WriteAnswer<Customer>> {
  const customer = await requireRecord(writing, 'customers', id);
  if (customer.hasQuotations) throw clash('has_quotations', refusals.customerHasQuotations);
  await deleteRecord(writing, 'customers', id);
  await logEvent(writing, 'customers', customer, { event: 'deleted', label: customer.name });
  return written(customer);
}

export async function readTimeline(viewing: Viewing, customerId: string): Promise<TimelineAnswer> {
  await requireRecord(viewing, 'customers', customerId);
  const quotations = await filteredRecords(viewing, quotationFilter(viewing, { customerId }));
  return {
    items: await timelineEntries(viewing, customerId),
    followUps: await filteredRecords(viewing, followUpFilter(viewing, { customerId })),
    quotations: quotations.map(quotation => asOfToday(viewing, quotation)),
  };
}
