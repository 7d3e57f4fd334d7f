// The figures, counted the slow way from a record of what people did. It shares no code with the product.
import { DAY, HOUR } from '../api/harness';

/** The showroom is in India, where the clocks never change. */
export const dayOf = time => new Date(time + 5.5 * HOUR).toISOString().slice(0, 10);
export const midnightOf = day => Date.parse(day) - 5.5 * HOUR;
export const daysAfter = (day, days) => dayOf(midnightOf(day) + days * DAY);

export const RESULTS = ['no_answer', 'interested', 'will_visit', 'needs_time', 'ordered', 'not_interested'];
export const REASONS = ['price', 'bought_elsewhere', 'design_or_stock', 'plans_changed', 'wrong_number'];
export const PROJECT_STATUSES = ['inquiry', 'measured', 'quoted', 'negotiating', 'won', 'lost'];

const percent = (part, whole) => (whole ? (Math.round((1000 * part) / whole) / 10).toFixed(1) : null);
const table = (keys, valueOf) => Object.fromEntries(keys.map(key => [key, valueOf(key)]));
const sum = (items, amountOf) => items.reduce((total, item) => total + amountOf(item), 0);
const countAndValue = quotations => ({ count: quotations.length, value: sum(quotations, ({ rupees }) => rupees).toFixed(2) });

/** A follow-up has a list of plans, each `{ due, person, endedAt }`. It counts under the first that was still open at its time. */
const countedPlan = ({ plans }) => plans.find(({ due, endedAt = Infinity }) => due < endedAt);

const statusOn = ({ status, validUntil }, today) => (status === 'sent' && validUntil < today ? 'expired' : status);

/** `person` is left out for all staff. */
export function expectedReport(recordedWork, { from, to, today, person }) {
  const counts = (time, who) => time !== undefined && dayOf(time) >= from && dayOf(time) <= to && (!person || who === person);
  const due = recordedWork.followUps.filter(each => !each.takenBack && counts(countedPlan(each).due, countedPlan(each).person));
  const done = due.filter(({ status }) => status === 'done');
  const late = done.filter(each => dayOf(each.doneAt) > dayOf(countedPlan(each).due));
  const cancelled = due.filter(({ status }) => status === 'cancelled');
  const quotationsBy = time => recordedWork.quotations.filter(quotation => counts(quotation[time], quotation.author));
  const shared = quotationsBy('sharedAt');
  const converted = shared.filter(({ status }) => status === 'accepted');
  const losses = recordedWork.losses.filter(({ at, person: who }) => counts(at, who));
  const projects = recordedWork.projects.filter(({ madeAt, author }) => counts(madeAt, author));
  return {
    followUps: {
      due: due.length,
      doneOnTime: done.length - late.length,
      doneLate: late.length,
      open: due.filter(({ status }) => status === 'pending').length,
      cancelled: cancelled.length,
      moved: sum(due, ({ plans }) => plans.filter((plan, index) => index && dayOf(plan.due) > dayOf(plans[index - 1].due)).length),
      completionPercent: percent(done.length, due.length - cancelled.length),
      results: table(RESULTS, result => done.filter(each => each.result === result).length),
    },
    lostReasons: table(REASONS, reason => new Set(losses.filter(loss => loss.reason === reason).map(loss => loss.customer)).size),
    quotationsByStatus: table(['draft', 'sent', 'accepted', 'rejected', 'expired'], status =>
      countAndValue(quotationsBy('madeAt').filter(quotation => statusOn(quotation, today) === status))
    ),
    conversion: { shared: shared.length, accepted: converted.length, percent: percent(converted.length, shared.length) },
    accepted: countAndValue(quotationsBy('acceptedAt')),
    newInquiries: recordedWork.customers.filter(({ madeAt, author }) => counts(madeAt, author)).length,
    projectsByStatus: table(PROJECT_STATUSES, status => projects.filter(project => project.status === status).length),
  };
}

export function expectedDashboard(recordedWork, { today, person, months }) {
  const report = month => expectedReport(recordedWork, { from: `${month}-01`, to: `${month}-31`, today, person });
  const { quotationsByStatus, accepted } = report(today.slice(0, 7));
  const dueDays = recordedWork.followUps
    .filter(({ status, plans }) => status === 'pending' && (!person || plans.at(-1).person === person))
    .map(({ plans }) => dayOf(plans.at(-1).due));
  const isActive = ({ status, customer }) => status !== 'won' && status !== 'lost' && (!person || customer.holder === person);
  return {
    activeProjects: recordedWork.projects.filter(isActive).length,
    quotationsThisMonth: { draft: quotationsByStatus.draft.count, sent: quotationsByStatus.sent.count, accepted: accepted.count },
    followUpsToday: dueDays.filter(day => day === today).length,
    followUpsOverdue: dueDays.filter(day => day < today).length,
    acceptedValueThisMonth: accepted.value,
    acceptedByMonth: months.map(month => ({ month, value: report(month).accepted.value })),
  };
}
