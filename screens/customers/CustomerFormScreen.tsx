import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormPage } from '../../components/FormPage';
import { FormText } from '../../components/forms/FormFields';
import type { Customer } from '../../domain/records';
import { Refusal } from '../../domain/Refusal';
import { useAppNavigation, useScreenParams } from '../../hooks/app/useAppNavigation';
import { useFirstFollowUp } from '../../hooks/followUps/useFirstFollowUp';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { useLeaveGuard } from '../../hooks/forms/useLeaveGuard';
import { useLocalRecords, useLocalRecordsReader } from '../../hooks/records/useLocalRecords';
import { useSave } from '../../hooks/records/useUserData';
import { fieldNames } from '../../locales/en/validation';
import { confirm } from '../../stores/feedback';
import { formPatch } from '../../utils/formPatch';
import { newId } from '../../utils/newId';
import { FirstFollowUpField } from '../followUps/FirstFollowUpField';
import { CustomerDetailsFields } from './CustomerDetailsFields';
import { asTypedCustomer, customerForm, findSharedNumber, searchedCustomer, type CustomerFields, type SharedNumber } from './customerForm';
import { SharedNumberSheet } from './SharedNumberSheet';

export function CustomerFormScreen(): ReactElement {
  const { t } = useTranslation(['customers', 'common', 'followUps']);
  const { id, searched, forQuotation } = useScreenParams('CustomerForm') ?? {};
  const { dispatch } = useNavigation();
  const { back, replace } = useAppNavigation();
  const save = useSave();
  const readLocalRecords = useLocalRecordsReader();
  const myId = useLocalRecords(localRecords => localRecords.me.id);
  const country = useLocalRecords(localRecords => localRecords.business.country);
  const [customer] = useState(() => (id ? readLocalRecords().customers.get(id) : undefined));
  const [sharedNumber, setSharedNumber] = useState<SharedNumber>();
  const resolver = useMemo(() => zodResolver(customerForm(country)), [country]);
  const form = useForm({ resolver, defaultValues: asTypedCustomer(customer ?? searchedCustomer(searched), myId) });
  const { control } = form;
  const firstFollowUp = useFirstFollowUp(useWatch({ control, name: 'assignedUserId' }) ?? myId);
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  const showCustomer = (customerId: string): void => {
    allowLeaving();
    if (forQuotation) dispatch(StackActions.popTo('QuotationEditor', { addedCustomer: { id: customerId } }, { merge: true }));
    else replace('CustomerDetail', { id: customerId });
  };
  const create = async ({ lookingFor, ...body }: CustomerFields): Promise<void> => {
    const madeId = newId();
    // With no first follow-up to hold it, it goes into the notes.
    if (lookingFor && !firstFollowUp.field.wanted) body.notes = `${t('lookingForNote', { lookingFor })}\n${body.notes ?? ''}`.trim();
    await save([{ kind: 'customers', action: 'create', id: madeId, body }, ...firstFollowUp.writesFor(madeId, lookingFor)]);
    showCustomer(madeId);
  };
  const update = async (before: Customer, { lookingFor: _, ...values }: CustomerFields): Promise<void> => {
    const body = formPatch(before, values);
    if (body) await save([{ kind: 'customers', action: 'patch', id: before.id, body }]);
    allowLeaving();
    back();
  };
  const offerExisting = async ({ id: existingId, name }: Customer): Promise<void> => {
    const question = { title: t('duplicate.title'), message: t('duplicate.message', { name }), confirmLabel: t('duplicate.open') };
    if (await confirm({ ...question, cancelLabel: t('common:leave.stay') })) showCustomer(existingId);
    else form.setError('phone', { message: t('duplicate.field', { name }) }, { shouldFocus: true });
  };
  const store = (values: CustomerFields): Promise<void> =>
    (customer ? update(customer, values) : create(values)).catch((error: unknown) => {
      const existing = error instanceof Refusal && readLocalRecords().customers.get(error.answer.existingId ?? '');
      return existing ? offerExisting(existing) : Promise.reject(error);
    });
  const { submit, failure } = useFormSubmit(form, async values => {
    // With the sheet open, this is its "Save anyway".
    const found = sharedNumber ? undefined : findSharedNumber(readLocalRecords().customers.all, values, customer, country);
    setSharedNumber(found);
    if (!found) await store(values);
  });

  return (
    <FormPage title={t(customer ? 'edit' : 'new')} submit={submit} disabled={!customer && firstFollowUp.isRefused} failure={failure}>
      <FormText
        control={control}
        name="name"
        label={fieldNames.name}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!customer}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormText control={control} name="phone" label={fieldNames.phone} inputMode="tel" />
      {!customer && (
        <FormText control={control} name="lookingFor" label={t('followUps:first.lookingFor')} placeholder={t('followUps:first.example')} />
      )}
      {!customer && <FirstFollowUpField {...firstFollowUp.field} />}
      <CustomerDetailsFields control={control} customer={customer} />
      {sharedNumber && (
        <SharedNumberSheet
          {...sharedNumber}
          onOpenExisting={() => showCustomer(sharedNumber.holder.id)}
          onSaveAnyway={submit}
          onClose={() => setSharedNumber(undefined)}
        />
      )}
    </FormPage>
  );
}
