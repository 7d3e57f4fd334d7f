import { isOwner } from '../../domain/access';
import type { Activity, ActivityDetail } from '../../domain/activity';
import type { WriteAnswer } from '../../domain/answers';
import { withFields } from '../../domain/recordChanges';
import type { StaffMember, User } from '../../domain/records';
import type { ProfilePatch, UserPatch } from '../../domain/requests/accountRequests';
import type { PageQuery } from '../../domain/requests/listQueries';
import { refusals } from '../../locales/en/refusals';
import { clash } from '../ApiError';
import { instantOf } from '../calendar';
import type { Sql } from '../database/tables';
import { activitiesQuery, logActivity } from '../repositories/activities';
import { closeLinks, whichLinks } from '../repositories/links';
import type { Viewing, Writing } from '../repositories/scope';
import type { Caller } from '../repositories/signIns';
import { colleaguesQuery, saveUser, staffOf, userOf } from '../repositories/users';
import { handOver, releaseFollowUps, requireColleague } from './assignments';
import { listAnswer } from './lists';
import { actionOf, written } from './recordSteps';

const isActiveOwner = (person: StaffMember): boolean => person.active && isOwner(person);

/** A push token is for its own user's eyes. */
const asColleague = (viewer: User, user: User): User => (user.id === viewer.id ? user : { ...user, pushToken: null });

async function logUserEvent(writing: Writing, user: User, detail: ActivityDetail): Promise<void> {
  await logActivity(writing, {
    entity: 'user',
    entityId: user.id,
    action: actionOf(detail.event),
    detail: { label: user.name, ...detail },
  });
}

export function listUsers(viewing: Viewing, page: PageQuery): Promise<string> {
  const query = colleaguesQuery(viewing);
  return listAnswer(
    viewing,
    { query, ordering: { column: 'createdAt' }, toJson: row => JSON.stringify(asColleague(viewing.user, userOf(row))) },
    page
  );
}

export async function editProfile(sql: Sql, caller: Caller, patch: ProfilePatch): Promise<WriteAnswer<User>> {
  const user = { ...withFields(caller.user, patch), updatedAt: instantOf(caller.clock) };
  await saveUser(sql, user);
  return written(user);
}

export async function editUser(writing: Writing, id: string, { handoverTo, ...changes }: UserPatch): Promise<WriteAnswer<User>> {
  const before = await requireColleague(writing, id);
  const user = { ...withFields(before, changes), updatedAt: writing.at };
  let defaultHeirId = writing.userId;
  if (isActiveOwner(before) && !isActiveOwner(user)) {
    const otherOwner = (await staffOf(writing)).find(person => person.id !== id && isActiveOwner(person));
    if (!otherOwner) throw clash('last_owner', refusals.lastOwner);
    if (id === writing.userId) defaultHeirId = otherOwner.id;
    // A link that they kept would be a way back in.
    await closeLinks(writing.sql, whichLinks.madeBy(id), 'revoked', writing.clock);
  }
  if (before.active && !user.active) await handOver(writing, before, handoverTo ?? defaultHeirId);
  else if (isOwner(before) && !isOwner(user)) await releaseFollowUps(writing, before);
  await saveUser(writing.sql, user);
  const switched = user.active ? 'reactivated' : 'deactivated';
  await logUserEvent(writing, user, { event: user.active === before.active ? 'edited' : switched });
  return written(asColleague(writing.user, user));
}

export async function handOverWork(writing: Writing, id: string, heirId = writing.userId): Promise<WriteAnswer<User>> {
  const user = await requireColleague(writing, id);
  await handOver(writing, user, heirId);
  await logUserEvent(writing, user, { event: 'reassigned', assigneeName: (await requireColleague(writing, heirId)).name });
  return written(asColleague(writing.user, user));
}

/** Puts typed work that could not be saved where an owner will see it. The same note is logged once. */
export async function sendToOwner(writing: Writing, note: { id: string; text: string }): Promise<WriteAnswer<Activity>> {
  const logged = await activitiesQuery(writing, { entityId: note.id, userId: writing.userId }).execute();
  const earlier = logged.map((row): Activity => JSON.parse(row.doc)).find(({ detail }) => detail.note === note.text);
  const detail = { event: 'sent_to_owner', note: note.text } as const;
  return written(earlier ?? (await logActivity(writing, { entity: 'user', entityId: note.id, action: 'create', detail })));
}
