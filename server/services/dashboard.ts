import { isOwner } from '../../domain/access';
import type { DashboardAnswer } from '../../domain/answers';
import type { DashboardQuery } from '../../domain/requests/listQueries';
import { notFound } from '../ApiError';
import { checkTimeZone, dayAfter, dayIn, firstOfMonth, startOfDayIn } from '../calendar';
import { during, tallyQuotations } from '../repositories/figures';
import { customerFilter, followUpFilter, projectFilter, quotationFilter, type RecordFilter } from '../repositories/recordFilters';
import { countRecords } from '../repositories/recordLists';
import type { ReadScope } from '../repositories/scope';
import { requireColleague } from './assignments';

const EARLIER_MONTHS = [-5, -4, -3, -2, -1];

export interface ReportSubject {
  /** Unset for all staff. */
  userId?: string;
  timeZone: string;
  today: string;
}

/** A salesperson's figures are always their own. */
export async function reportSubjectOf(scope: ReadScope, query: DashboardQuery): Promise<ReportSubject> {
  const { user, business, now } = scope;
  const userId = query.userId ?? (isOwner(user) ? undefined : user.id);
  if (userId && userId !== user.id) {
    if (!isOwner(user)) throw notFound('users');
    await requireColleague(scope, userId);
  }
  const timeZone = checkTimeZone(query.timeZone ?? business.timeZone);
  return { userId, timeZone, today: dayIn(timeZone, now) };
}

export async function readDashboard(scope: ReadScope, query: DashboardQuery): Promise<DashboardAnswer> {
  const { userId, timeZone, today } = await reportSubjectOf(scope, query);
  const count = (filter: RecordFilter): Promise<number> => countRecords(scope, filter);
  const startOfMonth = (months: number): string => startOfDayIn(timeZone, firstOfMonth(today, months));
  const acceptedIn = async (months: number) => {
    const period = { from: startOfMonth(months), before: startOfMonth(months + 1) };
    const tally = await tallyQuotations(scope, quotationFilter(scope, { userId }), during('acceptedAt', period));
    return { ...tally, month: firstOfMonth(today, months).slice(0, 7) };
  };

  const theirs = { assignedUserId: userId };
  const pending = { ...theirs, status: 'pending' } as const;
  const madeThisMonth = { userId, createdFrom: startOfMonth(0) };
  const midnight = startOfDayIn(timeZone, today);
  const thisMonth = await acceptedIn(0);
  const months = [...(await Promise.all(EARLIER_MONTHS.map(acceptedIn))), thisMonth];
  return {
    openInquiries: await count(customerFilter(scope, { ...theirs, openInquiry: true })),
    noNextStep: await count(customerFilter(scope, { ...theirs, noNextStep: true })),
    activeProjects: await count(projectFilter(scope, { ...theirs, active: true })),
    quotationsThisMonth: {
      draft: await count(quotationFilter(scope, { ...madeThisMonth, status: 'draft' })),
      sent: await count(quotationFilter(scope, { ...madeThisMonth, status: 'sent' })),
      accepted: thisMonth.count,
    },
    followUpsToday: await count(
      followUpFilter(scope, { ...pending, dueFrom: midnight, dueBefore: startOfDayIn(timeZone, dayAfter(today)) })
    ),
    followUpsOverdue: await count(followUpFilter(scope, { ...pending, dueBefore: midnight })),
    acceptedValueThisMonth: thisMonth.value,
    acceptedByMonth: months.map(({ month, value }) => ({ month, value })),
  };
}
