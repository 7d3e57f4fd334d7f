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
    const matches = typed ? byName(customers).filter(customerMatcher(typed)) : byName(customers);
    const inView = (shown: CustomerView): Customer[] => matches.filter(customer => isInCustomerView(customer, shown, staffId));
    return view === 'all' && typed.trim() ? inView(view).concat(inView('archived')) : inView(view);
  }, [customers, typed, view, staffId]);
}
