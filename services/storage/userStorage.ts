import { NamespacedStorage, type KeyValueStorage } from '../../repositories/storage/NamespacedStorage';

/** Only the cache is cleared at sign-out. 'drafts' holds the half-typed forms. */
export type UserStorageName = 'cache' | 'queue' | 'drafts' | 'versions';

export const userStorage = (storage: KeyValueStorage, userId: string, name: UserStorageName): NamespacedStorage =>
  new NamespacedStorage(storage, `${userId}/${name}`);
