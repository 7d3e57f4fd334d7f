import { createHmac, randomUUID } from 'node:crypto';
import { actionOf } from '../../domain/activity';
import type { WriteAnswer } from '../../domain/answers';
import { written } from '../../domain/effects/lateWrites';
import type { Invite, User } from '../../domain/records';
import type { InviteRequest } from '../../domain/requests/accountRequests';
import type { PageQuery } from '../../domain/requests/listQueries';
import { refusals } from '../../locales/en/refusals';
import { conflictError, notFound } from '../ApiError';
import { instantOf } from '../calendar';
import type { Sql } from '../database/tables';
import { logActivity } from '../repositories/activities';
import { closeLinks, findInvite, insertLink, invitesQuery, whichLinks, type Link } from '../repositories/links';
import type { ReadScope, WriteScope } from '../repositories/scope';
import { findAccount, hasAnyUser } from '../repositories/users';
import { requireColleague } from './assignments';
import type { Backend } from './backend';
import { listAnswer } from './lists';
import { hashOf, randomToken } from './tokens';
import type { IdempotencyKey } from './writes';

const LINK_LIFE_MS = 7 * 86_400_000;

export const linkTo = (origin: string, token: string): string => `${origin}/app/invite?token=${token}`;

/** A repeat must give the same link though no token is stored, so it is derived from the idempotency key, of which only a hash is. */
export const linkToken = ({ secret }: Backend, idempotency: IdempotencyKey | null): string =>
  idempotency ? createHmac('sha256', secret).update(`link ${idempotency.key}`).digest('base64url') : randomToken();

async function addLink(sql: Sql, token: string, stamp: number, fields: Partial<Link>): Promise<void> {
  const times = { stamp, createdAt: instantOf(stamp), expiresAt: instantOf(stamp + LINK_LIFE_MS) };
  const unbound = { businessId: null, userId: null, email: null, createdBy: null };
  const link: Link = { id: randomUUID(), tokenHash: hashOf(token), role: 'owner', status: 'pending', ...times, ...unbound, ...fields };
  if (!(await insertLink(sql, link))) throw conflictError('duplicate_id', refusals.idTaken);
}

async function checkEmailIsFree(sql: Sql, email: string): Promise<void> {
  if (await findAccount(sql, 'email', email)) throw conflictError('email_taken', refusals.emailTaken);
}

async function addResetLink(sql: Sql, token: string, stamp: number, user: User, createdBy: string | null): Promise<void> {
  await closeLinks(sql, whichLinks.resetting(user.id), 'revoked', stamp);
  await addLink(sql, token, stamp, { userId: user.id, businessId: user.businessId, email: user.email, role: user.role, createdBy });
}

async function requireInvite(scope: ReadScope, id: string): Promise<Invite> {
  const invite = await findInvite(scope, id);
  if (!invite) throw notFound('invites');
  return invite;
}

async function logInvite(scope: WriteScope, id: string, event: 'created' | 'cancelled'): Promise<WriteAnswer<Invite>> {
  const invite = await requireInvite(scope, id);
  await logActivity(scope, { entity: 'invite', entityId: id, action: actionOf(event), detail: { event, label: invite.email } });
  return written(invite);
}

export async function inviteColleague(scope: WriteScope, request: InviteRequest, token: string): Promise<WriteAnswer<Invite>> {
  await checkEmailIsFree(scope.sql, request.email);
  await addLink(scope.sql, token, scope.clock, { ...request, businessId: scope.business.id, createdBy: scope.userId });
  return logInvite(scope, request.id, 'created');
}

export async function revokeInvite(scope: WriteScope, id: string): Promise<WriteAnswer<Invite>> {
  const invite = await requireInvite(scope, id);
  if (invite.status === 'accepted') throw conflictError('wrong_status', refusals.inviteAccepted);
  const wasPending = await closeLinks(scope.sql, whichLinks.withId(id), 'revoked', scope.clock);
  return wasPending ? logInvite(scope, id, 'cancelled') : written(invite);
}

export function listInvites(scope: ReadScope, page: PageQuery): Promise<string> {
  const toJson = ({ sortKey: _sortKey, ...invite }: Invite & { sortKey: unknown }): string => JSON.stringify(invite);
  return listAnswer(scope, { query: invitesQuery(scope), ordering: { column: 'createdAt', descending: true }, toJson }, page);
}

export async function issueResetLink(scope: WriteScope, userId: string, token: string): Promise<object> {
  await addResetLink(scope.sql, token, scope.clock, await requireColleague(scope, userId), scope.userId);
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
