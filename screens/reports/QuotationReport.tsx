import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Panel, Section } from '../../components/Panel';
import { Column } from '../../components/Stack';
import type { ReportAnswer } from '../../domain/answers';
import { QUOTATION_STATUSES } from '../../domain/vocabulary';
import { useAmountFormat } from '../../hooks/quotations/useAmountFormat';
import { joinWithDots } from '../../utils/displayFormats';
import { Rate, ReportLine, ShareBar } from './ReportParts';

interface Bar {
  id: string;
  label: string;
  count: number;
  value: string;
}

function BarList({
  title,
  bars,
  lengthBy,
  empty,
}: {
  title: string;
  bars: Bar[];
  lengthBy: 'count' | 'value';
  empty: string;
}): ReactElement {
  const showAmount = useAmountFormat();
  const longest = Math.max(...bars.map(bar => Number(bar[lengthBy])));
  return (
    <Section title={title}>
      {bars.some(bar => bar.count) ? (
        <Column role="group" aria-label={title}>
          <Panel>
            {bars.map(bar => (
              <Column key={bar.id} gap="xs">
                <ReportLine label={joinWithDots(bar.label, String(bar.count))} value={showAmount(bar.value)} />
                <ShareBar whole={longest} parts={[{ size: Number(bar[lengthBy]), tone: 'primary' }]} />
              </Column>
            ))}
          </Panel>
        </Column>
      ) : (
        <AppText variant="detail" color="muted">
          {empty}
        </AppText>
      )}
    </Section>
  );
}

export const QuotationReport = memo(function QuotationReport({ report }: { report: ReportAnswer }): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const { conversion, quotationsByStatus, valueByStaff } = report;
  const statuses = QUOTATION_STATUSES.filter(status => status !== 'superseded');
  return (
    <>
      <BarList
        title={t('reports.byStatus')}
        bars={statuses.map(id => ({ id, label: t(`common:quotationStatus.${id}`), ...quotationsByStatus[id] }))}
        lengthBy="count"
        empty={t('reports.noQuotations')}
      />
      <Column role="group" aria-label={t('reports.conversion')}>
        <Panel>
          <Rate
            title={t('reports.conversion')}
            basis={conversion.shared ? t('reports.converted', conversion) : t('reports.noneShared')}
            percent={conversion.percent}
          />
        </Panel>
      </Column>
      <BarList
        title={t('reports.byStaff')}
        bars={valueByStaff.map(({ userId, name, ...figures }) => ({ id: userId, label: name, ...figures }))}
        lengthBy="value"
        empty={t('reports.noneAccepted')}
      />
    </>
  );
});
