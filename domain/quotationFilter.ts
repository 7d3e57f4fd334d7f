import { statusOn } from './quotationStatus';
import type { Quotation } from './records';
import type { QuotationStatus } from './vocabulary';

/** The same narrowing as the query of `GET /quotations`, for the records on a device. */
export type QuotationFilter = { status?: QuotationStatus; userId?: string; createdFrom?: string; acceptedFrom?: string };

export const matchesQuotationFilter = (quotation: Quotation, filter: QuotationFilter, today: string): boolean =>
  (!filter.status || statusOn(quotation, today) === filter.status) &&
  (!filter.userId || quotation.createdBy === filter.userId) &&
  quotation.createdAt >= (filter.createdFrom ?? '') &&
  (quotation.acceptedAt ?? '') >= (filter.acceptedFrom ?? '');

/** As on the dashboard, an accepted quotation belongs to the day of its acceptance, and any other to the day that it was made. */
export const quotationsSince = (instant: string, status: QuotationStatus | undefined): QuotationFilter =>
  status === 'accepted' ? { acceptedFrom: instant } : { createdFrom: instant };
