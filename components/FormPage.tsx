import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from './ActionButton';
import { Banner } from './Banner';
import { Page } from './Page';

interface FormPageProps {
  title: string;
  submit: () => void;
  busy?: boolean;
  disabled?: boolean;
  failure: string | null;
  children: ReactNode;
}

/** A Page whose main action is Save, with the reason for a failed one above it. */
export function FormPage({ title, submit, busy, disabled, failure, children }: FormPageProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      <Banner tone="danger" message={failure} />
      <ActionButton label={t('save')} busy={busy} disabled={disabled} onPress={submit} />
    </>
  );
  return (
    <Page title={title} footer={footer}>
      {children}
    </Page>
  );
}
