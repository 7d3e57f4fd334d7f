import Big from 'big.js';
import type { Totals } from '../domain/pricing';
import type { Quotation } from '../domain/records';
import { fieldNames } from '../locales/en/validation';
import { i18next } from '../locales/i18n';

export interface LabelledValue {
  label: string;
  value: string;
}

/** Stands for an amount while a field that it depends on cannot be read. */
export const NO_AMOUNT = '–';

/** Q-0042, or Q-0042 v2 for a revision. */
export function quotationReference({ number, version }: Pick<Quotation, 'number' | 'version'>): string {
  if (!number) return i18next.t('quotations:unnumbered');
  return version > 1 ? i18next.t('quotations:versioned', { number, version }) : number;
}

export const showBoxes = (count: number): string => i18next.t('quotations:boxes', { count });

/** The rows above the total. A discount or tax of 0% is left out. */
export function sumRows(
  sums: Totals & Pick<Quotation, 'discountPercent' | 'taxPercent'>,
  taxName: string | null,
  show: (amount: string) => string
): LabelledValue[] {
  const rows = [{ label: i18next.t('quotations:document.subtotal') as string, value: show(sums.subtotal) }];
  if (new Big(sums.discountPercent).gt(0)) {
    rows.push({ label: i18next.t('quotations:document.discount', { percent: sums.discountPercent }), value: `−${show(sums.discount)}` });
  }
  if (new Big(sums.taxPercent).gt(0)) {
    rows.push({
      label: i18next.t('quotations:document.tax', { taxName: taxName ?? fieldNames.tax, percent: sums.taxPercent }),
      value: show(sums.tax),
    });
  }
  return rows;
}
