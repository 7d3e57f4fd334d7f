import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ask } from '../contexts/feedback';

/** Asks before a screen with typed text is closed. Call the result just before leaving after a save. */
export function useLeaveGuard(hasUnsavedText: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(hasUnsavedText, async ({ data }) => {
    const question = { title: t('leave.title'), message: t('leave.message'), confirmLabel: t('discard'), cancelLabel: t('leave.stay') };
    if (saved.current || (await ask({ ...question, destructive: true }))) navigation.dispatch(data.action);
  });
  return useCallback(() => {
    saved.current = true;
  }, []);
}
