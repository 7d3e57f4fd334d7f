import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import type { SyncProgressState } from '../../services/sync/SyncProgressState';
import { afterPaint } from '../../utils/afterPaint';

/** For pull-to-refresh, without redrawing the screen at each change of the sync's state. */
export function useSyncNow(): () => Promise<void> {
  const services = useServices();
  return useCallback(() => services.syncNow(), [services]);
}

/** Follows a save once its answer is on screen. */
export function useSyncState(): SyncProgressState & { syncNow: () => Promise<void> } {
  const { syncState, syncNow } = useServices();
  const subscribe = useCallback((redraw: () => void) => syncState.subscribe(() => afterPaint(redraw)), [syncState]);
  const state = useSyncExternalStore(subscribe, syncState.getState);
  return useMemo(() => ({ ...state, syncNow }), [state, syncNow]);
}
