import { followUpsOf } from '../../domain/followUps/customerRecords';
import { linksOf, type Links } from '../../domain/followUps/inquiryWork';
import { dayBounds, nextDueFollowUp } from '../../domain/followUps/lists';
import { hasAnythingToSettle, workToSettle } from '../../domain/followUps/settlement';
import { i18next } from '../../locales/i18n';
import { showToast } from '../../stores/feedback';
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
    const asks = isFinal && hasAnythingToSettle(workToSettle(records, customer.id, id));
    const goesOn = wasPlanned && !!nextDueFollowUp(records.followUps, followUp, dayBounds(new Date()));
    setJustSaved(goesOn ? { followUp, completedAt, message } : null);
    // The question covers the bar and its Undo.
    if (asks || !goesOn) showToast({ message, action: { label: i18next.t('undo'), onPress: () => undo(id, completedAt) } });
    if (asks)
      openSheet({ kind: 'settle', customer, result, lostReason, contactId: id, links: linksOf(viewed?.quotationId ? viewed : followUp) });
  };
}
