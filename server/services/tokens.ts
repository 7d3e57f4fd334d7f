import { createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';

export const randomToken = (): string => randomBytes(32).toString('base64url');

/** The only form in which a refresh token, a link's token or an idempotency key is stored. */
export const hashOf = (token: string): string => createHash('sha256').update(token).digest('base64url');

export const signatureOf = (secret: string, text: string): string => createHmac('sha256', secret).update(text).digest('base64url');

export const isSignatureOf = (secret: string, text: string, signature: string): boolean =>
  timingSafeEqual(Buffer.from(hashOf(signatureOf(secret, text))), Buffer.from(hashOf(signature)));
