import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Banner } from '../../components/Banner';
import { Page } from '../../components/Page';
import { themedStyles } from '../../contexts/appearance';
import { useSession } from '../../hooks/account/useSession';
import { useSyncState } from '../../hooks/sync/useSyncState';
import { RADIUS, SPACE } from '../../utils/designTokens';
import { failureMessage } from '../../utils/failures';

const PERCENT_AT_START = 4;

export function FirstSyncScreen(): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const styles = useStyles();
  const { signOut } = useSession();
  const { progress, error, syncing, isStalled, syncNow } = useSyncState();
  const percent = progress?.total ? Math.round((100 * progress.done) / progress.total) : 0;
  const filled = { width: `${Math.max(PERCENT_AT_START, percent)}%` } as const;
  return (
    <Page
      title={t('common:appName')}
      footer={
        (error || isStalled) && (
          <>
            <ActionButton label={t('common:retry')} busy={syncing && !isStalled} onPress={() => void syncNow()} />
            <ActionButton variant="quiet" label={t('firstSync.signOut')} onPress={() => void signOut()} />
          </>
        )
      }
    >
      <EmptyState icon="cloud-download" title={t('firstSync.title')} message={t('firstSync.message')} />
      <View
        role="progressbar"
        aria-label={t('firstSync.title')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, filled]} />
      </View>
      {!!progress?.total && (
        <AppText variant="detail" color="muted" centered>
          {t('firstSync.progress', { ...progress })}
        </AppText>
      )}
      <Banner tone="danger" message={isStalled ? t('firstSync.stalled') : error && failureMessage(error)} />
    </Page>
  );
}

const useStyles = themedStyles(palette => ({
  track: { height: SPACE.sm, marginHorizontal: SPACE.lg, borderRadius: RADIUS.round, backgroundColor: palette.divider, overflow: 'hidden' },
  bar: { height: '100%', backgroundColor: palette.primary },
}));
