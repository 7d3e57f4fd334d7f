import { useEffect, useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withDelay, withTiming, type AnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Points of travel. */
const RISES_FROM = 96;
const DRAG_STARTS_AT = 10;
const CLOSES_AT = 96;
/** A flick counts for as far as it would carry in this many seconds. */
const FLICK_SECONDS = 0.1;
const SLIDE = { duration: 180, easing: Easing.out(Easing.cubic) };
const CLOSING_MS = 150;

/** A sheet slides up as it opens, and follows a finger that drags it down to close it. Pass a stable function. */
export function useSheetSlide(close: () => void): { position: AnimatedStyle<ViewStyle>; drag: PanGesture } {
  const offset = useSharedValue(RISES_FROM);
  useEffect(() => offset.set(withTiming(0, SLIDE)), [offset]);
  const drag = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('sheet-drag')
        .activeOffsetY(DRAG_STARTS_AT)
        .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
        .onEnd(({ translationY, velocityY }, wasReleased) => {
          const closes = wasReleased && translationY + velocityY * FLICK_SECONDS >= CLOSES_AT;
          if (closes) scheduleOnRN(close);
          // It comes back either way, since a sheet that holds typed text stays open to ask.
          offset.set(withDelay(closes ? CLOSING_MS : 0, withTiming(0, SLIDE)));
        }),
    [offset, close]
  );
  return { position: useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] })), drag };
}
