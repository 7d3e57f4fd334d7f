// The parts of a follow-up list that are not follow-ups.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { themedStyles } from '../../../contexts/appearance';
import { daysSince, type ListName } from '../../../domain/followUps/lists';
import { useAppNavigation } from '../../../hooks/app/useAppNavigation';
import { useNow } from '../../../hooks/app/useClock';
import { useNoNextStep } from '../../../hooks/followUps/useFollowUpCounts';
import type { FilteredLists } from '../../../hooks/followUps/useFollowUpLists';
import { useLocalRecords } from '../../../hooks/records/useLocalRecords';
import { RADIUS, SPACE } from '../../../utils/designTokens';
import { joinWithDots, showDay, showDayAndTime } from '../../../utils/displayFormats';

export function DayHeading({ dueAt }: { dueAt: string }): ReactElement {
  const { t } = useTranslation('followUps');
  const isTomorrow = daysSince(dueAt, useNow()) === -1;
  return (
    <AppText variant="label" color="muted" heading={2} style={useStyles().heading}>
      {joinWithDots(isTomorrow && t('when.tomorrow'), showDay(dueAt))}
    </AppText>
  );
}

export function DoneFold({ count, open, onToggle }: { count: number; open: boolean; onToggle: () => void }): ReactElement {
  const { t } = useTranslation('followUps');
  return (
    <Tappable aria-expanded={open} onPress={onToggle} style={useStyles().line}>
      <Icon name={open ? 'expand-less' : 'expand-more'} />
      <AppText variant="label" color="muted">
        {t('doneToday', { count })}
      </AppText>
    </Tappable>
  );
}

export function NoNextStepLink({ staffId }: { staffId?: string }): ReactElement | null {
  const { t } = useTranslation('followUps');
  const styles = useStyles();
  const { open } = useAppNavigation();
  const count = useNoNextStep(staffId).length;
  if (!count) return null;
  return (
    <Tappable onPress={() => open('NoNextStep', { staffId })} style={[styles.line, styles.link]}>
      <Icon name="notification-important" size={20} color="warning" />
      <AppText variant="label" style={styles.fill}>
        {t('noNextStep.count', { count })}
      </AppText>
      <Icon name="chevron-right" color="warning" />
    </Tappable>
  );
}

interface EmptyListProps {
  list: ListName;
  lists: FilteredLists;
  onOpen: (list: ListName) => void;
}

export function EmptyList({ list, lists, onOpen }: EmptyListProps): ReactElement {
  const { t } = useTranslation('followUps');
  const next = lists.today[0] ?? lists.upcoming[0];
  const name = useLocalRecords(({ customers }) => customers.get(next?.customerId ?? '')?.name ?? '');
  if (lists.filter.search || lists.filter.channel)
    return <EmptyState icon="search-off" title={t('empty.filtered')} message={t('empty.filteredHint')} />;
  const count = lists.overdue.length;
  const waiting = count > 0 && t('empty.waiting', { count });
  const coming = next && t('empty.next', { name, when: showDayAndTime(next.dueAt) });
  return (
    <EmptyState
      icon={list === 'upcoming' ? 'event' : 'task-alt'}
      title={t(`empty.${list}`)}
      message={[waiting, coming].filter(Boolean).join(' ') || t('empty.none')}
      action={waiting ? { label: t('empty.openOverdue'), onPress: () => onOpen('overdue') } : undefined}
    />
  );
}

const useStyles = themedStyles(palette => ({
  heading: { paddingTop: SPACE.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  link: { paddingLeft: SPACE.ms, paddingRight: SPACE.sm, borderRadius: RADIUS.row, backgroundColor: palette.warningTint },
  fill: { flex: 1 },
}));
