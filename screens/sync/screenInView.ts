import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { create } from 'zustand';
import type { ScreenName } from '../../utils/screenParams/screens';

export type SyncScreenName = Extract<ScreenName, 'UnsentWork' | 'Notices'>;

const useScreenInView = create<{ name: SyncScreenName } | null>(() => null);

/** A bar is left out on the screen that it leads to, where it would only take up room. */
export const useIsScreenInView = (name: SyncScreenName): boolean => useScreenInView(screen => screen?.name === name);

export function useReportInView(name: SyncScreenName): void {
  useFocusEffect(
    useCallback(() => {
      const screen = { name };
      useScreenInView.setState(screen, true);
      return () => useScreenInView.setState(current => (current === screen ? null : current), true);
    }, [name])
  );
}
