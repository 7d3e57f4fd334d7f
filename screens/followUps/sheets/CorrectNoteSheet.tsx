import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { Banner } from '../../../components/Banner';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { TextField } from '../../../components/TextField';
import { completionsOf, namedCompletion } from '../../../domain/followUps/transitions';
import { completionRequest } from '../../../domain/requests/followUpRequests';
import { RuleError } from '../../../domain/RuleError';
import { useSaveWithHaptic } from '../../../hooks/followUps/useFollowUpSaves';
import { useSheetForm } from '../../../hooks/followUps/useSheetForm';
import { useFormSubmit } from '../../../hooks/forms/useFormSubmit';
import { useCloseGuard } from '../../../hooks/forms/useLeaveGuard';
import { useLocalRecordsReader } from '../../../hooks/records/useLocalRecords';
import type { NoteToCorrect } from '../../../stores/followUpSheets';

const TEXTS = completionRequest.pick({ outcome: true });

export function CorrectNoteSheet({ followUpId: id, completedAt, note, onClose }: NoteToCorrect & { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['followUps', 'common']);
  const [save, read] = [useSaveWithHaptic(), useLocalRecordsReader()];
  const { form, values, text, hasErrors } = useSheetForm(TEXTS, { outcome: note });
  const isChanged = values.outcome.trim() !== note;
  const { submit, failure } = useFormSubmit(form, async ({ outcome }) => {
    const followUp = read().followUps.get(id);
    if (!followUp || !namedCompletion(completionsOf(followUp), completedAt)) throw new RuleError('status', t('timeline.correctTooLate'));
    if (isChanged) await save([{ kind: 'followUps', action: 'patch', id, body: { outcome, completedAt } }]);
    onClose();
  });
  const leave = useCloseGuard(isChanged, onClose);
  return (
    <BottomSheet
      title={t('timeline.correctTitle')}
      onClose={leave}
      footer={<ActionButton label={t('common:save')} disabled={hasErrors} onPress={submit} />}
    >
      <Banner tone="danger" message={failure} />
      <TextField multiline autoFocus label={t('completion.note')} hint={t('timeline.correctHint')} {...text('outcome')} />
    </BottomSheet>
  );
}
