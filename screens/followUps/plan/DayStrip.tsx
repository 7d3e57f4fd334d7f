import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { dayNextMonth, stripDays } from '../../../domain/followUps/dayStrip';
import type { Calendar } from '../../../domain/followUps/slots';
import { DayCell } from './DayCell';
import { ScrollStrip, STRIP_GAP } from './ScrollStrip';
import { StripChoice } from './StripChoice';

const CELL_WIDTH = 48;
const END_CELL_WIDTH = 60;

interface DayStripProps {
  calendar: Calendar;
  /** YYYY-MM-DD, as is `lastDay`. */
  chosenDay: string | undefined;
  lastDay?: string;
  /** Keep these two the same between redraws, or every day is drawn again. */
  onChoose: (day: string) => void;
  onPick: () => void;
}

export const DayStrip = memo(function DayStrip({ calendar, chosenDay, lastDay, onChoose, onPick }: DayStripProps): ReactElement {
  const { t } = useTranslation('followUps');
  const scale = Math.max(1, useWindowDimensions().fontScale);
  const width = CELL_WIDTH * scale;
  const days = useMemo(() => stripDays(calendar), [calendar]);
  const nextMonth = dayNextMonth(calendar.now);
  const index = days.findIndex(({ day }) => day === chosenDay);
  // An overdue follow-up's own day lies before the strip, and leaves it at its start.
  const isBeyond = index < 0 && !!chosenDay && chosenDay > (days.at(-1)?.day ?? '');
  const from = (isBeyond ? days.length + 1 : Math.max(0, index)) * (width + STRIP_GAP);
  return (
    <ScrollStrip label={t('when.day')} chosenFrom={from} chosenTo={from + width}>
      {days.map(day => (
        <DayCell key={day.day} {...day} width={width} chosen={day.day === chosenDay} isLastDay={day.day === lastDay} onChoose={onChoose} />
      ))}
      <StripChoice
        label={t('when.nextMonth')}
        width={END_CELL_WIDTH * scale}
        chosen={isBeyond && chosenDay === nextMonth}
        onChoose={() => onChoose(nextMonth)}
      />
      <StripChoice label={t('when.pick')} width={END_CELL_WIDTH * scale} chosen={isBeyond && chosenDay !== nextMonth} onChoose={onPick} />
    </ScrollStrip>
  );
});
