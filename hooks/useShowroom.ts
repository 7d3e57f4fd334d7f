import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import type { Showroom } from '../domain/Showroom';
import { useWorkspace } from './useWorkspace';

/**
 * Re-renders when the selected value's identity changes. Select a map or a record, and derive the rest with useMemo.
 * A screen that is out of view catches up when it comes back, so a save redraws only what can be seen.
 */
export function useShowroom<Selected>(selector: (showroom: Showroom) => Selected): Selected {
  const { view } = useWorkspace();
  const screen = useContext(NavigationContext);
  const subscribe = useCallback(
    (redraw: () => void) => {
      const stops = [view.subscribe(() => screen?.isFocused() !== false && redraw()), screen?.addListener('focus', redraw)];
      return () => stops.forEach(stop => stop?.());
    },
    [view, screen]
  );
  return useSyncExternalStore(subscribe, () => selector(view.getState().showroom));
}
