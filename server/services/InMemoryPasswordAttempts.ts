import type { PasswordAttempts } from '../repositories/passwordAttempts';

/** Counts password attempts in this process while the database takes no writes, so that a full disk lifts no limit. */
export class InMemoryPasswordAttempts {
  private readonly counts = new Map<string, PasswordAttempts>();

  /** `stored` is the count that the database had when it stopped. */
  count(attempt: Omit<PasswordAttempts, 'attempts'>, stored: PasswordAttempts | undefined, now: string): PasswordAttempts {
    for (const [key, { expiresAt }] of this.counts) if (expiresAt <= now) this.counts.delete(key);
    const key = `${attempt.email} ${attempt.address}`;
    const before = this.counts.get(key) ?? stored ?? { ...attempt, attempts: 0 };
    const after = { ...before, attempts: before.attempts + 1 };
    this.counts.set(key, after);
    return after;
  }

  clear(email: string, addresses: string[]): void {
    for (const address of addresses) this.counts.delete(`${email} ${address}`);
  }
}
