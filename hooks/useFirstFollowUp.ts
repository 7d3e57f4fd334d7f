import { useState } from 'react';
import { DEFAULT_STEP, type Step } from '../domain/followUps/proposals';
import type { Write } from '../domain/writes';
import { newId } from '../utils/newId';
import { futureDueAt, useAppointment, useCalendar, type ExplainedAppointment } from './useAppointment';

export interface FirstFollowUp {
  wanted: boolean;
  onWanted: (wanted: boolean) => void;
  step: Step;
  onStep: (step: Step) => void;
  appointment: ExplainedAppointment;
}

/** The follow-up that the new-customer form carries. `writesFor` throws a RuleError if its time has passed. */
export function useFirstFollowUp(assigneeId: string): { field: FirstFollowUp; writesFor: (customerId: string) => Write[] } {
  const [wanted, onWanted] = useState(true);
  const [step, onStep] = useState(DEFAULT_STEP);
  const appointment = useAppointment(step, useCalendar(assigneeId));
  const writesFor = (customerId: string): Write[] =>
    wanted
      ? [{ kind: 'followUps', action: 'create', id: newId(), body: { customerId, dueAt: futureDueAt(appointment), channel: step.channel } }]
      : [];
  return { field: { wanted, onWanted, step, onStep, appointment }, writesFor };
}
