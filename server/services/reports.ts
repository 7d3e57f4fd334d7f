import Big from 'big.js';
import type { ReportAnswer } from '../../domain/answers';
import { forEachKey, percentOf, REPORTED_STATUSES } from '../../domain/figures';
import { fromMinorUnits } from '../../domain/pricing';
import type { ReportQuery } from '../../domain/requests/listQueries';
import { PROJECT_STATUSES } from '../../domain/vocabulary';
import { businessDay, dayAfter, firstOfMonth, startOfDayIn } from '../calendar';
import {
  countCustomersAdded,
  countFirstShared,
  countProjectsMade,
  sumAcceptedByStaff,
  sumQuotationsMade,
  type QuotationSum,
} from '../repositories/figures/reportSums';
import type { ReadScope } from '../repositories/scope';
import { staffOf } from '../repositories/users';
import { reportFollowUps } from './followUpReport';
import { figuresSubjectOf } from './figuresSubject';

const countAndValue = (sum: QuotationSum | undefined): { count: number; value: string } => ({
  count: sum?.count ?? 0,
  value: fromMinorUnits(sum?.minorUnits ?? 0),
});

/** The range defaults to this month so far. */
export async function readReport(scope: ReadScope, query: ReportQuery): Promise<ReportAnswer> {
  const { userId, timeZone, today } = await figuresSubjectOf(scope, query);
  const { to = today, from = firstOfMonth(to) } = query;
  const period = { from: startOfDayIn(timeZone, from), before: startOfDayIn(timeZone, dayAfter(to)) };
  const report = { sql: scope.sql, businessId: scope.business.id, userId, ...period };
  const staff = (await staffOf(scope)).filter(person => !userId || person.id === userId);

  const made = await sumQuotationsMade(report, businessDay(scope));
  const { shared, accepted } = await countFirstShared(report);
  const sales = await sumAcceptedByStaff(report);
  const projects = await countProjectsMade(report);
  const valueByStaff = staff.flatMap(({ id, name, active }) => {
    const sum = sales.find(sale => sale.userId === id);
    return active || sum ? { userId: id, name, ...countAndValue(sum) } : [];
  });
  return {
    quotationsByStatus: forEachKey(REPORTED_STATUSES, status => countAndValue(made.find(sum => sum.status === status))),
    conversion: { shared, accepted, percent: percentOf(accepted, shared) },
    valueByStaff: valueByStaff.sort((a, b) => new Big(b.value).cmp(a.value)),
    ...(await reportFollowUps(report, timeZone, staff)),
    newInquiries: await countCustomersAdded(report),
    projectsByStatus: forEachKey(PROJECT_STATUSES, status => projects.find(project => project.status === status)?.count ?? 0),
  };
}
