import { useMemo } from 'react';
import type { Product } from '../../domain/records';
import { foldText } from '../../domain/search';
import { useLocalRecords } from '../records/useLocalRecords';

const foldSize = (text: string): string => foldText(text).replace(/[×*]/g, 'x');

/** The catalogue by name, inactive products last. Each word typed must be in the name, code, finish or size. */
export function useProductMatches(typed: string): Product[] {
  const products = useLocalRecords(localRecords => localRecords.products);
  const sorted = useMemo(
    () =>
      products.all
        .map(product => {
          const { name, code, finish, widthMm, heightMm } = product;
          return { product, text: [name, code, finish ?? '', `${widthMm}x${heightMm}`].map(foldSize).join(' ') };
        })
        .sort((one, other) => Number(other.product.active) - Number(one.product.active) || (one.text < other.text ? -1 : 1)),
    [products]
  );
  return useMemo(() => {
    const words = typed.split(/\s+/).map(foldSize);
    return sorted.filter(({ text }) => words.every(word => text.includes(word))).map(({ product }) => product);
  }, [sorted, typed]);
}
