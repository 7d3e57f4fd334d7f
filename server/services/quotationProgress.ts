// A quotation on its way to the customer and back: shared, then accepted or rejected.
import type { WriteAnswer } from '../../domain/answers';
import { partiesOf } from '../../domain/quotationChanges';
import { isDecidable, projectStatusAfterShare, shareObstacle } from '../../domain/quotationStatus';
import { withFields } from '../../domain/recordChanges';
import type { Project, Quotation } from '../../domain/records';
import type { QuotationPatch, ShareRequest } from '../../domain/requests/quotationRequests';
import type { ProjectStatus } from '../../domain/vocabulary';
import { refusals } from '../../locales/en/refusals';
import { clash } from '../ApiError';
import { businessDay } from '../calendar';
import { versionHistory } from '../repositories/quotationFacts';
import { followUpFilter } from '../repositories/recordFilters';
import { filteredRecords } from '../repositories/recordLists';
import type { Writing } from '../repositories/scope';
import { refreshDigest } from './digests';
import { asOfToday } from './expiry';
import { editDraft, logQuotationEvent } from './quotationDrafts';
import { patched, requireRecord, saveChange, written } from './recordSteps';

const projectOf = async (writing: Writing, { projectId }: Quotation): Promise<Project | null> =>
  projectId ? requireRecord(writing, 'projects', projectId) : null;

async function moveProject(writing: Writing, project: Project, status: ProjectStatus): Promise<void> {
  if (status !== project.status) await saveChange(writing, 'projects', project, { ...project, status });
}

/** The earliest pending follow-up with no quotation becomes about this one. Sharing again takes a second only if the first is gone. */
async function linkFollowUp(writing: Writing, { id, customerId }: Quotation, isFirstShare: boolean): Promise<void> {
  const pending = await filteredRecords(writing, followUpFilter(writing, { customerId, status: 'pending' }));
  if (!isFirstShare && pending.some(followUp => followUp.quotationId === id)) return;
  const free = pending.find(followUp => !followUp.quotationId);
  if (free) await saveChange(writing, 'followUps', free, { ...free, quotationId: id });
}

async function markSent(writing: Writing, draft: Quotation, visibility: ShareRequest): Promise<Quotation> {
  const project = await projectOf(writing, draft);
  const parties = partiesOf(writing.business, await requireRecord(writing, 'customers', draft.customerId), project);
  if (project) await moveProject(writing, project, projectStatusAfterShare(project.status));
  const firstSentAt = (await versionHistory(writing, draft.id)).firstSentAt ?? writing.at;
  const sent = withFields(draft, { ...visibility, status: 'sent', sentAt: writing.at, parties });
  return saveChange(writing, 'quotations', draft, sent, { firstSentAt });
}

export async function shareQuotation(writing: Writing, id: string, visibility: ShareRequest): Promise<WriteAnswer<Quotation>> {
  const before = await requireRecord(writing, 'quotations', id);
  const obstacle = shareObstacle(before, businessDay(writing));
  if (obstacle) throw clash('wrong_status', refusals.notShareable[obstacle]);
  const isFirstShare = before.status === 'draft';
  const quotation = asOfToday(writing, isFirstShare ? await markSent(writing, before, visibility) : before);
  if (quotation.status === 'sent') await linkFollowUp(writing, quotation, isFirstShare);
  await logQuotationEvent(writing, quotation, 'shared');
  return written(quotation);
}

async function decide(writing: Writing, before: Quotation, decision: 'accepted' | 'rejected'): Promise<Quotation> {
  const { status } = asOfToday(writing, before);
  // Two devices can queue the same decision.
  if (status === decision) return before;
  if (!isDecidable(status)) throw clash('wrong_status', refusals.notDecidable(status));
  const isAccepted = decision === 'accepted';
  const decided = await saveChange(writing, 'quotations', before, {
    ...before,
    status: decision,
    acceptedAt: isAccepted ? writing.at : null,
  });
  const project = isAccepted && (await projectOf(writing, decided));
  if (project) await moveProject(writing, project, 'won');
  await logQuotationEvent(writing, decided, decision);
  await refreshDigest(writing, await requireRecord(writing, 'customers', decided.customerId));
  return decided;
}

/** Edits a draft, or decides a sent quotation. */
export async function editQuotation(writing: Writing, id: string, patch: QuotationPatch): Promise<WriteAnswer<Quotation>> {
  const before = await requireRecord(writing, 'quotations', id);
  const { status, updatedAt, ...edits } = patch;
  if (!status) return editDraft(writing, before, { ...edits, updatedAt });
  if (Object.keys(edits).length && before.status !== 'draft') throw clash('wrong_status', refusals.notEditable(before.status));
  return patched(await decide(writing, before, status), before, patch);
}
