import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { MenuRow } from '../../components/MenuRow';
import { Page } from '../../components/Page';
import { Panel, Section } from '../../components/Panel';
import { RemoteStatus } from '../../components/RemoteStatus';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useTeam } from '../../hooks/team/useTeam';
import { InviteSheet } from './InviteSheet';
import { MemberPills } from './MemberPills';
import { PendingInviteRow } from './PendingInviteRow';

export function TeamScreen(): ReactElement {
  const { t } = useTranslation('team');
  const { open } = useAppNavigation();
  const { users, invites, error, isFetching, refetch } = useTeam();
  const [inviting, setInviting] = useState(false);
  // The rows follow a frame behind, so the tap is answered first.
  const opened = useDeferredValue(true, false);
  return (
    <Page
      title={t('title')}
      busy={isFetching && !!users}
      onRefresh={refetch}
      footer={<ActionButton icon="person-add" label={t('invite.action')} onPress={() => setInviting(true)} />}
    >
      <Panel flush>
        <MenuRow icon="history" title={t('log.title')} subtitle={t('log.about')} onPress={() => open('ActivityLog')} />
      </Panel>
      <RemoteStatus data={users} error={error} refetch={refetch} />
      {opened && users && (
        <Section title={t('people')}>
          {users.map(user => (
            <ListRow
              key={user.id}
              leading={<Avatar name={user.name} tone={user.active ? 'primary' : 'muted'} />}
              title={user.name}
              subtitle={user.email}
              pills={<MemberPills member={user} />}
              onPress={() => open('TeamMember', { id: user.id })}
            />
          ))}
        </Section>
      )}
      {opened && invites.length > 0 && (
        <Section title={t('invite.pending')}>
          {invites.map(invite => (
            <PendingInviteRow key={invite.id} invite={invite} />
          ))}
        </Section>
      )}
      {inviting && <InviteSheet onClose={() => setInviting(false)} />}
    </Page>
  );
}
