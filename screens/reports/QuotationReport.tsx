import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../components/Panel';
import { Column } from '../../components/Stack';
import { REPORTED_STATUSES } from '../../domain/figures';
import { useAmountFormat } from '../../hooks/quotations/useAmountFormat';
import { joinWithDots } from '../../utils/displayFormats';
import { BarList } from './BarList';
import { HeadlineFigure, showPercent } from './HeadlineFigure';
import type { StoredReport } from './storedReport';

export function QuotationReport({ report }: { report: StoredReport }): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const showAmount = useAmountFormat();
  const { conversion, quotationsByStatus, valueByStaff } = report;
  const captions = (name: string, { count, value }: { count: number; value: string }): { label: string; figure: string } => ({
    label: joinWithDots(name, String(count)),
    figure: showAmount(value),
  });
  return (
    <>
      <BarList
        subject="byStatus"
        bars={REPORTED_STATUSES.map(id => ({
          id,
          size: quotationsByStatus[id].count,
          ...captions(t(`common:quotationStatus.${id}`), quotationsByStatus[id]),
        }))}
      />
      <Column role="group" aria-label={t('reports.conversion.title')}>
        <Panel>
          <HeadlineFigure
            title={t('reports.conversion.title')}
            basis={conversion.shared ? t('reports.conversion.basis', conversion) : t('reports.conversion.empty')}
            figure={showPercent(conversion.percent)}
          />
        </Panel>
      </Column>
      <BarList
        subject="byStaff"
        isEmpty={valueByStaff.every(({ count }) => !count)}
        bars={valueByStaff.map(sales => ({ id: sales.userId, size: Number(sales.value), ...captions(sales.name, sales) }))}
      />
    </>
  );
}
