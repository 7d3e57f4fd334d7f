import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { themedStyles } from '../../../contexts/appearance';
import { useAppNavigation } from '../../../hooks/app/useAppNavigation';
import { useNoNextStep } from '../../../hooks/followUps/useFollowUpCounts';
import { RADIUS, SPACE } from '../../../utils/designTokens';

export function NoNextStepLink({ staffId }: { staffId?: string }): ReactElement | null {
  const { t } = useTranslation('followUps');
  const styles = useStyles();
  const { open } = useAppNavigation();
  const count = useNoNextStep(staffId).length;
  if (!count) return null;
  return (
    <Tappable onPress={() => open('NoNextStep', { staffId })} style={styles.link}>
      <Icon name="notification-important" size={20} color="warning" />
      <AppText variant="label" style={styles.fill}>
        {t('noNextStep.count', { count })}
      </AppText>
      <Icon name="chevron-right" color="warning" />
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.ms,
    paddingRight: SPACE.sm,
    borderRadius: RADIUS.row,
    backgroundColor: palette.warningTint,
  },
  fill: { flex: 1 },
}));
