// This month's quotations, counted on the device with the lists' own filter. So a tile equals its list, offline too.
import Big from 'big.js';
import { addMonths, parseISO } from 'date-fns';
import type { DashboardAnswer } from './answers';
import { asDay, monthStart } from './days';
import { matchesQuotationFilter, quotationsSince } from './quotationFilter';
import type { Quotation } from './records';

export const MONTH_STATUSES = ['draft', 'sent', 'accepted'] as const;
export type MonthStatus = (typeof MONTH_STATUSES)[number];
export type MonthFigures = NonNullable<DashboardAnswer['withColleagues']>;

export const isMonthStatus = (status: string | undefined): status is MonthStatus => MONTH_STATUSES.some(each => each === status);

const monthOf = (day: string): string => day.slice(0, 7);

/** An answer that was kept from an earlier month says nothing of this one. */
export const reassignedFiguresIn = (answer: DashboardAnswer | undefined, today: string): MonthFigures | undefined =>
  answer?.acceptedByMonth.at(-1)?.month === monthOf(today) ? answer.withColleagues : undefined;

/** `withColleagues` is what the server counts for this person and the device may not hold. */
export function monthFigures(
  quotations: readonly Quotation[],
  userId: string | undefined,
  today: string,
  withColleagues?: MonthFigures
): MonthFigures {
  const since = monthStart(today);
  const listed = (status: MonthStatus): Quotation[] => {
    const filter = { status, userId, ...quotationsSince(since, status) };
    return quotations.filter(quotation => matchesQuotationFilter(quotation, filter, today));
  };
  const accepted = listed('accepted');
  return {
    draft: listed('draft').length + (withColleagues?.draft ?? 0),
    sent: listed('sent').length + (withColleagues?.sent ?? 0),
    accepted: accepted.length + (withColleagues?.accepted ?? 0),
    acceptedValue: accepted.reduce((sum, { total }) => sum.plus(total), new Big(withColleagues?.acceptedValue ?? 0)).toFixed(2),
  };
}

/** The server's earlier months, as far as it has answered them, and then the device's figure for this one. */
export function chartMonths(
  { acceptedByMonth }: DashboardAnswer,
  today: string,
  acceptedValue: string
): DashboardAnswer['acceptedByMonth'] {
  const earliest = monthOf(asDay(addMonths(parseISO(today), 1 - acceptedByMonth.length)));
  const earlier = acceptedByMonth.filter(({ month }) => month >= earliest && month < monthOf(today));
  return [...earlier, { month: monthOf(today), value: acceptedValue }];
}
