import { randomUUID } from 'node:crypto';
import type { User } from '../../domain/records';
import type { ChangePasswordRequest } from '../../domain/requests/accountRequests';
import { RuleError } from '../../domain/RuleError';
import { refusals } from '../../locales/en/refusals';
import { unauthenticated } from '../ApiError';
import { DAY_MS, instantOf } from '../calendar';
import { unlessOutage } from '../database/outages';
import type { Sql } from '../database/tables';
import { closeLinks, whichLinks } from '../repositories/links';
import { clearAttempts } from '../repositories/passwordAttempts';
import { deleteSignIn, endSignIns, endUnsavedSignIns, extendSignIn, findSignIn, insertSignIn, type Caller } from '../repositories/signIns';
import { findAccount, lockUser, setPasswordHash } from '../repositories/users';
import { logUserEvent, secretChange } from './accountEvents';
import type { Backend } from './backend';
import { identify, requireActive } from './callers';
import { hashPassword, isRightPassword, type PasswordAttempt } from './passwords';
import { earlierAnswer, type IdempotencyKey } from './repeatedWrites';
import { hashOf, randomToken } from './tokens';
import { readUnsavedRefreshToken, readUnsavedSignInId, unsavedRefreshToken, unsavedSignInId } from './unsavedSignIns';
import { writeScopeFor, writeToAccount } from './writes';

const IDLE_LIMIT_MS = 180 * DAY_MS;

export interface SignIn {
  signInId: string;
  refreshToken: string;
  user: User;
}

const saveSignIn = (sql: Sql, { signInId: id, refreshToken, user }: SignIn, now: number): Promise<void> =>
  insertSignIn(sql, { id, userId: user.id, tokenHash: hashOf(refreshToken), expiresAt: instantOf(now + IDLE_LIMIT_MS) }, instantOf(now));

export async function startSignIn(sql: Sql, user: User, now: number): Promise<SignIn> {
  requireActive(user);
  const signIn = { signInId: randomUUID(), refreshToken: randomToken(), user };
  await saveSignIn(sql, signIn, now);
  return signIn;
}

export async function signInWithPassword(backend: Backend, attempt: PasswordAttempt): Promise<SignIn> {
  const { store, secret, now } = backend;
  const account = await findAccount(store.sql, 'email', attempt.email);
  if (!(await isRightPassword(backend, attempt, account?.passwordHash)) || !account) throw unauthenticated(refusals.wrongCredentials);
  const { user, passwordHash, signInsEnded } = account;
  requireActive(user);
  const saving = store.write(async sql => {
    // A reset that landed while the hash was being checked must not leave this sign-in behind.
    await lockUser(sql, user.id);
    const current = await findAccount(sql, 'id', user.id);
    if (current?.passwordHash !== passwordHash) throw unauthenticated(refusals.wrongCredentials);
    return startSignIn(sql, current.user, now());
  });
  const saved = await unlessOutage(saving);
  if (saved) return saved;
  const signInId = unsavedSignInId({ userId: user.id, signInsEnded, madeAt: now() });
  return { signInId, refreshToken: unsavedRefreshToken(secret, signInId), user };
}

async function renewUnsavedSignIn({ store, secret, now }: Backend, refreshToken: string): Promise<SignIn> {
  const unsaved = readUnsavedRefreshToken(secret, refreshToken);
  if (!unsaved || unsaved.madeAt + IDLE_LIMIT_MS <= now()) throw unauthenticated();
  const signIn = { signInId: unsaved.id, refreshToken, user: (await identify(store.sql, unsaved.id)).user };
  const saving = store.write(async sql => {
    // It may have been ended meanwhile.
    await lockUser(sql, unsaved.userId);
    await identify(sql, unsaved.id);
    await saveSignIn(sql, signIn, now());
  });
  await unlessOutage(saving);
  return signIn;
}

/** The refresh token is not replaced, so a lost answer signs no one out. Nor does a full disk. */
export async function renewSignIn(backend: Backend, refreshToken: string): Promise<SignIn> {
  const { store, now } = backend;
  const signIn = await findSignIn(store.sql, hashOf(refreshToken));
  if (!signIn) return renewUnsavedSignIn(backend, refreshToken);
  if (signIn.expiresAt <= instantOf(now())) throw unauthenticated();
  const { user } = await identify(store.sql, signIn.id);
  const expiry = now() + IDLE_LIMIT_MS;
  if (signIn.expiresAt < instantOf(expiry - DAY_MS))
    await unlessOutage(store.write(sql => extendSignIn(sql, signIn.id, instantOf(expiry))));
  return { signInId: signIn.id, refreshToken, user };
}

export function endSignIn({ store, secret }: Backend, refreshToken: string): Promise<void> {
  const unsaved = readUnsavedRefreshToken(secret, refreshToken);
  return store.write(async sql => {
    // Its token would otherwise go on working without the row.
    if (unsaved) await endUnsavedSignIns(sql, unsaved.userId);
    await deleteSignIn(sql, hashOf(refreshToken));
  });
}

/** Ends every way in that the old password left open, except the caller's own sign-in. */
export async function replacePassword(sql: Sql, caller: Caller, hash: string, now: number): Promise<void> {
  const { user, signInId } = caller;
  await setPasswordHash(sql, user.id, hash);
  await endSignIns(sql, user.id, signInId);
  await closeLinks(sql, whichLinks.resetting(user.id), 'revoked', now);
  await clearAttempts(sql, user.email);
  if (caller.business) await logUserEvent(writeScopeFor(sql, caller, now), user, secretChange('password'));
}

export async function changePassword(
  backend: Backend,
  caller: Caller,
  idempotency: IdempotencyKey | null,
  { currentPassword, password, address }: ChangePasswordRequest & { address: string }
): Promise<string> {
  const account = await findAccount(backend.store.sql, 'id', caller.user.id);
  // On a repeat the current password is no longer current. Asked second, so that a first try that lands in between is seen.
  const earlier = await earlierAnswer(backend.store.sql, caller, backend.now(), idempotency);
  if (earlier) return earlier;
  if (!(await isRightPassword(backend, { email: caller.user.email, password: currentPassword, address }, account?.passwordHash))) {
    throw new RuleError('currentPassword', refusals.wrongPassword);
  }
  const passwordHash = await hashPassword(password);
  return writeToAccount(backend, caller, idempotency, async (sql, writer) => {
    if (readUnsavedSignInId(caller.signInId)) {
      await saveSignIn(sql, { ...caller, refreshToken: unsavedRefreshToken(backend.secret, caller.signInId) }, backend.now());
    }
    await replacePassword(sql, writer, passwordHash, backend.now());
    return {};
  });
}
