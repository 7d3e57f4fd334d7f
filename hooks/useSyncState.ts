import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useServices } from '../contexts/ServicesContext';
import type { SyncFacts } from '../services/sync/SyncFacts';
import { afterPaint } from '../utils/afterPaint';

/** Follows a save once its answer is on screen. */
export function useSyncState(): SyncFacts & { syncNow: () => Promise<void> } {
  const { syncFacts, syncNow } = useServices();
  const subscribe = useCallback((redraw: () => void) => syncFacts.subscribe(() => afterPaint(redraw)), [syncFacts]);
  const facts = useSyncExternalStore(subscribe, syncFacts.getState);
  return useMemo(() => ({ ...facts, syncNow }), [facts, syncNow]);
}
