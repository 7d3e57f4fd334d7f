import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { FormText } from '../../components/forms/FormFields';
import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { useCloseGuard } from '../../hooks/forms/useLeaveGuard';
import { useRefusedWriteActions, withLaterEdits, type RefusedWrite } from '../../hooks/sync/useUnsentWrites';
import { joinWithDots } from '../../utils/displayFormats';
import { refusalReason, TEXT_FIELDS, typedText, writeTitle, type TextFieldName } from './describeWrite';

const DECIMAL = { inputMode: 'decimal' } as const;
const LONG = { multiline: true };
const INPUTS: Partial<Record<TextFieldName, Pick<TextInputProps, 'inputMode' | 'multiline' | 'autoCapitalize'>>> = {
  phone: { inputMode: 'tel' },
  otherPhone: { inputMode: 'tel' },
  email: { inputMode: 'email', autoCapitalize: 'none' },
  rate: DECIMAL,
  discountPercent: DECIMAL,
  taxPercent: DECIMAL,
  address: LONG,
  siteAddress: LONG,
  notes: LONG,
  outcome: LONG,
  reason: LONG,
};

/** Edits the text of a refused write of any kind. It is checked again as a new save would be. */
export function FixSheet({ item, onClose }: { item: RefusedWrite; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const refusedWriteActions = useRefusedWriteActions();
  const { write, subject } = item.refused;
  const fields = typedText(withLaterEdits(item));
  const form = useForm<Record<string, string>>({ defaultValues: Object.fromEntries(fields) });
  const close = useCloseGuard(form.formState.isDirty, onClose);
  const { submit, failure } = useFormSubmit(form, values => refusedWriteActions.fix(item, values).then(onClose));

  return (
    <BottomSheet
      title={t('fixTitle')}
      subtitle={joinWithDots(writeTitle(write), subject)}
      onClose={close}
      footer={
        <>
          <Banner tone="danger" message={failure} />
          <ActionButton label={t('common:save')} onPress={() => void submit()} />
        </>
      }
    >
      <Banner tone="warning" message={refusalReason(item.refused)} />
      {fields.map(([name]) => (
        <FormText key={name} control={form.control} name={name} label={TEXT_FIELDS[name]} {...INPUTS[name]} />
      ))}
    </BottomSheet>
  );
}
