import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { FloatingAction } from '../../components/FloatingAction';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { RecordList } from '../../components/RecordList';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { Column, Row } from '../../components/Stack';
import { openSheet, useOpenSheets } from '../../contexts/followUpSheets';
import { LIST_NAMES, type ListName } from '../../domain/followUps/lists';
import type { FollowUp } from '../../domain/records';
import type { Channel } from '../../domain/vocabulary';
import { useScreenParams } from '../../hooks/useAppNavigation';
import { useFollowUpLists } from '../../hooks/useFollowUpLists';
import { useFollowUpSheets } from '../../hooks/useFollowUpSheets';
import { useSyncNow } from '../../hooks/useSyncNow';
import { SPACE } from '../../utils/designTokens';
import type { ScreenParams } from '../../utils/screenParams';
import { ReminderPermissionBanner } from '../reminders/ReminderPermissionBanner';
import { StaffFilter } from '../shared/StaffFilter';
import { DoneRow } from './list/DoneRow';
import { FollowUpRow } from './list/FollowUpRow';
import { ListFilters } from './list/ListFilters';
import { DayHeading, DoneFold, EmptyList, NoNextStepLink } from './list/ListFurniture';
import { listItems, type ListItem } from './list/listItems';

const kindOf = ({ status }: ListItem): string => status;

/** Gives way to the bar that offers the next one due. */
function ScheduleAction(): ReactElement | null {
  const { t } = useTranslation('followUps');
  const { schedule } = useFollowUpSheets();
  return useOpenSheets(state => state.justSaved) ? null : <FloatingAction label={t('schedule')} onPress={schedule} />;
}

export function FollowUpsScreen(): ReactElement {
  const { t } = useTranslation('followUps');
  const { setParams } = useNavigation<{ setParams: (params: ScreenParams['FollowUps']) => void }>();
  const { list = 'today', staffId } = useScreenParams('FollowUps') ?? {};
  const syncNow = useSyncNow();
  const [filtering, setFiltering] = useState(false);
  const [search, setSearch] = useState('');
  const [channel, setChannel] = useState<Channel>();
  const [showsDone, setShowsDone] = useState(false);
  const [selection, setSelection] = useState<ReadonlySet<string> | null>(null);
  const lists = useFollowUpLists({ search, channel, staffId });
  const items = useMemo(() => listItems(list, lists, showsDone), [list, lists, showsDone]);
  const selected = selection ? lists[list].filter(({ id }) => selection.has(id)) : [];
  const filtered = !!(search || channel);

  const openList = useCallback(
    (name: ListName) => {
      setSelection(null);
      setParams({ list: name });
    },
    [setParams]
  );
  const toggle = useCallback((id: string) => {
    setSelection(before => {
      const after = new Set(before);
      return after.delete(id) ? after : after.add(id);
    });
  }, []);
  const toggleFilters = (): void => {
    setFiltering(!filtering);
    setSearch('');
    setChannel(undefined);
  };
  const moveMany = (followUps: readonly FollowUp[]): void => openSheet({ kind: 'moveMany', followUps, onMoved: () => setSelection(null) });

  const renderRow = useCallback(
    (item: ListItem) => {
      if (item.status === 'pending') return <FollowUpRow followUp={item} selected={selection?.has(item.id)} onSelect={toggle} />;
      if (item.status === 'day') return <DayHeading dueAt={item.dueAt} />;
      if (item.status === 'fold') return <DoneFold count={item.count} open={showsDone} onToggle={() => setShowsDone(!showsDone)} />;
      if (item.status === 'empty') return <EmptyList list={list} lists={lists} filtered={filtered} onOpen={openList} />;
      return <DoneRow followUp={item} />;
    },
    [selection, toggle, showsDone, list, lists, filtered, openList]
  );

  const slipped = list === 'overdue' && !selection ? lists.overdue.length : 0;
  return (
    <Page
      fixed
      title={t('title')}
      actions={
        <Row gap="none">
          <StaffFilter value={staffId} onChange={id => setParams({ staffId: id })} />
          <IconButton
            icon={filtering ? 'search-off' : 'search'}
            label={t(filtering ? 'filter.close' : 'filter.open')}
            onPress={toggleFilters}
          />
          <IconButton
            icon={selection ? 'close' : 'checklist'}
            label={t(selection ? 'selection.stop' : 'selection.start')}
            onPress={() => setSelection(selection ? null : new Set())}
          />
        </Row>
      }
      top={
        <>
          <SegmentedTabs
            label={t('lists.label')}
            tabs={LIST_NAMES.map(name => ({
              value: name,
              label: t(`lists.${name}`),
              count: lists[name].length,
              alarming: name === 'overdue',
            }))}
            value={list}
            onChange={openList}
          />
          {filtering && <ListFilters channel={channel} onChannel={setChannel} onSearch={setSearch} />}
        </>
      }
      footer={
        selection && (
          <Row wrap>
            <ActionButton
              grow
              variant="outlined"
              label={t('selection.all')}
              onPress={() => setSelection(new Set(lists[list].map(({ id }) => id)))}
            />
            <ActionButton
              grow
              label={t('selection.move', { count: selected.length })}
              disabled={!selected.length}
              onPress={() => moveMany(selected)}
            />
          </Row>
        )
      }
    >
      <RecordList
        items={items}
        listKey={[list, staffId, channel, search].join()}
        renderRow={renderRow}
        getItemType={kindOf}
        onRefresh={syncNow}
        header={
          <Column style={styles.header}>
            <ReminderPermissionBanner />
            <NoNextStepLink staffId={staffId} />
            {slipped > 0 && (
              <Notice
                icon="history"
                message={t('moveAll.message', { count: slipped })}
                action={{ label: t('moveAll.action'), onPress: () => moveMany(lists.overdue) }}
              />
            )}
          </Column>
        }
      />
      {!selection && <ScheduleAction />}
    </Page>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACE.sm } });
