import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import type { Showroom } from '../domain/Showroom';
import { afterPaint } from '../utils/afterPaint';
import { useWorkspace } from './useWorkspace';

type Selector<Selected> = (showroom: Showroom) => Selected;

function useSelection<Selected>(selector: Selector<Selected>, schedule: (redraw: () => void) => void): Selected {
  const { view } = useWorkspace();
  const screen = useContext(NavigationContext);
  const subscribe = useCallback(
    (redraw: () => void) => {
      const stops = [view.subscribe(() => screen?.isFocused() !== false && schedule(redraw)), screen?.addListener('focus', redraw)];
      return () => stops.forEach(stop => stop?.());
    },
    [view, screen, schedule]
  );
  return useSyncExternalStore(subscribe, () => selector(view.getState().showroom));
}

const atOnce = (redraw: () => void): void => redraw();

/**
 * Re-renders when the selected value's identity changes. Select a table or a record, and derive the rest with useMemo.
 * A screen that is out of view catches up when it comes back, so a save redraws only what can be seen.
 */
export const useShowroom = <Selected>(selector: Selector<Selected>): Selected => useSelection(selector, atOnce);

/** For lists and counts, which follow a save once its answer is on screen. */
export const useShowroomAfterPaint = <Selected>(selector: Selector<Selected>): Selected => useSelection(selector, afterPaint);
