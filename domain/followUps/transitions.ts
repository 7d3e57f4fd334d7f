// What each step makes of a follow-up. The server stores the result; a device shows it while the write is queued.
import { stampsOf, type WriteContext } from '../recordChanges';
import type { Customer, FollowUp } from '../records';
import type { CompletionRequest, ContactLogRequest, FollowUpCreate, NextStep } from '../requests/followUpRequests';

type Assigned = Pick<Customer, 'assignedUserId'>;

const NOT_DONE = { result: null, outcome: null, completedAt: null, completedBy: null };

export function newFollowUp(request: FollowUpCreate, customer: Assigned, context: WriteContext): FollowUp {
  return {
    id: request.id,
    ...stampsOf(context),
    customerId: request.customerId,
    projectId: request.projectId ?? null,
    quotationId: request.quotationId ?? null,
    assignedUserId: request.assignedUserId ?? customer.assignedUserId,
    dueAt: request.dueAt,
    channel: request.channel,
    purpose: request.purpose ?? null,
    status: 'pending',
    ...NOT_DONE,
    previousId: null,
    logged: false,
    createdBy: context.userId,
  };
}

/** When the user saved, but never later than the writer's clock. */
const completionTime = ({ completedAt }: CompletionRequest, { at }: WriteContext): string =>
  completedAt && completedAt < at ? completedAt : at;

export function completed(followUp: FollowUp, request: CompletionRequest, context: WriteContext): FollowUp {
  const { result = null, outcome = null } = request;
  return { ...followUp, status: 'done', result, outcome, completedAt: completionTime(request, context), completedBy: context.userId };
}

export function loggedContact(request: ContactLogRequest, customer: Assigned, context: WriteContext): FollowUp {
  const scheduled = newFollowUp({ ...request, dueAt: completionTime(request, context) }, customer, context);
  return completed({ ...scheduled, logged: true }, request, context);
}

/** A successor keeps the links, the assignee and, unless it is given its own, the purpose. */
export function successorOf(followUp: FollowUp, next: NextStep, context: WriteContext): FollowUp {
  const { customerId, projectId, quotationId } = followUp;
  const purpose = next.purpose === undefined ? followUp.purpose : next.purpose;
  return { ...newFollowUp({ ...next, customerId, projectId, quotationId, purpose }, followUp, context), previousId: followUp.id };
}

export const cancelled = (followUp: FollowUp): FollowUp => ({ ...followUp, status: 'cancelled' });

/** Undo. A logged contact was never pending, so it is cancelled instead. */
export const reopened = (followUp: FollowUp): FollowUp => ({ ...followUp, ...NOT_DONE, status: followUp.logged ? 'cancelled' : 'pending' });

export const isUndoable = (followUp: FollowUp, successors: readonly Pick<FollowUp, 'status'>[]): boolean =>
  followUp.status === 'done' && successors.every(successor => successor.status !== 'done');
