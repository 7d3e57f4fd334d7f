import { useCallback } from 'react';
import { showAmount } from '../utils/displayFormats';
import { useShowroom } from './useShowroom';

export function useAmountFormat(): (amount: string) => string {
  const currency = useShowroom(({ business }) => business.currency);
  const country = useShowroom(({ business }) => business.country);
  return useCallback(amount => showAmount(amount, { currency, country }), [currency, country]);
}
