import { statusOn } from '../quotationStatus';
import type { Customer, FollowUp, Quotation } from '../records';
import type { RecordTables } from '../Showroom';
import { compareText, keptSorted } from '../sortedRecords';

export interface Unattended {
  id: string;
  customer: Customer;
  /** Their sent quotation that ends soonest. */
  quotation: Quotation | undefined;
}

const openInquiries = keptSorted<Customer>(
  ({ id }) => id,
  ({ openInquiry }) => openInquiry
);
const pendingByCustomer = keptSorted<FollowUp>(
  ({ customerId }) => customerId,
  ({ status }) => status === 'pending'
);

const answers = new WeakMap<readonly FollowUp[], { open: readonly Customer[]; found: readonly Customer[] }>();

/** Walks two lists that are both in order of customer, once for all who ask. */
export function withNoNextStep({ customers, followUps }: Pick<RecordTables, 'customers' | 'followUps'>): readonly Customer[] {
  const [open, pending] = [openInquiries(customers), pendingByCustomer(followUps)];
  const known = answers.get(pending);
  if (known?.open === open) return known.found;
  let next = 0;
  const found = open.filter(({ id }) => {
    while ((pending[next]?.customerId ?? id) < id) next++;
    return pending[next]?.customerId !== id;
  });
  answers.set(pending, { open, found });
  return found;
}

const silentSince = (customer: Customer): string => customer.lastContactAt ?? customer.createdAt;

/** Those whose quotation is nearest its end, then the longest silent. */
export function byUrgency(customers: readonly Customer[], quotations: RecordTables['quotations'], today: string): Unattended[] {
  const ending = new Map<string, Quotation>();
  for (const quotation of quotations.all) {
    const sooner = quotation.validUntil < (ending.get(quotation.customerId)?.validUntil ?? '9999');
    if (sooner && statusOn(quotation, today) === 'sent') ending.set(quotation.customerId, quotation);
  }
  const end = ({ quotation }: Unattended): string => quotation?.validUntil ?? '9999';
  return customers
    .map(customer => ({ id: customer.id, customer, quotation: ending.get(customer.id) }))
    .sort((a, b) => compareText(end(a), end(b)) || compareText(silentSince(a.customer), silentSince(b.customer)));
}
