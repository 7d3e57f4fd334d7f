import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Stack';
import { Tappable } from '../../../components/Tappable';
import { themedStyles } from '../../../contexts/appearance';
import { RADIUS, SPACE } from '../../../utils/designTokens';
import { withWholeTimes } from '../../../utils/displayFormats';

const NARROWEST_CHOICE = 136;

export interface MoveChoice {
  name: 'hour' | 'restOfToday' | 'tomorrow' | 'threeDays' | 'week';
  /** The time that a tap will save. */
  spelledOut: string | undefined;
  remark?: string;
  onPress: () => void;
}

/** Each saves on one tap. */
export function MoveChoices({ choices }: { choices: readonly MoveChoice[] }): ReactElement {
  const { t } = useTranslation('followUps');
  const styles = useStyles();
  const size = { minWidth: NARROWEST_CHOICE * Math.min(2, useWindowDimensions().fontScale) };
  return (
    <Row wrap style={styles.choices}>
      {choices.map(({ name, spelledOut, remark, onPress }) => (
        <Tappable key={name} onPress={onPress} style={[styles.choice, size]}>
          <AppText variant="strong" color="primary">
            {t(`when.${name}`)}
          </AppText>
          <AppText variant="detail">{withWholeTimes(spelledOut ?? '')}</AppText>
          {!!remark && (
            <AppText variant="caption" color="warning">
              {remark}
            </AppText>
          )}
        </Tappable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(palette => ({
  choices: { alignItems: 'stretch' },
  choice: { flexGrow: 1, flexBasis: '45%', padding: SPACE.ms, borderRadius: RADIUS.row, backgroundColor: palette.primaryTint },
}));
