import { linksOf, type Links } from '../../domain/followUps/inquiryWork';
import { dayBounds, nextDueFollowUp } from '../../domain/followUps/lists';
import { hasAnythingToClose, workToClose } from '../../domain/followUps/closingActions';
import type { LocalRecords } from '../../domain/LocalRecords';
import type { FollowUp } from '../../domain/records';
import { i18next } from '../../locales/i18n';
import { dismissToast, showToast, useFeedback } from '../../stores/feedback';
import { openSheet, setJustSaved } from '../../stores/followUpSheets';
import { afterPaint } from '../../utils/afterPaint';
import { planText } from '../../utils/followUpText';
import { useLocalRecordsReader } from '../records/useLocalRecords';
import { useUndoCompletion } from './useUndoCompletion';

interface SavedContact {
  id: string;
  customerName: string;
  completedAt: string;
  wantedNext: boolean;
  /** It was opened from its own follow-up, as one of the day's calls is. */
  wasPlanned: boolean;
  /** The quotation whose page the contact was made from. */
  viewed?: Partial<Links>;
}

function savedText({ followUps }: LocalRecords, followUp: FollowUp, wantedNext: boolean): string {
  const next = followUps.get(followUp.undoInfo?.nextId ?? '');
  if (next) return i18next.t('followUps:completion.savedWithNext', { what: planText(next) });
  return i18next.t(wantedNext ? 'followUps:completion.savedWithoutNext' : 'followUps:completion.saved');
}

/** What follows a saved contact: word of what was stored, Undo, the next one due, and the question of Ordered and Not interested. */
export function useAfterCompletion(): (saved: SavedContact) => void {
  const read = useLocalRecordsReader();
  const undo = useUndoCompletion();
  return ({ id, customerName, completedAt, wantedNext, wasPlanned, viewed }) => {
    const records = read();
    const followUp = records.followUps.get(id);
    const customer = followUp && records.customers.get(followUp.customerId);
    if (!customer) return showToast({ message: i18next.t('followUps:completion.notShown', { name: customerName }) });

    const message = (): string => savedText(records, followUp, wantedNext);
    const goesOn = (): boolean => wasPlanned && !!nextDueFollowUp(records.followUps, followUp, dayBounds(new Date()));
    const offerNext = (): void => setJustSaved(goesOn() ? { followUp, completedAt, message: message() } : null);
    const action = { label: i18next.t('undo'), onPress: () => undo(id, completedAt) };
    const { result, lostReason } = followUp;
    const asks = (result === 'ordered' || result === 'not_interested') && hasAnythingToClose(workToClose(records, customer.id, id));
    // The bar takes room from the list, so it comes in the frame that redraws the list.
    afterPaint(() => {
      if (asks || !goesOn()) showToast({ message: message(), action });
      if (asks) setJustSaved(null);
      else offerNext();
    });
    if (!asks) return;

    // The question would cover the bar, so the toast holds Undo until it is answered.
    const onClosed = (): void =>
      void afterPaint(() => {
        const toast = useFeedback.getState().toasts.find(each => each.action === action);
        if (toast && goesOn()) dismissToast(toast.id);
        offerNext();
      });
    const links = linksOf(viewed?.quotationId ? viewed : followUp);
    openSheet({ kind: 'closeInquiry', customer, result, lostReason, links, contactId: id, onClosed });
  };
}
