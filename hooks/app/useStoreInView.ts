import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand/vanilla';

const atOnce = (redraw: () => void): void => redraw();

/** Like zustand's `useStore`, but a screen that is out of view catches up when it comes back, so a change redraws only what can be seen. */
export function useStoreInView<State, Selected>(
  store: StoreApi<State>,
  selector: (state: State) => Selected,
  schedule: (redraw: () => void) => void = atOnce
): Selected {
  const screen = useContext(NavigationContext);
  const subscribe = useCallback(
    (redraw: () => void) => {
      const redrawIfInView = (): void => void (screen?.isFocused() !== false && redraw());
      const stops = [store.subscribe(() => schedule(redrawIfInView)), screen?.addListener('focus', redraw)];
      return () => stops.forEach(stop => stop?.());
    },
    [store, screen, schedule]
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
