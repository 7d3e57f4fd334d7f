// The one question that follows Ordered or Not interested: what it offers, and what starts ticked.
import type { RecordTables } from '../LocalRecords';
import type { FollowUp, Project, Quotation } from '../records';
import type { CloseInquiryRequest } from '../requests/customerRequests';
import { hasLinks, inquiryWorkOf, type InquiryWork, type Links } from './inquiryWork';

export type FinalResult = 'ordered' | 'not_interested';

export type ClosingAction = { ticked: boolean } & (
  { action: 'reject'; record: Quotation } | { action: 'win' | 'lose'; record: Project } | { action: 'cancel'; record: FollowUp }
);

/** Leaves out the next step that the user scheduled with this same contact. */
export function workToClose(records: RecordTables, customerId: string, contactId?: string): InquiryWork {
  const work = inquiryWorkOf(records, customerId);
  return { ...work, pending: work.pending.filter(({ previousId }) => previousId !== contactId) };
}

/** The linked one first, then those of the linked project, then the rest from the newest. */
export function orderableQuotations({ quotations }: InquiryWork, links: Links): Quotation[] {
  const rank = ({ id, projectId }: Quotation): number =>
    id === links.quotationId ? 0 : projectId && projectId === links.projectId ? 1 : 2;
  return [...quotations].sort((a, b) => rank(a) - rank(b));
}

/** An order can also be for one of these. */
export const unquotedProjects = ({ projects, quotations }: InquiryWork): Project[] =>
  projects.filter(({ id }) => quotations.every(({ projectId }) => projectId !== id));

/** None when the contact was about a project that has no quotation, and every quotation is for another. */
export function proposedOrder(work: InquiryWork, links: Links): Quotation | undefined {
  const isUnquoted = unquotedProjects(work).some(({ id }) => id === links.projectId);
  return orderableQuotations(work, links).find(({ id, projectId }) => !isUnquoted || !projectId || id === links.quotationId);
}

/** The project that the outcome is about. Null stands for the work that has no project, and undefined for all of it. */
function closingProjectId(work: InquiryWork, result: FinalResult, links: Links, accepted?: Quotation): string | null | undefined {
  if (accepted) return accepted.projectId;
  if (result === 'not_interested') {
    return hasLinks(links) ? (work.quotations.find(({ id }) => id === links.quotationId)?.projectId ?? links.projectId) : undefined;
  }
  const [first, second] = unquotedProjects(work);
  return links.projectId && !links.quotationId ? links.projectId : first && !second ? first.id : links.projectId;
}

/** All else that is open with the customer. Work on their other projects is listed unticked. */
export function closingActions(work: InquiryWork, result: FinalResult, links: Links, accepted?: Quotation): ClosingAction[] {
  const closingId = closingProjectId(work, result, links, accepted);
  const isClosing = (projectId: string | null): boolean => closingId === undefined || projectId === closingId;
  const hasOtherWork = work.projects.some(({ id }) => !isClosing(id)) || work.quotations.some(({ projectId }) => !isClosing(projectId));
  const isConcerned = (followUp: FollowUp): boolean => {
    if (followUp.ownerNote) return false;
    if (!hasLinks(followUp)) return !hasOtherWork;
    return isClosing(work.quotations.find(({ id }) => id === followUp.quotationId)?.projectId ?? followUp.projectId);
  };
  const isLost = result === 'not_interested';
  const others = work.quotations.filter(({ id }) => id !== accepted?.id);
  const projects = isLost ? work.projects : accepted ? [] : unquotedProjects(work);
  return [
    ...others.map((record): ClosingAction => ({
      action: 'reject',
      record,
      ticked: (isLost || !!accepted) && isClosing(record.projectId),
    })),
    ...projects.map((record): ClosingAction => ({ action: isLost ? 'lose' : 'win', record, ticked: isClosing(record.id) })),
    ...work.pending.map((record): ClosingAction => ({ action: 'cancel', record, ticked: isConcerned(record) })),
  ];
}

export const hasAnythingToClose = ({ quotations, projects, pending }: InquiryWork): boolean =>
  quotations.length + projects.length + pending.length > 0;

/** `renewedId` is used only if the accepted quotation has ended. */
export function closeInquiryRequestFor(
  items: readonly ClosingAction[],
  accepted: Quotation | undefined,
  renewedId: string
): CloseInquiryRequest {
  const idsTo = (wanted: ClosingAction['action']): string[] =>
    items.filter(({ action, ticked }) => ticked && action === wanted).map(({ record }) => record.id);
  return {
    accept: accepted && { quotationId: accepted.id, renewedId },
    rejectQuotationIds: idsTo('reject'),
    wonProjectIds: idsTo('win'),
    lostProjectIds: idsTo('lose'),
    cancelFollowUpIds: idsTo('cancel'),
  };
}
