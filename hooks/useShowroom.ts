import { useStore } from 'zustand';
import type { Showroom } from '../domain/Showroom';
import { useWorkspace } from './useWorkspace';

/** Re-renders when the selected value's identity changes. Select a map or a record, and derive the rest with useMemo. */
export function useShowroom<Selected>(selector: (showroom: Showroom) => Selected): Selected {
  return useStore(useWorkspace().view, overlay => selector(overlay.showroom));
}
