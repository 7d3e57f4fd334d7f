import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { Fact } from '../../../components/Fact';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { Panel } from '../../../components/Panel';
import { Row } from '../../../components/Stack';
import type { Subject } from '../../../contexts/followUpSheets';
import { useAmountFormat } from '../../../hooks/useAmountFormat';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useToday } from '../../../hooks/useClock';
import { useContact } from '../../../hooks/useContact';
import { useFollowUpSheets } from '../../../hooks/useFollowUpSheets';
import { useHasWhatsApp } from '../../../hooks/useReachOut';
import { useShowroomReader } from '../../../hooks/useShowroomReader';
import { lastContactText, planText, quotationText } from '../../../utils/followUpText';

const WAY_ICONS = { call: 'call', sms: 'sms', whatsapp: 'chat' } as const;

/** Everything about one pending follow-up, and all that can be done with it. A tapped reminder opens this. */
export function DetailSheet({ followUp, customer, onClose }: Subject & { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['followUps', 'common']);
  const sheets = useFollowUpSheets();
  const contact = useContact();
  const { open } = useAppNavigation();
  const today = useToday();
  const showMoney = useAmountFormat();
  const { projects, quotations, staff, me } = useShowroomReader()();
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
        <Fact label={t('detail.purpose')} value={followUp.purpose} />
        <Fact label={t('detail.phone')} value={customer.phone} />
        <Fact label={t('detail.project')} value={projects.get(followUp.projectId ?? '')?.name} />
        <Fact label={t('plan.assignee')} value={assignedUserId === me.id ? null : staff.get(assignedUserId)?.name} />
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
