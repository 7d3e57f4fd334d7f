import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, type Tone } from '../utils/designTokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Sliding } from './Sliding';
import type { SlidingProps, SwipeSide } from './slidingProps';
import { Row } from './Stack';
import { useTints } from './styles/tints';

export interface Swipe {
  label: string;
  icon: IconName;
  tone: Tone;
}

type SwipeActionsProps = Record<SwipeSide, Swipe> & Omit<SlidingProps, 'onPull'>;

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
export function SwipeActions({ right, left, children, ...sliding }: SwipeActionsProps): ReactElement {
  const [side, setSide] = useState<SwipeSide | null>(null);
  // Letting go of a swipe must not also press what is under the finger. A flattened view would re-parent the row mid-swipe.
  return (
    <View collapsable={false} style={side && styles.frame}>
      {side && <Underlay {...{ right, left }[side]} side={side} />}
      <Sliding {...sliding} onPull={setSide}>
        <View collapsable={false} style={side && styles.untouchable}>
          {children}
        </View>
      </Sliding>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.row, overflow: 'hidden' },
  underlay: { position: 'absolute', inset: 0, paddingHorizontal: SPACE.md },
  atRight: { justifyContent: 'flex-end' },
  untouchable: { pointerEvents: 'none' },
});
