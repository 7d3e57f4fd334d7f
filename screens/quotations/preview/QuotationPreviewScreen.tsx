import { useMemo, type ReactElement } from 'react';
import { useScreenParams } from '../../../hooks/app/useAppNavigation';
import { useToday } from '../../../hooks/app/useClock';
import { useLocalRecords } from '../../../hooks/records/useLocalRecords';
import { useRecord } from '../../../hooks/records/useRecord';
import { MissingQuotation } from '../MissingQuotation';
import { QuotationPreview } from './QuotationPreview';

export function QuotationPreviewScreen(): ReactElement {
  const { id } = useScreenParams('QuotationPreview');
  const { record: quotation, isFetching, error } = useRecord('quotations', id);
  const today = useToday();
  const business = useLocalRecords(localRecords => localRecords.business);
  const customer = useLocalRecords(localRecords => localRecords.customers.get(quotation?.customerId ?? ''));
  const project = useLocalRecords(localRecords => localRecords.projects.get(quotation?.projectId ?? '') ?? null);
  const salesperson = useLocalRecords(({ staff }) => staff.get(quotation?.firstCreatedBy ?? '')?.name ?? null);
  const sources = useMemo(
    () => customer && { business, customer, project, salesperson, today },
    [business, customer, project, salesperson, today]
  );
  if (!quotation || !sources) return <MissingQuotation isFetching={isFetching} error={error} />;
  return <QuotationPreview quotation={quotation} sources={sources} />;
}
