import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { FloatingAction } from '../../components/FloatingAction';
import { Page } from '../../components/Page';
import { RecordList } from '../../components/RecordList';
import { SearchField } from '../../components/SearchField';
import { CUSTOMER_VIEWS, type CustomerView } from '../../domain/listFilters';
import type { Customer } from '../../domain/records';
import { useAppNavigation, useScreenParams } from '../../hooks/app/useAppNavigation';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { useCustomerMatches } from '../../hooks/search/useCustomerMatches';
import { ListCount } from '../shared/ListCount';
import { StaffFilter } from '../shared/StaffFilter';
import { CustomerRow } from './CustomerRow';
import { NoCustomerFound } from './NoCustomerFound';

const renderRow = (customer: Customer): ReactElement => <CustomerRow customer={customer} />;

export function CustomerListScreen(): ReactElement {
  const { t } = useTranslation('customers');
  const { open } = useAppNavigation();
  const params = useScreenParams('Customers');
  const [view, setView] = useState<CustomerView>(params?.openInquiry ? 'open' : 'all');
  const [staffId, setStaffId] = useState(params?.staffId);
  const [search, setSearch] = useState('');
  const hasCustomers = useLocalRecords(localRecords => localRecords.customers.size > 0);
  const customers = useCustomerMatches(search, view, staffId);
  const add = { label: t('add'), onPress: () => open('CustomerForm', customers.length ? undefined : { searched: search }) };
  const clearFilters = (): void => {
    setView('all');
    setStaffId(undefined);
  };

  if (!hasCustomers) {
    return (
      <Page title={t('title')}>
        <EmptyState icon="people-outline" title={t('empty.title')} message={t('empty.message')} action={add} />
      </Page>
    );
  }
  return (
    <Page
      fixed
      title={t('title')}
      actions={<StaffFilter value={staffId} onChange={setStaffId} />}
      top={
        <>
          <SearchField label={t('search')} onSearch={setSearch} />
          <ChipGroup
            scrolls
            hideLabel
            label={t('show.label')}
            options={CUSTOMER_VIEWS.map(value => ({ value, label: t(`show.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </>
      }
    >
      <RecordList
        items={customers}
        listKey={`${view} ${staffId} ${search}`}
        renderRow={renderRow}
        header={customers.length ? <ListCount text={t('count', { count: customers.length })} /> : undefined}
        empty={<NoCustomerFound search={search} onClearFilters={clearFilters} />}
      />
      <FloatingAction {...add} />
    </Page>
  );
}
