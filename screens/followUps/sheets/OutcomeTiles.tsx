import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Tappable } from '../../../components/Tappable';
import { themedStyles } from '../../../contexts/appearance';
import { CONTACT_RESULTS, type ContactResult } from '../../../domain/vocabulary';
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

interface OutcomeTilesProps {
  value: ContactResult | null;
  /** A tap on the chosen one gives null. */
  onChange: (result: ContactResult | null) => void;
}

export function OutcomeTiles({ value, onChange }: OutcomeTilesProps): ReactElement {
  const { t } = useTranslation(['followUps', 'common']);
  const styles = useStyles();
  // Large text gets two to a line.
  const size = { minWidth: NARROWEST_TILE * Math.min(1.5, useWindowDimensions().fontScale) };
  return (
    <Row wrap role="radiogroup" aria-label={t('completion.outcome')} style={styles.tiles}>
      {CONTACT_RESULTS.map(result => {
        const [icon, tone] = LOOKS[result];
        const chosen = result === value;
        const label = t(`common:result.${result}`);
        return (
          <Tappable
            key={result}
            role="radio"
            aria-label={label}
            aria-checked={chosen}
            onPress={() => onChange(chosen ? null : result)}
            style={[styles.tile, size, chosen && styles.chosen]}
          >
            <Icon name={icon} color={chosen ? 'onPrimary' : tone} />
            <AppText variant="label" color={chosen ? 'onPrimary' : 'text'} centered>
              {label}
            </AppText>
          </Tappable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles(palette => ({
  tiles: { alignItems: 'stretch' },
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
