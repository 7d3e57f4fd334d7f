import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_MS, DOUBLE_TAP_SLOP, KEEP_FOCUS, useShieldedTap } from './doubleTap';

/** Drawn over the whole app. Briefly covers the spot last tapped, so that a second tap reaches no field or native picker either. */
export function TapShield(): ReactElement | null {
  const tap = useShieldedTap();
  useEffect(() => {
    if (!tap) return undefined;
    const timer = setTimeout(() => useShieldedTap.setState(null, true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [tap]);
  if (!tap) return null;
  const place = { left: tap.x - DOUBLE_TAP_SLOP, top: tap.y - DOUBLE_TAP_SLOP };
  // A phone would leave out a view that draws nothing.
  return <View aria-hidden collapsable={false} testID="tap-shield" {...KEEP_FOCUS} style={[styles.shield, place]} />;
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: 2 * DOUBLE_TAP_SLOP, height: 2 * DOUBLE_TAP_SLOP, userSelect: 'none' },
});
