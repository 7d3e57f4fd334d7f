import { useCallback, useMemo } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import type { SyncProgressState } from '../../services/sync/SyncProgressState';
import { useStoreInView } from '../app/useStoreInView';

/** For pull-to-refresh, without redrawing the screen at each change of the sync's state. */
export function useSyncNow(): () => Promise<void> {
  const services = useServices();
  return useCallback(() => services.syncNow(), [services]);
}

export function useSyncState(): SyncProgressState & { syncNow: () => Promise<void> } {
  const { syncState, syncNow } = useServices();
  const state = useStoreInView(syncState, current => current);
  return useMemo(() => ({ ...state, syncNow }), [state, syncNow]);
}
