import type { ActivityEvent } from '../../domain/activity';
import type { WriteAnswer } from '../../domain/answers';
import { newDraft, patchedDraft, type QuotingContext } from '../../domain/quotationChanges';
import { defaultValidUntil, isEditable, isRevisable, quotationNumber } from '../../domain/quotationStatus';
import { stampsOf } from '../../domain/recordChanges';
import type { Quotation } from '../../domain/records';
import type { LineRequest, QuotationCreate, QuotationPatch } from '../../domain/requests/quotationRequests';
import { refusals } from '../../locales/en/refusals';
import { clash } from '../ApiError';
import { businessDay } from '../calendar';
import { saveBusiness } from '../repositories/businesses';
import { setQuotedProducts, versionHistory } from '../repositories/quotationFacts';
import { followUpFilter } from '../repositories/recordFilters';
import { filteredRecords } from '../repositories/recordLists';
import { deleteRecord } from '../repositories/records';
import type { Writing } from '../repositories/scope';
import { refreshDigest } from './digests';
import { asOfToday } from './expiry';
import { requireProducts } from './products';
import { addRecord, checkLinks, logEvent, patched, requireRecord, saveChange, written } from './recordSteps';

export const logQuotationEvent = (writing: Writing, quotation: Quotation, event: ActivityEvent): Promise<void> =>
  logEvent(writing, 'quotations', quotation, { event, label: quotation.number ?? undefined, version: quotation.version });

async function quotingContext(writing: Writing, lines: LineRequest[] = []): Promise<QuotingContext> {
  const productIds = lines.map(line => line.productId);
  return { ...writing, today: businessDay(writing), products: await requireProducts(writing, productIds) };
}

async function takeNumber(writing: Writing): Promise<string> {
  const { quotePrefix, nextQuoteNo } = writing.business;
  await saveBusiness(writing, { ...writing.business, nextQuoteNo: nextQuoteNo + 1 });
  return quotationNumber(quotePrefix, nextQuoteNo);
}

async function relinkFollowUps(writing: Writing, from: Quotation, quotationId: string | null, status?: 'pending'): Promise<void> {
  for (const followUp of await filteredRecords(writing, followUpFilter(writing, { customerId: from.customerId, status }))) {
    if (followUp.quotationId === from.id) await saveChange(writing, 'followUps', followUp, { ...followUp, quotationId });
  }
}

async function addDraft(writing: Writing, draft: Quotation, firstSentAt: string | null): Promise<void> {
  const customer = await requireRecord(writing, 'customers', draft.customerId);
  await addRecord(writing, 'quotations', draft, { holderId: customer.assignedUserId, firstSentAt });
  await setQuotedProducts(writing, draft);
  await refreshDigest(writing, customer);
}

export async function createQuotation(writing: Writing, request: QuotationCreate): Promise<WriteAnswer<Quotation>> {
  await requireRecord(writing, 'customers', request.customerId);
  await checkLinks(writing, request.customerId, request);
  const draft = { ...newDraft(request, await quotingContext(writing, request.lines)), number: await takeNumber(writing) };
  await addDraft(writing, draft, null);
  await logQuotationEvent(writing, draft, 'created');
  return written(draft);
}

export async function editDraft(
  writing: Writing,
  before: Quotation,
  patch: Omit<QuotationPatch, 'status'>
): Promise<WriteAnswer<Quotation>> {
  if (!isEditable(before.status)) throw clash('wrong_status', refusals.notEditable(asOfToday(writing, before).status));
  await checkLinks(writing, before.customerId, patch);
  const draft = await saveChange(writing, 'quotations', before, patchedDraft(before, patch, await quotingContext(writing, patch.lines)));
  if (patch.lines) await setQuotedProducts(writing, draft);
  await logQuotationEvent(writing, draft, 'edited');
  return patched(draft, before, patch);
}

export async function reviseQuotation(writing: Writing, id: string, draftId = writing.newId()): Promise<WriteAnswer<Quotation>> {
  const earlier = await requireRecord(writing, 'quotations', id);
  const { status } = asOfToday(writing, earlier);
  if (!isRevisable(status)) throw clash('wrong_status', refusals.notRevisable(status));
  const freshDate = defaultValidUntil(businessDay(writing));
  const draft: Quotation = {
    ...earlier,
    ...stampsOf(writing),
    id: draftId,
    version: earlier.version + 1,
    parentId: id,
    status: 'draft',
    validUntil: earlier.validUntil > freshDate ? earlier.validUntil : freshDate,
    lines: earlier.lines.map(line => ({ ...line, id: writing.newId() })),
    parties: null,
    createdBy: writing.userId,
    sentAt: null,
  };
  await saveChange(writing, 'quotations', earlier, { ...earlier, status: 'superseded' }, { statusBefore: earlier.status });
  await addDraft(writing, draft, (await versionHistory(writing, id)).firstSentAt);
  await relinkFollowUps(writing, earlier, draft.id, 'pending');
  await logQuotationEvent(writing, draft, 'revised');
  return written(draft);
}

/** Deleting a revision brings back the version before it. */
export async function deleteDraft(writing: Writing, id: string): Promise<WriteAnswer<Quotation>> {
  const draft = await requireRecord(writing, 'quotations', id);
  if (!isEditable(draft.status)) throw clash('wrong_status', refusals.notDeletable(asOfToday(writing, draft).status));
  if (draft.parentId) {
    const earlier = await requireRecord(writing, 'quotations', draft.parentId);
    const { statusBefore } = await versionHistory(writing, earlier.id);
    await saveChange(writing, 'quotations', earlier, { ...earlier, status: statusBefore ?? 'sent' }, { statusBefore: null });
  }
  await relinkFollowUps(writing, draft, draft.parentId);
  await deleteRecord(writing, 'quotations', id);
  await logQuotationEvent(writing, draft, 'deleted');
  await refreshDigest(writing, await requireRecord(writing, 'customers', draft.customerId));
  return written(draft);
}
