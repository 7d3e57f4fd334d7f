import { useState } from 'react';
import { quotationsOf } from '../../domain/followUps/customerRecords';
import { isUndecided, type InquiryWork } from '../../domain/followUps/inquiryWork';
import {
  closingActions,
  proposedOrder,
  closeInquiryRequestFor,
  workToClose,
  type ClosingAction,
} from '../../domain/followUps/closingActions';
import { statusOn } from '../../domain/quotationStatus';
import type { Customer, Quotation } from '../../domain/records';
import { RuleError } from '../../domain/RuleError';
import { i18next } from '../../locales/i18n';
import { showToast } from '../../stores/feedback';
import type { CloseInquiryQuestion } from '../../stores/followUpSheets';
import { newId } from '../../utils/newId';
import { quotationReference } from '../../utils/quotationLabels';
import { useToday } from '../app/useClock';
import { useLocalAction } from '../forms/useAsyncAction';
import { useLocalRecords, useLocalRecordsReader } from '../records/useLocalRecords';
import { useSaveWithHaptic } from './useFollowUpSaves';

interface CloseInquiryForm {
  work: InquiryWork;
  accepted: Quotation | undefined;
  /** The accepted one has ended. */
  renews: boolean;
  items: ClosingAction[];
  accept: (quotation: Quotation | undefined) => void;
  toggle: (item: ClosingAction) => void;
  submit: () => void;
  failure: string | null;
}

/** False while the customer has only drafts, which cannot be accepted. */
export const useCanRecordOrder = ({ id, hasUnrecordedOrder }: Customer): boolean =>
  useLocalRecords(({ quotations }) => hasUnrecordedOrder && quotationsOf(quotations, id).some(isUndecided));

const idsOf = ({ quotations, projects, pending }: InquiryWork): string[] => [...quotations, ...projects, ...pending].map(({ id }) => id);

/** The state of the question that follows Ordered or Not interested, and its save. */
export function useCloseInquiryForm(
  { customer, result, links, lostReason, contactId }: CloseInquiryQuestion,
  onSaved: () => void
): CloseInquiryForm {
  const [save, read, today] = [useSaveWithHaptic(), useLocalRecordsReader(), useToday()];
  const { run, failure } = useLocalAction();
  const startOver = (): { work: InquiryWork; accepted: Quotation | undefined; ticks: Record<string, boolean> } => {
    const work = workToClose(read(), customer.id, contactId);
    return { work, accepted: result === 'ordered' ? proposedOrder(work, links) : undefined, ticks: {} };
  };
  const [{ work, accepted, ticks }, setState] = useState(startOver);
  const items = closingActions(work, result, links, accepted).map(item => ({ ...item, ticked: ticks[item.record.id] ?? item.ticked }));
  const renews = !!accepted && statusOn(accepted, today) === 'expired';

  async function closeInquiry(): Promise<void> {
    const fresh = startOver();
    const stillOpen = idsOf(fresh.work);
    const acted = [...(accepted ? [accepted] : []), ...items.filter(({ ticked }) => ticked).map(({ record }) => record)];
    if (acted.some(({ id }) => !stillOpen.includes(id))) {
      setState(fresh);
      throw new RuleError('status', i18next.t('followUps:closeInquiry.changed'));
    }
    await save([
      {
        kind: 'customers',
        action: 'closeInquiry',
        id: customer.id,
        body: { ...closeInquiryRequestFor(items, accepted, newId()), lostReason },
      },
    ]);
    onSaved();
    const quotation = accepted && quotationReference(accepted);
    const decided = quotation && i18next.t(renews ? 'followUps:closeInquiry.renewed' : 'followUps:closeInquiry.accepted', { quotation });
    showToast({ message: decided ?? i18next.t('followUps:closeInquiry.done', { name: customer.name }) });
  }

  return {
    ...{ work, accepted, renews, items, failure },
    accept: quotation => setState({ work, accepted: quotation, ticks: {} }),
    toggle: ({ record, ticked }) => setState({ work, accepted, ticks: { ...ticks, [record.id]: !ticked } }),
    submit: () => run(closeInquiry),
  };
}
