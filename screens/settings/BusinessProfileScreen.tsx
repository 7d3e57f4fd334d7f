import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormPage } from '../../components/FormPage';
import { FormText } from '../../components/forms/FormFields';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { useLeaveGuard } from '../../hooks/forms/useLeaveGuard';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { useBusinessEdit } from '../../hooks/team/useBusinessEdit';
import { fieldNames } from '../../locales/en/validation';
import { BusinessFields } from '../account/BusinessFields';
import { businessForm, valuesOf } from '../account/businessForm';
import { PhotoField } from '../products/PhotoField';

export function BusinessProfileScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { back } = useAppNavigation();
  const { seen, saveChanges } = useBusinessEdit();
  // The device may hold none of those that were shared. The server then refuses the change.
  const hasShared = useLocalRecords(({ quotations }) => quotations.all.some(({ firstSentAt }) => firstSentAt));
  const form = useForm({ resolver: zodResolver(businessForm), defaultValues: valuesOf(seen) });
  const { control } = form;
  const { field: logo } = useController({ control, name: 'logoUrl' });
  const [uploading, setUploading] = useState(false);
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const saving = useFormSubmit(form, values => saveChanges(values).then(allowLeaving).then(back));
  return (
    <FormPage title={t('profile.title')} {...saving} busy={saving.busy || uploading}>
      <BusinessFields
        control={control}
        fixedCurrency={hasShared ? seen.currency : undefined}
        logo={
          <PhotoField form={form} label={fieldNames.logo} value={logo.value ?? null} onChange={logo.onChange} onBusyChange={setUploading} />
        }
        numbering={
          <FormText
            control={control}
            name="nextQuoteNo"
            label={fieldNames.nextQuoteNo}
            hint={t('profile.nextNumberHint')}
            inputMode="numeric"
          />
        }
      />
    </FormPage>
  );
}
