import { useMemo } from 'react';
import { monthStart } from '../domain/days';
import { activeProjectsOf, isInCustomerView } from '../domain/listFilters';
import { listQuotations, quotationsSince } from '../domain/quotationFilter';
import { useShowroom } from './useShowroom';
import { useToday } from './useClock';

// Counted on the device with each list's own filter, so that a tile equals its list offline and with unsent work too.

export function usePipelineCounts(staffId: string | undefined): { openInquiries: number; activeProjects: number } {
  const customers = useShowroom(showroom => showroom.customers);
  const projects = useShowroom(showroom => showroom.projects);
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
  const onDevice = useShowroom(showroom => showroom.quotations);
  return useMemo(() => {
    const filter = { status, userId, ...quotationsSince(monthStart(today), status) };
    return listQuotations({ onDevice, fromServer: [], hasMore: false }, filter, today).length;
  }, [onDevice, status, userId, today]);
}
