import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Banner } from '../../components/Banner';
import { useReminderState, useSettingsPages } from '../../hooks/reminders/useReminders';
import { toastFailure } from '../../stores/feedback';
import { NotificationsOffBanner } from './NotificationsOffBanner';

/** Whether reminders can fire. It is green only where nothing that the app cannot see could make them late. */
export function ReminderStatus(): ReactElement | null {
  const { t } = useTranslation('reminders');
  const { permission, isSwitchedOn, hasFailed } = useReminderState(state => state);
  const { exactAlarms } = useSettingsPages();
  if (hasFailed) return <Banner tone="danger" message={t('settings.status.failed')} />;
  if (!isSwitchedOn) return <Banner tone="muted" icon="notifications-off" message={t('settings.status.switchedOff')} />;
  if (permission !== 'granted') return permission && <NotificationsOffBanner />;
  if (exactAlarms) {
    const action = { label: t('banner.openSettings'), onPress: () => void exactAlarms.open().catch(toastFailure) };
    return <Banner tone="muted" icon="alarm" message={t('settings.status.onIfExact')} action={action} />;
  }
  return <Banner tone="success" message={t(Platform.OS === 'web' ? 'settings.status.onInBrowser' : 'settings.status.on')} />;
}
