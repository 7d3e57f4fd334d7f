// What each action makes of one follow-up. Its effect on other records is in domain/effects.
import { stampsOf, type WriteContext } from '../recordChanges';
import type { Completion, Customer, FollowUp } from '../records';
import type { CompletionRequest, FollowUpCreate } from '../requests/followUpRequests';

const NOT_DONE = { result: null, outcome: null, lostReason: null, completedAt: null, completedBy: null, undoInfo: null };

export function newFollowUp(request: FollowUpCreate, customer: Pick<Customer, 'assignedUserId'>, context: WriteContext): FollowUp {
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
    otherCompletions: [],
    scheduledAt: request.scheduledAt ?? context.at,
    moveCount: 0,
    missed: null,
    withdrawn: false,
    ownerNote: null,
    previousId: null,
    logged: false,
    createdBy: context.userId,
  };
}

/** Those that stand, in the order that they arrived. The last is the follow-up's own outcome. */
export function completionsOf(followUp: FollowUp): Completion[] {
  const { result, outcome, lostReason, completedAt, completedBy, undoInfo, otherCompletions } = followUp;
  if (!completedAt || !completedBy || !undoInfo) return [];
  return [...otherCompletions, { result, outcome, lostReason, completedAt, completedBy, undoInfo }];
}

export const withCompletions = (followUp: FollowUp, completions: Completion[]): FollowUp => ({
  ...followUp,
  ...(completions.at(-1) ?? NOT_DONE),
  otherCompletions: completions.slice(0, -1),
  status: completions.length ? 'done' : 'pending',
});

/** `completedAt` is the request's own time once it has been kept within bounds. */
export function completed(
  followUp: FollowUp,
  request: CompletionRequest,
  context: WriteContext,
  completedAt = request.completedAt ?? context.at
): FollowUp {
  const { result = null, outcome = null, lostReason = null, channel = followUp.channel, next } = request;
  const wasCancelled = followUp.status === 'cancelled' || !!followUp.undoInfo?.wasCancelled;
  const undoInfo = { requestedAt: request.completedAt ?? completedAt, receivedAt: context.at, nextId: next?.id ?? null, wasCancelled };
  const completion = {
    result,
    outcome,
    lostReason: result === 'not_interested' ? lostReason : null,
    completedAt,
    completedBy: context.userId,
    undoInfo: channel === followUp.channel ? undoInfo : { ...undoInfo, channelBefore: followUp.channel },
  };
  return withCompletions({ ...followUp, channel }, [...completionsOf(followUp), completion]);
}

/** The channel goes back to what it was. If a later completion stands, it does so once that one is undone too. */
export function withoutCompletion(followUp: FollowUp, { undoInfo }: Completion): FollowUp {
  const completions = completionsOf(followUp);
  const index = completions.findIndex(each => each.undoInfo === undoInfo);
  const standing = completions.filter((_, place) => place !== index);
  const { channelBefore } = undoInfo;
  const later = standing[index];
  if (!later) return withCompletions({ ...followUp, channel: channelBefore ?? followUp.channel }, standing);
  if (channelBefore) standing[index] = { ...later, undoInfo: { ...later.undoInfo, channelBefore } };
  return withCompletions(followUp, standing);
}

/** By its time as stored or as sent; the last to arrive if none is given. */
export const namedCompletion = (completions: readonly Completion[], completedAt: string | undefined): Completion | undefined =>
  completions.findLast(each => !completedAt || each.completedAt === completedAt || each.undoInfo.requestedAt === completedAt);

export const cancelled = (followUp: FollowUp): FollowUp => ({ ...followUp, status: 'cancelled' });

/** Call before a move or a handover made at `time`. Once its own time has passed, it counts for that day and that person. */
export function withMissNoted(followUp: FollowUp, time: string): FollowUp {
  const { dueAt, assignedUserId, missed } = followUp;
  if (dueAt < time) return { ...followUp, missed: missed ?? { dueAt, userId: assignedUserId } };
  // A move that was made in time can arrive after a handover that took the follow-up for missed.
  return missed?.dueAt === dueAt ? { ...followUp, missed: null } : followUp;
}

export const isUndoable = (followUp: FollowUp, successors: readonly Pick<FollowUp, 'status'>[]): boolean =>
  followUp.status === 'done' && successors.every(successor => successor.status !== 'done');
