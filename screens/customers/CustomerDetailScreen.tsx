import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Page } from '../../components/Page';
import { useAppNavigation, useScreenParams } from '../../hooks/app/useAppNavigation';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { ContactButtons } from '../followUps/ContactButtons';
import { CustomerFollowUps } from '../followUps/CustomerFollowUps';
import { CustomerTimeline } from '../followUps/timeline/CustomerTimeline';
import { RefusedRecordCard } from '../sync/RefusedRecordCard';
import { CustomerProjects } from './CustomerProjects';
import { CustomerQuotations } from './CustomerQuotations';
import { CustomerRemoval } from './CustomerRemoval';
import { CustomerSummary } from './CustomerSummary';
import { MissingCustomer } from './MissingCustomer';

export function CustomerDetailScreen(): ReactElement {
  const { t } = useTranslation('customers');
  const { id } = useScreenParams('CustomerDetail');
  const { open } = useAppNavigation();
  const customer = useLocalRecords(localRecords => localRecords.customers.get(id));
  // What lies below the fold waits for the first frame.
  const isPainted = useDeferredValue(true, false);
  if (!customer) return <MissingCustomer id={id} />;
  return (
    <Page
      title={t('one')}
      actions={<IconButton icon="edit" label={t('edit')} onPress={() => open('CustomerForm', { id })} />}
      footer={<ContactButtons prominent customerId={id} />}
    >
      <RefusedRecordCard recordId={id} />
      <CustomerSummary customer={customer} />
      <CustomerFollowUps customer={customer} />
      {isPainted && (
        <>
          <CustomerProjects customerId={id} />
          <CustomerQuotations customerId={id} />
          <CustomerTimeline customerId={id} />
          <CustomerRemoval customer={customer} />
        </>
      )}
    </Page>
  );
}
