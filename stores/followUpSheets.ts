// Which follow-up sheets are open. A sheet holds the records as they were when it opened, so a sync never takes it away mid-sentence.
import { create } from 'zustand';
import type { Customer, FollowUp } from '../domain/records';

export interface Links {
  projectId?: string | null;
  quotationId?: string | null;
}

export interface Subject {
  followUp: FollowUp;
  customer: Customer;
}

export type FollowUpSheet =
  | { kind: 'pickCustomer' }
  | { kind: 'schedule'; customer: Customer; links: Links; afterSharing?: boolean }
  | { kind: 'log'; customer: Customer }
  | { kind: 'moveMany'; followUps: readonly FollowUp[]; onMoved: () => void }
  | ({ kind: 'detail' | 'edit' | 'move' | 'complete' | 'cancel' } & Subject);

export interface PlacedSheet {
  key: string;
  sheet: FollowUpSheet;
  /** No other of its kind was open when it opened. */
  isFirstOfKind: boolean;
}

interface OpenSheets {
  /** A reminder can open one over another. */
  sheets: readonly PlacedSheet[];
  /** The completion just saved, while the next one due is on offer. */
  justSaved: { followUp: FollowUp; message: string } | null;
}

const NOTHING_OPEN: OpenSheets = { sheets: [], justSaved: null };

export const useOpenSheets = create<OpenSheets>(() => NOTHING_OPEN);

export function openSheet(sheet: FollowUpSheet): void {
  const key = [sheet.kind, 'followUp' in sheet && sheet.followUp.id, 'customer' in sheet && sheet.customer.id].join();
  const { sheets } = useOpenSheets.getState();
  if (sheets.some(open => open.key === key)) return;
  const isFirstOfKind = sheets.every(open => open.sheet.kind !== sheet.kind);
  useOpenSheets.setState({ sheets: [...sheets, { key, sheet, isFirstOfKind }] });
}

export const closeSheet = (key: string): void =>
  useOpenSheets.setState(({ sheets }) => ({ sheets: sheets.filter(open => open.key !== key) }));

export const setJustSaved = (justSaved: OpenSheets['justSaved']): void => useOpenSheets.setState({ justSaved });

export const closeAllSheets = (): void => useOpenSheets.setState(NOTHING_OPEN);
