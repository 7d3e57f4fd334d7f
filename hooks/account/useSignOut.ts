import { useTranslation } from 'react-i18next';
import { confirm, toastFailure, type Confirmation } from '../../stores/feedback';
import { useSyncState } from '../sync/useSyncState';
import { useSession } from './useSession';

interface SignOut {
  /** Asks, and says what becomes of any unsent work. */
  confirmSignOut: (question: Confirmation) => Promise<boolean>;
  confirmAndSignOut: () => Promise<void>;
}

export function useSignOut(): SignOut {
  const { t } = useTranslation('account');
  const { signOut } = useSession();
  const { unsentCount: count } = useSyncState();
  const confirmSignOut = (question: Confirmation): Promise<boolean> =>
    confirm(count ? { ...question, message: `${question.message}\n\n${t('signOut.unsent', { count })}` } : question);
  const confirmAndSignOut = async (): Promise<void> => {
    if (!(await confirmSignOut({ title: t('signOut.question'), message: t('signOut.message'), confirmLabel: t('signOut.action') }))) return;
    await signOut().catch(toastFailure);
  };
  return { confirmSignOut, confirmAndSignOut };
}
