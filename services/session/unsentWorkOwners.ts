// Someone who joined under release 0.1 gets a new user id when invited again after a restore.
// Their unsent work is found by server, business and e-mail.
import type { User } from '../../domain/records';
import { NamespacedStorage, type KeyValueStorage } from '../../repositories/storage/NamespacedStorage';
import { userStorage } from '../storage/userStorage';

type Person = Pick<User, 'id' | 'businessId' | 'email'>;

const UNSENT = ['queue', 'drafts'] as const;
const ownersIn = (storage: KeyValueStorage): NamespacedStorage => new NamespacedStorage(storage, 'unsent-work-owners');
const identityOf = (serverUrl: string, { businessId, email }: Person): string => JSON.stringify([serverUrl, businessId, email]);

/** Call as a sign-in ends, since the cache that says whose work it is goes with it. */
export async function rememberWorkOwner(storage: KeyValueStorage, serverUrl: string, user: Person): Promise<void> {
  const stored = await Promise.all(UNSENT.map(name => userStorage(storage, user.id, name).entries()));
  if (stored.flat().length) await ownersIn(storage).set(user.id, identityOf(serverUrl, user));
}

/** Copies before it removes, so that a kill midway loses nothing. */
export async function reclaimUnsentWork(storage: KeyValueStorage, serverUrl: string, user: Person): Promise<void> {
  const owners = ownersIn(storage);
  for (const [formerId, identity] of await owners.entries()) {
    if (identity !== identityOf(serverUrl, user)) continue;
    for (const name of formerId === user.id ? [] : UNSENT) {
      const [former, present] = [userStorage(storage, formerId, name), userStorage(storage, user.id, name)];
      for (const [key, text] of await former.entries()) await present.set(key, text.replaceAll(formerId, user.id));
      await former.destroy();
    }
    await owners.remove([formerId]);
  }
}
