// The quotation numbers that a business has given out, as unbroken ranges.
import type { Sql, Tables } from '../database/tables';

export type NumberRange = Pick<Tables['usedQuotationNumbers'], 'first' | 'last'>;

/** Lowest first. */
export const usedNumbersOf = (sql: Sql, businessId: string): Promise<NumberRange[]> =>
  sql.selectFrom('usedQuotationNumbers').select(['first', 'last']).where('businessId', '=', businessId).orderBy('first').execute();

/** Resolves to all the ranges, with those that touch joined. */
export async function addUsedNumbers(sql: Sql, businessId: string, added: NumberRange[]): Promise<NumberRange[]> {
  const ranges: NumberRange[] = [];
  for (const { first, last } of [...(await usedNumbersOf(sql, businessId)), ...added].sort((a, b) => a.first - b.first)) {
    const previous = ranges.at(-1);
    if (previous && first <= previous.last + 1) previous.last = Math.max(previous.last, last);
    else if (first <= last) ranges.push({ first, last });
  }
  await sql.deleteFrom('usedQuotationNumbers').where('businessId', '=', businessId).execute();
  const rows = ranges.map(range => ({ businessId, ...range }));
  if (rows.length) await sql.insertInto('usedQuotationNumbers').values(rows).execute();
  return ranges;
}
