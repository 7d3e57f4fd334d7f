import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useAsyncAction } from '../../hooks/forms/useAsyncAction';
import { useNotificationRequest } from '../../hooks/reminders/useNotificationRequest';
import { useReminderState, useSettingsPages } from '../../hooks/reminders/useReminders';

/** Leads to the system's prompt while it will still show one, and to its settings after that. */
export function NotificationsOffBanner(): ReactElement {
  const { t } = useTranslation('reminders');
  const requestNotifications = useNotificationRequest();
  const canAsk = useReminderState(state => state.permission === 'askable');
  const { notifications } = useSettingsPages();
  const { run, failure } = useAsyncAction();
  const action = canAsk
    ? { label: t('question.allow'), onPress: () => void run(requestNotifications) }
    : notifications && { label: t('banner.openSettings'), onPress: () => void run(notifications) };
  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      message={failure ?? t(action ? 'banner.message' : 'banner.inBrowser')}
      action={action}
    />
  );
}
