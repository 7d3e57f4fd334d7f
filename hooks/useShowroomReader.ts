import { useCallback } from 'react';
import type { Showroom } from '../domain/Showroom';
import { useWorkspace } from './useWorkspace';

/** For callbacks: reads the showroom as it is then, and never re-renders. */
export function useShowroomReader(): () => Showroom {
  const { view } = useWorkspace();
  return useCallback(() => view.getState().showroom, [view]);
}
