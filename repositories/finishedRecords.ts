import { ACCEPTED_KEPT_DAYS, addDaysTo, EXPIRED_KEPT_DAYS, OPEN_QUOTATION_STATUSES } from '../domain/quotationStatus';
import type { AnyRecord, RecordEditor } from '../domain/RecordEditor';

const KEPT_FOR_MS = 48 * 60 * 60 * 1000;

/** A follow-up or quotation that is finished with, which a first sync does not bring. */
export function isHistory(record: AnyRecord): boolean {
  if ('dueAt' in record) return record.status !== 'pending';
  return 'lines' in record && !OPEN_QUOTATION_STATUSES.includes(record.status);
}

/** A first sync also leaves out the quotations that expired long ago. */
export const mayBeLeftOut = (record: AnyRecord): boolean => isHistory(record) || ('lines' in record && record.status === 'expired');

/** Syncs bring every record as it finishes. Without this, the cache would grow for as long as the shop trades. */
export function pruneHistory(editor: RecordEditor, serverNow: string, openedCustomerIds: ReadonlySet<string>): void {
  const cutoff = new Date(Date.parse(serverNow) - KEPT_FOR_MS).toISOString();
  // A day's margin, since the server counts in the business's time zone.
  const oldestValidDay = addDaysTo(serverNow.slice(0, 10), -EXPIRED_KEPT_DAYS - 1);
  const isLongExpired = (record: AnyRecord): boolean =>
    'lines' in record && record.status !== 'draft' && record.validUntil < oldestValidDay;
  const acceptedSince = addDaysTo(serverNow.slice(0, 10), -ACCEPTED_KEPT_DAYS);
  const isRecent = (record: AnyRecord): boolean =>
    record.updatedAt >= cutoff || ('acceptedAt' in record && (record.acceptedAt ?? '') >= acceptedSince);
  const followUps = editor.table('followUps').all;
  const linked = new Set(followUps.map(followUp => (followUp.status === 'pending' ? followUp.quotationId : null)));
  for (const kind of ['followUps', 'quotations'] as const) {
    for (const record of editor.table(kind).all) {
      const isWanted = isRecent(record) || linked.has(record.id) || openedCustomerIds.has(record.customerId);
      if ((isHistory(record) || isLongExpired(record)) && !isWanted) editor.remove(kind, record.id);
    }
  }
}
