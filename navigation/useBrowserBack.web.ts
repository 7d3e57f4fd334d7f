import { NavigationContainerRefContext, type NavigationState } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { topLayer, useLayers } from '../components/overlays/Layer';

/** Each open sheet, each stacked screen and any tab but the first is one level above the Dashboard. */
function appDepth(tabs: NavigationState | undefined): number {
  const screens = tabs ? Math.min(tabs.index, 1) + (tabs.routes[tabs.index]?.state?.index ?? 0) : 0;
  return screens + useLayers.getState().open.size;
}

const historyDepth = (): number => (window.history.state as { depth?: number } | null)?.depth ?? 0;

/** Makes the browser's Back act like Android's, by keeping a history entry for each level. The address never changes. */
export function useBrowserBack(): void {
  const navigation = useContext(NavigationContainerRefContext);
  useEffect(() => {
    if (!navigation) return undefined;
    let depth = historyDepth();
    const addEntries = (): void => {
      const open = appDepth(navigation.getRootState());
      while (depth < open) window.history.pushState({ depth: ++depth }, '');
    };
    const follow = (): void => {
      const wentForward = historyDepth() > depth;
      depth = historyDepth();
      if (wentForward) return;
      const layer = topLayer();
      // What was closed from inside the app left its entry behind, so that one is passed over.
      if (depth >= appDepth(navigation.getRootState())) window.history.back();
      else if (layer) layer.onClose();
      else navigation.goBack();
    };
    window.addEventListener('popstate', follow);
    const stops = [
      navigation.addListener('state', addEntries),
      useLayers.subscribe(addEntries),
      () => window.removeEventListener('popstate', follow),
    ];
    return () => stops.forEach(stop => stop());
  }, [navigation]);
}
