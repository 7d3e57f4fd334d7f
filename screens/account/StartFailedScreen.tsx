import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useStartRetry } from '../../hooks/account/useStartRetry';
import { useAsyncAction } from '../../hooks/forms/useAsyncAction';
import { SignedOutPage } from './SignedOutPage';

/** The device's storage could not be read, which says nothing about who is signed in. */
export function StartFailedScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const retry = useStartRetry();
  const { run, busy } = useAsyncAction();
  const { confirmAndSignOut } = useSignOut();
  return (
    <SignedOutPage title={t('startFailed.title')} message={t('startFailed.message')}>
      <ActionButton label={t('common:retry')} busy={busy} onPress={() => run(retry)} />
      <ActionButton variant="quiet" label={t('signOut.action')} onPress={confirmAndSignOut} />
    </SignedOutPage>
  );
}
