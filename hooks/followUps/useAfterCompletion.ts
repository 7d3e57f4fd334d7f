import { followUpsOf } from '../../domain/followUps/customerRecords';
import { linksOf, type Links } from '../../domain/followUps/inquiryWork';
import { dayBounds, nextDueFollowUp } from '../../domain/followUps/lists';
import { hasAnythingToClose, workToClose } from '../../domain/followUps/closingActions';
import { i18next } from '../../locales/i18n';
import { dismissToast, showToast, useFeedback } from '../../stores/feedback';
import { openSheet, setJustSaved } from '../../stores/followUpSheets';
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

/** What follows a saved contact: word of what was stored, Undo, the next one due, and the question of Ordered and Not interested. */
export function useAfterCompletion(): (saved: SavedContact) => void {
  const read = useLocalRecordsReader();
  const undo = useUndoCompletion();
  return ({ id, customerName, completedAt, wantedNext, wasPlanned, viewed }) => {
    const records = read();
    const followUp = records.followUps.get(id);
    const customer = followUp && records.customers.get(followUp.customerId);
    if (!customer) return showToast({ message: i18next.t('followUps:completion.notShown', { name: customerName }) });

    const next = followUpsOf(records.followUps, customer.id).find(other => other.id === followUp.undoInfo?.nextId);
    const withoutNext = i18next.t(wantedNext ? 'followUps:completion.savedWithoutNext' : 'followUps:completion.saved');
    const message = next ? i18next.t('followUps:completion.savedWithNext', { what: planText(next) }) : withoutNext;
    const { result, lostReason } = followUp;
    const isFinal = result === 'ordered' || result === 'not_interested';
    const asks = isFinal && hasAnythingToClose(workToClose(records, customer.id, id));
    const goesOn = wasPlanned && !!nextDueFollowUp(records.followUps, followUp, dayBounds(new Date()));
    const offerNext = (): void => setJustSaved(goesOn ? { followUp, completedAt, message } : null);
    const action = { label: i18next.t('undo'), onPress: () => undo(id, completedAt) };
    if (asks || !goesOn) showToast({ message, action });
    if (!asks) return offerNext();

    // The question would cover the bar, so the toast holds Undo until it is answered.
    const onClosed = (): void => {
      const toast = useFeedback.getState().toasts.find(each => each.action === action);
      if (toast && goesOn) dismissToast(toast.id);
      offerNext();
    };
    setJustSaved(null);
    const links = linksOf(viewed?.quotationId ? viewed : followUp);
    openSheet({ kind: 'closeInquiry', customer, result, lostReason, links, contactId: id, onClosed });
  };
}
