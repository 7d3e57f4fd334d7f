import type { CompletionAnswer, WriteAnswer } from '../../domain/answers';
import { cancelled, completed, isUndoable, loggedContact, reopened, successorOf } from '../../domain/followUps/transitions';
import type { Customer, FollowUp } from '../../domain/records';
import type { CompletionRequest, ContactLogRequest, NextStep } from '../../domain/requests/followUpRequests';
import { refusals } from '../../locales/en/refusals';
import { conflictError } from '../ApiError';
import { instantOf } from '../calendar';
import { deleteContacts } from '../repositories/customerFacts';
import { isWithdrawn, successorsOf, type Successor } from '../repositories/followUpFacts';
import type { WriteScope } from '../repositories/scope';
import { presentAssigneeId } from './assignments';
import { recordContact, refreshSummary } from './digests';
import { logFollowUpEvent } from './followUpEvents';
import { addRecord, checkLinks, requireRecord, saveChange, written } from './recordSteps';
import { addFollowUp } from './scheduling';

type Sequel = Pick<CompletionAnswer, 'next' | 'earlierSuccessor'>;

/** A burst of writes can run the business's clock a little ahead, so the cap is the real time. */
function notInFuture<Request extends CompletionRequest>(request: Request, scope: WriteScope): Request {
  const now = instantOf(scope.now);
  return request.completedAt && request.completedAt < now ? request : { ...request, completedAt: now };
}

const logOutcome = (scope: WriteScope, done: FollowUp, customer: Customer, event: 'completed' | 'logged'): Promise<void> =>
  logFollowUpEvent(scope, done, customer, { event, completedAt: done.completedAt, result: done.result, note: done.outcome });

async function withdraw(scope: WriteScope, successor: FollowUp, customer: Customer): Promise<void> {
  await saveChange(scope, 'followUps', successor, cancelled(successor), { withdrawn: 1 });
  if (successor.status === 'pending') await logFollowUpEvent(scope, successor, customer, { event: 'cancelled' });
}

const standingOf = (successors: Successor[]): FollowUp | undefined => successors.find(({ withdrawn }) => !withdrawn)?.followUp;

/** The same completion, sent again without an idempotency key. */
function isRepeat(done: FollowUp, request: CompletionRequest, successors: Successor[], userId: string): boolean {
  const { result = null, outcome = null, completedAt = done.completedAt, next } = request;
  if (done.status !== 'done' || done.completedBy !== userId || done.result !== result || done.outcome !== outcome) return false;
  return next ? successors.some(({ followUp }) => followUp.id === next.id) : completedAt === done.completedAt;
}

/** The next step of a follow-up that was no longer pending: it replaces an earlier successor only if that is untouched. */
async function secondSequel(
  scope: WriteScope,
  done: FollowUp,
  customer: Customer,
  step: NextStep,
  successors: Successor[]
): Promise<Sequel> {
  const earlier = standingOf(successors);
  const isWorkedOn = earlier && (earlier.status !== 'pending' || earlier.updatedAt !== earlier.createdAt);
  if (isWorkedOn || successors.some(({ followUp }) => followUp.id === step.id)) return { next: null, earlierSuccessor: 'kept' };
  if (earlier) await withdraw(scope, earlier, customer);
  const assignedUserId = await presentAssigneeId(scope, done, customer);
  const next = await addFollowUp(scope, successorOf({ ...done, assignedUserId }, step, scope), customer);
  return { next, earlierSuccessor: earlier ? 'replaced' : null };
}

async function firstSequel(scope: WriteScope, done: FollowUp, customer: Customer, step?: NextStep | null): Promise<Sequel> {
  return { next: step ? await addFollowUp(scope, successorOf(done, step, scope), customer) : null, earlierSuccessor: null };
}

/** One that is already done or cancelled is completed all the same, as a conflict, so that no note is lost. */
export async function completeFollowUp(scope: WriteScope, id: string, request: CompletionRequest): Promise<CompletionAnswer> {
  const before = await requireRecord(scope, 'followUps', id);
  const conflict = before.status !== 'pending';
  const successors = conflict ? await successorsOf(scope, before) : [];
  if (isRepeat(before, request, successors, scope.userId)) {
    const next = successors.find(({ followUp }) => followUp.id === request.next?.id)?.followUp ?? null;
    return { item: before, next, conflict, earlierSuccessor: null };
  }
  const customer = await requireRecord(scope, 'customers', before.customerId);
  const item = await saveChange(scope, 'followUps', before, completed(before, notInFuture(request, scope), scope));
  await logOutcome(scope, item, customer, 'completed');
  const sequel =
    conflict && request.next
      ? await secondSequel(scope, item, customer, request.next, successors)
      : await firstSequel(scope, item, customer, request.next);
  await recordContact(scope, customer, item, !conflict && sequel.next !== null);
  return { item, conflict, ...sequel };
}

export async function logContact(scope: WriteScope, request: ContactLogRequest): Promise<CompletionAnswer> {
  const customer = await requireRecord(scope, 'customers', request.customerId);
  await checkLinks(scope, customer.id, request);
  const item = loggedContact(notInFuture(request, scope), customer, scope);
  await addRecord(scope, 'followUps', item, { holderId: customer.assignedUserId });
  await logOutcome(scope, item, customer, 'logged');
  const sequel = await firstSequel(scope, item, customer, request.next);
  await recordContact(scope, customer, item, false);
  return { item, conflict: false, ...sequel };
}

export async function undoCompletion(scope: WriteScope, id: string): Promise<WriteAnswer<FollowUp>> {
  const before = await requireRecord(scope, 'followUps', id);
  // Reopening a withdrawn successor would give its predecessor two.
  const undone = (await isWithdrawn(scope, id)) ? cancelled(reopened(before)) : reopened(before);
  if (undone.status === before.status) return written(before);
  if (before.status === 'cancelled') throw conflictError('wrong_status', refusals.nothingToUndo);
  const successors = await successorsOf(scope, before);
  const followUps = successors.map(successor => successor.followUp);
  if (!isUndoable(before, followUps)) throw conflictError('wrong_status', refusals.successorDone);

  const customer = await requireRecord(scope, 'customers', before.customerId);
  const standing = standingOf(successors);
  if (standing) await withdraw(scope, standing, customer);
  const assignedUserId = await presentAssigneeId(scope, before, customer);
  const followUp = await saveChange(scope, 'followUps', before, { ...undone, assignedUserId });
  await logFollowUpEvent(scope, followUp, customer, { event: 'reopened' });
  await deleteContacts(scope, followUp);
  await refreshSummary(scope, customer);
  return written(followUp);
}
