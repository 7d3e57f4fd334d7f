import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { HiddenView } from '../components/internal/HiddenView';

interface TabSceneProps {
  /** When to draw it out of sight, unless it has been opened by then. */
  drawAfterMs: number;
  children: ReactElement;
}

/** Mounting a tab takes several times as long as a tap may, so each is drawn in the background soon after the app starts. */
export function TabScene({ drawAfterMs, children }: TabSceneProps): ReactElement {
  const isFocused = useIsFocused();
  const [isDrawn, setIsDrawn] = useState(isFocused);
  if (isFocused && !isDrawn) setIsDrawn(true);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setIsDrawn(true)), drawAfterMs);
    return () => clearTimeout(timer);
  }, [drawAfterMs]);
  // In the browser a tab that is out of view stays in the page, where the keyboard could still reach it.
  return (
    <HiddenView testID="tab-scene" hidden={!isFocused} style={StyleSheet.absoluteFill}>
      {isDrawn && children}
    </HiddenView>
  );
}
