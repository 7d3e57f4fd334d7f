import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '../../components/Fact';
import { Column } from '../../components/Stack';
import type { LabelledValue } from '../../utils/quotationLabels';

export function SumRows({ sums, total }: { sums: LabelledValue[]; total: string }): ReactElement {
  const { t } = useTranslation('quotations');
  return (
    <Column>
      {sums.map(sum => (
        <Fact key={sum.label} {...sum} />
      ))}
      <Fact strong label={t('document.total')} value={total} />
    </Column>
  );
}
