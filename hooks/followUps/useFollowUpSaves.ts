import { useMemo } from 'react';
import type { Move } from '../../domain/followUps/moves';
import { isUndoable } from '../../domain/followUps/transitions';
import type { LocalRecords } from '../../domain/LocalRecords';
import type { FollowUp } from '../../domain/records';
import type { FollowUpPatch } from '../../domain/requests/followUpRequests';
import type { Write } from '../../domain/writes';
import { i18next } from '../../locales/i18n';
import { showToast, toastFailure } from '../../stores/feedback';
import { showDay, showDayAndTime } from '../../utils/displayFormats';
import { useLocalRecordsReader } from '../records/useLocalRecords';
import { useSave } from '../records/useUserData';

function canUndo({ followUps }: Pick<LocalRecords, 'followUps'>, id: string): boolean {
  const followUp = followUps.get(id);
  const successors = followUps.all.filter(({ previousId }) => previousId === id);
  return !!followUp && isUndoable(followUp, successors);
}

const patchWrite = (id: string, body: FollowUpPatch): Write => ({ kind: 'followUps', action: 'patch', id, body });

interface FollowUpSaves {
  move: (moves: readonly Move[], alsoSet?: FollowUpPatch) => Promise<void>;
  cancel: (followUps: readonly FollowUp[], reason: string | null) => Promise<void>;
  undoCompletion: (id: string) => void;
}

/** Saves that several screens make, each with its toast. */
export function useFollowUpSaves(): FollowUpSaves {
  const save = useSave();
  const read = useLocalRecordsReader();
  return useMemo(() => {
    const moveBack = (moves: readonly Move[]): void => {
      const untouched = moves.filter(({ followUp, dueAt }) => {
        const current = read().followUps.get(followUp.id);
        return current?.status === 'pending' && current.dueAt === dueAt;
      });
      const message = i18next.t(untouched.length ? 'followUps:moving.undone' : 'followUps:completion.tooLateToUndo');
      save(untouched.map(({ followUp }) => patchWrite(followUp.id, { dueAt: followUp.dueAt }))).then(
        () => showToast({ message }),
        toastFailure
      );
    };
    return {
      async move(moves, alsoSet) {
        const [first] = moves;
        if (!first) return;
        await save(moves.map(({ followUp, dueAt }) => patchWrite(followUp.id, { ...alsoSet, dueAt })));
        const when = moves.length > 1 ? showDay(first.dueAt) : showDayAndTime(first.dueAt);
        const action = { label: i18next.t('undo'), onPress: () => moveBack(moves) };
        showToast({ message: i18next.t('followUps:moving.moved', { count: moves.length, when }), action });
      },
      async cancel(followUps, reason) {
        await save(followUps.map(({ id }) => ({ kind: 'followUps', action: 'cancel', id, body: { reason } })));
        showToast({ message: i18next.t('followUps:cancelling.done', { count: followUps.length }) });
      },
      undoCompletion(id) {
        if (!canUndo(read(), id)) return showToast({ message: i18next.t('followUps:completion.tooLateToUndo') });
        const message = i18next.t('followUps:completion.undone');
        save([{ kind: 'followUps', action: 'reopen', id }]).then(() => showToast({ message }), toastFailure);
      },
    };
  }, [save, read]);
}
