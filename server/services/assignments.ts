// Who looks after a customer or a follow-up, and how that changes hands.
import { isOwner, mayTakeFollowUp } from '../../domain/access';
import type { Customer, FollowUp, User } from '../../domain/records';
import { RuleError } from '../../domain/RuleError';
import { refusals } from '../../locales/en/refusals';
import { forbidden, notFound } from '../ApiError';
import { customerFilter, followUpFilter } from '../repositories/recordFilters';
import { filteredRecords } from '../repositories/recordLists';
import { moveCustomerRecords } from '../repositories/records';
import type { ReadScope, WriteScope } from '../repositories/scope';
import { findColleague } from '../repositories/users';
import { logFollowUpEvent } from './followUpEvents';
import { logEvent, requireRecord, saveChange } from './recordSteps';

export async function requireColleague(scope: ReadScope, id: string): Promise<User> {
  const colleague = await findColleague(scope, id);
  if (!colleague) throw notFound('users');
  return colleague;
}

export async function chooseAssignee(scope: WriteScope, id: string, field = 'assignedUserId'): Promise<User> {
  if (!isOwner(scope.user)) throw forbidden(refusals.ownerAssigns);
  const assignee = await requireColleague(scope, id);
  if (!assignee.active) throw new RuleError(field, refusals.inactiveAssignee);
  return assignee;
}

export async function chooseFollowUpAssignee(scope: WriteScope, id: string, customer: Customer): Promise<User> {
  const assignee = await chooseAssignee(scope, id);
  if (!mayTakeFollowUp(assignee, customer)) throw new RuleError('assignedUserId', refusals.followUpAssignee);
  return assignee;
}

/** A finished follow-up keeps its assignee's name, so work that starts from it may need the customer's present one. */
export async function presentAssigneeId(scope: ReadScope, { assignedUserId }: FollowUp, customer: Customer): Promise<string> {
  return mayTakeFollowUp(await requireColleague(scope, assignedUserId), customer) ? assignedUserId : customer.assignedUserId;
}

async function passFollowUp(scope: WriteScope, followUp: FollowUp, customer: Customer, assignee: User): Promise<void> {
  await saveChange(scope, 'followUps', followUp, { ...followUp, assignedUserId: assignee.id });
  await logFollowUpEvent(scope, followUp, customer, { event: 'reassigned', assigneeName: assignee.name });
}

/** The former assignee's pending follow-ups move along. */
export async function reassignCustomer(scope: WriteScope, customer: Customer, assignee: User): Promise<Customer> {
  const theirs = followUpFilter(scope, { customerId: customer.id, assignedUserId: customer.assignedUserId, status: 'pending' });
  await moveCustomerRecords(scope, customer.id, assignee.id);
  for (const followUp of await filteredRecords(scope, theirs)) await passFollowUp(scope, followUp, customer, assignee);
  await logEvent(scope, 'customers', customer, { event: 'reassigned', label: customer.name, assigneeName: assignee.name });
  return saveChange(scope, 'customers', customer, { ...customer, assignedUserId: assignee.id });
}

/** Passes on the pending follow-ups that `user` has with colleagues' customers: to `heir` if they may take them, else to that colleague. */
export async function releaseFollowUps(scope: WriteScope, user: User, newAssignee?: User): Promise<void> {
  for (const followUp of await filteredRecords(scope, followUpFilter(scope, { assignedUserId: user.id, status: 'pending' }))) {
    const customer = await requireRecord(scope, 'customers', followUp.customerId);
    if (customer.assignedUserId === user.id) continue;
    const assignee =
      newAssignee && mayTakeFollowUp(newAssignee, customer) ? newAssignee : await requireColleague(scope, customer.assignedUserId);
    await passFollowUp(scope, followUp, customer, assignee);
  }
}

export async function handOver(scope: WriteScope, user: User, newAssigneeId: string): Promise<void> {
  if (newAssigneeId === user.id) throw new RuleError('handoverTo', refusals.handoverToSelf);
  const newAssignee = await chooseAssignee(scope, newAssigneeId, 'handoverTo');
  const customers = await filteredRecords(scope, customerFilter(scope, { assignedUserId: user.id }));
  for (const customer of customers) await reassignCustomer(scope, customer, newAssignee);
  await releaseFollowUps(scope, user, newAssignee);
}
