import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { FormPage } from '../../components/FormPage';
import { Panel } from '../../components/Panel';
import { changePasswordRequest } from '../../domain/requests/accountRequests';
import { useApi } from '../../hooks/api/useApi';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { fieldNames } from '../../locales/en/validation';
import { showToast } from '../../stores/feedback';
import { PasswordField } from '../account/CredentialFields';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { back } = useAppNavigation();
  const api = useApi();
  const form = useForm({ resolver: zodResolver(changePasswordRequest), defaultValues: { currentPassword: '', password: '' } });
  const saving = useFormSubmit(form, async passwords => {
    await api('POST', '/auth/password', passwords);
    showToast({ message: t('password.changed') });
    back();
  });
  return (
    <FormPage title={t('password.title')} {...saving}>
      <AppText color="muted">{t('password.message')}</AppText>
      <Panel>
        <PasswordField control={form.control} name="currentPassword" label={fieldNames.currentPassword} />
        <PasswordField isNew control={form.control} name="password" label={t('password.new')} onSubmit={saving.submit} />
      </Panel>
    </FormPage>
  );
}
