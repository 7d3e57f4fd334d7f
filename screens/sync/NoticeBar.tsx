import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { useAnnouncement } from '../../components/internal/useAnnouncement';
import { Row } from '../../components/Stack';
import { useTints } from '../../components/styles/tints';
import { Tappable } from '../../components/Tappable';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { useSyncNotices } from '../../hooks/sync/useSyncNotices';
import { SPACE } from '../../utils/designTokens';
import { noticeText, offersSchedule } from './noticeText';
import { useIsScreenInView } from './screenInView';
import { useOpenOnce } from './useOpenOnce';

const LINES = { whole: 5, preview: 2 };

/** One notice is spelled out, and several are counted and named. Either way, a tap opens them all. */
export function NoticeBar(): ReactElement | null {
  const { t } = useTranslation('sync');
  const { notices, dismiss } = useSyncNotices();
  const staff = useLocalRecords(all => all.staff);
  const openNotices = useOpenOnce('Notices');
  const isListInView = useIsScreenInView('Notices');
  const tints = useTints();
  const only = notices.length === 1 ? notices[0] : undefined;
  const subjects = [...new Set(notices.map(({ subject }) => subject).filter(Boolean))].reverse().join(', ');
  const text = only ? noticeText(only, staff) : t('notices.several', { count: notices.length, subjects });
  useAnnouncement(notices.length > 0 && text);
  if (!notices.length || isListInView) return null;

  // One that has more to read, or something to offer, is dismissed from its card.
  const isComplete = !!only && only.about !== 'ownerNote' && !offersSchedule(only);
  return (
    <Row role="status" gap="none" style={tints.primary}>
      <Tappable aria-label={text} onPress={openNotices} style={styles.message}>
        <Icon name="info-outline" size={18} color="primary" />
        <AppText variant="detail" numberOfLines={isComplete ? LINES.whole : LINES.preview} style={styles.text}>
          {text}
        </AppText>
        {!isComplete && <Icon name="chevron-right" size={18} color="primary" />}
      </Tappable>
      {isComplete && <IconButton icon="close" color="primary" label={t('notices.dismiss')} onPress={() => dismiss(notices)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  text: { flex: 1 },
});
