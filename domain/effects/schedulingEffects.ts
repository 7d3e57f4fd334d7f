// A follow-up until it is done: scheduled, edited, moved or cancelled.
import { refusals } from '../../locales/en/refusals';
import type { ActivityDetail } from '../activity';
import type { WriteAnswer } from '../answers';
import { cancelled, newFollowUp, withMissNoted } from '../followUps/transitions';
import { withFields } from '../recordChanges';
import type { FollowUp } from '../records';
import { conflictError } from '../Refusal';
import type { CancellationRequest, FollowUpCreate, FollowUpPatch } from '../requests/followUpRequests';
import { chooseFollowUpAssignee } from './assignees';
import { correctNote } from './completionEffects';
import type { EffectContext } from './EffectContext';
import { changesBetween, logFollowUpEvent } from './events';
import { reopenInquiry } from './inquirySummary';
import { checkedLinks, ownTime, patched, written } from './lateWrites';

/** A time in the past is accepted, since a queued write may arrive late. */
export function scheduleFollowUp(context: EffectContext, request: FollowUpCreate): WriteAnswer<FollowUp> {
  const customer = context.records.require('customers', request.customerId);
  const links = checkedLinks(context, customer.id, request);
  const assignedUserId = request.assignedUserId && chooseFollowUpAssignee(context, request.assignedUserId, customer).id;
  // Without `scheduledAt`, a follow-up that syncs after it was due counts as scheduled at its due time.
  const scheduledAt = ownTime(context, request.scheduledAt ?? request.dueAt, null);
  const followUp = context.records.add('followUps', newFollowUp({ ...request, ...links, assignedUserId, scheduledAt }, customer, context));
  logFollowUpEvent(context, followUp, { event: 'scheduled' });
  if (customer.closedByOutcome) reopenInquiry(context, customer.id);
  return written(followUp);
}

/** What came too late changes nothing, but the timeline keeps what it said. */
function notApplied(context: EffectContext, followUp: FollowUp, detail: Omit<ActivityDetail, 'event'>): WriteAnswer<FollowUp> {
  logFollowUpEvent(context, followUp, { event: 'edited', notApplied: true, ...detail });
  context.remarks.add('not_applied');
  return { item: followUp, conflict: true };
}

function changesOf({ records }: EffectContext, before: FollowUp, after: FollowUp): NonNullable<ActivityDetail['changes']> {
  const textsOf = ({ channel, purpose, projectId, quotationId }: FollowUp): Record<string, string | null> => ({
    channel,
    purpose,
    project: (before.projectId !== after.projectId && records.get('projects', projectId)?.name) || null,
    quotation: (before.quotationId !== after.quotationId && records.get('quotations', quotationId)?.number) || null,
  });
  return changesBetween(textsOf(before), textsOf(after));
}

function moveCountAfter({ dayOf }: EffectContext, { dueAt, moveCount }: FollowUp, newDueAt: string, undoesMove = false): number {
  if (undoesMove) return dayOf(newDueAt) < dayOf(dueAt) ? Math.max(0, moveCount - 1) : moveCount;
  return dayOf(newDueAt) > dayOf(dueAt) ? moveCount + 1 : moveCount;
}

function editPending(context: EffectContext, before: FollowUp, patch: FollowUpPatch): FollowUp {
  const { dueAt = before.dueAt, assignedUserId = before.assignedUserId, channel, purpose } = patch;
  const customer = context.records.require('customers', before.customerId);
  const chosen = assignedUserId === before.assignedUserId ? undefined : chooseFollowUpAssignee(context, assignedUserId, customer);
  const assignee = chosen?.id === before.assignedUserId ? undefined : chosen;
  const fields = { dueAt, channel, purpose, assignedUserId: assignee?.id, ...checkedLinks(context, customer.id, patch, before) };
  if (JSON.stringify(withFields(before, fields)) === JSON.stringify(before)) return before;

  const isMoved = dueAt !== before.dueAt;
  const noted = isMoved || assignee ? withMissNoted(before, ownTime(context, patch.movedAt, before.scheduledAt)) : before;
  const moveCount = moveCountAfter(context, before, dueAt, patch.undoesMove);
  const followUp = context.records.save('followUps', withFields(noted, { ...fields, moveCount }));
  const changes = changesOf(context, before, followUp);
  if (isMoved) logFollowUpEvent(context, followUp, { event: 'moved', fromDueAt: before.dueAt, ...(changes.length && { changes }) });
  else if (changes.length || !assignee) logFollowUpEvent(context, followUp, { event: 'edited', changes });
  if (assignee) logFollowUpEvent(context, followUp, { event: 'reassigned', assigneeName: assignee.name });
  return followUp;
}

/** Never changes the status. Of a done one, only the note can be changed. */
export function editFollowUp(context: EffectContext, id: string, patch: FollowUpPatch): WriteAnswer<FollowUp> {
  const before = context.records.require('followUps', id);
  const { outcome, completedAt, updatedAt: _seen, movedAt: _movedAt, undoesMove: _undoesMove, ...plan } = patch;
  const isPending = before.status === 'pending';
  const corrected = outcome === undefined ? undefined : correctNote(context, before, outcome, completedAt);
  const followUp = isPending ? editPending(context, before, patch) : (corrected ?? before);

  const unsavedNote = outcome === undefined || corrected ? [] : [{ field: 'outcome', from: null, to: outcome }];
  const isPlanTooLate = !isPending && Object.values(plan).some(value => value !== undefined);
  if (!isPlanTooLate && !unsavedNote.length) return patched(followUp, before, patch);
  const wanted = withFields(followUp, { dueAt: plan.dueAt, channel: plan.channel, purpose: plan.purpose });
  const unsavedPlan = [...changesBetween({ dueAt: followUp.dueAt }, { dueAt: wanted.dueAt }), ...changesOf(context, followUp, wanted)];
  return notApplied(context, followUp, { changes: [...unsavedPlan, ...unsavedNote] });
}

/** A cancellation that names its own time was made in good faith, so it is not refused for coming after a completion. */
export function cancelFollowUp(context: EffectContext, id: string, { reason, cancelledAt }: CancellationRequest): WriteAnswer<FollowUp> {
  const before = context.records.require('followUps', id);
  if (before.status === 'done' && !cancelledAt) throw conflictError('wrong_status', refusals.alreadyDone);
  if (before.status === 'done')
    return notApplied(context, before, { changes: [{ field: 'status', from: 'done', to: 'cancelled' }], note: reason });
  const followUp = before.status === 'pending' ? context.records.save('followUps', cancelled(before)) : before;
  if (followUp !== before || (reason && cancelledAt)) logFollowUpEvent(context, followUp, { event: 'cancelled', note: reason });
  return written(followUp);
}
