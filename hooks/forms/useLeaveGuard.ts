import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { i18next } from '../../locales/i18n';
import { confirm } from '../../stores/feedback';
import { useUnsavedText } from './useUnsavedText';

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: i18next.t('leave.title'),
    message: i18next.t('leave.message'),
    confirmLabel: i18next.t('discard'),
    cancelLabel: i18next.t('leave.stay'),
    destructive: true,
  });

/** Asks before a screen with typed text is closed. Call the result just before leaving after a save. */
export function useLeaveGuard(hasUnsavedText: boolean): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);
  useUnsavedText(hasUnsavedText);
  usePreventRemove(hasUnsavedText, async ({ data }) => {
    if (saved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  return useCallback(() => {
    saved.current = true;
  }, []);
}

/** The same for a sheet: give it the result as its `onClose`. */
export function useCloseGuard(hasUnsavedText: boolean, close: () => void): () => Promise<void> {
  useUnsavedText(hasUnsavedText);
  return async () => {
    if (!hasUnsavedText || (await confirmDiscard())) close();
  };
}
