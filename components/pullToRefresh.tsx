import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

/** A failed refresh is shown by the screen's own offline or error state, so it only stops the spinner here. */
export function usePullToRefresh(onRefresh?: () => Promise<unknown>): ReactElement<RefreshControlProps> | undefined {
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  const stop = (): void => setRefreshing(false);
  const refresh = (): void => {
    setRefreshing(true);
    onRefresh().then(stop, stop);
  };
  return <RefreshControl refreshing={refreshing} onRefresh={refresh} />;
}
