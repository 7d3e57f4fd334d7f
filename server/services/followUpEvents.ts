import type { ActivityDetail } from '../../domain/activity';
import type { Customer, FollowUp } from '../../domain/records';
import type { WriteScope } from '../repositories/scope';
import { logEvent } from './recordSteps';

/** Each entry repeats the plan as it then stood, so that the timeline reads right after later edits. */
export function logFollowUpEvent(scope: WriteScope, followUp: FollowUp, customer: Customer, detail: ActivityDetail): Promise<void> {
  const { channel, purpose, dueAt } = followUp;
  return logEvent(scope, 'followUps', followUp, { label: customer.name, channel, purpose, dueAt, ...detail });
}
