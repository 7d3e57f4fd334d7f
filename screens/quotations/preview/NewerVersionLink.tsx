import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../../components/MenuRow';
import { quotationsOf } from '../../../domain/followUps/customerRecords';
import { latestVersionOf } from '../../../domain/quotationStatus';
import type { Quotation } from '../../../domain/records';
import { useAppNavigation } from '../../../hooks/app/useAppNavigation';
import { useCustomerHistory } from '../../../hooks/followUps/useCustomerHistory';
import { useLocalRecords } from '../../../hooks/records/useLocalRecords';
import { quotationReference } from '../../../utils/quotationLabels';

export function NewerVersionLink({ quotation }: { quotation: Quotation }): ReactElement | null {
  const { t } = useTranslation('quotations');
  const { open } = useAppNavigation();
  // A device keeps only open quotations; the history brings a version that has been decided.
  useCustomerHistory(quotation.customerId);
  const latest = useLocalRecords(({ quotations }) => latestVersionOf(quotation, quotationsOf(quotations, quotation.customerId)));
  if (!latest) return null;
  return (
    <MenuRow
      icon="update"
      title={quotationReference(latest)}
      subtitle={t('preview.newerVersion')}
      onPress={() => open('QuotationPreview', { id: latest.id })}
    />
  );
}
