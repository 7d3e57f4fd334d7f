import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { totalsOf } from '../../../domain/pricing';
import type { QuotationLine } from '../../../domain/records';
import { useAmountFormat } from '../../../hooks/quotations/useAmountFormat';
import { useLocalRecords } from '../../../hooks/records/useLocalRecords';
import { NO_AMOUNT, sumRows } from '../../../utils/quotationLabels';
import { SumRows } from '../SumRows';
import { draftForm, type DraftControl } from './draftForm';

const percentFields = draftForm.pick({ discountPercent: true, taxPercent: true });

interface DraftTotalsProps {
  control: DraftControl;
  lines: QuotationLine[];
  totalOnly?: boolean;
}

/** Follows the typing. While a percentage cannot be read, no total is claimed. */
export function DraftTotals({ control, lines, totalOnly }: DraftTotalsProps): ReactElement {
  const show = useAmountFormat();
  const taxName = useLocalRecords(localRecords => localRecords.business.taxName);
  const [discountPercent, taxPercent] = useWatch({ control, name: ['discountPercent', 'taxPercent'] });
  const { data: percents } = percentFields.safeParse({ discountPercent, taxPercent });
  if (!percents) return <SumRows sums={[]} total={NO_AMOUNT} />;
  const amounts = lines.map(line => line.amount);
  const totals = totalsOf(amounts, percents.discountPercent, percents.taxPercent);
  return <SumRows sums={totalOnly ? [] : sumRows({ ...totals, ...percents }, taxName, show)} total={show(totals.total)} />;
}
