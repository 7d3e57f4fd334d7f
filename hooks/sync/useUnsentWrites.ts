import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { QueuedWrite } from '../../services/queue/QueuedWrite';
import { RefusedWriteActions, versionToRevise } from '../../services/queue/RefusedWriteActions';
import { partitionQueue, withLaterEdits, type RefusedWrite, type PartitionedQueue } from '../../services/queue/partitionQueue';
import { useUserData } from '../records/useUserData';

export function useRefusedWriteActions(): RefusedWriteActions {
  const userData = useUserData();
  return useMemo(() => new RefusedWriteActions(userData), [userData]);
}

export { versionToRevise, withLaterEdits };
export type { QueuedWrite, RefusedWrite };

/** The writes that are waiting to be sent, and those that need attention. */
export function useUnsentWrites(): PartitionedQueue {
  const entries = useStore(useUserData().queue.state, state => state.entries);
  return useMemo(() => partitionQueue(entries.filter(entry => !entry.delivered)), [entries]);
}

export const useRefusedWrite = (recordId: string): RefusedWrite | undefined =>
  useUnsentWrites().needsAttention.find(({ refused }) => refused.write.id === recordId);
