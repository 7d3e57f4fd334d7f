import { useMemo, type ReactElement } from 'react';
import { useScreenParams } from '../../../hooks/useAppNavigation';
import { useRecord } from '../../../hooks/useRecord';
import { useShowroom } from '../../../hooks/useShowroom';
import { useToday } from '../../../hooks/useClock';
import { MissingQuotation } from '../MissingQuotation';
import { QuotationPreview } from './QuotationPreview';

export function QuotationPreviewScreen(): ReactElement {
  const { id } = useScreenParams('QuotationPreview');
  const { record: quotation, isFetching, error } = useRecord('quotations', id);
  const today = useToday();
  const business = useShowroom(showroom => showroom.business);
  const customer = useShowroom(showroom => showroom.customers.get(quotation?.customerId ?? ''));
  const project = useShowroom(showroom => showroom.projects.get(quotation?.projectId ?? '') ?? null);
  const sources = useMemo(() => customer && { business, customer, project, today }, [business, customer, project, today]);
  if (!quotation || !sources) return <MissingQuotation isFetching={isFetching} error={error} />;
  return <QuotationPreview quotation={quotation} sources={sources} />;
}
