import type { ReactElement, ReactNode } from 'react';
import { HiddenView } from '../../../components/internal/HiddenView';
import { listOf, type ListName } from '../../../domain/followUps/lists';
import { useDayBounds } from '../../../hooks/app/useClock';
import { useLocalRecords } from '../../../hooks/records/useLocalRecords';

/** Hides a row as soon as its follow-up leaves the list. The list itself closes the gap a frame later. */
export function WhileListed({ id, list, children }: { id: string; list: ListName; children: ReactNode }): ReactElement {
  const day = useDayBounds();
  const isListed = useLocalRecords(({ followUps }) => {
    const followUp = followUps.get(id);
    return followUp?.status === 'pending' && listOf(followUp.dueAt, day) === list;
  });
  return <HiddenView hidden={!isListed}>{children}</HiddenView>;
}
