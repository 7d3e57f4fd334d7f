import { parseISO } from 'date-fns';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { Banner } from '../../../components/Banner';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { Row } from '../../../components/Stack';
import { asDay } from '../../../domain/days';
import { isStillOpenToday } from '../../../domain/followUps/dayStrip';
import { dayAfter } from '../../../domain/followUps/lists';
import { movesTo, type Move } from '../../../domain/followUps/moves';
import { DAYS_AHEAD, openDayFor, type ResolvedDueTime } from '../../../domain/followUps/proposals';
import { isOpenOn } from '../../../domain/followUps/slots';
import { closedDayRemark, useCalendar, usePendingAtOpening } from '../../../hooks/followUps/useDueTime';
import { useFollowUpSaves } from '../../../hooks/followUps/useFollowUpSaves';
import { useWhoseText } from '../../../hooks/followUps/useFollowUpLabels';
import { useLocalAction } from '../../../hooks/forms/useAsyncAction';
import { i18next } from '../../../locales/i18n';
import type { MoveManyRequest } from '../../../stores/followUpSheets';
import { showDay, showTime, showWeekday, withWholeTimes } from '../../../utils/displayFormats';
import { DayStrip } from '../plan/DayStrip';
import { MoveChoices, type MoveChoice } from './MoveChoices';

function spanOf(moves: readonly Move[], afterDay = ', '): string | undefined {
  const times = [...new Set(moves.map(({ dueAt }) => dueAt))].sort();
  const [first, last] = [times[0], times.at(-1)];
  if (!first || !last) return undefined;
  const span = first === last ? showTime(first) : i18next.t('followUps:when.span', { from: showTime(first), to: showTime(last) });
  return withWholeTimes(showDay(first) + afterDay + span);
}

export function MoveManySheet({ followUps, proposedDay, onMoved, onClose }: MoveManyRequest & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('followUps');
  const { move } = useFollowUpSaves();
  const { run, failure } = useLocalAction();
  const calendar = useCalendar(useMemo(() => new Set(followUps.map(({ assignedUserId }) => assignedUserId)), [followUps]));
  const { now, hours } = calendar;
  const pending = usePendingAtOpening();
  const [chosen, setChosen] = useState({ day: proposedDay ?? asDay(dayAfter(now, 1)), isPicked: false });
  const chooseDay = useCallback((day: string) => setChosen({ day, isPicked: false }), []);
  const pickDay = (day: Date): void => setChosen({ day: asDay(day), isPicked: true });
  const apply = (moves: readonly Move[]): Promise<void> => run(() => move(moves, { pinned: true }).then(onMoved).then(onClose));

  const quickMoves = useMemo(() => {
    const later = (['tomorrow', 'threeDays', 'week'] as const).map(name => ({
      name,
      ...openDayFor(dayAfter(now, DAYS_AHEAD[name]), hours),
    }));
    const days: (ResolvedDueTime & Pick<MoveChoice, 'name'>)[] = isStillOpenToday(calendar)
      ? [{ name: 'restOfToday', at: now }, ...later]
      : later;
    return days.map(day => ({ ...day, moves: movesTo(day.at, followUps, pending, calendar) })).filter(({ moves }) => moves.length);
  }, [calendar, now, hours, followUps, pending]);
  const choices = quickMoves.map(({ name, moves, ...day }) => ({
    name,
    spelledOut: spanOf(moves, '\n'),
    remark: closedDayRemark(day),
    onPress: () => apply(moves),
  }));

  const target = chosen.isPicked ? { at: parseISO(chosen.day) } : openDayFor(parseISO(chosen.day), hours);
  const moves = movesTo(target.at, followUps, pending, calendar);
  const remark = isOpenOn(target.at, hours) ? closedDayRemark(target) : t('when.closedAnyway', { day: showWeekday(target.at) });
  return (
    <BottomSheet
      title={t('moving.title')}
      subtitle={t('moving.count', { count: followUps.length })}
      onClose={onClose}
      footer={
        <>
          <Banner tone="danger" message={failure} />
          <AppText variant="strong" color={moves.length ? 'text' : 'danger'} role={moves.length ? undefined : 'alert'} aria-live="polite">
            {spanOf(moves) ?? t('when.noSlot')}
          </AppText>
          {!!remark && (
            <AppText variant="detail" color="warning">
              {remark}
            </AppText>
          )}
          <ActionButton label={t('moving.confirm')} disabled={!moves.length} onPress={() => apply(moves)} />
        </>
      }
    >
      <Banner tone="warning" icon="groups" message={useWhoseText(followUps)} />
      <MoveChoices choices={choices} />
      <AppText variant="label" color="muted">
        {t('moving.orChoose')}
      </AppText>
      <DayStrip calendar={calendar} chosenDay={asDay(target.at)} onChoose={chooseDay} onPick={() => pickDay(target.at)} />
      {chosen.isPicked && (
        <Row>
          <DateTimeField label={t('when.date')} mode="date" value={target.at} earliest={now} onChange={pickDay} />
        </Row>
      )}
    </BottomSheet>
  );
}
