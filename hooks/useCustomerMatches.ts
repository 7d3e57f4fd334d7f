import { useMemo } from 'react';
import { customerMatcher, searchHaystack } from '../domain/customerSearch';
import type { Customer } from '../domain/records';
import { keptSorted } from '../domain/sortedRecords';
import { useShowroom } from './useShowroom';

const byName = keptSorted<Customer>(searchHaystack);

/** The customers whose name or phone matches, archived ones included, by name. */
export function useCustomerMatches(text: string): Customer[] {
  const customers = useShowroom(showroom => showroom.customers);
  return useMemo(() => byName(customers).filter(customerMatcher(text)), [customers, text]);
}
