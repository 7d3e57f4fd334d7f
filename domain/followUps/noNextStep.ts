import { needsNextStep } from '../inquiry';
import type { RecordTables } from '../LocalRecords';
import { statusOn } from '../quotationStatus';
import type { Customer, Quotation } from '../records';
import { compareText } from '../sortedRecords';
import { pendingFollowUps } from './lists';

export interface UnattendedInquiry {
  id: string;
  customer: Customer;
  /** Their sent quotation that ends soonest. */
  quotation: Quotation | undefined;
}

const cache = new WeakMap<RecordTables['followUps'], { customers: RecordTables['customers']; found: readonly Customer[] }>();

/** Cached, since several screens count it. */
export function withNoNextStep({ customers, followUps }: Pick<RecordTables, 'customers' | 'followUps'>): readonly Customer[] {
  const known = cache.get(followUps);
  if (known?.customers === customers) return known.found;
  const attended = new Set(pendingFollowUps(followUps).map(({ customerId }) => customerId));
  const found = customers.all.filter(customer => needsNextStep(customer) && !attended.has(customer.id));
  cache.set(followUps, { customers, found });
  return found;
}

const silentSince = (customer: Customer): string => customer.lastContactAt ?? customer.createdAt;

/** Those whose quotation is nearest its end, then the longest silent. */
export function byUrgency(customers: readonly Customer[], quotations: RecordTables['quotations'], today: string): UnattendedInquiry[] {
  const ending = new Map<string, Quotation>();
  for (const quotation of quotations.all) {
    const sooner = quotation.validUntil < (ending.get(quotation.customerId)?.validUntil ?? '9999');
    if (sooner && statusOn(quotation, today) === 'sent') ending.set(quotation.customerId, quotation);
  }
  const end = ({ quotation }: UnattendedInquiry): string => quotation?.validUntil ?? '9999';
  return customers
    .map(customer => ({ id: customer.id, customer, quotation: ending.get(customer.id) }))
    .sort((a, b) => compareText(end(a), end(b)) || compareText(silentSince(a.customer), silentSince(b.customer)));
}
