import { useCallback } from 'react';
import { showAmount } from '../../utils/displayFormats';
import { useLocalRecords } from '../records/useLocalRecords';

export function useAmountFormat(): (amount: string) => string {
  const currency = useLocalRecords(({ business }) => business.currency);
  const country = useLocalRecords(({ business }) => business.country);
  return useCallback(amount => showAmount(amount, { currency, country }), [currency, country]);
}
