import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { Column, Row } from '../../../components/Stack';
import { useIsPainted } from '../../../components/useIsPainted';
import { useLatestCallback } from '../../../components/useLatestCallback';
import { asDay } from '../../../domain/days';
import { notInThePast } from '../../../domain/followUps/dayStrip';
import type { DueTimeChoice } from '../../../domain/followUps/proposals';
import type { ExplainedDueTime } from '../../../hooks/followUps/useDueTime';
import { DayStrip } from './DayStrip';
import { HourStrip } from './HourStrip';

const STRIPS_HEIGHT = 110;

interface TimeControlProps {
  when: DueTimeChoice;
  dueTime: ExplainedDueTime;
  offersOneHour?: boolean;
  onChange: (when: DueTimeChoice) => void;
}

/** The one way to choose a follow-up's time: a day, then an hour if it matters. */
export function TimeControl({
  when,
  dueTime: { at, calendar, quotation },
  offersOneHour = true,
  onChange,
}: TimeControlProps): ReactElement {
  const { t } = useTranslation('followUps');
  // An hour that the user chose goes along to another day.
  const chooseDay = useLatestCallback((day: string) => onChange({ kind: 'day', day, hour: when.kind === 'day' ? when.hour : undefined }));
  const pick = (picked: Date): void => onChange({ kind: 'picked', at: picked.toISOString() });
  const startPicking = useLatestCallback(() => pick(notInThePast(at, calendar.now)));
  const pickDate = (picked: Date): void => pick(asDay(picked) === asDay(calendar.now) ? notInThePast(picked, calendar.now) : picked);
  const { fontScale } = useWindowDimensions();
  // Its cells are half of a sheet's views, so they follow a frame after the sheet starts to rise.
  if (!useIsPainted()) return <View style={{ height: STRIPS_HEIGHT * Math.max(1, fontScale) }} />;
  return (
    <Column gap="xs">
      <DayStrip calendar={calendar} chosenDay={asDay(at)} lastDay={quotation?.validUntil} onChoose={chooseDay} onPick={startPicking} />
      <HourStrip when={when} at={at} calendar={calendar} offersOneHour={offersOneHour} onChange={onChange} onPick={startPicking} />
      {when.kind === 'picked' && (
        <Row top>
          <DateTimeField label={t('when.date')} mode="date" value={at} earliest={calendar.now} onChange={pickDate} />
          <DateTimeField label={t('when.time')} mode="time" value={at} onChange={pick} />
        </Row>
      )}
    </Column>
  );
}
