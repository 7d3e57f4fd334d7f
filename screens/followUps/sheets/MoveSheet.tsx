import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { resolveDueTime, DAYS_AHEAD, type ResolvedDueTime, type DueTimeChoice } from '../../../domain/followUps/proposals';
import { futureDueAt, timeRemarks, useDueTime, useCalendar } from '../../../hooks/followUps/useDueTime';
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
  const dueTime = useDueTime({ channel, when }, calendar, quotationId);
  const isFinished = useIsFinished(id);
  const moveTo = (target: ResolvedDueTime): Promise<void> =>
    run(async () => move([{ followUp, dueAt: futureDueAt(target) }]).then(onClose));
  const scheduleAnew = (): void => {
    onClose();
    schedule({ customerId, projectId, quotationId });
  };

  const choices = ONE_TAP.map((name): MoveChoice => {
    const target = resolveDueTime({ channel, when: whenOf(name) }, calendar);
    const remark = timeRemarks(target, calendar, dueTime.quotation).join(' ');
    return { name, spelledOut: showDayAndTime(target.at), remark, onPress: () => moveTo(target) };
  });

  return (
    <BottomSheet
      title={t('moving.title')}
      subtitle={joinWithDots(customer.name, withWholeTimes(planText(followUp)))}
      onClose={onClose}
      footer={
        <>
          <Banner
            tone="danger"
            message={failure}
            action={isFinished ? { label: t('scheduling.anew'), onPress: scheduleAnew } : undefined}
          />
          <PlanSummary channel={channel} dueTime={dueTime} />
          <ActionButton label={t('moving.confirm')} disabled={dueTime.isPast} onPress={() => moveTo(dueTime)} />
        </>
      }
    >
      <MoveChoices choices={choices} />
      <AppText variant="label" color="muted">
        {t('moving.orChoose')}
      </AppText>
      <TimeControl offersOneHour={false} when={when} dueTime={dueTime} onChange={setWhen} />
    </BottomSheet>
  );
}
