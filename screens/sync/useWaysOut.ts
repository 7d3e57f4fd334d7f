import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ask, showToast } from '../../contexts/feedback';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAttention } from '../../hooks/useAttention';
import { useShowroomReader } from '../../hooks/useShowroomReader';
import type { StuckWrite } from '../../hooks/useUnsentWork';
import { ownerNoteText } from './describeWrite';

type WayOut = (stuck: StuckWrite) => Promise<void>;

export type WaysOut = Record<'openExisting' | 'sendToOwner' | 'retry' | 'discard', WayOut>;

/** The customer whom a refused new customer turned out to be, if this user may see them. */
export const existingCustomerId = ({ refused: { write, refusal } }: StuckWrite): string | undefined =>
  write.action === 'create' ? refusal?.answer.existingId : undefined;

/** What a user can do about a refused write, with the questions and news that go with each. */
export function useWaysOut(): WaysOut {
  const { t } = useTranslation(['sync', 'common']);
  const attention = useAttention();
  const readShowroom = useShowroomReader();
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
        await attention.sendToOwner(stuck, ownerNoteText(stuck, readShowroom()));
        showToast({ message: t('sentToOwner') });
      },
      async discard(stuck) {
        const [{ subject }, count] = [stuck.refused, stuck.held.length];
        const message = count ? t('discard.withHeld', { subject, count }) : t('discard.message', { subject });
        if (await ask({ title: t('discard.title'), message, confirmLabel: t('common:discard'), destructive: true }))
          await attention.discard(stuck);
      },
    }),
    [attention, open, readShowroom, t]
  );
}
