import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, type Tone } from '../../utils/designTokens';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Row } from '../Stack';
import { useTints } from '../styles/tints';

export interface SwipeLabelProps {
  label: string;
  icon: IconName;
  tone: Tone;
  side: 'right' | 'left';
  width: number;
}

/** What a swipe towards `side` uncovers. */
export function SwipeLabel({ label, icon, tone, side, width }: SwipeLabelProps): ReactElement {
  const size = { width: width + RADIUS.row };
  return (
    <Row aria-hidden style={[styles.label, styles[side], size, useTints()[tone]]}>
      <Icon name={icon} color={tone} />
      <AppText variant="label" color={tone} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Row>
  );
}

// The tint reaches under the row's round corners.
const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACE.md },
  right: { marginRight: -RADIUS.row },
  left: { marginLeft: -RADIUS.row, justifyContent: 'flex-end' },
});
