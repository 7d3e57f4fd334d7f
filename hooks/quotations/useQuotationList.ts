import { useMemo } from 'react';
import { monthStart } from '../../domain/days';
import { listQuotations, quotationsSince } from '../../domain/quotationFilter';
import { OPEN_QUOTATION_STATUSES } from '../../domain/quotationStatus';
import type { Quotation } from '../../domain/records';
import type { ScreenParams } from '../../utils/screenParams/screens';
import { useToday } from '../app/useClock';
import { useLocalRecords } from '../records/useLocalRecords';
import { useQuotationPages, type QuotationPages } from './useQuotationPages';

interface QuotationList extends Omit<QuotationPages, 'loaded'> {
  items: Quotation[];
  /** The server has nothing to add. */
  isComplete: boolean;
}

/** Open quotations come from the device; closed ones also from the server. */
export function useQuotationList({ status, thisMonth, staffId }: NonNullable<ScreenParams['Quotations']>): QuotationList {
  const today = useToday();
  const onDevice = useLocalRecords(localRecords => localRecords.quotations);
  const filter = useMemo(
    () => ({ status, userId: staffId, ...(thisMonth && quotationsSince(monthStart(today), status)) }),
    [status, staffId, thisMonth, today]
  );
  const needsServer = !status || !OPEN_QUOTATION_STATUSES.includes(status);
  const { loaded, ...pages } = useQuotationPages(filter, needsServer);
  const hasMore = !!loaded?.nextCursor && !pages.error;
  const items = useMemo(
    () => listQuotations({ onDevice, fromServer: loaded?.items ?? [], hasMore }, filter, today),
    [onDevice, loaded, hasMore, filter, today]
  );
  return { ...pages, items, isComplete: !needsServer || loaded?.nextCursor === null };
}
