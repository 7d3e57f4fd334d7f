import { hash, verify } from '@node-rs/argon2';
import { refusals } from '../../locales/en/refusals';
import { ApiError } from '../ApiError';
import { instantOf } from '../calendar';
import { unlessOutage } from '../database/outages';
import { clearAttempts, countAttempt, deleteLapsedAttempts, findAttempts, type PasswordAttempts } from '../repositories/passwordAttempts';
import type { Backend } from './backend';

const WINDOW_MS = 15 * 60_000;
const ANYWHERE = '*';
const ATTEMPTS_FROM_ONE_ADDRESS = 10;
const ATTEMPTS_FROM_ANYWHERE = 100;

export interface PasswordAttempt {
  email: string;
  password: string;
  address: string;
}

// Keyboards differ in how they compose accents.
const normalized = (password: string): string => password.normalize('NFKC');

/** Argon2id, the library's default. */
export const hashPassword = (password: string): Promise<string> => hash(normalized(password));

/** Limits are per account, so a colleague on the same network is never locked out. */
async function countAgainstLimits(
  address: string,
  count: (address: string) => Promise<PasswordAttempts>
): Promise<{ lockedUntil?: string }> {
  const here = await count(address);
  if (here.attempts > ATTEMPTS_FROM_ONE_ADDRESS) return { lockedUntil: here.expiresAt };
  const anywhere = await count(ANYWHERE);
  return anywhere.attempts > ATTEMPTS_FROM_ANYWHERE ? { lockedUntil: anywhere.expiresAt } : {};
}

/** Counting before the password is checked stops parallel guesses too. */
async function recordAttempt({ store, now, inMemoryAttempts }: Backend, { email, address: from }: PasswordAttempt): Promise<void> {
  const [at, expiresAt] = [instantOf(now()), instantOf(now() + WINDOW_MS)];
  const saving = store.write(async sql => {
    await deleteLapsedAttempts(sql, at, instantOf(now() + 2 * WINDOW_MS));
    return countAgainstLimits(from, address => countAttempt(sql, { email, address, expiresAt }));
  });
  const countUnsaved = async (address: string): Promise<PasswordAttempts> =>
    inMemoryAttempts.count({ email, address, expiresAt }, await findAttempts(store.sql, email, address, at), at);
  const { lockedUntil } = (await unlessOutage(saving)) ?? (await countAgainstLimits(from, countUnsaved));
  if (!lockedUntil) return;
  const seconds = Math.max(1, Math.ceil((Date.parse(lockedUntil) - now()) / 1000));
  throw new ApiError(
    429,
    { code: 'rate_limited', message: refusals.tooManyAttempts(Math.ceil(seconds / 60)) },
    { 'retry-after': `${seconds}` }
  );
}

export async function isRightPassword(backend: Backend, attempt: PasswordAttempt, passwordHash: string | undefined): Promise<boolean> {
  await recordAttempt(backend, attempt);
  // An unknown e-mail takes as long to refuse as a wrong password.
  const isRight = passwordHash ? await verify(passwordHash, normalized(attempt.password)) : !(await hashPassword(attempt.password));
  if (!isRight) return false;
  const addresses = [attempt.address, ANYWHERE];
  backend.inMemoryAttempts.clear(attempt.email, addresses);
  await unlessOutage(backend.store.write(sql => clearAttempts(sql, attempt.email, addresses)));
  return true;
}
