import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { useShowroom } from '../../hooks/useShowroom';
import { dotted } from '../../utils/displayFormats';

/** Who is signed in. */
export function AccountCard(): ReactElement {
  const { t } = useTranslation();
  const { name, role } = useShowroom(({ me }) => me);
  const businessName = useShowroom(({ business }) => business.name);
  return (
    <Panel flush>
      <ListRow flat leading={<Avatar name={name} />} title={name} subtitle={dotted(t(`role.${role}`), businessName)} />
    </Panel>
  );
}
