import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../components/DetailRow';
import { Column } from '../../components/Stack';
import type { LabelledValue } from '../../utils/quotationLabels';

export function SumRows({ sums, total }: { sums: LabelledValue[]; total: string }): ReactElement {
  const { t } = useTranslation('quotations');
  return (
    <Column>
      {sums.map(sum => (
        <DetailRow key={sum.label} {...sum} />
      ))}
      <DetailRow strong label={t('document.total')} value={total} />
    </Column>
  );
}
