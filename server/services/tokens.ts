import { createHash, randomBytes } from 'node:crypto';

export const randomToken = (): string => randomBytes(32).toString('base64url');

/** The only form in which a refresh token, a link's token or an idempotency key is stored. */
export const hashOf = (token: string): string => createHash('sha256').update(token).digest('base64url');
