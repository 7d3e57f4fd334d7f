// Who looks after a customer or a follow-up, and how that changes hands.
import { refusals } from '../../locales/en/refusals';
import { isOwner, mayTakeFollowUp } from '../access';
import { withMissNoted } from '../followUps/transitions';
import type { Customer, FollowUp, StaffMember } from '../records';
import { forbidden, notFound } from '../Refusal';
import { RuleError } from '../RuleError';
import type { EffectContext } from './EffectContext';
import { logEvent, logFollowUpEvent } from './events';
import { pendingOf } from './pendingOf';

export function requireStaffMember({ source }: EffectContext, id: string): StaffMember {
  const person = source.staffMember(id);
  if (!person) throw notFound('users');
  return person;
}

/** Work for someone who has since been deactivated goes to the owner who assigned it. */
export function chooseAssignee(context: EffectContext, id: string): StaffMember {
  if (!isOwner(context.user)) throw forbidden(refusals.ownerAssigns);
  const assignee = requireStaffMember(context, id);
  if (assignee.active) return assignee;
  context.remarks.add('assigned_to_other');
  return context.user;
}

/** One meant for the customer's former assignee goes to the present one. */
export function chooseFollowUpAssignee(context: EffectContext, id: string, customer: Customer): StaffMember {
  if (id === customer.assignedUserId) return requireStaffMember(context, id);
  const assignee = chooseAssignee(context, id);
  if (mayTakeFollowUp(assignee, customer)) return assignee;
  if (!context.source.wasAssignee(customer.id, id)) throw new RuleError('assignedUserId', refusals.followUpAssignee);
  context.remarks.add('assigned_to_other');
  return requireStaffMember(context, customer.assignedUserId);
}

/** A finished follow-up keeps its assignee's name, so work that starts from it may need the customer's present one. */
export function presentAssigneeId(context: EffectContext, { assignedUserId }: FollowUp, customer: Customer): string {
  if (assignedUserId === customer.assignedUserId) return assignedUserId;
  return mayTakeFollowUp(requireStaffMember(context, assignedUserId), customer) ? assignedUserId : customer.assignedUserId;
}

/** Saves a follow-up as pending again, with someone who may take it. */
export function makePending(context: EffectContext, followUp: FollowUp): FollowUp {
  const assignedUserId = presentAssigneeId(context, followUp, context.records.require('customers', followUp.customerId));
  const kept = assignedUserId === followUp.assignedUserId ? followUp : withMissNoted(followUp, context.now);
  return context.records.save('followUps', { ...kept, assignedUserId, status: 'pending' });
}

export function reassignFollowUp(context: EffectContext, followUp: FollowUp, assignee: StaffMember): void {
  const noted = followUp.missed ? followUp : withMissNoted(followUp, context.now);
  context.records.save('followUps', { ...noted, assignedUserId: assignee.id });
  logFollowUpEvent(context, followUp, { event: 'reassigned', assigneeName: assignee.name });
}

/** The former assignee's pending follow-ups move along. */
export function reassignCustomer(context: EffectContext, customer: Customer, assignee: StaffMember): Customer {
  if (assignee.id === customer.assignedUserId) return customer;
  const reassigned = context.records.save('customers', { ...customer, assignedUserId: assignee.id });
  for (const followUp of pendingOf(context, customer.id)) {
    if (followUp.assignedUserId === customer.assignedUserId) reassignFollowUp(context, followUp, assignee);
  }
  logEvent(context, 'customers', customer, { event: 'reassigned', assigneeName: assignee.name });
  return reassigned;
}
