import { useEffect, type ReactElement } from 'react';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { RISE, RISE_MS, type SlideUpProps } from './risingProps';

/** Slides up into place each time that it is shown. */
export function SlideUp({ shown, style, ...rest }: SlideUpProps): ReactElement {
  const offset = useSharedValue(RISE);
  useEffect(() => offset.set(shown ? withTiming(0, { duration: RISE_MS, easing: Easing.out(Easing.cubic) }) : RISE), [offset, shown]);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View {...rest} style={[style, rising]} />;
}
