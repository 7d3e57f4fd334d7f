import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { Notice } from '../../../components/Notice';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { Row } from '../../../components/Stack';
import { dayAfter } from '../../../domain/followUps/lists';
import { movesTo, type Move } from '../../../domain/followUps/moves';
import { DAY_CHIPS, openDayFor } from '../../../domain/followUps/proposals';
import { firstOpenDay, isOpenOn } from '../../../domain/followUps/slots';
import type { FollowUp } from '../../../domain/records';
import { useNow } from '../../../hooks/app/useClock';
import { closedDayRemark, usePendingAtOpening } from '../../../hooks/followUps/useAppointment';
import { useFollowUpSaves } from '../../../hooks/followUps/useFollowUpSaves';
import { useLocalAction } from '../../../hooks/forms/useAsyncAction';
import { useLocalRecords } from '../../../hooks/records/useLocalRecords';
import { joinWithDots, showDay, showDayAndTime, showTime, showWeekday } from '../../../utils/displayFormats';
import { MoveChoices, type MoveChoice } from './MoveChoices';

interface MoveManySheetProps {
  followUps: readonly FollowUp[];
  onMoved: () => void;
  onClose: () => void;
}

export function MoveManySheet({ followUps, onMoved, onClose }: MoveManySheetProps): ReactElement {
  const { t } = useTranslation('followUps');
  const { move } = useFollowUpSaves();
  const { run, failure } = useLocalAction();
  const now = useNow();
  const hours = useLocalRecords(({ business }) => business);
  const pending = usePendingAtOpening();
  const [pickedDay, setPickedDay] = useState<Date | null>(null);
  const movesOn = (day: Date): Move[] => movesTo(day, followUps, pending, { now, hours });

  const spanOf = (moves: readonly Move[]): string | undefined => {
    const times = [...new Set(moves.map(({ dueAt }) => dueAt))].sort();
    const [first, last] = [times[0], times.at(-1)];
    if (!first || !last) return undefined;
    return first === last ? showDayAndTime(first) : t('when.span', { day: showDay(first), from: showTime(first), to: showTime(last) });
  };
  const apply = (moves: readonly Move[]): Promise<void> => run(() => move(moves).then(onMoved).then(onClose));
  const choice = (name: MoveChoice['name'], day: Date, remark?: string): MoveChoice[] => {
    const moves = movesOn(day);
    return moves.length ? [{ name, spelledOut: joinWithDots(spanOf(moves), remark), onPress: () => apply(moves) }] : [];
  };
  const choices = (): MoveChoice[] => [
    ...(isOpenOn(now, hours) ? choice('restOfToday', now) : []),
    ...(['tomorrow', 'threeDays', 'week'] as const).flatMap(name => {
      const day = openDayFor(dayAfter(now, DAY_CHIPS[name]), hours);
      return choice(name, day.at, closedDayRemark(day));
    }),
    { name: 'pick', onPress: () => setPickedDay(firstOpenDay(dayAfter(now, 1), hours)) },
  ];

  const picked = pickedDay && movesOn(pickedDay);
  const closedRemark = pickedDay && !isOpenOn(pickedDay, hours) && t('when.closedAnyway', { day: showWeekday(pickedDay) });
  return (
    <BottomSheet
      title={t('moving.title')}
      subtitle={t('moving.count', { count: followUps.length })}
      onClose={onClose}
      footer={
        picked && (
          <>
            <AppText variant="strong" color={picked.length ? 'text' : 'danger'}>
              {picked.length ? joinWithDots(spanOf(picked), closedRemark) : t('when.noSlot')}
            </AppText>
            <ActionButton label={t('moving.confirm')} disabled={!picked.length} onPress={() => apply(picked)} />
          </>
        )
      }
    >
      <Notice tone="danger" message={failure} />
      {pickedDay ? (
        <Row>
          <DateTimeField label={t('when.date')} mode="date" value={pickedDay} earliest={now} onChange={setPickedDay} />
        </Row>
      ) : (
        <MoveChoices choices={choices()} />
      )}
    </BottomSheet>
  );
}
