// A sign-in made while the database takes no writes, as on a full disk. It has no row, so its id says whose it is and its
// refresh token is signed. It gets a row at the first refresh that can write one.
import { randomUUID } from 'node:crypto';
import { isSignatureOf, signatureOf } from './tokens';

export interface UnsavedSignIn {
  userId: string;
  /** The user's count when it was made. It is void once that has moved on. */
  signInsEnded: number;
  madeAt: number;
}

export const unsavedSignInId = ({ userId, signInsEnded, madeAt }: UnsavedSignIn): string =>
  [userId, signInsEnded, madeAt, randomUUID()].join('_');

/** Only for an id out of a token whose signature has been checked. Null for an ordinary sign-in's. */
export function readUnsavedSignInId(id: string): UnsavedSignIn | null {
  const [userId = '', signInsEnded, madeAt] = id.split('_');
  return madeAt ? { userId, signInsEnded: Number(signInsEnded), madeAt: Number(madeAt) } : null;
}

export const unsavedRefreshToken = (secret: string, id: string): string => `${id}.${signatureOf(secret, `sign-in ${id}`)}`;

/** Null unless this server signed the token. */
export function readUnsavedRefreshToken(secret: string, token: string): (UnsavedSignIn & { id: string }) | null {
  const [id = '', signature = ''] = token.split('.');
  const signIn = isSignatureOf(secret, `sign-in ${id}`, signature) && readUnsavedSignInId(id);
  return signIn ? { ...signIn, id } : null;
}
