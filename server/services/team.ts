import { isOwner } from '../../domain/access';
import type { ActivityDetail } from '../../domain/activity';
import { actionOf } from '../../domain/activity';
import type { WriteAnswer } from '../../domain/answers';
import { written } from '../../domain/effects/lateWrites';
import { withFields } from '../../domain/recordChanges';
import type { StaffMember, User } from '../../domain/records';
import type { ProfilePatch, UserPatch } from '../../domain/requests/accountRequests';
import type { PageQuery } from '../../domain/requests/listQueries';
import { refusals } from '../../locales/en/refusals';
import { conflictError } from '../ApiError';
import { instantOf } from '../calendar';
import type { Sql } from '../database/tables';
import { logActivity } from '../repositories/activities';
import { closeLinks, whichLinks } from '../repositories/links';
import type { ReadScope, WriteScope } from '../repositories/scope';
import type { Caller } from '../repositories/signIns';
import { colleaguesQuery, saveUser, staffOf, userOf } from '../repositories/users';
import { handOver, releaseFollowUps, requireColleague } from './assignments';
import { listAnswer } from './lists';

const isActiveOwner = (person: StaffMember): boolean => person.active && isOwner(person);

/** A push token is for its own user's eyes. */
const asColleague = (viewer: User, user: User): User => (user.id === viewer.id ? user : { ...user, pushToken: null });

async function logUserEvent(scope: WriteScope, user: User, detail: ActivityDetail): Promise<void> {
  await logActivity(scope, {
    entity: 'user',
    entityId: user.id,
    action: actionOf(detail.event),
    detail: { label: user.name, ...detail },
  });
}

export function listUsers(scope: ReadScope, page: PageQuery): Promise<string> {
  const query = colleaguesQuery(scope);
  return listAnswer(
    scope,
    { query, ordering: { column: 'createdAt' }, toJson: row => JSON.stringify(asColleague(scope.user, userOf(row))) },
    page
  );
}

export async function editProfile(sql: Sql, caller: Caller, patch: ProfilePatch): Promise<WriteAnswer<User>> {
  const user = { ...withFields(caller.user, patch), updatedAt: instantOf(caller.clock) };
  await saveUser(sql, user);
  return written(user);
}

export async function editUser(scope: WriteScope, id: string, { handoverTo, ...changes }: UserPatch): Promise<WriteAnswer<User>> {
  const before = await requireColleague(scope, id);
  const user = { ...withFields(before, changes), updatedAt: scope.at };
  let defaultAssigneeId = scope.userId;
  if (isActiveOwner(before) && !isActiveOwner(user)) {
    const otherOwner = (await staffOf(scope)).find(person => person.id !== id && isActiveOwner(person));
    if (!otherOwner) throw conflictError('last_owner', refusals.lastOwner);
    if (id === scope.userId) defaultAssigneeId = otherOwner.id;
    // A link that they kept would be a way back in.
    await closeLinks(scope.sql, whichLinks.madeBy(id), 'revoked', scope.clock);
  }
  if (before.active && !user.active) await handOver(scope, before, handoverTo ?? defaultAssigneeId);
  else if (isOwner(before) && !isOwner(user)) await releaseFollowUps(scope, before);
  await saveUser(scope.sql, user);
  const switched = user.active ? 'reactivated' : 'deactivated';
  await logUserEvent(scope, user, { event: user.active === before.active ? 'edited' : switched });
  return written(asColleague(scope.user, user));
}

export async function handOverWork(scope: WriteScope, id: string, newAssigneeId = scope.userId): Promise<WriteAnswer<User>> {
  const user = await requireColleague(scope, id);
  await handOver(scope, user, newAssigneeId);
  await logUserEvent(scope, user, { event: 'reassigned', assigneeName: (await requireColleague(scope, newAssigneeId)).name });
  return written(asColleague(scope.user, user));
}
