import { memo, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { statusOn } from '../../domain/quotationStatus';
import type { Quotation } from '../../domain/records';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useToday } from '../../hooks/app/useClock';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { showAmount, showDate } from '../../utils/displayFormats';
import { quotationReference } from '../../utils/quotationLabels';
import { QuotationPills } from './QuotationPills';

export const QuotationRow = memo(function QuotationRow({ quotation }: { quotation: Quotation }): ReactElement {
  const { id, customerId, parties, total, createdAt } = quotation;
  const navigation = useAppNavigation();
  const status = statusOn(quotation, useToday());
  const customerName = useLocalRecords(localRecords => localRecords.customers.get(customerId)?.name);
  const { currency, country } = useLocalRecords(localRecords => localRecords.business);
  return (
    <ListRow
      title={quotationReference(quotation)}
      subtitle={customerName}
      pills={<QuotationPills id={id} status={status} />}
      trailing={
        <>
          <AppText variant="strong">{showAmount(total, { currency: parties?.business.currency ?? currency, country })}</AppText>
          <AppText variant="detail" color="muted">
            {showDate(createdAt)}
          </AppText>
        </>
      }
      onPress={() => navigation.open('QuotationPreview', { id })}
    />
  );
});
