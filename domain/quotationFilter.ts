import { statusOn } from './quotationStatus';
import type { Quotation } from './records';
import type { RecordTable } from './RecordTable';
import { partitionPoint, sortedIndex } from './sortedRecords';
import type { QuotationStatus } from './vocabulary';

/** The same narrowing as the query of `GET /quotations`, for the records on a device. */
export type QuotationFilter = { status?: QuotationStatus; userId?: string; createdFrom?: string; acceptedFrom?: string };

export const matchesQuotationFilter = (quotation: Quotation, filter: QuotationFilter, today: string): boolean =>
  (!filter.status || statusOn(quotation, today) === filter.status) &&
  (!filter.userId || quotation.firstCreatedBy === filter.userId) &&
  quotation.firstCreatedAt >= (filter.createdFrom ?? '') &&
  (quotation.acceptedAt ?? '') >= (filter.acceptedFrom ?? '');

/** As on the dashboard, an accepted quotation belongs to the day of its acceptance, and any other to the day of its first version. */
export const quotationsSince = (instant: string, status: QuotationStatus | undefined): QuotationFilter =>
  status === 'accepted' ? { acceptedFrom: instant } : { createdFrom: instant };

interface ListSources {
  /** Every draft and sent quotation, and some others. */
  onDevice: RecordTable<Quotation>;
  /** Newest first; of two copies the first is the fresher. */
  fromServer: readonly Quotation[];
  /** The server has older ones, which would have to be slipped in above whatever the device showed past this point. */
  hasMore: boolean;
}

const oldestFirst = sortedIndex<Quotation>(({ createdAt }) => createdAt);

/** Newest first. The device's copy wins, since it carries the unsent writes. */
export function listQuotations({ onDevice, fromServer, hasMore }: ListSources, filter: QuotationFilter, today: string): Quotation[] {
  const closed = fromServer.filter(({ id, status }) => !onDevice.has(id) && status !== 'draft' && status !== 'sent');
  const closedOnce = new Map(closed.reverse().map(quotation => [quotation.id, quotation]));
  const oldest = (hasMore && fromServer.at(-1)?.createdAt) || '';
  const isListed = (quotation: Quotation): boolean => quotation.createdAt >= oldest && matchesQuotationFilter(quotation, filter, today);
  const listed = oldestFirst(onDevice).filter(isListed).reverse();
  for (const quotation of [...closedOnce.values()].filter(isListed)) {
    listed.splice(
      partitionPoint(listed, other => other.createdAt >= quotation.createdAt),
      0,
      quotation
    );
  }
  return listed;
}
