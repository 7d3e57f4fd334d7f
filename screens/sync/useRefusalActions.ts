import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useLocalRecordsReader } from '../../hooks/records/useLocalRecords';
import type { RefusedWrite } from '../../hooks/sync/useUnsentWrites';
import { useRefusedWrites } from '../../hooks/sync/useUnsentWrites';
import { confirm, showToast } from '../../stores/feedback';
import { ownerNoteText } from './describeWrite';

type WayOut = (stuck: RefusedWrite) => Promise<void>;

export type RefusalActions = Record<'openExisting' | 'sendToOwner' | 'retry' | 'discard', WayOut>;

/** The customer whom a refused new customer turned out to be, if this user may see them. */
export const existingCustomerId = ({ refused: { write, refusal } }: RefusedWrite): string | undefined =>
  write.action === 'create' ? refusal?.answer.existingId : undefined;

/** What a user can do about a refused write, with the questions and news that go with each. */
export function useRefusalActions(): RefusalActions {
  const { t } = useTranslation(['sync', 'common']);
  const attention = useRefusedWrites();
  const readLocalRecords = useLocalRecordsReader();
  const { open } = useAppNavigation();
  return useMemo(
    () => ({
      retry: stuck => attention.retry(stuck),
      async openExisting(stuck) {
        const id = existingCustomerId(stuck);
        if (!id) return;
        await attention.moveToExisting(stuck, id);
        open('CustomerDetail', { id });
      },
      async sendToOwner(stuck) {
        await attention.sendToOwner(stuck, ownerNoteText(stuck, readLocalRecords()));
        showToast({ message: t('sentToOwner') });
      },
      async discard(stuck) {
        const [{ subject }, count] = [stuck.refused, stuck.held.length];
        const message = count ? t('discard.withHeld', { subject, count }) : t('discard.message', { subject });
        if (await confirm({ title: t('discard.title'), message, confirmLabel: t('common:discard'), destructive: true }))
          await attention.discard(stuck);
      },
    }),
    [attention, open, readLocalRecords, t]
  );
}
