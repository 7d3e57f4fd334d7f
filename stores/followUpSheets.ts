// Which follow-up sheets are open. A sheet holds the records as they were when it opened, so a sync never takes it away mid-sentence.
import { create } from 'zustand';
import type { ContactOrigin } from '../domain/followUps/contacts';
import type { Links } from '../domain/followUps/inquiryWork';
import type { FinalResult } from '../domain/followUps/closingActions';
import type { Customer, FollowUp, Quotation } from '../domain/records';
import type { LostReason } from '../domain/vocabulary';

export interface FollowUpWithCustomer {
  followUp: FollowUp;
  customer: Customer;
}

export interface CloseInquiryQuestion {
  customer: Customer;
  result: FinalResult;
  links: Links;
  lostReason?: LostReason | null;
  /** The contact that raised the question. Undoing it withdraws the question, and its own next step is not offered for cancelling. */
  contactId?: string;
  /** Not called when the question is withdrawn. */
  onClosed?: () => void;
}

export interface MoveManyRequest {
  followUps: readonly FollowUp[];
  /** YYYY-MM-DD */
  proposedDay?: string;
  onMoved?: () => void;
}

export interface NoteToCorrect {
  followUpId: string;
  completedAt: string;
  note: string;
}

/** As typed, and as dialled. */
export type PhoneChoice = { phone: string; e164: string };

export type FollowUpSheet =
  | { kind: 'pickCustomer' }
  | { kind: 'schedule'; customer: Customer; links: Partial<Links>; afterSharing?: boolean }
  | { kind: 'pickNumber'; customer: Customer; isCall: boolean; onPick: (number: PhoneChoice) => void }
  | { kind: 'reject'; quotation: Quotation; onAnswer: (isRejected: boolean) => void }
  | ({ kind: 'complete' } & ContactOrigin)
  | ({ kind: 'closeInquiry' } & CloseInquiryQuestion)
  | ({ kind: 'moveMany' } & MoveManyRequest)
  | ({ kind: 'correctNote' } & NoteToCorrect)
  | ({ kind: 'detail' | 'edit' | 'move' | 'cancel' } & FollowUpWithCustomer);

export interface SheetEntry {
  key: string;
  sheet: FollowUpSheet;
}

export interface JustSaved {
  followUp: FollowUp;
  completedAt: string;
  message: string;
}

interface OpenSheets {
  /** A reminder can open one over another. */
  sheets: readonly SheetEntry[];
  /** The completion just saved, while the next one due is on offer. */
  justSaved: JustSaved | null;
}

const NOTHING_OPEN: OpenSheets = { sheets: [], justSaved: null };

export const useOpenSheets = create<OpenSheets>(() => NOTHING_OPEN);

export function openSheet(sheet: FollowUpSheet): void {
  const key = [sheet.kind, 'followUp' in sheet && sheet.followUp?.id, 'customer' in sheet && sheet.customer.id].join();
  const { sheets } = useOpenSheets.getState();
  if (sheets.some(open => open.key === key)) return;
  useOpenSheets.setState({ sheets: [...sheets, { key, sheet }] });
}

export const closeSheet = (key: string): void =>
  useOpenSheets.setState(({ sheets }) => ({ sheets: sheets.filter(open => open.key !== key) }));

export const withdrawCloseInquiryQuestion = (contactId: string): void =>
  useOpenSheets.setState(({ sheets }) => ({
    sheets: sheets.filter(({ sheet }) => sheet.kind !== 'closeInquiry' || sheet.contactId !== contactId),
  }));

export const setJustSaved = (justSaved: OpenSheets['justSaved']): void => useOpenSheets.setState({ justSaved });

export const closeAllSheets = (): void => useOpenSheets.setState(NOTHING_OPEN);
