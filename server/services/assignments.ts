// Who looks after a customer or a follow-up, and how that changes hands.
import { isOwner, mayTakeFollowUp } from '../../domain/access';
import type { Customer, FollowUp, User } from '../../domain/records';
import { RuleError } from '../../domain/RuleError';
import { refusals } from '../../locales/en/refusals';
import { forbidden, notFound } from '../ApiError';
import { customerFilter, followUpFilter } from '../repositories/recordFilters';
import { filteredRecords } from '../repositories/recordLists';
import { changeHolder } from '../repositories/records';
import type { Viewing, Writing } from '../repositories/scope';
import { findColleague } from '../repositories/users';
import { logFollowUpEvent } from './followUpEvents';
import { logEvent, requireRecord, saveChange } from './recordSteps';

export async function requireColleague(viewing: Viewing, id: string): Promise<User> {
  const colleague = await findColleague(viewing, id);
  if (!colleague) throw notFound('users');
  return colleague;
}

export async function chooseAssignee(writing: Writing, id: string, field = 'assignedUserId'): Promise<User> {
  if (!isOwner(writing.user)) throw forbidden(refusals.ownerAssigns);
  const assignee = await requireColleague(writing, id);
  if (!assignee.active) throw new RuleError(field, refusals.inactiveAssignee);
  return assignee;
}

export async function chooseFollowUpAssignee(writing: Writing, id: string, customer: Customer): Promise<User> {
  const assignee = await chooseAssignee(writing, id);
  if (!mayTakeFollowUp(assignee, customer)) throw new RuleError('assignedUserId', refusals.followUpAssignee);
  return assignee;
}

/** A finished follow-up keeps its assignee's name, so work that starts from it may need the customer's present one. */
export async function presentAssigneeId(viewing: Viewing, { assignedUserId }: FollowUp, customer: Customer): Promise<string> {
  return mayTakeFollowUp(await requireColleague(viewing, assignedUserId), customer) ? assignedUserId : customer.assignedUserId;
}

async function passFollowUp(writing: Writing, followUp: FollowUp, customer: Customer, assignee: User): Promise<void> {
  await saveChange(writing, 'followUps', followUp, { ...followUp, assignedUserId: assignee.id });
  await logFollowUpEvent(writing, followUp, customer, { event: 'reassigned', assigneeName: assignee.name });
}

/** The former assignee's pending follow-ups move along. */
export async function reassignCustomer(writing: Writing, customer: Customer, assignee: User): Promise<Customer> {
  const theirs = followUpFilter(writing, { customerId: customer.id, assignedUserId: customer.assignedUserId, status: 'pending' });
  await changeHolder(writing, customer.id, assignee.id);
  for (const followUp of await filteredRecords(writing, theirs)) await passFollowUp(writing, followUp, customer, assignee);
  await logEvent(writing, 'customers', customer, { event: 'reassigned', label: customer.name, assigneeName: assignee.name });
  return saveChange(writing, 'customers', customer, { ...customer, assignedUserId: assignee.id });
}

/** Passes on the pending follow-ups that `user` has with colleagues' customers: to `heir` if they may take them, else to that colleague. */
export async function releaseFollowUps(writing: Writing, user: User, heir?: User): Promise<void> {
  for (const followUp of await filteredRecords(writing, followUpFilter(writing, { assignedUserId: user.id, status: 'pending' }))) {
    const customer = await requireRecord(writing, 'customers', followUp.customerId);
    if (customer.assignedUserId === user.id) continue;
    const assignee = heir && mayTakeFollowUp(heir, customer) ? heir : await requireColleague(writing, customer.assignedUserId);
    await passFollowUp(writing, followUp, customer, assignee);
  }
}

export async function handOver(writing: Writing, user: User, heirId: string): Promise<void> {
  if (heirId === user.id) throw new RuleError('handoverTo', refusals.handoverToSelf);
  const heir = await chooseAssignee(writing, heirId, 'handoverTo');
  const customers = await filteredRecords(writing, customerFilter(writing, { assignedUserId: user.id }));
  for (const customer of customers) await reassignCustomer(writing, customer, heir);
  await releaseFollowUps(writing, user, heir);
}
