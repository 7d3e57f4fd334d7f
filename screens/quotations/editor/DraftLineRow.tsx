import { memo, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import type { QuotationLine } from '../../../domain/records';
import { i18next } from '../../../locales/i18n';
import { joinWithDots } from '../../../utils/displayFormats';
import { showBoxes } from '../../../utils/quotationLabels';

interface DraftLineRowProps {
  line: QuotationLine;
  show: (amount: string) => string;
  onPress: (line: QuotationLine) => void;
}

export const DraftLineRow = memo(function DraftLineRow({ line, show, onPress }: DraftLineRowProps): ReactElement {
  const rate = i18next.t('quotations:ratePer', { rate: show(line.rate), unit: i18next.t(`unit.${line.rateBasis}`) });
  return (
    <ListRow
      title={line.name}
      subtitle={joinWithDots(line.areaLabel, showBoxes(line.boxes), rate)}
      trailing={<AppText variant="strong">{show(line.amount)}</AppText>}
      onPress={() => onPress(line)}
    />
  );
});
