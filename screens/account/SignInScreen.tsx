import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { z } from 'zod';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { FormText } from '../../components/forms/FormFields';
import { Banner } from '../../components/Banner';
import { Panel } from '../../components/Panel';
import { readServerAddress, type AccountLink } from '../../domain/accountLinks';
import { signInRequest } from '../../domain/requests/accountRequests';
import { RuleError } from '../../domain/RuleError';
import { useSession } from '../../hooks/account/useSession';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { fieldNames } from '../../locales/en/validation';
import { i18next } from '../../locales/i18n';
import { Unreachable } from '../../utils/failures';
import { EMAIL_INPUT, PasswordField, VERBATIM } from './CredentialFields';
import { PasteLinkSheet } from './PasteLinkSheet';
import { SignedOutPage } from './SignedOutPage';

const signInForm = signInRequest.extend({
  server: z
    .string()
    .transform(readServerAddress)
    .pipe(z.string(i18next.t('account:signIn.badServer'))),
});

export function SignInScreen({ onLink }: { onLink: (link: AccountLink) => void }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { serverUrl, signIn } = useSession();
  const [pasting, setPasting] = useState(false);
  const form = useForm({ resolver: zodResolver(signInForm), defaultValues: { server: serverUrl ?? '', email: '', password: '' } });
  const onPhone = Platform.OS !== 'web';
  const { submit, busy, failure } = useFormSubmit(form, ({ server, ...credentials }) =>
    signIn(server, credentials).catch((error: unknown) => {
      throw onPhone && error instanceof Unreachable ? new RuleError('server', t('signIn.noServer', { server })) : error;
    })
  );
  const { control } = form;
  return (
    <SignedOutPage title={t('common:appName')} message={t('signIn.tagline')}>
      <Panel>
        {onPhone && (
          <FormText
            control={control}
            name="server"
            label={t('signIn.server')}
            hint={t('signIn.serverHint')}
            inputMode="url"
            {...VERBATIM}
          />
        )}
        <FormText
          control={control}
          name="email"
          {...EMAIL_INPUT}
          autoComplete="username"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField control={control} name="password" label={fieldNames.password} onSubmit={submit} />
        <Banner tone="danger" message={failure} />
        <ActionButton label={t('signIn.action')} busy={busy} onPress={submit} />
      </Panel>
      {onPhone && <ActionButton variant="quiet" icon="link" label={t('link.paste')} onPress={() => setPasting(true)} />}
      <AppText variant="detail" color="muted" centered>
        {t('signIn.help')}
      </AppText>
      {pasting && <PasteLinkSheet onLink={onLink} onClose={() => setPasting(false)} />}
    </SignedOutPage>
  );
}
