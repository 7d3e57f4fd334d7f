import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { DetailRow } from '../../components/DetailRow';
import { Panel, Section } from '../../components/Panel';
import { SwitchRow } from '../../components/SwitchRow';
import { atClockTime } from '../../domain/followUps/slots';
import { closingReminderTime, LEAD_MINUTES, MORNING_TIME, TEST_DELAY_SECONDS } from '../../domain/reminders/timings';
import { useNow } from '../../hooks/app/useClock';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { useReminderControls, useReminderState } from '../../hooks/reminders/useReminders';
import { showToast, toastFailure } from '../../stores/feedback';
import { showDayAndTime, showTime } from '../../utils/displayFormats';
import { ReminderStatus } from './ReminderStatus';

export function ReminderSettingsPanel(): ReactElement {
  const { t } = useTranslation('reminders');
  const controls = useReminderControls();
  const { isSwitchedOn, isClosingOn, nextAt } = useReminderState(state => state);
  const closesAt = useLocalRecords(({ business }) => business.closesAt);
  const now = useNow();

  const sendTest = async (): Promise<void> => {
    showToast({ message: t(`settings.testSent.${await controls.sendTest()}`, { seconds: TEST_DELAY_SECONDS }) });
  };

  return (
    <Section title={t('settings.title')}>
      <Panel>
        <SwitchRow
          label={t('settings.switch')}
          hint={t('settings.switchHint', { minutes: LEAD_MINUTES, morning: showTime(atClockTime(now, MORNING_TIME)) })}
          value={isSwitchedOn}
          onChange={value => void controls.prefer({ isSwitchedOn: value }).catch(toastFailure)}
        />
        <ReminderStatus />
        <SwitchRow
          label={t('settings.closing')}
          hint={t('settings.closingHint', { time: showTime(new Date(closingReminderTime(now, closesAt))) })}
          value={isClosingOn}
          onChange={value => void controls.prefer({ isClosingOn: value }).catch(toastFailure)}
        />
        <DetailRow label={t('settings.next')} value={nextAt === null ? t('settings.none') : showDayAndTime(new Date(nextAt))} />
        <ActionButton variant="outlined" icon="notifications-active" label={t('settings.test')} onPress={sendTest} />
      </Panel>
    </Section>
  );
}
