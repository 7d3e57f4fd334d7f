import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { Thumbnail } from '../../components/Thumbnail';
import { useBusinessSetup } from '../../hooks/account/useBusinessSetup';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { useUnsavedText } from '../../hooks/forms/useUnsavedText';
import type { PickedPhoto } from '../../hooks/photos/usePhotoChoice';
import { fieldNames } from '../../locales/en/validation';
import { PhotoChooser, PREVIEW_SIZE } from '../products/PhotoChooser';
import { ClosedDaysField } from '../settings/ClosedDaysField';
import { BusinessFields } from './BusinessFields';
import { businessForm, defaultsFromPhone } from './businessForm';

export function BusinessSetupScreen(): ReactElement {
  const { t } = useTranslation('account');
  const setUp = useBusinessSetup();
  const [logo, setLogo] = useState<PickedPhoto>();
  const { confirmAndSignOut } = useSignOut();
  const form = useForm({ resolver: zodResolver(businessForm), defaultValues: defaultsFromPhone() });
  const closedDays = useController({ control: form.control, name: 'closedDays' });
  useUnsavedText(form.formState.isDirty);
  const { submit, busy, failure } = useFormSubmit(form, business => setUp(business, logo));
  return (
    <Page
      title={t('setup.title')}
      actions={<ActionButton small variant="quiet" label={t('signOut.action')} onPress={confirmAndSignOut} />}
      footer={
        <>
          <Banner tone="danger" message={failure} />
          <ActionButton label={t('setup.action')} busy={busy} onPress={submit} />
        </>
      }
    >
      <AppText color="muted">{t('setup.message')}</AppText>
      <BusinessFields
        control={form.control}
        logo={
          <PhotoChooser
            form={form}
            label={fieldNames.logo}
            preview={<Thumbnail uri={logo?.uri} size={PREVIEW_SIZE} />}
            onPhoto={setLogo}
            onRemove={logo && (() => setLogo(undefined))}
          />
        }
      />
      <Panel>
        <ClosedDaysField
          value={closedDays.field.value ?? []}
          onChange={closedDays.field.onChange}
          hint={t('setup.closedDaysHint')}
          error={closedDays.fieldState.error?.message}
        />
      </Panel>
    </Page>
  );
}
