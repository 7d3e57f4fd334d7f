import type { WriteAnswer } from '../../domain/answers';
import { cancelled, newFollowUp } from '../../domain/followUps/transitions';
import { withFields } from '../../domain/recordChanges';
import type { Customer, FollowUp } from '../../domain/records';
import type { CancellationRequest, FollowUpCreate, FollowUpPatch } from '../../domain/requests/followUpRequests';
import { refusals } from '../../locales/en/refusals';
import { conflictError } from '../ApiError';
import { businessDay, dayIn } from '../calendar';
import type { WriteScope } from '../repositories/scope';
import { chooseFollowUpAssignee } from './assignments';
import { refreshSummary } from './digests';
import { logFollowUpEvent } from './followUpEvents';
import { addRecord, checkLinks, patched, requireRecord, saveChange, written } from './recordSteps';

export async function addFollowUp(scope: WriteScope, followUp: FollowUp, customer: Customer): Promise<FollowUp> {
  await addRecord(scope, 'followUps', followUp, { holderId: customer.assignedUserId });
  await logFollowUpEvent(scope, followUp, customer, { event: 'scheduled' });
  return followUp;
}

/** A time in the past is accepted, since a queued write may arrive late. */
export async function scheduleFollowUp(scope: WriteScope, request: FollowUpCreate): Promise<WriteAnswer<FollowUp>> {
  const customer = await requireRecord(scope, 'customers', request.customerId);
  await checkLinks(scope, customer.id, request);
  const followUp = newFollowUp(request, customer, scope);
  if (followUp.assignedUserId !== customer.assignedUserId) await chooseFollowUpAssignee(scope, followUp.assignedUserId, customer);
  await addFollowUp(scope, followUp, customer);
  await refreshSummary(scope, customer);
  return written(followUp);
}

const isOverdue = (scope: WriteScope, { status, dueAt }: FollowUp): boolean =>
  status === 'pending' && dayIn(scope.business.timeZone, Date.parse(dueAt)) < businessDay(scope);

/** Never changes the status, so an edit that arrives after completion does not reopen it. */
export async function editFollowUp(scope: WriteScope, id: string, patch: FollowUpPatch): Promise<WriteAnswer<FollowUp>> {
  const before = await requireRecord(scope, 'followUps', id);
  const customer = await requireRecord(scope, 'customers', before.customerId);
  await checkLinks(scope, customer.id, patch);
  const edited = withFields(before, patch);
  const assignee =
    edited.assignedUserId !== before.assignedUserId && (await chooseFollowUpAssignee(scope, edited.assignedUserId, customer));
  const isMoved = edited.dueAt !== before.dueAt;
  const followUp = await saveChange(scope, 'followUps', before, edited, isMoved && isOverdue(scope, before) ? { movedLate: 1 } : {});
  if (isMoved) await logFollowUpEvent(scope, followUp, customer, { event: 'moved', fromDueAt: before.dueAt });
  if (assignee) await logFollowUpEvent(scope, followUp, customer, { event: 'reassigned', assigneeName: assignee.name });
  if (!isMoved && !assignee) await logFollowUpEvent(scope, followUp, customer, { event: 'edited' });
  return patched(followUp, before, patch);
}

export async function cancelFollowUp(scope: WriteScope, id: string, { reason }: CancellationRequest): Promise<WriteAnswer<FollowUp>> {
  const before = await requireRecord(scope, 'followUps', id);
  if (before.status === 'done') throw conflictError('wrong_status', refusals.alreadyDone);
  if (before.status === 'cancelled') return written(before);
  const customer = await requireRecord(scope, 'customers', before.customerId);
  const followUp = await saveChange(scope, 'followUps', before, cancelled(before));
  await logFollowUpEvent(scope, followUp, customer, { event: 'cancelled', note: reason });
  await refreshSummary(scope, customer);
  return written(followUp);
}
