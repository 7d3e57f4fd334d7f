// A quotation on its way to the customer and back: shared, then accepted or rejected.
import type { WriteAnswer } from '../../domain/answers';
import { partiesOf } from '../../domain/quotationChanges';
import { isDecidable, projectStatusAfterShare, shareObstacle } from '../../domain/quotationStatus';
import { withFields } from '../../domain/recordChanges';
import type { Project, Quotation } from '../../domain/records';
import type { QuotationPatch, ShareRequest } from '../../domain/requests/quotationRequests';
import type { ProjectStatus } from '../../domain/vocabulary';
import { refusals } from '../../locales/en/refusals';
import { conflictError } from '../ApiError';
import { businessDay } from '../calendar';
import { versionHistory } from '../repositories/quotationFacts';
import { followUpFilter } from '../repositories/recordFilters';
import { filteredRecords } from '../repositories/recordLists';
import type { WriteScope } from '../repositories/scope';
import { refreshSummary } from './digests';
import { asOfToday } from './expiry';
import { editDraft, logQuotationEvent } from './quotationDrafts';
import { patched, requireRecord, saveChange, written } from './recordSteps';

const projectOf = async (scope: WriteScope, { projectId }: Quotation): Promise<Project | null> =>
  projectId ? requireRecord(scope, 'projects', projectId) : null;

async function moveProject(scope: WriteScope, project: Project, status: ProjectStatus): Promise<void> {
  if (status !== project.status) await saveChange(scope, 'projects', project, { ...project, status });
}

/** The earliest pending follow-up with no quotation becomes about this one. Sharing again takes a second only if the first is gone. */
async function linkFollowUp(scope: WriteScope, { id, customerId }: Quotation, isFirstShare: boolean): Promise<void> {
  const pending = await filteredRecords(scope, followUpFilter(scope, { customerId, status: 'pending' }));
  if (!isFirstShare && pending.some(followUp => followUp.quotationId === id)) return;
  const free = pending.find(followUp => !followUp.quotationId);
  if (free) await saveChange(scope, 'followUps', free, { ...free, quotationId: id });
}

async function markSent(scope: WriteScope, draft: Quotation, visibility: ShareRequest): Promise<Quotation> {
  const project = await projectOf(scope, draft);
  const parties = partiesOf(scope.business, await requireRecord(scope, 'customers', draft.customerId), project);
  if (project) await moveProject(scope, project, projectStatusAfterShare(project.status));
  const firstSentAt = (await versionHistory(scope, draft.id)).firstSentAt ?? scope.at;
  const sent = withFields(draft, { ...visibility, status: 'sent', sentAt: scope.at, parties });
  return saveChange(scope, 'quotations', draft, sent, { firstSentAt });
}

export async function shareQuotation(scope: WriteScope, id: string, visibility: ShareRequest): Promise<WriteAnswer<Quotation>> {
  const before = await requireRecord(scope, 'quotations', id);
  const obstacle = shareObstacle(before, businessDay(scope));
  if (obstacle) throw conflictError('wrong_status', refusals.notShareable[obstacle]);
  const isFirstShare = before.status === 'draft';
  const quotation = asOfToday(scope, isFirstShare ? await markSent(scope, before, visibility) : before);
  if (quotation.status === 'sent') await linkFollowUp(scope, quotation, isFirstShare);
  await logQuotationEvent(scope, quotation, 'shared');
  return written(quotation);
}

async function decide(scope: WriteScope, before: Quotation, decision: 'accepted' | 'rejected'): Promise<Quotation> {
  const { status } = asOfToday(scope, before);
  // Two devices can queue the same decision.
  if (status === decision) return before;
  if (!isDecidable(status)) throw conflictError('wrong_status', refusals.notDecidable(status));
  const isAccepted = decision === 'accepted';
  const decided = await saveChange(scope, 'quotations', before, {
    ...before,
    status: decision,
    acceptedAt: isAccepted ? scope.at : null,
  });
  const project = isAccepted && (await projectOf(scope, decided));
  if (project) await moveProject(scope, project, 'won');
  await logQuotationEvent(scope, decided, decision);
  await refreshSummary(scope, await requireRecord(scope, 'customers', decided.customerId));
  return decided;
}

/** Edits a draft, or decides a sent quotation. */
export async function editQuotation(scope: WriteScope, id: string, patch: QuotationPatch): Promise<WriteAnswer<Quotation>> {
  const before = await requireRecord(scope, 'quotations', id);
  const { status, updatedAt, ...edits } = patch;
  if (!status) return editDraft(scope, before, { ...edits, updatedAt });
  if (Object.keys(edits).length && before.status !== 'draft') throw conflictError('wrong_status', refusals.notEditable(before.status));
  return patched(await decide(scope, before, status), before, patch);
}
