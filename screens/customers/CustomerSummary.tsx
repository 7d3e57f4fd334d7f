import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { DetailRow } from '../../components/DetailRow';
import { Panel } from '../../components/Panel';
import { Column, Row } from '../../components/Stack';
import { StatusPill, UnsentPill } from '../../components/StatusPill';
import { isOwner } from '../../domain/access';
import type { Customer } from '../../domain/records';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { fieldNames } from '../../locales/en/validation';
import { writeFieldNames } from '../../locales/en/writes';

export function CustomerSummary({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation('customers');
  const unsent = useLocalRecords(localRecords => localRecords.unsentIds.has(customer.id));
  const assignee = useLocalRecords(({ me, staff }) => (isOwner(me) ? staff.get(customer.assignedUserId)?.name : null));
  return (
    <Panel>
      <Row top gap="ms">
        <Avatar name={customer.name} />
        <Column fill gap="xs">
          <AppText variant="title" heading={2}>
            {customer.name}
          </AppText>
          <Row wrap gap="xs">
            <StatusPill tone="primary" label={t(`type.${customer.type}`)} />
            {customer.archived && <StatusPill tone="muted" label={t('archive.pill')} />}
            {unsent && <UnsentPill />}
          </Row>
        </Column>
      </Row>
      <DetailRow label={fieldNames.phone} value={customer.phone} />
      <DetailRow label={customer.otherPhoneName ?? writeFieldNames.otherPhone} value={customer.otherPhone} />
      <DetailRow label={fieldNames.email} value={customer.email} />
      <DetailRow label={fieldNames.address} value={customer.address} />
      <DetailRow label={fieldNames.source} value={customer.source} />
      <DetailRow label={t('assignedTo')} value={assignee} />
      {!!customer.notes && (
        <Column gap="none">
          <AppText color="muted">{fieldNames.notes}</AppText>
          <AppText selectable>{customer.notes}</AppText>
        </Column>
      )}
    </Panel>
  );
}
