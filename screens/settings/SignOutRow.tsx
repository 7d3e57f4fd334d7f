import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { useSignOut } from '../../hooks/account/useSignOut';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation('account');
  const { confirmAndSignOut } = useSignOut();
  return (
    <ListRow
      flat
      leading={<Avatar icon="logout" tone="danger" />}
      title={t('signOut.action')}
      trailing={null}
      onPress={confirmAndSignOut}
    />
  );
}
