import { useCallback } from 'react';
import { followUpsOf, quotationsOf } from '../../domain/followUps/customerRecords';
import { completionsOf, isUndoable, namedCompletion } from '../../domain/followUps/transitions';
import { closesInquiry } from '../../domain/inquiry';
import type { LocalRecords } from '../../domain/LocalRecords';
import type { Completion, FollowUp } from '../../domain/records';
import { i18next } from '../../locales/i18n';
import { showToast, toastFailure } from '../../stores/feedback';
import { setJustSaved, withdrawCloseInquiryQuestion } from '../../stores/followUpSheets';
import { quotationReference } from '../../utils/quotationLabels';
import { useLocalRecordsReader } from '../records/useLocalRecords';
import { useSaveWithHaptic } from './useFollowUpSaves';

export function canUndo(followUps: LocalRecords['followUps'], followUp: FollowUp): boolean {
  return isUndoable(
    followUp,
    followUpsOf(followUps, followUp.customerId).filter(({ previousId }) => previousId === followUp.id)
  );
}

/** An undo does not take back what was decided on the strength of the outcome. */
function staysDecided({ quotations }: LocalRecords, customerId: string, { result, completedAt }: Completion): string[] {
  if (!closesInquiry(result)) return [];
  return quotationsOf(quotations, customerId)
    .filter(({ status, acceptedAt, rejectedAt }) => status !== 'superseded' && (acceptedAt ?? rejectedAt ?? '') >= completedAt)
    .map(quotation => {
      const status = i18next.t(`quotationStatus.${quotation.status}`);
      return i18next.t('followUps:completion.staysDecided', { quotation: quotationReference(quotation), status });
    });
}

/** Takes back the completion that `completedAt` names, and leaves a colleague's standing. */
export function useUndoCompletion(): (followUpId: string, completedAt: string) => void {
  const save = useSaveWithHaptic();
  const read = useLocalRecordsReader();
  return useCallback(
    (id, completedAt) => {
      setJustSaved(null);
      const followUp = read().followUps.get(id);
      const completion = followUp && namedCompletion(completionsOf(followUp), completedAt);
      if (!completion || !canUndo(read().followUps, followUp))
        return showToast({ message: i18next.t('followUps:completion.tooLateToUndo') });
      withdrawCloseInquiryQuestion(id);
      const message = [i18next.t('followUps:completion.undone'), ...staysDecided(read(), followUp.customerId, completion)].join(' ');
      const body = { completedAt: completion.undoInfo.requestedAt };
      save([{ kind: 'followUps', action: 'reopen', id, body }]).then(() => showToast({ message }), toastFailure);
    },
    [save, read]
  );
}
