import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import type { QuotationLine } from '../../../domain/records';
import { useAmountFormat } from '../../../hooks/quotations/useAmountFormat';
import { joinWithDots } from '../../../utils/displayFormats';
import { showBoxes } from '../../../utils/quotationLabels';

interface DraftLineRowProps {
  line: QuotationLine;
  onPress: (line: QuotationLine) => void;
}

export const DraftLineRow = memo(function DraftLineRow({ line, onPress }: DraftLineRowProps): ReactElement {
  const { t } = useTranslation(['quotations', 'common']);
  const show = useAmountFormat();
  const rate = t('ratePer', { rate: show(line.rate), unit: t(`common:unit.${line.rateBasis}`) });
  return (
    <ListRow
      title={line.name}
      subtitle={joinWithDots(line.areaLabel, showBoxes(line.boxes), rate)}
      trailing={<AppText variant="strong">{show(line.amount)}</AppText>}
      onPress={() => onPress(line)}
    />
  );
});
