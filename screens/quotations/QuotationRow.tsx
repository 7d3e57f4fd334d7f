import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { isOwner } from '../../domain/access';
import { OPEN_QUOTATION_STATUSES, statusOn } from '../../domain/quotationStatus';
import type { Quotation } from '../../domain/records';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useToday } from '../../hooks/app/useClock';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { showAmount, showDate, showDay } from '../../utils/displayFormats';
import { moneyFormatOf } from '../../utils/quotationDocument';
import { quotationReference } from '../../utils/quotationLabels';
import { NextStepPill } from './NextStepPill';
import { QuotationPills } from './QuotationPills';

export const QuotationRow = memo(function QuotationRow({ quotation }: { quotation: Quotation }): ReactElement {
  const { t } = useTranslation('quotations');
  const { id, customerId, total, validUntil, acceptedAt, createdAt } = quotation;
  const navigation = useAppNavigation();
  const status = statusOn(quotation, useToday());
  const isOpen = OPEN_QUOTATION_STATUSES.includes(status);
  const customerName = useLocalRecords(localRecords => localRecords.customers.get(customerId)?.name);
  const salesperson = useLocalRecords(({ me, staff }) => isOwner(me) && staff.get(quotation.firstCreatedBy)?.name);
  const business = useLocalRecords(localRecords => localRecords.business);
  return (
    <ListRow
      title={quotationReference(quotation)}
      subtitle={customerName}
      pills={
        <>
          <QuotationPills id={id} status={status} />
          {isOpen && <NextStepPill quotation={quotation} />}
        </>
      }
      trailing={
        <>
          <AppText variant="strong">{showAmount(total, moneyFormatOf(quotation, business))}</AppText>
          <AppText variant="detail" color="muted">
            {isOpen
              ? t(status === 'expired' ? 'list.ended' : 'list.until', { day: showDay(validUntil) })
              : showDate(acceptedAt ?? createdAt)}
          </AppText>
          {!!salesperson && (
            <AppText variant="detail" color="muted" numberOfLines={1}>
              {t('list.by', { name: salesperson })}
            </AppText>
          )}
        </>
      }
      onPress={() => navigation.open('QuotationPreview', { id })}
    />
  );
});
