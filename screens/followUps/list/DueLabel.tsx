import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { daysSince } from '../../../domain/followUps/lists';
import { useHasPassed } from '../../../hooks/app/useClock';
import { showDayAndTime, showTime } from '../../../utils/displayFormats';

interface DueLabelProps {
  dueAt: string;
  /** What it says while the follow-up is on time. */
  shows: 'time' | 'dayAndTime' | 'nothing';
}

export function DueLabel({ dueAt, shows }: DueLabelProps): ReactElement | null {
  const { t } = useTranslation('followUps');
  const passed = useHasPassed(dueAt);
  if (shows === 'nothing' && !passed) return null;
  const count = daysSince(dueAt, new Date());
  const time = shows === 'dayAndTime' && count < 0 ? showDayAndTime(dueAt) : showTime(dueAt);
  const late = count > 0 ? t('row.overdue', { count }) : t(shows === 'nothing' ? 'row.lateAlone' : 'row.late', { time });
  const lateColor = count > 0 ? 'danger' : 'warning';
  return (
    <AppText variant="label" color={passed ? lateColor : 'text'}>
      {passed ? late : time}
    </AppText>
  );
}
