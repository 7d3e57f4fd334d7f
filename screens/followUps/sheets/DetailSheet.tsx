import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { DetailRow } from '../../../components/DetailRow';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { Panel } from '../../../components/Panel';
import { Row } from '../../../components/Stack';
import { useAppNavigation } from '../../../hooks/app/useAppNavigation';
import { useToday } from '../../../hooks/app/useClock';
import { useCallOrMessage } from '../../../hooks/followUps/useCallOrMessage';
import { useFollowUpSheets } from '../../../hooks/followUps/useFollowUpSheets';
import { useHasWhatsApp } from '../../../hooks/followUps/useRowContactButton';
import { useAmountFormat } from '../../../hooks/quotations/useAmountFormat';
import { useLocalRecordsReader } from '../../../hooks/records/useLocalRecords';
import type { Subject } from '../../../stores/followUpSheets';
import { lastContactText, planText, quotationText } from '../../../utils/followUpText';

const WAY_ICONS = { call: 'call', sms: 'sms', whatsapp: 'chat' } as const;

/** Everything about one pending follow-up, and all that can be done with it. A tapped reminder opens this. */
export function DetailSheet({ followUp, customer, onClose }: Subject & { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['followUps', 'common']);
  const sheets = useFollowUpSheets();
  const contact = useCallOrMessage();
  const { open } = useAppNavigation();
  const today = useToday();
  const showMoney = useAmountFormat();
  const { projects, quotations, staff, me } = useLocalRecordsReader()();
  const quotation = quotations.get(followUp.quotationId ?? '');
  const ways = useHasWhatsApp() ? (['call', 'sms', 'whatsapp'] as const) : (['call', 'sms'] as const);
  const lastContact = lastContactText(customer, new Date());
  const { id, assignedUserId } = followUp;
  const leaveFor = (next: () => void) => (): void => {
    onClose();
    next();
  };
  return (
    <BottomSheet
      title={customer.name}
      subtitle={planText(followUp)}
      onClose={onClose}
      footer={
        <>
          <Row wrap>
            {ways.map(way => (
              <ActionButton
                grow
                key={way}
                variant="tonal"
                icon={WAY_ICONS[way]}
                label={t(`contact.${way}`)}
                onPress={leaveFor(() => contact({ customerId: customer.id, followUpId: id }, way))}
              />
            ))}
          </Row>
          <Row wrap>
            <ActionButton grow variant="outlined" icon="update" label={t('move')} onPress={leaveFor(() => sheets.move(id))} />
            <ActionButton grow icon="check" label={t('done')} onPress={leaveFor(() => sheets.complete(id))} />
          </Row>
        </>
      }
    >
      <Panel>
        <DetailRow label={t('detail.purpose')} value={followUp.purpose} />
        <DetailRow label={t('detail.phone')} value={customer.phone} />
        <DetailRow label={t('detail.project')} value={projects.get(followUp.projectId ?? '')?.name} />
        <DetailRow label={t('plan.assignee')} value={assignedUserId === me.id ? null : staff.get(assignedUserId)?.name} />
        {quotation && <AppText>{quotationText(quotation, today, showMoney)}</AppText>}
        {!!lastContact && <AppText color="muted">{[lastContact, customer.lastNote].filter(Boolean).join('\n')}</AppText>}
      </Panel>
      <Row wrap gap="none">
        <ActionButton
          small
          grow
          variant="quiet"
          label={t('detail.openCustomer')}
          onPress={leaveFor(() => open('CustomerDetail', { id: customer.id }))}
        />
        <ActionButton small grow variant="quiet" label={t('common:edit')} onPress={leaveFor(() => sheets.edit(id))} />
        <ActionButton small grow variant="quiet" label={t('cancelling.open')} onPress={leaveFor(() => sheets.cancel(id))} />
      </Row>
    </BottomSheet>
  );
}
