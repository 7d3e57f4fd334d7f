import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { Notice } from '../../../components/Notice';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { Row } from '../../../components/Stack';
import { TextField } from '../../../components/TextField';
import { cancellationRequest } from '../../../domain/requests/followUpRequests';
import { useFollowUpSaves } from '../../../hooks/followUps/useFollowUpSaves';
import { useLocalAction } from '../../../hooks/forms/useAsyncAction';
import { usePersistedForm } from '../../../hooks/forms/usePersistedForm';
import type { Subject } from '../../../stores/followUpSheets';
import { joinWithDots } from '../../../utils/displayFormats';
import { planText } from '../../../utils/followUpText';
import { checkedText } from './checkedText';

export function CancelSheet({ followUp, customer, onClose }: Subject & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('followUps');
  const { cancel } = useFollowUpSaves();
  const { run, failure } = useLocalAction();
  const [typed, type, forget] = usePersistedForm(`cancellation:${followUp.id}`, { reason: '' });
  const reason = checkedText(cancellationRequest.shape.reason, typed.reason);
  const confirm = (): Promise<void> => run(() => cancel([followUp], reason.value).then(forget).then(onClose));
  return (
    <BottomSheet
      title={t('cancelling.title')}
      subtitle={joinWithDots(customer.name, planText(followUp))}
      onClose={onClose}
      footer={
        <Row wrap>
          <ActionButton grow variant="outlined" label={t('cancelling.keep')} onPress={onClose} />
          <ActionButton grow variant="danger" label={t('cancelling.open')} disabled={!!reason.error} onPress={confirm} />
        </Row>
      }
    >
      <Notice tone="danger" message={failure} />
      <TextField
        multiline
        label={t('cancelling.reason')}
        value={typed.reason}
        error={reason.error}
        onChangeText={text => type({ reason: text })}
      />
    </BottomSheet>
  );
}
