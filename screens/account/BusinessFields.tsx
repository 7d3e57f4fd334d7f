import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormChoice, FormText } from '../../components/forms/FormFields';
import { Panel, Section } from '../../components/Panel';
import { Row } from '../../components/Stack';
import { AREA_UNITS } from '../../domain/vocabulary';
import { fieldNames } from '../../locales/en/validation';
import type { BusinessControl } from './businessForm';
import { VERBATIM } from './CredentialFields';

const CODE = { autoCapitalize: 'characters', autoCorrect: false } as const;

interface BusinessFieldsProps {
  control: BusinessControl;
  logo: ReactNode;
  /** The next quotation number, once there is one. */
  numbering?: ReactNode;
}

export function BusinessFields({ control, logo, numbering }: BusinessFieldsProps): ReactElement {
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
          <Row top gap="ms">
            <FormText fill control={control} name="currency" label={fieldNames.currency} hint={t('business.currencyHint')} {...CODE} />
            <FormText fill control={control} name="taxPercent" label={t('business.tax')} hint={t('business.taxHint')} inputMode="decimal" />
          </Row>
          <FormChoice control={control} name="defaultUnit" label={t('business.unit')} options={units} />
          <FormText control={control} name="quotePrefix" label={fieldNames.quotePrefix} hint={t('business.prefixHint')} {...CODE} />
          {numbering}
          <FormText control={control} name="terms" label={t('business.terms')} hint={t('business.termsHint')} multiline />
        </Panel>
      </Section>
      <Section title={t('business.region')}>
        <Panel>
          <FormText control={control} name="country" label={fieldNames.country} hint={t('business.countryHint')} {...CODE} />
          <FormText control={control} name="timeZone" label={fieldNames.timeZone} hint={t('business.timeZoneHint')} {...VERBATIM} />
        </Panel>
      </Section>
    </>
  );
}
