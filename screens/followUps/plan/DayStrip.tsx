import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useAfterPaint } from '../../../components/useAfterPaint';
import { dayNextMonth, stripDays, type StripDay } from '../../../domain/followUps/dayStrip';
import type { Calendar } from '../../../domain/followUps/slots';
import { DayCell } from './DayCell';
import { ScrollStrip, STRIP_GAP } from './ScrollStrip';
import { StripChoice } from './StripChoice';

const CELL_WIDTH = 48;
const END_CELL_WIDTH = 60;
const NO_DAYS: StripDay[] = [];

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
  const { width: screenWidth, fontScale } = useWindowDimensions();
  const scale = Math.max(1, fontScale);
  const width = CELL_WIDTH * scale;
  const days = useMemo(() => stripDays(calendar), [calendar]);
  const nextMonth = dayNextMonth(calendar.now);
  const index = days.findIndex(({ day }) => day === chosenDay);
  // An overdue follow-up's own day lies before the strip, and leaves it at its start.
  const isBeyond = index < 0 && !!chosenDay && chosenDay > (days.at(-1)?.day ?? '');
  const from = (isBeyond ? days.length + 1 : Math.max(0, index)) * (width + STRIP_GAP);
  // The days that are out of sight follow a frame later.
  const lastDrawn = useAfterPaint(days, NO_DAYS);
  const inSight = Math.ceil((from + screenWidth) / width);
  const drawn = [...days.slice(0, inSight), ...lastDrawn.slice(inSight).filter(({ day }, place) => day === days[inSight + place]?.day)];
  const undrawn = { width: (days.length - drawn.length) * (width + STRIP_GAP) };
  return (
    <ScrollStrip label={t('when.day')} chosenFrom={from} chosenTo={from + width}>
      {drawn.map(day => (
        <DayCell key={day.day} {...day} width={width} chosen={day.day === chosenDay} isLastDay={day.day === lastDay} onChoose={onChoose} />
      ))}
      {drawn.length < days.length && <View style={undrawn} />}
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
