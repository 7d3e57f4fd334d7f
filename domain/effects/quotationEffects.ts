// A quotation on its way to the customer and back: shared, then accepted or rejected.
import { refusals } from '../../locales/en/refusals';
import type { WriteAnswer } from '../answers';
import { partiesOf } from '../quotationChanges';
import { isDecidable, projectStatusAfterShare, shareObstacle } from '../quotationStatus';
import { withFields } from '../recordChanges';
import type { Project, Quotation } from '../records';
import { conflictError } from '../Refusal';
import type { QuotationPatch, RenewalRequest, ShareRequest } from '../requests/quotationRequests';
import type { LostReason, ProjectStatus } from '../vocabulary';
import { addNextVersion, editDraft, statusAt } from './draftEffects';
import type { EffectContext } from './EffectContext';
import { logQuotationEvent } from './events';
import { refreshInquiry } from './inquirySummary';
import { ownTime, patched, written } from './lateWrites';
import { pendingOf } from './pendingOf';

function moveProject({ records }: EffectContext, project: Project, status: ProjectStatus): void {
  if (status !== project.status) records.save('projects', { ...project, status });
}

/** The earliest pending follow-up with no quotation becomes about this one. Sharing again takes a second only if the first is gone. */
function linkFollowUp(context: EffectContext, { id, customerId }: Quotation, isFirstShare: boolean): void {
  const pending = pendingOf(context, customerId);
  if (!isFirstShare && pending.some(followUp => followUp.quotationId === id)) return;
  const free = pending.find(followUp => !followUp.quotationId);
  if (free) context.records.save('followUps', { ...free, quotationId: id });
}

function markSent(context: EffectContext, draft: Quotation, visibility: ShareRequest): Quotation {
  const { records, source, business, at } = context;
  const project = records.get('projects', draft.projectId) ?? null;
  const salesperson = source.staffMember(draft.firstCreatedBy)?.name;
  const parties = partiesOf(business, records.require('customers', draft.customerId), project, salesperson);
  if (project) moveProject(context, project, projectStatusAfterShare(project.status));
  const sent = withFields(draft, { ...visibility, status: 'sent', sentAt: at, firstSentAt: draft.firstSentAt ?? at, parties });
  return records.save('quotations', sent);
}

export function shareQuotation(context: EffectContext, id: string, request: ShareRequest): WriteAnswer<Quotation> {
  const before = context.records.require('quotations', id);
  const obstacle = shareObstacle(before, context.dayOf(context.now));
  if (obstacle) throw conflictError('wrong_status', refusals.notShareable[obstacle]);
  if (request.updatedAt && request.updatedAt !== before.updatedAt) throw conflictError('changed', refusals.changedSincePreview);
  const isFirstShare = before.status === 'draft';
  const quotation = isFirstShare ? markSent(context, before, request) : before;
  if (statusAt(context, quotation, context.now) === 'sent') linkFollowUp(context, quotation, isFirstShare);
  logQuotationEvent(context, quotation, { event: 'shared' });
  refreshInquiry(context, quotation.customerId);
  return written(quotation);
}

interface Decision {
  status: 'accepted' | 'rejected';
  decidedAt?: string;
  lostReason?: LostReason | null;
  /** Lets an expired quotation be rejected, so that a closed inquiry leaves none undecided. */
  evenIfExpired?: boolean;
}

/** A decision made while the quotation was valid holds, however late it arrives. */
export function decide(context: EffectContext, before: Quotation, decision: Decision): Quotation {
  const time = ownTime(context, decision.decidedAt, before.sentAt);
  const statusThen = statusAt(context, before, time);
  const { status } = decision;
  // Two devices can queue the same decision.
  if (statusThen === status) return before;
  if (!isDecidable(statusThen) && !(decision.evenIfExpired && statusThen === 'expired')) {
    throw conflictError('wrong_status', refusals.notDecidable(statusThen));
  }
  const [acceptedAt, rejectedAt, lostReason] = status === 'accepted' ? [time, null, null] : [null, time, decision.lostReason ?? null];
  const decided = context.records.save('quotations', { ...before, status, acceptedAt, rejectedAt, lostReason });
  const project = acceptedAt && context.records.get('projects', decided.projectId);
  if (project) moveProject(context, project, 'won');
  logQuotationEvent(context, decided, { event: status, ...(lostReason && { lostReason }) });
  refreshInquiry(context, decided.customerId);
  return decided;
}

/** Edits a draft, or decides a sent quotation. */
export function editQuotation(context: EffectContext, id: string, patch: QuotationPatch): WriteAnswer<Quotation> {
  const before = context.records.require('quotations', id);
  const { status, decidedAt, lostReason, updatedAt, ...edits } = patch;
  if (!status) return editDraft(context, before, { ...edits, updatedAt });
  if (Object.keys(edits).length && before.status !== 'draft') throw conflictError('wrong_status', refusals.notEditable(before.status));
  return patched(decide(context, before, { status, decidedAt, lostReason }), before, patch);
}

/** An order on an expired quotation: its next version, as the customer saw it, is sent and accepted at once. */
export function renewAndAccept(context: EffectContext, id: string, request: RenewalRequest): WriteAnswer<Quotation> {
  const earlier = context.records.require('quotations', id);
  const repeated = context.records.get('quotations', request.id);
  if (repeated?.parentId === id && repeated.status === 'accepted') return written(repeated);
  const status = statusAt(context, earlier, context.now);
  if (status !== 'expired') throw conflictError('wrong_status', refusals.notRenewable(status));
  const sentAt = ownTime(context, request.decidedAt, earlier.sentAt);
  const renewed = addNextVersion(context, earlier, request.id, { status: 'sent', sentAt, parties: earlier.parties });
  logQuotationEvent(context, renewed, { event: 'shared' });
  return written(decide(context, renewed, { status: 'accepted', decidedAt: sentAt }));
}
