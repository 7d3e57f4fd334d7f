import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { RADIUS, SPACE, type Tone } from '../utils/designTokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { useTints } from './tints';

const ACTS_AT = 88;
const STOPS_AT = 120;

export interface Swipe {
  label: string;
  icon: IconName;
  tone: Tone;
}

export type SwipeSide = 'right' | 'left';

interface SwipeActionsProps extends Record<SwipeSide, Swipe> {
  onSwipe: (side: SwipeSide) => void;
  enabled: boolean;
  children: ReactNode;
  testID: string;
}

function Underlay({ label, icon, tone, side }: Swipe & { side: SwipeSide }): ReactElement {
  return (
    <Row aria-hidden style={[styles.underlay, useTints()[tone], side === 'left' && styles.atRight]}>
      <Icon name={icon} color={tone} />
      <AppText variant="label" color={tone}>
        {label}
      </AppText>
    </Row>
  );
}

/** Shortcuts for buttons that the row also has. It springs back, so a recycled row holds no state. */
export function SwipeActions({ onSwipe, enabled, children, testID, ...swipes }: SwipeActionsProps): ReactElement {
  const offset = useSharedValue(0);
  const [side, setSide] = useState<SwipeSide | null>(null);
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(testID)
        .enabled(enabled)
        .activeOffsetX([-16, 16])
        .failOffsetY([-12, 12])
        .onUpdate(({ translationX }) => {
          if (translationX * offset.get() <= 0) scheduleOnRN(setSide, translationX > 0 ? 'right' : 'left');
          offset.set(Math.max(-STOPS_AT, Math.min(STOPS_AT, translationX)));
        })
        .onEnd(({ translationX }, finished) => {
          if (finished && Math.abs(translationX) >= ACTS_AT) scheduleOnRN(onSwipe, translationX > 0 ? 'right' : 'left');
          offset.set(withTiming(0, { duration: 160 }, () => scheduleOnRN(setSide, null)));
        }),
    [offset, onSwipe, enabled, testID]
  );
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <View style={styles.frame}>
      {side && <Underlay {...swipes[side]} side={side} />}
      <GestureDetector gesture={pan} touchAction="pan-y">
        {/* Letting go of a swipe must not also press what is under the finger. A flattened view would re-parent the row mid-swipe. */}
        <Animated.View style={sliding}>
          <View collapsable={false} style={side && styles.untouchable}>
            {children}
          </View>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.row, overflow: 'hidden' },
  underlay: { position: 'absolute', inset: 0, paddingHorizontal: SPACE.md },
  atRight: { justifyContent: 'flex-end' },
  untouchable: { pointerEvents: 'none' },
});
