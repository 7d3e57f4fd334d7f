import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

/** For what stands outside any screen. Pass a stable function. */
export function useOnScreenChange(onChange: () => void): void {
  const navigation = useContext(NavigationContainerRefContext);
  useEffect(() => {
    let inView = navigation?.getCurrentRoute()?.key;
    // The state also changes when a tab is drawn in the background.
    return navigation?.addListener('state', () => {
      const before = inView;
      inView = navigation.getCurrentRoute()?.key;
      if (inView !== before) onChange();
    });
  }, [navigation, onChange]);
}
