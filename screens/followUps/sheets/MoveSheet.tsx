import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { Notice } from '../../../components/Notice';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { appointmentFor, DAYS_AHEAD, type Appointment, type DueTimeChoice } from '../../../domain/followUps/proposals';
import { futureDueAt, timeRemarks, useAppointment, useCalendar } from '../../../hooks/followUps/useAppointment';
import { useFollowUpSaves, useIsFinished } from '../../../hooks/followUps/useFollowUpSaves';
import { useFollowUpSheets } from '../../../hooks/followUps/useFollowUpSheets';
import { useLocalAction } from '../../../hooks/forms/useAsyncAction';
import type { FollowUpWithCustomer } from '../../../stores/followUpSheets';
import { joinWithDots, showDayAndTime, withWholeTimes } from '../../../utils/displayFormats';
import { planText } from '../../../utils/followUpText';
import { PlanSummary } from '../plan/PlanSummary';
import { TimeControl } from '../plan/TimeControl';
import { MoveChoices, type MoveChoice } from './MoveChoices';

const ONE_TAP = ['hour', 'tomorrow', 'threeDays', 'week'] as const;

const whenOf = (name: (typeof ONE_TAP)[number]): DueTimeChoice =>
  name === 'hour' ? { kind: 'hour' } : { kind: 'days', days: DAYS_AHEAD[name] };

export function MoveSheet({ followUp, customer, onClose }: FollowUpWithCustomer & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('followUps');
  const { move } = useFollowUpSaves();
  const { schedule } = useFollowUpSheets();
  const { run, failure } = useLocalAction();
  const { id, channel, customerId, projectId, quotationId } = followUp;
  const calendar = useCalendar(followUp.assignedUserId, id);
  const [when, setWhen] = useState(whenOf('tomorrow'));
  const appointment = useAppointment({ channel, when }, calendar, quotationId);
  const isFinished = useIsFinished(id);
  const moveTo = (target: Appointment): Promise<void> => run(async () => move([{ followUp, dueAt: futureDueAt(target) }]).then(onClose));
  const scheduleAnew = (): void => {
    onClose();
    schedule({ customerId, projectId, quotationId });
  };

  const choices = ONE_TAP.map((name): MoveChoice => {
    const target = appointmentFor({ channel, when: whenOf(name) }, calendar);
    const remark = timeRemarks(target, calendar, appointment.quotation).join(' ');
    return { name, spelledOut: showDayAndTime(target.at), remark, onPress: () => moveTo(target) };
  });

  return (
    <BottomSheet
      title={t('moving.title')}
      subtitle={joinWithDots(customer.name, withWholeTimes(planText(followUp)))}
      onClose={onClose}
      footer={
        <>
          <Notice
            tone="danger"
            message={failure}
            action={isFinished ? { label: t('scheduling.anew'), onPress: scheduleAnew } : undefined}
          />
          <PlanSummary channel={channel} appointment={appointment} />
          <ActionButton label={t('moving.confirm')} disabled={appointment.isPast} onPress={() => moveTo(appointment)} />
        </>
      }
    >
      <MoveChoices choices={choices} />
      <AppText variant="label" color="muted">
        {t('moving.orChoose')}
      </AppText>
      <TimeControl offersOneHour={false} when={when} appointment={appointment} onChange={setWhen} />
    </BottomSheet>
  );
}
