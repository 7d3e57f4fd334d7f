import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { RADIUS } from '../utils/designTokens';
import { SwipeLabel, type SwipeLabelProps } from './internal/SwipeLabel';

export type SwipeSide = 'right' | 'left';

interface SwipeActionsProps extends Record<SwipeSide, Omit<SwipeLabelProps, 'side' | 'width'>> {
  enabled: boolean;
  /** Pass a stable function. */
  onSwipe: (side: SwipeSide) => void;
  children: ReactNode;
}

/** Points of travel. */
const STARTS_AT = 16;
const ACTS_AT = 72;
const STOPS_AT = 120;
const QUICK_RETURN = { mass: 0.5, damping: 40, stiffness: 800 };

const renderSpacer = (): ReactElement => <View style={styles.spacer} />;

/** Shortcuts for buttons that the row also has. It springs back, so a recycled row holds no state. */
export function SwipeActions({ right, left, enabled, onSwipe, children }: SwipeActionsProps): ReactElement {
  const row = useRef<SwipeableMethods>(null);
  const [isPulled, setIsPulled] = useState(false);
  const pull = useCallback(() => setIsPulled(true), []);
  const release = useCallback(() => setIsPulled(false), []);
  const act = useCallback(
    (side: SwipeSide) => {
      row.current?.close();
      onSwipe(side);
    },
    [onSwipe]
  );
  return (
    <Swipeable
      ref={row}
      enabled={enabled}
      dragOffsetFromLeftEdge={STARTS_AT}
      dragOffsetFromRightEdge={STARTS_AT}
      leftThreshold={ACTS_AT}
      rightThreshold={ACTS_AT}
      overshootLeft={false}
      overshootRight={false}
      animationOptions={QUICK_RETURN}
      renderLeftActions={isPulled ? () => <SwipeLabel {...right} side="right" width={STOPS_AT} /> : renderSpacer}
      renderRightActions={isPulled ? () => <SwipeLabel {...left} side="left" width={STOPS_AT} /> : renderSpacer}
      onSwipeableOpenStartDrag={pull}
      onSwipeableWillOpen={act}
      onSwipeableClose={release}
      containerStyle={isPulled && styles.frame}
    >
      {/* Letting go must not also press what is under the pointer. A flattened view would re-parent the row mid-swipe. */}
      <View collapsable={false} style={isPulled && styles.untouchable}>
        {children}
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  spacer: { width: STOPS_AT },
  frame: { borderRadius: RADIUS.row },
  untouchable: { pointerEvents: 'none' },
});
