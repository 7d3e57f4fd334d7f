import { setHours } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useLatestCallback } from '../../../components/useLatestCallback';
import { asDay } from '../../../domain/days';
import type { DueTimeChoice } from '../../../domain/followUps/proposals';
import { hoursLeftOn, type Calendar } from '../../../domain/followUps/slots';
import { showHour } from '../../../utils/displayFormats';
import { ScrollStrip, STRIP_GAP } from './ScrollStrip';
import { StripChoice } from './StripChoice';

const HOUR_WIDTH = 50;
const WORDS_WIDTH = 80;

interface HourStripProps {
  when: DueTimeChoice;
  at: Date;
  calendar: Calendar;
  /** The Move sheet has its own "In 1 hour". */
  offersOneHour: boolean;
  onChange: (when: DueTimeChoice) => void;
  onPick: () => void;
}

export function HourStrip({ when, at, calendar, offersOneHour, onChange, onPick }: HourStripProps): ReactElement {
  const { t } = useTranslation('followUps');
  const scale = Math.max(1, useWindowDimensions().fontScale);
  const day = asDay(at);
  const isSlot = when.kind !== 'hour' && when.kind !== 'picked';
  const oneHour = { label: t('when.hour'), width: WORDS_WIDTH, chosen: when.kind === 'hour', onPress: () => onChange({ kind: 'hour' }) };
  const choices = [
    ...(offersOneHour ? [oneHour] : []),
    ...hoursLeftOn(at, calendar).map(hour => ({
      label: showHour(setHours(at, hour)),
      width: HOUR_WIDTH,
      chosen: isSlot && hour === at.getHours(),
      onPress: () => onChange({ kind: 'day', day, hour }),
    })),
    { label: t('when.otherTime'), width: WORDS_WIDTH, chosen: when.kind === 'picked', onPress: onPick },
  ].map(choice => ({ ...choice, width: choice.width * scale }));
  const index = Math.max(
    0,
    choices.findIndex(({ chosen }) => chosen)
  );
  const from = choices.slice(0, index).reduce((sum, { width }) => sum + width + STRIP_GAP, 0);
  const choose = useLatestCallback((chosenLabel: string) => choices.find(({ label }) => label === chosenLabel)?.onPress());
  return (
    <ScrollStrip label={t('when.hours')} chosenFrom={from} chosenTo={from + (choices[index]?.width ?? 0)}>
      {choices.map(({ label, width, chosen }) => (
        <StripChoice key={label} label={label} width={width} chosen={chosen} onChoose={choose} />
      ))}
    </ScrollStrip>
  );
}
