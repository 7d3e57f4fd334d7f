import { statusOn } from '../../domain/quotationStatus';
import type { Quotation, RecordKind } from '../../domain/records';
import { businessDay } from '../calendar';
import type { ReadScope } from '../repositories/scope';

/** A quotation as it is answered. Never store the result: "expired" is worked out on every read. */
export const asOfToday = (scope: ReadScope, quotation: Quotation): Quotation => ({
  ...quotation,
  status: statusOn(quotation, businessDay(scope)),
});

/** A stored record's JSON as it is answered. Only a sent quotation needs parsing on the way. */
export const answeredDoc = (scope: ReadScope, kind: RecordKind, doc: string): string =>
  kind === 'quotations' && doc.includes('"status":"sent"') ? JSON.stringify(asOfToday(scope, JSON.parse(doc))) : doc;
