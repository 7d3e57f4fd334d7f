// `today` is YYYY-MM-DD: the business's day on the server, the phone's day in the app.
import type { Quotation } from './records';
import type { ProjectStatus, QuotationStatus } from './vocabulary';

type Dated = Pick<Quotation, 'status' | 'validUntil'>;

const DEFAULT_VALID_DAYS = 15;
/** How long after its last valid day a quotation still counts as one that the customer may order from, and stays on devices. */
export const EXPIRED_KEPT_DAYS = 90;

/** How long an accepted quotation stays on devices, so that they can count this month's in any time zone. */
export const ACCEPTED_KEPT_DAYS = 32;

export const OPEN_QUOTATION_STATUSES: readonly QuotationStatus[] = ['draft', 'sent', 'expired'];

/** Expiry is never stored: it is worked out on every read. */
export const statusOn = ({ status, validUntil }: Dated, today: string): QuotationStatus =>
  status === 'sent' && validUntil < today ? 'expired' : status;

export const isEditable = (status: QuotationStatus): boolean => status === 'draft';
export const isDecidable = (status: QuotationStatus): boolean => status === 'sent';
export const isRevisable = (status: QuotationStatus): boolean => status === 'sent' || status === 'rejected' || status === 'expired';

export type ShareObstacle = 'no_lines' | 'past_date' | 'superseded';

export function shareObstacle(quotation: Dated & Pick<Quotation, 'lines'>, today: string): ShareObstacle | null {
  if (quotation.status === 'superseded') return 'superseded';
  if (quotation.status !== 'draft') return null;
  if (!quotation.lines.length) return 'no_lines';
  return quotation.validUntil < today ? 'past_date' : null;
}

export const projectStatusAfterShare = (status: ProjectStatus): ProjectStatus =>
  status === 'inquiry' || status === 'measured' ? 'quoted' : status;

export const quotationNumber = (prefix: string, sequence: number): string => prefix + String(sequence).padStart(4, '0');

export function addDaysTo(day: string, days: number): string {
  const date = new Date(day);
  date.setUTCDate(date.getUTCDate() + days);
  return date.toISOString().slice(0, 10);
}

export const defaultValidUntil = (today: string): string => addDaysTo(today, DEFAULT_VALID_DAYS);

export const latestVersionOf = ({ number }: Quotation, quotations: readonly Quotation[]): Quotation | undefined =>
  quotations.find(other => other.number === number && other.status !== 'superseded');
