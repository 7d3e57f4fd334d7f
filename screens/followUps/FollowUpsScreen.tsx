import { memo, useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { FloatingAction } from '../../components/FloatingAction';
import { IconButton } from '../../components/IconButton';
import { Page } from '../../components/Page';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { Row } from '../../components/Stack';
import { useAfterPaint } from '../../components/useAfterPaint';
import { LIST_NAMES, type ListName } from '../../domain/followUps/lists';
import type { FollowUp } from '../../domain/records';
import type { Channel } from '../../domain/vocabulary';
import { useScreenParams } from '../../hooks/app/useAppNavigation';
import { useFollowUpLists } from '../../hooks/followUps/useFollowUpLists';
import { useFollowUpSheets } from '../../hooks/followUps/useFollowUpSheets';
import { openSheet, useOpenSheets } from '../../stores/followUpSheets';
import { StaffFilter } from '../shared/StaffFilter';
import { FollowUpList } from './list/FollowUpList';
import { ListFilters } from './list/ListFilters';

/** Gives way to the bar that offers the next one due. */
const ScheduleAction = memo(function ScheduleAction(): ReactElement | null {
  const { t } = useTranslation('followUps');
  const { schedule } = useFollowUpSheets();
  return useOpenSheets(state => !!state.justSaved) ? null : <FloatingAction label={t('schedule')} onPress={schedule} />;
});

export function FollowUpsScreen(): ReactElement {
  const { t } = useTranslation('followUps');
  const params = useScreenParams('FollowUps');
  const [list, setList] = useState<ListName>(params?.list ?? 'today');
  const [staffId, setStaffId] = useState(params?.staffId);
  const [filtering, setFiltering] = useState(false);
  const [search, setSearch] = useState('');
  const [channel, setChannel] = useState<Channel>();
  const [selection, setSelection] = useState<ReadonlySet<string> | null>(null);
  const lists = useFollowUpLists({ search, channel: useAfterPaint(channel), staffId: useAfterPaint(staffId) });
  const selected = selection ? lists[list].filter(({ id }) => selection.has(id)) : [];

  const openList = useCallback((name: ListName) => {
    setSelection(null);
    setList(name);
  }, []);
  const showFilters = useCallback((shown: boolean) => {
    setFiltering(shown);
    setSearch('');
    setChannel(undefined);
  }, []);
  // A dashboard tile or a reminder opens exactly the list that it counted.
  useEffect(() => {
    if (!params) return;
    openList(params.list ?? 'today');
    setStaffId(params.staffId);
    showFilters(false);
  }, [params, openList, showFilters]);
  const toggle = useCallback((id: string) => {
    setSelection(before => {
      const after = new Set(before);
      return after.delete(id) ? after : after.add(id);
    });
  }, []);
  const moveMany = useCallback(
    (followUps: readonly FollowUp[]) => openSheet({ kind: 'moveMany', followUps, onMoved: () => setSelection(null) }),
    []
  );
  const selecting = !!selection;
  const actions = useMemo(
    () => (
      <Row gap="none">
        <StaffFilter value={staffId} onChange={setStaffId} />
        <IconButton
          icon={filtering ? 'search-off' : 'search'}
          label={t(filtering ? 'filter.close' : 'filter.open')}
          onPress={() => showFilters(!filtering)}
        />
        <IconButton
          icon={selecting ? 'close' : 'checklist'}
          label={t(selecting ? 'selection.stop' : 'selection.start')}
          onPress={() => setSelection(selecting ? null : new Set())}
        />
      </Row>
    ),
    [t, staffId, filtering, selecting, showFilters]
  );

  return (
    <Page
      fixed
      title={t('title')}
      actions={actions}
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
      {LIST_NAMES.map(name => (
        <FollowUpList
          key={name}
          list={name}
          inView={name === list}
          lists={lists}
          selection={selection}
          onSelect={toggle}
          onOpen={openList}
          onMoveAll={moveMany}
        />
      ))}
      {!selection && <ScheduleAction />}
    </Page>
  );
}
