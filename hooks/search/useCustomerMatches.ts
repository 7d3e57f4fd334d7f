import { useMemo } from 'react';
import type { Customer } from '../../domain/records';
import { customerMatcher, customerSearchText } from '../../domain/search';
import { sortedIndex } from '../../domain/sortedRecords';
import { useLocalRecords } from '../records/useLocalRecords';

const byName = sortedIndex<Customer>(customerSearchText);

/** The customers whose name or phone matches, archived ones included, by name. */
export function useCustomerMatches(text: string): Customer[] {
  const customers = useLocalRecords(localRecords => localRecords.customers);
  return useMemo(() => byName(customers).filter(customerMatcher(text)), [customers, text]);
}
