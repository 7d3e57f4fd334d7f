import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ChipGroup } from '../../components/ChipGroup';
import { FormText } from '../../components/forms/FormFields';
import { Column, Row } from '../../components/Stack';
import { AREA_UNITS } from '../../domain/vocabulary';
import { inUnit, measuredBy, type TypedMeasurement } from '../../utils/measurement';

const WAYS = ['area', 'sides'] as const;

/** The `measurement` of the form in context: its unit, then an area or a length and a width. */
export function MeasurementFields(): ReactElement {
  const { t } = useTranslation(['calculator', 'common']);
  const { control, getValues, setValue, clearErrors } = useFormContext<{ measurement: TypedMeasurement }>();
  const [unit, by] = useWatch({ control, name: ['measurement.unit', 'measurement.by'] });
  const change = (typed: TypedMeasurement): void => {
    setValue('measurement', typed);
    clearErrors('measurement');
  };
  // The decimal pad has no quote marks.
  const keys =
    unit === 'sqft' ? ({ keyboardType: 'numbers-and-punctuation', autoCorrect: false } as const) : ({ inputMode: 'decimal' } as const);
  return (
    <Column gap="ms">
      <Row wrap top gap="md">
        <ChipGroup
          label={t('by.label')}
          value={by}
          onChange={chosen => change(measuredBy(getValues('measurement'), chosen))}
          options={WAYS.map(value => ({ value, label: t(`by.${value}`) }))}
        />
        <ChipGroup
          label={t('unit')}
          value={unit}
          onChange={chosen => change(inUnit(getValues('measurement'), chosen))}
          options={AREA_UNITS.map(value => ({ value, label: t(`common:unit.${value}`) }))}
        />
      </Row>
      {by === 'area' ? (
        <FormText control={control} name="measurement.area" label={t(`area.${unit}`)} inputMode="decimal" />
      ) : (
        <Column gap="xs">
          <Row top>
            <FormText fill control={control} name="measurement.length" label={t(`length.${unit}`)} {...keys} />
            <FormText fill control={control} name="measurement.width" label={t(`width.${unit}`)} {...keys} />
          </Row>
          {unit === 'sqft' && (
            <AppText variant="detail" color="muted">
              {t('feetHint')}
            </AppText>
          )}
        </Column>
      )}
    </Column>
  );
}
