import { useState } from 'react';
import { DEFAULT_PLAN, type FollowUpPlan } from '../../domain/followUps/proposals';
import type { Write } from '../../domain/writes';
import { newId } from '../../utils/newId';
import { futureDueAt, useAppointment, useCalendar, type ExplainedAppointment } from './useAppointment';

export interface FirstFollowUp {
  wanted: boolean;
  onWanted: (wanted: boolean) => void;
  plan: FollowUpPlan;
  onPlan: (plan: FollowUpPlan) => void;
  appointment: ExplainedAppointment;
}

/** The follow-up that the new-customer form carries. `writesFor` throws a RuleError if its time has passed. */
export function useFirstFollowUp(assigneeId: string): { field: FirstFollowUp; writesFor: (customerId: string) => Write[] } {
  const [wanted, onWanted] = useState(true);
  const [plan, onPlan] = useState(DEFAULT_PLAN);
  const appointment = useAppointment(plan, useCalendar(assigneeId));
  const writesFor = (customerId: string): Write[] =>
    wanted
      ? [{ kind: 'followUps', action: 'create', id: newId(), body: { customerId, dueAt: futureDueAt(appointment), channel: plan.channel } }]
      : [];
  return { field: { wanted, onWanted, plan, onPlan, appointment }, writesFor };
}
