import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { SPACE } from '../../../utils/designTokens';

export function DoneTodayToggle({ count, open, onToggle }: { count: number; open: boolean; onToggle: () => void }): ReactElement {
  const { t } = useTranslation('followUps');
  return (
    <Tappable aria-expanded={open} onPress={onToggle} style={styles.line}>
      <Icon name={open ? 'expand-less' : 'expand-more'} />
      <AppText variant="label" color="muted">
        {t('doneToday', { count })}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm } });
