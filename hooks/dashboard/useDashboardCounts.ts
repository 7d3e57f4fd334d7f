import { useMemo } from 'react';
import { monthStart } from '../../domain/days';
import { activeProjectsOf, isInCustomerView } from '../../domain/listFilters';
import { listQuotations, quotationsSince } from '../../domain/quotationFilter';
import { useToday } from '../app/useClock';
import { useLocalRecords } from '../records/useLocalRecords';

// Counted on the device with each list's own filter, so that a tile equals its list offline and with unsent work too.

export function usePipelineCounts(staffId: string | undefined): { openInquiries: number; activeProjects: number } {
  const customers = useLocalRecords(localRecords => localRecords.customers);
  const projects = useLocalRecords(localRecords => localRecords.projects);
  return useMemo(
    () => ({
      openInquiries: customers.all.filter(customer => isInCustomerView(customer, 'open', staffId)).length,
      activeProjects: activeProjectsOf({ projects, customers }, staffId).length,
    }),
    [customers, projects, staffId]
  );
}

/** The device holds every draft and sent quotation, but not every accepted one. */
export function useMonthCount(status: 'draft' | 'sent', userId: string | undefined): number {
  const today = useToday();
  const onDevice = useLocalRecords(localRecords => localRecords.quotations);
  return useMemo(() => {
    const filter = { status, userId, ...quotationsSince(monthStart(today), status) };
    return listQuotations({ onDevice, fromServer: [], hasMore: false }, filter, today).length;
  }, [onDevice, status, userId, today]);
}
