import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Stack';
import { LEAD_MINUTES } from '../../domain/reminders/timings';
import { useNotificationRequest } from '../../hooks/reminders/useNotificationRequest';
import { useReminderControls, useSettingsPages } from '../../hooks/reminders/useReminders';
import { toastFailure } from '../../stores/feedback';
import { TopStrip } from './TopStrip';

/** The system's prompt comes only after a tap here, so it never lands in the middle of other work. */
export function PermissionQuestion(): ReactElement {
  const { t } = useTranslation('reminders');
  const controls = useReminderControls();
  const requestNotifications = useNotificationRequest();
  const whyOnPhone = useSettingsPages().exactAlarms?.isOffAtFirst ? 'question.whyWithAlarms' : 'question.why';
  return (
    <TopStrip label={t('question.region')}>
      <Row gap="xs">
        <AppText variant="detail" maxFontSizeMultiplier={1.5} style={styles.why}>
          {t(Platform.OS === 'web' ? 'question.whyInBrowser' : whyOnPhone, { minutes: LEAD_MINUTES })}
        </AppText>
        <ActionButton
          label={t('question.allow')}
          spokenLabel={t('question.allowSpoken')}
          onPress={() => void requestNotifications().catch(toastFailure)}
        />
        <IconButton
          icon="close"
          color="muted"
          label={t('question.decline')}
          onPress={() => void controls.prefer({ wasAsked: true }).catch(toastFailure)}
        />
      </Row>
    </TopStrip>
  );
}

const styles = StyleSheet.create({ why: { flex: 1 } });
