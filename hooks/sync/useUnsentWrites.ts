import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { QueuedWrite } from '../../services/queue/QueuedWrite';
import { RefusedWrites, versionToRevise } from '../../services/queue/RefusedWrites';
import { sortQueue, withLaterEdits, type RefusedWrite, type SortedQueue } from '../../services/queue/sortQueue';
import { useUserData } from '../records/useUserData';

export function useRefusedWrites(): RefusedWrites {
  const userData = useUserData();
  return useMemo(() => new RefusedWrites(userData), [userData]);
}

export { versionToRevise, withLaterEdits };
export type { QueuedWrite, RefusedWrite };

/** The writes that are waiting to be sent, and those that need attention. */
export function useUnsentWrites(): SortedQueue {
  const entries = useStore(useUserData().queue.state, state => state.entries);
  return useMemo(() => sortQueue(entries.filter(entry => !entry.delivered)), [entries]);
}

export const useRefusedWrite = (recordId: string): RefusedWrite | undefined =>
  useUnsentWrites().needsAttention.find(({ refused }) => refused.write.id === recordId);
