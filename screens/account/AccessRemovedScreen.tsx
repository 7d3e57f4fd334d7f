import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Notice } from '../../components/Notice';
import { useAttempt } from '../../hooks/useAttempt';
import { useSession } from '../../hooks/useSession';
import { GatePage } from './GatePage';

export function AccessRemovedScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { signOut } = useSession();
  const { run, failure } = useAttempt();
  return (
    <GatePage title={t('removed.title')} message={t('removed.message')}>
      <Notice tone="danger" message={failure} />
      <ActionButton label={t('link.backToSignIn')} onPress={() => run(signOut)} />
    </GatePage>
  );
}
