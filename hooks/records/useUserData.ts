import { useState } from 'react';
import type { StoreApi } from 'zustand/vanilla';
import { useServices } from '../../contexts/ServicesContext';
import type { Write } from '../../domain/writes';
import type { OptimisticView } from '../../services/optimistic/optimisticView';
import type { UserData } from '../../services/session/UserData';
import type { SavedForms } from '../../services/storage/SavedForms';

export type ReadyUserData = UserData & { view: StoreApi<OptimisticView> };

/** For the data hooks. A screen keeps the user data that it mounted in, so sign-out cannot pull it away mid-render. */
export function useUserData(): ReadyUserData {
  const { session } = useServices();
  const [userData] = useState(session.current);
  if (!userData?.view) throw new Error('The data hooks work only in the phase “ready”');
  return userData as ReadyUserData;
}

/** Resolves once the server has the record's queued writes, and the local records have their effect. */
export const useWaitUntilSent = (): ((recordId: string) => Promise<void>) => useUserData().waitUntilSent;

/** This user's half-typed forms. They survive a restart and a sign-out, and writing one re-renders nothing. */
export const useSavedForms = (): Pick<SavedForms, 'read' | 'write' | 'clear'> => useUserData().savedForms;

/** Stores all the writes or none, shows them at once, and sends them in order. */
export const useSave = (): ((writes: Write[]) => Promise<void>) => useUserData().save;
