import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { Notice } from '../../../components/Notice';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { appointmentFor, type Appointment, type When } from '../../../domain/followUps/proposals';
import { closedDayRemark, futureDueAt, useAppointment, useCalendar } from '../../../hooks/followUps/useAppointment';
import { useFollowUpSaves } from '../../../hooks/followUps/useFollowUpSaves';
import { useLocalAction } from '../../../hooks/forms/useAsyncAction';
import type { Subject } from '../../../stores/followUpSheets';
import { joinWithDots, showDayAndTime } from '../../../utils/displayFormats';
import { planText } from '../../../utils/followUpText';
import { MoveChoices, type MoveChoice } from './MoveChoices';
import { DateTimeFields, PlanSummary, whenOf } from './PlanFields';

/** Each choice spells out its time and saves on one tap. */
export function MoveSheet({ followUp, customer, onClose }: Subject & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('followUps');
  const { move } = useFollowUpSaves();
  const { run, failure } = useLocalAction();
  const calendar = useCalendar(followUp.assignedUserId, followUp.id);
  const [picked, setPicked] = useState<When | null>(null);
  const plan = { channel: followUp.channel, when: picked ?? whenOf('tomorrow') };
  const appointment = useAppointment(plan, calendar);
  const moveTo = (target: Appointment): Promise<void> => run(async () => move([{ followUp, dueAt: futureDueAt(target) }]).then(onClose));

  const choices = (['hour', 'tomorrow', 'threeDays', 'week'] as const).map((name): MoveChoice => {
    const target = appointmentFor({ ...plan, when: whenOf(name) }, calendar);
    return { name, spelledOut: joinWithDots(showDayAndTime(target.at), closedDayRemark(target)), onPress: () => moveTo(target) };
  });
  const pick: MoveChoice = { name: 'pick', onPress: () => setPicked({ kind: 'picked', at: appointment.at.toISOString() }) };

  return (
    <BottomSheet
      title={t('moving.title')}
      subtitle={joinWithDots(customer.name, planText(followUp))}
      onClose={onClose}
      footer={
        picked && (
          <>
            <PlanSummary plan={plan} appointment={appointment} />
            <ActionButton label={t('moving.confirm')} disabled={appointment.isPast} onPress={() => moveTo(appointment)} />
          </>
        )
      }
    >
      <Notice tone="danger" message={failure} />
      {picked ? <DateTimeFields at={appointment.at} onChange={setPicked} /> : <MoveChoices choices={[...choices, pick]} />}
    </BottomSheet>
  );
}
