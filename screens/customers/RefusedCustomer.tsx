// Some duplicates show only on the server, whose refusal arrives after the form has closed. It is shown where the user then is.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/Page';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useUnsentWrites, type RefusedWrite } from '../../hooks/sync/useUnsentWrites';
import { RecordGone } from '../shared/RecordGone';
import { FixSheet } from '../sync/FixSheet';
import { RefusedWriteCard } from '../sync/RefusedWriteCard';

const useRefusal = (id: string): RefusedWrite | undefined => useUnsentWrites().stuck.find(({ refused }) => refused.write.id === id);

export function RefusedChange({ customerId }: { customerId: string }): ReactElement | null {
  const stuck = useRefusal(customerId);
  const [fixing, setFixing] = useState<RefusedWrite | null>(null);
  if (!stuck) return null;
  return (
    <>
      <RefusedWriteCard stuck={stuck} onFix={setFixing} />
      {fixing && <FixSheet stuck={fixing} onClose={() => setFixing(null)} />}
    </>
  );
}

export function MissingCustomer({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('customers');
  const { back } = useAppNavigation();
  const isFocused = useIsFocused();
  const isRefused = !!useRefusal(id);
  const wasRefused = useRef(false);
  // Once the refusal is settled without making this customer, the page has nothing left to show.
  useEffect(() => {
    if (wasRefused.current && !isRefused && isFocused) back();
    wasRefused.current ||= isRefused;
  }, [isRefused, isFocused, back]);
  if (!isRefused) return <RecordGone title={t('one')} message={t('gone')} />;
  return (
    <Page title={t('notSaved')}>
      <RefusedChange customerId={id} />
    </Page>
  );
}
