import { OPEN_QUOTATION_STATUSES } from '../domain/quotationStatus';
import type { AnyRecord, RecordDraft } from './RecordDraft';

const KEPT_FOR_MS = 48 * 60 * 60 * 1000;

/** A follow-up or quotation that is finished with, which a first sync does not bring. */
export function isHistory(record: AnyRecord): boolean {
  if ('dueAt' in record) return record.status !== 'pending';
  return 'lines' in record && !OPEN_QUOTATION_STATUSES.includes(record.status);
}

/** Syncs bring every record as it finishes. Without this, the cache would grow for as long as the shop trades. */
export function pruneHistory(draft: RecordDraft, serverNow: string, openedCustomerIds: ReadonlySet<string>): void {
  const cutoff = new Date(Date.parse(serverNow) - KEPT_FOR_MS).toISOString();
  const followUps = draft.table('followUps').all;
  const linked = new Set(followUps.map(followUp => (followUp.status === 'pending' ? followUp.quotationId : null)));
  for (const kind of ['followUps', 'quotations'] as const) {
    for (const record of draft.table(kind).all) {
      const isWanted = record.updatedAt >= cutoff || linked.has(record.id) || openedCustomerIds.has(record.customerId);
      if (isHistory(record) && !isWanted) draft.remove(kind, record.id);
    }
  }
}
