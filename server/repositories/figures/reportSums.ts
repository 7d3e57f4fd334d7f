// The sums behind the reports. They go by who did the work, not by who holds the customer now, so they answer totals only.
import { sql as raw, type RawBuilder } from 'kysely';
import { REPORTED_STATUSES } from '../../../domain/figures';
import {
  FOLLOW_UP_STATUSES,
  PROJECT_STATUSES,
  type ContactResult,
  type FollowUpStatus,
  type LostReason,
  type ProjectStatus,
  type QuotationStatus,
} from '../../../domain/vocabulary';
import type { Sql } from '../../database/tables';

export interface ReportScope {
  sql: Sql;
  businessId: string;
  /** Unset for all staff. */
  userId?: string;
  /** Instants: `from` is inside, `before` is not. */
  from: string;
  before: string;
}

export interface QuotationSum {
  count: number;
  /** In minor units, as text, since a sum can pass what a double holds exactly. */
  minorUnits: string;
}

export interface FollowUpGroup {
  userId: string;
  status: FollowUpStatus;
  result: ContactResult | null;
  /** 1 if done after the day that it counts on. */
  late: number;
  count: number;
  moved: number;
}

type Fragment = RawBuilder<unknown>;

const COUNT = raw`count(*) as count`;
const COUNT_AND_SUM = raw`${COUNT}, cast(sum("totalMinor") as text) as "minorUnits"`;

const rowsOf = async <Row>({ sql }: ReportScope, query: Fragment): Promise<Row[]> => (await query.execute(sql)).rows as Row[];

function within({ businessId, userId, from, before }: ReportScope, time: string, person: string): Fragment {
  const theirs = userId ? raw`and ${raw.ref(person)} = ${userId}` : raw``;
  return raw`"businessId" = ${businessId} and ${raw.ref(time)} >= ${from} and ${raw.ref(time)} < ${before} ${theirs}`;
}

/** Each number once, as its latest version, on the day of its first. */
export function sumQuotationsMade(scope: ReportScope, today: string): Promise<(QuotationSum & { status: QuotationStatus })[]> {
  return rowsOf(
    scope,
    raw`select case when status = 'sent' and "validUntil" < ${today} then 'expired' else status end as status, ${COUNT_AND_SUM}
      from quotations where status in (${raw.join(REPORTED_STATUSES)}) and ${within(scope, 'firstCreatedAt', 'firstCreatedBy')} group by 1`
  );
}

export async function countFirstShared(scope: ReportScope): Promise<{ shared: number; accepted: number }> {
  const [counts] = await rowsOf<{ shared: number; accepted: number }>(
    scope,
    raw`select count(*) as shared, count(case when status = 'accepted' then 1 end) as accepted
      from quotations where status <> 'superseded' and ${within(scope, 'firstSentAt', 'firstCreatedBy')}`
  );
  return counts ?? { shared: 0, accepted: 0 };
}

export function sumAcceptedByStaff(scope: ReportScope): Promise<(QuotationSum & { userId: string })[]> {
  return rowsOf(
    scope,
    raw`select "firstCreatedBy" as "userId", ${COUNT_AND_SUM} from quotations where ${within(scope, 'acceptedAt', 'firstCreatedBy')} group by 1`
  );
}

export async function countCustomersAdded(scope: ReportScope): Promise<number> {
  const [row] = await rowsOf<{ count: number }>(
    scope,
    raw`select ${COUNT} from customers where ${within(scope, 'createdAt', 'createdBy')}`
  );
  return row?.count ?? 0;
}

export function countProjectsMade(scope: ReportScope): Promise<{ status: ProjectStatus; count: number }[]> {
  return rowsOf(
    scope,
    raw`select status, ${COUNT} from projects where status in (${raw.join(PROJECT_STATUSES)}) and ${within(scope, 'createdAt', 'createdBy')} group by 1`
  );
}

/** One loss often gives its reason twice, with the contact and with the rejection, so this counts customers. */
function losses(scope: ReportScope): Fragment {
  const from = (table: string, time: string, person: string): Fragment =>
    raw`select ${raw.ref(person)} as "userId", "customerId", "lostReason" as reason
      from ${raw.table(table)} where "lostReason" is not null and ${within(scope, time, person)}`;
  return raw`count(distinct "customerId") as count
    from (${from('followUps', 'completedAt', 'assignedUserId')} union all ${from('quotations', 'rejectedAt', 'firstCreatedBy')}) losses`;
}

export const countLosses = (scope: ReportScope): Promise<{ reason: LostReason; count: number }[]> =>
  rowsOf(scope, raw`select reason, ${losses(scope)} group by 1`);

export const countLossesByStaff = (scope: ReportScope): Promise<{ userId: string; reason: LostReason; count: number }[]> =>
  rowsOf(scope, raw`select "userId", reason, ${losses(scope)} group by 1, 2`);

/** Each follow-up with the time and person that it counts for. Logged contacts and successors taken back undone are left out. */
function countedFollowUps(scope: ReportScope): Fragment {
  const from = (time: string, person: string, condition: Fragment): Fragment =>
    raw`select ${raw.ref(time)} as "countedAt", ${raw.ref(person)} as "userId", status, "completedAt", result, "moveCount"
      from "followUps" where ${condition} and ${within(scope, time, person)} and logged = 0 and (withdrawn = 0 or "completedAt" is not null)`;
  const neverMissed = raw`status in (${raw.join(FOLLOW_UP_STATUSES)}) and "missedAt" is null`;
  return raw`(${from('dueAt', 'assignedUserId', neverMissed)} union all ${from('missedAt', 'missedBy', raw`"missedAt" is not null`)}) counted`;
}

/** The two databases treat time zones differently, so the caller gives the instant at which each of the scope's days ends. */
export function groupFollowUps(scope: ReportScope, dayEnds: string[]): Promise<FollowUpGroup[]> {
  const days = dayEnds.map(end => raw`when "countedAt" < ${end} then ${end}`);
  return rowsOf(
    scope,
    raw`select "userId", status, result, case when "completedAt" >= case ${raw.join(days, raw` `)} end then 1 else 0 end as late,
      ${COUNT}, sum("moveCount") as moved from ${countedFollowUps(scope)} group by 1, 2, 3, 4`
  );
}

/** The first instant that any of the business's follow-ups could count on, by a few index look-ups. */
export async function firstFollowUpTime(scope: ReportScope): Promise<string | null> {
  const earliest = (time: string, condition: Fragment): Fragment =>
    raw`select min(${raw.ref(time)}) as time from "followUps" where ${condition} and ${within({ ...scope, userId: undefined }, time, '')}`;
  const sources = [
    ...FOLLOW_UP_STATUSES.map(status => earliest('dueAt', raw`status = ${status}`)),
    earliest('missedAt', raw`"missedAt" is not null`),
  ];
  const [row] = await rowsOf<{ time: string | null }>(
    scope,
    raw`select min(time) as time from (${raw.join(sources, raw` union all `)}) times`
  );
  return row?.time ?? null;
}
