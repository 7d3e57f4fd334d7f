import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import type { LocalRecords } from '../../domain/LocalRecords';
import { afterPaint } from '../../utils/afterPaint';
import { useUserData } from './useUserData';

type Selector<Selected> = (localRecords: LocalRecords) => Selected;

function useSelection<Selected>(selector: Selector<Selected>, schedule: (redraw: () => void) => void): Selected {
  const { view } = useUserData();
  const screen = useContext(NavigationContext);
  const subscribe = useCallback(
    (redraw: () => void) => {
      const stops = [view.subscribe(() => screen?.isFocused() !== false && schedule(redraw)), screen?.addListener('focus', redraw)];
      return () => stops.forEach(stop => stop?.());
    },
    [view, screen, schedule]
  );
  return useSyncExternalStore(subscribe, () => selector(view.getState().localRecords));
}

const atOnce = (redraw: () => void): void => redraw();

/**
 * Re-renders when the selected value's identity changes. Select a table or a record, and derive the rest with useMemo.
 * A screen that is out of view catches up when it comes back, so a save redraws only what can be seen.
 */
export const useLocalRecords = <Selected>(selector: Selector<Selected>): Selected => useSelection(selector, atOnce);

/** For lists and counts, which follow a save once its answer is on screen. */
export const useLocalRecordsAfterPaint = <Selected>(selector: Selector<Selected>): Selected => useSelection(selector, afterPaint);

/** For callbacks: reads the local records as they are then, and never re-renders. */
export function useLocalRecordsReader(): () => LocalRecords {
  const { view } = useUserData();
  return useCallback(() => view.getState().localRecords, [view]);
}
