import { useMemo } from 'react';
import { asDay } from '../../domain/days';
import { statusOn } from '../../domain/quotationStatus';
import type { Quotation } from '../../domain/records';
import { i18next } from '../../locales/i18n';
import { confirm, showToast, toastFailure } from '../../stores/feedback';
import { openSheet } from '../../stores/followUpSheets';
import { newId } from '../../utils/newId';
import { quotationReference } from '../../utils/quotationLabels';
import { useSaveWithHaptic } from '../followUps/useFollowUpSaves';

export type Decision = 'accepted' | 'rejected';

const finalWords = ({ projectId }: Quotation): string => i18next.t(projectId ? 'quotations:decide.finalAndWon' : 'quotations:decide.final');

const askToReject = (quotation: Quotation): Promise<string | null> =>
  new Promise(resolve => openSheet({ kind: 'reject', quotation, onAnswer: isRejected => resolve(isRejected ? quotation.id : null) }));

/**
 * Asks, saves, and resolves with the id of the decided quotation, or null. Accepting an expired one renews it, so the id
 * is then its next version's. A failed save is shown to the user.
 */
export function useQuotationDecision(): (quotation: Quotation, decision: Decision) => Promise<string | null> {
  const save = useSaveWithHaptic();
  return useMemo(() => {
    async function accept(quotation: Quotation): Promise<string | null> {
      const reference = quotationReference(quotation);
      const title = i18next.t('quotations:decide.accepted.title', { reference });
      if (!(await confirm({ title, message: finalWords(quotation), confirmLabel: i18next.t('quotations:decide.accepted.confirm') })))
        return null;
      await save([{ kind: 'quotations', action: 'patch', id: quotation.id, body: { status: 'accepted' } }]);
      showToast({ message: i18next.t('quotations:decide.accepted.done', { reference }) });
      return quotation.id;
    }

    async function renew(quotation: Quotation): Promise<string | null> {
      const words = { quotation: quotationReference(quotation), version: quotation.version + 1 };
      const confirmed = await confirm({
        title: i18next.t('followUps:closeInquiry.renewTitle', words),
        message: `${i18next.t('followUps:closeInquiry.renews', words)} ${finalWords(quotation)}`,
        confirmLabel: i18next.t('followUps:closeInquiry.renew'),
      });
      if (!confirmed) return null;
      const id = newId();
      await save([{ kind: 'quotations', action: 'renew', id: quotation.id, body: { id } }]);
      showToast({ message: i18next.t('followUps:closeInquiry.renewed', words) });
      return id;
    }

    return (quotation, decision) => {
      if (decision === 'rejected') return askToReject(quotation);
      return (statusOn(quotation, asDay(new Date())) === 'expired' ? renew : accept)(quotation).catch((error: unknown) => {
        toastFailure(error);
        return null;
      });
    };
  }, [save]);
}
