import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { DetailRow } from '../../components/DetailRow';
import { Notice } from '../../components/Notice';
import { Panel, Section } from '../../components/Panel';
import { SwitchRow } from '../../components/SwitchRow';
import { LEAD_MINUTES, MORNING_TIME, TEST_DELAY_SECONDS } from '../../domain/reminders/timings';
import { useAsyncAction } from '../../hooks/forms/useAsyncAction';
import { useReminderControls, useReminderState, useSettingsPages } from '../../hooks/reminders/useReminders';
import { showToast } from '../../stores/feedback';
import { showDayAndTime } from '../../utils/displayFormats';
import { NotificationsOffNotice } from './NotificationsOffNotice';

function Readiness(): ReactElement | null {
  const { t } = useTranslation('reminders');
  const { permission, isSwitchedOn, hasFailed } = useReminderState(state => state);
  if (hasFailed) return <Notice tone="danger" message={t('settings.status.failed')} />;
  if (!isSwitchedOn) return <Notice tone="muted" icon="notifications-off" message={t('settings.status.switchedOff')} />;
  if (permission !== 'granted') return permission && <NotificationsOffNotice />;
  return <Notice tone="success" message={t(Platform.OS === 'web' ? 'settings.status.onInBrowser' : 'settings.status.on')} />;
}

export function ReminderSettingsPanel(): ReactElement {
  const { t } = useTranslation('reminders');
  const controls = useReminderControls();
  const { isSwitchedOn, nextAt } = useReminderState(state => state);
  const { exactAlarms } = useSettingsPages();
  const { run, failure } = useAsyncAction();

  const sendTest = (): void => {
    void controls.sendTest();
    showToast({ message: t('settings.testSent', { seconds: TEST_DELAY_SECONDS }) });
  };

  return (
    <Section title={t('settings.title')}>
      <Panel>
        <SwitchRow
          label={t('settings.switch')}
          hint={t('settings.switchHint', { minutes: LEAD_MINUTES, morning: MORNING_TIME })}
          value={isSwitchedOn}
          onChange={value => void run(() => controls.prefer({ isSwitchedOn: value }))}
        />
        <Readiness />
        <DetailRow label={t('settings.next')} value={nextAt === null ? t('settings.none') : showDayAndTime(new Date(nextAt))} />
        <ActionButton variant="outlined" icon="notifications-active" label={t('settings.test')} onPress={sendTest} />
        {exactAlarms && isSwitchedOn && (
          <>
            <AppText variant="detail" color="muted">
              {t('settings.exactAlarmsHint')}
            </AppText>
            <ActionButton variant="outlined" icon="alarm" label={t('settings.exactAlarms')} onPress={() => void run(exactAlarms)} />
          </>
        )}
        <Notice tone="danger" message={failure} />
      </Panel>
    </Section>
  );
}
