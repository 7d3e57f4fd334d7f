import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useLocalRecordsReader } from '../../hooks/records/useLocalRecords';
import { useRefusedWriteActions, versionToRevise, type RefusedWrite } from '../../hooks/sync/useUnsentWrites';
import { confirm, showToast } from '../../stores/feedback';
import { ownerNoteText } from './describeWrite';

type RefusalAction = (item: RefusedWrite) => Promise<void>;

export type RefusalActions = Record<'openExisting' | 'sendToOwner' | 'keepAsRevision' | 'retry' | 'discard', RefusalAction>;

/** The customer whom a refused new customer turned out to be, if this user may see them. */
export const existingCustomerId = ({ refused: { write, refusal } }: RefusedWrite): string | undefined =>
  write.action === 'create' ? refusal?.answer.existingId : undefined;

/** `RefusedWriteActions` with the dialog, toast or navigation that goes with each. */
export function useRefusalActions(): RefusalActions {
  const { t } = useTranslation(['sync', 'common']);
  const refusedWriteActions = useRefusedWriteActions();
  const readLocalRecords = useLocalRecordsReader();
  const { open } = useAppNavigation();
  return useMemo(
    () => ({
      retry: item => refusedWriteActions.retry(item),
      async openExisting(item) {
        const id = existingCustomerId(item);
        if (!id) return;
        await refusedWriteActions.moveToExisting(item, id);
        open('CustomerDetail', { id });
      },
      async sendToOwner(item) {
        await refusedWriteActions.sendToOwner(item, ownerNoteText(item, readLocalRecords()));
        showToast({ message: t('sentToOwner') });
      },
      async keepAsRevision(item) {
        const latest = versionToRevise(item, readLocalRecords());
        if (latest) open('QuotationPreview', { id: await refusedWriteActions.keepAsRevision(item, latest) });
      },
      async discard(item) {
        const [{ subject }, count] = [item.refused, item.held.length];
        const message = count ? t('discard.withHeld', { subject, count }) : t('discard.message', { subject });
        if (await confirm({ title: t('discard.title'), message, confirmLabel: t('common:discard'), destructive: true }))
          await refusedWriteActions.discard(item);
      },
    }),
    [refusedWriteActions, open, readLocalRecords, t]
  );
}
