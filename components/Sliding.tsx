import { useMemo, type ReactElement } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ACTS_AT, offsetAfter, RETURN_MS, SCROLLS_AT, sideOf, STARTS_AT, type SlidingProps } from './slidingProps';

/** Follows a finger sideways, and springs back. */
export function Sliding({ enabled, onPull, onSwipe, testID, children }: SlidingProps): ReactElement {
  const offset = useSharedValue(0);
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(testID)
        .enabled(enabled)
        .activeOffsetX([-STARTS_AT, STARTS_AT])
        .failOffsetY([-SCROLLS_AT, SCROLLS_AT])
        .onUpdate(({ translationX }) => {
          if (translationX * offset.get() <= 0) scheduleOnRN(onPull, sideOf(translationX));
          offset.set(offsetAfter(translationX));
        })
        .onEnd(({ translationX }, finished) => {
          if (finished && Math.abs(translationX) >= ACTS_AT) scheduleOnRN(onSwipe, sideOf(translationX));
          offset.set(withTiming(0, { duration: RETURN_MS }, () => scheduleOnRN(onPull, null)));
        }),
    [offset, onPull, onSwipe, enabled, testID]
  );
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={sliding}>{children}</Animated.View>
    </GestureDetector>
  );
}
