import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { cardStyle } from '../../components/styles/cardStyle';
import { useTints } from '../../components/styles/tints';
import { Tappable } from '../../components/Tappable';
import { themedStyles } from '../../contexts/appearance';
import { SPACE, type Tone } from '../../utils/designTokens';

interface FigureTileProps {
  label: string;
  figure: number | string;
  /** Colours the tile while its count is above zero. */
  tone?: Tone;
  onPress: () => void;
}

/** Shares a Row equally with its neighbours. */
export function FigureTile({ label, figure, tone, onPress }: FigureTileProps): ReactElement {
  const styles = useStyles();
  const tints = useTints();
  const callsOut = figure ? tone : undefined;
  return (
    <Tappable aria-label={`${figure} ${label}`} onPress={() => onPress()} style={[styles.tile, callsOut && tints[callsOut]]}>
      <AppText variant="figure" color={callsOut} maxFontSizeMultiplier={1.4}>
        {figure}
      </AppText>
      <AppText variant="detail" color={callsOut ? 'text' : 'muted'} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    padding: SPACE.ms,
    ...cardStyle(palette, 'panel'),
  },
}));
