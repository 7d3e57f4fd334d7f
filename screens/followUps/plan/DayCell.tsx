import { format, parseISO } from 'date-fns';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { themedStyles } from '../../../contexts/appearance';
import type { StripDay } from '../../../domain/followUps/dayStrip';
import { RADIUS, SPACE } from '../../../utils/designTokens';
import { NO_BREAK, showDay } from '../../../utils/displayFormats';

interface DayCellProps extends StripDay {
  width: number;
  chosen: boolean;
  /** The linked quotation's last valid day. */
  isLastDay: boolean;
  onChoose: (day: string) => void;
}

export const DayCell = memo(function DayCell(props: DayCellProps): ReactElement {
  const { day, daysAhead, planned, isClosed, isLastDay, width, chosen, onChoose } = props;
  const { t } = useTranslation('followUps');
  const styles = useStyles();
  const date = parseISO(day);
  const spoken = [
    daysAhead < 2 && t(daysAhead ? 'when.tomorrow' : 'when.today'),
    showDay(date),
    planned > 0 && t('when.planned', { count: planned }),
    isClosed && t('when.closedDay'),
    isLastDay && t('when.lastDaySpoken'),
  ];
  const quiet = chosen ? 'onPrimary' : 'muted';
  const remark = isLastDay ? t('when.lastDay') : isClosed && t('when.closedDay');
  const footnote = planned > 0 ? t('when.due', { count: planned }) : remark;
  const footnoteColor = isLastDay && !chosen ? 'warning' : quiet;
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => onChoose(day)}
      style={[styles.cell, { width }, isLastDay && styles.lastDay, chosen && styles.chosen]}
    >
      <AppText variant="caption" color={quiet}>
        {daysAhead ? format(date, 'EEE') : t('when.today')}
      </AppText>
      <AppText variant={isClosed ? 'body' : 'strong'} color={chosen || isClosed ? quiet : 'text'} style={isClosed && styles.struck}>
        {format(date, date.getDate() === 1 ? 'd MMM' : 'd')}
      </AppText>
      <AppText variant="caption" color={footnoteColor} numberOfLines={1} style={styles.footnote}>
        {isLastDay && <Icon name="flag" size={11} color={footnoteColor} />}
        {footnote || NO_BREAK}
      </AppText>
    </Tappable>
  );
});

const useStyles = themedStyles(palette => ({
  cell: { alignItems: 'center', paddingVertical: SPACE.xs, borderRadius: RADIUS.row },
  chosen: { backgroundColor: palette.primary },
  lastDay: { backgroundColor: palette.warningTint },
  struck: { textDecorationLine: 'line-through' },
  footnote: { fontWeight: '400' },
}));
