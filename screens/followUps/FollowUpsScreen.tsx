import { useCallback, useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Banner } from '../../components/Banner';
import { Page } from '../../components/Page';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { Row } from '../../components/Stack';
import { isOwner } from '../../domain/access';
import { LIST_NAMES, type ListName } from '../../domain/followUps/lists';
import type { FollowUp } from '../../domain/records';
import type { Channel } from '../../domain/vocabulary';
import { useScreenParams } from '../../hooks/app/useAppNavigation';
import { useFollowUpLists } from '../../hooks/followUps/useFollowUpLists';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { openSheet } from '../../stores/followUpSheets';
import { StaffFilter } from '../shared/StaffFilter';
import { ClosedDayOffer } from './list/ClosedDayOffer';
import { FollowUpList } from './list/FollowUpList';
import { ListActions } from './list/ListActions';
import { ListFilters } from './list/ListFilters';

/** Below this width, the title leaves no room for an owner's staff filter. */
const ROOMY_HEADER = 380;

export function FollowUpsScreen(): ReactElement {
  const { t } = useTranslation('followUps');
  const params = useScreenParams('FollowUps');
  const [list, setList] = useState<ListName>(params?.list ?? 'today');
  const [staffId, setStaffId] = useState(params?.staffId);
  const [onlyDone, setOnlyDone] = useState(!!params?.done);
  const [filtering, setFiltering] = useState(false);
  const [search, setSearch] = useState('');
  const [channel, setChannel] = useState<Channel>();
  const [selection, setSelection] = useState<ReadonlySet<string> | null>(null);
  const lists = useFollowUpLists({ search, channel: useDeferredValue(channel), staffId: useDeferredValue(staffId), onlyDone });
  const isSalesperson = useLocalRecords(({ me }) => !isOwner(me));
  const { width, fontScale } = useWindowDimensions();
  const isRoomy = width / fontScale >= ROOMY_HEADER;
  const selected = selection ? lists[list].filter(({ id }) => selection.has(id)) : [];

  const openList = useCallback((name: ListName) => {
    setSelection(null);
    setOnlyDone(false);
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
    setOnlyDone(!!params.done);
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
  const select = useCallback((isOn: boolean) => {
    setOnlyDone(false);
    setSelection(isOn ? new Set() : null);
  }, []);
  const staffFilter = <StaffFilter value={staffId} onChange={setStaffId} />;
  const showAll = (clear: () => void): { label: string; onPress: () => void } => ({ label: t('filter.showAll'), onPress: clear });

  return (
    <Page
      fixed
      title={t('title')}
      actions={
        <Row gap="none">
          {isRoomy && staffFilter}
          <ListActions filtering={filtering} selecting={!!selection} onFiltering={showFilters} onSelecting={select} />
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
          {!isRoomy && staffFilter}
          {filtering && <ListFilters channel={channel} onChannel={setChannel} onSearch={setSearch} />}
          {onlyDone && <Banner icon="filter-list" message={t('filter.onlyDone')} action={showAll(() => setOnlyDone(false))} />}
          {isSalesperson && !!staffId && !onlyDone && (
            <Banner icon="filter-list" message={t('filter.onlyOwn')} action={showAll(() => setStaffId(undefined))} />
          )}
          <ClosedDayOffer />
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
    </Page>
  );
}
