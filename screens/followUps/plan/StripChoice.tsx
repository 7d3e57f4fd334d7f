import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Tappable } from '../../../components/Tappable';
import { themedStyles } from '../../../contexts/appearance';
import { RADIUS } from '../../../utils/designTokens';

interface StripChoiceProps {
  label: string;
  width: number;
  chosen: boolean;
  onPress: () => void;
}

/** Quieter than a chip, so that a line of them does not compete with the outcome or the day. */
export function StripChoice({ label, width, chosen, onPress }: StripChoiceProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role="radio"
      aria-label={label}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.cell, { width }, chosen && styles.chosen]}
    >
      <AppText variant={chosen ? 'label' : 'detail'} color={chosen ? 'primary' : 'text'} centered>
        {label}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  cell: { justifyContent: 'center', borderRadius: RADIUS.row },
  chosen: { borderWidth: 1, borderColor: palette.primary, backgroundColor: palette.primaryTint },
}));
