// A quotation until it is shared: made, edited, revised into a new version, or deleted.
import { refusals } from '../../locales/en/refusals';
import type { WriteAnswer } from '../answers';
import { newDraft, patchedDraft, type DraftEdits, type QuotingContext } from '../quotationChanges';
import { defaultValidUntil, isEditable, isRevisable, statusOn } from '../quotationStatus';
import { stampsOf } from '../recordChanges';
import type { Quotation } from '../records';
import { conflictError } from '../Refusal';
import type { LineRequest, QuotationCreate } from '../requests/quotationRequests';
import type { QuotationStatus } from '../vocabulary';
import type { EffectContext } from './EffectContext';
import { logQuotationEvent, replacedText } from './events';
import { reconsiderOutcome, reopenInquiry } from './inquirySummary';
import { checkedLinks, patched, requireProducts, written } from './lateWrites';
import { pendingOf } from './pendingOf';

/** A device holds the status as it was last answered, which may be "expired" already. */
export const statusAt = ({ dayOf }: EffectContext, { status, validUntil }: Quotation, time: string): QuotationStatus =>
  statusOn({ status: status === 'expired' ? 'sent' : status, validUntil }, dayOf(time));

function quotingContext(context: EffectContext, lines: LineRequest[] = []): QuotingContext {
  const productIds = lines.map(line => line.productId);
  return { ...context, today: context.dayOf(context.now), products: requireProducts(context, productIds) };
}

export function createDraft(context: EffectContext, request: QuotationCreate): WriteAnswer<Quotation> {
  const { id: customerId } = context.records.require('customers', request.customerId);
  const priced = newDraft({ ...request, ...checkedLinks(context, customerId, request) }, quotingContext(context, request.lines));
  const draft = context.records.add('quotations', { ...priced, number: context.takeQuotationNumber() });
  logQuotationEvent(context, draft, { event: 'created' });
  reopenInquiry(context, customerId);
  return written(draft);
}

const textsOf = ({ lines }: Quotation): Record<string, string> => ({
  lines: lines.map(({ name, areaLabel, boxes }) => `${name}${areaLabel ? ` (${areaLabel})` : ''} × ${boxes}`).join(', '),
});

export function editDraft(context: EffectContext, before: Quotation, patch: DraftEdits): WriteAnswer<Quotation> {
  if (!isEditable(before.status)) throw conflictError('wrong_status', refusals.notEditable(statusAt(context, before, context.now)));
  const edits = { ...patch, ...checkedLinks(context, before.customerId, patch, before) };
  const draft = context.records.save('quotations', patchedDraft(before, edits, quotingContext(context, patch.lines)));
  logQuotationEvent(context, draft, { event: 'edited', ...replacedText(before, draft, patch, textsOf) });
  return patched(draft, before, patch);
}

/** Supersedes a version with a draft of the same lines and rates, which takes its pending follow-ups. */
export function addNextVersion(context: EffectContext, earlier: Quotation, id: string, fields: Partial<Quotation> = {}): Quotation {
  const { records } = context;
  const freshDate = defaultValidUntil(context.dayOf(context.now));
  records.save('quotations', { ...earlier, status: 'superseded', statusBefore: earlier.status === 'expired' ? 'sent' : earlier.status });
  const draft = records.add('quotations', {
    ...earlier,
    ...stampsOf(context),
    id,
    version: earlier.version + 1,
    parentId: earlier.id,
    status: 'draft',
    validUntil: earlier.validUntil > freshDate ? earlier.validUntil : freshDate,
    parties: null,
    createdBy: context.userId,
    sentAt: null,
    rejectedAt: null,
    lostReason: null,
    ...fields,
  });
  for (const followUp of pendingOf(context, earlier.customerId)) {
    if (followUp.quotationId === earlier.id) records.save('followUps', { ...followUp, quotationId: id });
  }
  logQuotationEvent(context, draft, { event: 'revised' });
  return draft;
}

export function reviseQuotation(context: EffectContext, id: string, draftId = context.newId()): WriteAnswer<Quotation> {
  const earlier = context.records.require('quotations', id);
  const status = statusAt(context, earlier, context.now);
  if (!isRevisable(status)) throw conflictError('wrong_status', refusals.notRevisable(status));
  const draft = addNextVersion(context, earlier, draftId, { lines: earlier.lines.map(line => ({ ...line, id: context.newId() })) });
  reopenInquiry(context, draft.customerId);
  return written(draft);
}

/** Deleting a revision brings back the version before it, with the follow-ups that had been carried over. */
export function deleteDraft(context: EffectContext, id: string): WriteAnswer<Quotation> {
  const { records } = context;
  const draft = records.require('quotations', id);
  if (!isEditable(draft.status)) throw conflictError('wrong_status', refusals.notDeletable(statusAt(context, draft, context.now)));
  const earlier = records.get('quotations', draft.parentId);
  if (earlier) records.save('quotations', { ...earlier, status: earlier.statusBefore ?? 'sent', statusBefore: null });
  for (const followUp of records.ofCustomer('followUps', draft.customerId)) {
    if (followUp.quotationId === id) records.save('followUps', { ...followUp, quotationId: draft.parentId });
  }
  records.remove('quotations', id);
  logQuotationEvent(context, draft, { event: 'deleted' });
  reconsiderOutcome(context, draft.customerId, { hasQuotations: draft.parentId !== null });
  return written(draft);
}
