import { randomUUID } from 'node:crypto';
import type { User } from '../../domain/records';
import type { AcceptInviteRequest, LinkDetails } from '../../domain/requests/accountRequests';
import { RuleError } from '../../domain/RuleError';
import { refusals } from '../../locales/en/refusals';
import { fieldNames, problems } from '../../locales/en/validation';
import { conflictError } from '../ApiError';
import { instantOf } from '../calendar';
import type { Sql } from '../database/tables';
import { advanceClock, findBusiness } from '../repositories/businesses';
import { closeLinks, findLiveLink, whichLinks, type Link } from '../repositories/links';
import { findAccount, insertUser } from '../repositories/users';
import type { Backend } from './backend';
import { hashPassword } from './passwords';
import { replacePassword, startSignIn, type SignIn } from './signingIn';
import { hashOf } from './tokens';

const deadLink = (): RuleError => new RuleError('token', refusals.deadLink);

async function requireLiveLink({ store, now }: Backend, token: string): Promise<Link> {
  const link = await findLiveLink(store.sql, hashOf(token), instantOf(now()));
  if (!link) throw deadLink();
  return link;
}

export async function inspectLink(backend: Backend, token: string): Promise<LinkDetails> {
  const { userId, email, businessId } = await requireLiveLink(backend, token);
  const business = businessId ? await findBusiness(backend.store.sql, businessId) : null;
  return { purpose: userId ? 'reset' : 'invite', email, businessName: business?.name ?? null };
}

async function join(sql: Sql, link: Link, request: AcceptInviteRequest, passwordHash: string, stamp: number): Promise<User> {
  const { businessId, role } = link;
  const email = link.email ?? request.email;
  if (!request.name) throw new RuleError('name', problems.required(fieldNames.name));
  if (!email) throw new RuleError('email', problems.required(fieldNames.email));
  const stamps = { createdAt: instantOf(stamp), updatedAt: instantOf(stamp) };
  const user = { id: randomUUID(), businessId, name: request.name, email, role, active: true, pushToken: null, ...stamps };
  if (!(await insertUser(sql, user, passwordHash))) throw conflictError('email_taken', refusals.emailTaken);
  // Each start without an owner printed a link, and those logs may outlive their use.
  if (!link.email) await closeLinks(sql, whichLinks.printedAtStart, 'revoked', stamp);
  return user;
}

/** Takes an invite or a reset link, and signs its user in. */
export async function acceptLink(backend: Backend, request: AcceptInviteRequest): Promise<SignIn> {
  const link = await requireLiveLink(backend, request.token);
  const passwordHash = await hashPassword(request.password);
  return backend.store.write(async sql => {
    const now = backend.now();
    const stamp = link.businessId ? (await advanceClock(sql, link.businessId, now)).clock : now;
    if (!(await closeLinks(sql, whichLinks.withId(link.id), 'accepted', stamp))) throw deadLink();
    const account = link.userId && (await findAccount(sql, 'id', link.userId));
    if (!account) return startSignIn(sql, await join(sql, link, request, passwordHash, stamp), now);
    const signIn = await startSignIn(sql, account.user, now);
    await replacePassword(sql, signIn, passwordHash, now);
    return signIn;
  });
}
