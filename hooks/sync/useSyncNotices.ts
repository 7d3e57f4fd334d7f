import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { SyncNotice } from '../../services/sync/notices';
import { useUserData } from '../records/useUserData';

export type { SyncNotice };

// A replay can raise many notices in a row; they are handed over together.
const GATHER_MS = 300;

/** Hands over each notice once, when the app is in front. */
export function useSyncNotices(show: (notices: SyncNotice[]) => void): void {
  const { notices } = useUserData();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const gather = (): void => {
      clearTimeout(timer);
      if (notices.waiting.getState().length && AppState.currentState === 'active')
        timer = setTimeout(() => show(notices.take()), GATHER_MS);
    };
    gather();
    const unsubscribe = notices.waiting.subscribe(gather);
    const appState = AppState.addEventListener('change', gather);
    return () => {
      clearTimeout(timer);
      unsubscribe();
      appState.remove();
    };
  }, [notices, show]);
}
