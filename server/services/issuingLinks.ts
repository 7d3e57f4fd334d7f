import { randomUUID } from 'node:crypto';
import { actionOf } from '../../domain/activity';
import type { WriteAnswer } from '../../domain/answers';
import { written } from '../../domain/effects/lateWrites';
import type { Invite, User } from '../../domain/records';
import { conflictError, notFound } from '../../domain/Refusal';
import type { InviteRequest } from '../../domain/requests/accountRequests';
import type { PageQuery } from '../../domain/requests/listQueries';
import { refusals } from '../../locales/en/refusals';
import { DAY_MS, instantOf } from '../calendar';
import type { Sql } from '../database/tables';
import { logActivity } from '../repositories/activities';
import { closeLinks, findInvite, insertLink, invitesQuery, whichLinks, type Link } from '../repositories/links';
import type { ReadScope, WriteScope } from '../repositories/scope';
import { findAccount, hasAnyUser } from '../repositories/users';
import { logUserEvent, secretChange } from './accountEvents';
import { requireColleague } from './assignments';
import type { Backend } from './backend';
import { listAnswer } from './lists';
import type { IdempotencyKey } from './repeatedWrites';
import { hashOf, randomToken, signatureOf } from './tokens';

export const LINK_LIFE_MS = 7 * DAY_MS;

/** `latestStamp` orders the link among its business's changes, and `now` dates it. */
type LinkContext = Pick<WriteScope, 'sql' | 'latestStamp' | 'now'>;

export const linkTo = (origin: string, token: string): string => `${origin}/app/invite?token=${token}`;

/** A repeat must give the same link though no token is stored, so it is derived from the idempotency key, of which only a hash is. */
export const linkToken = ({ secret }: Backend, idempotency: IdempotencyKey | null): string =>
  idempotency ? signatureOf(secret, `link ${idempotency.key}`) : randomToken();

async function addLink({ sql, latestStamp, now }: LinkContext, token: string, fields: Partial<Link>): Promise<void> {
  const times = { stamp: latestStamp, createdAt: instantOf(now), expiresAt: instantOf(now + LINK_LIFE_MS) };
  const unbound = { businessId: null, userId: null, email: null, createdBy: null, acceptKeyHash: null };
  const link: Link = { id: randomUUID(), tokenHash: hashOf(token), role: 'owner', status: 'pending', ...times, ...unbound, ...fields };
  if (!(await insertLink(sql, link))) throw conflictError('duplicate_id', refusals.idTaken);
}

async function checkEmailIsFree(sql: Sql, email: string): Promise<void> {
  if (await findAccount(sql, 'email', email)) throw conflictError('email_taken', refusals.emailTaken);
}

async function addResetLink(context: LinkContext, token: string, user: User, createdBy: string | null): Promise<void> {
  await closeLinks(context.sql, whichLinks.resetting(user.id), 'revoked', context.latestStamp);
  await addLink(context, token, { userId: user.id, businessId: user.businessId, email: user.email, role: user.role, createdBy });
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
  // A link is shown only once, so inviting again is how a lost one is replaced.
  await closeLinks(scope.sql, whichLinks.inviting(scope.business.id, request.email), 'revoked', scope.latestStamp);
  await addLink(scope, token, { ...request, businessId: scope.business.id, createdBy: scope.userId });
  return logInvite(scope, request.id, 'created');
}

export async function revokeInvite(scope: WriteScope, id: string): Promise<WriteAnswer<Invite>> {
  const invite = await requireInvite(scope, id);
  if (invite.status === 'accepted') throw conflictError('wrong_status', refusals.inviteAccepted);
  const wasPending = await closeLinks(scope.sql, whichLinks.withId(id), 'revoked', scope.latestStamp);
  return wasPending ? logInvite(scope, id, 'cancelled') : written(invite);
}

export function listInvites(scope: ReadScope, page: PageQuery): Promise<string> {
  const toJson = ({ sortKey: _sortKey, ...invite }: Invite & { sortKey: unknown }): string => JSON.stringify(invite);
  return listAnswer(scope, { query: invitesQuery(scope), ordering: { column: 'createdAt', descending: true }, toJson }, page);
}

export async function issueResetLink(scope: WriteScope, userId: string, token: string): Promise<object> {
  const user = await requireColleague(scope, userId);
  await addResetLink(scope, token, user, scope.userId);
  await logUserEvent(scope, user, secretChange('resetLink'));
  return {};
}

/** The token of an invite to set up a new business. With no e-mail, whoever accepts it gives their own. */
export async function inviteOwner({ store, now }: Backend, email: string | null): Promise<string> {
  const token = randomToken();
  await store.write(async sql => {
    if (email) await checkEmailIsFree(sql, email);
    await addLink({ sql, latestStamp: now(), now: now() }, token, { email });
  });
  return token;
}

export const firstOwnerToken = async (backend: Backend): Promise<string | null> =>
  (await hasAnyUser(backend.store.sql)) ? null : inviteOwner(backend, null);

export async function resetTokenFor({ store, now }: Backend, email: string): Promise<string> {
  const account = await findAccount(store.sql, 'email', email);
  if (!account) throw new Error(refusals.noSuchAccount(email));
  const token = randomToken();
  await store.write(sql => addResetLink({ sql, latestStamp: now(), now: now() }, token, account.user, null));
  return token;
}
