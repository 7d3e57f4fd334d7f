import { useCallback, useMemo } from 'react';
import { changesAnything, moveWrite, staleReason, undoMoveWrite, type Move } from '../../domain/followUps/moves';
import type { LocalRecords } from '../../domain/LocalRecords';
import type { FollowUp } from '../../domain/records';
import { RuleError } from '../../domain/RuleError';
import type { Write } from '../../domain/writes';
import { i18next } from '../../locales/i18n';
import { showToast, toastFailure } from '../../stores/feedback';
import { showDay, showDayAndTime } from '../../utils/displayFormats';
import { playSaveHaptic } from '../../utils/haptics';
import { useLocalRecords, useLocalRecordsReader } from '../records/useLocalRecords';
import { useSave } from '../records/useUserData';

/** `useSave`, with a light haptic on success. */
export function useSaveWithHaptic(): (writes: Write[]) => Promise<void> {
  const save = useSave();
  return useCallback(writes => save(writes).then(playSaveHaptic), [save]);
}

/** Those of the follow-ups that can still be changed, as they are now. Throws, saying why, if there are none. */
export function stillPending({ followUps }: LocalRecords, seen: readonly FollowUp[]): Map<string, FollowUp> {
  const reasons = seen.map(followUp => staleReason(followUp, followUps.get(followUp.id)));
  const [first] = reasons;
  if (first && reasons.every(Boolean)) throw new RuleError('status', i18next.t(`followUps:stale.${seen.length > 1 ? 'many' : first}`));
  return new Map(seen.flatMap((followUp, index) => (reasons[index] ? [] : [[followUp.id, followUps.get(followUp.id) ?? followUp]])));
}

const withSkipped = (message: string, count: number): string =>
  count ? `${message}. ${i18next.t('followUps:moving.skipped', { count })}` : message;

function movedBackText(count: number, total: number): string {
  if (!count) return i18next.t('followUps:completion.tooLateToUndo');
  return count < total ? i18next.t('followUps:moving.partlyUndone', { count, total }) : i18next.t('followUps:moving.undone');
}

interface FollowUpSaves {
  /** A `pinned` Undo outlasts later ones. */
  move: (moves: readonly Move[], options?: { pinned: boolean }) => Promise<void>;
  cancel: (followUps: readonly FollowUp[], reason: string | null) => Promise<void>;
}

/** Saves that several screens make, each with its toast. Both reject, saying why, if nothing is left to change. */
export function useFollowUpSaves(): FollowUpSaves {
  const save = useSaveWithHaptic();
  const read = useLocalRecordsReader();
  return useMemo(() => {
    async function moveBack(moves: readonly Move[]): Promise<void> {
      const writes = moves.flatMap(move => undoMoveWrite(move, read().followUps.get(move.followUp.id)) ?? []);
      if (writes.length) await save(writes);
      showToast({ message: movedBackText(writes.length, moves.length) });
    }
    return {
      async move(wanted, options) {
        const current = stillPending(
          read(),
          wanted.map(({ followUp }) => followUp)
        );
        // Undo goes back to how each stood just before, which a colleague may have changed since the sheet opened.
        // The version stays the one seen, so that the user is told of that change.
        const moves = wanted.flatMap(move => {
          const followUp = current.get(move.followUp.id);
          return followUp ? [{ ...move, followUp: { ...followUp, updatedAt: move.followUp.updatedAt } }] : [];
        });
        const [first] = moves;
        if (!first) return;
        const changing = moves.filter(changesAnything);
        if (changing.length) await save(changing.map(moveWrite));
        const when = moves.length > 1 ? showDay(first.dueAt) : showDayAndTime(first.dueAt);
        const message = withSkipped(i18next.t('followUps:moving.moved', { count: moves.length, when }), wanted.length - moves.length);
        const undo = { label: i18next.t('undo'), onPress: () => void moveBack(changing).catch(toastFailure) };
        showToast({ message, action: changing.length ? undo : undefined, ...options });
      },
      async cancel(followUps, reason) {
        const ids = [...stillPending(read(), followUps).keys()];
        await save(ids.map(id => ({ kind: 'followUps', action: 'cancel', id, body: { reason } })));
        showToast({ message: withSkipped(i18next.t('followUps:cancelling.done', { count: ids.length }), followUps.length - ids.length) });
      },
    };
  }, [save, read]);
}

/** Completed or cancelled, by anyone. */
export const useIsFinished = (id: string | undefined): boolean =>
  useLocalRecords(({ followUps }) => (followUps.get(id ?? '')?.status ?? 'pending') !== 'pending');
