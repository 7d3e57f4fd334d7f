import { useEffect } from 'react';
import type { SyncNotice } from '../services/sync/notices';
import { useWorkspace } from './useWorkspace';

export type { SyncNotice };

// A replay can raise many notices in a row; they are handed over together.
const GATHER_MS = 300;

/** Hands over each notice once, those raised before the app was in view included. */
export function useSyncNotices(show: (notices: SyncNotice[]) => void): void {
  const { notices } = useWorkspace();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const gather = (waiting: SyncNotice[]): void => {
      clearTimeout(timer);
      if (!waiting.length) return;
      timer = setTimeout(() => {
        notices.setState([], true);
        show(waiting);
      }, GATHER_MS);
    };
    gather(notices.getState());
    const unsubscribe = notices.subscribe(gather);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [notices, show]);
}
