import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { DashboardAnswer } from '../../domain/answers';
import { phoneTimeZone } from '../../utils/phoneTimeZone';
import { useServerQuery, type ServerQuery } from '../api/useServerQuery';
import { useUserData } from '../records/useUserData';

const REFRESH_MS = 60_000;

export const useDashboardAnswer = (staffId: string | undefined, enabled = true): ServerQuery<DashboardAnswer> =>
  useServerQuery<DashboardAnswer>('/dashboard', { userId: staffId, timeZone: phoneTimeZone() }, { enabled, refetchMs: REFRESH_MS });

/** Refreshes the server's figures, and the records behind the device's own, on coming into view and every minute while there. */
export function useDashboardFigures(staffId: string | undefined): ServerQuery<DashboardAnswer> {
  const visible = useIsFocused();
  const { sync } = useUserData();
  const remote = useDashboardAnswer(staffId);
  // The sync keeps its own one-minute beat.
  useEffect(() => {
    if (visible) sync.request();
  }, [visible, sync]);
  return { ...remote, refetch: () => Promise.all([remote.refetch(), sync.run()]) };
}
