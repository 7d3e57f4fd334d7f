import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { Banner } from '../../../components/Banner';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { Row } from '../../../components/Stack';
import type { Quotation } from '../../../domain/records';
import type { LostReason } from '../../../domain/vocabulary';
import { useSaveWithHaptic } from '../../../hooks/followUps/useFollowUpSaves';
import { useLocalAction } from '../../../hooks/forms/useAsyncAction';
import { showToast } from '../../../stores/feedback';
import { quotationReference } from '../../../utils/quotationLabels';
import { LostReasonChips } from './LostReasonChips';

interface RejectSheetProps {
  quotation: Quotation;
  onAnswer: (isRejected: boolean) => void;
  onClose: () => void;
}

export function RejectSheet({ quotation, onAnswer, onClose }: RejectSheetProps): ReactElement {
  const { t } = useTranslation(['quotations', 'common']);
  const save = useSaveWithHaptic();
  const { run, failure } = useLocalAction();
  const [lostReason, setLostReason] = useState<LostReason | null>(null);
  const reference = quotationReference(quotation);
  const answer = (isRejected: boolean): void => {
    onClose();
    onAnswer(isRejected);
  };
  const reject = async (): Promise<void> => {
    await save([{ kind: 'quotations', action: 'patch', id: quotation.id, body: { status: 'rejected', lostReason } }]);
    showToast({ message: t('decide.rejected.done', { reference }) });
    answer(true);
  };
  return (
    <BottomSheet
      title={t('decide.rejected.title', { reference })}
      subtitle={t('decide.final')}
      onClose={() => answer(false)}
      footer={
        <Row wrap>
          <ActionButton grow variant="outlined" label={t('common:cancel')} onPress={() => answer(false)} />
          <ActionButton grow variant="danger" label={t('decide.rejected.confirm')} onPress={() => run(reject)} />
        </Row>
      }
    >
      <Banner tone="danger" message={failure} />
      <LostReasonChips value={lostReason} onChange={setLostReason} />
    </BottomSheet>
  );
}
