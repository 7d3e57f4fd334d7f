import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import type { LocalRecords } from '../../domain/LocalRecords';
import { useUserData } from './useUserData';

/**
 * Re-renders when the selected value's identity changes. Select a table or a record, and derive the rest with useMemo.
 * A screen that is out of view catches up when it comes back, so a save redraws only what can be seen.
 */
export function useLocalRecords<Selected>(selector: (localRecords: LocalRecords) => Selected): Selected {
  const { view } = useUserData();
  const screen = useContext(NavigationContext);
  const subscribe = useCallback(
    (redraw: () => void) => {
      const stops = [view.subscribe(() => screen?.isFocused() !== false && redraw()), screen?.addListener('focus', redraw)];
      return () => stops.forEach(stop => stop?.());
    },
    [view, screen]
  );
  return useSyncExternalStore(subscribe, () => selector(view.getState().localRecords));
}

/** For callbacks: reads the local records as they are then, and never re-renders. */
export function useLocalRecordsReader(): () => LocalRecords {
  const { view } = useUserData();
  return useCallback(() => view.getState().localRecords, [view]);
}
