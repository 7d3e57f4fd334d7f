import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { FormChoice, FormText } from '../../components/forms/FormFields';
import { Panel, Section } from '../../components/Panel';
import { Column } from '../../components/Stack';
import { AREA_UNITS } from '../../domain/vocabulary';
import { fieldNames } from '../../locales/en/validation';
import { TimeZoneField } from '../settings/TimeZoneField';
import type { BusinessControl } from './businessForm';

const CODE = { autoCapitalize: 'characters', autoCorrect: false } as const;

interface BusinessFieldsProps {
  control: BusinessControl;
  logo: ReactNode;
  /** The next quotation number, once there is one. */
  numbering?: ReactNode;
  fixedCurrency?: string;
}

export function BusinessFields({ control, logo, numbering, fixedCurrency }: BusinessFieldsProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const units = AREA_UNITS.map(value => ({ value, label: t(`common:unit.${value}`) }));
  return (
    <>
      <Panel>
        <FormText control={control} name="name" label={t('business.name')} autoCapitalize="words" />
        <FormText control={control} name="phone" label={t('business.phone')} inputMode="tel" />
        <FormText control={control} name="address" label={t('business.address')} multiline />
        {logo}
      </Panel>
      <Section title={t('business.quotations')}>
        <Panel>
          {fixedCurrency ? (
            <Column gap="xs">
              <AppText variant="label">{fieldNames.currency}</AppText>
              <AppText>{fixedCurrency}</AppText>
              <AppText variant="detail" color="muted">
                {t('business.currencyFixed')}
              </AppText>
            </Column>
          ) : (
            <FormText control={control} name="currency" label={fieldNames.currency} hint={t('business.currencyHint')} {...CODE} />
          )}
          <FormText control={control} name="taxPercent" label={t('business.tax')} hint={t('business.taxHint')} inputMode="decimal" />
          <FormText control={control} name="taxName" label={t('business.taxName')} hint={t('business.taxNameHint')} {...CODE} />
          <FormText control={control} name="taxNumber" label={t('business.taxNumber')} {...CODE} />
          <FormChoice control={control} name="defaultUnit" label={t('business.unit')} options={units} />
          <FormText control={control} name="quotePrefix" label={fieldNames.quotePrefix} hint={t('business.prefixHint')} {...CODE} />
          {numbering}
          <FormText control={control} name="terms" label={t('business.terms')} hint={t('business.termsHint')} multiline />
        </Panel>
      </Section>
      <Section title={t('business.region')}>
        <Panel>
          <FormText control={control} name="country" label={fieldNames.country} hint={t('business.countryHint')} {...CODE} />
          <TimeZoneField control={control} />
        </Panel>
      </Section>
    </>
  );
}
