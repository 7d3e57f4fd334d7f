import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { RecordList } from '../../components/RecordList';
import { StatusPill } from '../../components/StatusPill';
import type { Customer } from '../../domain/records';
import { useCustomerMatches } from '../../hooks/search/useCustomerMatches';

interface CustomerChoicesProps {
  search: string;
  onPick: (customer: Customer) => void;
  onAdd: () => void;
}

export function CustomerChoices({ search, onPick, onAdd }: CustomerChoicesProps): ReactElement {
  const { t } = useTranslation(['common', 'customers']);
  const customers = useCustomerMatches(search, 'all');
  const renderRow = useCallback(
    (customer: Customer) => (
      <ListRow
        title={customer.name}
        subtitle={customer.phone}
        leading={<Avatar name={customer.name} />}
        pills={customer.archived && <StatusPill tone="muted" label={t('customers:archive.pill')} />}
        onPress={() => onPick(customer)}
      />
    ),
    [onPick, t]
  );
  return (
    <RecordList
      items={customers}
      listKey={search}
      renderRow={renderRow}
      empty={
        <EmptyState icon="person-search" title={t('customerPicker.none')} action={{ label: t('customerPicker.add'), onPress: onAdd }} />
      }
    />
  );
}
