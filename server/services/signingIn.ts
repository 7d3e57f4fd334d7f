import { randomUUID } from 'node:crypto';
import type { User } from '../../domain/records';
import type { ChangePasswordRequest } from '../../domain/requests/accountRequests';
import { RuleError } from '../../domain/RuleError';
import { refusals } from '../../locales/en/refusals';
import { unauthenticated } from '../ApiError';
import { instantOf } from '../calendar';
import type { Sql } from '../database/tables';
import { closeLinks, whichLinks } from '../repositories/links';
import { clearAttempts } from '../repositories/passwordAttempts';
import { deleteOtherSignIns, deleteSignIn, extendSignIn, findSignIn, insertSignIn, type Caller } from '../repositories/signIns';
import { findAccount, lockUser, setPasswordHash } from '../repositories/users';
import type { Backend } from './backend';
import { identify, requireActive } from './callers';
import { hashPassword, isRightPassword, type PasswordAttempt } from './passwords';
import { hashOf, randomToken } from './tokens';
import { earlierAnswer, writeToAccount, type IdempotencyKey } from './writes';

const DAY_MS = 86_400_000;
const IDLE_LIMIT_MS = 180 * DAY_MS;

export interface SignIn {
  signInId: string;
  refreshToken: string;
  user: User;
}

export async function startSignIn(sql: Sql, user: User, now: number): Promise<SignIn> {
  requireActive(user);
  const [id, refreshToken] = [randomUUID(), randomToken()];
  await insertSignIn(
    sql,
    { id, userId: user.id, tokenHash: hashOf(refreshToken), expiresAt: instantOf(now + IDLE_LIMIT_MS) },
    instantOf(now)
  );
  return { signInId: id, refreshToken, user };
}

export async function signInWithPassword(backend: Backend, attempt: PasswordAttempt): Promise<SignIn> {
  const account = await findAccount(backend.store.sql, 'email', attempt.email);
  if (!(await isRightPassword(backend, attempt, account?.passwordHash)) || !account) throw unauthenticated(refusals.wrongCredentials);
  return backend.store.write(async sql => {
    // A reset that landed while the hash was being checked must not leave this sign-in behind.
    await lockUser(sql, account.user.id);
    const current = await findAccount(sql, 'id', account.user.id);
    if (current?.passwordHash !== account.passwordHash) throw unauthenticated(refusals.wrongCredentials);
    return startSignIn(sql, current.user, backend.now());
  });
}

/** The refresh token is not replaced, so a lost answer signs no one out. */
export async function renewSignIn({ store, now }: Backend, refreshToken: string): Promise<SignIn> {
  const signIn = await findSignIn(store.sql, hashOf(refreshToken));
  if (!signIn || signIn.expiresAt <= instantOf(now())) throw unauthenticated();
  const { user } = await identify(store.sql, signIn.id);
  const expiry = now() + IDLE_LIMIT_MS;
  if (signIn.expiresAt < instantOf(expiry - DAY_MS)) await store.write(sql => extendSignIn(sql, signIn.id, instantOf(expiry)));
  return { signInId: signIn.id, refreshToken, user };
}

export const endSignIn = ({ store }: Backend, refreshToken: string): Promise<void> =>
  store.write(sql => deleteSignIn(sql, hashOf(refreshToken)));

/** Ends every way in that the old password left open, except the given sign-in. */
export async function replacePassword(
  sql: Sql,
  { user, signInId }: Omit<SignIn, 'refreshToken'>,
  hash: string,
  now: number
): Promise<void> {
  await setPasswordHash(sql, user.id, hash);
  await deleteOtherSignIns(sql, user.id, signInId);
  await closeLinks(sql, whichLinks.resetting(user.id), 'revoked', now);
  await clearAttempts(sql, user.email);
}

export async function changePassword(
  backend: Backend,
  caller: Caller,
  idempotency: IdempotencyKey | null,
  { currentPassword, password, address }: ChangePasswordRequest & { address: string }
): Promise<string> {
  // Asked before the check, since on a repeat the current password is no longer current.
  const earlier = await earlierAnswer(backend.store.sql, caller.user, idempotency);
  if (earlier) return earlier;
  const account = await findAccount(backend.store.sql, 'id', caller.user.id);
  if (!(await isRightPassword(backend, { email: caller.user.email, password: currentPassword, address }, account?.passwordHash))) {
    throw new RuleError('currentPassword', refusals.wrongPassword);
  }
  const passwordHash = await hashPassword(password);
  return writeToAccount(backend, caller, idempotency, async sql => {
    await replacePassword(sql, caller, passwordHash, backend.now());
    return {};
  });
}
