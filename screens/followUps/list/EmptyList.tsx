import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import type { ListName } from '../../../domain/followUps/lists';
import type { FilteredLists } from '../../../hooks/followUps/useFollowUpLists';
import { useLocalRecords } from '../../../hooks/records/useLocalRecords';
import { showDayAndTime } from '../../../utils/displayFormats';

interface EmptyListProps {
  list: ListName;
  lists: FilteredLists;
  onOpen: (list: ListName) => void;
}

export function EmptyList({ list, lists, onOpen }: EmptyListProps): ReactElement {
  const { t } = useTranslation('followUps');
  const next = lists.today[0] ?? lists.upcoming[0];
  const name = useLocalRecords(({ customers }) => customers.get(next?.customerId ?? '')?.name ?? '');
  const { search, channel, onlyDone } = lists.filter;
  if (search || channel) return <EmptyState icon="search-off" title={t('empty.filtered')} message={t('empty.filteredHint')} />;
  if (onlyDone && list === 'today') return <EmptyState icon="task-alt" title={t('empty.done')} message={t('empty.doneHint')} />;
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
