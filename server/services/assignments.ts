// Handing one person's customers and follow-ups to another.
import { mayTakeFollowUp } from '../../domain/access';
import { reassignCustomer, reassignFollowUp, requireStaffMember } from '../../domain/effects/assignees';
import { pendingOf } from '../../domain/effects/pendingOf';
import type { User } from '../../domain/records';
import { notFound } from '../../domain/Refusal';
import { RuleError } from '../../domain/RuleError';
import { refusals } from '../../locales/en/refusals';
import { customerFilter, followUpFilter } from '../repositories/recordFilters';
import { filteredCustomerIds } from '../repositories/recordLists';
import type { ReadScope, WriteScope } from '../repositories/scope';
import { findColleague } from '../repositories/users';
import { runEffectOnCustomers } from './runEffect';

export async function requireColleague(scope: ReadScope, id: string): Promise<User> {
  const colleague = await findColleague(scope, id);
  if (!colleague) throw notFound('users');
  return colleague;
}

/** Passes on the pending follow-ups that `user` has with colleagues' customers: to `newAssignee` if they may take them, else to that colleague. */
export async function releaseFollowUps(scope: WriteScope, user: User, newAssignee?: User): Promise<void> {
  const theirs = followUpFilter(scope, { assignedUserId: user.id, status: 'pending' });
  await runEffectOnCustomers(scope, await filteredCustomerIds(scope, theirs), (context, customer) => {
    if (customer.assignedUserId === user.id) return;
    const assignee =
      newAssignee && mayTakeFollowUp(newAssignee, customer) ? newAssignee : requireStaffMember(context, customer.assignedUserId);
    for (const followUp of pendingOf(context, customer.id)) {
      if (followUp.assignedUserId === user.id) reassignFollowUp(context, followUp, assignee);
    }
  });
}

export async function handOver(scope: WriteScope, user: User, newAssigneeId: string): Promise<void> {
  if (newAssigneeId === user.id) throw new RuleError('handoverTo', refusals.handoverToSelf);
  const newAssignee = await requireColleague(scope, newAssigneeId);
  if (!newAssignee.active) throw new RuleError('handoverTo', refusals.inactiveAssignee);
  const ids = await filteredCustomerIds(scope, customerFilter(scope, { assignedUserId: user.id }));
  await runEffectOnCustomers(scope, ids, (context, customer) => reassignCustomer(context, customer, newAssignee));
  await releaseFollowUps(scope, user, newAssignee);
}
