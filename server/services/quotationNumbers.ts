// A business's `nextQuoteNo` is always a number that has never been given out.
import type { Business } from '../../domain/records';
import { RuleError } from '../../domain/RuleError';
import { refusals } from '../../locales/en/refusals';
import type { Sql } from '../database/tables';
import { saveBusiness } from '../repositories/businesses';
import { addUsedNumbers, usedNumbersOf, type NumberRange } from '../repositories/usedQuotationNumbers';
import type { ReadScope, WriteScope } from '../repositories/scope';

/** The numbers skipped by a restore that cannot tell which were given out since its backup. */
export const RESTORE_GAP = 1_000;

/** A business's numbering in the data that a restore replaces. `given` is missing if an earlier release wrote that. */
export interface ReplacedNumbering {
  nextQuoteNo: number;
  given?: NumberRange[];
}

const firstUnused = (ranges: NumberRange[], from: number): number =>
  ranges.reduce((next, { first, last }) => (first <= next && next <= last ? last + 1 : next), from);

/** Call this once the business's next number has gone to a quotation. */
export async function advanceQuotationNumber(scope: WriteScope): Promise<void> {
  const { id, nextQuoteNo } = scope.business;
  const ranges = await addUsedNumbers(scope.sql, id, [{ first: nextQuoteNo, last: nextQuoteNo }]);
  await saveBusiness(scope, { ...scope.business, nextQuoteNo: firstUnused(ranges, nextQuoteNo) });
}

export async function checkNumberIsUnused({ sql, business }: ReadScope, number: number): Promise<void> {
  const range = (await usedNumbersOf(sql, business.id)).find(({ first, last }) => first <= number && number <= last);
  if (range) throw new RuleError('nextQuoteNo', refusals.numberGiven(range.first, range.last));
}

/** Marks as given what may have been since the backup, and resolves to the next number after that. */
export async function skipNumbersSinceBackup(sql: Sql, { id, nextQuoteNo }: Business, replaced?: ReplacedNumbering): Promise<number> {
  const next = replaced?.nextQuoteNo ?? nextQuoteNo + RESTORE_GAP;
  const ranges = await addUsedNumbers(sql, id, replaced?.given ?? [{ first: nextQuoteNo, last: next - 1 }]);
  return firstUnused(ranges, next);
}
