import { useMemo } from 'react';
import { doneOn, dueLists, pendingFollowUps, type DueLists } from '../../domain/followUps/lists';
import type { FollowUp } from '../../domain/records';
import { customerMatcher } from '../../domain/search';
import type { Channel } from '../../domain/vocabulary';
import { useDayBounds } from '../app/useClock';
import { useLocalRecordsAfterPaint } from '../records/useLocalRecords';

interface ListFilter {
  search: string;
  channel?: Channel;
  staffId?: string;
  /** Today shows what was done in place of what is due. */
  onlyDone: boolean;
}

export interface FilteredLists extends DueLists {
  done: FollowUp[];
  filter: ListFilter;
}

export function useFollowUpLists({ search, channel, staffId, onlyDone }: ListFilter): FilteredLists {
  const followUps = useLocalRecordsAfterPaint(localRecords => localRecords.followUps);
  const customers = useLocalRecordsAfterPaint(localRecords => (search ? localRecords.customers : null));
  const day = useDayBounds();
  return useMemo(() => {
    const matches = customerMatcher(search);
    const passes = (followUp: FollowUp): boolean => {
      if ((channel && followUp.channel !== channel) || (staffId && followUp.assignedUserId !== staffId)) return false;
      const customer = customers?.get(followUp.customerId);
      return !customer || matches(customer);
    };
    const pending = pendingFollowUps(followUps);
    const lists = dueLists(search || channel || staffId ? pending.filter(passes) : pending, day);
    return { ...lists, done: doneOn(followUps, day).filter(passes), filter: { search, channel, staffId, onlyDone } };
  }, [followUps, customers, search, channel, staffId, onlyDone, day]);
}
