// Some duplicates show only on the server, whose refusal arrives after the form has closed. It is shown where the user then is.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/Page';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useUnsentWork, type StuckWrite } from '../../hooks/useUnsentWork';
import { RecordGone } from '../shared/RecordGone';
import { FixSheet } from '../sync/FixSheet';
import { StuckWriteCard } from '../sync/StuckWriteCard';

const useRefusal = (id: string): StuckWrite | undefined => useUnsentWork().stuck.find(({ refused }) => refused.write.id === id);

export function RefusedChange({ customerId }: { customerId: string }): ReactElement | null {
  const stuck = useRefusal(customerId);
  const [fixing, setFixing] = useState<StuckWrite | null>(null);
  if (!stuck) return null;
  return (
    <>
      <StuckWriteCard stuck={stuck} onFix={setFixing} />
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
