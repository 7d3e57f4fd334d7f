import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useLocalRecordsReader } from '../../hooks/records/useLocalRecords';
import { useRefusedWrites, versionToRevise, type RefusedWrite } from '../../hooks/sync/useUnsentWrites';
import { confirm, showToast } from '../../stores/feedback';
import { ownerNoteText } from './describeWrite';

type RefusalAction = (item: RefusedWrite) => Promise<void>;

export type RefusalActions = Record<'openExisting' | 'sendToOwner' | 'keepAsRevision' | 'retry' | 'discard', RefusalAction>;

/** The customer whom a refused new customer turned out to be, if this user may see them. */
export const existingCustomerId = ({ refused: { write, refusal } }: RefusedWrite): string | undefined =>
  write.action === 'create' ? refusal?.answer.existingId : undefined;

/** What a user can do about a refused write, with the questions and news that go with each. */
export function useRefusalActions(): RefusalActions {
  const { t } = useTranslation(['sync', 'common']);
  const refusedWrites = useRefusedWrites();
  const readLocalRecords = useLocalRecordsReader();
  const { open } = useAppNavigation();
  return useMemo(
    () => ({
      retry: item => refusedWrites.retry(item),
      async openExisting(item) {
        const id = existingCustomerId(item);
        if (!id) return;
        await refusedWrites.moveToExisting(item, id);
        open('CustomerDetail', { id });
      },
      async sendToOwner(item) {
        await refusedWrites.sendToOwner(item, ownerNoteText(item, readLocalRecords()));
        showToast({ message: t('sentToOwner') });
      },
      async keepAsRevision(item) {
        const latest = versionToRevise(item, readLocalRecords());
        if (latest) open('QuotationPreview', { id: await refusedWrites.keepAsRevision(item, latest) });
      },
      async discard(item) {
        const [{ subject }, count] = [item.refused, item.held.length];
        const message = count ? t('discard.withHeld', { subject, count }) : t('discard.message', { subject });
        if (await confirm({ title: t('discard.title'), message, confirmLabel: t('common:discard'), destructive: true }))
          await refusedWrites.discard(item);
      },
    }),
    [refusedWrites, open, readLocalRecords, t]
  );
}
