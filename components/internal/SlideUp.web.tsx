// Reanimated would move the sheet from the page's busy thread. A CSS animation runs beside it.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RISE, RISE_MS, type SlideUpProps } from './risingProps';

export function SlideUp({ shown, style, ...rest }: SlideUpProps): ReactElement {
  return <View {...rest} style={[style, shown && styles.rising]} />;
}

const RISING: object = {
  animationKeyframes: { from: { transform: `translateY(${RISE}px)` } },
  animationDuration: `${RISE_MS}ms`,
  animationTimingFunction: 'cubic-bezier(0.33, 1, 0.68, 1)',
};

const styles = StyleSheet.create({ rising: RISING });
