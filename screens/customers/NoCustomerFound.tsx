import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { useCustomerMatches } from '../../hooks/search/useCustomerMatches';

/** Says "No customer found" only when no filter is hiding one. */
export function NoCustomerFound({ search, onClearFilters }: { search: string; onClearFilters: () => void }): ReactElement {
  const { t } = useTranslation('customers');
  const count = useCustomerMatches(search, 'all').length;
  if (!count) return <EmptyState icon="search-off" title={t('noMatch.title')} message={t('noMatch.message')} />;
  return (
    <EmptyState
      icon="filter-list"
      title={t('filteredOut.title', { count })}
      action={{ label: t('filteredOut.action'), onPress: onClearFilters }}
    />
  );
}
