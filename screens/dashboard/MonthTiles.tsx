import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Section } from '../../components/Panel';
import { Row } from '../../components/Stack';
import { MONTH_STATUSES, type MonthFigures, type MonthStatus } from '../../domain/figuresOfMonth';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useAmountFormat } from '../../hooks/quotations/useAmountFormat';
import { FigureTile } from './FigureTile';

export const MonthTiles = memo(function MonthTiles({ staffId, figures }: { staffId?: string; figures: MonthFigures }): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const { open } = useAppNavigation();
  const showAmount = useAmountFormat();
  const listOf = (status: MonthStatus) => () => open('Quotations', { status, thisMonth: true, staffId });
  return (
    <Section title={t('thisMonth')}>
      <Row>
        {MONTH_STATUSES.map(status => (
          <FigureTile key={status} figure={figures[status]} label={t(`common:quotationStatus.${status}`)} onPress={listOf(status)} />
        ))}
      </Row>
      <Row>
        <FigureTile figure={showAmount(figures.acceptedValue)} label={t('acceptedValue')} onPress={listOf('accepted')} />
      </Row>
      <AppText variant="detail" color="muted">
        {t('thisMonthCounts')}
      </AppText>
    </Section>
  );
});
