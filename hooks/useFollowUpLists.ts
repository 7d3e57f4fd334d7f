import { useMemo } from 'react';
import { customerMatcher } from '../domain/customerSearch';
import { doneOn, dueLists, type DueLists } from '../domain/followUps/lists';
import type { FollowUp } from '../domain/records';
import type { Channel } from '../domain/vocabulary';
import { useDayBounds } from './useClock';
import { usePending } from './useFollowUpCounts';
import { useShowroom } from './useShowroom';

interface ListFilter {
  search: string;
  channel?: Channel;
  staffId?: string;
}

export function useFollowUpLists({ search, channel, staffId }: ListFilter): DueLists & { done: FollowUp[] } {
  const followUps = useShowroom(showroom => showroom.followUps);
  const customers = useShowroom(showroom => (search ? showroom.customers : null));
  const pending = usePending();
  const day = useDayBounds();
  return useMemo(() => {
    const matches = customerMatcher(search);
    const passes = (followUp: FollowUp): boolean => {
      if ((channel && followUp.channel !== channel) || (staffId && followUp.assignedUserId !== staffId)) return false;
      const customer = customers?.get(followUp.customerId);
      return !customer || matches(customer);
    };
    return { ...dueLists(pending.filter(passes), day), done: doneOn(followUps, day).filter(passes) };
  }, [followUps, pending, customers, search, channel, staffId, day]);
}
