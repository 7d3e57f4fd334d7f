import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText } from '../../components/AppText';
import { FormPage } from '../../components/FormPage';
import { FormChoice, FormText } from '../../components/forms/FormFields';
import { projectSchema } from '../../domain/records';
import { projectCreate } from '../../domain/requests/projectRequests';
import { PROJECT_STATUSES } from '../../domain/vocabulary';
import { useAppNavigation, useScreenParams } from '../../hooks/app/useAppNavigation';
import { useFollowUpSheets } from '../../hooks/followUps/useFollowUpSheets';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { useLeaveGuard } from '../../hooks/forms/useLeaveGuard';
import { useLocalRecords, useLocalRecordsReader } from '../../hooks/records/useLocalRecords';
import { useSave } from '../../hooks/records/useUserData';
import { fieldNames } from '../../locales/en/validation';
import { formPatch } from '../../utils/formPatch';
import { newId } from '../../utils/newId';
import { AreasField } from './AreasField';
import { ProductsField } from './ProductsField';

// The sheets that add areas and products have already checked them.
const projectForm = z.object({
  ...projectCreate.pick({ name: true, siteAddress: true, status: true }).shape,
  ...projectSchema.pick({ areas: true, productIds: true }).shape,
});

export function ProjectFormScreen(): ReactElement {
  const { t } = useTranslation(['projects', 'common']);
  const { id, customerId } = useScreenParams('ProjectForm');
  const { back, replace } = useAppNavigation();
  const { offerToCancel } = useFollowUpSheets();
  const save = useSave();
  const readLocalRecords = useLocalRecordsReader();
  const customerName = useLocalRecords(localRecords => localRecords.customers.get(customerId)?.name);
  const [project] = useState(() => (id ? readLocalRecords().projects.get(id) : undefined));
  const { name = '', siteAddress, status = 'inquiry', areas = [], productIds = [] } = project ?? {};
  const form = useForm({
    resolver: zodResolver(projectForm),
    defaultValues: { name, siteAddress: siteAddress ?? '', status, areas, productIds },
  });
  const { control } = form;
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  const { submit, failure } = useFormSubmit(form, async typed => {
    // A product can be deleted while the form is open.
    const values = { ...typed, productIds: typed.productIds.filter(productId => readLocalRecords().products.has(productId)) };
    if (!project) {
      const madeId = newId();
      await save([{ kind: 'projects', action: 'create', id: madeId, body: { ...values, customerId } }]);
      allowLeaving();
      return replace('ProjectDetail', { id: madeId });
    }
    const patch = formPatch(project, values);
    if (patch) await save([{ kind: 'projects', action: 'patch', id: project.id, body: patch }]);
    allowLeaving();
    back();
    if (patch?.status === 'lost') offerToCancel({ projectId: project.id });
  });

  return (
    <FormPage title={t(project ? 'edit' : 'new')} submit={submit} failure={failure}>
      {!!customerName && <AppText color="muted">{t('forCustomer', { name: customerName })}</AppText>}
      <FormText control={control} name="name" label={fieldNames.name} autoCapitalize="sentences" autoFocus={!project} />
      <FormText control={control} name="siteAddress" label={fieldNames.siteAddress} multiline />
      <FormChoice
        control={control}
        name="status"
        label={fieldNames.status}
        options={PROJECT_STATUSES.map(value => ({ value, label: t(`common:projectStatus.${value}`) }))}
      />
      <Controller control={control} name="areas" render={({ field }) => <AreasField value={field.value} onChange={field.onChange} />} />
      <Controller
        control={control}
        name="productIds"
        render={({ field }) => <ProductsField value={field.value} onChange={field.onChange} />}
      />
    </FormPage>
  );
}
