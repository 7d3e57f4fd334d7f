import { memo, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Tappable } from '../../../components/Tappable';
import { themedStyles } from '../../../contexts/appearance';
import { RADIUS } from '../../../utils/designTokens';

interface StripChoiceProps {
  label: string;
  width: number;
  chosen: boolean;
  /** Keep it the same between redraws. */
  onChoose: (label: string) => void;
}

/** Quieter than a chip, so that a line of them does not compete with the outcome or the day. */
export const StripChoice = memo(function StripChoice({ label, width, chosen, onChoose }: StripChoiceProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role="radio"
      aria-label={label}
      aria-checked={chosen}
      onPress={() => onChoose(label)}
      style={[styles.cell, { width }, chosen && styles.chosen]}
    >
      <AppText variant={chosen ? 'label' : 'detail'} color={chosen ? 'primary' : 'text'} centered>
        {label}
      </AppText>
    </Tappable>
  );
});

const useStyles = themedStyles(palette => ({
  cell: { justifyContent: 'center', borderRadius: RADIUS.row },
  chosen: { borderWidth: 1, borderColor: palette.primary, backgroundColor: palette.primaryTint },
}));
