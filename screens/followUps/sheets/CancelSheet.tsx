import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { Banner } from '../../../components/Banner';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { Row } from '../../../components/Stack';
import { TextField } from '../../../components/TextField';
import { cancellationRequest } from '../../../domain/requests/followUpRequests';
import { useFollowUpSaves } from '../../../hooks/followUps/useFollowUpSaves';
import { useSheetForm } from '../../../hooks/followUps/useSheetForm';
import { useFormSubmit } from '../../../hooks/forms/useFormSubmit';
import type { FollowUpWithCustomer } from '../../../stores/followUpSheets';
import { joinWithDots } from '../../../utils/displayFormats';
import { planText } from '../../../utils/followUpText';

export function CancelSheet({ followUp, customer, onClose }: FollowUpWithCustomer & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('followUps');
  const { cancel } = useFollowUpSaves();
  const { form, text, hasErrors, forget } = useSheetForm(cancellationRequest, { reason: '' }, { key: `cancellation:${followUp.id}` });
  const { submit, failure } = useFormSubmit(form, ({ reason }) => cancel([followUp], reason).then(forget).then(onClose));
  return (
    <BottomSheet
      title={t('cancelling.title')}
      subtitle={joinWithDots(customer.name, planText(followUp))}
      onClose={onClose}
      footer={
        <Row wrap>
          <ActionButton grow variant="outlined" label={t('cancelling.keep')} onPress={onClose} />
          <ActionButton grow variant="danger" label={t('cancelling.open')} disabled={hasErrors} onPress={submit} />
        </Row>
      }
    >
      <Banner tone="danger" message={failure} />
      <TextField multiline label={t('cancelling.reason')} {...text('reason')} />
    </BottomSheet>
  );
}
