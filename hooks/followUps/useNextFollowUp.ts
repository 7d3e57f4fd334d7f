import { nextFollowUpFor } from '../../domain/followUps/customerRecords';
import type { FollowUp, Quotation } from '../../domain/records';
import { useLocalRecords } from '../records/useLocalRecords';

/** Cheap enough for each row of a list. */
export const useNextFollowUp = (quotation: Pick<Quotation, 'id' | 'customerId'>): FollowUp | undefined =>
  useLocalRecords(({ followUps }) => nextFollowUpFor(followUps, quotation));
