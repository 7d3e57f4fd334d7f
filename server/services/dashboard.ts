import { isOwner } from '../../domain/access';
import type { DashboardAnswer } from '../../domain/answers';
import { fromMinorUnits } from '../../domain/pricing';
import type { DashboardQuery } from '../../domain/requests/listQueries';
import { businessDay, dayAfter, firstOfMonth, startOfDayIn } from '../calendar';
import { CHART_MONTHS, readCountsWithColleagues, readDashboardCounts } from '../repositories/figures/dashboardCounts';
import type { ReadScope } from '../repositories/scope';
import { figuresSubjectOf } from './figuresSubject';

export async function readDashboard(scope: ReadScope, query: DashboardQuery): Promise<DashboardAnswer> {
  const { userId, timeZone, today } = await figuresSubjectOf(scope, query);
  const firstDays = [...CHART_MONTHS, CHART_MONTHS.length].map(month => firstOfMonth(today, month + 1 - CHART_MONTHS.length));
  const subject = {
    businessId: scope.business.id,
    ...(userId && { userId }),
    today: businessDay(scope),
    midnight: startOfDayIn(timeZone, today),
    nextMidnight: startOfDayIn(timeZone, dayAfter(today)),
    ...Object.fromEntries(firstDays.map((day, month) => [`start${month}`, startOfDayIn(timeZone, day)])),
  };
  const counts = await readDashboardCounts(scope.sql, subject);
  const { openInquiries, noNextStep, activeProjects, draft, sent, accepted, followUpsToday, followUpsOverdue } = counts;
  const answer: DashboardAnswer = {
    openInquiries,
    noNextStep,
    activeProjects,
    quotationsThisMonth: { draft, sent, accepted },
    followUpsToday,
    followUpsOverdue,
    acceptedValueThisMonth: fromMinorUnits(counts.value5 ?? 0),
    acceptedByMonth: CHART_MONTHS.map(month => ({
      month: (firstDays[month] as string).slice(0, 7),
      value: fromMinorUnits(counts[`value${month}`] ?? 0),
    })),
  };
  if (isOwner(scope.user)) return answer;
  const { value, ...elsewhere } = await readCountsWithColleagues(scope.sql, subject);
  return { ...answer, withColleagues: { ...elsewhere, acceptedValue: fromMinorUnits(value ?? 0) } };
}
