import { memo, useDeferredValue, type ReactElement } from 'react';
import { useIsPainted } from '../../components/useIsPainted';
import { FollowUpReport } from './FollowUpReport';
import { InquiryReport } from './InquiryReport';
import { LostSalesReport } from './LostSalesReport';
import { QuotationReport } from './QuotationReport';
import type { StoredReport } from './storedReport';

const CARDS_IN_VIEW = 2;

/** A card for each colleague takes a while to draw, so what is in view is painted first. */
export const ReportSections = memo(function ReportSections({ report }: { report: StoredReport }): ReactElement {
  const drawsAll = useDeferredValue(useIsPainted());
  return (
    <>
      <FollowUpReport report={report} cardLimit={drawsAll ? undefined : CARDS_IN_VIEW} />
      {drawsAll && (
        <>
          <LostSalesReport report={report} />
          <QuotationReport report={report} />
          <InquiryReport report={report} />
        </>
      )}
    </>
  );
});
