import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { RecordList } from '../../../components/RecordList';
import { Column } from '../../../components/Stack';
import { useLatestCallback } from '../../../components/useLatestCallback';
import type { ListName } from '../../../domain/followUps/lists';
import type { FollowUp } from '../../../domain/records';
import type { FilteredLists } from '../../../hooks/followUps/useFollowUpLists';
import { useSyncNow } from '../../../hooks/sync/useSyncState';
import { SPACE } from '../../../utils/designTokens';
import { ReminderPermissionBanner } from '../../reminders/ReminderPermissionBanner';
import { DayHeading } from './DayHeading';
import { DoneTodayToggle } from './DoneTodayToggle';
import { DoneRow } from './DoneRow';
import { EmptyList } from './EmptyList';
import { FollowUpRow } from './FollowUpRow';
import { listItems, type ListItem } from './listItems';
import { NoNextStepLink } from './NoNextStepLink';
import { WhileListed } from './WhileListed';

export interface FollowUpRowsProps {
  list: ListName;
  lists: FilteredLists;
  selection: ReadonlySet<string> | null;
  onSelect: (id: string) => void;
  onOpen: (list: ListName) => void;
  onMoveAll: (followUps: readonly FollowUp[]) => void;
}

const kindOf = ({ status }: ListItem): string => status;

export const FollowUpRows = memo(function FollowUpRows({
  list,
  lists,
  selection,
  onSelect,
  onOpen,
  onMoveAll,
}: FollowUpRowsProps): ReactElement {
  const { t } = useTranslation('followUps');
  const [showsDone, setShowsDone] = useState(false);
  const items = useMemo(() => listItems(list, lists, showsDone), [list, lists, showsDone]);
  const { search, channel, staffId, onlyDone } = lists.filter;
  const renderRow = useCallback(
    (item: ListItem) => {
      if (item.status === 'pending')
        return (
          <WhileListed id={item.id} list={list}>
            <FollowUpRow followUp={item} selected={selection?.has(item.id)} onSelect={onSelect} />
          </WhileListed>
        );
      if (item.status === 'day') return <DayHeading dueAt={item.dueAt} />;
      if (item.status === 'fold') return <DoneTodayToggle count={item.count} open={showsDone} onToggle={() => setShowsDone(!showsDone)} />;
      if (item.status === 'empty') return <EmptyList list={list} lists={item.lists} onOpen={onOpen} />;
      return <DoneRow followUp={item} />;
    },
    [selection, onSelect, showsDone, list, onOpen]
  );
  const count = list === 'overdue' && !selection ? lists.overdue.length : 0;
  const moveAll = useLatestCallback(() => onMoveAll(lists.overdue));
  const header = useMemo(
    () => (
      <Column style={styles.header}>
        <ReminderPermissionBanner />
        <NoNextStepLink staffId={staffId} />
        {count > 0 && (
          <Banner icon="history" message={t('moveAll.message', { count })} action={{ label: t('moveAll.action'), onPress: moveAll }} />
        )}
      </Column>
    ),
    [staffId, count, moveAll, t]
  );
  return (
    <RecordList
      items={items}
      listKey={[staffId, channel, search, onlyDone].join()}
      renderRow={renderRow}
      getItemType={kindOf}
      onRefresh={useSyncNow()}
      header={header}
    />
  );
});

const styles = StyleSheet.create({ header: { paddingBottom: SPACE.sm } });
