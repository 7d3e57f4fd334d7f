import { useMemo } from 'react';
import { customerMatcher, customerSearchText } from '../../domain/search';
import { isInCustomerView, type CustomerView } from '../../domain/listFilters';
import type { Customer } from '../../domain/records';
import { sortedIndex } from '../../domain/sortedRecords';
import { useLocalRecords } from '../records/useLocalRecords';

const byName = sortedIndex<Customer>(customerSearchText);

/** The view's customers who match, by name. A search of all customers also finds archived ones, who come last. */
export function useCustomerMatches(typed: string, view: CustomerView, staffId?: string): Customer[] {
  const customers = useLocalRecords(localRecords => localRecords.customers);
  return useMemo(() => {
    const matches = byName(customers).filter(customerMatcher(typed));
    const views: CustomerView[] = view === 'all' && typed.trim() ? ['all', 'archived'] : [view];
    return views.flatMap(each => matches.filter(customer => isInCustomerView(customer, each, staffId)));
  }, [customers, typed, view, staffId]);
}
