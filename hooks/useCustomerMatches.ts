import { useMemo } from 'react';
import { customerMatcher, searchHaystack } from '../domain/customerSearch';
import { compareText } from '../domain/followUps/lists';
import type { Customer } from '../domain/records';
import { useShowroom } from './useShowroom';

const sortedByMap = new WeakMap<object, Customer[]>();

function byName(customers: ReadonlyMap<string, Customer>): Customer[] {
  const sorted =
    sortedByMap.get(customers) ??
    [...customers.values()]
      .map(customer => ({ customer, key: searchHaystack(customer) }))
      .sort((a, b) => compareText(a.key, b.key))
      .map(({ customer }) => customer);
  sortedByMap.set(customers, sorted);
  return sorted;
}

/** The customers whose name or phone matches, archived ones included, by name. */
export function useCustomerMatches(text: string): Customer[] {
  const customers = useShowroom(showroom => showroom.customers);
  return useMemo(() => byName(customers).filter(customerMatcher(text)), [customers, text]);
}
