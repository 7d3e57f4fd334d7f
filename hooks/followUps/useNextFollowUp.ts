import { nextFollowUpFor } from '../../domain/followUps/customerRecords';
import type { FollowUp, Quotation } from '../../domain/records';
import { useLocalRecordsAfterPaint } from '../records/useLocalRecords';

/** Cheap enough for each row of a list. */
export const useNextFollowUp = (quotation: Pick<Quotation, 'id' | 'customerId'>): FollowUp | undefined =>
  useLocalRecordsAfterPaint(({ followUps }) => nextFollowUpFor(followUps, quotation));
