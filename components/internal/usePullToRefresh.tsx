import { useMemo, useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useLatestCallback } from '../useLatestCallback';

/** A failed refresh is shown by the screen's own offline or error state, so it only stops the spinner here. */
export function usePullToRefresh(onRefresh?: () => Promise<unknown>): ReactElement<RefreshControlProps> | undefined {
  const [refreshing, setRefreshing] = useState(false);
  const stop = (): void => setRefreshing(false);
  const refresh = useLatestCallback(() => {
    setRefreshing(true);
    onRefresh?.().then(stop, stop);
  });
  const control = useMemo(() => <RefreshControl refreshing={refreshing} onRefresh={refresh} />, [refreshing, refresh]);
  return onRefresh && control;
}
