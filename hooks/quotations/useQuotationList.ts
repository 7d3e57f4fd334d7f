import { useMemo } from 'react';
import { monthStart } from '../../domain/days';
import { listQuotations, quotationsSince } from '../../domain/quotationFilter';
import type { Quotation } from '../../domain/records';
import { quotationMatcher } from '../../domain/search';
import type { ScreenParams } from '../../utils/screenParams/screens';
import { useToday } from '../app/useClock';
import { useLocalRecords } from '../records/useLocalRecords';
import { useQuotationPages, type QuotationPages } from './useQuotationPages';

interface QuotationList extends Omit<QuotationPages, 'loaded'> {
  items: Quotation[];
  /** The server has nothing to add. */
  isComplete: boolean;
}

/** The device holds every draft and sent quotation, and this month's accepted ones. The others also come from the server. */
export function useQuotationList({ status, thisMonth, staffId }: NonNullable<ScreenParams['Quotations']>, search: string): QuotationList {
  const today = useToday();
  const onDevice = useLocalRecords(localRecords => localRecords.quotations);
  const customers = useLocalRecords(localRecords => (search ? localRecords.customers : undefined));
  const filter = useMemo(
    () => ({ status, userId: staffId, ...(thisMonth && quotationsSince(monthStart(today), status)) }),
    [status, staffId, thisMonth, today]
  );
  const needsServer = status !== 'draft' && status !== 'sent' && !(status === 'accepted' && thisMonth);
  const { loaded, ...pages } = useQuotationPages(filter, search, needsServer);
  const hasMore = !!loaded?.nextCursor && !pages.error;
  const items = useMemo(() => {
    const listed = listQuotations({ onDevice, fromServer: loaded?.items ?? [], hasMore }, filter, today);
    const matches = quotationMatcher(search);
    return customers ? listed.filter(quotation => matches(quotation, customers.get(quotation.customerId))) : listed;
  }, [onDevice, loaded, hasMore, filter, today, search, customers]);
  return { ...pages, items, isComplete: !needsServer || loaded?.nextCursor === null };
}
