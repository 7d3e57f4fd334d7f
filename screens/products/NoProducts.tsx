import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { isOwner } from '../../domain/access';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';

export function NoProducts({ searching }: { searching: boolean }): ReactElement {
  const { t } = useTranslation('products');
  const owner = useLocalRecords(localRecords => isOwner(localRecords.me));
  if (searching) return <EmptyState icon="search-off" title={t('noMatch.title')} message={t('noMatch.message')} />;
  return <EmptyState icon="grid-view" title={t('empty.title')} message={t(owner ? 'empty.owner' : 'empty.staff')} />;
}
