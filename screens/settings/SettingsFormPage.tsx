import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';

interface SettingsFormPageProps {
  title: string;
  submit: () => void;
  busy: boolean;
  failure: string | null;
  children: ReactNode;
}

export function SettingsFormPage({ title, submit, busy, failure, children }: SettingsFormPageProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      <Notice tone="danger" message={failure} />
      <ActionButton label={t('save')} busy={busy} onPress={submit} />
    </>
  );
  return (
    <Page title={title} footer={footer}>
      {children}
    </Page>
  );
}
