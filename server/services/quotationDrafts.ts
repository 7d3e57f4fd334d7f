import type { ActivityEvent } from '../../domain/activity';
import type { WriteAnswer } from '../../domain/answers';
import { newDraft, patchedDraft, type QuotingContext } from '../../domain/quotationChanges';
import { defaultValidUntil, isEditable, isRevisable, quotationNumber } from '../../domain/quotationStatus';
import { stampsOf } from '../../domain/recordChanges';
import type { Quotation } from '../../domain/records';
import type { LineRequest, QuotationCreate, QuotationPatch } from '../../domain/requests/quotationRequests';
import { refusals } from '../../locales/en/refusals';
import { conflictError } from '../ApiError';
import { businessDay } from '../calendar';
import { saveBusiness } from '../repositories/businesses';
import { setQuotedProducts, versionHistory } from '../repositories/quotationFacts';
import { followUpFilter } from '../repositories/recordFilters';
import { filteredRecords } from '../repositories/recordLists';
import { deleteRecord } from '../repositories/records';
import type { WriteScope } from '../repositories/scope';
import { refreshSummary } from './digests';
import { asOfToday } from './expiry';
import { requireProducts } from './products';
import { addRecord, checkLinks, logEvent, patched, requireRecord, saveChange, written } from './recordSteps';

export const logQuotationEvent = (scope: WriteScope, quotation: Quotation, event: ActivityEvent): Promise<void> =>
  logEvent(scope, 'quotations', quotation, { event, label: quotation.number ?? undefined, version: quotation.version });

async function quotingContext(scope: WriteScope, lines: LineRequest[] = []): Promise<QuotingContext> {
  const productIds = lines.map(line => line.productId);
  return { ...scope, today: businessDay(scope), products: await requireProducts(scope, productIds) };
}

async function takeNumber(scope: WriteScope): Promise<string> {
  const { quotePrefix, nextQuoteNo } = scope.business;
  await saveBusiness(scope, { ...scope.business, nextQuoteNo: nextQuoteNo + 1 });
  return quotationNumber(quotePrefix, nextQuoteNo);
}

async function relinkFollowUps(scope: WriteScope, from: Quotation, quotationId: string | null, status?: 'pending'): Promise<void> {
  for (const followUp of await filteredRecords(scope, followUpFilter(scope, { customerId: from.customerId, status }))) {
    if (followUp.quotationId === from.id) await saveChange(scope, 'followUps', followUp, { ...followUp, quotationId });
  }
}

async function addDraft(scope: WriteScope, draft: Quotation, firstSentAt: string | null): Promise<void> {
  const customer = await requireRecord(scope, 'customers', draft.customerId);
  await addRecord(scope, 'quotations', draft, { holderId: customer.assignedUserId, firstSentAt });
  await setQuotedProducts(scope, draft);
  await refreshSummary(scope, customer);
}

export async function createQuotation(scope: WriteScope, request: QuotationCreate): Promise<WriteAnswer<Quotation>> {
  await requireRecord(scope, 'customers', request.customerId);
  await checkLinks(scope, request.customerId, request);
  const draft = { ...newDraft(request, await quotingContext(scope, request.lines)), number: await takeNumber(scope) };
  await addDraft(scope, draft, null);
  await logQuotationEvent(scope, draft, 'created');
  return written(draft);
}

export async function editDraft(
  scope: WriteScope,
  before: Quotation,
  patch: Omit<QuotationPatch, 'status'>
): Promise<WriteAnswer<Quotation>> {
  if (!isEditable(before.status)) throw conflictError('wrong_status', refusals.notEditable(asOfToday(scope, before).status));
  await checkLinks(scope, before.customerId, patch);
  const draft = await saveChange(scope, 'quotations', before, patchedDraft(before, patch, await quotingContext(scope, patch.lines)));
  if (patch.lines) await setQuotedProducts(scope, draft);
  await logQuotationEvent(scope, draft, 'edited');
  return patched(draft, before, patch);
}

export async function reviseQuotation(scope: WriteScope, id: string, draftId = scope.newId()): Promise<WriteAnswer<Quotation>> {
  const earlier = await requireRecord(scope, 'quotations', id);
  const { status } = asOfToday(scope, earlier);
  if (!isRevisable(status)) throw conflictError('wrong_status', refusals.notRevisable(status));
  const freshDate = defaultValidUntil(businessDay(scope));
  const draft: Quotation = {
    ...earlier,
    ...stampsOf(scope),
    id: draftId,
    version: earlier.version + 1,
    parentId: id,
    status: 'draft',
    validUntil: earlier.validUntil > freshDate ? earlier.validUntil : freshDate,
    lines: earlier.lines.map(line => ({ ...line, id: scope.newId() })),
    parties: null,
    createdBy: scope.userId,
    sentAt: null,
  };
  await saveChange(scope, 'quotations', earlier, { ...earlier, status: 'superseded' }, { statusBefore: earlier.status });
  await addDraft(scope, draft, (await versionHistory(scope, id)).firstSentAt);
  await relinkFollowUps(scope, earlier, draft.id, 'pending');
  await logQuotationEvent(scope, draft, 'revised');
  return written(draft);
}

/** Deleting a revision brings back the version before it. */
export async function deleteDraft(scope: WriteScope, id: string): Promise<WriteAnswer<Quotation>> {
  const draft = await requireRecord(scope, 'quotations', id);
  if (!isEditable(draft.status)) throw conflictError('wrong_status', refusals.notDeletable(asOfToday(scope, draft).status));
  if (draft.parentId) {
    const earlier = await requireRecord(scope, 'quotations', draft.parentId);
    const { statusBefore } = await versionHistory(scope, earlier.id);
    await saveChange(scope, 'quotations', earlier, { ...earlier, status: statusBefore ?? 'sent' }, { statusBefore: null });
  }
  await relinkFollowUps(scope, draft, draft.parentId);
  await deleteRecord(scope, 'quotations', id);
  await logQuotationEvent(scope, draft, 'deleted');
  await refreshSummary(scope, await requireRecord(scope, 'customers', draft.customerId));
  return written(draft);
}
