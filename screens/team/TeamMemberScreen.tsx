import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { RemoteStatus } from '../../components/RemoteStatus';
import { useScreenParams } from '../../hooks/app/useAppNavigation';
import { useTeam } from '../../hooks/team/useTeam';
import { MemberActions } from './MemberActions';
import { MemberPills } from './MemberPills';

export function TeamMemberScreen(): ReactElement {
  const { t } = useTranslation('team');
  const { id } = useScreenParams('TeamMember');
  const { users, error, isFetching, refetch } = useTeam();
  const member = users?.find(user => user.id === id);
  return (
    <Page title={t('member')} busy={isFetching && !!member}>
      <RemoteStatus data={member} error={error} refetch={refetch} />
      {users && member && (
        <>
          <Panel flush>
            <ListRow
              flat
              leading={<Avatar name={member.name} />}
              title={member.name}
              subtitle={member.email}
              pills={<MemberPills member={member} />}
            />
          </Panel>
          <MemberActions member={member} users={users} />
        </>
      )}
    </Page>
  );
}
