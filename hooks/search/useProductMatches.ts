import { useMemo } from 'react';
import type { Product } from '../../domain/records';
import { foldText, matchesWords, searchWords } from '../../domain/search';
import { useLocalRecords } from '../records/useLocalRecords';

const withPlainTimes = (text: string): string => text.replace(/[×*]/g, 'x');

/** The catalogue by name, inactive products last. Each word typed must be in the name, code, finish or size. */
export function useProductMatches(typed: string): Product[] {
  const products = useLocalRecords(localRecords => localRecords.products);
  const sorted = useMemo(
    () =>
      products.all
        .map(product => {
          const { name, code, finish, widthMm, heightMm } = product;
          return { product, text: [name, code, finish ?? '', `${widthMm}x${heightMm}`].map(withPlainTimes).map(foldText).join(' ') };
        })
        .sort((one, other) => Number(other.product.active) - Number(one.product.active) || (one.text < other.text ? -1 : 1)),
    [products]
  );
  return useMemo(() => {
    const words = searchWords(withPlainTimes(typed));
    return sorted.filter(({ text }) => matchesWords(text, words)).map(({ product }) => product);
  }, [sorted, typed]);
}
