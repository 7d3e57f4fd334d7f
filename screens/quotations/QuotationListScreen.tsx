import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { FloatingAction } from '../../components/FloatingAction';
import { Banner } from '../../components/Banner';
import { Page } from '../../components/Page';
import { RecordList } from '../../components/RecordList';
import { Spinner } from '../../components/RemoteStatus';
import { SearchField } from '../../components/SearchField';
import { Row } from '../../components/Stack';
import { isOwner } from '../../domain/access';
import type { Quotation } from '../../domain/records';
import { QUOTATION_STATUSES } from '../../domain/vocabulary';
import { useAppNavigation, useScreenParams } from '../../hooks/app/useAppNavigation';
import { useReassignedQuotationCount } from '../../hooks/dashboard/useReassignedQuotationCount';
import { useQuotationList } from '../../hooks/quotations/useQuotationList';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { useSyncNow } from '../../hooks/sync/useSyncState';
import { failureMessage, Unreachable } from '../../utils/failures';
import type { ScreenParams } from '../../utils/screenParams/screens';
import { StaffFilter } from '../shared/StaffFilter';
import { QuotationRow } from './QuotationRow';

const NO_FILTERS = { status: undefined, thisMonth: undefined, staffId: undefined };

const renderRow = (quotation: Quotation): ReactElement => <QuotationRow quotation={quotation} />;

export function QuotationListScreen(): ReactElement {
  const { t } = useTranslation(['quotations', 'common']);
  const navigation = useAppNavigation();
  // The filters live in the route, so that a dashboard tile can set them.
  const { setParams } = useNavigation<NavigationProp<ScreenParams, 'Quotations'>>();
  const { status, thisMonth, staffId } = useScreenParams('Quotations') ?? {};
  const [search, setSearch] = useState('');
  const owner = useLocalRecords(({ me }) => isOwner(me));
  const { items, isComplete, isFetching, error, loadMore, reload } = useQuotationList({ status, thisMonth, staffId }, search.trim());
  const withColleagues = useReassignedQuotationCount({ status, thisMonth, staffId });
  const syncNow = useSyncNow();
  const statuses = QUOTATION_STATUSES.map(value => ({ value, label: t(`common:quotationStatus.${value}`) }));
  const retry = { label: t('common:retry'), onPress: reload };

  const filters = (
    <>
      <SearchField label={t('list.search')} onSearch={setSearch} />
      <ChipGroup
        scrolls
        hideLabel
        label={t('list.status')}
        options={[{ value: undefined, label: t('list.anyStatus') }, ...statuses]}
        value={status}
        onChange={chosen => setParams({ status: chosen })}
      />
      <Row wrap>
        <Chip icon="event" label={t('list.thisMonth')} chosen={!!thisMonth} onPress={() => setParams({ thisMonth: !thisMonth })} />
        {!owner && !!staffId && <Chip chosen icon="close" label={t('list.mine')} onPress={() => setParams({ staffId: undefined })} />}
        {isComplete && items.length > 0 && (
          <AppText variant="detail" color="muted">
            {t('list.count', { count: items.length })}
          </AppText>
        )}
      </Row>
      {withColleagues > 0 && !search && <Banner tone="muted" message={t('list.withColleagues', { count: withColleagues })} />}
      {error instanceof Unreachable ? (
        <Banner tone="muted" icon="cloud-off" message={t('list.partial')} action={retry} />
      ) : (
        !!error && <Banner tone="danger" message={failureMessage(error)} action={retry} />
      )}
    </>
  );

  const nothing =
    status || thisMonth || staffId ? (
      <EmptyState
        icon="filter-list"
        title={t('list.noMatch.title')}
        action={{ label: t('list.noMatch.action'), onPress: () => setParams(NO_FILTERS) }}
      />
    ) : search.trim() ? (
      <EmptyState icon="search-off" title={t('list.noMatch.title')} message={t('list.noMatch.message')} />
    ) : (
      <EmptyState icon="request-quote" title={t('list.empty.title')} message={t('list.empty.message')} />
    );

  return (
    <Page
      fixed
      title={t('common:tabs.Quotations')}
      busy={isFetching}
      actions={<StaffFilter value={staffId} onChange={chosen => setParams({ staffId: chosen })} />}
      top={filters}
    >
      <RecordList
        listKey={`${status} ${thisMonth} ${staffId} ${search}`}
        items={items}
        renderRow={renderRow}
        empty={isComplete || error ? nothing : <Spinner alone />}
        onEndReached={loadMore}
        onRefresh={() => Promise.all([syncNow(), reload()])}
      />
      <FloatingAction label={t('list.add')} onPress={() => navigation.open('QuotationEditor')} />
    </Page>
  );
}
