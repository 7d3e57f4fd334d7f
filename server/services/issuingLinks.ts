import { createHmac, randomUUID } from 'node:crypto';
import type { WriteAnswer } from '../../domain/answers';
import type { Invite, User } from '../../domain/records';
import type { InviteRequest } from '../../domain/requests/accountRequests';
import type { PageQuery } from '../../domain/requests/listQueries';
import { refusals } from '../../locales/en/refusals';
import { clash, notFound } from '../ApiError';
import { instantOf } from '../calendar';
import type { Sql } from '../database/tables';
import { logActivity } from '../repositories/activities';
import { closeLinks, findInvite, insertLink, invitesQuery, whichLinks, type Link } from '../repositories/links';
import type { Viewing, Writing } from '../repositories/scope';
import { findAccount, hasAnyUser } from '../repositories/users';
import { requireColleague } from './assignments';
import type { Backend } from './backend';
import { listAnswer } from './lists';
import { actionOf, written } from './recordSteps';
import { hashOf, randomToken } from './tokens';
import type { Repeatable } from './writes';

const LINK_LIFE_MS = 7 * 86_400_000;

export const linkTo = (origin: string, token: string): string => `${origin}/app/invite?token=${token}`;

/** A repeat must give the same link though no token is stored, so it is derived from the idempotency key, of which only a hash is. */
export const linkToken = ({ secret }: Backend, repeatable: Repeatable | null): string =>
  repeatable ? createHmac('sha256', secret).update(`link ${repeatable.key}`).digest('base64url') : randomToken();

async function addLink(sql: Sql, token: string, stamp: number, fields: Partial<Link>): Promise<void> {
  const times = { stamp, createdAt: instantOf(stamp), expiresAt: instantOf(stamp + LINK_LIFE_MS) };
  const unbound = { businessId: null, userId: null, email: null, createdBy: null };
  const link: Link = { id: randomUUID(), tokenHash: hashOf(token), role: 'owner', status: 'pending', ...times, ...unbound, ...fields };
  if (!(await insertLink(sql, link))) throw clash('duplicate_id', refusals.idTaken);
}

async function checkEmailIsFree(sql: Sql, email: string): Promise<void> {
  if (await findAccount(sql, 'email', email)) throw clash('email_taken', refusals.emailTaken);
}

async function addResetLink(sql: Sql, token: string, stamp: number, user: User, createdBy: string | null): Promise<void> {
  await closeLinks(sql, whichLinks.resetting(user.id), 'revoked', stamp);
  await addLink(sql, token, stamp, { userId: user.id, businessId: user.businessId, email: user.email, role: user.role, createdBy });
}

async function requireInvite(viewing: Viewing, id: string): Promise<Invite> {
  const invite = await findInvite(viewing, id);
  if (!invite) throw notFound('invites');
  return invite;
}

async function logInvite(writing: Writing, id: string, event: 'created' | 'cancelled'): Promise<WriteAnswer<Invite>> {
  const invite = await requireInvite(writing, id);
  await logActivity(writing, { entity: 'invite', entityId: id, action: actionOf(event), detail: { event, label: invite.email } });
  return written(invite);
}

export async function inviteColleague(writing: Writing, request: InviteRequest, token: string): Promise<WriteAnswer<Invite>> {
  await checkEmailIsFree(writing.sql, request.email);
  await addLink(writing.sql, token, writing.clock, { ...request, businessId: writing.business.id, createdBy: writing.userId });
  return logInvite(writing, request.id, 'created');
}

export async function revokeInvite(writing: Writing, id: string): Promise<WriteAnswer<Invite>> {
  const invite = await requireInvite(writing, id);
  if (invite.status === 'accepted') throw clash('wrong_status', refusals.inviteAccepted);
  const wasPending = await closeLinks(writing.sql, whichLinks.withId(id), 'revoked', writing.clock);
  return wasPending ? logInvite(writing, id, 'cancelled') : written(invite);
}

export function listInvites(viewing: Viewing, page: PageQuery): Promise<string> {
  const toJson = ({ sortKey: _sortKey, ...invite }: Invite & { sortKey: unknown }): string => JSON.stringify(invite);
  return listAnswer(viewing, { query: invitesQuery(viewing), ordering: { column: 'createdAt', descending: true }, toJson }, page);
}

export async function issueResetLink(writing: Writing, userId: string, token: string): Promise<object> {
  await addResetLink(writing.sql, token, writing.clock, await requireColleague(writing, userId), writing.userId);
  return {};
}

/** The token of an invite to set up a new business. With no e-mail, whoever accepts it gives their own. */
export async function inviteOwner({ store, now }: Backend, email: string | null): Promise<string> {
  const token = randomToken();
  await store.write(async sql => {
    if (email) await checkEmailIsFree(sql, email);
    await addLink(sql, token, now(), { email });
  });
  return token;
}

export const firstOwnerToken = async (backend: Backend): Promise<string | null> =>
  (await hasAnyUser(backend.store.sql)) ? null : inviteOwner(backend, null);

export async function resetTokenFor({ store, now }: Backend, email: string): Promise<string> {
  const account = await findAccount(store.sql, 'email', email);
  if (!account) throw new Error(refusals.noSuchAccount(email));
  const token = randomToken();
  await store.write(sql => addResetLink(sql, token, now(), account.user, null));
  return token;
}
