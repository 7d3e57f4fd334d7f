import type { WriteAnswer } from '../../domain/answers';
import { cancelled, newFollowUp } from '../../domain/followUps/transitions';
import { withFields } from '../../domain/recordChanges';
import type { Customer, FollowUp } from '../../domain/records';
import type { CancellationRequest, FollowUpCreate, FollowUpPatch } from '../../domain/requests/followUpRequests';
import { refusals } from '../../locales/en/refusals';
import { clash } from '../ApiError';
import { businessDay, dayIn } from '../calendar';
import type { Writing } from '../repositories/scope';
import { chooseFollowUpAssignee } from './assignments';
import { refreshDigest } from './digests';
import { logFollowUpEvent } from './followUpEvents';
import { addRecord, checkLinks, patched, requireRecord, saveChange, written } from './recordSteps';

export async function addFollowUp(writing: Writing, followUp: FollowUp, customer: Customer): Promise<FollowUp> {
  await addRecord(writing, 'followUps', followUp, { holderId: customer.assignedUserId });
  await logFollowUpEvent(writing, followUp, customer, { event: 'scheduled' });
  return followUp;
}

/** A time in the past is accepted, since a queued write may arrive late. */
export async function scheduleFollowUp(writing: Writing, request: FollowUpCreate): Promise<WriteAnswer<FollowUp>> {
  const customer = await requireRecord(writing, 'customers', request.customerId);
  await checkLinks(writing, customer.id, request);
  const followUp = newFollowUp(request, customer, writing);
  if (followUp.assignedUserId !== customer.assignedUserId) await chooseFollowUpAssignee(writing, followUp.assignedUserId, customer);
  await addFollowUp(writing, followUp, customer);
  await refreshDigest(writing, customer);
  return written(followUp);
}

const isOverdue = (writing: Writing, { status, dueAt }: FollowUp): boolean =>
  status === 'pending' && dayIn(writing.business.timeZone, Date.parse(dueAt)) < businessDay(writing);

/** Never changes the status, so an edit that arrives after completion does not reopen it. */
export async function editFollowUp(writing: Writing, id: string, patch: FollowUpPatch): Promise<WriteAnswer<FollowUp>> {
  const before = await requireRecord(writing, 'followUps', id);
  const customer = await requireRecord(writing, 'customers', before.customerId);
  await checkLinks(writing, customer.id, patch);
  const edited = withFields(before, patch);
  const assignee =
    edited.assignedUserId !== before.assignedUserId && (await chooseFollowUpAssignee(writing, edited.assignedUserId, customer));
  const isMoved = edited.dueAt !== before.dueAt;
  const followUp = await saveChange(writing, 'followUps', before, edited, isMoved && isOverdue(writing, before) ? { movedLate: 1 } : {});
  if (isMoved) await logFollowUpEvent(writing, followUp, customer, { event: 'moved', fromDueAt: before.dueAt });
  if (assignee) await logFollowUpEvent(writing, followUp, customer, { event: 'reassigned', assigneeName: assignee.name });
  if (!isMoved && !assignee) await logFollowUpEvent(writing, followUp, customer, { event: 'edited' });
  return patched(followUp, before, patch);
}

export async function cancelFollowUp(writing: Writing, id: string, { reason }: CancellationRequest): Promise<WriteAnswer<FollowUp>> {
  const before = await requireRecord(writing, 'followUps', id);
  if (before.status === 'done') throw clash('wrong_status', refusals.alreadyDone);
  if (before.status === 'cancelled') return written(before);
  const customer = await requireRecord(writing, 'customers', before.customerId);
  const followUp = await saveChange(writing, 'followUps', before, cancelled(before));
  await logFollowUpEvent(writing, followUp, customer, { event: 'cancelled', note: reason });
  await refreshDigest(writing, customer);
  return written(followUp);
}
