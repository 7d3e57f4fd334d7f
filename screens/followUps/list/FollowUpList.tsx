import { memo, useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HiddenView } from '../../../components/internal/HiddenView';
import { Notice } from '../../../components/Notice';
import { RecordList } from '../../../components/RecordList';
import { Column } from '../../../components/Stack';
import { useSteady } from '../../../components/steady';
import type { ListName } from '../../../domain/followUps/lists';
import type { FollowUp } from '../../../domain/records';
import type { FilteredLists } from '../../../hooks/followUps/useFollowUpLists';
import { useSyncNow } from '../../../hooks/sync/useSyncState';
import { SPACE } from '../../../utils/designTokens';
import { ReminderPermissionBanner } from '../../reminders/ReminderPermissionBanner';
import { DoneRow } from './DoneRow';
import { FollowUpRow } from './FollowUpRow';
import { DayHeading, DoneFold, EmptyList, NoNextStepLink } from './ListFurniture';
import { listItems, type ListItem } from './listItems';

interface FollowUpListProps {
  list: ListName;
  lists: FilteredLists;
  selection: ReadonlySet<string> | null;
  onSelect: (id: string) => void;
  onOpen: (list: ListName) => void;
  onMoveAll: (followUps: readonly FollowUp[]) => void;
}

const kindOf = ({ status }: ListItem): string => status;

const Rows = memo(function Rows({ list, lists, selection, onSelect, onOpen, onMoveAll }: FollowUpListProps): ReactElement {
  const { t } = useTranslation('followUps');
  const [showsDone, setShowsDone] = useState(false);
  const items = useMemo(() => listItems(list, lists, showsDone), [list, lists, showsDone]);
  const { search, channel, staffId } = lists.filter;
  const renderRow = useCallback(
    (item: ListItem) => {
      if (item.status === 'pending') return <FollowUpRow followUp={item} selected={selection?.has(item.id)} onSelect={onSelect} />;
      if (item.status === 'day') return <DayHeading dueAt={item.dueAt} />;
      if (item.status === 'fold') return <DoneFold count={item.count} open={showsDone} onToggle={() => setShowsDone(!showsDone)} />;
      if (item.status === 'empty') return <EmptyList list={list} lists={item.lists} onOpen={onOpen} />;
      return <DoneRow followUp={item} />;
    },
    [selection, onSelect, showsDone, list, onOpen]
  );
  const count = list === 'overdue' && !selection ? lists.overdue.length : 0;
  const moveAll = useSteady(() => onMoveAll(lists.overdue));
  const header = useMemo(
    () => (
      <Column style={styles.header}>
        <ReminderPermissionBanner />
        <NoNextStepLink staffId={staffId} />
        {count > 0 && (
          <Notice icon="history" message={t('moveAll.message', { count })} action={{ label: t('moveAll.action'), onPress: moveAll }} />
        )}
      </Column>
    ),
    [staffId, count, moveAll, t]
  );
  return (
    <RecordList
      items={items}
      listKey={[staffId, channel, search].join()}
      renderRow={renderRow}
      getItemType={kindOf}
      onRefresh={useSyncNow()}
      header={header}
    />
  );
});

/**
 * All three lists stay drawn, so switching is instant and keeps each one's place. A hidden list is drawn when there is time.
 */
export function FollowUpList({ inView, lists, selection, ...rest }: FollowUpListProps & { inView: boolean }): ReactElement {
  const whenThereIsTime = useDeferredValue<FilteredLists | null>(lists, null);
  const shown = inView ? lists : whenThereIsTime;
  return <HiddenView hidden={!inView}>{shown && <Rows {...rest} lists={shown} selection={inView ? selection : null} />}</HiddenView>;
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACE.sm } });
