import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { daysSince } from '../../../domain/followUps/lists';
import { useNow } from '../../../hooks/app/useClock';
import { SPACE } from '../../../utils/designTokens';
import { joinWithDots, showDay } from '../../../utils/displayFormats';

export function DayHeading({ dueAt }: { dueAt: string }): ReactElement {
  const { t } = useTranslation('followUps');
  const isTomorrow = daysSince(dueAt, useNow()) === -1;
  return (
    <AppText variant="label" color="muted" heading={2} style={styles.heading}>
      {joinWithDots(isTomorrow && t('when.tomorrow'), showDay(dueAt))}
    </AppText>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: SPACE.sm } });
