import { useStore } from 'zustand';
import type { SyncNotice } from '../../services/notices/SyncNotice';
import { useUserData } from '../records/useUserData';

export type { SyncNotice };

/** The notices that the user has not dismissed, oldest first. */
export function useSyncNotices(): { notices: SyncNotice[]; dismiss: (read: readonly SyncNotice[]) => void } {
  const { unread, dismiss } = useUserData().notices;
  return { notices: useStore(unread), dismiss };
}
