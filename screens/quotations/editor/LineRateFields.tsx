import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/ChipGroup';
import { FormText } from '../../../components/forms/FormFields';
import { convertedRate } from '../../../domain/pricing';
import type { QuotationLine } from '../../../domain/records';
import { RATE_BASES, type RateBasis } from '../../../domain/vocabulary';
import { useAmountFormat } from '../../../hooks/quotations/useAmountFormat';
import { fieldNames } from '../../../locales/en/validation';
import { asTypedRate, lineForm, type LineForm } from './lineForm';

interface Conversion {
  from: Pick<QuotationLine, 'rate' | 'rateBasis'>;
  /** What it put in the field. */
  text: string;
}

/** Another basis converts the rate. Each conversion starts from the rate as it was given, so that rounding never adds up. */
export function LineRateFields({ form }: { form: LineForm }): ReactElement {
  const { t } = useTranslation(['quotations', 'common']);
  const show = useAmountFormat();
  const { control, getValues, setValue } = form;
  const [typedRate, rateBasis] = useWatch({ control, name: ['rate', 'rateBasis'] });
  const [conversion, setConversion] = useState<Conversion>();
  const original = conversion?.text === typedRate ? conversion.from : undefined;

  const changeBasis = (basis: RateBasis): void => {
    const rate = lineForm.shape.rate.safeParse(typedRate).data;
    const from = original ?? (rate && { rate, rateBasis });
    setValue('rateBasis', basis, { shouldDirty: true });
    if (!from) return;
    const text = asTypedRate(convertedRate(getValues('tile'), from, basis));
    setValue('rate', text, { shouldDirty: true });
    setConversion(basis === from.rateBasis ? undefined : { from, text });
  };

  return (
    <>
      <ChipGroup
        label={fieldNames.rateBasis}
        options={RATE_BASES.map(value => ({ value, label: t('line.per', { unit: t(`common:unit.${value}`) }) }))}
        value={rateBasis}
        onChange={changeBasis}
      />
      <FormText
        control={control}
        name="rate"
        label={fieldNames.rate}
        inputMode="decimal"
        hint={original && t('line.converted', { rate: show(original.rate), unit: t(`common:unit.${original.rateBasis}`) })}
      />
    </>
  );
}
