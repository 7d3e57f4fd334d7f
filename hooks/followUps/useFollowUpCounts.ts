import { useDeferredValue, useMemo } from 'react';
import { doneOn, dueLists, pendingFollowUps, type DueLists, type ListName } from '../../domain/followUps/lists';
import { withNoNextStep } from '../../domain/followUps/noNextStep';
import type { Customer, FollowUp } from '../../domain/records';
import { useDayBounds } from '../app/useClock';
import { useLocalRecordsAfterPaint } from '../records/useLocalRecords';

export function useDueLists(staffId?: string): DueLists {
  const pending = useLocalRecordsAfterPaint(({ followUps }) => pendingFollowUps(followUps));
  const day = useDayBounds();
  return useMemo(
    () => dueLists(staffId ? pending.filter(({ assignedUserId }) => assignedUserId === staffId) : pending, day),
    [pending, staffId, day]
  );
}

/** The rows that the Follow-ups screen shows for `{ done: true, staffId }`. */
export function useDoneToday(staffId?: string): readonly FollowUp[] {
  const followUps = useLocalRecordsAfterPaint(localRecords => localRecords.followUps);
  const day = useDayBounds();
  return useMemo(
    () => doneOn(followUps, day).filter(({ assignedUserId }) => !staffId || assignedUserId === staffId),
    [followUps, day, staffId]
  );
}

/** It looks at every customer, so it is worked out at low priority. */
export function useNoNextStep(staffId?: string): readonly Customer[] {
  const customers = useDeferredValue(useLocalRecordsAfterPaint(localRecords => localRecords.customers));
  const followUps = useDeferredValue(useLocalRecordsAfterPaint(localRecords => localRecords.followUps));
  return useMemo(
    () => withNoNextStep({ customers, followUps }).filter(({ assignedUserId }) => !staffId || assignedUserId === staffId),
    [customers, followUps, staffId]
  );
}

export function useFollowUpCounts(staffId?: string): Record<ListName | 'noNextStep', number> {
  const { today, overdue, upcoming } = useDueLists(staffId);
  return { today: today.length, overdue: overdue.length, upcoming: upcoming.length, noNextStep: useNoNextStep(staffId).length };
}
