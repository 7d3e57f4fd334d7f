import { useState } from 'react';
import { DEFAULT_PLAN, type FollowUpPlan } from '../../domain/followUps/proposals';
import { followUpCreate } from '../../domain/requests/followUpRequests';
import type { Write } from '../../domain/writes';
import { newId } from '../../utils/newId';
import { futureDueAt, useAppointment, useCalendar, type ExplainedAppointment } from './useAppointment';

export interface FirstFollowUp {
  wanted: boolean;
  onWanted: (wanted: boolean) => void;
  lookingFor: string;
  lookingForError: string | undefined;
  onLookingFor: (text: string) => void;
  plan: FollowUpPlan;
  onPlan: (changed: Partial<FollowUpPlan>) => void;
  appointment: ExplainedAppointment;
}

interface FirstFollowUpState {
  field: FirstFollowUp;
  /** The fields say why, for as long as it is so. The form should not save meanwhile. */
  isRefused: boolean;
  hasText: boolean;
  writesFor: (customerId: string) => Write[];
}

/** The follow-up that the new-customer form carries. */
export function useFirstFollowUp(assigneeId: string): FirstFollowUpState {
  const [wanted, onWanted] = useState(true);
  const [lookingFor, onLookingFor] = useState('');
  const [plan, setPlan] = useState(DEFAULT_PLAN);
  const onPlan = (changed: Partial<FollowUpPlan>): void => setPlan({ ...plan, ...changed });
  const appointment = useAppointment(plan, useCalendar(assigneeId));
  const { data: purpose, error } = followUpCreate.shape.purpose.safeParse(lookingFor);
  const writesFor = (customerId: string): Write[] => {
    if (!wanted) return [];
    const body = { customerId, dueAt: futureDueAt(appointment), channel: plan.channel, purpose };
    return [{ kind: 'followUps', action: 'create', id: newId(), body }];
  };
  return {
    field: { wanted, onWanted, lookingFor, lookingForError: error?.issues[0]?.message, onLookingFor, plan, onPlan, appointment },
    isRefused: wanted && (appointment.isPast || !!error),
    hasText: wanted && !!lookingFor,
    writesFor,
  };
}
