import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { FormText } from '../../components/forms/FormFields';
import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { inviteRequest } from '../../domain/requests/accountRequests';
import { useApi } from '../../hooks/api/useApi';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { useCloseGuard } from '../../hooks/forms/useLeaveGuard';
import { newId } from '../../utils/newId';
import { EMAIL_INPUT } from '../account/CredentialFields';
import { LinkSheet } from './LinkSheet';
import { RoleField } from './RoleField';

const inviteForm = inviteRequest.omit({ id: true });

export function InviteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('team');
  const api = useApi();
  const [made, setMade] = useState<{ link: string; recipient: string }>();
  const form = useForm({ resolver: zodResolver(inviteForm), defaultValues: { email: '', role: 'sales' as const } });
  // The same invite keeps its id, so that trying again after a lost answer does not make a second.
  const [ids] = useState(() => new Map<string, string>());
  const { submit, busy, failure } = useFormSubmit(form, async invite => {
    const key = JSON.stringify(invite);
    const id = ids.get(key) ?? newId();
    ids.set(key, id);
    const { link } = await api<{ link: string }>('POST', '/invites', { id, ...invite });
    setMade({ link, recipient: invite.email });
  });
  const close = useCloseGuard(!!form.formState.dirtyFields.email && !made, onClose);
  if (made) return <LinkSheet purpose="invite" {...made} onClose={onClose} />;
  return (
    <BottomSheet
      title={t('invite.action')}
      onClose={close}
      footer={<ActionButton label={t('invite.create')} busy={busy} onPress={submit} />}
    >
      <FormText control={form.control} name="email" {...EMAIL_INPUT} autoComplete="off" onSubmitEditing={submit} />
      <RoleField control={form.control} name="role" />
      <Banner tone="danger" message={failure} />
    </BottomSheet>
  );
}
