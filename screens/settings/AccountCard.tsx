import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { joinWithDots } from '../../utils/displayFormats';

/** Who is signed in. */
export function AccountCard(): ReactElement {
  const { t } = useTranslation();
  const { name, role } = useLocalRecords(({ me }) => me);
  const businessName = useLocalRecords(({ business }) => business.name);
  return (
    <Panel flush>
      <ListRow flat leading={<Avatar name={name} />} title={name} subtitle={joinWithDots(t(`role.${role}`), businessName)} />
    </Panel>
  );
}
