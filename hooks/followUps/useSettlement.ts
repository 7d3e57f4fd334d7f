import { useState } from 'react';
import { quotationsOf } from '../../domain/followUps/customerRecords';
import { isUndecided, type InquiryWork } from '../../domain/followUps/inquiryWork';
import { settlementItems, proposedOrder, settleRequestFor, workToSettle, type SettlementItem } from '../../domain/followUps/settlement';
import { statusOn } from '../../domain/quotationStatus';
import type { Customer, Quotation } from '../../domain/records';
import { RuleError } from '../../domain/RuleError';
import { i18next } from '../../locales/i18n';
import { showToast } from '../../stores/feedback';
import type { SettleQuestion } from '../../stores/followUpSheets';
import { newId } from '../../utils/newId';
import { quotationReference } from '../../utils/quotationLabels';
import { useToday } from '../app/useClock';
import { useLocalAction } from '../forms/useAsyncAction';
import { useLocalRecords, useLocalRecordsReader } from '../records/useLocalRecords';
import { useSaveWithHaptic } from './useFollowUpSaves';

interface Settlement {
  work: InquiryWork;
  accepted: Quotation | undefined;
  /** The accepted one has ended. */
  renews: boolean;
  items: SettlementItem[];
  accept: (quotation: Quotation | undefined) => void;
  toggle: (item: SettlementItem) => void;
  submit: () => void;
  failure: string | null;
}

/** A draft cannot be accepted, so an order that waits on one has nothing to ask. */
export const useCanRecordOrder = ({ id, hasUnrecordedOrder }: Customer): boolean =>
  useLocalRecords(({ quotations }) => hasUnrecordedOrder && quotationsOf(quotations, id).some(isUndecided));

const idsOf = ({ quotations, projects, pending }: InquiryWork): string[] => [...quotations, ...projects, ...pending].map(({ id }) => id);

/** The state of the question that follows Ordered or Not interested, and its save. */
export function useSettlement({ customer, result, links, lostReason, contactId }: SettleQuestion, onSaved: () => void): Settlement {
  const [save, read, today] = [useSaveWithHaptic(), useLocalRecordsReader(), useToday()];
  const { run, failure } = useLocalAction();
  const startOver = (): { work: InquiryWork; accepted: Quotation | undefined; ticks: Record<string, boolean> } => {
    const work = workToSettle(read(), customer.id, contactId);
    return { work, accepted: result === 'ordered' ? proposedOrder(work, links) : undefined, ticks: {} };
  };
  const [{ work, accepted, ticks }, setState] = useState(startOver);
  const items = settlementItems(work, result, links, accepted).map(item => ({ ...item, ticked: ticks[item.record.id] ?? item.ticked }));
  const renews = !!accepted && statusOn(accepted, today) === 'expired';

  async function settle(): Promise<void> {
    const fresh = startOver();
    const stillOpen = idsOf(fresh.work);
    const acted = [...(accepted ? [accepted] : []), ...items.filter(({ ticked }) => ticked).map(({ record }) => record)];
    if (acted.some(({ id }) => !stillOpen.includes(id))) {
      setState(fresh);
      throw new RuleError('status', i18next.t('followUps:settle.changed'));
    }
    await save([
      { kind: 'customers', action: 'settle', id: customer.id, body: { ...settleRequestFor(items, accepted, newId()), lostReason } },
    ]);
    onSaved();
    const quotation = accepted && quotationReference(accepted);
    const decided = quotation && i18next.t(renews ? 'followUps:settle.renewed' : 'followUps:settle.accepted', { quotation });
    showToast({ message: decided ?? i18next.t('followUps:settle.done', { name: customer.name }) });
  }

  return {
    ...{ work, accepted, renews, items, failure },
    accept: quotation => setState({ work, accepted: quotation, ticks: {} }),
    toggle: ({ record, ticked }) => setState({ work, accepted, ticks: { ...ticks, [record.id]: !ticked } }),
    submit: () => run(settle),
  };
}
