import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { themedStyles } from '../../../contexts/appearance';
import type { ContactResult } from '../../../domain/vocabulary';
import { RADIUS, type Tone } from '../../../utils/designTokens';

const LOOKS: Record<ContactResult, [IconName, Tone]> = {
  no_answer: ['phone-missed', 'muted'],
  interested: ['thumb-up-off-alt', 'primary'],
  will_visit: ['storefront', 'primary'],
  needs_time: ['hourglass-empty', 'warning'],
  ordered: ['check-circle-outline', 'success'],
  not_interested: ['thumb-down-off-alt', 'danger'],
};
const NARROWEST_TILE = 88;

interface OutcomeTileProps {
  result: ContactResult;
  label: string;
  chosen: boolean;
  onPress: (result: ContactResult) => void;
}

export const OutcomeTile = memo(function OutcomeTile({ result, label, chosen, onPress }: OutcomeTileProps): ReactElement {
  const styles = useStyles();
  const [icon, tone] = LOOKS[result];
  // Large text gets two to a line.
  const size = { minWidth: NARROWEST_TILE * Math.min(1.5, useWindowDimensions().fontScale) };
  return (
    <Tappable
      role="radio"
      aria-label={label}
      aria-checked={chosen}
      onPress={() => onPress(result)}
      style={[styles.tile, size, chosen && styles.chosen]}
    >
      <Icon name={icon} color={chosen ? 'onPrimary' : tone} />
      <AppText variant="label" color={chosen ? 'onPrimary' : 'text'} centered>
        {label}
      </AppText>
    </Tappable>
  );
});

const useStyles = themedStyles(palette => ({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 6,
    borderRadius: RADIUS.row,
    backgroundColor: palette.mutedTint,
  },
  chosen: { backgroundColor: palette.primary },
}));
