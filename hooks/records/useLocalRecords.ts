import { useCallback } from 'react';
import type { LocalRecords } from '../../domain/LocalRecords';
import { afterPaint } from '../../utils/afterPaint';
import { useStoreInView } from '../app/useStoreInView';
import { useUserData } from './useUserData';

/** Re-renders when the selected value's identity changes. Select a table or a record, and derive the rest with useMemo. */
export function useLocalRecords<Selected>(selector: (localRecords: LocalRecords) => Selected): Selected {
  return useStoreInView(useUserData().view, ({ localRecords }) => selector(localRecords));
}

/** The same, a frame later. For lists and counts, which take longer to redraw than the answer to a tap may. */
export function useLocalRecordsAfterPaint<Selected>(selector: (localRecords: LocalRecords) => Selected): Selected {
  return useStoreInView(useUserData().view, ({ localRecords }) => selector(localRecords), afterPaint);
}

/** For callbacks: reads the local records as they are then, and never re-renders. */
export function useLocalRecordsReader(): () => LocalRecords {
  const { view } = useUserData();
  return useCallback(() => view.getState().localRecords, [view]);
}
