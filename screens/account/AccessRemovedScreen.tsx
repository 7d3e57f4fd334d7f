import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Banner } from '../../components/Banner';
import { useSession } from '../../hooks/account/useSession';
import { useAsyncAction } from '../../hooks/forms/useAsyncAction';
import { SignedOutPage } from './SignedOutPage';

export function AccessRemovedScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { signOut } = useSession();
  const { run, failure } = useAsyncAction();
  return (
    <SignedOutPage title={t('removed.title')} message={t('removed.message')}>
      <Banner tone="danger" message={failure} />
      <ActionButton label={t('link.backToSignIn')} onPress={() => run(signOut)} />
    </SignedOutPage>
  );
}
