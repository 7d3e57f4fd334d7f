import type { CompletionAnswer, WriteAnswer } from '../../domain/answers';
import { cancelled, completed, isUndoable, loggedContact, reopened, successorOf } from '../../domain/followUps/transitions';
import type { Customer, FollowUp } from '../../domain/records';
import type { CompletionRequest, ContactLogRequest, NextStep } from '../../domain/requests/followUpRequests';
import { refusals } from '../../locales/en/refusals';
import { clash } from '../ApiError';
import { instantOf } from '../calendar';
import { deleteContacts } from '../repositories/customerFacts';
import { isWithdrawn, successorsOf, type Successor } from '../repositories/followUpFacts';
import type { Writing } from '../repositories/scope';
import { presentAssigneeId } from './assignments';
import { recordContact, refreshDigest } from './digests';
import { logFollowUpEvent } from './followUpEvents';
import { addRecord, checkLinks, requireRecord, saveChange, written } from './recordSteps';
import { addFollowUp } from './scheduling';

type Sequel = Pick<CompletionAnswer, 'next' | 'earlierSuccessor'>;

/** A burst of writes can run the business's clock a little ahead, so the cap is the real time. */
function notInFuture<Request extends CompletionRequest>(request: Request, writing: Writing): Request {
  const now = instantOf(writing.now);
  return request.completedAt && request.completedAt < now ? request : { ...request, completedAt: now };
}

const logOutcome = (writing: Writing, done: FollowUp, customer: Customer, event: 'completed' | 'logged'): Promise<void> =>
  logFollowUpEvent(writing, done, customer, { event, completedAt: done.completedAt, result: done.result, note: done.outcome });

async function withdraw(writing: Writing, successor: FollowUp, customer: Customer): Promise<void> {
  await saveChange(writing, 'followUps', successor, cancelled(successor), { withdrawn: 1 });
  if (successor.status === 'pending') await logFollowUpEvent(writing, successor, customer, { event: 'cancelled' });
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
  writing: Writing,
  done: FollowUp,
  customer: Customer,
  step: NextStep,
  successors: Successor[]
): Promise<Sequel> {
  const earlier = standingOf(successors);
  const isWorkedOn = earlier && (earlier.status !== 'pending' || earlier.updatedAt !== earlier.createdAt);
  if (isWorkedOn || successors.some(({ followUp }) => followUp.id === step.id)) return { next: null, earlierSuccessor: 'kept' };
  if (earlier) await withdraw(writing, earlier, customer);
  const assignedUserId = await presentAssigneeId(writing, done, customer);
  const next = await addFollowUp(writing, successorOf({ ...done, assignedUserId }, step, writing), customer);
  return { next, earlierSuccessor: earlier ? 'replaced' : null };
}

async function firstSequel(writing: Writing, done: FollowUp, customer: Customer, step?: NextStep | null): Promise<Sequel> {
  return { next: step ? await addFollowUp(writing, successorOf(done, step, writing), customer) : null, earlierSuccessor: null };
}

/** One that is already done or cancelled is completed all the same, as a conflict, so that no note is lost. */
export async function completeFollowUp(writing: Writing, id: string, request: CompletionRequest): Promise<CompletionAnswer> {
  const before = await requireRecord(writing, 'followUps', id);
  const conflict = before.status !== 'pending';
  const successors = conflict ? await successorsOf(writing, before) : [];
  if (isRepeat(before, request, successors, writing.userId)) {
    const next = successors.find(({ followUp }) => followUp.id === request.next?.id)?.followUp ?? null;
    return { item: before, next, conflict, earlierSuccessor: null };
  }
  const customer = await requireRecord(writing, 'customers', before.customerId);
  const item = await saveChange(writing, 'followUps', before, completed(before, notInFuture(request, writing), writing));
  await logOutcome(writing, item, customer, 'completed');
  const sequel =
    conflict && request.next
      ? await secondSequel(writing, item, customer, request.next, successors)
      : await firstSequel(writing, item, customer, request.next);
  await recordContact(writing, customer, item, !conflict && sequel.next !== null);
  return { item, conflict, ...sequel };
}

export async function logContact(writing: Writing, request: ContactLogRequest): Promise<CompletionAnswer> {
  const customer = await requireRecord(writing, 'customers', request.customerId);
  await checkLinks(writing, customer.id, request);
  const item = loggedContact(notInFuture(request, writing), customer, writing);
  await addRecord(writing, 'followUps', item, { holderId: customer.assignedUserId });
  await logOutcome(writing, item, customer, 'logged');
  const sequel = await firstSequel(writing, item, customer, request.next);
  await recordContact(writing, customer, item, false);
  return { item, conflict: false, ...sequel };
}

export async function undoCompletion(writing: Writing, id: string): Promise<WriteAnswer<FollowUp>> {
  const before = await requireRecord(writing, 'followUps', id);
  // Reopening a withdrawn successor would give its predecessor two.
  const undone = (await isWithdrawn(writing, id)) ? cancelled(reopened(before)) : reopened(before);
  if (undone.status === before.status) return written(before);
  if (before.status === 'cancelled') throw clash('wrong_status', refusals.nothingToUndo);
  const successors = await successorsOf(writing, before);
  const followUps = successors.map(successor => successor.followUp);
  if (!isUndoable(before, followUps)) throw clash('wrong_status', refusals.successorDone);

  const customer = await requireRecord(writing, 'customers', before.customerId);
  const standing = standingOf(successors);
  if (standing) await withdraw(writing, standing, customer);
  const assignedUserId = await presentAssigneeId(writing, before, customer);
  const followUp = await saveChange(writing, 'followUps', before, { ...undone, assignedUserId });
  await logFollowUpEvent(writing, followUp, customer, { event: 'reopened' });
  await deleteContacts(writing, followUp);
  await refreshDigest(writing, customer);
  return written(followUp);
}
