import { hash, verify } from '@node-rs/argon2';
import { refusals } from '../../locales/en/refusals';
import { ApiError } from '../ApiError';
import { instantOf } from '../calendar';
import { clearAttempts, countAttempt, deleteLapsedAttempts } from '../repositories/passwordAttempts';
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
const composed = (password: string): string => password.normalize('NFKC');

/** Argon2id, the library's default. */
export const hashPassword = (password: string): Promise<string> => hash(composed(password));

/** Limits are per account, so a colleague on the same network is never locked out. Counting first stops parallel guesses too. */
async function spendAttempt({ store, now }: Backend, { email, address }: PasswordAttempt): Promise<void> {
  const lockedUntil = await store.write(async sql => {
    await deleteLapsedAttempts(sql, instantOf(now()));
    const expiresAt = instantOf(now() + WINDOW_MS);
    const here = await countAttempt(sql, { email, address, expiresAt });
    if (here.attempts > ATTEMPTS_FROM_ONE_ADDRESS) return here.expiresAt;
    const anywhere = await countAttempt(sql, { email, address: ANYWHERE, expiresAt });
    return anywhere.attempts > ATTEMPTS_FROM_ANYWHERE ? anywhere.expiresAt : null;
  });
  if (!lockedUntil) return;
  const seconds = Math.max(1, Math.ceil((Date.parse(lockedUntil) - now()) / 1000));
  throw new ApiError(
    429,
    { code: 'rate_limited', message: refusals.tooManyAttempts(Math.ceil(seconds / 60)) },
    { 'retry-after': `${seconds}` }
  );
}

export async function isRightPassword(backend: Backend, attempt: PasswordAttempt, passwordHash: string | undefined): Promise<boolean> {
  await spendAttempt(backend, attempt);
  // An unknown e-mail takes as long to refuse as a wrong password.
  const isRight = passwordHash ? await verify(passwordHash, composed(attempt.password)) : !(await hashPassword(attempt.password));
  if (isRight) await backend.store.write(sql => clearAttempts(sql, attempt.email, [attempt.address, ANYWHERE]));
  return isRight;
}
