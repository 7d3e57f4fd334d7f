import { useTranslation } from 'react-i18next';
import { ask, toastFailure, type Question } from '../contexts/feedback';
import { useSession } from './useSession';
import { useSyncState } from './useSyncState';

interface SignOut {
  /** Asks, and says what becomes of any unsent work. */
  askFirst: (question: Question) => Promise<boolean>;
  askAndSignOut: () => Promise<void>;
}

export function useSignOut(): SignOut {
  const { t } = useTranslation('account');
  const { signOut } = useSession();
  const { unsentCount: count } = useSyncState();
  const askFirst = (question: Question): Promise<boolean> =>
    ask(count ? { ...question, message: `${question.message}\n\n${t('signOut.unsent', { count })}` } : question);
  const askAndSignOut = async (): Promise<void> => {
    if (!(await askFirst({ title: t('signOut.question'), message: t('signOut.message'), confirmLabel: t('signOut.action') }))) return;
    await signOut().catch(toastFailure);
  };
  return { askFirst, askAndSignOut };
}
