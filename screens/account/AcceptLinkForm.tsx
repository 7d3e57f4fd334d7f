import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { DetailRow } from '../../components/DetailRow';
import { FormText } from '../../components/forms/FormFields';
import { Banner } from '../../components/Banner';
import { Panel } from '../../components/Panel';
import type { AccountLink } from '../../domain/accountLinks';
import { acceptInviteRequest, type LinkDetails } from '../../domain/requests/accountRequests';
import { useSession } from '../../hooks/account/useSession';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { fieldNames } from '../../locales/en/validation';
import { EMAIL_INPUT, PasswordField } from './CredentialFields';

const linkForm = acceptInviteRequest.omit({ token: true });

export function AcceptLinkForm({ link, details, onDone }: { link: AccountLink; details: LinkDetails; onDone: () => void }): ReactElement {
  const { t } = useTranslation('account');
  const { acceptInvite } = useSession();
  const isInvite = details.purpose === 'invite';
  // The schema requires a field that starts as text, and skips one that is left out.
  const defaultValues = { password: '', ...(isInvite && { name: '' }), ...(!details.email && { email: '' }) };
  const form = useForm({ resolver: zodResolver(linkForm), defaultValues });
  const { submit, busy, failure } = useFormSubmit(form, values =>
    acceptInvite(link.serverUrl, { ...values, token: link.token }).then(onDone)
  );
  return (
    <Panel>
      {Platform.OS !== 'web' && <DetailRow label={t('link.server')} value={link.serverUrl} />}
      {isInvite && <FormText control={form.control} name="name" label={t('link.name')} autoComplete="name" autoCapitalize="words" />}
      {!details.email && <FormText control={form.control} name="email" {...EMAIL_INPUT} autoComplete="username" />}
      <PasswordField isNew control={form.control} name="password" label={fieldNames.password} onSubmit={submit} />
      <Banner tone="danger" message={failure} />
      <ActionButton label={t(isInvite ? 'link.createAccount' : 'link.savePassword')} busy={busy} onPress={submit} />
    </Panel>
  );
}
