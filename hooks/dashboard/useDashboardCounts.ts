import { useMemo } from 'react';
import type { DashboardAnswer } from '../../domain/answers';
import { monthFigures, reassignedFiguresIn, type MonthFigures } from '../../domain/figuresOfMonth';
import { activeProjectsOf, isInCustomerView } from '../../domain/listFilters';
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

export function useMonthFigures(userId: string | undefined, answer: DashboardAnswer | undefined): MonthFigures {
  const today = useToday();
  const quotations = useLocalRecords(localRecords => localRecords.quotations);
  const withColleagues = reassignedFiguresIn(answer, today);
  return useMemo(() => monthFigures(quotations.all, userId, today, withColleagues), [quotations, userId, today, withColleagues]);
}
