import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/Panel';
import { Row } from '../../components/Stack';
import { isOwner } from '../../domain/access';
import type { DashboardAnswer } from '../../domain/answers';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useMonthCount } from '../../hooks/dashboard/useDashboardCounts';
import { useAmountFormat } from '../../hooks/quotations/useAmountFormat';
import { useLocalRecords } from '../../hooks/records/useLocalRecords';
import { FigureTile } from './FigureTile';

const STATUSES = ['draft', 'sent', 'accepted'] as const;

export const MonthTiles = memo(function MonthTiles({ staffId, figures }: { staffId?: string; figures?: DashboardAnswer }): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const { open } = useAppNavigation();
  const showAmount = useAmountFormat();
  // A salesperson also sees quotations that others made for their customers, but is counted only for their own.
  const creatorId = useLocalRecords(({ me }) => (isOwner(me) ? staffId : me.id));
  const counts = {
    draft: useMonthCount('draft', creatorId),
    sent: useMonthCount('sent', creatorId),
    accepted: figures?.quotationsThisMonth.accepted,
  };
  const listOf = (status: (typeof STATUSES)[number]) => () => open('Quotations', { status, thisMonth: true, staffId: creatorId });
  return (
    <Section title={t('thisMonth')}>
      <Row>
        {STATUSES.map(status => (
          <FigureTile key={status} figure={counts[status]} label={t(`common:quotationStatus.${status}`)} onPress={listOf(status)} />
        ))}
      </Row>
      <Row>
        <FigureTile
          figure={figures && showAmount(figures.acceptedValueThisMonth)}
          label={t('acceptedValue')}
          onPress={listOf('accepted')}
        />
      </Row>
    </Section>
  );
});
