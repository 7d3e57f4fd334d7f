import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Section } from '../../components/Panel';
import { Row } from '../../components/Stack';
import { pendingOf } from '../../domain/followUps/customerRecords';
import type { Customer } from '../../domain/records';
import { useFollowUpSheets } from '../../hooks/followUps/useFollowUpSheets';
import { useCanRecordOrder } from '../../hooks/followUps/useCloseInquiryForm';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { FollowUpRow } from './list/FollowUpRow';

/** What is planned with one customer, and the ways to plan more. */
export function CustomerFollowUps({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation('followUps');
  const customerId = customer.id;
  const { schedule, logContact, recordOrder } = useFollowUpSheets();
  const followUps = useLocalRecords(localRecords => localRecords.followUps);
  const pending = useMemo(() => pendingOf(followUps, customerId), [followUps, customerId]);
  const record = useCanRecordOrder(customer) ? { label: t('closeInquiry.record'), onPress: () => recordOrder(customerId) } : undefined;
  return (
    <Section title={t('title')}>
      {customer.hasUnrecordedOrder && <Banner tone="warning" message={t('closeInquiry.unrecorded')} action={record} />}
      {pending.map(followUp => (
        <FollowUpRow dated key={followUp.id} followUp={followUp} />
      ))}
      {!pending.length && <AppText color="muted">{t('timeline.nonePending')}</AppText>}
      <Row wrap>
        <ActionButton grow variant="tonal" icon="event" label={t('schedule')} onPress={() => schedule({ customerId })} />
        <ActionButton grow variant="outlined" icon="edit-note" label={t('logContact')} onPress={() => logContact(customerId)} />
      </Row>
    </Section>
  );
}
