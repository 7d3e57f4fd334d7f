import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { FormChoice, FormText } from '../../components/forms/FormFields';
import { Notice } from '../../components/Notice';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { inviteRequest } from '../../domain/requests/accountRequests';
import { ROLES } from '../../domain/vocabulary';
import { useApi } from '../../hooks/api/useApi';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { confirmDiscard } from '../../hooks/forms/useLeaveGuard';
import { useUnsavedText } from '../../hooks/forms/useUnsavedText';
import { fieldNames } from '../../locales/en/validation';
import { newId } from '../../utils/newId';
import { EMAIL_INPUT } from '../account/CredentialFields';
import { LinkSheet } from './LinkSheet';

const inviteForm = inviteRequest.omit({ id: true });

export function InviteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const api = useApi();
  const [made, setMade] = useState<{ link: string; recipient: string }>();
  const form = useForm({ resolver: zodResolver(inviteForm), defaultValues: { email: '', role: 'sales' as const } });
  const role = useWatch({ control: form.control, name: 'role' });
  const { submit, busy, failure } = useFormSubmit(form, async invite => {
    const { link } = await api<{ link: string }>('POST', '/invites', { id: newId(), ...invite });
    setMade({ link, recipient: invite.email });
  });
  useUnsavedText(form.formState.isDirty && !made);
  if (made) return <LinkSheet purpose="invite" {...made} onClose={onClose} />;
  const close = async (): Promise<void> => {
    if (!form.getValues('email') || (await confirmDiscard())) onClose();
  };
  const roles = ROLES.map(value => ({ value, label: t(`common:role.${value}`) }));
  return (
    <BottomSheet
      title={t('invite.action')}
      onClose={close}
      footer={<ActionButton label={t('invite.create')} busy={busy} onPress={submit} />}
    >
      <FormText control={form.control} name="email" {...EMAIL_INPUT} autoComplete="off" onSubmitEditing={submit} />
      <FormChoice control={form.control} name="role" label={fieldNames.role} options={roles} />
      <AppText variant="detail" color="muted">
        {t(`invite.may.${role}`)}
      </AppText>
      <Notice tone="danger" message={failure} />
    </BottomSheet>
  );
}
