import type { ReactElement, ReactNode } from 'react';
import { Avatar } from './Avatar';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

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
