// The dashboard's figures, in one statement that reads only indexes.
import { sql as raw, type RawBuilder } from 'kysely';
import { isActiveProject } from '../../../domain/inquiry';
import type { RecordKind } from '../../../domain/records';
import { PROJECT_STATUSES } from '../../../domain/vocabulary';
import { precompiledQuery } from '../../database/precompiledQuery';
import type { Condition, Sql } from '../../database/tables';
import { isHeldBy, withinLimits } from '../scope';

export const CHART_MONTHS = [0, 1, 2, 3, 4, 5] as const;
type ChartMonth = (typeof CHART_MONTHS)[number];

/** `start0` to `start5` are the instants at which the chart's months begin, and `start6` is the end of this one. */
export interface DashboardBounds extends Record<`start${number}`, string> {
  today: string;
  midnight: string;
  nextMidnight: string;
}

type Subject = DashboardBounds & { businessId: string; userId?: string };
type MonthCounts = Record<'draft' | 'sent' | 'accepted', number>;
/** In minor units, as text, since a sum can pass what a double holds exactly. Null if there is nothing to add up. */
type Amount = string | null;

type DashboardCounts = MonthCounts &
  Record<'openInquiries' | 'noNextStep' | 'activeProjects' | 'followUpsToday' | 'followUpsOverdue', number> &
  Record<`value${ChartMonth}`, Amount>;

const ACTIVE_STATUSES = PROJECT_STATUSES.filter(status => isActiveProject({ status }));
const COUNT = raw`count(*)`;
const SUM = raw`cast(sum("totalMinor") as text)`;

export const isActiveProjectOf = (businessId: string): Condition =>
  raw`(status in (${raw.join(ACTIVE_STATUSES)})
    and "customerId" not in (select id from customers where "businessId" = ${businessId} and archived = 1))`;

function figureOf(
  subject: Subject,
  table: string,
  userColumn: string,
  aggregate: RawBuilder<unknown>,
  condition: unknown
): RawBuilder<unknown> {
  const theirs = 'userId' in subject ? raw`and ${raw.ref(userColumn)} = ${subject.userId}` : raw``;
  return raw`(select ${aggregate} from ${raw.table(table)} where "businessId" = ${subject.businessId} and ${condition} ${theirs})`;
}

/** A person's quotations are those whose first version they made, whoever has the customer now. */
function quotationFigures(subject: Subject, narrowing: RawBuilder<unknown>) {
  const quotations = (aggregate: RawBuilder<unknown>, condition: RawBuilder<unknown>): RawBuilder<unknown> =>
    figureOf(subject, 'quotations', 'firstCreatedBy', aggregate, raw`${condition} ${narrowing}`);
  const acceptedIn = (month: number): RawBuilder<unknown> =>
    raw`"acceptedAt" >= ${subject[`start${month}`]} and "acceptedAt" < ${subject[`start${month + 1}`]}`;
  const madeThisMonth = raw`"firstCreatedAt" >= ${subject.start5}`;
  return {
    valueIn: (month: ChartMonth) => quotations(SUM, acceptedIn(month)),
    counts: [
      quotations(COUNT, raw`status = 'draft' and ${madeThisMonth}`).as('draft'),
      quotations(COUNT, raw`status = 'sent' and "validUntil" >= ${subject.today} and ${madeThisMonth}`).as('sent'),
      quotations(COUNT, acceptedIn(5)).as('accepted'),
    ],
  };
}

const selectCounts = precompiledQuery((sql, subject: Subject) => {
  const { businessId, midnight, nextMidnight } = subject;
  const held = (kind: RecordKind, condition: unknown): RawBuilder<unknown> =>
    raw`(select count(*) from ${raw.table(kind)} where ${withinLimits({ businessId, holderId: subject.userId }, kind)} and ${condition})`;
  const pending = (due: RawBuilder<unknown>): RawBuilder<unknown> =>
    figureOf(subject, 'followUps', 'assignedUserId', COUNT, raw`status = 'pending' and ${due}`);
  const { counts, valueIn } = quotationFigures(subject, raw``);
  return sql
    .selectNoFrom([
      held('customers', raw`"openInquiry" = 1`).as('openInquiries'),
      held('customers', raw`"needsNextStep" = 1 and "hasNextStep" = 0`).as('noNextStep'),
      held('projects', isActiveProjectOf(businessId)).as('activeProjects'),
      pending(raw`"dueAt" >= ${midnight} and "dueAt" < ${nextMidnight}`).as('followUpsToday'),
      pending(raw`"dueAt" < ${midnight}`).as('followUpsOverdue'),
      ...counts,
      ...CHART_MONTHS.map(month => valueIn(month).as(`value${month}`)),
    ])
    .$castTo<DashboardCounts>();
});

const selectWithColleagues = precompiledQuery((sql, subject: Subject) => {
  const { counts, valueIn } = quotationFigures(subject, raw`and not ${isHeldBy('quotations', subject.userId as string)}`);
  return sql.selectNoFrom([...counts, valueIn(5).as('value')]).$castTo<MonthCounts & { value: Amount }>();
});

/** For all staff if `subject` has no `userId`. */
export async function readDashboardCounts(sql: Sql, subject: Subject): Promise<DashboardCounts> {
  return (await selectCounts(sql, subject)).rows[0] as DashboardCounts;
}

/** This month's quotations of one person whose customers someone else now holds. */
export async function readCountsWithColleagues(sql: Sql, subject: Subject): Promise<MonthCounts & { value: Amount }> {
  return (await selectWithColleagues(sql, subject)).rows[0] as MonthCounts & { value: Amount };
}
