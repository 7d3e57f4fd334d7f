import { isPast } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ListRow } from '../../components/ListRow';
import { Banner } from '../../components/Banner';
import type { Invite } from '../../domain/records';
import { useApi } from '../../hooks/api/useApi';
import { useAsyncAction } from '../../hooks/forms/useAsyncAction';
import { confirm } from '../../stores/feedback';
import { joinWithDots, showDay } from '../../utils/displayFormats';

export function PendingInviteRow({ invite }: { invite: Invite }): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const api = useApi();
  const { run, busy, failure } = useAsyncAction();
  const { id, email, role, expiresAt } = invite;
  const revoke = async (): Promise<void> => {
    const question = { title: t('revoke.question'), message: t('revoke.message', { email }), confirmLabel: t('revoke.action') };
    if (await confirm({ ...question, destructive: true })) await run(() => api('DELETE', `/invites/${id}`));
  };
  return (
    <>
      <ListRow
        title={email}
        subtitle={joinWithDots(
          t(`common:role.${role}`),
          t(isPast(expiresAt) ? 'invite.expired' : 'invite.expires', { day: showDay(expiresAt) })
        )}
        trailing={
          <ActionButton
            small
            variant="danger"
            label={t('revoke.action')}
            spokenLabel={t('revoke.spoken', { email })}
            busy={busy}
            onPress={revoke}
          />
        }
      />
      <Banner tone="danger" message={failure} />
    </>
  );
}
