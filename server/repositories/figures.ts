// The sums and rows behind the dashboard and the reports.
import { expressionBuilder, type SelectQueryBuilder } from 'kysely';
import { fromMinorUnits } from '../../domain/pricing';
import type { Condition, Tables } from '../database/tables';
import type { RecordFilter } from './recordFilters';
import type { ReadScope } from './scope';

/** Instants: `from` is inside, `before` is not. */
export interface Period {
  from: string;
  before: string;
}

export interface Tally {
  count: number;
  value: string;
}

export type ReportedFollowUp = Pick<Tables['followUps'], 'assignedUserId' | 'status' | 'dueAt' | 'completedAt' | 'result'>;

const eb = expressionBuilder<Tables, 'quotations' | 'followUps'>();

export const during = (column: 'createdAt' | 'acceptedAt' | 'firstSentAt', { from, before }: Period): Condition =>
  eb.and([eb(column, '>=', from), eb(column, '<', before)]);

export const isLatestVersion: Condition = eb('status', '!=', 'superseded');

export async function tallyQuotations({ sql }: ReadScope, { conditions }: RecordFilter<'quotations'>, period: Condition): Promise<Tally> {
  const { count, minorUnits } = await sql
    .selectFrom('quotations')
    // As text, since a sum can pass what a double holds exactly.
    .select([eb.fn.countAll<number>().as('count'), eb.cast<string | null>(eb.fn.sum('totalMinor'), 'text').as('minorUnits')])
    .where(eb.and([...conditions, period]))
    .executeTakeFirstOrThrow();
  return { count, value: fromMinorUnits(minorUnits ?? 0) };
}

/** Leaves out logged contacts, and successors that were taken back and never done. */
export const reportedFollowUpsQuery = (
  { sql }: ReadScope,
  { conditions }: RecordFilter<'followUps'>
): SelectQueryBuilder<Tables, 'followUps', ReportedFollowUp> =>
  sql
    .selectFrom('followUps')
    .select(['assignedUserId', 'status', 'dueAt', 'completedAt', 'result'])
    .where(eb.and([...conditions, eb('logged', '=', 0), eb.or([eb('withdrawn', '=', 0), eb('status', '=', 'done')])]));
