import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles, usePalette } from '../../contexts/appearance';
import { RADIUS, SPACE, type Tone } from '../../utils/designTokens';

/** A flat bar of coloured parts, out of `whole`. The same figures always stand beside it in words. */
export function ShareBar({ parts, whole }: { parts: { size: number; tone: Tone }[]; whole: number }): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View aria-hidden testID="share-bar" style={styles.track}>
      {parts.map(
        ({ size, tone }) => size > 0 && <View key={tone} style={{ width: `${(100 * size) / whole}%`, backgroundColor: palette[tone] }} />
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  track: {
    flexDirection: 'row',
    gap: 2,
    height: SPACE.sm,
    borderRadius: RADIUS.round,
    overflow: 'hidden',
    backgroundColor: palette.mutedTint,
  },
}));
