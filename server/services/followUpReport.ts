import type { FollowUpFigures, ReportAnswer } from '../../domain/answers';
import { forEachKey, percentOf } from '../../domain/figures';
import { addDaysTo } from '../../domain/quotationStatus';
import type { StaffMember } from '../../domain/records';
import { CONTACT_RESULTS, LOST_REASONS, type LostReason } from '../../domain/vocabulary';
import { dayIn, startOfDayIn } from '../calendar';
import {
  countLosses,
  countLossesByStaff,
  firstFollowUpTime,
  groupFollowUps,
  type FollowUpGroup,
  type ReportScope,
} from '../repositories/figures/reportSums';

/** A statement holds up other requests while it runs, so a long range is read in parts. */
const DAYS_AT_ONCE = 7;

async function followUpGroups(scope: ReportScope, timeZone: string): Promise<FollowUpGroup[]> {
  const groups: FollowUpGroup[] = [];
  for (let from = await firstFollowUpTime(scope); from;) {
    const firstDay = dayIn(timeZone, Date.parse(from));
    const dayEnds: string[] = [];
    while (dayEnds.length < DAYS_AT_ONCE && dayEnds.at(-1) !== scope.before)
      dayEnds.push(startOfDayIn(timeZone, addDaysTo(firstDay, dayEnds.length + 1)));
    const before = dayEnds.at(-1) as string;
    groups.push(...(await groupFollowUps({ ...scope, from, before }, dayEnds)));
    from = await firstFollowUpTime({ ...scope, from: before });
  }
  return groups;
}

function figuresOf(groups: FollowUpGroup[]): FollowUpFigures {
  const count = (isCounted: (group: FollowUpGroup) => boolean): number =>
    groups.reduce((sum, group) => sum + (isCounted(group) ? group.count : 0), 0);
  const due = count(() => true);
  const done = count(({ status }) => status === 'done');
  const doneLate = count(({ late }) => late === 1);
  const cancelled = count(({ status }) => status === 'cancelled');
  return {
    due,
    doneOnTime: done - doneLate,
    doneLate,
    open: due - done - cancelled,
    cancelled,
    moved: groups.reduce((sum, { moved }) => sum + moved, 0),
    completionPercent: percentOf(done, due - cancelled),
    results: forEachKey(CONTACT_RESULTS, result => count(group => group.result === result)),
  };
}

const byReason = (losses: { reason: LostReason; count: number }[]): ReportAnswer['lostReasons'] =>
  forEachKey(LOST_REASONS, reason => losses.find(loss => loss.reason === reason)?.count ?? 0);

export async function reportFollowUps(
  scope: ReportScope,
  timeZone: string,
  staff: StaffMember[]
): Promise<Pick<ReportAnswer, 'followUps' | 'followUpsByStaff' | 'lostReasons'>> {
  const groups = await followUpGroups(scope, timeZone);
  const losses = await countLossesByStaff(scope);
  const followUpsByStaff = staff.flatMap(({ id, name, active }) => {
    const isTheirs = ({ userId }: { userId: string }): boolean => userId === id;
    const [theirGroups, theirLosses] = [groups.filter(isTheirs), losses.filter(isTheirs)];
    if (!active && !theirGroups.length && !theirLosses.length) return [];
    return { userId: id, name, ...figuresOf(theirGroups), lostReasons: byReason(theirLosses) };
  });
  return { followUps: figuresOf(groups), followUpsByStaff, lostReasons: byReason(await countLosses(scope)) };
}
