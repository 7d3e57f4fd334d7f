import type { FollowUp, InquirySummary } from './records';
import type { ContactResult, ProjectStatus } from './vocabulary';

const NOTE_PREVIEW_LENGTH = 120;

const FINISHED_PROJECT_STATUSES: readonly ProjectStatus[] = ['won', 'lost'];

export const isActiveProject = ({ status }: { status: ProjectStatus }): boolean => !FINISHED_PROJECT_STATUSES.includes(status);

export const closesInquiry = (result: ContactResult | null): boolean => result === 'ordered' || result === 'not_interested';

export const NEW_INQUIRY_SUMMARY: InquirySummary = {
  lastResult: null,
  lastNote: null,
  lastContactAt: null,
  noAnswerRun: 0,
  closedByOutcome: false,
  hasQuotations: false,
  lastDecidedAt: null,
  openInquiry: true,
};

export interface InquiryFacts extends Pick<InquirySummary, 'closedByOutcome' | 'hasQuotations' | 'lastDecidedAt'> {
  archived: boolean;
  hasProjects: boolean;
  hasActiveProject: boolean;
  /** When the newest draft, sent or expired quotation was created. */
  newestOpenQuotationAt: string | null;
}

export function isOpenInquiry(facts: InquiryFacts): boolean {
  if (facts.archived || facts.closedByOutcome) return false;
  if (facts.hasActiveProject || (facts.newestOpenQuotationAt ?? '') > (facts.lastDecidedAt ?? '')) return true;
  return !facts.hasProjects && !facts.hasQuotations;
}

export type ContactSummary = Pick<InquirySummary, 'lastResult' | 'lastNote' | 'lastContactAt' | 'noAnswerRun'>;
type Contact = Pick<FollowUp, 'result' | 'outcome' | 'completedAt'>;

/** The summary after one more contact, newer than the rest. Fold a customer's done follow-ups through it, oldest first. */
export function afterContact(before: Pick<ContactSummary, 'noAnswerRun'>, contact: Contact): ContactSummary {
  return {
    lastResult: contact.result,
    lastNote: contact.outcome && [...contact.outcome.slice(0, 2 * NOTE_PREVIEW_LENGTH)].slice(0, NOTE_PREVIEW_LENGTH).join(''),
    lastContactAt: contact.completedAt,
    noAnswerRun: contact.result === 'no_answer' ? before.noAnswerRun + 1 : 0,
  };
}
