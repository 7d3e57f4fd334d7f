import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';

/** A revision starts with the earlier version's tax rate, which may no longer be the business's. */
export function TaxRateBanner({
  taxPercent,
  onChange,
}: {
  taxPercent: string;
  onChange: (taxPercent: string) => void;
}): ReactElement | null {
  const { t } = useTranslation('quotations');
  const current = useLocalRecords(localRecords => localRecords.business.taxPercent);
  if (Number(current) === Number(taxPercent)) return null;
  return (
    <Banner
      tone="warning"
      message={t('taxRate.differs', { taxPercent, current })}
      action={{ label: t('taxRate.use', { current }), onPress: () => onChange(current) }}
    />
  );
}
