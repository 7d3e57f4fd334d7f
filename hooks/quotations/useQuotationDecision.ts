import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Quotation } from '../../domain/records';
import { confirm, showToast, toastFailure } from '../../stores/feedback';
import { quotationReference } from '../../utils/quotationLabels';
import { useSave } from '../records/useUserData';

export type Decision = 'accepted' | 'rejected';

/** Asks, saves, and resolves with the id of the decided quotation, or null. A failed save is shown as a toast. */
export function useQuotationDecision(): (quotation: Quotation, decision: Decision) => Promise<string | null> {
  const { t } = useTranslation('quotations');
  const save = useSave();
  return useCallback(
    async (quotation, decision) => {
      const reference = quotationReference(quotation);
      const confirmed = await confirm({
        title: t(`decide.${decision}.title`, { reference }),
        message: t(decision === 'accepted' && quotation.projectId ? 'decide.finalAndWon' : 'decide.final'),
        confirmLabel: t(`decide.${decision}.confirm`),
        destructive: decision === 'rejected',
      });
      if (!confirmed) return null;
      try {
        await save([{ kind: 'quotations', action: 'patch', id: quotation.id, body: { status: decision } }]);
        showToast({ message: t(`decide.${decision}.done`, { reference }) });
        return quotation.id;
      } catch (error) {
        toastFailure(error);
        return null;
      }
    },
    [save, t]
  );
}
