// Completing a follow-up with its next step, logging a contact, and correcting or undoing either.
import { refusals } from '../../locales/en/refusals';
import { isOwner } from '../access';
import type { CompletionAnswer, WriteAnswer } from '../answers';
import {
  cancelled,
  completed,
  completionsOf,
  namedCompletion,
  newFollowUp,
  withCompletions,
  withoutCompletion,
} from '../followUps/transitions';
import { withFields } from '../recordChanges';
import type { Completion, Customer, FollowUp } from '../records';
import { conflictError, forbidden } from '../Refusal';
import type { CompletionRequest, ContactLogRequest, NextStep, ReopenRequest } from '../requests/followUpRequests';
import { chooseFollowUpAssignee, makePending, presentAssigneeId } from './assignees';
import type { EffectContext } from './EffectContext';
import { logFollowUpEvent } from './events';
import { countContact, reconsiderOutcome, recountContacts, recountLastNote } from './inquirySummary';
import { checkedLinks, ownTime, written } from './lateWrites';

type NextStepAnswer = Pick<CompletionAnswer, 'next' | 'earlierSuccessor'>;

const successorsOf = ({ records }: EffectContext, { id, customerId }: FollowUp): FollowUp[] =>
  records.ofCustomer('followUps', customerId).filter(({ previousId }) => previousId === id);

function withdraw(context: EffectContext, successor: FollowUp, withdrawnBy: 'undo' | 'completion'): void {
  context.records.save('followUps', { ...cancelled(successor), withdrawn: true });
  const recipientId = withdrawnBy === 'completion' && successor.createdBy !== context.userId ? successor.createdBy : undefined;
  if (successor.status === 'pending') logFollowUpEvent(context, successor, { event: 'cancelled', withdrawnBy }, recipientId);
}

/** A successor keeps the links and, unless it is given its own, the assignee and the purpose. */
function addSuccessor(context: EffectContext, done: FollowUp, customer: Customer, next: NextStep): FollowUp {
  const { customerId, projectId, quotationId, completedAt } = done;
  const { purpose = done.purpose, assignedUserId: wantedId = done.assignedUserId } = next;
  const assignedUserId =
    wantedId === done.assignedUserId ? presentAssigneeId(context, done, customer) : chooseFollowUpAssignee(context, wantedId, customer).id;
  const request = { ...next, customerId, projectId, quotationId, purpose, assignedUserId, scheduledAt: completedAt ?? context.now };
  const successor = context.records.add('followUps', { ...newFollowUp(request, customer, context), previousId: done.id });
  logFollowUpEvent(context, successor, { event: 'scheduled' });
  return successor;
}

/** The next step replaces that of an earlier completion only if that one is untouched. */
function scheduleNext(context: EffectContext, done: FollowUp, customer: Customer, next: NextStep, successors: FollowUp[]): NextStepAnswer {
  const earlier = successors.find(({ withdrawn }) => !withdrawn);
  const isWorkedOn = earlier && (earlier.status !== 'pending' || earlier.updatedAt !== earlier.createdAt);
  if (isWorkedOn || successors.some(({ id }) => id === next.id)) {
    const { dueAt, channel, purpose } = next;
    const changes = [{ field: 'next', from: null, to: dueAt }];
    if (purpose && purpose !== done.purpose)
      logFollowUpEvent(context, done, { event: 'edited', notApplied: true, dueAt, channel, purpose, changes });
    return { next: null, earlierSuccessor: 'kept' };
  }
  if (earlier) withdraw(context, earlier, 'completion');
  return { next: addSuccessor(context, done, customer, next), earlierSuccessor: earlier ? 'replaced' : null };
}

function finish(context: EffectContext, done: FollowUp, next: NextStep | null | undefined, successors: FollowUp[]): NextStepAnswer {
  const customer = context.records.require('customers', done.customerId);
  const contact = completionsOf(done).at(-1) as Completion;
  const { completedAt, result, outcome: note, lostReason } = contact;
  const event = done.logged && !done.otherCompletions.length ? 'logged' : 'completed';
  logFollowUpEvent(context, done, { event, completedAt, result, note, ...(lostReason && { lostReason }) });
  const answer = next ? scheduleNext(context, done, customer, next, successors) : { next: null, earlierSuccessor: null };
  countContact(context, customer.id, contact, answer.next !== null);
  return answer;
}

/** The same completion, sent again without an idempotency key. */
function isRepeat({ undoInfo, ...earlier }: Completion, request: CompletionRequest, userId: string): boolean {
  const { result = null, outcome = null, completedAt = undoInfo.requestedAt, next } = request;
  if (earlier.completedBy !== userId || earlier.result !== result || earlier.outcome !== outcome) return false;
  return next ? next.id === undoInfo.nextId : completedAt === undoInfo.requestedAt;
}

/** One that is already done or cancelled is completed all the same, as a conflict, so that no note is lost. */
export function completeFollowUp(context: EffectContext, id: string, request: CompletionRequest): CompletionAnswer {
  const before = context.records.require('followUps', id);
  const conflict = before.status !== 'pending';
  const successors = conflict ? successorsOf(context, before) : [];
  if (completionsOf(before).some(earlier => isRepeat(earlier, request, context.userId))) {
    return {
      item: before,
      next: successors.find(successor => successor.id === request.next?.id) ?? null,
      conflict,
      earlierSuccessor: null,
    };
  }
  const contacted = withFields(before, checkedLinks(context, before.customerId, request, before));
  const item = context.records.save(
    'followUps',
    completed(contacted, request, context, ownTime(context, request.completedAt, before.scheduledAt))
  );
  return { item, conflict, ...finish(context, item, request.next, successors) };
}

export function logContact(context: EffectContext, request: ContactLogRequest): CompletionAnswer {
  const customer = context.records.require('customers', request.customerId);
  const time = ownTime(context, request.completedAt, null);
  const contact = newFollowUp(
    { ...request, ...checkedLinks(context, customer.id, request), dueAt: time, scheduledAt: time },
    customer,
    context
  );
  const item = context.records.add('followUps', completed({ ...contact, logged: true }, request, context, time));
  return { item, conflict: false, ...finish(context, item, request.next, []) };
}

/** Undefined if that completion does not stand. */
export function correctNote(context: EffectContext, before: FollowUp, outcome: string | null, completedAt?: string): FollowUp | undefined {
  const completions = completionsOf(before);
  const noted = namedCompletion(completions, completedAt);
  if (!noted) return undefined;
  if (noted.completedBy !== context.userId && !isOwner(context.user)) throw forbidden(refusals.noteAuthorOnly);
  if (noted.outcome === outcome) return before;
  const corrected = completions.map(each => (each === noted ? { ...each, outcome } : each));
  const followUp = context.records.save('followUps', withCompletions(before, corrected));
  const changes = [{ field: 'outcome', from: noted.outcome, to: outcome }];
  logFollowUpEvent(context, followUp, { event: 'edited', completedAt: noted.completedAt, changes });
  recountLastNote(context, followUp.customerId, noted.completedAt);
  return followUp;
}

/** Takes back the undone completion's next step. A colleague's that it had replaced comes back. */
function undoNextStep(context: EffectContext, undone: Completion, standing: Completion[], successors: FollowUp[]): void {
  const madeBy = ({ undoInfo }: Completion): FollowUp | undefined => successors.find(({ id }) => id === undoInfo.nextId);
  const current = successors.find(({ withdrawn }) => !withdrawn);
  if (!current || (standing.length && current !== madeBy(undone))) return;
  const colleagues = standing.findLast(({ undoInfo }) => undoInfo.nextId);
  const replaced = colleagues && madeBy(colleagues);
  // The colleague's own next step was never made, because this one stood in for it.
  if (colleagues && !replaced) return;
  withdraw(context, current, 'undo');
  if (replaced?.status === 'cancelled')
    logFollowUpEvent(context, makePending(context, { ...replaced, withdrawn: false }), { event: 'scheduled' });
}

/** Takes back one completion. If its successor is done, a request with `completedAt` is answered as a conflict, and one without is refused. */
export function undoCompletion(context: EffectContext, id: string, { completedAt }: ReopenRequest): WriteAnswer<FollowUp> {
  const before = context.records.require('followUps', id);
  const completions = completionsOf(before);
  const undone = namedCompletion(completions, completedAt);
  if (!undone) {
    const wasNeverDone = before.status === 'cancelled' && !before.logged && !before.withdrawn;
    if (wasNeverDone && !completedAt) throw conflictError('wrong_status', refusals.nothingToUndo);
    return written(before);
  }
  const standing = completions.filter(each => each !== undone);
  const successors = successorsOf(context, before);
  if (successors.some(({ id, status }) => status === 'done' && (!standing.length || id === undone.undoInfo.nextId))) {
    if (!completedAt) throw conflictError('wrong_status', refusals.successorDone);
    context.remarks.add('not_applied');
    return { item: before, conflict: true };
  }

  undoNextStep(context, undone, standing, successors);
  const rest = withoutCompletion(before, undone);
  // A logged contact was never pending, and a withdrawn successor would give its predecessor a second one.
  const staysClosed = before.logged || before.withdrawn || undone.undoInfo.wasCancelled;
  const followUp =
    standing.length || staysClosed
      ? context.records.save('followUps', standing.length ? rest : cancelled(rest))
      : makePending(context, rest);
  logFollowUpEvent(context, followUp, { event: 'reopened', completedAt: undone.completedAt });
  recountContacts(context, before.customerId, undone.completedAt);
  reconsiderOutcome(context, before.customerId);
  return written(followUp);
}
