import { useCallback } from 'react';
import { asDay } from '../../domain/days';
import { inquiryWorkOf, linksOrDefault } from '../../domain/followUps/inquiryWork';
import { fillMessage, messageKindFor, type MessageKind, type MessageValues } from '../../domain/followUps/messages';
import type { LocalRecords } from '../../domain/LocalRecords';
import type { Customer, Quotation } from '../../domain/records';
import { i18next } from '../../locales/i18n';
import { showAmount, showDate } from '../../utils/displayFormats';
import { quotationReference } from '../../utils/quotationLabels';
import { useLocalRecordsReader } from '../records/useLocalRecords';

export const builtInMessage = (kind: MessageKind): string => i18next.t(`followUps:messages.builtIn.${kind}`);

export function messageValues(
  { me, business }: Pick<LocalRecords, 'me' | 'business'>,
  customerName: string,
  quotation?: Pick<Quotation, 'number' | 'version' | 'total' | 'validUntil'>
): MessageValues {
  const names = { customer: customerName, salesperson: me.name, business: business.name };
  if (!quotation) return names;
  return {
    ...names,
    number: quotationReference(quotation),
    total: showAmount(quotation.total, business),
    lastDay: showDate(quotation.validUntil),
  };
}

/** The text that a message to a customer opens with, from a follow-up, a quotation's page or neither. */
export function useMessageText(): (customer: Customer, from: { followUpId?: string; quotationId?: string }) => string {
  const read = useLocalRecordsReader();
  return useCallback(
    (customer, { followUpId, quotationId }) => {
      const records = read();
      const given = quotationId ? { quotationId } : (records.followUps.get(followUpId ?? '') ?? {});
      const quotation = records.quotations.get(linksOrDefault(given, inquiryWorkOf(records, customer.id)).quotationId ?? '');
      const kind = messageKindFor(customer, quotation, asDay(new Date()), !!quotationId);
      const text = records.business.messageTexts[kind] ?? builtInMessage(kind);
      return fillMessage(text, messageValues(records, customer.name, quotation));
    },
    [read]
  );
}
