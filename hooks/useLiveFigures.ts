import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { DashboardAnswer } from '../domain/answers';
import { phoneTimeZone } from '../utils/phoneTimeZone';
import { useRemote, type Remote } from './useRemote';
import { useWorkspace } from './useWorkspace';

const REFRESH_MS = 60_000;

/** Refreshes the server's figures, and the records behind the device's own, on coming into view and every minute while there. */
export function useLiveFigures(staffId: string | undefined): Remote<DashboardAnswer> {
  const visible = useIsFocused();
  const { sync } = useWorkspace();
  const query = { userId: staffId, timeZone: phoneTimeZone() };
  const remote = useRemote<DashboardAnswer>('/dashboard', query, { enabled: visible, refetchMs: REFRESH_MS });
  // The sync keeps its own one-minute beat.
  useEffect(() => {
    if (visible) sync.request();
  }, [visible, sync]);
  return { ...remote, refetch: () => Promise.all([remote.refetch(), sync.run()]) };
}
