import { randomUUID } from 'node:crypto';
import { v5 as idFromName, NIL } from 'uuid';
import { conflictError } from '../../domain/Refusal';
import type { AcceptInviteRequest, LinkDetails } from '../../domain/requests/accountRequests';
import { RuleError } from '../../domain/RuleError';
import { refusals } from '../../locales/en/refusals';
import { fieldNames, problems } from '../../locales/en/validation';
import { instantOf } from '../calendar';
import type { Sql } from '../database/tables';
import { takeNextStamp, findBusiness } from '../repositories/businesses';
import { closeLinks, findUnexpiredLink, setAcceptKey, whichLinks, type Link } from '../repositories/links';
import { findAccount, insertUser } from '../repositories/users';
import { logUserEvent } from './accountEvents';
import type { Backend } from './backend';
import { identify } from './callers';
import { hashPassword } from './passwords';
import { replacePassword, signInWithPassword, startSignIn, type SignIn } from './signingIn';
import { hashOf } from './tokens';
import { timeOfWrite, writeScopeFor } from './writes';

export interface Acceptance extends AcceptInviteRequest {
  address: string;
  idempotencyKey: string | null;
}

const deadLink = (): RuleError => new RuleError('token', refusals.deadLink);

const findLink = ({ store, now }: Backend, token: string): Promise<Link | undefined> =>
  findUnexpiredLink(store.sql, hashOf(token), instantOf(now()));

export async function inspectLink(backend: Backend, token: string): Promise<LinkDetails> {
  const link = await findLink(backend, token);
  if (link?.status !== 'pending') throw deadLink();
  const business = link.businessId ? await findBusiness(backend.store.sql, link.businessId) : null;
  return { purpose: link.userId ? 'reset' : 'invite', email: link.email, businessName: business?.name ?? null };
}

/** Someone who is invited again after a restore gets the id that they had, and with it the unsent work on their phone. */
const userIdFor = (businessId: string | null, email: string): string =>
  businessId ? idFromName(`${businessId} ${email}`, NIL) : randomUUID();

async function createAccount(sql: Sql, link: Link, request: Acceptance, passwordHash: string, stamp: number, now: number): Promise<SignIn> {
  const { businessId, role } = link;
  const email = link.email ?? request.email;
  if (!request.name) throw new RuleError('name', problems.required(fieldNames.name));
  if (!email) throw new RuleError('email', problems.required(fieldNames.email));
  const times = { createdAt: timeOfWrite(stamp, now), updatedAt: timeOfWrite(stamp, now) };
  const user = { id: userIdFor(businessId, email), businessId, name: request.name, email, role, active: true, pushToken: null, ...times };
  if (!(await insertUser(sql, user, passwordHash, stamp))) throw conflictError('email_taken', refusals.emailTaken);
  // Each start without an owner printed a link, and those logs may outlive their use.
  if (!link.email) await closeLinks(sql, whichLinks.printedAtStart, 'revoked', stamp);
  const signIn = await startSignIn(sql, user, now);
  if (businessId) await logUserEvent(writeScopeFor(sql, await identify(sql, signIn.signInId), now), user, { event: 'created' });
  return signIn;
}

/** Null if the link is not pending. */
async function redeemLink(backend: Backend, link: Link, request: Acceptance): Promise<SignIn | null> {
  const passwordHash = await hashPassword(request.password);
  return backend.store.write(async sql => {
    const now = backend.now();
    const stamp = link.businessId ? (await takeNextStamp(sql, link.businessId, now)).latestStamp : now;
    if (!(await closeLinks(sql, whichLinks.withId(link.id), 'accepted', stamp))) return null;
    if (request.idempotencyKey) await setAcceptKey(sql, link.id, hashOf(request.idempotencyKey));
    const account = link.userId && (await findAccount(sql, 'id', link.userId));
    if (!account) return createAccount(sql, link, request, passwordHash, stamp, now);
    const signIn = await startSignIn(sql, account.user, now);
    await replacePassword(sql, await identify(sql, signIn.signInId), passwordHash, now);
    return signIn;
  }, link.businessId);
}

/** Takes an invite or a reset link, and signs its user in. A repeat with the same key is a sign-in with the password that it set. */
export async function acceptLink(backend: Backend, request: Acceptance): Promise<SignIn> {
  const { token, idempotencyKey, password, address } = request;
  const link = await findLink(backend, token);
  const signIn = link?.status === 'pending' && (await redeemLink(backend, link, request));
  if (signIn) return signIn;
  const email = link?.email ?? request.email;
  if (!email || !idempotencyKey || (await findLink(backend, token))?.acceptKeyHash !== hashOf(idempotencyKey)) throw deadLink();
  return signInWithPassword(backend, { email, password, address });
}
