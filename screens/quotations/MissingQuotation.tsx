import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { RemoteStatus } from '../../components/RemoteStatus';
import { Refusal } from '../../domain/Refusal';

/** Stands in for a quotation that is still on its way, cannot be fetched, or is gone. */
export function MissingQuotation({ isFetching, error }: { isFetching?: boolean; error?: unknown }): ReactElement {
  const { t } = useTranslation('quotations');
  const isGone = error ? error instanceof Refusal && error.status === 404 : !isFetching;
  return (
    <Page title={t('document.heading')}>
      {isGone ? (
        <EmptyState icon="search-off" title={t('missing.title')} message={t('missing.message')} />
      ) : (
        <RemoteStatus data={null} error={error} />
      )}
    </Page>
  );
}
