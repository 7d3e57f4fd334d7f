import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';

/** For a screen whose record was deleted, or given to a colleague, while it was open. */
export function RecordGone({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Page title={title}>
      <EmptyState icon="search-off" title={message} message={useTranslation('customers').t('goneReason')} />
    </Page>
  );
}
