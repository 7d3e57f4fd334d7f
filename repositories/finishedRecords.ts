import { OPEN_QUOTATION_STATUSES } from '../domain/quotationStatus';
import type { AnyRecord, RecordEditor } from '../domain/RecordEditor';

const KEPT_FOR_MS = 48 * 60 * 60 * 1000;

/** A follow-up or quotation that is finished with, which a first sync does not bring. */
export function isHistory(record: AnyRecord): boolean {
  if ('dueAt' in record) return record.status !== 'pending';
  return 'lines' in record && !OPEN_QUOTATION_STATUSES.includes(record.status);
}

/** Syncs bring every record as it finishes. Without this, the cache would grow for as long as the shop trades. */
export function pruneHistory(editor: RecordEditor, serverNow: string, openedCustomerIds: ReadonlySet<string>): void {
  const cutoff = new Date(Date.parse(serverNow) - KEPT_FOR_MS).toISOString();
  const followUps = editor.table('followUps').all;
  const linked = new Set(followUps.map(followUp => (followUp.status === 'pending' ? followUp.quotationId : null)));
  for (const kind of ['followUps', 'quotations'] as const) {
    for (const record of editor.table(kind).all) {
      const isWanted = record.updatedAt >= cutoff || linked.has(record.id) || openedCustomerIds.has(record.customerId);
      if (isHistory(record) && !isWanted) editor.remove(kind, record.id);
    }
  }
}
