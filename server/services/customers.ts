import { maySeeCustomer } from '../../domain/access';
import type { TimelineAnswer, WriteAnswer } from '../../domain/answers';
import { newCustomer, patchedCustomer } from '../../domain/recordChanges';
import type { Customer } from '../../domain/records';
import type { CustomerCreate, CustomerPatch } from '../../domain/requests/customerRequests';
import { refusals } from '../../locales/en/refusals';
import { ApiError, conflictError } from '../ApiError';
import { timelineEntries } from '../repositories/activities';
import { findCustomerWithPhone } from '../repositories/customerFacts';
import { followUpFilter, quotationFilter } from '../repositories/recordFilters';
import { filteredRecords } from '../repositories/recordLists';
import { deleteRecord } from '../repositories/records';
import type { ReadScope, WriteScope } from '../repositories/scope';
import { chooseAssignee, reassignCustomer } from './assignments';
import { refreshSummary } from './digests';
import { asOfToday } from './expiry';
import { addRecord, logEvent, patched, requireRecord, saveChange, written } from './recordSteps';

async function checkPhoneIsFree(scope: WriteScope, customer: Customer): Promise<void> {
  const existing = await findCustomerWithPhone(scope, customer);
  if (!existing) return;
  const details = maySeeCustomer(scope.user, existing)
    ? { message: refusals.duplicatePhone, existingId: existing.id }
    : { message: refusals.colleaguesPhone };
  throw new ApiError(409, { code: 'duplicate_phone', ...details });
}

export async function createCustomer(scope: WriteScope, request: CustomerCreate): Promise<WriteAnswer<Customer>> {
  const customer = newCustomer(request, scope);
  if (customer.assignedUserId !== scope.userId) await chooseAssignee(scope, customer.assignedUserId);
  await checkPhoneIsFree(scope, customer);
  await addRecord(scope, 'customers', customer);
  await logEvent(scope, 'customers', customer, { event: 'created', label: customer.name });
  return written(customer);
}

export async function editCustomer(scope: WriteScope, id: string, patch: CustomerPatch): Promise<WriteAnswer<Customer>> {
  const before = await requireRecord(scope, 'customers', id);
  const { assignedUserId = before.assignedUserId, updatedAt: _seen, ...edits } = patch;
  const isReassigned = assignedUserId !== before.assignedUserId;
  const current = isReassigned ? await reassignCustomer(scope, before, await chooseAssignee(scope, assignedUserId)) : before;
  if (!Object.keys(edits).length) return patched(current, before, patch);

  const edited = patchedCustomer(current, edits, scope);
  if (edited.phoneE164 !== before.phoneE164) await checkPhoneIsFree(scope, edited);
  const saved = await saveChange(scope, 'customers', current, edited);
  const isArchivalChange = saved.archived !== before.archived;
  await logEvent(scope, 'customers', saved, { event: isArchivalChange && saved.archived ? 'archived' : 'edited', label: saved.name });
  return patched(isArchivalChange ? await refreshSummary(scope, saved) : saved, before, patch);
}

export async function deleteCustomer(scope: WriteScope, id: string): Promise<WriteAnswer<Customer>> {
  const customer = await requireRecord(scope, 'customers', id);
  if (customer.hasQuotations) throw conflictError('has_quotations', refusals.customerHasQuotations);
  await deleteRecord(scope, 'customers', id);
  await logEvent(scope, 'customers', customer, { event: 'deleted', label: customer.name });
  return written(customer);
}

export async function readTimeline(scope: ReadScope, customerId: string): Promise<TimelineAnswer> {
  await requireRecord(scope, 'customers', customerId);
  const quotations = await filteredRecords(scope, quotationFilter(scope, { customerId }));
  return {
    items: await timelineEntries(scope, customerId),
    followUps: await filteredRecords(scope, followUpFilter(scope, { customerId })),
    quotations: quotations.map(quotation => asOfToday(scope, quotation)),
  };
}
