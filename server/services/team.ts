import { isOwner } from '../../domain/access';
import type { WriteAnswer } from '../../domain/answers';
import { written } from '../../domain/effects/lateWrites';
import { withFields } from '../../domain/recordChanges';
import type { StaffMember, User } from '../../domain/records';
import { conflictError } from '../../domain/Refusal';
import type { ProfilePatch, UserPatch } from '../../domain/requests/accountRequests';
import type { PageQuery } from '../../domain/requests/listQueries';
import { refusals } from '../../locales/en/refusals';
import type { Sql } from '../database/tables';
import { closeLinks, whichLinks } from '../repositories/links';
import type { ReadScope, WriteScope } from '../repositories/scope';
import { endSignIns, type Caller } from '../repositories/signIns';
import { colleaguesQuery, saveUser, staffOf, userOf } from '../repositories/users';
import { changedFields, logUserEvent } from './accountEvents';
import { handOver, releaseFollowUps, requireColleague } from './assignments';
import { listAnswer } from './lists';
import { timeOfWrite } from './writes';

const isActiveOwner = (person: StaffMember): boolean => person.active && isOwner(person);

/** A push token is for its own user's eyes. */
const asColleague = (viewer: User, user: User): User => (user.id === viewer.id ? user : { ...user, pushToken: null });

export function listUsers(scope: ReadScope, page: PageQuery): Promise<string> {
  const query = colleaguesQuery(scope);
  return listAnswer(
    scope,
    { query, ordering: { column: 'createdAt' }, toJson: row => JSON.stringify(asColleague(scope.user, userOf(row))) },
    page
  );
}

export async function editProfile(sql: Sql, caller: Caller, now: number, patch: ProfilePatch): Promise<WriteAnswer<User>> {
  const user = { ...withFields(caller.user, patch), updatedAt: timeOfWrite(caller.latestStamp, now) };
  await saveUser(sql, user, caller.latestStamp);
  return written(user);
}

/** Deactivation ends links and sign-ins for good. The sign-ins stay until a reactivation, so that a phone is told why it is refused. */
async function endAccess({ sql, latestStamp }: WriteScope, user: User): Promise<void> {
  if (user.active) await endSignIns(sql, user.id);
  else await closeLinks(sql, whichLinks.resetting(user.id), 'revoked', latestStamp);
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
    await closeLinks(scope.sql, whichLinks.madeBy(id), 'revoked', scope.latestStamp);
  }
  if (before.active && !user.active) await handOver(scope, before, handoverTo ?? defaultAssigneeId);
  else if (isOwner(before) && !isOwner(user)) await releaseFollowUps(scope, before);
  if (before.active !== user.active) await endAccess(scope, user);
  await saveUser(scope.sql, user, scope.latestStamp);
  const switched = user.active ? 'reactivated' : 'deactivated';
  const edits = changedFields(before, { ...user, active: before.active });
  await logUserEvent(scope, user, {
    event: user.active === before.active ? 'edited' : switched,
    ...(edits.length > 0 && { changes: edits }),
  });
  return written(asColleague(scope.user, user));
}

export async function handOverWork(scope: WriteScope, id: string, newAssigneeId = scope.userId): Promise<WriteAnswer<User>> {
  const user = await requireColleague(scope, id);
  await handOver(scope, user, newAssigneeId);
  await logUserEvent(scope, user, { event: 'reassigned', assigneeName: (await requireColleague(scope, newAssigneeId)).name });
  return written(asColleague(scope.user, user));
}
