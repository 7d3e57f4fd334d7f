import { useCallback } from 'react';
import { useServices } from '../contexts/ServicesContext';

/** For pull-to-refresh, without redrawing the screen at each change of the sync's state. */
export function useSyncNow(): () => Promise<void> {
  const services = useServices();
  return useCallback(() => services.syncNow(), [services]);
}
