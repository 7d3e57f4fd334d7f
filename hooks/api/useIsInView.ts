import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/** Like `useIsFocused`, but also for sheets and cards outside any screen, which are always in view. */
export function useIsInView(): boolean {
  const screen = useContext(NavigationContext);
  const subscribe = useCallback(
    (redraw: () => void) => {
      const stops = [screen?.addListener('focus', redraw), screen?.addListener('blur', redraw)];
      return () => stops.forEach(stop => stop?.());
    },
    [screen]
  );
  return useSyncExternalStore(subscribe, () => screen?.isFocused() ?? true);
}
