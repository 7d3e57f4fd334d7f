import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { MenuRow } from '../../components/MenuRow';
import { Banner } from '../../components/Banner';
import { Panel } from '../../components/Panel';
import { isOwner } from '../../domain/access';
import type { User } from '../../domain/records';
import { useApi } from '../../hooks/api/useApi';
import { useAsyncAction } from '../../hooks/forms/useAsyncAction';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { useAssignedWorkText } from '../../hooks/team/useAssignedWorkText';
import { showToast } from '../../stores/feedback';
import { EditMemberSheet } from './EditMemberSheet';
import { HandoverSheet, type HandoverReason } from './HandoverSheet';
import { LinkSheet } from './LinkSheet';

export function MemberActions({ member, users }: { member: User; users: User[] }): ReactElement {
  const { t } = useTranslation('team');
  const api = useApi();
  const myId = useLocalRecords(({ me }) => me.id);
  const workload = useAssignedWorkText(member.id);
  const { run, busy, failure } = useAsyncAction();
  const [reason, setReason] = useState<HandoverReason>();
  const [resetLink, setResetLink] = useState<string>();
  const [editing, setEditing] = useState(false);
  const rank = (user: User): number => Number(user.id === myId) + Number(isOwner(user));
  const candidates = users.filter(({ id, active }) => active && id !== member.id).sort((a, b) => rank(b) - rank(a));
  const makeResetLink = async (): Promise<void> =>
    setResetLink((await api<{ link: string }>('POST', `/users/${member.id}/reset-link`, {})).link);
  const reactivate = async (): Promise<void> => {
    await api('PATCH', `/users/${member.id}`, { active: true });
    showToast({ message: t('reactivate.done', { name: member.name }) });
  };
  if (!member.active) {
    return (
      <>
        <Banner tone="danger" message={failure} />
        <ActionButton label={t('reactivate.action')} busy={busy} onPress={() => run(reactivate)} />
      </>
    );
  }
  return (
    <>
      <Panel flush>
        <MenuRow icon="edit" title={t('edit.action')} onPress={() => setEditing(true)} />
        <MenuRow
          icon="swap-horiz"
          title={t('handover.action')}
          subtitle={workload ?? t('workload.none')}
          onPress={workload && candidates.length ? () => setReason('handover') : undefined}
        />
        {member.id !== myId && (
          <MenuRow icon="lock-reset" title={t('link.reset.title')} subtitle={t('link.reset.about')} onPress={() => run(makeResetLink)} />
        )}
      </Panel>
      <Banner tone="danger" message={failure} />
      {candidates.some(isOwner) ? (
        <ActionButton variant="danger" label={t('deactivate.confirm')} onPress={() => setReason('deactivate')} />
      ) : (
        <Banner tone="muted" message={t('deactivate.lastOwner')} />
      )}
      {editing && <EditMemberSheet withRole member={member} onClose={() => setEditing(false)} />}
      {reason && <HandoverSheet {...{ reason, member, workload, candidates }} onClose={() => setReason(undefined)} />}
      {!!resetLink && <LinkSheet purpose="reset" link={resetLink} recipient={member.name} onClose={() => setResetLink(undefined)} />}
    </>
  );
}
