import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { useTints } from '../../components/styles/tints';
import { Tappable } from '../../components/Tappable';
import { usePalette } from '../../contexts/appearance';
import { useSyncState } from '../../hooks/sync/useSyncState';
import { SPACE } from '../../utils/designTokens';
import { joinWithDots } from '../../utils/displayFormats';
import { StorageFailure } from '../../utils/failures';
import { useIsScreenInView } from './screenInView';
import { useOpenOnce } from './useOpenOnce';

/** The app's one indicator of the connection. It draws nothing while all is well, and is a button only when a tap is needed. */
export function SyncStatusBar(): ReactElement | null {
  const { t } = useTranslation('sync');
  const { online, syncing, error, unsentCount, attentionCount } = useSyncState();
  const openUnsentWork = useOpenOnce('UnsentWork');
  const tints = useTints();
  const palette = usePalette();
  const isListInView = useIsScreenInView('UnsentWork');
  if (isListInView) return null;

  if (attentionCount) {
    const label = joinWithDots(!online && t('status.offline'), t('status.attention', { count: attentionCount }));
    return (
      <Tappable aria-label={label} onPress={openUnsentWork} style={[styles.bar, tints.warning]}>
        <Icon name="warning-amber" size={18} color="warning" />
        <AppText variant="label" color="warning" style={styles.text}>
          {label}
        </AppText>
        <Icon name="chevron-right" size={18} color="warning" />
      </Tappable>
    );
  }
  if (online && !error && !syncing) return null;

  const trouble = error && (error instanceof StorageFailure ? 'status.storage' : 'status.trouble');
  const state = online ? (trouble ?? 'status.syncing') : 'status.offline';
  return (
    <Row role="status" style={[styles.bar, tints.muted]}>
      {state === 'status.syncing' ? <ActivityIndicator size={16} color={palette.muted} aria-hidden /> : <Icon name="cloud-off" size={16} />}
      <AppText variant="caption" color="muted" style={styles.text}>
        {joinWithDots(t(state), unsentCount > 0 && t('status.waiting', { count: unsentCount }))}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  text: { flexShrink: 1 },
});
