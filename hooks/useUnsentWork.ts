import { useMemo } from 'react';
import { useStore } from 'zustand';
import { sortQueue, type SortedQueue, type StuckWrite } from '../services/sync/dependencies';
import type { QueuedWrite } from '../services/sync/QueuedWrite';
import { useWorkspace } from './useWorkspace';

export type { QueuedWrite, StuckWrite };

/** The writes that are waiting to be sent, and those that need attention. */
export function useUnsentWork(): SortedQueue {
  const entries = useStore(useWorkspace().queue.state, state => state.entries);
  return useMemo(() => sortQueue(entries.filter(entry => !entry.delivered)), [entries]);
}
