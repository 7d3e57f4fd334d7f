import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ActionButton } from '../../components/ActionButton';
import { FormText } from '../../components/forms/FormFields';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { readAccountLink, type AccountLink } from '../../domain/accountLinks';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { i18next } from '../../locales/i18n';
import { VERBATIM } from './CredentialFields';

const pasteForm = z.object({
  link: z
    .string()
    .transform(readAccountLink)
    .pipe(z.custom<AccountLink>(Boolean, i18next.t('account:link.notALink'))),
});

export function PasteLinkSheet({ onLink, onClose }: { onLink: (link: AccountLink) => void; onClose: () => void }): ReactElement {
  const { t } = useTranslation('account');
  const form = useForm({ resolver: zodResolver(pasteForm), defaultValues: { link: '' } });
  const { submit } = useFormSubmit(form, async ({ link }) => onLink(link));
  return (
    <BottomSheet title={t('link.paste')} onClose={onClose} footer={<ActionButton label={t('link.continue')} onPress={submit} />}>
      <FormText control={form.control} name="link" label={t('link.field')} hint={t('link.fieldHint')} multiline {...VERBATIM} />
    </BottomSheet>
  );
}
