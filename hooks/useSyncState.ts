import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../contexts/ServicesContext';
import type { SyncFacts } from '../services/sync/SyncFacts';

export function useSyncState(): SyncFacts & { syncNow: () => Promise<void> } {
  const { syncFacts, syncNow } = useServices();
  const facts = useStore(syncFacts);
  return useMemo(() => ({ ...facts, syncNow }), [facts, syncNow]);
}
