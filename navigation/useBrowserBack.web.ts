import { NavigationContainerRefContext, type NavigationState } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useLayers } from '../components/overlays/Layer';

/** Each open sheet, each stacked screen and any tab but the first is one step back from the Dashboard. */
function stepsOpen(tabs: NavigationState | undefined): number {
  const screens = tabs ? Math.min(tabs.index, 1) + (tabs.routes[tabs.index]?.state?.index ?? 0) : 0;
  return screens + useLayers.getState().open.size;
}

const stepInHistory = (): number => (window.history.state as { step?: number } | null)?.step ?? 0;

/** Makes the browser's Back act like Android's, by keeping a history entry for each step. The address never changes. */
export function useBrowserBack(): void {
  const navigation = useContext(NavigationContainerRefContext);
  useEffect(() => {
    if (!navigation) return undefined;
    let step = stepInHistory();
    const addEntries = (): void => {
      const open = stepsOpen(navigation.getRootState());
      while (step < open) window.history.pushState({ step: ++step }, '');
    };
    const follow = (): void => {
      const wentForward = stepInHistory() > step;
      step = stepInHistory();
      if (wentForward) return;
      const closeTopLayer = [...useLayers.getState().open.values()].at(-1);
      // What was closed from inside the app left its entry behind, so that one is passed over.
      if (step >= stepsOpen(navigation.getRootState())) window.history.back();
      else if (closeTopLayer) closeTopLayer();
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
