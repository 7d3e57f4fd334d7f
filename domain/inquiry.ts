import { addDaysTo, EXPIRED_KEPT_DAYS } from './quotationStatus';
import type { Customer, FollowUp, InquirySummary, Quotation } from './records';
import type { ContactResult, ProjectStatus } from './vocabulary';

const NOTE_PREVIEW_LENGTH = 120;

const FINISHED_PROJECT_STATUSES: readonly ProjectStatus[] = ['won', 'lost'];

export const isActiveProject = ({ status }: { status: ProjectStatus }): boolean => !FINISHED_PROJECT_STATUSES.includes(status);

export const closesInquiry = (result: ContactResult | null): boolean => result === 'ordered' || result === 'not_interested';

export const NEW_INQUIRY_SUMMARY: InquirySummary = {
  lastResult: null,
  lastNote: null,
  lastNoteAt: null,
  lastContactAt: null,
  noAnswerRun: 0,
  closedByOutcome: false,
  hasQuotations: false,
  lastDecidedAt: null,
  lastUndecidedAt: null,
  openInquiry: true,
  hasUnrecordedOrder: false,
};

export interface InquiryFacts extends Pick<InquirySummary, 'closedByOutcome' | 'hasQuotations' | 'lastDecidedAt' | 'lastUndecidedAt'> {
  archived: boolean;
  hasProjects: boolean;
  hasActiveProject: boolean;
}

const isNewestUndecided = (facts: Pick<InquirySummary, 'lastDecidedAt' | 'lastUndecidedAt'>): boolean =>
  (facts.lastUndecidedAt ?? '') > (facts.lastDecidedAt ?? '');

export function isOpenInquiry(facts: InquiryFacts): boolean {
  if (facts.archived || facts.closedByOutcome) return false;
  if (facts.hasActiveProject || isNewestUndecided(facts)) return true;
  return !facts.hasProjects && !facts.hasQuotations;
}

type OrderFacts = Pick<Customer, 'archived' | 'lastResult' | 'lastContactAt' | 'lastDecidedAt' | 'lastUndecidedAt'>;

/** The customer ordered, but a quotation is still undecided. One that had ended long before the order does not count. */
export function hasUnrecordedOrder(customer: OrderFacts, quotations: readonly Pick<Quotation, 'status' | 'validUntil'>[]): boolean {
  if (customer.lastResult !== 'ordered' || customer.archived) return false;
  const isRecent = (validUntil: string): boolean => addDaysTo(validUntil, EXPIRED_KEPT_DAYS) >= (customer.lastContactAt ?? '');
  return (
    isNewestUndecided(customer) ||
    quotations.some(({ status, validUntil }) => (status === 'sent' || status === 'expired') && isRecent(validUntil))
  );
}

/** Without a pending follow-up, such a customer is listed under No next step. */
export const needsNextStep = (summary: Pick<InquirySummary, 'openInquiry' | 'hasUnrecordedOrder'>): boolean =>
  summary.openInquiry || summary.hasUnrecordedOrder;

export type ContactSummary = Pick<InquirySummary, 'lastResult' | 'lastNote' | 'lastNoteAt' | 'lastContactAt' | 'noAnswerRun'>;
type Contact = Pick<FollowUp, 'result' | 'outcome' | 'completedAt'>;

const previewOf = (note: string): string => [...note.slice(0, 2 * NOTE_PREVIEW_LENGTH)].slice(0, NOTE_PREVIEW_LENGTH).join('');

/** The summary after one more contact, newer than the rest. */
export function afterContact(before: ContactSummary, { result, outcome, completedAt }: Contact): ContactSummary {
  return {
    lastResult: result,
    lastNote: outcome ? previewOf(outcome) : before.lastNote,
    lastNoteAt: outcome ? completedAt : before.lastNoteAt,
    lastContactAt: completedAt,
    noAnswerRun: result === 'no_answer' ? before.noAnswerRun + 1 : 0,
  };
}
