import Big from 'big.js';
import type { FollowUpFigures, ReportAnswer } from '../../domain/answers';
import type { StaffMember } from '../../domain/records';
import { CONTACT_RESULTS, FOLLOW_UP_STATUSES } from '../../domain/vocabulary';
import { dayIn } from '../calendar';
import { reportedFollowUpsQuery, type Period, type ReportedFollowUp } from '../repositories/figures';
import { readPage, type Page, type Position } from '../repositories/paging';
import { followUpFilter } from '../repositories/recordFilters';
import type { ReadScope } from '../repositories/scope';
import type { ReportSubject } from './dashboard';

const ROWS_AT_ONCE = 2_000;

type Standing = 'doneOnTime' | 'doneLate' | 'open' | 'cancelled';

export const percentOf = (part: number, whole: number): string | null => (whole ? new Big(part).times(100).div(whole).toFixed(1) : null);

function noFigures(): FollowUpFigures {
  const results = Object.fromEntries(CONTACT_RESULTS.map(result => [result, 0])) as FollowUpFigures['results'];
  return { due: 0, doneOnTime: 0, doneLate: 0, open: 0, cancelled: 0, completionPercent: null, results };
}

function standingOf({ status, dueAt, completedAt }: ReportedFollowUp, timeZone: string): Standing {
  if (!completedAt) return status === 'pending' ? 'open' : 'cancelled';
  const isPastItsDay = completedAt > dueAt && dayIn(timeZone, Date.parse(completedAt)) > dayIn(timeZone, Date.parse(dueAt));
  return isPastItsDay ? 'doneLate' : 'doneOnTime';
}

function add(figures: FollowUpFigures, standing: Standing, { result }: ReportedFollowUp): void {
  figures.due++;
  figures[standing]++;
  if (result) figures.results[result]++;
}

const withCompletion = (figures: FollowUpFigures): FollowUpFigures => ({
  ...figures,
  completionPercent: percentOf(figures.doneOnTime + figures.doneLate, figures.due - figures.cancelled),
});

/** Days depend on the zone, which the two databases handle differently, so the rows are counted here, a page at a time. */
async function* followUpsDue(scope: ReadScope, assignedUserId: string | undefined, period: Period): AsyncGenerator<ReportedFollowUp[]> {
  for (const status of FOLLOW_UP_STATUSES) {
    let after: Position | null = null;
    do {
      const dueFrom = after ? String(after.sortKey) : period.from;
      const query = reportedFollowUpsQuery(scope, followUpFilter(scope, { assignedUserId, status, dueFrom, dueBefore: period.before }));
      const page: Page<ReportedFollowUp> = await readPage(query, { ordering: { column: 'dueAt' }, after, limit: ROWS_AT_ONCE });
      yield page.rows;
      after = page.next;
      // SQLite answers without a pause, so other requests get their turn here.
      await new Promise(setImmediate);
    } while (after);
  }
}

export async function reportFollowUps(
  scope: ReadScope,
  { userId, timeZone }: ReportSubject,
  period: Period,
  staff: StaffMember[]
): Promise<Pick<ReportAnswer, 'followUps' | 'followUpsByStaff'>> {
  const total = noFigures();
  const byStaff = new Map(staff.map(person => [person.id, { person, figures: noFigures() }]));
  for await (const rows of followUpsDue(scope, userId, period)) {
    for (const row of rows) {
      const standing = standingOf(row, timeZone);
      const theirs = byStaff.get(row.assignedUserId);
      add(total, standing, row);
      if (theirs) add(theirs.figures, standing, row);
    }
  }
  const followUpsByStaff = [...byStaff.values()]
    .filter(({ person, figures }) => person.active || figures.due)
    .map(({ person, figures }) => ({ userId: person.id, name: person.name, ...withCompletion(figures) }));
  return { followUps: withCompletion(total), followUpsByStaff };
}
