import { useState } from 'react';
import { DEFAULT_PLAN, type FollowUpPlan } from '../../domain/followUps/proposals';
import type { Write } from '../../domain/writes';
import { newId } from '../../utils/newId';
import { futureDueAt, useDueTime, useCalendar, type ExplainedDueTime } from './useDueTime';

export interface FirstFollowUp {
  wanted: boolean;
  onWanted: (wanted: boolean) => void;
  plan: FollowUpPlan;
  onPlan: (changed: Partial<FollowUpPlan>) => void;
  dueTime: ExplainedDueTime;
}

interface FirstFollowUpState {
  field: FirstFollowUp;
  /** The fields say why, for as long as it is so. The form should not save meanwhile. */
  isRefused: boolean;
  writesFor: (customerId: string, purpose: string | null | undefined) => Write[];
}

/** The follow-up that the new-customer form carries. */
export function useFirstFollowUp(assigneeId: string): FirstFollowUpState {
  const [wanted, onWanted] = useState(true);
  const [plan, setPlan] = useState(DEFAULT_PLAN);
  const onPlan = (changed: Partial<FollowUpPlan>): void => setPlan({ ...plan, ...changed });
  const dueTime = useDueTime(plan, useCalendar(assigneeId));
  const writesFor: FirstFollowUpState['writesFor'] = (customerId, purpose) => {
    if (!wanted) return [];
    const body = { customerId, dueAt: futureDueAt(dueTime), channel: plan.channel, purpose };
    return [{ kind: 'followUps', action: 'create', id: newId(), body }];
  };
  return {
    field: { wanted, onWanted, plan, onPlan, dueTime },
    isRefused: wanted && dueTime.isPast,
    writesFor,
  };
}
