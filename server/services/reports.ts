import Big from 'big.js';
import type { ReportAnswer } from '../../domain/answers';
import type { ReportQuery } from '../../domain/requests/listQueries';
import type { QuotationStatus } from '../../domain/vocabulary';
import { dayAfter, firstOfMonth, startOfDayIn } from '../calendar';
import { during, isLatestVersion, tallyQuotations, type Tally } from '../repositories/figures';
import { quotationFilter } from '../repositories/recordFilters';
import { countRecords } from '../repositories/recordLists';
import type { ReadScope } from '../repositories/scope';
import { staffOf } from '../repositories/users';
import { reportSubjectOf } from './dashboard';
import { percentOf, reportFollowUps } from './followUpReport';

/** Each quotation number counts once, as its latest version. The range defaults to this month so far. */
export async function readReport(scope: ReadScope, query: ReportQuery): Promise<ReportAnswer> {
  const subject = await reportSubjectOf(scope, query);
  const { userId, timeZone, today } = subject;
  const { to = today, from = firstOfMonth(to) } = query;
  const period = { from: startOfDayIn(timeZone, from), before: startOfDayIn(timeZone, dayAfter(to)) };
  const staff = (await staffOf(scope)).filter(person => !userId || person.id === userId);

  const made = (status: QuotationStatus): Promise<Tally> =>
    tallyQuotations(scope, quotationFilter(scope, { userId, status }), during('createdAt', period));
  const firstShared = (status?: QuotationStatus): Promise<number> =>
    countRecords(scope, quotationFilter(scope, { userId, status }), during('firstSentAt', period), isLatestVersion);
  const [shared, accepted] = [await firstShared(), await firstShared('accepted')];

  const valueByStaff: ReportAnswer['valueByStaff'] = [];
  for (const { id, name, active } of staff) {
    const won = await tallyQuotations(scope, quotationFilter(scope, { userId: id }), during('acceptedAt', period));
    if (active || won.count) valueByStaff.push({ userId: id, name, ...won });
  }
  return {
    quotationsByStatus: {
      draft: await made('draft'),
      sent: await made('sent'),
      accepted: await made('accepted'),
      rejected: await made('rejected'),
      expired: await made('expired'),
    },
    conversion: { shared, accepted, percent: percentOf(accepted, shared) },
    valueByStaff: valueByStaff.sort((a, b) => new Big(b.value).cmp(a.value)),
    ...(await reportFollowUps(scope, subject, period, staff)),
  };
}
