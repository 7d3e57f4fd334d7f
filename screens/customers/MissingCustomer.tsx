import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/Page';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useRefusedWrite } from '../../hooks/sync/useUnsentWrites';
import { RecordGone } from '../shared/RecordGone';
import { RefusedRecordCard } from '../sync/RefusedRecordCard';

/** Some duplicates show only on the server, whose refusal arrives after the form has closed and takes the customer away. */
export function MissingCustomer({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('customers');
  const { back } = useAppNavigation();
  const isFocused = useIsFocused();
  const isRefused = !!useRefusedWrite(id);
  const wasRefused = useRef(false);
  // Once the refusal is settled without making this customer, the page has nothing left to show.
  useEffect(() => {
    if (wasRefused.current && !isRefused && isFocused) back();
    wasRefused.current ||= isRefused;
  }, [isRefused, isFocused, back]);
  if (!isRefused) return <RecordGone title={t('one')} message={t('gone')} />;
  return (
    <Page title={t('notSaved')}>
      <RefusedRecordCard recordId={id} />
    </Page>
  );
}
