import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { Panel } from '../../../components/Panel';
import { Column, Row } from '../../../components/Stack';
import { useAppNavigation } from '../../../hooks/app/useAppNavigation';
import { useToday } from '../../../hooks/app/useClock';
import { useFetchHistory } from '../../../hooks/followUps/useCustomerHistory';
import { useFollowUpSheets } from '../../../hooks/followUps/useFollowUpSheets';
import { useAssigneeText } from '../../../hooks/followUps/useFollowUpLabels';
import { useAmountFormat } from '../../../hooks/quotations/useAmountFormat';
import { useLocalRecords } from '../../../hooks/records/useLocalRecords';
import { showToast } from '../../../stores/feedback';
import type { FollowUpWithCustomer } from '../../../stores/followUpSheets';
import { directionsLink } from '../../../utils/contactLinks';
import { joinWithDots } from '../../../utils/displayFormats';
import { planText, quotationText } from '../../../utils/followUpText';
import { ContactButtons } from '../ContactButtons';
import { IconTextRow } from './IconTextRow';
import { RecentContacts } from './RecentContacts';

/** Briefs whoever is about to call or visit, with all that can be done. A tapped reminder opens this. */
export function DetailSheet({ followUp, customer, onClose }: FollowUpWithCustomer & { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['followUps', 'common']);
  const sheets = useFollowUpSheets();
  const { open } = useAppNavigation();
  const [today, showMoney] = [useToday(), useAmountFormat()];
  const { id, purpose, ownerNote } = followUp;
  const quotation = useLocalRecords(({ quotations }) => quotations.get(followUp.quotationId ?? ''));
  const project = useLocalRecords(({ projects }) => projects.get(followUp.projectId ?? quotation?.projectId ?? ''));
  useFetchHistory(customer.id);
  const address = followUp.channel === 'visit' && (project?.siteAddress ?? customer.address);
  const otherNumber = customer.otherPhone && joinWithDots(customer.otherPhone, customer.otherPhoneName);
  const leaveFor = (next: () => void) => (): void => {
    onClose();
    next();
  };
  const showDirections = (to: string): Promise<unknown> =>
    openURL(directionsLink(to)).catch(() => showToast({ message: t('detail.noMap') }));
  return (
    <BottomSheet
      title={customer.name}
      subtitle={joinWithDots(planText(followUp), useAssigneeText(followUp.assignedUserId))}
      onClose={onClose}
      footer={
        <>
          <ContactButtons customerId={customer.id} followUpId={id} onChosen={onClose} />
          <Row wrap>
            <ActionButton grow variant="outlined" icon="update" label={t('move')} onPress={leaveFor(() => sheets.move(id))} />
            <ActionButton grow icon="check" label={t('done')} onPress={leaveFor(() => sheets.complete(id))} />
          </Row>
        </>
      }
    >
      {!!purpose && <AppText variant="strong">{purpose}</AppText>}
      <Banner icon="forward-to-inbox" message={ownerNote} />
      {(!!customer.notes || !!customer.lastContactAt) && (
        <Panel>
          <RecentContacts customer={customer} />
          {!!customer.notes && <IconTextRow icon="sticky-note-2" text={customer.notes} />}
        </Panel>
      )}
      <Column gap="none">
        {!!address && (
          <IconTextRow
            icon="place"
            text={address}
            trailing={
              <ActionButton
                small
                variant="tonal"
                icon="directions"
                label={t('detail.directions')}
                onPress={() => showDirections(address)}
              />
            }
          />
        )}
        {quotation && (
          <IconTextRow
            icon="request-quote"
            text={quotationText(quotation, today, showMoney)}
            onPress={leaveFor(() => open('QuotationPreview', { id: quotation.id }))}
          />
        )}
        {project && (
          <IconTextRow
            icon="home-work"
            text={joinWithDots(project.name, t(`common:projectStatus.${project.status}`))}
            onPress={leaveFor(() => open('ProjectDetail', { id: project.id }))}
          />
        )}
        <IconTextRow
          icon="person-outline"
          text={customer.phone}
          trailing={
            <ActionButton
              small
              variant="quiet"
              label={t('detail.openCustomer')}
              onPress={leaveFor(() => open('CustomerDetail', { id: customer.id }))}
            />
          }
        />
        {!!otherNumber && <IconTextRow icon="people-outline" text={otherNumber} />}
      </Column>
      <Row wrap>
        <ActionButton small grow variant="quiet" icon="edit" label={t('common:edit')} onPress={leaveFor(() => sheets.edit(id))} />
        <ActionButton
          small
          grow
          variant="quiet"
          icon="event-busy"
          label={t('cancelling.open')}
          onPress={leaveFor(() => sheets.cancel(id))}
        />
      </Row>
    </BottomSheet>
  );
}
