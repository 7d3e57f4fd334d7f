import { parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FormSwitch, FormText } from '../../../components/forms/FormFields';
import { Banner } from '../../../components/Banner';
import { Panel } from '../../../components/Panel';
import { Column, Row } from '../../../components/Stack';
import { asDay } from '../../../domain/days';
import type { QuotationLine } from '../../../domain/records';
import { useToday } from '../../../hooks/app/useClock';
import { fieldNames } from '../../../locales/en/validation';
import { SPACE } from '../../../utils/designTokens';
import { asTyped } from '../../../utils/typedFields';
import { TaxRateBanner } from '../TaxRateBanner';
import { draftForm, type DraftForm } from './draftForm';
import { DraftTotals } from './DraftTotals';

/** The list's footer: discount, tax, totals, validity and the hide switches. */
export function DraftTerms({ form, lines, isRevision }: { form: DraftForm; lines: QuotationLine[]; isRevision: boolean }): ReactElement {
  const { t } = useTranslation('quotations');
  const today = useToday();
  const { control, setValue } = form;
  const taxPercent = draftForm.shape.taxPercent.safeParse(useWatch({ control, name: 'taxPercent' })).data;
  const { field: validUntil, fieldState } = useController({ control, name: 'validUntil' });
  return (
    <Column gap="md" style={styles.block}>
      <Panel>
        <Row top gap="ms">
          <FormText fill control={control} name="discountPercent" label={t('editor.discount')} inputMode="decimal" placeholder="0" />
          <FormText fill control={control} name="taxPercent" label={t('editor.tax')} inputMode="decimal" placeholder="0" />
        </Row>
        {isRevision && !!taxPercent && (
          <TaxRateBanner taxPercent={taxPercent} onChange={current => setValue('taxPercent', asTyped(current), { shouldDirty: true })} />
        )}
        <DraftTotals control={control} lines={lines} />
      </Panel>
      <Panel>
        <Row>
          <DateTimeField
            mode="date"
            label={fieldNames.validUntil}
            value={parseISO(validUntil.value)}
            earliest={parseISO(today)}
            onChange={day => validUntil.onChange(asDay(day))}
          />
        </Row>
        <Banner tone="warning" message={fieldState.error?.message ?? (validUntil.value < today ? t('preview.obstacle.past_date') : null)} />
        <FormSwitch control={control} name="hideImages" label={fieldNames.hideImages} hint={t('editor.hideImagesHint')} />
        <FormSwitch control={control} name="hideNames" label={fieldNames.hideNames} hint={t('editor.hideNamesHint')} />
      </Panel>
    </Column>
  );
}

const styles = StyleSheet.create({ block: { paddingTop: SPACE.sm } });
