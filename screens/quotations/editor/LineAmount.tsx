import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../../components/DetailRow';
import { useAmountFormat } from '../../../hooks/quotations/useAmountFormat';
import { NO_AMOUNT } from '../../../utils/quotationLabels';
import { editedLine, lineForm, type LineForm } from './lineForm';

/** Follows the typing, so that a keystroke does not redraw the whole sheet. */
export function LineAmount({ control }: Pick<LineForm, 'control'>): ReactElement {
  const { t } = useTranslation('quotations');
  const show = useAmountFormat();
  const { data: fields } = lineForm.safeParse(useWatch({ control }));
  return <DetailRow strong label={t('line.amount')} value={fields ? show(editedLine(fields).amount) : NO_AMOUNT} />;
}
