import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useSignOut } from '../../hooks/useSignOut';

interface MenuRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  pills?: ReactNode;
  onPress?: () => void;
}

export function MenuRow({ icon, ...row }: MenuRowProps): ReactElement {
  return <ListRow flat leading={<Avatar icon={icon} />} {...row} />;
}

export function SignOutRow(): ReactElement {
  const { t } = useTranslation('account');
  const { askAndSignOut } = useSignOut();
  return (
    <ListRow flat leading={<Avatar icon="logout" tone="danger" />} title={t('signOut.action')} trailing={null} onPress={askAndSignOut} />
  );
}
