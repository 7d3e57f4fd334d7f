import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Notice } from '../../components/Notice';
import { useReminderState, useSettingsPages } from '../../hooks/reminders/useReminders';
import { toastFailure } from '../../stores/feedback';
import { NotificationsOffNotice } from './NotificationsOffNotice';

/** Whether reminders can fire. It is green only where nothing that the app cannot see could make them late. */
export function ReminderStatus(): ReactElement | null {
  const { t } = useTranslation('reminders');
  const { permission, isSwitchedOn, hasFailed } = useReminderState(state => state);
  const { exactAlarms } = useSettingsPages();
  if (hasFailed) return <Notice tone="danger" message={t('settings.status.failed')} />;
  if (!isSwitchedOn) return <Notice tone="muted" icon="notifications-off" message={t('settings.status.switchedOff')} />;
  if (permission !== 'granted') return permission && <NotificationsOffNotice />;
  if (exactAlarms) {
    const action = { label: t('banner.openSettings'), onPress: () => void exactAlarms.open().catch(toastFailure) };
    return <Notice tone="muted" icon="alarm" message={t('settings.status.onIfExact')} action={action} />;
  }
  return <Notice tone="success" message={t(Platform.OS === 'web' ? 'settings.status.onInBrowser' : 'settings.status.on')} />;
}
