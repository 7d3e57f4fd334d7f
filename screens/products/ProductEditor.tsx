import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { ActionButton } from '../../components/ActionButton';
import { FormPage } from '../../components/FormPage';
import { FormChoice, FormSwitch, FormText } from '../../components/forms/FormFields';
import { Row } from '../../components/Stack';
import { foldText } from '../../domain/search';
import type { Product } from '../../domain/records';
import { productCreate } from '../../domain/requests/productRequests';
import { RATE_BASES } from '../../domain/vocabulary';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useAsyncAction } from '../../hooks/forms/useAsyncAction';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { useLeaveGuard } from '../../hooks/forms/useLeaveGuard';
import { useLocalRecords, useLocalRecordsReader } from '../../hooks/records/useLocalRecords';
import { useSave } from '../../hooks/records/useUserData';
import { fieldNames } from '../../locales/en/validation';
import { confirm, showToast } from '../../stores/feedback';
import { formPatch } from '../../utils/formPatch';
import { newId } from '../../utils/newId';
import { asTyped, typedDecimal } from '../../utils/typedFields';
import { asTypedPacking, typedPacking } from '../../utils/typedPacking';
import { PhotoField } from './PhotoField';

const productForm = productCreate
  .omit({ id: true })
  .extend({ ...typedPacking.shape, rate: typedDecimal(fieldNames.rate).pipe(productCreate.shape.rate) });

const valuesOf = (product?: Product): z.input<typeof productForm> => ({
  name: product?.name ?? '',
  code: product?.code ?? '',
  finish: product?.finish ?? '',
  ...asTypedPacking(product),
  rate: asTyped(product?.rate ?? ''),
  rateBasis: product?.rateBasis ?? 'box',
  imageUrl: product?.imageUrl ?? null,
  active: product?.active ?? true,
});

/** `product` is the record as the screen opened. */
export function ProductEditor({ product }: { product?: Product }): ReactElement {
  const { t } = useTranslation(['products', 'common']);
  const { back } = useAppNavigation();
  const save = useSave();
  const readLocalRecords = useLocalRecordsReader();
  const currency = useLocalRecords(localRecords => localRecords.business.currency);
  const form = useForm({ resolver: zodResolver(productForm), defaultValues: valuesOf(product) });
  const { control } = form;
  const photo = useController({ control, name: 'imageUrl' }).field;
  const [uploading, setUploading] = useState(false);
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const removal = useAsyncAction();

  // Two shades or sizes can share a maker's code, so this only asks.
  const confirmCode = async (code: string): Promise<boolean> => {
    const isSame = (other: Product): boolean => foldText(other.code) === foldText(code);
    const other =
      product && isSame(product) ? undefined : readLocalRecords().products.all.find(each => each.id !== product?.id && isSame(each));
    if (!other) return true;
    const message = t('sameCode.message', { name: other.name, code: other.code });
    return confirm({ title: t('sameCode.title'), message, confirmLabel: t('sameCode.save'), cancelLabel: t('common:leave.stay') });
  };

  const { submit, failure } = useFormSubmit(form, async values => {
    if (!(await confirmCode(values.code))) return;
    const patch = product && formPatch(product, values);
    if (!product) await save([{ kind: 'products', action: 'create', id: newId(), body: values }]);
    else if (patch) await save([{ kind: 'products', action: 'patch', id: product.id, body: patch }]);
    showToast({ message: t('saved', { name: values.name }) });
    allowLeaving();
    back();
  });

  const remove = async ({ id, name }: Product): Promise<void> => {
    const question = { title: t('remove.title', { name }), message: t('remove.message'), confirmLabel: t('common:delete') };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await save([{ kind: 'products', action: 'delete', id }]);
    allowLeaving();
    back();
  };

  return (
    <FormPage title={t(product ? 'edit' : 'new')} submit={submit} disabled={uploading} failure={failure ?? removal.failure}>
      <FormText control={control} name="name" label={fieldNames.name} autoCapitalize="words" autoFocus={!product} />
      <Row top>
        <FormText fill control={control} name="code" label={fieldNames.code} autoCapitalize="characters" autoCorrect={false} />
        <FormText fill control={control} name="finish" label={fieldNames.finish} autoCapitalize="words" />
      </Row>
      <Row top>
        <FormText fill control={control} name="widthMm" label={t('width')} inputMode="numeric" />
        <FormText fill control={control} name="heightMm" label={t('height')} inputMode="numeric" />
      </Row>
      <Row top>
        <FormText fill control={control} name="tilesPerBox" label={fieldNames.tilesPerBox} inputMode="numeric" />
        <FormText fill control={control} name="rate" label={t('rateIn', { currency })} inputMode="decimal" />
      </Row>
      <FormChoice
        control={control}
        name="rateBasis"
        label={fieldNames.rateBasis}
        options={RATE_BASES.map(value => ({ value, label: t(`basis.${value}`) }))}
      />
      <PhotoField form={form} label={fieldNames.photo} value={photo.value ?? null} onChange={photo.onChange} onBusyChange={setUploading} />
      {product && (
        <>
          <FormSwitch control={control} name="active" label={fieldNames.active} hint={t('activeHint')} />
          <ActionButton variant="danger" label={t('remove.action')} onPress={() => removal.run(() => remove(product))} />
        </>
      )}
    </FormPage>
  );
}
