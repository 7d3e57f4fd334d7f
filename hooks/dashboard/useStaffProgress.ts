import { useMemo } from 'react';
import type { StaffMember } from '../../domain/records';
import { useDoneToday, useDueLists, useNoNextStep } from '../followUps/useFollowUpCounts';
import { useLocalRecords } from '../records/useLocalRecords';

export const PROGRESS_FIGURES = ['done', 'today', 'overdue', 'noNextStep'] as const;
export type ProgressFigure = (typeof PROGRESS_FIGURES)[number];

export interface StaffProgress {
  person: StaffMember;
  counts: Record<ProgressFigure, number>;
}

/** Each figure is the length of that person's list. Someone deactivated is left out once they have nothing to show. */
export function useStaffProgress(): StaffProgress[] {
  const staff = useLocalRecords(localRecords => localRecords.staff);
  const done = useDoneToday();
  const { today, overdue } = useDueLists();
  const noNextStep = useNoNextStep();
  return useMemo(() => {
    const lists = { done, today, overdue, noNextStep };
    const lines = new Map([...staff].map(([id, person]) => [id, { person, counts: { done: 0, today: 0, overdue: 0, noNextStep: 0 } }]));
    for (const figure of PROGRESS_FIGURES) {
      for (const { assignedUserId } of lists[figure]) {
        const line = lines.get(assignedUserId);
        if (line) line.counts[figure]++;
      }
    }
    return [...lines.values()].filter(({ person, counts }) => person.active || Object.values(counts).some(Boolean));
  }, [staff, done, today, overdue, noNextStep]);
}
