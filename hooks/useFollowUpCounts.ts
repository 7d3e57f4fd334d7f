import { useDeferredValue, useMemo } from 'react';
import { dueLists, pendingFollowUps, type DueLists, type ListName } from '../domain/followUps/lists';
import { withNoNextStep } from '../domain/followUps/noNextStep';
import type { Customer, FollowUp } from '../domain/records';
import type { RecordTables } from '../domain/Showroom';
import { useDayBounds } from './useClock';
import { useShowroom } from './useShowroom';

export const usePending = (): readonly FollowUp[] => useShowroom(({ followUps }) => pendingFollowUps(followUps));

export function useDueLists(staffId?: string): DueLists {
  const pending = usePending();
  const day = useDayBounds();
  return useMemo(
    () => dueLists(staffId ? pending.filter(({ assignedUserId }) => assignedUserId === staffId) : pending, day),
    [pending, staffId, day]
  );
}

let lastLooked: (Pick<RecordTables, 'customers' | 'followUps'> & { found: Customer[] }) | undefined;

/** It looks at every customer, so it follows a save a moment later, and once for all who ask. */
export function useNoNextStep(staffId?: string): Customer[] {
  const customers = useDeferredValue(useShowroom(showroom => showroom.customers));
  const followUps = useDeferredValue(useShowroom(showroom => showroom.followUps));
  return useMemo(() => {
    if (lastLooked?.customers !== customers || lastLooked.followUps !== followUps) {
      lastLooked = { customers, followUps, found: withNoNextStep({ customers, followUps }) };
    }
    return lastLooked.found.filter(({ assignedUserId }) => !staffId || assignedUserId === staffId);
  }, [customers, followUps, staffId]);
}

export function useFollowUpCounts(staffId?: string): Record<ListName | 'noNextStep', number> {
  const { today, overdue, upcoming } = useDueLists(staffId);
  return { today: today.length, overdue: overdue.length, upcoming: upcoming.length, noNextStep: useNoNextStep(staffId).length };
}
