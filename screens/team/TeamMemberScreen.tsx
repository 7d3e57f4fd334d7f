import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { MenuRow } from '../../components/MenuRow';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { RemoteStatus } from '../../components/RemoteStatus';
import { isOwner } from '../../domain/access';
import type { User } from '../../domain/records';
import { useApi } from '../../hooks/api/useApi';
import { useScreenParams } from '../../hooks/app/useAppNavigation';
import { useAsyncAction } from '../../hooks/forms/useAsyncAction';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { useAssignedWorkText } from '../../hooks/team/useAssignedWorkText';
import { useTeam } from '../../hooks/team/useTeam';
import { showToast } from '../../stores/feedback';
import { HandoverSheet, type HandoverReason } from './HandoverSheet';
import { LinkSheet } from './LinkSheet';
import { MemberPills } from './MemberPills';

function MemberActions({ member, users }: { member: User; users: User[] }): ReactElement {
  const { t } = useTranslation('team');
  const api = useApi();
  const myId = useLocalRecords(({ me }) => me.id);
  const workload = useAssignedWorkText(member.id);
  const { run, busy, failure } = useAsyncAction();
  const [reason, setReason] = useState<HandoverReason>();
  const [resetLink, setResetLink] = useState<string>();
  const rank = (user: User): number => Number(user.id === myId) + Number(isOwner(user));
  const heirs = users.filter(({ id, active }) => active && id !== member.id).sort((a, b) => rank(b) - rank(a));
  const makeResetLink = async (): Promise<void> =>
    setResetLink((await api<{ link: string }>('POST', `/users/${member.id}/reset-link`, {})).link);
  const reactivate = async (): Promise<void> => {
    await api('PATCH', `/users/${member.id}`, { active: true });
    showToast({ message: t('reactivate.done', { name: member.name }) });
  };
  if (!member.active) {
    return (
      <>
        <Notice tone="danger" message={failure} />
        <ActionButton label={t('reactivate.action')} busy={busy} onPress={() => run(reactivate)} />
      </>
    );
  }
  return (
    <>
      <Panel flush>
        <MenuRow
          icon="swap-horiz"
          title={t('handover.action')}
          subtitle={workload ?? t('workload.none')}
          onPress={workload && heirs.length ? () => setReason('handover') : undefined}
        />
        {member.id !== myId && (
          <MenuRow icon="lock-reset" title={t('link.reset.title')} subtitle={t('link.reset.about')} onPress={() => run(makeResetLink)} />
        )}
      </Panel>
      <Notice tone="danger" message={failure} />
      {heirs.some(isOwner) ? (
        <ActionButton variant="danger" label={t('deactivate.confirm')} onPress={() => setReason('deactivate')} />
      ) : (
        <Notice tone="muted" message={t('deactivate.lastOwner')} />
      )}
      {reason && <HandoverSheet {...{ reason, member, workload, heirs }} onClose={() => setReason(undefined)} />}
      {!!resetLink && <LinkSheet purpose="reset" link={resetLink} recipient={member.name} onClose={() => setResetLink(undefined)} />}
    </>
  );
}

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
